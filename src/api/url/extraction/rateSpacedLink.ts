import { MAX_URL_LENGTH } from '../normalizeUrl';
import { findLinks } from './findLinks';
import { SPACED_LETTERS } from './patternFragments';

/** How likely it is that the spaces in a text are inside one link. */
type SpacedLinkLikelihood = 'certain' | 'likely' | 'unlikely' | 'excluded';

const MAX_AMBIGUOUS_WORD_COUNT = 2;

const PATH_WITH_SPACE = /^(?:https?:\/\/)?[^\s/?#]+[/?#](?!\/)\S* [^\t\r\n]*$/i;
const QUERY_CONTINUATION = /^[^?&]*[?&][\w.[\]-]+=/;
const FILE_EXTENSION = /\.[a-z][a-z\d]{1,4}(?:#|$)/i;
const EMAIL_ADDRESS = /^[^/=@]+@[a-z]/i;
const PATH_CONTINUATION = /\w\/(?:\D|$)/;
const SEARCH_PARAMETER = /[?&](?:q|query|search|search_query|text)=/i;
// A value whose words have the same letter case, as in "utm_campaign=spring sale".
const MULTIWORD_VALUE = /=(?:[a-z]+(?: [a-z]+)+|[A-Z][a-z]+(?: [A-Z][a-z]+)+)$/;
// A tag that a spreadsheet formula filled with a name, as in "utm_campaign=Spring sale 2027".
const MULTIWORD_CAMPAIGN_TAG = new RegExp(
  `^\\S*[?&]utm_(?:campaign|content|term)=[${SPACED_LETTERS}]+(?: [${SPACED_LETTERS}-]+)+$`,
);
const PLAIN_WORDS = new RegExp(`^[${SPACED_LETTERS}][${SPACED_LETTERS} _-]*$`);

function containsLink(word: string): boolean {
  // A link after "=" is a parameter value, as in "sale&next=https://example.com".
  const [textBeforeValue = ''] = word.split('=', 1);
  return findLinks(textBeforeValue).length > 0;
}

function endsInSearchValue(link: string): boolean {
  // A pattern that matched the value up to the end would take quadratic time on "?q=?q=…&".
  const lastPairIndex = Math.max(link.lastIndexOf('&'), 0);
  return SEARCH_PARAMETER.test(link.slice(lastPairIndex));
}

function rateContinuation(link: string, words: string[]): SpacedLinkLikelihood {
  const lastWord = words.at(-1) ?? '';
  if (QUERY_CONTINUATION.test(lastWord) || lastWord.endsWith('}}')) {
    return 'certain';
  }
  const isComplete = link.endsWith('/') || FILE_EXTENSION.test(link);
  if (isComplete || EMAIL_ADDRESS.test(lastWord)) {
    return 'excluded';
  }
  if (FILE_EXTENSION.test(lastWord) || PATH_CONTINUATION.test(lastWord)) {
    return words.length === 1 ? 'certain' : 'likely';
  }
  if (endsInSearchValue(link) || words.some((word) => QUERY_CONTINUATION.test(word))) {
    return 'likely';
  }
  if (words.length > MAX_AMBIGUOUS_WORD_COUNT || !PLAIN_WORDS.test(words.join(' '))) {
    return 'excluded';
  }
  return MULTIWORD_VALUE.test([link, ...words].join(' ')) ? 'likely' : 'unlikely';
}

/**
 * Rates whether the trimmed `text` is one link with spaces ("example.com/my file.pdf") as opposed to
 * a link followed by words. The evidence is URL syntax after a space.
 */
export function rateSpacedLink(text: string): SpacedLinkLikelihood {
  if (text.length > 2 * MAX_URL_LENGTH || !PATH_WITH_SPACE.test(text)) {
    return 'excluded';
  }
  const [firstWord = '', ...otherWords] = text.split(/ +/);
  const isOpenEndedLink = findLinks(firstWord)[0] === firstWord && !/[.,;:!?]$/.test(firstWord);
  if (!isOpenEndedLink || otherWords.some(containsLink)) {
    return 'excluded';
  }
  return MULTIWORD_CAMPAIGN_TAG.test(text) ? 'likely' : rateContinuation(firstWord, otherWords);
}
