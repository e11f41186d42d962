import { toUnicode } from 'tr46';
import { isBrandName, matchBrandName, type BrandNameMatch } from './matchBrandName';
import { CREDENTIAL_KEYWORDS, NEUTRAL_AFFIXES, SERVICE_KEYWORDS } from './vocabulary';

/** A brand name in a label. `spelling` is the text that matched it. */
export type BrandMention = BrandNameMatch & { spelling: string };

export type ParsedLabel = {
  /** The label in Unicode. */
  text: string;
  mentions: BrandMention[];
  /** The keywords and neutral words that stand alone in the label or are joined to a mention. */
  affixes: string[];
};

type Segmentation = { stem: string; affixes: string[] };

const MAX_AFFIX_COUNT_PER_SIDE = 3;
const AFFIX_ALTERNATIVES = [...CREDENTIAL_KEYWORDS, ...SERVICE_KEYWORDS, ...NEUTRAL_AFFIXES]
  .sort((left, right) => right.length - left.length)
  .join('|');
const LEADING_AFFIX = new RegExp(`^(?:${AFFIX_ALTERNATIVES}|\\d+)`);
const TRAILING_AFFIX = new RegExp(`(?:${AFFIX_ALTERNATIVES}|\\d{1,10})$`);

/** Returns `segmentation` followed by the result of each successive removal of an affix. */
function stripAffixes(
  segmentation: Segmentation,
  affixPattern: RegExp,
  remainingCount = MAX_AFFIX_COUNT_PER_SIDE,
): Segmentation[] {
  const { stem, affixes } = segmentation;
  const match = remainingCount > 0 ? affixPattern.exec(stem) : null;
  if (match === null) {
    return [segmentation];
  }
  const [affix] = match;
  const stripped = {
    stem: stem.slice(0, match.index) + stem.slice(match.index + affix.length),
    affixes: [...affixes, affix],
  };
  return [segmentation, ...stripAffixes(stripped, affixPattern, remainingCount - 1)];
}

/** Every stage is kept because a brand name can itself start with an affix, as "usbank" does. */
function getSegmentations(token: string): Segmentation[] {
  return stripAffixes({ stem: token, affixes: [] }, LEADING_AFFIX).flatMap((segmentation) =>
    stripAffixes(segmentation, TRAILING_AFFIX),
  );
}

/** Finds the brand names and keywords that span two or three `tokens`, as "wells-fargo" does. */
function findHyphenatedWords(tokens: string[]): string[] {
  return tokens
    .slice(1)
    .flatMap((_token, index) => [2, 3].map((count) => tokens.slice(index, index + count).join('')))
    .filter((word) => isBrandName(word) || CREDENTIAL_KEYWORDS.has(word));
}

/**
 * Finds the brand names and keywords in one punycode label of a host. A name counts only between
 * separators and known affixes: "securepaypal" mentions a brand and "pineapple" does not.
 */
export function parseLabel(label: string): ParsedLabel {
  const text = label.startsWith('xn--') ? toUnicode(label).domain : label;
  const tokens = text.split(/[-_]/);
  // The joined form also finds a misspelled name that a hyphen divides: "we11s-fargo".
  const words = new Set([tokens.join(''), ...tokens, ...findHyphenatedWords(tokens)]);
  const segmentations = [...words].flatMap(getSegmentations);

  const parsedLabel: ParsedLabel = { text, mentions: [], affixes: [] };
  for (const { stem, affixes } of segmentations) {
    const match = matchBrandName(stem);
    if (match !== null) {
      parsedLabel.mentions.push({ ...match, spelling: stem });
    }
    if (match !== null || stem === '') {
      parsedLabel.affixes.push(...affixes);
    }
  }
  return parsedLabel;
}
