import { normalizeUrl } from './normalizeUrl';
import { parseHttpUrl } from './parseUrl';

/** The components of a URL exactly as written. Concatenated in this order, they equal the URL. */
export type UrlParts = {
  /** The scheme, if any, and the authority. */
  origin: string;
  path: string;
  /** Empty, or starts with "?". */
  search: string;
  /** Empty, or starts with "#". */
  hash: string;
};

const URL_PARTS = /^((?:\s*[a-z][a-z\d+.-]*:[/\\]*)?[^/\\?#]*)([^?#]*)([^#]*)(.*)$/is;
const CANONICAL_ORIGIN = /^https?:\/\/([a-z\d.-]*[a-z])$/;
/** The longest name that DNS can resolve. */
export const MAX_HOSTNAME_LENGTH = 253;

/** Splits any string at the URL delimiters. Unlike `parseUrl`, it validates and rewrites nothing. */
export function splitUrl(url: string): UrlParts {
  const [, origin = '', path = '', search = '', hash = ''] = URL_PARTS.exec(url) ?? [];
  return { origin, path, search, hash };
}

/** Splits the `search` of `UrlParts` into its "key=value" pairs, without decoding. */
export function splitSearch(search: string): string[] {
  return search.length > 1 ? search.slice(1).split('&') : [];
}

/** Splits one "key=value" pair of a query at its first "=", without decoding. */
export function splitPair(pair: string): { rawKey: string; rawValue: string } {
  const separatorIndex = pair.indexOf('=');
  return separatorIndex === -1
    ? { rawKey: pair, rawValue: '' }
    : { rawKey: pair.slice(0, separatorIndex), rawValue: pair.slice(separatorIndex + 1) };
}

function parseHostname(origin: string): string {
  const hostname = parseHttpUrl(normalizeUrl(origin) ?? '')?.hostname ?? '';
  return hostname.endsWith('.') ? hostname.slice(0, -1) : hostname;
}

/** Returns the host that a browser would request for `url`, or "" if it is not a web address. */
export function getHostname(url: string): string {
  const { origin } = splitUrl(url);
  // The parser would return the host of a canonical origin unchanged, at many times the cost.
  const hostname = CANONICAL_ORIGIN.exec(origin)?.[1] ?? parseHostname(origin);
  return hostname.length > MAX_HOSTNAME_LENGTH ? '' : hostname;
}
