import {
  CJK_SENTENCE_PUNCTUATION,
  LINK_DELIMITERS,
  SPACED_LETTERS,
  UNSPACED_LETTERS,
} from './patternFragments';
import { TOP_LEVEL_DOMAINS } from './topLevelDomains';

// linkify-it's host patterns are not used, because they end at the decoy in
// "https://bank.example%2eevil.example" and before a userinfo of over 50 characters, and miss hosts
// with an underscore, many labels or adjoining CJK text.

/** The part of a link before its path: scheme, userinfo, host and port. */
export type Authority = { startIndex: number; endIndex: number; hasScheme: boolean };

const UNSPACED_LETTER = new RegExp(`[${UNSPACED_LETTERS}]`);
// No space marks the end of these, so they are matched by name, longest first.
const UNSPACED_DOMAINS = [...TOP_LEVEL_DOMAINS]
  .filter((domain) => UNSPACED_LETTER.test(domain))
  .sort((left, right) => right.length - left.length);

const LAST_LABEL = `(?:[${SPACED_LETTERS}_-]*[${SPACED_LETTERS}]|${UNSPACED_DOMAINS.join('|')})`;
const IPV6_HOST = '\\[[\\da-f]{0,4}:[\\da-f]{0,4}:[\\da-f:.]*\\]';
const PORT = '(?::\\d+)?';

// After a scheme, the host is everything that a browser would read as the host.
const HTTP_SCHEME = 'https?:[/\\\\]+';
const USERINFO_PART = `[^@/\\\\?#<>"${CJK_SENTENCE_PUNCTUATION}]*@`;
const USERINFO = `(?:${USERINFO_PART})*(?!${USERINFO_PART})`;
const LENIENT_LABEL = `[^${LINK_DELIMITERS}./\\\\?#:,;|"'()[\\]{}]+`;
// The label "com或www" of "a.com或www.b.com" is the end of one host and the start of the next.
const HOST_BOUNDARY = `[a-z]+[${UNSPACED_LETTERS}]+\\w`;
const LENIENT_HOST = `${LENIENT_LABEL}(?:\\.(?!${HOST_BOUNDARY})${LENIENT_LABEL})*\\.${LAST_LABEL}`;
// Only a following path shows that a trailing or ideographic full stop does not end a sentence.
const HOST_BEFORE_PATH = '[\\w%.。．｡-]+(?=(?::\\d+)?/)';
const PERCENT_ENCODED_SUFFIX = '(?:%[\\w%.-]*\\w)?';
const HOST = `(?:${HOST_BEFORE_PATH}|${LENIENT_HOST}|${IPV6_HOST}|\\w+)${PERCENT_ENCODED_SUFFIX}`;

// Without a scheme, a host has only letters, digits, hyphens and underscores. The lookbehinds allow
// one attempt per run of such characters, which keeps the search linear.
const SPACED_LABEL = `(?<![${SPACED_LETTERS}_-])[${SPACED_LETTERS}_-]+[${UNSPACED_LETTERS}]*`;
const UNSPACED_LABEL = `(?<![${UNSPACED_LETTERS}])[${UNSPACED_LETTERS}]+`;
const STRICT_HOST = `(?:(?:${SPACED_LABEL}|${UNSPACED_LABEL})\\.)+${LAST_LABEL}`;
// In "first.name+tag@example.com", the text that resembles a host is not the host.
const EMAIL_SUFFIX = `(?:(?:[+%=][\\w+%=.-]{0,64})?@${STRICT_HOST})?`;
const SCHEMELESS_HOST = `${STRICT_HOST}${EMAIL_SUFFIX}|(?:\\blocalhost|${IPV6_HOST})(?=:\\d|/)`;

// Matched only to be skipped, with any host or link that it contains.
const NON_HTTP_URI = [
  `://[^${LINK_DELIMITERS}"]*`,
  `\\b(?:mailto|sms|javascript|blob|magnet|data(?=:\\w+/)):[^${LINK_DELIMITERS}]*`,
].join('|');

const AUTHORITY_OR_URI = new RegExp(
  `(${HTTP_SCHEME}${USERINFO}${HOST}${PORT})|((?:${SCHEMELESS_HOST})${PORT})|${NON_HTTP_URI}`,
  'gi',
);
// A bullet, or the low surrogate of an emoji.
const LABEL_PREFIX = /^[\udc00-\udfff]?-*/;
const OPENING_EMPHASIS = /^_+/;
const ADJOINING_SCHEME = /(?<=(https?)):\//iy;

function trimLabelPrefix(authority: string, word: string): string {
  const trimmedAuthority = authority.replace(LABEL_PREFIX, '');
  // The underscore is emphasis in "_example.com_," and part of the host in "_docs.example.com".
  const hasClosingEmphasis = word.slice(-2).includes('_');
  return hasClosingEmphasis ? trimmedAuthority.replace(OPENING_EMPHASIS, '') : trimmedAuthority;
}

/** Returns the first authority in `word` at or after `fromIndex`, or null if there is none. */
export function findAuthority(word: string, fromIndex: number): Authority | null {
  AUTHORITY_OR_URI.lastIndex = fromIndex;
  let match;
  while ((match = AUTHORITY_OR_URI.exec(word)) !== null) {
    const [, httpAuthority, schemelessAuthority] = match;
    const endIndex = AUTHORITY_OR_URI.lastIndex;
    if (httpAuthority !== undefined) {
      return { startIndex: match.index, endIndex, hasScheme: true };
    }

    // In "Sign in.https://example.com", the last label is the scheme of the next link.
    ADJOINING_SCHEME.lastIndex = endIndex;
    const adjoiningScheme = ADJOINING_SCHEME.exec(word)?.[1];
    if (adjoiningScheme !== undefined) {
      AUTHORITY_OR_URI.lastIndex -= adjoiningScheme.length;
    } else if (schemelessAuthority !== undefined) {
      const { length } = trimLabelPrefix(schemelessAuthority, word);
      return { startIndex: endIndex - length, endIndex, hasScheme: false };
    }
  }
  return null;
}
