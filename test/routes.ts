import { CodedError } from '../src/api/CodedError';
import type { NetworkErrorCode } from '../src/api/analysis/analysisResult';
import type { HttpHeaders, HttpRequest } from '../src/api/services';

type Chunk = string | Uint8Array;

export type ScriptedResponse = {
  /** Defaults to 200. */
  statusCode?: number;
  /** An array value repeats the header. */
  headers?: Record<string, string | string[]>;
  /** A function streams its chunks on demand. If it throws, the connection is reset. */
  body?: Chunk | (() => Iterable<Chunk> | AsyncIterable<Chunk>);
};

/** Header names are in lower case. `signal` aborts when the client ends the request. */
export type LoggedRequest = HttpRequest;

export type Route =
  ScriptedResponse | ((request: LoggedRequest) => ScriptedResponse | Promise<ScriptedResponse>);

/**
 * Keys are absolute URLs, and a key without a query matches any query. Any other URL gives 404 if a
 * key has its host name, and 'dns_error' if none has.
 */
export type Routes = Record<string, Route>;

export function redirectTo(
  location: string,
  statusCode = 301,
  headers: ScriptedResponse['headers'] = {},
): ScriptedResponse {
  return { statusCode, headers: { Location: location, ...headers } };
}

export function serveHtml(
  body: ScriptedResponse['body'],
  statusCode = 200,
  headers: ScriptedResponse['headers'] = {},
): ScriptedResponse {
  return { statusCode, headers: { 'Content-Type': 'text/html; charset=utf-8', ...headers }, body };
}

/** `title` and `description` are inserted as HTML. */
export function servePage(title: string, description = ''): ScriptedResponse {
  return serveHtml(
    `<!doctype html><head><title>${title}</title>` +
      `<meta name="description" content="${description}"></head><body><h1>${title}</h1></body>`,
  );
}

export function failWith(code: NetworkErrorCode): Route {
  return ({ url }) => {
    throw new CodedError(code, `Scripted ${code} for ${url}.`);
  };
}

export function neverRespond(): Promise<never> {
  return new Promise(() => undefined);
}

function findRoute(routes: Routes, requestUrl: string): Route {
  const { href, origin, pathname, hostname } = new URL(requestUrl);
  const routesByUrl = new Map(
    Object.entries(routes).map(([url, route]) => [new URL(url).href, route]),
  );
  const isKnownHost = Object.keys(routes).some((url) => new URL(url).hostname === hostname);
  const defaultRoute = isKnownHost ? { statusCode: 404 } : failWith('dns_error');
  return routesByUrl.get(href) ?? routesByUrl.get(origin + pathname) ?? defaultRoute;
}

async function* iterateBody(body: ScriptedResponse['body']): AsyncGenerator<Uint8Array> {
  if (body === undefined) {
    return;
  }
  for await (const chunk of typeof body === 'function' ? body() : [body]) {
    yield typeof chunk === 'string' ? new Uint8Array(Buffer.from(chunk)) : chunk;
  }
}

export async function resolveRoute(routes: Routes, request: LoggedRequest) {
  const route = findRoute(routes, request.url);
  const response = typeof route === 'function' ? await route(request) : route;
  const headers = Object.entries(response.headers ?? {}).flatMap(([name, values]): HttpHeaders =>
    [values].flat().map((value) => [name, value]),
  );
  const chunks = iterateBody(request.method === 'HEAD' ? undefined : response.body);
  return { statusCode: response.statusCode ?? 200, headers, chunks };
}
