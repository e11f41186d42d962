// Control characters, line and paragraph separators, and every bidirectional formatting character.
const UNSAFE_TEXT_CHARACTERS = /[\p{Cc}\u061c\u200e\u200f\u2028-\u202e\u2066-\u2069]/gu;
// In a URL, zero-width characters disguise it too.
const UNSAFE_URL_CHARACTERS = /[\p{Cc}\p{Cf}\u2028\u2029]/gu;

/** Makes outside text one line that cannot reorder the text around it. */
export function sanitizeText(text: string): string {
  return text.replace(UNSAFE_TEXT_CHARACTERS, (character) => (/\s/.test(character) ? ' ' : ''));
}

/** Percent-encodes the invisible characters of `url`, so that they show and have no effect. */
export function sanitizeUrl(url: string): string {
  return url.replace(UNSAFE_URL_CHARACTERS, encodeURIComponent);
}
