import { MAX_URL_LENGTH } from '../../url/normalizeUrl';
import { parseHttpUrl } from '../../url/parseUrl';

/** Returns null unless `href` names an http or https URL of at most `MAX_URL_LENGTH` characters. */
export function resolveHref(href: string, baseUrl: string): string | null {
  if (href === '' || href.length > MAX_URL_LENGTH) {
    return null;
  }
  const url = parseHttpUrl(href, baseUrl)?.href;
  return url !== undefined && url.length <= MAX_URL_LENGTH ? url : null;
}
