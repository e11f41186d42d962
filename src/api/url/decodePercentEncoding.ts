// One ASCII escape, or a run of non-ASCII escapes, which is decodable only as a whole.
const ESCAPE_SEQUENCE = /%[0-7][\da-f]|(?:%[89a-f][\da-f])+/gi;

/** Returns null if `text` has a stray "%" or bytes that are not valid UTF-8. */
export function tryDecodeUriComponent(text: string): string | null {
  try {
    return decodeURIComponent(text);
  } catch {
    return null;
  }
}

/**
 * Decodes one layer of percent-encoding and never throws. A stray "%" and bytes that are not valid
 * UTF-8 stay as written, and so does "+".
 */
export function decodePercentEncoding(text: string): string {
  if (!text.includes('%')) {
    return text;
  }
  return (
    tryDecodeUriComponent(text) ??
    text.replace(ESCAPE_SEQUENCE, (sequence) => tryDecodeUriComponent(sequence) ?? sequence)
  );
}
