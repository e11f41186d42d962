import { decodePercentEncoding } from '../decodePercentEncoding';
import type { Route } from '../parseRoute';

// Names are those of `Route`: lower-case words joined by spaces.
const SECRET_NAME =
  /(?:token|secret|pass(?:word|wd|code)|signature|credential|(?:api|access|auth|resource|rl) ?key|sess(?:ion)? ?id)$|\b(?:pwd?|otp|jwt|hmac)$/;
const PAGINATION_NAME = /^(?:next ?)?(?:page|next|continuation) ?token$/;
// These hold a secret only if their value looks generated: "code=483920", but not "code=de".
const AMBIGUOUS_NAME =
  /\b(?:key|code|auth|authorization|session|sid|sig|ticket|hash|nonce|pass|pin|invite)$/;
const GENERATED_TEXT = /\d{6}|\d[a-zA-Z]|[a-zA-Z]\d{3}|[a-z][A-Z]{2}|[a-zA-Z]{20}/;
const MIN_SECRET_LENGTH = 6;
const SECRET_DIRECTORY_NAME = /^(?:tokens?|key|secret|sessions?|invit(?:e|ation)s?|shared?)$/;
// The long identifier after one of these is public: a playlist, a revision or a catalogue entry.
const PUBLIC_ID_NAME =
  /^(?:(?:play)?list|commits?|blob|tree|raw|(?:article|client|course|item|post|product|video)s?(?: id)?|utm .*)$/;

// Public identifiers of videos, tracks and channels have up to 24 characters.
const ALPHANUMERIC_RUNS = /[a-z\d]{28,}/gi;
const BASE64_RUNS = /[\w+/-]{28,}/g;
const HEX_DIGEST = /[\da-f]{32}/i;
const NESTED_URL = /^(?:https?(?::|%3A)|\/[a-z]{3,}[/?])/;
const WORDS_AND_NUMBERS = /[A-Z]?[a-z]+|[A-Z]+|\d+/g;
// Random text changes between letter cases and digits more often than words in camel case do.
const MAX_MEAN_WORD_LENGTH = 3.6;
// Base64 is 40% upper-case letters and 40% lower-case ones. A slug or UUID has mostly one case.
const MIN_LETTER_CASE_RATIO = 0.15;

function isGeneratedText(rawText: string): boolean {
  const text = decodePercentEncoding(rawText);
  return text.length >= MIN_SECRET_LENGTH && GENERATED_TEXT.test(text);
}

function countMatches(text: string, pattern: RegExp): number {
  return text.match(pattern)?.length ?? 0;
}

function isRandomText(text: string): boolean {
  return text.length / countMatches(text, WORDS_AND_NUMBERS) <= MAX_MEAN_WORD_LENGTH;
}

function isMixedCase(text: string): boolean {
  const letterCount = Math.min(countMatches(text, /[A-Z]/g), countMatches(text, /[a-z]/g));
  return letterCount / text.length >= MIN_LETTER_CASE_RATIO;
}

/** Whether `rawText` is too long and random to be a slug or a short identifier. */
function hasUnguessableText(rawText: string): boolean {
  const text = decodePercentEncoding(rawText);
  // A nested URL is inspected part by part, where the names of its own parameters apply.
  if (NESTED_URL.test(text)) {
    return false;
  }
  const base64Runs = text.match(BASE64_RUNS)?.filter(isMixedCase) ?? [];
  const runs = [...(text.match(ALPHANUMERIC_RUNS) ?? []), ...base64Runs];
  return HEX_DIGEST.test(text) || runs.some(isRandomText);
}

export function isTokenParam({ name, value }: Route['params'][number]): boolean {
  if (value === '' || PAGINATION_NAME.test(name) || PUBLIC_ID_NAME.test(name)) {
    return false;
  }
  return (
    SECRET_NAME.test(name) ||
    (AMBIGUOUS_NAME.test(name) && isGeneratedText(value)) ||
    hasUnguessableText(value)
  );
}

/** `directoryName` is the name of the previous path segment. */
export function isTokenSegment(text: string, directoryName: string): boolean {
  return (
    /;jsessionid=/i.test(text) ||
    (SECRET_DIRECTORY_NAME.test(directoryName) && isGeneratedText(text)) ||
    (!PUBLIC_ID_NAME.test(directoryName) && hasUnguessableText(text))
  );
}
