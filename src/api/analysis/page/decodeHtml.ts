import { decodeHTML, decodeHTMLAttribute } from 'entities/decode';

// Longer than any value that is kept. Decoding a whole page at once would block the UI.
const MAX_ENCODED_LENGTH = 20_000;

export function decodeAttribute(value = ''): string {
  return decodeHTMLAttribute(value.trim().slice(0, MAX_ENCODED_LENGTH));
}

export function decodeText(text: string): string {
  return decodeHTML(text.trim().slice(0, MAX_ENCODED_LENGTH));
}
