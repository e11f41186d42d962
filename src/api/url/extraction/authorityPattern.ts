import {
  CJK_SENTENCE_PUNCTUATION,
  LINK_DELIMITERS,
  SPACED_LETTERS,
  UNSPACED_LETTER,
  UNSPACED_LETTERS,
} from './patternFragments';
import { TOP_LEVEL_DOMAINS } from './topLevelDomains';

// linkify-it's host patterns are not used, because they end at the decoy in
// "https://bank.example%2eevil.example" and before a userinfo of over 50 characters, and miss hosts
// with an underscore, many labels or adjoining CJK text.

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
// The lookahead prevents backtracking to an earlier "@", after which a decoy host can follow.
const USERINFO = `(?:${USERINFO_PART})*(?!${USERINFO_PART})`;
const LENIENT_LABEL = `[^${LINK_DELIMITERS}./\\\\?#:,;|"'()[\\]{}]+`;
// The label "com或www" of "a.com或www.b.com" is the end of one host and the start of the next.
const HOST_BOUNDARY = `[a-z]+[${UNSPACED_LETTERS}]+\\w`;
const LENIENT_HOST = `${LENIENT_LABEL}(?:\\.(?!${HOST_BOUNDARY})${LENIENT_LABEL})*\\.${LAST_LABEL}`;
// Only a following path shows that a trailing or ideographic full stop does not end a sentence.
const HOST_BEFORE_PATH = '(?:[\\w%.-]|[。．｡](?!www\\.))+(?=(?::\\d+)?/)';
const PERCENT_ENCODED_SUFFIX = '(?:%[\\w%.-]*\\w)?';
const PUNCTUATION = `[^./\\\\?#${SPACED_LETTERS}${UNSPACED_LETTERS}_-]`;
// Punctuation does not end a host if more labels follow it, as in "bank.example'.evil.example".
const SUFFIX_AFTER_PUNCTUATION = `(?:[^/\\\\?#]*${PUNCTUATION}[.@][\\w-]+(?:\\.[\\w-]+)+)?`;
const HOST = `(?:${HOST_BEFORE_PATH}|${LENIENT_HOST}|${IPV6_HOST}|\\w+)`;
const HTTP_AUTHORITY = [
  HTTP_SCHEME,
  USERINFO,
  HOST,
  PERCENT_ENCODED_SUFFIX,
  SUFFIX_AFTER_PUNCTUATION,
  PORT,
].join('');

// Without a scheme, a host has only letters, digits, hyphens and underscores. The lookbehinds allow
// one attempt per run of such characters, which keeps the search linear.
const SPACED_LABEL = `(?<![${SPACED_LETTERS}_-])[${SPACED_LETTERS}_-]+[${UNSPACED_LETTERS}]*`;
const UNSPACED_LABEL = `(?<![${UNSPACED_LETTERS}])[${UNSPACED_LETTERS}]+`;
const LEADING_LABELS = `(?:(?:${SPACED_LABEL}|${UNSPACED_LABEL})\\.)+`;
const STRICT_HOST = LEADING_LABELS + LAST_LABEL;
// In "first.name+tag@example.com", the text that resembles a host is not the host.
const EMAIL_SUFFIX = `(?:(?:[+%=][\\w+%=.-]{0,64})?@${STRICT_HOST})?`;
const SCHEMELESS_HOST = `${STRICT_HOST}${EMAIL_SUFFIX}|(?:\\blocalhost|${IPV6_HOST})(?=:\\d|/)`;

const SKIPPED_TEXT = [
  // Labels with no last label, which would otherwise be searched again from each label.
  LEADING_LABELS,
  // A URI with another scheme, including any host or link that it contains.
  `://[^${LINK_DELIMITERS}"]*`,
  `\\b(?:mailto|sms|javascript|blob|magnet|data(?=:\\w+/)):[^${LINK_DELIMITERS}]*`,
].join('|');

/** Group 1 is an authority with a scheme, group 2 one without. Any other match is to be skipped. */
export const AUTHORITY_PATTERN = `(${HTTP_AUTHORITY})|((?:${SCHEMELESS_HOST})${PORT})|${SKIPPED_TEXT}`;
