import { decodePercentEncoding } from '../../url/decodePercentEncoding';
import type { ParsedUrl } from '../../url/parseUrl';

// OAuth's redirect_uri is absent because it names a callback and not a page.
const RETURN_PARAM =
  /[?&](?:next|continue|dest|destination|goto|(?:return|(?:session_?)?redirect)(?:[-_]?(?:to|url|path))?)=((?:https?|\/|%2f)[^&]*)/i;

/** Returns the URL reference that the query of `url` names as the page to open after a sign-in. */
export function getReturnReference(url: ParsedUrl): string | null {
  const value = RETURN_PARAM.exec(url.search)?.[1];
  return value === undefined ? null : decodePercentEncoding(value);
}
