import { once } from 'node:events';
import { createServer, type IncomingMessage, type ServerResponse } from 'node:http';
import type { AddressInfo } from 'node:net';
import { text } from 'node:stream/consumers';
import { setImmediate } from 'node:timers';
import { createFetchHttpClient } from '../src/api/http/createFetchHttpClient';
import type { HttpClient } from '../src/api/services';
import { resolveRoute, type LoggedRequest, type Routes } from './routes';

// Carries the origin that the client asked for, since every connection goes to loopback.
const ORIGIN_HEADER = 'x-scripted-origin';

type ScriptedServer = {
  /** The server's own origin, as in "http://127.0.0.1:41234". Routes can use it too. */
  origin: string;
  /** The phone's adapter over Node's fetch. It sends every host name, http or https, here. */
  httpClient: HttpClient;
  /** Read on each request, so a test can add or replace routes. */
  routes: Routes;
  requests: LoggedRequest[];
  close(): Promise<void>;
};

async function readRequest(
  request: IncomingMessage,
  response: ServerResponse,
): Promise<LoggedRequest> {
  const { [ORIGIN_HEADER]: origin = `http://${request.headers.host}`, ...headers } =
    request.headers;
  const controller = new AbortController();
  response.on('close', () => controller.abort());
  return {
    url: `${origin}${request.url}`,
    method: request.method as LoggedRequest['method'],
    headers: headers as LoggedRequest['headers'],
    body: request.method === 'POST' ? await text(request) : undefined,
    signal: controller.signal,
  };
}

async function writeResponse(routes: Routes, request: LoggedRequest, response: ServerResponse) {
  const { statusCode, headers, chunks } = await resolveRoute(routes, request);
  // Node writes each character of a header as one byte, so this sends the values as raw UTF-8.
  const rawHeaders = headers.flat().map((field) => Buffer.from(field).toString('latin1'));
  response.writeHead(statusCode, rawHeaders);
  // Unlike flushHeaders(), an empty buffer sends the headers without encoding them again.
  response.write(Buffer.alloc(0));
  for await (const chunk of chunks) {
    if (request.signal.aborted) {
      return;
    }
    await new Promise((resolve) => response.write(chunk, () => setImmediate(resolve)));
  }
  response.end();
}

/** Starts an HTTP server on loopback. A route that throws resets the connection. */
export async function startScriptedServer(routes: Routes = {}): Promise<ScriptedServer> {
  const requests: LoggedRequest[] = [];
  const server = createServer(async (incomingMessage, response) => {
    try {
      const request = await readRequest(incomingMessage, response);
      requests.push(request);
      await writeResponse(routes, request, response);
    } catch {
      response.destroy();
    }
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');
  const origin = `http://127.0.0.1:${(server.address() as AddressInfo).port}`;

  const httpClient = createFetchHttpClient((url, options) => {
    const requestedOrigin = new URL(url).origin;
    const headers = { ...options.headers, [ORIGIN_HEADER]: requestedOrigin };
    return fetch(origin + url.slice(requestedOrigin.length), { ...options, headers });
  });

  async function close() {
    server.close().closeAllConnections();
    await once(server, 'close');
  }

  return { origin, httpClient, routes, requests, close };
}
