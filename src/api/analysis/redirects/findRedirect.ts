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

type ResponseHead = { url: string; statusCode: number; headers: HttpHeaders };

const REDIRECT_STATUS_CODES = [301, 302, 303, 307, 308];
// A browser saves these or passes them to a viewer, and ignores their Refresh header.
const FILE_MEDIA_TYPE = /^application\/(?!xhtml|xml|json)/;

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

export function findRefreshHeaderRedirect({ url, headers }: ResponseHead): Redirect | null {
  const reference = parseRefresh(getHeader(headers, 'Refresh') ?? '');
  if (reference === null || isFileResponse(headers)) {
    return null;
  }
  const target = resolveNavigation(reference, { url });
  return target === null ? null : { kind: 'refresh_header', target };
}

export function findPageRedirect(page: Page): Redirect | null {
  const { refreshTarget, scriptNavigation } = page;
  const scriptReference = scriptNavigation?.reference ?? null;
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
