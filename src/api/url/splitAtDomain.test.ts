import fc from 'fast-check';
import { splitAtDomain } from './splitAtDomain';

describe('splitAtDomain', () => {
  it.each([
    ['https://www.shop.example/a?b#c', 'shop.example'],
    ['https://news.bbc.co.uk:8443/', 'bbc.co.uk'],
    ['https://project.github.io/', 'project.github.io'],
    ['https://bank.example:443@a@evil.example/', 'evil.example'],
    ['https://evil.example\\@bank.example/', 'evil.example'],
    ['https://evil.example?@bank.example/', 'evil.example'],
    ['HTTPS://WWW.Shop.Example./', 'Shop.Example'],
    ['http://localhost:3000', 'localhost'],
    ['http://192.0.2.1/', '192.0.2.1'],
    ['http://[2001:db8::1]:8080/', '[2001:db8::1]'],
    ['intent://bank.example/#Intent;end', ''],
  ])('finds the domain of %s', (url, expectedDomain) => {
    expect(splitAtDomain(url).domain).toBe(expectedDomain);
  });

  it('returns parts that join to the input', () => {
    const textArbitrary = fc.string({ unit: fc.constantFrom(...'aB.:@/\\?#[]1 é') });
    fc.assert(
      fc.property(fc.constantFrom('', 'https://', 'http:'), textArbitrary, (scheme, text) => {
        expect(Object.values(splitAtDomain(scheme + text)).join('')).toBe(scheme + text);
      }),
      { seed: 1, numRuns: 1000 },
    );
  });
});
