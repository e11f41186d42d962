import { utf8toStringLoose } from '@exodus/bytes/utf8.js';
import { decodeBase64 } from '../decodeBase64';
import { decodePercentEncoding } from '../decodePercentEncoding';

const BASE64_RUNS = /[\w+/-]{8,}/g;
// Base64 is often joined to other text with "-" or "_", which are also digits of base64url.
const ALPHANUMERIC_RUNS = /[a-z\d]{8,}/gi;
const UPPER_CASE_LETTER = /[A-Z]/;
const REPLACEMENT_CHARACTER = '\ufffd';

/** Returns what `text` holds under one layer of percent-encoding or, if it has none, of base64. */
export function listDecodedForms(text: string): string[] {
  const decodedText = decodePercentEncoding(text);
  if (decodedText !== text) {
    return [decodedText];
  }
  const runs = [BASE64_RUNS, ALPHANUMERIC_RUNS].flatMap((pattern) => text.match(pattern) ?? []);
  return [...new Set(runs)]
    .filter((run) => UPPER_CASE_LETTER.test(run))
    .map((run) => utf8toStringLoose(decodeBase64(run)))
    .filter((runText) => runText !== '' && !runText.includes(REPLACEMENT_CHARACTER));
}
