import { once } from 'node:events';
import { request as createRequest } from 'node:http';
import { neverRespond, redirectTo, serveHtml } from '../../test/routes';
import { startScriptedServer } from '../../test/scriptedServer';
import { OUTCOME_HEADER, RELAY_PATH } from '../relayProtocol';
import { startPreviewServer } from './startPreviewServer';

let upstream;
let preview;

beforeEach(async () => {
  upstream = await startScriptedServer({
    'https://a.example/redirect': redirectTo('/next'),
    'https://a.example/endless': serveHtml(async function* () {
      yield 'first chunk';
      await neverRespond();
    }),
  });
  preview = await startPreviewServer({
    port: 0,
    httpClient: upstream.httpClient,
    serveBundle: (_request, response) => response.end(),
  });
});

afterEach(async () => {
  preview.close();
  await upstream.close();
});

async function sendToPreview(path, options, body = undefined) {
  const [response] = await once(
    createRequest(preview.origin + path, options).end(body),
    'response',
  );
  return response;
}

function relayUrl(url, headers = { origin: preview.origin }) {
  return sendToPreview(
    RELAY_PATH,
    { method: 'POST', headers },
    JSON.stringify({ url, method: 'GET', headers: {} }),
  );
}

describe('the relay', () => {
  it('returns a redirect without following it', async () => {
    const response = await relayUrl('https://a.example/redirect');
    expect(JSON.parse(decodeURIComponent(response.headers[OUTCOME_HEADER])).statusCode).toBe(301);
  });

  it('streams a chunk before the body ends', async () => {
    const [chunk] = await once(await relayUrl('https://a.example/endless'), 'data');
    expect(chunk.toString()).toBe('first chunk');
  });

  it('aborts the upstream request when the preview disconnects', async () => {
    const response = await relayUrl('https://a.example/endless');
    const [{ signal }] = upstream.requests;
    response.destroy();
    await new Promise((resolve) => signal.addEventListener('abort', resolve));
    expect(signal.aborted).toBe(true);
  });

  it.each([
    ['another origin', { origin: 'https://other.example' }],
    ['no origin', {}],
    ['another Host with its own origin', { host: 'other.example', origin: 'http://other.example' }],
  ])('refuses a request with %s', async (_case, headers) => {
    expect((await relayUrl('https://a.example/redirect', headers)).statusCode).toBe(403);
  });
});

describe('the pages and the bundle', () => {
  it.each([
    ['a direct visit', {}, 200],
    ['another Host', { host: 'other.example' }, 403],
    [
      'a script tag on another site',
      { 'sec-fetch-site': 'cross-site', 'sec-fetch-dest': 'script' },
      403,
    ],
  ])('answer %s', async (_case, headers, expectedStatusCode) => {
    expect((await sendToPreview('/', { headers })).statusCode).toBe(expectedStatusCode);
  });
});
