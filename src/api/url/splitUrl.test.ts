import fc from 'fast-check';
import { getHostname, splitUrl } from './splitUrl';

describe('splitUrl', () => {
  it.each([
    ['https://u@A.io:8/p?x=1?#f#?', 'https://u@A.io:8', '/p', '?x=1?', '#f#?'],
    ['https://a.io#/route?x=1', 'https://a.io', '', '', '#/route?x=1'],
    ['https://a.io\\@b.io/', 'https://a.io', '\\@b.io/', '', ''],
    ['a.io:8080/p?', 'a.io:8080', '/p', '?', ''],
    ['', '', '', '', ''],
  ])('splits "%s"', (url, origin, path, search, hash) => {
    expect(splitUrl(url)).toEqual({ origin, path, search, hash });
  });

  it('returns parts that join to any input', () => {
    const unit = fc.constantFrom('https:', '\ud800', ...'aB.:@/\\?# \n');
    const property = fc.property(fc.string({ unit }), (text) => {
      const { origin, path, search, hash } = splitUrl(text);
      expect(origin + path + search + hash).toBe(text);
    });
    fc.assert(property, { seed: 1, numRuns: 1000 });
  });
});

describe('getHostname', () => {
  it.each([
    ['https://www.a.io', 'www.a.io'],
    ['HTTP://b.io@WWW.A.IO.:8080', 'www.a.io'],
    ['bücher.example', 'xn--bcher-kva.example'],
    ['ftp://a.io', ''],
    ['https://', ''],
    [`https://${'a.'.repeat(127)}io`, ''],
  ])('reads "%s" as "%s"', (origin, expected) => {
    expect(getHostname(origin)).toBe(expected);
  });
});
