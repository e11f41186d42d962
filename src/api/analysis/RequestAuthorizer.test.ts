import { analyzeRoutes, DEFAULT_LIMITS, START_URL, TARGET_URL } from '../../../test/analyzeRoutes';
import { redirectTo, serveHtml, servePage } from '../../../test/routes';

const RESET_URL = 'https://b.example/reset-password?token=4f9c1e77ab';
const LOCAL_URL = 'http://nas.local/files';

const approveRequest = () => true;

afterEach(() => jest.useRealTimers());

describe('one-time links', () => {
  it.each([
    ['is absent', undefined],
    ['answers false', async () => false],
  ])('sends nothing if confirmRequest %s', async (_name, confirmRequest) => {
    expect(await analyzeRoutes({}, { url: RESET_URL, confirmRequest })).toMatchObject({
      status: 'done',
      destinationState: 'not_requested',
      pauseReason: 'password_reset_link',
      finalUrl: RESET_URL,
      requests: [],
    });
  });

  it('asks at a later hop, with the URL and the reason', async () => {
    const confirmRequest = jest.fn(() => false);
    await analyzeRoutes({ [START_URL]: redirectTo(RESET_URL) }, { confirmRequest });
    expect(confirmRequest.mock.calls).toEqual([
      [{ url: RESET_URL, reason: 'password_reset_link' }],
    ]);
  });

  it('sends GET without a HEAD once approved', async () => {
    const { requestLines } = await analyzeRoutes(
      { [RESET_URL]: servePage('Reset') },
      { url: RESET_URL, confirmRequest: approveRequest },
    );
    expect(requestLines).toEqual([`GET ${RESET_URL}`]);
  });

  it('does not retrace an approved chain that ends in an error', async () => {
    const { requestLines } = await analyzeRoutes(
      { [START_URL]: redirectTo(RESET_URL), [RESET_URL]: { statusCode: 410 } },
      { confirmRequest: approveRequest },
    );
    expect(requestLines).toEqual([`HEAD ${START_URL}`, `GET ${RESET_URL}`]);
  });

  it('does not ask again after a refusal that follows an error response', async () => {
    const confirmRequest = jest.fn(() => false);
    const errorPage = serveHtml('', 404, { Refresh: `0; url=${RESET_URL}` });
    await analyzeRoutes(
      { [START_URL]: redirectTo(TARGET_URL), [TARGET_URL]: errorPage },
      { confirmRequest },
    );
    expect(confirmRequest).toHaveBeenCalledTimes(1);
  });

  it('does not count the wait for an answer against the timeout', async () => {
    jest.useFakeTimers();
    const delayMs = 10 * DEFAULT_LIMITS.timeoutSec * 1000;
    const confirmRequest = () => jest.advanceTimersByTimeAsync(delayMs).then(approveRequest);
    const result = await analyzeRoutes(
      { [RESET_URL]: servePage('Reset') },
      { url: RESET_URL, confirmRequest },
    );
    expect(result.title).toBe('Reset');
  });
});

describe('local addresses', () => {
  it.each([
    ['an HTTP redirect', redirectTo(LOCAL_URL)],
    ['a script', serveHtml(`<script>location = '${LOCAL_URL}'</script>`)],
  ])('pauses when %s on a public host leads to one', async (_name, response) => {
    const result = await analyzeRoutes({ [START_URL]: response });
    expect(result).toMatchObject({ finalUrl: LOCAL_URL, pauseReason: 'local_address' });
    expect(result.requests.map(({ url }) => url)).not.toContain(LOCAL_URL);
  });

  it('traces a typed local address to another local host without asking', async () => {
    const routes = {
      [LOCAL_URL]: redirectTo('http://printer.local/'),
      'http://printer.local/': servePage('Printer'),
    };
    expect((await analyzeRoutes(routes, { url: LOCAL_URL })).title).toBe('Printer');
  });

  it('pauses when a typed local address leads through a public host to another local one', async () => {
    const routes = {
      [LOCAL_URL]: redirectTo(START_URL),
      [START_URL]: redirectTo('http://printer.local/'),
    };
    expect((await analyzeRoutes(routes, { url: LOCAL_URL })).pauseReason).toBe('local_address');
  });

  it('pauses when a public host leads to another port of the typed local host', async () => {
    const url = 'http://localhost:3000/';
    const routes = {
      [url]: redirectTo(START_URL),
      [START_URL]: redirectTo('http://localhost:4000/'),
    };
    expect((await analyzeRoutes(routes, { url })).pauseReason).toBe('local_address');
  });

  it('asks once per host, across a retrace too', async () => {
    const confirmRequest = jest.fn(approveRequest);
    await analyzeRoutes(
      { [START_URL]: redirectTo(LOCAL_URL), [LOCAL_URL]: redirectTo('/missing') },
      { confirmRequest },
    );
    expect(confirmRequest).toHaveBeenCalledTimes(1);
  });
});
