import { neverRespond, redirectTo, servePage } from '../../../test/routes';
import { startScriptedServer } from '../../../test/scriptedServer';
import { createFetchHttpClient } from './createFetchHttpClient';
import { getHeader } from './getHeader';

function sendRequest(httpClient, url, overrides = {}) {
  const { signal } = new AbortController();
  return httpClient.sendRequest({ url, method: 'GET', headers: {}, signal, ...overrides });
}

function createFetchMock(response = {}) {
  return jest.fn(async (url) => ({
    status: 200,
    url,
    headers: new Map(),
    body: null,
    ...response,
  }));
}

describe('createFetchHttpClient with a server', () => {
  let server;
  beforeEach(async () => {
    server = await startScriptedServer({
      'https://a.example/old': redirectTo('/new', 302, { 'Set-Cookie': 'id=1' }),
      'https://a.example/new': servePage('New'),
    });
  });
  afterEach(() => server.close());

  it('returns a redirect without following it', async () => {
    const response = await sendRequest(server.httpClient, 'https://a.example/old');
    expect([response.statusCode, getHeader(response.headers, 'Location')]).toEqual([302, '/new']);
  });

  it('streams the body', async () => {
    const response = await sendRequest(server.httpClient, 'https://a.example/new');
    expect(await new Response(response.body).text()).toContain('<title>New</title>');
  });

  it('keeps no cookies between requests', async () => {
    await sendRequest(server.httpClient, 'https://a.example/old');
    await sendRequest(server.httpClient, 'https://a.example/new');
    expect(server.requests[1].headers.cookie).toBeUndefined();
  });

  it('sends the body of a POST', async () => {
    await sendRequest(server.httpClient, 'https://a.example/new', {
      method: 'POST',
      body: 'url=x',
    });
    expect(server.requests[0].body).toBe('url=x');
  });

  it('rejects with "cancelled" when the signal aborts', async () => {
    const controller = new AbortController();
    server.routes['https://a.example/slow'] = () => {
      controller.abort();
      return neverRespond();
    };
    await expect(
      sendRequest(server.httpClient, 'https://a.example/slow', { signal: controller.signal }),
    ).rejects.toMatchObject({ code: 'cancelled' });
  });

  it('rejects with "tls_error" when the TLS handshake fails', async () => {
    const httpsOrigin = server.origin.replace('http:', 'https:');
    await expect(sendRequest(createFetchHttpClient(fetch), httpsOrigin)).rejects.toMatchObject({
      code: 'tls_error',
    });
  });

  it('rejects with "connection_failed" when the connection is reset', async () => {
    await expect(
      sendRequest(server.httpClient, 'https://unscripted.example/'),
    ).rejects.toMatchObject({
      code: 'connection_failed',
    });
  });
});

describe('createFetchHttpClient', () => {
  it('turns off redirects and the cookie store', async () => {
    const fetchMock = createFetchMock();
    await sendRequest(createFetchHttpClient(fetchMock), 'https://a.example/');
    expect(fetchMock.mock.calls[0][1]).toMatchObject({ redirect: 'manual', credentials: 'omit' });
  });

  it.each([
    ['https://a.example/?q=a%20b|{c}[d]', 'https://a.example/?q=a%20b%7C%7Bc%7D%5Bd%5D'],
    ['https://a.example/50%?x=%2B+%zz', 'https://a.example/50%25?x=%2B+%25zz'],
    ['http://[2001:db8::1]:8080/a', 'http://[2001:db8::1]:8080/a'],
    ['https://name:secret@a.example/a@b#top', 'https://a.example/a@b'],
    ['http://filesystem.local@a.example/', 'http://a.example/'],
  ])('requests %s as %s', async (url, expectedUrl) => {
    const fetchMock = createFetchMock();
    await sendRequest(createFetchHttpClient(fetchMock), url);
    expect(fetchMock.mock.calls[0][0]).toBe(expectedUrl);
  });

  it.each([
    'file:///notes.txt',
    'http://filesystem.local/notes.txt',
    'HTTP://FileSystem.%6Cocal/notes.txt',
    'http://name@filesystem.local.example/notes.txt',
  ])('refuses %s, which names a local file', async (url) => {
    const fetchMock = createFetchMock();
    await expect(sendRequest(createFetchHttpClient(fetchMock), url)).rejects.toMatchObject({
      code: 'connection_failed',
    });
    expect(fetchMock).not.toHaveBeenCalled();
  });

  it('percent-encodes a request header value that is not ASCII', async () => {
    const fetchMock = createFetchMock();
    const headers = { Cookie: 'city=Köln' };
    await sendRequest(createFetchHttpClient(fetchMock), 'https://a.example/', { headers });
    expect(fetchMock.mock.calls[0][1].headers).toEqual({ Cookie: 'city=K%C3%B6ln' });
  });

  it('reports a silent upgrade to https as a redirect', async () => {
    const fetchMock = createFetchMock({ url: 'https://a.example/' });
    const response = await sendRequest(createFetchHttpClient(fetchMock), 'http://a.example/');
    expect(response.statusCode).toBe(307);
    expect(getHeader(response.headers, 'Location')).toBe('https://a.example/');
  });
});
