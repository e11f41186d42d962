import { BRANDS, getBrandNames } from './brands';
import { getSkeleton } from './getSkeleton';
import { isOneEditApart } from './isOneEditApart';
import { ORDINARY_WORDS } from './vocabulary';

type BrandName = {
  /** As the brand spells it, such as "t-mobile". */
  name: string;
  /** `name` without hyphens. */
  compactName: string;
  brandDomain: string;
};

export type BrandNameMatch = BrandName & { kind: 'exact' | 'lookalike' | 'typo' };

/** A shorter name is one letter away from too many unrelated names. */
export const MIN_DISTINCTIVE_NAME_LENGTH = 5;

const BRAND_NAMES: BrandName[] = BRANDS.flatMap((brand) =>
  getBrandNames(brand).map((name) => ({
    name,
    compactName: name.replaceAll('-', ''),
    brandDomain: brand.domains.find((domain) => domain.startsWith(`${name}.`)) ?? brand.domains[0],
  })),
);
const NAMES_BY_SPELLING = new Map(BRAND_NAMES.map((entry) => [entry.compactName, entry]));
const NAMES_BY_SKELETON = new Map(
  BRAND_NAMES.map((entry) => [getSkeleton(entry.compactName), entry]),
);
const NAMES_BY_TYPO_KEY = indexByTypoKey(
  BRAND_NAMES.filter(({ name }) => name.length >= MIN_DISTINCTIVE_NAME_LENGTH),
);

/** One edit to five or more letters leaves either the first two or the last two unchanged. */
function getTypoKeys(text: string): string[] {
  return [`^${text.slice(0, 2)}`, `${text.slice(-2)}$`];
}

function indexByTypoKey(entries: BrandName[]): Map<string, BrandName[]> {
  const index = new Map<string, BrandName[]>();
  for (const entry of entries) {
    for (const key of getTypoKeys(entry.compactName)) {
      index.set(key, [...(index.get(key) ?? []), entry]);
    }
  }
  return index;
}

/** A skeleton has one reading per character, but "6" stands for "b" as well as for "g". */
function getAlternativeReading(spelling: string): string {
  return spelling.replaceAll('6', 'b').replaceAll('nn', 'm').replaceAll('uu', 'w');
}

/** "dhi" and "a01" resemble a short brand name by chance. "zoorn" and "z00m" do so on purpose. */
function isAbbreviationOrCode(spelling: string): boolean {
  const isAbbreviation = spelling.length < MIN_DISTINCTIVE_NAME_LENGTH && /^[a-z]+$/.test(spelling);
  const digitCount = spelling.replace(/\D/g, '').length;
  return isAbbreviation || digitCount > spelling.length / 2;
}

function findLookalike(spelling: string): BrandName | undefined {
  const entry =
    NAMES_BY_SKELETON.get(getSkeleton(spelling)) ??
    NAMES_BY_SKELETON.get(getSkeleton(getAlternativeReading(spelling)));
  if (entry === undefined || entry.name.length >= MIN_DISTINCTIVE_NAME_LENGTH) {
    return entry;
  }
  return isAbbreviationOrCode(spelling) ? undefined : entry;
}

function findTypo(spelling: string): BrandName | undefined {
  return getTypoKeys(spelling)
    .flatMap((key) => NAMES_BY_TYPO_KEY.get(key) ?? [])
    .find(({ compactName }) => isOneEditApart(spelling, compactName));
}

export function isBrandName(spelling: string): boolean {
  return NAMES_BY_SPELLING.has(spelling);
}

/** Finds the brand name that `spelling` (lower-case Unicode, no hyphens) equals or resembles. */
export function matchBrandName(spelling: string): BrandNameMatch | null {
  const exactEntry = NAMES_BY_SPELLING.get(spelling);
  if (exactEntry !== undefined) {
    return { ...exactEntry, kind: 'exact' };
  }
  if (ORDINARY_WORDS.has(spelling) || /^\d*$/.test(spelling)) {
    return null;
  }
  const lookalikeEntry = findLookalike(spelling);
  if (lookalikeEntry !== undefined) {
    return { ...lookalikeEntry, kind: 'lookalike' };
  }
  const typoEntry = findTypo(spelling);
  return typoEntry === undefined ? null : { ...typoEntry, kind: 'typo' };
}
