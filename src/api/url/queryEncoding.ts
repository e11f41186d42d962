import { decodePercentEncoding } from './decodePercentEncoding';
import { mapMacros } from './macros';

const SURROGATE_OR_PAIR = /[\ud800-\udbff][\udc00-\udfff]|[\ud800-\udfff]/g;
const REENCODED_NON_ASCII_BYTES = /(?:%25[89a-f][\da-f])+/gi;

/** `encodeURIComponent` throws on a lone surrogate, such as half of a truncated emoji. */
function replaceLoneSurrogates(text: string): string {
  return text.replace(SURROGATE_OR_PAIR, (match) => (match.length === 2 ? match : '\ufffd'));
}

/** Decodes a query's key or value as a server does, with "+" as a space. */
export function decodeQueryComponent(rawText: string): string {
  return decodePercentEncoding(rawText.replaceAll('+', ' '));
}

/**
 * Percent-encodes a key or value, except for the delimiters of macros. `previousRawText` is what
 * the URL held before the edit, and is returned if it already decodes to `text`.
 */
export function encodeQueryComponent(text: string, previousRawText: string): string {
  const previousText = decodeQueryComponent(previousRawText);
  if (text === previousText) {
    return previousRawText;
  }

  const rawText = mapMacros(
    replaceLoneSurrogates(text),
    (macro) => macro.replaceAll(' ', '%20'),
    encodeURIComponent,
  );
  // Bytes of a legacy charset are displayed as escapes, which must not be encoded a second time.
  return rawText.replace(REENCODED_NON_ASCII_BYTES, (reencodedBytes) => {
    const bytes = reencodedBytes.replaceAll('%25', '%');
    return previousText.includes(bytes) && previousRawText.includes(bytes) ? bytes : reencodedBytes;
  });
}
