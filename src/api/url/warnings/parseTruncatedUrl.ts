import { normalizeUrl, trimInvisible } from '../normalizeUrl';
import { parseHttpUrl, type ParsedUrl } from '../parseUrl';
import { MAX_HOSTNAME_LENGTH, splitUrl } from '../splitUrl';

// The longest file name that common file systems store.
const MAX_PATH_LENGTH = 255;
const MAX_QUERY_AND_FRAGMENT_LENGTH = 100;
const QUERY_VALUE = /=[^&]*/g;
// Invisible characters in front of a decoy host, which must not use up the length that is kept.
const ENCODED_PADDING = /(?:%[\da-f]{2}){60,}/gi;

function truncateUserinfo(origin: string): string {
  const separatorIndex = origin.lastIndexOf('@');
  if (separatorIndex <= MAX_HOSTNAME_LENGTH) {
    return origin;
  }
  const schemeAndUserinfo = origin.slice(0, separatorIndex).replace(ENCODED_PADDING, '%20');
  return schemeAndUserinfo.slice(0, MAX_HOSTNAME_LENGTH) + origin.slice(separatorIndex);
}

function truncateUrl(url: string): string {
  const { origin, path, search, hash } = splitUrl(url);
  const pathEnd = path.length > MAX_PATH_LENGTH ? `/${path.slice(-MAX_PATH_LENGTH)}` : path;
  const queryKeysAndFragment = search.replace(QUERY_VALUE, '') + hash;
  return (
    truncateUserinfo(origin) +
    pathEnd +
    queryKeysAndFragment.slice(0, MAX_QUERY_AND_FRAGMENT_LENGTH)
  );
}

/**
 * Parses only what the warning rules read: the start of the userinfo, the host and port, the end of
 * the path, the first query keys and the start of the fragment. A whole 4,096-character URL can
 * take ten times as long to parse.
 */
export function parseTruncatedUrl(url: string): ParsedUrl | null {
  const truncatedUrl = truncateUrl(trimInvisible(url));
  // Normalization parses the URL too, so it runs only for one without a scheme.
  return parseHttpUrl(truncatedUrl) ?? parseHttpUrl(normalizeUrl(truncatedUrl) ?? '');
}
