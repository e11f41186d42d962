import fc from 'fast-check';
import { parseDeepLink } from './parseDeepLink';

describe('parseDeepLink', () => {
  it.each([
    [
      'linkloupe://analyze?url=https%3A%2F%2Fa.io%2F%3Fq%3Da%2520b%26c%3D1',
      'https://a.io/?q=a%20b&c=1',
    ],
    ['linkloupe://analyze?url=https://a.io/?q=a%20b&c=1#top', 'https://a.io/?q=a%20b&c=1#top'],
    ['linkloupe://analyze?url=https://a.io/?q%3Da%26c%3D1', 'https://a.io/?q=a&c=1'],
    ['linkloupe://analyze?url=https://a.io/AC%2FDC&friends', 'https://a.io/AC%2FDC&friends'],
    ['linkloupe://analyze/?source=x&url=a.io%2Fb&x-success=y', 'a.io/b'],
    ['LINKLOUPE://Analyze?url=a.io/c++', 'a.io/c++'],
  ])('reads %s', (deepLink, expectedText) => {
    expect(parseDeepLink(deepLink)).toBe(expectedText);
  });

  it.each([
    'linkloupe://analyze',
    'linkloupe://analyze?curl=a.io',
    'linkloupe://other?url=a.io',
    'https://analyze?url=a.io',
  ])('ignores %s', (deepLink) => {
    expect(parseDeepLink(deepLink)).toBeNull();
  });

  it('returns any text that was percent-encoded', () => {
    const texts = fc.oneof(fc.webUrl({ withQueryParameters: true }), fc.string({ unit: 'binary' }));
    const property = fc.property(texts, (text) => {
      expect(parseDeepLink(`linkloupe://analyze?url=${encodeURIComponent(text)}`)).toBe(text);
    });
    fc.assert(property, { seed: 1 });
  });
});
