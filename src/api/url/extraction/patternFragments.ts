// Regular expression fragments. Character classes are given as code unit ranges, not Unicode
// property escapes, because linkify-it compiles its patterns without the `u` flag.

/** Thai, Lao, Chinese, Japanese and Korean, where a word can adjoin a link without a space. */
export const UNSPACED_LETTERS =
  '\\u0e00-\\u0eff\\u3005-\\u3007\\u3041-\\u30fa\\u30fc-\\u9fff\\uac00-\\ud7af\\uf900-\\ufaff\\uff66-\\uff9f';

export const UNSPACED_LETTER = new RegExp(`[${UNSPACED_LETTERS}]`);

/** The digits and letters of all other scripts. */
export const SPACED_LETTERS = [
  'a-zA-Z0-9',
  // Latin to Greek Extended, except Arabic and Devanagari punctuation, Thai and Lao.
  '\\u00c0-\\u05ff\\u0620-\\u06d3\\u06d5-\\u0963\\u0966-\\u0dff\\u0f00-\\u1fff',
  // Circled, full-width and mathematical letters, which IDNA maps to ASCII.
  '\\u24b6-\\u24e9\\uff10-\\uff19\\uff21-\\uff3a\\uff41-\\uff5a\\ud835\\udc00-\\udfff',
].join('');

export const CJK_SENTENCE_PUNCTUATION = '，。、；！？｡､';

/** Characters that end both a host and a path. */
export const LINK_DELIMITERS = [
  '\\s\\x00-\\x1f\\x7f-\\x9f<>`',
  '“”„«»‹›…—•،؛؟।',
  CJK_SENTENCE_PUNCTUATION,
  '．：（）［］｛｝＜＞｜\\u3008-\\u3011\\u3014-\\u301f',
].join('');

/** Emoji, arrows and other symbols, and directional formatting characters. */
export const SYMBOLS =
  '\\u061c\\u200e\\u200f\\u202a-\\u202e\\u2066-\\u2069\\u2190-\\u2bff\\ufe0f\\ufffc\\ud83c-\\ud83e';

/** The start of a link that is recognizable inside another link's path. */
export const LINK_START = '(?:https?://|www\\.|[a-z][\\w-]*\\.[a-z]{2,}/)';
