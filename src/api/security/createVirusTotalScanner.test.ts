import { inspect } from 'node:util';
import fc from 'fast-check';
import { neverRespond, redirectTo } from '../../../test/routes';
import { startScriptedServer } from '../../../test/scriptedServer';
import { CodedError } from '../CodedError';
import { createVirusTotalScanner } from './createVirusTotalScanner';
import { getScannerErrorCode } from './scannerErrorCodes';

const API_URL = 'https://www.virustotal.com/api/v3';
const API_KEY = 'secret-api-key';
const CHECKED_URL = 'https://shop.example/sale?a=1&b=2';
const SCAN_ID = 'u-5f3a-1700000000';
const URL_HASH = 'ab'.repeat(32);
const STATS = { harmless: 60, malicious: 1, suspicious: 1, undetected: 10, timeout: 3 };
const DATE = 1_700_000_000;
const RESULTS = {
  Alpha: { engine_name: 'Alpha', category: 'harmless', result: 'clean' },
  Beta: { engine_name: 'Beta', category: 'suspicious', result: null },
  Gamma: { engine_name: 'Gamma', category: 'malicious', result: 'phishing' },
};
const EXPECTED_REPORT = {
  ...STATS,
  scannedAt: '2023-11-14T22:13:20.000Z',
  flaggingEngines: [
    { engineName: 'Gamma', category: 'malicious', result: 'phishing' },
    { engineName: 'Beta', category: 'suspicious', result: 'suspicious' },
  ],
  reportUrl: `https://www.virustotal.com/gui/url/${URL_HASH}`,
};

const { signal } = new AbortController();
let server;
let scanner;

beforeEach(async () => {
  server = await startScriptedServer({ [API_URL]: { statusCode: 404 } });
  scanner = createVirusTotalScanner(server.httpClient);
});

afterEach(async () => {
  jest.useRealTimers();
  await server.close();
});

function getLookupUrl(url) {
  return `${API_URL}/urls/${Buffer.from(url).toString('base64url')}`;
}

function serveJson(json, statusCode = 200) {
  return { statusCode, body: JSON.stringify(json) };
}

function serveError(statusCode, code, message = code) {
  return serveJson({ error: { code, message } }, statusCode);
}

function serveUrlReport(overrides = {}, id = URL_HASH) {
  const attributes = {
    last_analysis_stats: STATS,
    last_analysis_date: DATE,
    last_analysis_results: RESULTS,
    ...overrides,
  };
  return serveJson({ data: { id, type: 'url', attributes } });
}

function serveAnalysis(status) {
  return serveJson({
    data: { id: SCAN_ID, attributes: { status, stats: STATS, date: DATE, results: RESULTS } },
    meta: { url_info: { id: URL_HASH } },
  });
}

describe('getReport', () => {
  function getReportFrom(route) {
    server.routes[getLookupUrl(CHECKED_URL)] = route;
    return scanner.getReport(CHECKED_URL, API_KEY, signal);
  }

  it('returns the counts, date, flagging engines and report page', async () => {
    expect(await getReportFrom(serveUrlReport())).toEqual(EXPECTED_REPORT);
  });

  it.each([
    ['https://a.example', 'https://a.example'],
    ['https://a.example/?q=>>>???', 'https://a.example/?q=>>>???'],
    ['https://a.example/日本語', 'https://a.example/日本語'],
    ['https://a.example/@user?to=a@b', 'https://a.example/@user?to=a@b'],
    ['https://a.example/page#token=1', 'https://a.example/page'],
    ['https://user:password@a.example/', 'https://a.example/'],
    ['HTTPS://user:p@ssword@a.example/#a', 'https://a.example/'],
    ['https://a.example\\@b.example/', 'https://a.example/@b.example/'],
  ])('looks up %s as %s', async (url, expectedUrl) => {
    await scanner.getReport(url, API_KEY, signal);

    expect(server.requests).toMatchObject([{ method: 'GET', url: getLookupUrl(expectedUrl) }]);
  });

  it('sends no request for an app link', async () => {
    await expect(scanner.getReport('mailto:a@b.example', API_KEY, signal)).rejects.toMatchObject({
      code: 'url_rejected',
    });
    expect(server.requests).toEqual([]);
  });

  it.each([
    ['an unknown URL', serveError(404, 'NotFoundError')],
    ['NotAvailableYet', serveError(400, 'NotAvailableYet')],
    ['no attributes', serveJson({ data: { id: URL_HASH } })],
    ['no counts', serveUrlReport({ last_analysis_stats: undefined })],
    ['no date', serveUrlReport({ last_analysis_date: undefined })],
    ['counts that sum to 0', serveUrlReport({ last_analysis_stats: { harmless: 0 } })],
  ])('returns null for %s', async (_description, route) => {
    expect(await getReportFrom(route)).toBeNull();
  });

  it('counts an absent category as 0', async () => {
    const report = await getReportFrom(serveUrlReport({ last_analysis_stats: { harmless: 5 } }));

    expect(report).toMatchObject({ harmless: 5, timeout: 0 });
  });

  it('builds no report page from an id that is not a SHA-256', async () => {
    expect(await getReportFrom(serveUrlReport({}, '../other'))).toMatchObject({ reportUrl: null });
  });

  it('lists at most 100 flagging engines', async () => {
    const results = Object.fromEntries(
      Array.from({ length: 500 }, (_, index) => [`Engine ${index}`, { category: 'malicious' }]),
    );

    const report = await getReportFrom(serveUrlReport({ last_analysis_results: results }));

    expect(report.flaggingEngines).toHaveLength(100);
  });

  it.each(['engineName', 'result'])("truncates an engine's %s", async (fieldName) => {
    const text = 'a'.repeat(10_000);
    const results = { [text]: { category: 'malicious', result: text } };

    const report = await getReportFrom(serveUrlReport({ last_analysis_results: results }));

    expect(report.flaggingEngines[0][fieldName]).toBe(`${'a'.repeat(63)}…`);
  });

  it('decodes a character that is split between chunks', async () => {
    const results = { Bücher: { category: 'malicious' } };
    const bytes = Buffer.from(serveUrlReport({ last_analysis_results: results }).body);
    const splitIndex = bytes.indexOf('ü') + 1;

    const report = await getReportFrom({
      body: () => [bytes.subarray(0, splitIndex), bytes.subarray(splitIndex)],
    });

    expect(report.flaggingEngines).toMatchObject([{ engineName: 'Bücher' }]);
  });

  it.each([
    ['a count that is text', { last_analysis_stats: { ...STATS, malicious: '2' } }],
    ['a negative count', { last_analysis_stats: { ...STATS, malicious: -1 } }],
    ['a date out of range', { last_analysis_date: 1e20 }],
  ])('rejects %s as invalid_response', async (_description, attributes) => {
    await expect(getReportFrom(serveUrlReport(attributes))).rejects.toMatchObject({
      code: 'invalid_response',
    });
  });

  it('fails only with invalid_response, whatever an attribute holds', async () => {
    const names = ['last_analysis_stats', 'last_analysis_date', 'last_analysis_results'];
    const property = fc.asyncProperty(
      fc.dictionary(fc.constantFrom(...names), fc.jsonValue()),
      async (attributes) => {
        const outcome = await getReportFrom(serveUrlReport(attributes)).catch((error) => error);
        expect([undefined, 'invalid_response']).toContain(
          outcome instanceof Error ? getScannerErrorCode(outcome) : undefined,
        );
      },
    );

    await fc.assert(property, { seed: 1, numRuns: 50 });
  });
});

describe('submitUrl', () => {
  beforeEach(() => {
    server.routes[`${API_URL}/urls`] = serveJson({ data: { type: 'analysis', id: SCAN_ID } });
  });

  it('returns the scan id', async () => {
    expect(await scanner.submitUrl(CHECKED_URL, API_KEY, signal)).toBe(SCAN_ID);
  });

  it('posts a form', async () => {
    await scanner.submitUrl(CHECKED_URL, API_KEY, signal);

    expect(server.requests).toMatchObject([
      { method: 'POST', headers: { 'content-type': 'application/x-www-form-urlencoded' } },
    ]);
  });

  it.each([
    ['https://a.example/?a=1+2&b=%2B', 'https://a.example/?a=1+2&b=%2B'],
    ['https://user:password@a.example/page#token', 'https://a.example/page'],
  ])('submits %s as %s', async (url, expectedUrl) => {
    await scanner.submitUrl(url, API_KEY, signal);

    expect([...new URLSearchParams(server.requests[0].body)]).toEqual([['url', expectedUrl]]);
  });
});

describe('getScanReport', () => {
  function getScanReportFrom(route) {
    server.routes[`${API_URL}/analyses/${SCAN_ID}`] = route;
    return scanner.getScanReport(SCAN_ID, API_KEY, signal);
  }

  it('returns the report of a completed scan', async () => {
    expect(await getScanReportFrom(serveAnalysis('completed'))).toEqual(EXPECTED_REPORT);
  });

  it.each([
    ['a queued scan', serveAnalysis('queued')],
    ['a running scan with partial counts', serveAnalysis('in-progress')],
    ['an unknown scan', serveError(404, 'NotFoundError')],
    ['NotAvailableYet', serveError(400, 'NotAvailableYet')],
  ])('returns null for %s', async (_description, route) => {
    expect(await getScanReportFrom(route)).toBeNull();
  });

  it('keeps the scan id inside one path segment', async () => {
    await scanner.getScanReport('a/../b?c', API_KEY, signal);

    expect(server.requests[0].url).toBe(`${API_URL}/analyses/a%2F..%2Fb%3Fc`);
  });
});

describe.each([
  ['getReport', CHECKED_URL, getLookupUrl(CHECKED_URL)],
  ['submitUrl', CHECKED_URL, `${API_URL}/urls`],
  ['getScanReport', SCAN_ID, `${API_URL}/analyses/${SCAN_ID}`],
])('failures of %s', (methodName, argument, endpointUrl) => {
  function getRejection(httpClient, requestSignal = signal) {
    const method = createVirusTotalScanner(httpClient)[methodName];
    return method(argument, API_KEY, requestSignal).catch((error) => error);
  }

  function getRejectionFrom(route) {
    server.routes[endpointUrl] = route;
    return getRejection(server.httpClient);
  }

  function* streamEndlessBody() {
    while (true) {
      yield ' '.repeat(65_536);
    }
  }

  it.each([
    ['a wrong key', 'invalid_key', serveError(401, 'WrongCredentialsError')],
    ['an inactive account', 'invalid_key', serveError(401, 'UserNotActiveError')],
    ['a 401 with no body', 'invalid_key', { statusCode: 401 }],
    ['a 400', 'url_rejected', serveError(400, 'InvalidArgumentError')],
    ['a 403', 'forbidden', serveError(403, 'ForbiddenError')],
    ['a 429', 'quota_exceeded', serveError(429, 'QuotaExceededError')],
    ['a 503', 'service_unavailable', serveError(503, 'TransientError')],
    ['a 502 in HTML', 'service_unavailable', { statusCode: 502, body: '<h1>Bad Gateway</h1>' }],
    ['a 200 in HTML', 'invalid_response', { body: '<h1>Sign in to Wi-Fi</h1>' }],
    ['JSON of another shape', 'invalid_response', serveJson({ ok: true })],
    ['a redirect', 'invalid_response', redirectTo('https://other.example/')],
    ['an endless body', 'invalid_response', { body: streamEndlessBody }],
  ])('reports %s as %s', async (_description, code, route) => {
    expect(await getRejectionFrom(route)).toMatchObject({ code });
  });

  it.each([
    ['UserNotActiveError', 'account_inactive'],
    ['WrongCredentialsError', 'invalid_key'],
  ])('classifies the 401 of %s as %s', async (providerCode, expectedCode) => {
    const error = await getRejectionFrom(serveError(401, providerCode));

    expect(getScannerErrorCode(error)).toBe(expectedCode);
  });

  it.each([
    ['offline', 'offline'],
    ['dns_error', 'connection_failed'],
    ['tls_error', 'connection_failed'],
  ])('reports the network error %s as %s', async (networkCode, code) => {
    const sendRequest = () => Promise.reject(new CodedError(networkCode, 'Scripted failure.'));

    expect(await getRejection({ sendRequest })).toMatchObject({ code });
  });

  it.each([
    ['response', neverRespond],
    ['body', async () => ({ statusCode: 200, headers: [], body: new ReadableStream() })],
  ])('times out if the %s never arrives', async (_description, sendRequest) => {
    jest.useFakeTimers();
    const rejection = getRejection({ sendRequest });

    await jest.advanceTimersByTimeAsync(20_000);

    expect(await rejection).toMatchObject({ code: 'timeout' });
  });

  it('rejects with an AbortError when cancelled', async () => {
    const controller = new AbortController();
    const rejection = getRejection({ sendRequest: neverRespond }, controller.signal);

    controller.abort();

    expect(await rejection).toMatchObject({ name: 'AbortError' });
  });

  it('does not follow a redirect', async () => {
    await getRejectionFrom(redirectTo('https://other.example/'));

    expect(server.requests.map(({ url }) => url)).toEqual([endpointUrl]);
  });

  it('sends the key only in the x-apikey header', async () => {
    await getRejectionFrom({ statusCode: 401 });

    const [{ url, body, headers }] = server.requests;
    const fields = Object.entries({ url, body, ...headers });
    expect(fields.filter(([, value]) => value?.includes(API_KEY))).toEqual([['x-apikey', API_KEY]]);
  });

  it('omits a key that the provider quotes', async () => {
    const error = await getRejectionFrom(serveError(401, 'WrongCredentialsError', API_KEY));

    expect(inspect(error)).not.toContain(API_KEY);
  });

  it('omits a key that the HTTP stack quotes', async () => {
    const sendRequest = () => Promise.reject(new Error(`Invalid header value: ${API_KEY}`));

    expect(inspect(await getRejection({ sendRequest }))).not.toContain(API_KEY);
  });
});
