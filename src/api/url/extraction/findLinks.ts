import { MAX_URL_LENGTH, trimInvisible } from '../normalizeUrl';
import { findAuthority, type Authority } from './findAuthority';
import { findPathEnd } from './findPathEnd';
import { isSchemelessLink } from './isSchemelessLink';
import { findMatchEnd } from './matchAt';
import {
  CJK_SENTENCE_PUNCTUATION,
  LINK_DELIMITERS,
  LINK_START,
  UNSPACED_LETTER,
  UNSPACED_LETTERS,
} from './patternFragments';
import { removeMarkup } from './removeMarkup';

const HOST_OR_SCHEME_PUNCTUATION = /[.:]\S/;
// Browsers ignore these in a host, and mail clients insert them to wrap long links.
const ZERO_WIDTH_CHARACTERS = /[\u00ad\u200b\u2060\ufeff]/g;
// QR code formats whose fields can contain spaces and host names.
const NON_LINK_PAYLOAD = /^(?:WIFI:[A-Z]:|SMSTO:|MATMSG:|geo:-?\d|bitcoin:\w+\?)/i;
// Searching for the "." or ":" first skips the words that cannot contain a link. Group 1 is the
// word up to and including that character, and group 2 is the rest of the word.
const CANDIDATE_WORD = /[.:](?=\S)(?<=(\S*))(\S*)/g;
const CJK_PUNCTUATION = new RegExp(`[${CJK_SENTENCE_PUNCTUATION}]`);
const UNSPACED_LETTER_OUTSIDE_PATH = new RegExp(
  `(?:^|\\s)[^\\s/]*[${UNSPACED_LETTERS}]|[${UNSPACED_LETTERS}]https?:`,
);
const TRAILING_PUNCTUATION = '.,;:!?*|\\\u200c\u200d';
const ENCLOSING_MARKS = `_~'"`;
const UNDELIMITED_TEXT = new RegExp(`[^${LINK_DELIMITERS}]*`, 'y');
// Group 1 is a list separator. It is absent if the first embedded link is a parameter value.
const FIRST_EMBEDDED_LINK = new RegExp(`(?:=|([,;|>]|[^!-~]))${LINK_START}`, 'i');
const ASCII_TEXT = /^[!-~]*$/;
// The end of the text or the start of a path, after any labels that a full-width dot separates.
const AUTHORITY_TERMINATOR = /^(?:[。．｡][a-z]+)*(?:$|[/\\?#])/;

function findCandidateWords(text: string): string[] {
  const words = [];
  let match;
  while ((match = CANDIDATE_WORD.exec(text)) !== null) {
    words.push(`${match[1]}${match[2]}`);
  }
  return words;
}

function isLinkStart(
  word: string,
  { startIndex, endIndex, hasScheme }: Authority,
  { isWholeText }: { isWholeText: boolean },
): boolean {
  return (
    hasScheme ||
    isSchemelessLink({
      authority: word.slice(startIndex, endIndex),
      prefix: word.slice(Math.max(0, startIndex - 3), startIndex),
      hasPath: word.charAt(endIndex) === '/',
      isWholeText,
    })
  );
}

function trimTrailingPunctuation(link: string, precedingCharacter: string): string {
  // "_" and "~" can end an identifier, so they are removed only as the second mark of a pair.
  const closingMark = ENCLOSING_MARKS.includes(precedingCharacter) ? precedingCharacter : '';
  const punctuation = TRAILING_PUNCTUATION + closingMark;
  let endIndex = link.length;
  // "|*" closes a mail merge tag, as in "?id=*|UNIQID|*".
  while (punctuation.includes(link.charAt(endIndex - 1)) && !link.endsWith('|*', endIndex)) {
    endIndex -= 1;
  }
  return link.slice(0, endIndex);
}

function findLinksInWord(word: string, hasUnspacedProse: boolean): string[] {
  const links = [];
  let index = 0;
  let authority;
  while ((authority = findAuthority(word, index)) !== null) {
    index = authority.endIndex;
    if (!isLinkStart(word, authority, { isWholeText: false })) {
      continue;
    }
    const { startIndex } = authority;
    index = findPathEnd(word, index, { hasUnspacedProse });
    const link = trimTrailingPunctuation(
      word.slice(startIndex, index),
      word.charAt(startIndex - 1),
    );
    links.push(link);
    if (link.length > MAX_URL_LENGTH) {
      // The unmatched rest of the link can contain another, which must not be returned instead.
      index = findMatchEnd(UNDELIMITED_TEXT, word, index);
    }
  }
  return links;
}

/** Without CJK prose in the message, CJK characters at the end of a path belong to the path. */
function containsUnspacedProse(text: string): boolean {
  return (
    UNSPACED_LETTER.test(text) &&
    (CJK_PUNCTUATION.test(text) || UNSPACED_LETTER_OUTSIDE_PATH.test(text))
  );
}

/** One word that starts with a link is that link, unless it is a list or a CJK sentence. */
function isSingleLink(text: string): boolean {
  const authority = /\s/.test(text) ? null : findAuthority(text, 0);
  if (authority?.startIndex !== 0 || !isLinkStart(text, authority, { isWholeText: true })) {
    return false;
  }
  const path = text.slice(authority.endIndex);
  const isList = FIRST_EMBEDDED_LINK.exec(path)?.[1] !== undefined;
  const isCjkSentence =
    CJK_PUNCTUATION.test(path) &&
    ASCII_TEXT.test(
      text.slice(0, findPathEnd(text, authority.endIndex, { hasUnspacedProse: true })),
    );
  return AUTHORITY_TERMINATOR.test(path) && !isList && !isCjkSentence;
}

/** False only if no part of `text` is a link. */
export function canContainLink(text: string): boolean {
  return HOST_OR_SCHEME_PUNCTUATION.test(text);
}

/** Returns the links in `input` as they are written, neither validated nor limited in length. */
export function findLinks(input: string): string[] {
  if (!canContainLink(input)) {
    return [];
  }
  const text = trimInvisible(input).replace(ZERO_WIDTH_CHARACTERS, '');
  if (NON_LINK_PAYLOAD.test(text)) {
    return [];
  }
  if (isSingleLink(text)) {
    return [text];
  }

  const hasUnspacedProse = containsUnspacedProse(text);
  return findCandidateWords(removeMarkup(text)).flatMap((word) =>
    findLinksInWord(word, hasUnspacedProse),
  );
}
