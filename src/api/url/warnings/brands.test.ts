import { findUrlWarnings } from '../findUrlWarnings';
import { parseDomain } from '../parseDomain';
import { BRAND_DOMAINS, BRANDS, getBrandNames } from './brands';
import { getSkeleton } from './getSkeleton';

const names = BRANDS.flatMap(getBrandNames);

describe('BRANDS', () => {
  it('lists only registrable domains', () => {
    expect([...BRAND_DOMAINS].filter((domain) => parseDomain(domain).domain !== domain)).toEqual(
      [],
    );
  });

  it('has no two names that look alike', () => {
    expect(new Set(names.map(getSkeleton)).size).toBe(names.length);
  });

  it('reports no name on a country suffix', () => {
    expect(names.flatMap((name) => findUrlWarnings(`https://login.${name}.co.nz`))).toEqual([]);
  });

  it('detects every name when a keyword is joined to it', () => {
    expect(
      names.filter((name) => findUrlWarnings(`https://verify${name}.com`).length === 0),
    ).toEqual([]);
  });
});
