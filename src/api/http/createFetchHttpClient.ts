import { CodedError } from '../CodedError';
import type { HttpClient, HttpHeaders, HttpRequest, HttpResponse } from '../services';
import { parseHttpUrl } from '../url/parseUrl';
import { classifyFetchError } from './classifyFetchError';
import { getRequestUrl } from './getRequestUrl';
import { throwIfCancelled } from './runWithDeadline';

type FetchOptions = Omit<HttpRequest, 'url'> & { redirect: 'manual'; credentials: 'omit' };
type FetchResponse = Pick<Response, 'status' | 'url' | 'headers' | 'body'>;
type FetchFunction = (url: string, options: FetchOptions) => Promise<FetchResponse>;

// On Android, expo/fetch reads a local file for any URL with this prefix.
const FILE_ALIAS_PREFIX = 'http://filesystem.local';
// One of these can make iOS encode the whole URL again, which turns "%20" into "%2520".
const NON_RFC_3986_CHARACTER = /[^\w.~:/?@!$&'()*+,;=%-]|%(?![\da-f]{2})/gi;
// Android throws on a request header with one of these, and a server can put them in a cookie.
const NON_PRINTABLE_ASCII_RUN = /[^ -~]+/g;

function encodeUrl(url: string): string {
  const parsedUrl = parseHttpUrl(url);
  if (parsedUrl === null || parsedUrl.origin.startsWith(FILE_ALIAS_PREFIX)) {
    throw new Error('url must be an http or https URL that does not name a local file.');
  }
  const pathAndQuery = getRequestUrl(parsedUrl.href).slice(parsedUrl.origin.length);
  return parsedUrl.origin + pathAndQuery.replace(NON_RFC_3986_CHARACTER, encodeURIComponent);
}

function encodeHeaders(headers: Record<string, string>): Record<string, string> {
  return Object.fromEntries(
    Object.entries(headers).map(([name, value]) => [
      name,
      value.replace(NON_PRINTABLE_ASCII_RUN, encodeURIComponent),
    ]),
  );
}

function convertResponse(response: FetchResponse, requestUrl: string): HttpResponse {
  // iOS can upgrade an HSTS host without reporting a redirect. Chrome shows that as this 307.
  if (requestUrl.startsWith('http:') && response.url.startsWith('https:')) {
    const headers: HttpHeaders = [
      ['location', response.url],
      ['non-authoritative-reason', 'HSTS'],
    ];
    return { statusCode: 307, headers, body: null };
  }
  return {
    statusCode: response.status,
    headers: [...response.headers],
    body: response.body,
  };
}

/**
 * Adapts `fetchFunction`, which must honor `redirect: 'manual'` and stream the response body.
 * expo/fetch and Node's fetch do; React Native's own fetch does neither.
 */
export function createFetchHttpClient(fetchFunction: FetchFunction): HttpClient {
  return {
    async sendRequest({ url, method, headers, body, signal }) {
      try {
        const requestUrl = encodeUrl(url);
        const response = await fetchFunction(requestUrl, {
          method,
          headers: encodeHeaders(headers),
          body,
          signal,
          redirect: 'manual',
          credentials: 'omit',
        });
        return convertResponse(response, requestUrl);
      } catch (error) {
        throwIfCancelled(signal);
        throw new CodedError(classifyFetchError(error), `${method} request failed: ${error}`);
      }
    },
  };
}
