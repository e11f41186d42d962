// One ASCII escape, or a run of non-ASCII escapes, which is decodable only as a whole.
const ESCAPE_SEQUENCE = /%[0-7][\da-f]|(?:%[89a-f][\da-f])+/gi;

function tryDecodeUtf8(text: string): string | null {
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
    tryDecodeUtf8(text) ??
    text.replace(ESCAPE_SEQUENCE, (sequence) => tryDecodeUtf8(sequence) ?? sequence)
  );
}
