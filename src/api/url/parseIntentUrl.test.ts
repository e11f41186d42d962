import fc from 'fast-check';
import { parseIntentUrl } from './parseIntentUrl';

describe('parseIntentUrl', () => {
  it('reads the package and the decoded fallback', () => {
    const fallbackUrl = 'https://shop.example/item?a=1;2&b=%20';
    const url = `intent://item#Intent;package=example.shop;S.browser_fallback_url=${encodeURIComponent(fallbackUrl)};end`;
    expect(parseIntentUrl(url)).toEqual({ packageName: 'example.shop', fallbackUrl });
  });

  it.each([
    'intent:',
    'intent://item;package=example.decoy;#Intent;end',
    'intent:#Intent;package=not%20a%20package;end',
    'intent:#Intent;S.browser_fallback_url=javascript%3Aalert(1);end',
  ])('finds no valid field in %s', (url) => {
    expect(parseIntentUrl(url)).toEqual({ packageName: null, fallbackUrl: null });
  });

  it('returns null for another scheme', () => {
    expect(parseIntentUrl('https://a.example/#Intent;package=example.shop;end')).toBeNull();
  });

  it('gives only an http or https fallback for any field value', () => {
    const property = fc.property(fc.oneof(fc.string(), fc.webUrl()), (value) => {
      const { fallbackUrl } = parseIntentUrl(`intent:#Intent;S.browser_fallback_url=${value};end`);
      expect(fallbackUrl ?? 'https://').toMatch(/^https?:\/\//);
    });
    fc.assert(property, { seed: 1 });
  });
});
