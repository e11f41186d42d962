import { once } from 'node:events';
import { createReadStream } from 'node:fs';
import { createServer, type RequestListener } from 'node:http';
import type { AddressInfo } from 'node:net';
import path from 'node:path';
import type { HttpClient } from '../../src/api/services';
import { RELAY_PATH } from '../relayProtocol';
import { isOwnRequest } from './isOwnRequest';
import { relayRequest } from './relayRequest';

type Options = {
  /** 0 selects a free port. */
  port: number;
  /** Sends the requests that the preview relays. */
  httpClient: HttpClient;
  /** Answers every path that is neither the relay nor a static file. */
  serveBundle: RequestListener;
};

const ICON_FONT_PATH =
  require.resolve('@react-native-vector-icons/material-design-icons/fonts/MaterialDesignIcons.ttf');

const STATIC_FILES = new Map([
  ['/', { filePath: path.join(__dirname, '../page/index.html'), contentType: 'text/html' }],
  ['/app', { filePath: path.join(__dirname, '../page/app.html'), contentType: 'text/html' }],
  ['/icons.ttf', { filePath: ICON_FONT_PATH, contentType: 'font/ttf' }],
]);

export async function startPreviewServer({ port, httpClient, serveBundle }: Options) {
  const server = createServer((request, response) => {
    const staticFile = STATIC_FILES.get(request.url ?? '');
    if (!isOwnRequest(request)) {
      response.writeHead(403).end('The Host or Origin header does not name this server.');
    } else if (request.url === RELAY_PATH && request.method === 'POST') {
      void relayRequest(httpClient, request, response);
    } else if (staticFile) {
      response.writeHead(200, { 'content-type': staticFile.contentType });
      createReadStream(staticFile.filePath).pipe(response);
    } else {
      serveBundle(request, response);
    }
  });
  await once(server.listen(port, '127.0.0.1'), 'listening');

  return {
    origin: `http://127.0.0.1:${(server.address() as AddressInfo).port}`,
    close: () => server.close().closeAllConnections(),
  };
}
