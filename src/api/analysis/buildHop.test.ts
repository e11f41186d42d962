import { analyzeRoutes, START_URL } from '../../../test/analyzeRoutes';
import { redirectTo } from '../../../test/routes';

describe('stored hops', () => {
  it.each([
    ['id=secret; Path=/; HttpOnly', ['id=…; Path=/; HttpOnly']],
    ['secret; Secure', ['…; Secure']],
    ['a=secret; Path=/, b=secret==', ['a=…; Path=/', 'b=…']],
  ])('hold the cookie "%s" without its value', async (cookie, expectedValues) => {
    const { hops } = await analyzeRoutes({ [START_URL]: { headers: { 'SET-COOKIE': cookie } } });
    expect(hops[0].headers.map(([, value]) => value)).toEqual(expectedValues);
  });

  it('keep the headers that follow a very long one', async () => {
    const headers = { 'Content-Security-Policy': 'a'.repeat(50_000), Server: 'nginx' };
    const { hops } = await analyzeRoutes({ [START_URL]: { headers } });
    expect(hops[0].headers).toContainEqual(['Server', 'nginx']);
  });

  it('have an empty statusText for an unregistered status code', async () => {
    const { hops } = await analyzeRoutes({ [START_URL]: { statusCode: 599 } });
    expect(hops[0].statusText).toBe('');
  });

  it('stay under 1 MB for 21 responses of the largest accepted size', async () => {
    let index = 0;
    const headers = { 'X-Padding': Array(200).fill('\u0001語'.repeat(2000)) };
    const { hops } = await analyzeRoutes(
      { [START_URL]: () => redirectTo(`?${index++}${'a'.repeat(16_000)}`, 302, headers) },
      { redirectLimit: 20 },
    );
    expect(hops).toHaveLength(21);
    expect(Buffer.byteLength(JSON.stringify(hops))).toBeLessThan(1_000_000);
  });
});
