import fc from 'fast-check';
import { parseRefresh } from './parseRefresh';

describe('parseRefresh', () => {
  it.each([
    '0;url=/a',
    ' 10 ; URL = /a ',
    "0; Url='/a'",
    '0; url="/a" ignored',
    "0; url='/a",
    '0, url=/a',
    '0 /a',
    '0;/a',
    '.5; url=/a',
    '10.9; url=/a',
  ])('reads the URL in "%s"', (value) => {
    expect(parseRefresh(value).reference).toBe('/a');
  });

  it('keeps semicolons and quotes inside an unquoted URL', () => {
    expect(parseRefresh("0; url=/a;b?c='d'").reference).toBe("/a;b?c='d'");
  });

  it.each(['', '5', '0; url=', '11; url=/a', '-1; url=/a', 'url=/a', '5s; url=/a'])(
    'finds no redirect in "%s"',
    (value) => {
      expect(parseRefresh(value)).toBeNull();
    },
  );

  it('returns null or a part of any value', () => {
    const unit = fc.constantFrom('0', '11', '.', ';', ',', ' ', 'url', '=', '"', "'", '/a', '\n');
    const property = fc.property(fc.string({ unit }), (value) => {
      expect(value).toContain(parseRefresh(value)?.reference ?? '');
    });
    fc.assert(property, { seed: 1, numRuns: 1000 });
  });
});
