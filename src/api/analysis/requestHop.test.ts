import { analyzeRoutes, DEFAULT_LIMITS, START_URL, TARGET_URL } from '../../../test/analyzeRoutes';
import { failWith, neverRespond, redirectTo, serveHtml, servePage } from '../../../test/routes';
import { USER_AGENTS } from './deviceProfiles';

const TIMEOUT_MS = DEFAULT_LIMITS.timeoutSec * 1000;

const resolveAfter = (delayMs, value = undefined) =>
  new Promise((resolve) => setTimeout(resolve, delayMs, value));

function routeByMethod(headRoute, getRoute = () => servePage('Start')) {
  return { [START_URL]: (request) => (request.method === 'HEAD' ? headRoute : getRoute)(request) };
}

async function* stallAfterTitle() {
  yield '<title>Partial</title>';
  await neverRespond();
}

async function analyzeWithTimers(routes, options = {}) {
  const [result] = await Promise.all([analyzeRoutes(routes, options), jest.runAllTimersAsync()]);
  return result;
}

beforeEach(() => jest.useFakeTimers({ now: 0 }));
afterEach(() => jest.useRealTimers());

describe('HEAD and GET', () => {
  it('sends one HEAD per redirect, and confirms the last answer with GET', async () => {
    const { requestLines } = await analyzeRoutes({ [START_URL]: redirectTo(TARGET_URL) });
    expect(requestLines).toEqual([`HEAD ${START_URL}`, `HEAD ${TARGET_URL}`, `GET ${TARGET_URL}`]);
  });

  it.each([200, 302, 403, 404, 405, 501])(
    'follows the redirect of GET after HEAD gives a bare %i',
    async (statusCode) => {
      const routes = routeByMethod(
        () => ({ statusCode }),
        () => redirectTo(TARGET_URL, 302),
      );
      expect((await analyzeRoutes(routes)).statusCodes).toEqual([302, 200]);
    },
  );

  it('sends GET after HEAD is reset', async () => {
    expect((await analyzeRoutes(routeByMethod(failWith('connection_failed')))).title).toBe('Start');
  });

  it('sends GET after HEAD is silent for a third of the timeout', async () => {
    const routes = routeByMethod(neverRespond, () => servePage(`Sent at ${Date.now()}`));
    expect((await analyzeWithTimers(routes)).title).toBe(`Sent at ${TIMEOUT_MS / 3}`);
  });

  it('aborts a silent HEAD before it sends GET', async () => {
    const headRoute = jest.fn(neverRespond);
    const getRoute = () => servePage(`Aborted: ${headRoute.mock.calls[0][0].signal.aborted}`);
    expect((await analyzeWithTimers(routeByMethod(headRoute, getRoute))).title).toBe(
      'Aborted: true',
    );
  });

  it.each(['dns_error', 'tls_error', 'offline'])(
    'sends no GET after HEAD fails with %s',
    async (code) => {
      expect((await analyzeRoutes({ [START_URL]: failWith(code) })).requests).toHaveLength(1);
    },
  );

  it('reports an error without a code as connection_failed', async () => {
    const result = await analyzeRoutes({ [START_URL]: () => Promise.reject(new Error('Unknown')) });
    expect(result.errorCode).toBe('connection_failed');
  });

  it('aborts every request when its hop ends', async () => {
    const { requests } = await analyzeRoutes({ [START_URL]: redirectTo(TARGET_URL) });
    expect(requests.map(({ signal }) => signal.aborted)).toEqual([true, true, true]);
  });
});

describe('the request', () => {
  it("has a phone browser's headers by default", async () => {
    const { requests } = await analyzeRoutes({});
    expect(requests[0].headers).toMatchObject({
      'user-agent': USER_AGENTS.iphone,
      accept: expect.stringContaining('text/html'),
    });
  });

  it('has the given userAgent', async () => {
    const { requests } = await analyzeRoutes({}, { userAgent: USER_AGENTS.desktop });
    expect(requests[0].headers['user-agent']).toBe(USER_AGENTS.desktop);
  });

  it('has no userinfo or fragment in its URL', async () => {
    const { requests } = await analyzeRoutes(
      {},
      { url: 'https://name:secret@b.example/target#top' },
    );
    expect(requests[0].url).toBe(TARGET_URL);
  });

  it('is reported to onRequest once per hop', async () => {
    const onRequest = jest.fn();
    await analyzeRoutes({ [START_URL]: redirectTo(TARGET_URL) }, { onRequest });
    expect(onRequest.mock.calls).toEqual([[START_URL], [TARGET_URL]]);
  });
});

describe('the timeout', () => {
  it('covers HEAD and GET together', async () => {
    const { errorCode } = await analyzeWithTimers({ [START_URL]: neverRespond });
    expect([errorCode, Date.now()]).toEqual(['timeout', TIMEOUT_MS]);
  });

  it('starts again for each hop', async () => {
    const respondSlowly =
      (response) =>
      ({ method }) =>
        method === 'HEAD' ? { statusCode: 405 } : resolveAfter(TIMEOUT_MS - 1, response);
    const result = await analyzeWithTimers({
      [START_URL]: respondSlowly(redirectTo(TARGET_URL)),
      [TARGET_URL]: respondSlowly(servePage('Target')),
    });
    expect(result.status).toBe('done');
  });

  it('ends a stalled page with the metadata so far', async () => {
    const result = await analyzeWithTimers({ [START_URL]: serveHtml(stallAfterTitle) });
    expect(result).toMatchObject({ status: 'done', title: 'Partial' });
  });

  it('excludes the wait in scheduleHop, as durationMs does', async () => {
    const { hops } = await analyzeWithTimers(
      { [START_URL]: () => resolveAfter(120, servePage('Start')) },
      { scheduleHop: (_url, requestHop) => resolveAfter(2 * TIMEOUT_MS).then(requestHop) },
    );
    expect(hops).toMatchObject([{ statusCode: 200, durationMs: 120 }]);
  });
});

describe('cancellation', () => {
  it.each([
    ['HEAD', { [START_URL]: neverRespond }, {}],
    ['GET', routeByMethod(() => ({}), neverRespond), {}],
    ['the body', { [START_URL]: serveHtml(stallAfterTitle) }, {}],
    ['scheduleHop', {}, { scheduleHop: neverRespond }],
    [
      'confirmRequest',
      { [START_URL]: redirectTo('http://nas.local/') },
      { confirmRequest: neverRespond },
    ],
  ])('rejects during the wait for %s', async (_name, routes, options) => {
    const controller = new AbortController();
    setTimeout(() => controller.abort(), 100);
    await expect(
      analyzeWithTimers(routes, { ...options, signal: controller.signal }),
    ).rejects.toMatchObject({
      code: 'cancelled',
    });
  });

  it('sends nothing after an abort between two hops', async () => {
    const controller = new AbortController();
    const targetRoute = jest.fn();
    await analyzeRoutes(
      { [START_URL]: redirectTo(TARGET_URL), [TARGET_URL]: targetRoute },
      { signal: controller.signal, onHop: () => controller.abort() },
    ).catch(() => undefined);
    expect(targetRoute).not.toHaveBeenCalled();
  });
});
