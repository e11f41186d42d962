import { toASCII } from 'tr46';
import { getDisplayDomain } from './getDisplayDomain';

describe('getDisplayDomain', () => {
  it.each(['shop.example', 'bücher.de', 'blåbær.no', 'почта.рф', '例え.jp', 'مثال.com'])(
    'shows %s as it is written',
    (domain) => {
      expect(getDisplayDomain(toASCII(domain))).toBe(domain);
    },
  );

  it.each([
    ['a Cyrillic letter among Latin ones', 'g\u0430rden.example'],
    ['only Cyrillic letters that resemble Latin ones', '\u0441\u043e\u0441\u043e.example'],
    ['a letter that resembles a slash', 'garden\u30celogin.example'],
    ['a symbol', 'i❤.example'],
    ["an accent in a brand's name", 'paypäl.com'],
  ])('keeps the punycode of a domain with %s', (_description, domain) => {
    expect(getDisplayDomain(toASCII(domain))).toBe(toASCII(domain));
  });

  it('keeps invalid punycode', () => {
    expect(getDisplayDomain('xn--a.example')).toBe('xn--a.example');
  });
});
