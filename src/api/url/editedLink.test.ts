import fc from 'fast-check';
import { parseEditableUrl } from './editableUrl';
import { buildEditedLink, splitEnteredLink } from './editedLink';
import { normalizeUrl } from './normalizeUrl';

const enterBase = (base) => splitEnteredLink({ ...parseEditableUrl(''), base });
const buildEnteredLink = (base) => buildEditedLink(enterBase(base));

describe('buildEditedLink', () => {
  it.each([
    ['a.io/p?x=1', 'https://a.io/p?x=1'],
    ['//a.io/p', 'https://a.io/p'],
    ['localhost:3000', 'https://localhost:3000'],
    ['http:/a.io', 'http://a.io'],
    ['\u200b https://a.io/p?x=1\n', 'https://a.io/p?x=1'],
    ['https://a.io/my page?q=a b#c d', 'https://a.io/my%20page?q=a%20b#c%20d'],
    ['See https://a.io/p?q={keyword}, today only', 'https://a.io/p?q={keyword}'],
  ])('completes %j to %s', (base, url) => {
    expect(buildEnteredLink(base)).toEqual({ url, errorCode: null });
  });

  it.each(["HTTPS://A.io/{page}/../x?q=it's&k=%D7%AA%B4", 'https://bücher.example?'])(
    'keeps the exact bytes of %s',
    (url) => {
      expect(buildEditedLink(parseEditableUrl(url))).toEqual({ url, errorCode: null });
    },
  );

  it.each([
    ['', 'invalid_base'],
    ['ftp://a.io/file', 'invalid_base'],
    ['javascript:alert(1)', 'invalid_base'],
    ['myapp://open?next=https://a.io/p', 'invalid_base'],
    ['shop', 'invalid_base'],
    ['https://a.io /p', 'invalid_base'],
    ['my shop.com', 'invalid_base'],
    ['https://a.io/?x=1 https://b.io/', 'multiple_links'],
    ['https://a.io\nhttps://b.io', 'multiple_links'],
    ['https://a.io/?x=1\n&y=2', 'line_break'],
  ])('rejects %j with %s', (base, expected) => {
    expect(buildEnteredLink(base).errorCode).toBe(expected);
  });

  it.each([
    [4096, null],
    [4097, 'url_too_long'],
  ])('for a link of %i characters reports %s', (length, expected) => {
    expect(buildEnteredLink('https://a.io/?q='.padEnd(length, 'a')).errorCode).toBe(expected);
  });

  it('accepts only links that can be analyzed', () => {
    const unit = fc.constantFrom('https:', 'a.io', 'localhost', '80', ...'/\\?#&=@:%{ \né');
    fc.assert(
      fc.property(fc.string({ unit }), (text) => {
        const { url, errorCode } = buildEnteredLink(text);
        expect(errorCode !== null || normalizeUrl(url) !== null).toBe(true);
      }),
      { seed: 1, numRuns: 2000 },
    );
  });
});

describe('splitEnteredLink', () => {
  it('leaves invalid text whole in the base', () => {
    expect(enterBase('htps//a?x=1')).toMatchObject({ base: 'htps//a?x=1', params: [] });
  });
});
