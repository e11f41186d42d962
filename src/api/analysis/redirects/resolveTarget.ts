import { getRequestUrl } from '../../http/getRequestUrl';
import { truncateWithEllipsis } from '../../text/truncateText';
import { MAX_URL_LENGTH } from '../../url/normalizeUrl';
import { parseUrl, type ParsedUrl } from '../../url/parseUrl';
import { getStoredByteLength } from '../getStoredByteLength';

export type RedirectTarget = {
  /** The absolute URL or, if the target is invalid, its text as the server wrote it. */
  url: string;
  /** Null if the target is invalid. */
  parsedUrl: ParsedUrl | null;
};

/** A page that waits longer than this before it redirects is meant to be read. */
export const MAX_REDIRECT_DELAY_MS = 10_000;

// Single sign-on URLs exceed the limit for typed links, but few servers accept more than this.
const MAX_TARGET_BYTE_LENGTH = 16 * 1024;

// These run code or read local data. Every other scheme besides http and https belongs to an app.
const FORBIDDEN_PROTOCOLS = [
  'about:',
  'blob:',
  'content:',
  'data:',
  'file:',
  'filesystem:',
  'jar:',
  'javascript:',
  'vbscript:',
  'view-source:',
];

export function resolveTarget(reference: string, baseUrl: string): RedirectTarget {
  const parsedUrl = reference.length > MAX_TARGET_BYTE_LENGTH ? null : parseUrl(reference, baseUrl);
  const isValid =
    parsedUrl !== null &&
    !FORBIDDEN_PROTOCOLS.includes(parsedUrl.protocol) &&
    getStoredByteLength(parsedUrl.href) <= MAX_TARGET_BYTE_LENGTH;
  return isValid
    ? { url: parsedUrl.href, parsedUrl }
    : { url: truncateWithEllipsis(reference, MAX_URL_LENGTH), parsedUrl: null };
}

/**
 * Resolves a navigation that the page at `url` starts. Returns null if it only reloads that page or
 * changes its fragment.
 */
export function resolveNavigation(
  reference: string,
  { url, baseUrl = url }: { url: string; baseUrl?: string },
): RedirectTarget | null {
  const target = resolveTarget(reference, baseUrl);
  // An empty reference serializes `url`, which adds the "/" that a typed bare host lacks.
  const pageTarget = resolveTarget('', url);
  return getRequestUrl(target.url) === getRequestUrl(pageTarget.url) ? null : target;
}
