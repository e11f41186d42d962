import fc from 'fast-check';
import Papa from 'papaparse';
import { extractUrls } from '../extractUrls';
import { normalizeUrl } from '../normalizeUrl';
import { MAX_TEXT_LENGTH, parseLinkInput } from '../parseLinkInput';
import { parseLinkList } from '../parseLinkList';
import { parseHttpUrl } from '../parseUrl';

const OPTIONS = { seed: 1, numRuns: 500 };
const TOKENS = [
  ...[
    'https://',
    'ftp://',
    'www.',
    'a.io',
    'a.io/',
    'localhost',
    '[::1]',
    '%2e',
    '&amp;',
    '__proto__',
  ],
  ...'aA1é中。，😀\u200b\u202e\ud83d \t\r\n!"#$%&\'()*+,-./:;<=>?@[\\]^_`{|}~',
];
const linkLikeText = fc.string({ unit: fc.constantFrom(...TOKENS), maxLength: 40, size: 'max' });

describe.each([
  ['extractUrls', extractUrls],
  ['parseLinkInput', (text) => parseLinkInput(text).urls ?? []],
  ['parseLinkList', (text) => parseLinkList(text).urls ?? []],
])('%s', (_name, getUrls) => {
  it('returns only valid, distinct URLs for any text', () => {
    const property = fc.property(fc.oneof(linkLikeText, fc.string({ unit: 'binary' })), (text) => {
      const urls = getUrls(text);
      expect(new Set(urls.map((url) => parseHttpUrl(url).href)).size).toBe(urls.length);
    });
    fc.assert(property, OPTIONS);
  });

  it.each([
    ['', '-.'],
    ['', '中.'],
    ['https://', 'a.'],
    ['https://', '@'],
    ['See a.io/', '()'],
  ])('terminates on %j and then %j repeated to the maximum length', (prefix, unit) => {
    const text = `${prefix.padEnd(MAX_TEXT_LENGTH - 10, unit)}\nb.io`;
    expect(getUrls(text)).toEqual(['https://b.io']);
  });
});

describe('extractUrls', () => {
  it('agrees with normalizeUrl on text that is one link', () => {
    const link = fc.webUrl({ withQueryParameters: true, withFragments: true });
    const property = fc.property(link, (url) => {
      expect(extractUrls(url)).toEqual([normalizeUrl(url)]);
    });
    fc.assert(property, OPTIONS);
  });
});

describe('parseLinkList', () => {
  it('returns the link column of any well-formed table', () => {
    const links = fc.uniqueArray(fc.webUrl({ withQueryParameters: true }), { minLength: 1 });
    const property = fc.property(links, fc.constantFrom('\t', ',', ';'), (urls, delimiter) => {
      const rows = urls.map((url) => ({ Name: 'Spring, "new"', URL: url, Cost: '1,5' }));
      expect(parseLinkList(Papa.unparse(rows, { delimiter })).urls).toEqual(urls.map(normalizeUrl));
    });
    fc.assert(property, { ...OPTIONS, numRuns: 100 });
  });
});
