import { findLinks } from './extraction/findLinks';
import { normalizeLinks } from './extraction/normalizeLinks';
import { rateSpacedLink } from './extraction/rateSpacedLink';
import { trimInvisible } from './normalizeUrl';

/** The limit that users know as 1 MB, in UTF-16 code units. */
export const MAX_TEXT_LENGTH = 1024 * 1024;

export type LinkInputErrorCode = 'invalid_url' | 'url_too_long' | 'text_too_long';

export type LinkInput =
  | {
      status: 'valid';
      urls: [string, ...string[]];
      /** `urls` are alternative interpretations of one link, the likelier first. */
      isAmbiguous?: true;
      /** The text also has a link over `MAX_URL_LENGTH`, which `urls` omits. */
      hasTooLongUrl?: true;
    }
  | { status: 'invalid'; errorCode: LinkInputErrorCode };

// A host that ends in an ASCII label. CJK prose also parses as a host, since IDNA maps "。" to ".".
const TYPED_ADDRESS = /^(?:https?:)?\/*[^\s/?#]*[\w\]](?:[/?#]|$)/i;

function findInterpretations(text: string): { links: string[]; isAmbiguous: boolean } {
  const links = findLinks(text);
  if (links.length === 0) {
    // A typed host needs no known top-level domain, unlike a host in a sentence.
    return { links: TYPED_ADDRESS.test(text) ? [text] : [], isAmbiguous: false };
  }
  switch (rateSpacedLink(text)) {
    case 'certain':
      return { links: [text], isAmbiguous: false };
    case 'likely':
      return { links: [text, ...links], isAmbiguous: true };
    case 'unlikely':
      return { links: [...links, text], isAmbiguous: true };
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
  const { urls, hasTooLongUrl } = normalizeLinks(links);
  const [firstUrl, ...otherUrls] = urls;
  if (firstUrl === undefined) {
    return { status: 'invalid', errorCode: hasTooLongUrl ? 'url_too_long' : 'invalid_url' };
  }
  return {
    status: 'valid',
    urls: [firstUrl, ...otherUrls],
    ...(isAmbiguous && { isAmbiguous }),
    ...(hasTooLongUrl && { hasTooLongUrl }),
  };
}
