import { findLinks } from './extraction/findLinks';
import { normalizeLinks } from './extraction/normalizeLinks';
import { UNSPACED_LETTERS } from './extraction/patternFragments';
import { rateSpacedLink } from './extraction/rateSpacedLink';
import { trimInvisible } from './normalizeUrl';

/** The limit that users know as 1 MB, in UTF-16 code units. */
export const MAX_TEXT_LENGTH = 1024 * 1024;
/**
 * Normalizing the 70,000 links that fit in a paste takes many seconds. The margin over a list's
 * limit of 1,000 is for invalid links and for several spellings of one URL.
 */
export const MAX_UNNORMALIZED_LINK_COUNT = 4000;

export type LinkInputErrorCode =
  'invalid_url' | 'url_too_long' | 'text_too_long' | 'too_many_links';

type LinkInput =
  | {
      status: 'valid';
      urls: [string, ...string[]];
      /** `urls` are alternative interpretations of one link, the likelier first. */
      isAmbiguous?: true;
      /** The text also has a link over `MAX_URL_LENGTH`, which `urls` omits. */
      hasTooLongUrl?: true;
    }
  | { status: 'invalid'; errorCode: LinkInputErrorCode };

// The last label is ASCII, because CJK prose also parses as a host: IDNA maps "。" to ".".
const TYPED_ADDRESS =
  /^(?:https?:)?\/*(?:[^\s/?#]+[.。．｡][\w-]+\.?|localhost|\[[\da-f:.]+\])(?::\d+)?(?:[/?#]\S*)?$/i;
const UNSPACED_WORD = new RegExp(`^[${UNSPACED_LETTERS}]+$`);

/** In "商店abc.com", the leading characters are either a word or the start of the host. */
function hasAmbiguousHostPrefix(text: string, link: string): boolean {
  return (
    text.endsWith(link) &&
    UNSPACED_WORD.test(text.slice(0, -link.length)) &&
    TYPED_ADDRESS.test(text)
  );
}

function findInterpretations(text: string): { links: string[]; isAmbiguous: boolean } {
  const links = findLinks(text);
  const [firstLink] = links;
  if (firstLink === undefined) {
    // A typed host needs no known top-level domain, unlike a host in a sentence.
    return { links: TYPED_ADDRESS.test(text) ? [text] : [], isAmbiguous: false };
  }
  if (hasAmbiguousHostPrefix(text, firstLink)) {
    return { links: [firstLink, text], isAmbiguous: true };
  }
  switch (rateSpacedLink(text)) {
    case 'certain':
      return { links: [text], isAmbiguous: false };
    case 'likely':
      return { links: [text, firstLink], isAmbiguous: true };
    case 'unlikely':
      return { links: [firstLink, text], isAmbiguous: true };
    case 'excluded':
      return { links, isAmbiguous: false };
  }
}

/** Converts a typed link, or a pasted, shared or scanned message, to normalized URLs. */
export function parseLinkInput(text: string): LinkInput {
  if (text.length > MAX_TEXT_LENGTH) {
    return { status: 'invalid', errorCode: 'text_too_long' };
  }

  const { links, isAmbiguous } = findInterpretations(trimInvisible(text));
  if (new Set(links).size > MAX_UNNORMALIZED_LINK_COUNT) {
    return { status: 'invalid', errorCode: 'too_many_links' };
  }

  const { urls, hasTooLongUrl } = normalizeLinks(links);
  const [firstUrl, ...otherUrls] = urls;
  if (firstUrl === undefined) {
    return { status: 'invalid', errorCode: hasTooLongUrl ? 'url_too_long' : 'invalid_url' };
  }
  return {
    status: 'valid',
    urls: [firstUrl, ...otherUrls],
    ...(isAmbiguous && otherUrls.length > 0 && { isAmbiguous }),
    ...(hasTooLongUrl && { hasTooLongUrl }),
  };
}
