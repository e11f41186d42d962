import { analyzeRoutes, START_URL, TARGET_URL } from '../../../test/analyzeRoutes';
import { failWith, redirectTo, servePage } from '../../../test/routes';

function createChain(redirectCount) {
  return {
    [START_URL]: ({ url }) => {
      const index = Number(new URL(url).search.slice(1));
      return index < redirectCount ? redirectTo(`?${index + 1}`) : servePage('End');
    },
  };
}

const COOKIE_CHECK_ROUTES = {
  [START_URL]: ({ headers }) =>
    headers.cookie === 'seen=1'
      ? servePage('Home')
      : redirectTo(START_URL, 302, { 'Set-Cookie': 'seen=1' }),
};

describe('failures', () => {
  it.each(['dns_error', 'tls_error', 'connection_failed', 'offline'])(
    'keeps the hops before a %s',
    async (errorCode) => {
      const result = await analyzeRoutes({
        [START_URL]: redirectTo(TARGET_URL),
        [TARGET_URL]: failWith(errorCode),
      });
      expect(result).toMatchObject({
        status: 'failed',
        errorCode,
        failedUrl: TARGET_URL,
        finalUrl: null,
        destinationState: null,
        statusCodes: [301],
      });
    },
  );

  it('has a hopCount of 0 when the first request fails', async () => {
    expect(await analyzeRoutes({})).toMatchObject({ hopCount: 0, finalStatusCode: null });
  });
});

describe('loops and the redirect limit', () => {
  it('stops before it requests a URL again with the same cookies', async () => {
    const result = await analyzeRoutes({
      [START_URL]: redirectTo(TARGET_URL),
      [TARGET_URL]: redirectTo(START_URL),
    });
    expect(result).toMatchObject({
      errorCode: 'loop_detected',
      failedUrl: START_URL,
      statusCodes: [301, 301],
    });
  });

  it('stops before a third request for a URL whose cookies keep changing', async () => {
    let requestCount = 0;
    const result = await analyzeRoutes({
      [START_URL]: () => redirectTo(START_URL, 302, { 'Set-Cookie': `count=${requestCount++}` }),
    });
    expect(result).toMatchObject({ errorCode: 'loop_detected', statusCodes: [302, 302] });
  });

  it('ignores the fragment when it compares URLs', async () => {
    const result = await analyzeRoutes({ [START_URL]: redirectTo('#again') });
    expect(result).toMatchObject({ errorCode: 'loop_detected', statusCodes: [301] });
  });

  it('follows exactly redirectLimit redirects', async () => {
    const result = await analyzeRoutes(createChain(3), { redirectLimit: 3 });
    expect(result).toMatchObject({ status: 'done', hopCount: 3 });
  });

  it('fails on one redirect more than redirectLimit', async () => {
    const result = await analyzeRoutes(createChain(4), { redirectLimit: 3 });
    expect(result).toMatchObject({ errorCode: 'too_many_redirects', failedUrl: `${START_URL}?4` });
  });
});

describe('cookies', () => {
  it('follows a page that redirects to itself to set a cookie', async () => {
    expect(await analyzeRoutes(COOKIE_CHECK_ROUTES)).toMatchObject({
      status: 'done',
      statusCodes: [302, 200],
    });
  });

  it('starts each analysis without cookies', async () => {
    await analyzeRoutes(COOKIE_CHECK_ROUTES);
    const { requests } = await analyzeRoutes(COOKIE_CHECK_ROUTES);
    expect(requests[0].headers.cookie).toBeUndefined();
  });

  it.each([
    ['id=1; Domain=a.example', 'https://www.a.example/', 'id=1'],
    ['id=1', 'https://www.a.example/', undefined],
    ['id=1; Domain=b.example', TARGET_URL, undefined],
    ['id=1; Secure', 'http://a.example/', undefined],
    ['id=1; Secure', 'https://a.example/', 'id=1'],
    ['id=1; Path=/account', 'https://a.example/', undefined],
    ['id=1; Max-Age=0', 'https://a.example/', undefined],
    ['a=1; Expires=Wed, 21 Oct 2099 07:28:00 GMT, b=2', 'https://a.example/', 'a=1; b=2'],
  ])('after "%s", sends to %s the cookie %s', async (setCookie, nextUrl, expectedCookie) => {
    const { requests } = await analyzeRoutes({
      [START_URL]: redirectTo(nextUrl, 302, { 'Set-Cookie': setCookie }),
      [nextUrl]: servePage('Next'),
    });
    expect(requests[1].headers.cookie).toBe(expectedCookie);
  });
});
