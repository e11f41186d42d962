import { getRegistrableDomain } from '../../url/parseDomain';
import { parseHttpUrl, type ParsedUrl } from '../../url/parseUrl';
import type { Hop } from '../analysisResult';
import { getReturnReference } from './getReturnReference';
import { isSignInUrl } from './isSignInPage';

/** Whether the URLs differ only as a redirect to https, to "www." or to a trailing slash does. */
function isSamePage(left: ParsedUrl, right: ParsedUrl): boolean {
  const getPageKey = (url: ParsedUrl) => (url.host + url.pathname).replace(/^www\.|\/$/g, '');
  return getPageKey(left) === getPageKey(right);
}

/** A return URL on a site outside `chain` is ignored, because no hop has checked that site. */
function findReturnUrl(signInUrl: ParsedUrl, chain: ParsedUrl[]): ParsedUrl | null {
  const reference = getReturnReference(signInUrl);
  const url = reference === null ? null : parseHttpUrl(reference, signInUrl.href);
  if (url === null || isSignInUrl(url)) {
    return null;
  }
  const chainDomains = chain.map(({ hostname }) => getRegistrableDomain(hostname));
  return chainDomains.includes(getRegistrableDomain(url.hostname)) ? url : null;
}

/**
 * Returns the page that was asked for, given `hops` that end on the sign-in page `finalUrl`.
 * Returns null if the link asked for the sign-in page itself.
 */
export function findProtectedUrl(finalUrl: ParsedUrl, hops: Hop[]): string | null {
  const chain = hops.flatMap(({ url }) => parseHttpUrl(url) ?? []);
  const signInIndex = chain.findIndex((url) => isSignInUrl(url) || isSamePage(url, finalUrl));
  const returnUrl = findReturnUrl(chain[signInIndex] ?? finalUrl, chain);
  // A previous hop on another host than the return URL is a short link and not the page.
  if (returnUrl !== null && returnUrl.host !== chain[signInIndex - 1]?.host) {
    return returnUrl.href;
  }
  // Some sites show their sign-in form at the URL of the protected page.
  const isFormAtPageUrl = finalUrl.pathname !== '/' && !chain.some(isSignInUrl);
  const protectedHop = hops[signInIndex - 1] ?? (isFormAtPageUrl ? hops[0] : undefined);
  return protectedHop?.url ?? null;
}
