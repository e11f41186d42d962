import { analyzeRoutes, START_URL, TARGET_URL } from '../../../test/analyzeRoutes';
import { redirectTo, servePage } from '../../../test/routes';

const ERROR_URL = 'https://a.example/error';

function redirectOnlyHead(location) {
  return ({ method }) => (method === 'HEAD' ? redirectTo(location, 302) : servePage('Start'));
}

describe('analyzeUrl', () => {
  it('reports every hop and the destination', async () => {
    const result = await analyzeRoutes({
      [START_URL]: redirectTo('/next'),
      'https://a.example/next': redirectTo(TARGET_URL, 302),
    });
    expect(result).toMatchObject({
      status: 'done',
      errorCode: null,
      failedUrl: null,
      finalUrl: TARGET_URL,
      finalStatusCode: 200,
      hopCount: 2,
      title: 'Target',
      destinationState: 'reached',
      hops: [
        { index: 0, method: 'HEAD', statusText: 'Moved Permanently', locationHeader: '/next' },
        { index: 1, url: 'https://a.example/next', statusCode: 302, redirectKind: 'http' },
        { index: 2, method: 'GET', locationHeader: null, redirectKind: null },
      ],
    });
  });

  it('starts the chain at exactly the given URL', async () => {
    const url = 'https://a.example';
    const { hops } = await analyzeRoutes({ [url]: servePage('Home') }, { url });
    expect(hops[0].url).toBe(url);
  });

  it.each([400, 404, 500, 503])(
    'retraces with GET when a HEAD redirect ends in %i',
    async (statusCode) => {
      const result = await analyzeRoutes({
        [START_URL]: redirectOnlyHead(ERROR_URL),
        [ERROR_URL]: { statusCode },
      });
      expect(result).toMatchObject({ statusCodes: [200], finalUrl: START_URL });
    },
  );

  it('retraces with GET when HEAD redirects into a loop', async () => {
    const result = await analyzeRoutes({ [START_URL]: redirectOnlyHead(START_URL) });
    expect(result).toMatchObject({ status: 'done', statusCodes: [200] });
  });

  it.each([401, 403, 429])(
    'does not retrace when a HEAD redirect ends in %i',
    async (statusCode) => {
      const result = await analyzeRoutes({
        [START_URL]: redirectOnlyHead(ERROR_URL),
        [ERROR_URL]: { statusCode },
      });
      expect(result.statusCodes).toEqual([302, statusCode]);
    },
  );

  it('does not retrace an error that no HEAD redirect led to', async () => {
    const { requests } = await analyzeRoutes({ [START_URL]: { statusCode: 404 } });
    expect(requests).toHaveLength(2);
  });

  it('reports the hops of a retrace from index 0', async () => {
    const indexes = [];
    await analyzeRoutes(
      { [START_URL]: redirectOnlyHead(ERROR_URL) },
      { onHop: (hop) => indexes.push(hop.index) },
    );
    expect(indexes).toEqual([0, 1, 0]);
  });
});
