import { REBuilder } from 'linkify-it';
import { MAX_URL_LENGTH } from '../normalizeUrl';
import { findMatchEnd, matchAt } from './matchAt';
import {
  LINK_DELIMITERS,
  LINK_START,
  SPACED_LETTERS,
  SYMBOLS,
  UNSPACED_LETTERS,
} from './patternFragments';

const MAX_BRACKET_DEPTH = 12;

/** linkify-it's path grammar, which pairs brackets and quotes, with additional delimiters. */
class PathPatternBuilder extends REBuilder {
  private readonly delimiters: string;

  constructor(delimiters: string) {
    // A path that reaches `maxLength` is truncated, and has to be over the limit even so.
    super({ maxLength: 2 * MAX_URL_LENGTH });
    this.delimiters = delimiters;
    const nextListItem = `(?<=[,;|])${LINK_START}`;
    const punctuationAfterQuote = `(?<=["'])[,;:)\\]}]`;
    this.src_ZCc = `[${delimiters}]|${nextListItem}|${punctuationAfterQuote}`;
    this.src_ZPCc = `${this.src_ZCc}|${this.src_P}`;
  }

  /** Allows punctuation that is followed by more of the link. */
  override get_path_extra(): RegExp {
    const repeatedPunctuation = '[.?]+(?=[\\w/#%&=+~-])';
    const nonAsciiPunctuation = `[^!-~${this.delimiters}](?=[${SPACED_LETTERS}${UNSPACED_LETTERS}])`;
    const unpairedMarkInValue = `[()[\\]{}"'](?=[\\w%+-]*&\\w+=)`;
    // linkify-it inserts this source before further alternatives, hence the final "|".
    return new RegExp(`${repeatedPunctuation}|${nonAsciiPunctuation}|${unpairedMarkInValue}|`);
  }

  /** The inherited pattern ends a link before a pair of over 1,000 characters or 4 levels. */
  override nestedPairRE(open: string, close: string): string {
    const content = `[^${this.delimiters}\\${open}\\${close}]*`;
    let pair = `\\${open}${content}\\${close}`;
    for (let depth = 1; depth < MAX_BRACKET_DEPTH; depth += 1) {
      pair = `\\${open}${content}(?:${pair}${content})*\\${close}`;
    }
    return pair;
  }
}

const PATH_GRAMMAR = new PathPatternBuilder(LINK_DELIMITERS + SYMBOLS);
const PATH_GRAMMAR_WITHOUT_UNSPACED_LETTERS = new PathPatternBuilder(
  LINK_DELIMITERS + SYMBOLS + UNSPACED_LETTERS,
);
const PATH_START = /[/?#]/y;
// Most paths reach a delimiter or the end of their word with no character that needs the grammar.
const PLAIN_PATH = new RegExp(`[\\w/?#%&=+~.-]+(?=\\)?[.,]?(?:$|[${LINK_DELIMITERS}]))`, 'y');
// The path continues after a separator, as in "/wiki/東京", unless the particle を follows,
// with which no Japanese word starts.
const UNSPACED_SEGMENT = new RegExp(`(?<=[/?#=&+:_-])[("]?(?!を)[${UNSPACED_LETTERS}]`, 'y');
const OPENING_BRACKET = /[[{]/y;

/**
 * Returns the end of the path, query and fragment that start at `pathIndex` in `word`, trailing
 * punctuation included. If `hasUnspacedProse` is true, CJK text can be the rest of the sentence.
 */
export function findPathEnd(
  word: string,
  pathIndex: number,
  { hasUnspacedProse }: { hasUnspacedProse: boolean },
): number {
  if (!matchAt(PATH_START, word, pathIndex)) {
    return pathIndex;
  }
  const plainPathEndIndex = findMatchEnd(PLAIN_PATH, word, pathIndex);
  if (plainPathEndIndex > pathIndex) {
    return plainPathEndIndex;
  }
  if (hasUnspacedProse) {
    const endIndex = findMatchEnd(
      PATH_GRAMMAR_WITHOUT_UNSPACED_LETTERS.get_path_validator(),
      word,
      pathIndex,
    );
    const isRootPath = endIndex === pathIndex + 1;
    const hasMorePath =
      matchAt(UNSPACED_SEGMENT, word, endIndex) || matchAt(OPENING_BRACKET, word, endIndex);
    if (isRootPath || !hasMorePath) {
      return endIndex;
    }
  }
  return findMatchEnd(PATH_GRAMMAR.get_path_validator(), word, pathIndex);
}
