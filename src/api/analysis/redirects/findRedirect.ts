import { getHeader } from '../../http/getHeader';
import { parseContentDisposition, parseContentType } from '../../http/parseContentHeaders';
import type { HttpHeaders } from '../../services';
import { isHttpUrl } from '../../url/parseUrl';
import { splitUrl } from '../../url/splitUrl';
import { unwrapOneLayer } from '../../url/unwrapUrl';
import type { RedirectKind } from '../analysisResult';
import type { Page } from '../page/PageCollector';
import { parseRefresh } from './parseRefresh';
import { resolveNavigation, resolveTarget, type RedirectTarget } from './resolveTarget';

export type Redirect = { kind: RedirectKind; target: RedirectTarget };

type DelayedRedirect = Redirect & { delayMs: number };
type ResponseHead = { url: string; statusCode: number; headers: HttpHeaders };

const REDIRECT_STATUS_CODES = [301, 302, 303, 307, 308];
// A browser saves these or passes them to a viewer, and ignores their Refresh header.
const FILE_MEDIA_TYPE = /^application\/(?!xhtml|xml|json)/;
// A nominal value. A refresh is timed from the end of the load, after scripts and load handlers.
const PAGE_LOAD_MS = 100;

/** A Location without a fragment keeps the fragment of the URL that was requested. */
function inheritFragment(target: RedirectTarget, requestedUrl: string): RedirectTarget {
  const { hash } = splitUrl(requestedUrl);
  const isWebUrl = target.parsedUrl !== null && isHttpUrl(target.parsedUrl);
  return isWebUrl && hash !== '' && !target.url.includes('#')
    ? resolveTarget(target.url + hash, requestedUrl)
    : target;
}

export function findHttpRedirect({ url, statusCode, headers }: ResponseHead): Redirect | null {
  const location = getHeader(headers, 'Location') ?? '';
  return REDIRECT_STATUS_CODES.includes(statusCode) && location.trim() !== ''
    ? { kind: 'http', target: inheritFragment(resolveTarget(location, url), url) }
    : null;
}

function isFileResponse(headers: HttpHeaders): boolean {
  const { mediaType } = parseContentType(headers);
  return FILE_MEDIA_TYPE.test(mediaType ?? '') || parseContentDisposition(headers).isAttachment;
}

function findRefreshHeaderRedirect({ url, headers }: ResponseHead): DelayedRedirect | null {
  const refresh = parseRefresh(getHeader(headers, 'Refresh') ?? '');
  if (refresh === null || isFileResponse(headers)) {
    return null;
  }
  const target = resolveNavigation(refresh.reference, { url });
  return target && { kind: 'refresh_header', target, delayMs: PAGE_LOAD_MS + refresh.delayMs };
}

function findMetaRefreshRedirect({ metaRefresh }: Page): DelayedRedirect | null {
  if (metaRefresh === null) {
    return null;
  }
  const { target, delayMs } = metaRefresh;
  return { kind: 'meta_refresh', target, delayMs: PAGE_LOAD_MS + delayMs };
}

function findScriptRedirect(page: Page): DelayedRedirect | null {
  const navigation = page.scriptNavigation;
  if (navigation === null || navigation.reference === null) {
    return null;
  }
  const target = resolveNavigation(navigation.reference, page);
  return target && { kind: 'script', target, delayMs: navigation.delayMs };
}

/** Returns `left` unless `right` is due earlier and leads to another URL. */
function selectEarlierRedirect(left: DelayedRedirect, right: DelayedRedirect): DelayedRedirect {
  return right.delayMs < left.delayMs && right.target.url !== left.target.url ? right : left;
}

/** Returns the Refresh header, meta refresh or script redirect that a browser would follow first. */
export function findClientRedirect(response: ResponseHead, page: Page | null): Redirect | null {
  const redirects = [
    findRefreshHeaderRedirect(response),
    page && findMetaRefreshRedirect(page),
    page && findScriptRedirect(page),
  ].filter((redirect) => redirect !== null);
  return redirects.length === 0 ? null : redirects.reduce(selectEarlierRedirect);
}

export function findWrapperRedirect(url: string): Redirect | null {
  const layer = unwrapOneLayer(url);
  return layer === null ? null : { kind: 'wrapper', target: resolveTarget(layer.url, url) };
}
