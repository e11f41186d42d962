// A key that is copied from a page or a note can contain line breaks and zero-width characters.
const INVISIBLE_CHARACTERS = /[\s\p{Cf}]/gu;
const API_KEY = /^[\w-]{1,256}$/;

/** Returns the key in `text`, or null if `text` has anything that a key cannot contain. */
export function parseApiKey(text: string): string | null {
  const apiKey = text.replace(INVISIBLE_CHARACTERS, '');
  return API_KEY.test(apiKey) ? apiKey : null;
}
