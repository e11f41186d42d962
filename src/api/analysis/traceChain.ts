import { getRequestUrl } from '../http/getRequestUrl';
import { isHttpUrl, parseHttpUrl } from '../url/parseUrl';
import type { AnalysisOptions } from './analysisOptions';
import type { AnalysisResult, Hop } from './analysisResult';
import { buildHop } from './buildHop';
import { buildDoneResult, buildFailedResult } from './buildResult';
import { CookieStore } from './CookieStore';
import { describeDestination } from './destination/describeDestination';
import type { RedirectTarget } from './redirects/resolveTarget';
import type { RequestAuthorizer } from './RequestAuthorizer';
import { requestHop } from './requestHop';

type TraceOptions = AnalysisOptions & { authorizer: RequestAuthorizer; firstMethod: Hop['method'] };

type Visit = { requestUrl: string; cookieHeader: string };

const MAX_VISITS_PER_URL = 2;

/** A second visit with other cookies is no loop: servers redirect to themselves to set one. */
function isLoop(visit: Visit, earlierVisits: Visit[]): boolean {
  const sameUrlVisits = earlierVisits.filter(({ requestUrl }) => requestUrl === visit.requestUrl);
  return (
    sameUrlVisits.length >= MAX_VISITS_PER_URL ||
    sameUrlVisits.some(({ cookieHeader }) => cookieHeader === visit.cookieHeader)
  );
}

/** Follows the redirects from `startUrl` once, starting with no cookies. */
export async function traceChain(startUrl: string, options: TraceOptions): Promise<AnalysisResult> {
  const cookieStore = new CookieStore();
  const visits: Visit[] = [];
  const hops: Hop[] = [];
  let target: RedirectTarget = { url: startUrl, parsedUrl: parseHttpUrl(startUrl) };

  while (target.parsedUrl !== null && isHttpUrl(target.parsedUrl)) {
    const { url, parsedUrl } = target;
    const requestUrl = getRequestUrl(parsedUrl.href);
    const cookieHeader = cookieStore.getCookieHeader(parsedUrl);
    if (isLoop({ requestUrl, cookieHeader }, visits)) {
      return buildFailedResult(hops, url, 'loop_detected');
    }
    if (hops.length > options.redirectLimit) {
      return buildFailedResult(hops, url, 'too_many_redirects');
    }
    visits.push({ requestUrl, cookieHeader });

    const authorization = await options.authorizer.authorizeRequest(url, parsedUrl);
    if (!authorization.isApproved) {
      const { pauseReason } = authorization;
      return buildDoneResult(hops, url, { destinationState: 'not_requested', pauseReason });
    }

    const firstMethod = authorization.isOneTimeLink ? 'GET' : options.firstMethod;
    const response = await requestHop({ url, firstMethod, cookieHeader }, options);
    if ('errorCode' in response) {
      return buildFailedResult(hops, url, response.errorCode);
    }

    const hop = buildHop(hops.length, response);
    hops.push(hop);
    options.onHop?.(hop);
    if (response.redirect === null) {
      return buildDoneResult(hops, url, describeDestination(parsedUrl, response, hops));
    }
    cookieStore.saveCookies(parsedUrl, response.headers);
    target = response.redirect.target;
  }

  return target.parsedUrl === null
    ? buildFailedResult(hops, target.url, 'invalid_redirect')
    : buildDoneResult(hops, target.url, { destinationState: 'app_link' });
}
