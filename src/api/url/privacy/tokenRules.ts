import type { Route } from '../parseRoute';

// Names are those of `Route`: lower-case words joined by spaces.
const SECRET_NAME =
  /(?:token|secret|pass(?:word|wd|code)|signature|credential|(?:api|access|auth|resource|rl) ?key|sess(?:ion)? ?id)$|\b(?:pwd?|otp|jwt|hmac)$/;
const PAGINATION_NAME = /page|next|continuation/;
// These hold a secret only if their value looks generated: "code=483920", but not "code=de".
const AMBIGUOUS_NAME =
  /\b(?:key|code|auth|authorization|session|sid|sig|ticket|hash|nonce|pass|pin|invite)$/;
const GENERATED_VALUE = /^(?=.{6})(?:\d+$|.*(?:\d[a-z]|[a-z][A-Z]{2}|[a-z]\d{3}|\d[A-Z]))|.{20}/;
const SECRET_DIRECTORY_NAME = /^(?:tokens?|key|secret|sessions?|invit(?:e|ation)s?|shared?)$/;
// The long identifier after one of these is public: a playlist, a revision or a catalogue entry.
const PUBLIC_ID_NAME =
  /^(?:(?:play)?list|commits?|blob|tree|raw|(?:article|client|course|item|post|product|video)s?(?: id)?|utm .*)$/;

// Public identifiers of videos, tracks and channels have up to 24 characters.
const LONG_RUNS = /[\w-]{28,}/g;
const HEX_DIGEST = /(?:^|[^\w-])[\da-f]{32}/i;
const CHARACTER_CLASS_RUNS = /[A-Z]?[a-z]+|[A-Z]+|\d+/g;
// Words are longer than this on average, and the runs in random text are shorter.
const MAX_RANDOM_RUN_LENGTH = 3.2;

function isRandomText(text: string): boolean {
  const runCount = text.match(CHARACTER_CLASS_RUNS)?.length ?? 0;
  // A slug or UUID has many separators, and base64url has one in 32 characters.
  const isSlug = text.split(/[_-]/).length > text.length / 8;
  return !isSlug && text.length / runCount <= MAX_RANDOM_RUN_LENGTH;
}

/** Whether `text` is too long and random to be a slug or a short identifier. */
function hasUnguessableText(text: string): boolean {
  return HEX_DIGEST.test(text) || (text.match(LONG_RUNS) ?? []).some(isRandomText);
}

export function isTokenParam({ name, value }: Route['params'][number]): boolean {
  if (value === '' || PAGINATION_NAME.test(name) || PUBLIC_ID_NAME.test(name)) {
    return false;
  }
  return (
    SECRET_NAME.test(name) ||
    (AMBIGUOUS_NAME.test(name) && GENERATED_VALUE.test(value)) ||
    hasUnguessableText(value)
  );
}

/** `directoryName` is the name of the previous path segment. */
export function isTokenSegment(text: string, directoryName: string): boolean {
  return (
    /;jsessionid=/i.test(text) ||
    (SECRET_DIRECTORY_NAME.test(directoryName) && GENERATED_VALUE.test(text)) ||
    (!PUBLIC_ID_NAME.test(directoryName) && hasUnguessableText(text))
  );
}
