const TRAILING_HIGH_SURROGATE = /[\ud800-\udbff]$/;

/** Cuts `text` to at most `maxLength` UTF-16 code units, never inside a surrogate pair. */
export function truncateText(text: string, maxLength: number): string {
  return text.length <= maxLength
    ? text
    : text.slice(0, maxLength).replace(TRAILING_HIGH_SURROGATE, '');
}

/** Like `truncateText`, and ends the result with an ellipsis if anything was removed. */
export function truncateWithEllipsis(text: string, maxLength: number): string {
  return text.length <= maxLength ? text : `${truncateText(text, maxLength - 1)}…`;
}
