import { normalizeUrl, trimInvisible } from '../normalizeUrl';
import { parseHttpUrl, type ParsedUrl } from '../parseUrl';
import { splitUrl } from '../splitUrl';

// The longest file name that common file systems store.
const MAX_PATH_LENGTH = 255;
const MAX_QUERY_AND_FRAGMENT_LENGTH = 100;
const QUERY_VALUE = /=[^&]*/g;

function truncateUrl(url: string): string {
  const { origin, path, search, hash } = splitUrl(url);
  const pathEnd = path.length > MAX_PATH_LENGTH ? `/${path.slice(-MAX_PATH_LENGTH)}` : path;
  const queryKeysAndFragment = search.replace(QUERY_VALUE, '') + hash;
  return origin + pathEnd + queryKeysAndFragment.slice(0, MAX_QUERY_AND_FRAGMENT_LENGTH);
}

/**
 * Parses only what the warning rules read: the authority, the end of the path, the first query keys
 * and the start of the fragment. A whole 4,096-character URL takes ten times as long to parse.
 */
export function parseTruncatedUrl(url: string): ParsedUrl | null {
  const truncatedUrl = truncateUrl(trimInvisible(url));
  // Normalization parses the URL too, so it runs only for one without a scheme.
  return parseHttpUrl(truncatedUrl) ?? parseHttpUrl(normalizeUrl(truncatedUrl) ?? '');
}
