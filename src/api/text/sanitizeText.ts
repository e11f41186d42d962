const LINE_BREAKS_AND_TABS = /[\t-\r\u2028\u2029]/g;
// Includes the bidirectional embeddings, overrides and isolates.
const CONTROL_CHARACTERS = /[\p{Cc}\u202a-\u202e\u2066-\u2069]/gu;
const DIRECTION_MARKS = /[\u061c\u200e\u200f]/g;
// In a URL, zero-width characters disguise it too.
const UNSAFE_URL_CHARACTERS = /[\p{Cc}\p{Cf}\u2028\u2029]/gu;

/** Makes `text` one line. It keeps the direction marks, which belong to right-to-left spelling. */
export function removeControlCharacters(text: string): string {
  return text.replace(LINE_BREAKS_AND_TABS, ' ').replace(CONTROL_CHARACTERS, '');
}

/** Makes outside text one line that cannot reorder the text around it. */
export function sanitizeText(text: string): string {
  return removeControlCharacters(text).replace(DIRECTION_MARKS, '');
}

/** Percent-encodes the invisible characters of `url`, so that they show and have no effect. */
export function sanitizeUrl(url: string): string {
  return url.replace(UNSAFE_URL_CHARACTERS, encodeURIComponent);
}
