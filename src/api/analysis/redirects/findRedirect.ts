import { getHeader } from '../../http/getHeader';
import type { HttpHeaders } from '../../services';
import { isHttpUrl } from '../../url/parseUrl';
import { unwrapOneLayer } from '../../url/unwrapUrl';
import type { RedirectKind } from '../analysisResult';
import type { Page } from '../page/PageCollector';
import { parseRefresh } from './parseRefresh';
import { resolveNavigation, resolveTarget, type RedirectTarget } from './resolveTarget';

export type Redirect = { kind: RedirectKind; target: RedirectTarget };

type ResponseHead = { url: string; statusCode: number; headers: HttpHeaders };

const REDIRECT_STATUS_CODES = [301, 302, 303, 307, 308];
const NO_SCRIPT_URL =
  /no[-_]?(?:js|script)|enable[-_]?js|javascript|(?:bad|unsupported)[-_]?browser/i;

/** A Location without a fragment keeps the fragment of the URL that was requested. */
function inheritFragment(target: RedirectTarget, requestedUrl: string): RedirectTarget {
  const fragmentIndex = requestedUrl.indexOf('#');
  const isWebUrl = target.parsedUrl !== null && isHttpUrl(target.parsedUrl);
  return isWebUrl && fragmentIndex !== -1 && !target.url.includes('#')
    ? resolveTarget(target.url + requestedUrl.slice(fragmentIndex), requestedUrl)
    : target;
}

export function findHttpRedirect({ url, statusCode, headers }: ResponseHead): Redirect | null {
  const location = getHeader(headers, 'Location') ?? '';
  return REDIRECT_STATUS_CODES.includes(statusCode) && location.trim() !== ''
    ? { kind: 'http', target: inheritFragment(resolveTarget(location, url), url) }
    : null;
}

export function findRefreshHeaderRedirect({ url, headers }: ResponseHead): Redirect | null {
  const reference = parseRefresh(getHeader(headers, 'Refresh') ?? '');
  const target = reference === null ? null : resolveNavigation(reference, { url });
  return target === null ? null : { kind: 'refresh_header', target };
}

/**
 * A browser ignores `<noscript>`, but on a page without content its refresh shows where the scripts
 * lead. A large page without content can also be a web app that points to its no-script version.
 */
function getNoscriptTarget({
  noscriptRefreshTarget: target,
  isMinimal,
}: Page): RedirectTarget | null {
  return target !== null && (isMinimal || !NO_SCRIPT_URL.test(target.url)) ? target : null;
}

export function findPageRedirect(page: Page): Redirect | null {
  const refreshTarget = page.refreshTarget ?? getNoscriptTarget(page);
  const scriptReference = page.scriptNavigation?.reference ?? null;
  const scriptTarget = scriptReference === null ? null : resolveNavigation(scriptReference, page);
  // A script runs before any refresh is due, so it wins if the two disagree.
  if (scriptTarget !== null && scriptTarget.url !== refreshTarget?.url) {
    return { kind: 'script', target: scriptTarget };
  }
  return refreshTarget === null ? null : { kind: 'meta_refresh', target: refreshTarget };
}

export function findWrapperRedirect(url: string): Redirect | null {
  const layer = unwrapOneLayer(url);
  return layer === null ? null : { kind: 'wrapper', target: resolveTarget(layer.url, url) };
}
