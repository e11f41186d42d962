import type { ParsedUrl } from '../../url/parseUrl';
import type { Hop } from '../analysisResult';
import type { Destination } from '../buildResult';
import type { HopResponse } from '../hopResponse';
import { describeDownload } from './describeDownload';
import { findProtectedUrl } from './findProtectedUrl';
import { isChallengePage } from './isChallengePage';
import { isSignInPage } from './isSignInPage';

// LinkedIn answers automated clients with 999.
const BLOCK_STATUS_CODES = [403, 429, 451, 999];
const DOWNLOAD_STATUS_CODES = [200, 203, 206];

/** Returns the URL of the page behind a sign-in, or null if nothing is behind one. */
function findUrlBehindSignIn(url: ParsedUrl, response: HopResponse, hops: Hop[]): string | null {
  const { statusCode, page } = response;
  const canBeSignInForm =
    page !== null && (statusCode < 300 || statusCode === 401 || statusCode === 403);
  const protectedUrl =
    canBeSignInForm && isSignInPage(url, page) ? findProtectedUrl(url, hops) : null;
  return protectedUrl ?? (statusCode === 401 ? response.url : null);
}

/** Classifies `response`, which is the last of `hops` and comes from `url`. */
export function describeDestination(
  url: ParsedUrl,
  response: HopResponse,
  hops: Hop[],
): Destination {
  const { statusCode, headers, page } = response;
  // A blocked result has no metadata, which would describe the block page and not the destination.
  if (isChallengePage(url, response)) {
    return { destinationState: 'blocked' };
  }
  const protectedUrl = findUrlBehindSignIn(url, response, hops);
  if (protectedUrl !== null) {
    return { destinationState: 'sign_in_required', protectedUrl, ...page?.metadata };
  }
  if (BLOCK_STATUS_CODES.includes(statusCode)) {
    return { destinationState: 'blocked' };
  }
  if (page === null && DOWNLOAD_STATUS_CODES.includes(statusCode)) {
    return { destinationState: 'download', download: describeDownload(url, headers) };
  }
  const hasComputedRedirect = page?.scriptNavigation?.reference === null;
  return {
    destinationState: hasComputedRedirect ? 'unresolved_redirect' : 'reached',
    ...page?.metadata,
  };
}
