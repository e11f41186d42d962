import { AUTHORITY_PATTERN } from './authorityPattern';
import { matchAt } from './matchAt';
import { TOP_LEVEL_DOMAINS } from './topLevelDomains';

/** The part of a link before its path: scheme, userinfo, host and port. */
export type Authority = { startIndex: number; endIndex: number; hasScheme: boolean };

const AUTHORITY = new RegExp(AUTHORITY_PATTERN, 'gi');
// In "Sign in.https://example.com", the last label is the scheme of the next link.
const ABSORBED_SCHEME = /(?<=(https?)):\//iy;
const IDEOGRAPHIC_DOT_SUFFIX = /[。．｡](?!www\.)(?:[\w-]+[.。．｡])*([a-z]+)(?=$|[!-,.:;?])/y;
// A bullet, or the low surrogate of an emoji.
const LABEL_PREFIX = /^[\udc00-\udfff]?-*/;
const OPENING_EMPHASIS = /^_+/;

/** Browsers read "。" as ".", so it continues a host if a top-level domain follows. */
function findHostEnd(word: string, index: number): number {
  const [suffix = '', lastLabel = ''] = matchAt(IDEOGRAPHIC_DOT_SUFFIX, word, index) ?? [];
  return TOP_LEVEL_DOMAINS.has(lastLabel) ? index + suffix.length : index;
}

function trimLabelPrefix(authority: string, word: string): string {
  const trimmedAuthority = authority.replace(LABEL_PREFIX, '');
  // The underscore is emphasis in "_example.com_," and part of the host in "_docs.example.com".
  const hasClosingEmphasis = word.slice(-2).includes('_');
  return hasClosingEmphasis ? trimmedAuthority.replace(OPENING_EMPHASIS, '') : trimmedAuthority;
}

/** Returns the first authority in `word` at or after `fromIndex`, or null if there is none. */
export function findAuthority(word: string, fromIndex: number): Authority | null {
  let endIndex = fromIndex;
  let match;
  while ((match = matchAt(AUTHORITY, word, endIndex)) !== null) {
    const [matchedText, httpAuthority, schemelessAuthority] = match;
    const matchEndIndex = match.index + matchedText.length;
    const absorbedScheme = matchAt(ABSORBED_SCHEME, word, matchEndIndex)?.[1] ?? '';
    endIndex = matchEndIndex - absorbedScheme.length;

    if (httpAuthority !== undefined) {
      return { startIndex: match.index, endIndex: findHostEnd(word, endIndex), hasScheme: true };
    }
    if (schemelessAuthority !== undefined && absorbedScheme === '') {
      const { length } = trimLabelPrefix(schemelessAuthority, word);
      return { startIndex: endIndex - length, endIndex, hasScheme: false };
    }
  }
  return null;
}
