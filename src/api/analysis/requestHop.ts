import { CodedError, getErrorCode } from '../CodedError';
import { getRequestUrl } from '../http/getRequestUrl';
import { normalizeHeaders } from '../http/normalizeHeaders';
import { runCancellable, runWithDeadline, type Deadline } from '../http/runWithDeadline';
import type { AnalysisOptions } from './analysisOptions';
import { NETWORK_ERROR_CODES, type AnalysisErrorCode, type Hop } from './analysisResult';
import { buildRequestHeaders } from './buildRequestHeaders';
import { USER_AGENTS } from './deviceProfiles';
import type { HopResponse } from './hopResponse';
import { readPage } from './page/readPage';
import {
  findClientRedirect,
  findHttpRedirect,
  findWrapperRedirect,
} from './redirects/findRedirect';

type HopRequest = { url: string; firstMethod: Hop['method']; cookieHeader: string };
type HopContext = HopRequest & AnalysisOptions;

// A server that ignores HEAD must leave GET most of the hop's timeout.
const HEAD_TIMEOUT_FRACTION = 1 / 3;

async function sendRequest(method: Hop['method'], context: HopContext, signal: AbortSignal) {
  const { url, cookieHeader, httpClient, userAgent = USER_AGENTS.iphone } = context;
  const headers = buildRequestHeaders(userAgent);
  if (cookieHeader !== '') {
    headers.Cookie = cookieHeader;
  }

  const startTime = performance.now();
  const response = await httpClient
    .sendRequest({ url: getRequestUrl(url), method, headers, signal })
    .catch((error) => {
      const code = getErrorCode(error, NETWORK_ERROR_CODES) ?? 'connection_failed';
      throw new CodedError(code, String(error));
    });
  const durationMs = Math.round(performance.now() - startTime);
  return { ...response, headers: normalizeHeaders(response.headers), url, method, durationMs };
}

/** Resolves with null unless HEAD redirects: servers answer it wrongly, reset it or ignore it. */
async function requestWithHead(context: HopContext): Promise<HopResponse | null> {
  const timeoutMs = context.timeoutSec * 1000 * HEAD_TIMEOUT_FRACTION;
  try {
    const response = await runWithDeadline({ timeoutMs, signal: context.signal }, (deadline) =>
      deadline.race(sendRequest('HEAD', context, deadline.signal)),
    );
    const redirect = findHttpRedirect(response);
    return redirect === null ? null : { ...response, redirect, page: null };
  } catch (error) {
    if (getErrorCode(error, ['connection_failed', 'timeout']) === null) {
      throw error;
    }
    return null;
  }
}

async function requestWithGet(context: HopContext, deadline: Deadline): Promise<HopResponse> {
  const response = await deadline.race(sendRequest('GET', context, deadline.signal));
  const httpRedirect = findHttpRedirect(response);
  if (httpRedirect !== null) {
    return { ...response, redirect: httpRedirect, page: null };
  }
  const page = await readPage(context.url, response, deadline);
  const redirect = findClientRedirect(response, page) ?? findWrapperRedirect(context.url);
  return { ...response, redirect, page };
}

function requestWithinTimeout(context: HopContext): Promise<HopResponse> {
  const { url, firstMethod, timeoutSec, signal, onRequest } = context;
  return runWithDeadline({ timeoutMs: timeoutSec * 1000, signal }, async (deadline) => {
    onRequest?.(url);
    const headResponse =
      firstMethod === 'HEAD' ? await deadline.race(requestWithHead(context)) : null;
    return headResponse ?? requestWithGet(context, deadline);
  });
}

/** Requests one URL of a chain and finds how it redirects, if it does. */
export async function requestHop(
  request: HopRequest,
  options: AnalysisOptions,
): Promise<HopResponse | { errorCode: AnalysisErrorCode }> {
  const startRequest = () => requestWithinTimeout({ ...options, ...request });
  const { scheduleHop, signal } = options;
  try {
    return await runCancellable(signal, () =>
      scheduleHop === undefined ? startRequest() : scheduleHop(request.url, startRequest),
    );
  } catch (error) {
    const errorCode = getErrorCode(error, [...NETWORK_ERROR_CODES, 'timeout']);
    if (errorCode === null) {
      throw error;
    }
    return { errorCode };
  }
}
