import { MAX_REDIRECT_DELAY_MS } from './resolveTarget';

const DELAY = /^[\d.]+/;
const SEPARATOR = /^(?:\s*[;,]\s*|\s+)/;
const URL_LABEL = /^url\s*=\s*/i;

function removeQuotes(text: string): string {
  const quote = text.charAt(0);
  return quote === '"' || quote === "'" ? (text.split(quote, 2)[1] ?? '') : text;
}

/**
 * Parses a Refresh header or `<meta http-equiv="refresh">` value as the HTML Standard's declarative
 * refresh. Returns null if `value` is invalid, names no URL or waits longer than
 * `MAX_REDIRECT_DELAY_MS`.
 */
export function parseRefresh(value: string): { reference: string; delayMs: number } | null {
  const text = value.trim();
  const delay = DELAY.exec(text)?.[0] ?? '';
  const remainder = text.slice(delay.length);
  // Browsers ignore the fraction, and read ".5" as 0.
  const delayMs = parseInt(`0${delay}`, 10) * 1000;
  if (delay === '' || delayMs > MAX_REDIRECT_DELAY_MS || !SEPARATOR.test(remainder)) {
    return null;
  }
  const reference = removeQuotes(remainder.replace(SEPARATOR, '').replace(URL_LABEL, '')).trim();
  return reference === '' ? null : { reference, delayMs };
}
