import fc from 'fast-check';
import { applyUrlRepair, findUrlRepairs } from './repairUrl';

const BASE = 'https://a.io/';

describe('findUrlRepairs', () => {
  it.each([
    ['?a=1&amp;b=2', ['escaped_ampersand']],
    ['#top?utm_source=x', ['tags_in_fragment']],
    ['?a=1&amp;b=2#utm_source=x', ['escaped_ampersand', 'tags_in_fragment']],
    ['?a=1&amp=1', []],
    ['?q=R%26amp%3BD', []],
    ['R&amp;D', []],
    ['#/route?tab=1', []],
    ['glossary#utm_source', []],
  ])('finds in "%s" the repairs %j', (suffix, expected) => {
    expect(findUrlRepairs(BASE + suffix)).toEqual(expected);
  });
});

describe('applyUrlRepair', () => {
  it.each(['&amp;', '&AMP;', '&amp;amp;', '&amp%3B', '&#38;', '&#038;', '&#x26;'])(
    'replaces the separator %s',
    (separator) => {
      expect(applyUrlRepair(`${BASE}?a=x+y${separator}b=%7e#top`, 'escaped_ampersand')).toBe(
        `${BASE}?a=x+y&b=%7e#top`,
      );
    },
  );

  it('removes the entity that a deleted first parameter left behind', () => {
    expect(applyUrlRepair(`${BASE}?amp;b=2`, 'escaped_ampersand')).toBe(`${BASE}?b=2`);
  });

  it.each([
    ['#utm_source=a+b', '?utm_source=a+b'],
    ['#top?utm_source=x&utm_medium=y', '?utm_source=x&utm_medium=y#top'],
    ['#top?utm_source=x&amp;utm_medium=y', '?utm_source=x&utm_medium=y#top'],
    ['?id=1#top&utm_source=x', '?id=1&utm_source=x#top'],
    ['#/route?utm_source=x&tab=2', '?utm_source=x#/route?tab=2'],
    ['#/route?utm_source=x#top', '?utm_source=x#/route#top'],
    ['?utm_source=x#?utm_source=x', '?utm_source=x'],
    ['?utm_source=x#utm_source=y', '?utm_source=x&utm_source=y'],
  ])('moves the tags of "%s" into the query', (suffix, expected) => {
    expect(applyUrlRepair(BASE + suffix, 'tags_in_fragment')).toBe(BASE + expected);
  });

  it.each(['escaped_ampersand', 'tags_in_fragment'])(
    'completes %s in one application',
    (repair) => {
      const unit = fc.constantFrom('utm_id=1', 'amp;', '#38;', 'a', '?', '&', '#');
      fc.assert(
        fc.property(fc.string({ unit }), (suffix) => {
          expect(findUrlRepairs(applyUrlRepair(BASE + suffix, repair))).not.toContain(repair);
        }),
        { seed: 1, numRuns: 500 },
      );
    },
  );
});
