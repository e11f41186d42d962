import { gzipSync } from 'node:zlib';
import { START_URL } from '../../../test/analyzeRoutes';
import { failWith, redirectTo, serveHtml, servePage } from '../../../test/routes';
import { startScriptedServer } from '../../../test/scriptedServer';
import { analyzeUrl } from './analyzeUrl';

// Timers are real here. This exceeds Jest's own timeout, so a slow machine cannot change a result.
const LIMITS = { redirectLimit: 10, timeoutSec: 600 };

let server;
beforeEach(async () => {
  server = await startScriptedServer();
});
afterEach(() => server.close());

function analyzeOnServer(routes) {
  Object.assign(server.routes, routes);
  return analyzeUrl(START_URL, { httpClient: server.httpClient, ...LIMITS });
}

function* streamEndlessPage() {
  yield '<title>Endless</title>';
  while (true) {
    yield 'text '.repeat(2000);
  }
}

function waitForDisconnect({ signal }) {
  return signal.aborted || new Promise((resolve) => signal.addEventListener('abort', resolve));
}

describe('analyzeUrl through the fetch adapter', () => {
  it('requests a raw UTF-8 Location encoded once', async () => {
    const result = await analyzeOnServer({
      [START_URL]: redirectTo('/à la carte?q=寿司+%2B'),
      'https://a.example/%C3%A0%20la%20carte?q=%E5%AF%BF%E5%8F%B8+%2B': servePage('Menu'),
    });
    expect(result.title).toBe('Menu');
  });

  it('sends GET after the server resets HEAD', async () => {
    const resetConnection = failWith('connection_failed');
    const result = await analyzeOnServer({
      [START_URL]: (request) =>
        request.method === 'HEAD' ? resetConnection(request) : servePage('Start'),
    });
    expect(result.title).toBe('Start');
  });

  it('returns each of several cookies', async () => {
    const result = await analyzeOnServer({
      [START_URL]: redirectTo('/next', 302, { 'Set-Cookie': ['a=1', 'b=2'] }),
      'https://a.example/next': ({ headers }) => servePage(headers.cookie),
    });
    expect(result.title).toBe('a=1; b=2');
  });

  it('disconnects from an endless page', async () => {
    const result = await analyzeOnServer({ [START_URL]: serveHtml(streamEndlessPage) });
    await waitForDisconnect(server.requests.at(-1));
    expect(result.title).toBe('Endless');
  });

  it('disconnects from a 3 GB download', async () => {
    const headers = { 'Content-Type': 'application/zip', 'Content-Length': '3000000000' };
    const result = await analyzeOnServer({ [START_URL]: { headers, body: streamEndlessPage } });
    await waitForDisconnect(server.requests.at(-1));
    expect(result.download.byteLength).toBe(3_000_000_000);
  });

  it('applies the size limit to the decompressed page', async () => {
    const html = `<title>Early</title>${' '.repeat(20_000_000)}<meta property="og:title" content="Late">`;
    const result = await analyzeOnServer({
      [START_URL]: serveHtml(gzipSync(html), 200, { 'Content-Encoding': 'gzip' }),
    });
    expect(result.title).toBe('Early');
  });
});
