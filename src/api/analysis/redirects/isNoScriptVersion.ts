import { getRegistrableDomain } from '../../url/parseDomain';
import { getHostname } from '../../url/splitUrl';

export type PageSummary = { url: string; hasContent: boolean; isLarge: boolean };

const NO_SCRIPT_URL =
  /no[-_]?(?:js|script)|enable[-_]?js|javascript|(?:bad|unsupported)[-_]?browser/i;

function isSameSite(leftUrl: string, rightUrl: string): boolean {
  return getRegistrableDomain(getHostname(leftUrl)) === getRegistrableDomain(getHostname(rightUrl));
}

/**
 * A browser ignores a refresh inside `<noscript>`, but `targetUrl` shows where the page's scripts
 * lead, unless it is only the same page for clients without scripts. A large page without content
 * can be a web app with such a version. A small one is an interstitial.
 */
export function isNoScriptVersion(targetUrl: string, page: PageSummary): boolean {
  if (page.hasContent) {
    return NO_SCRIPT_URL.test(targetUrl) || isSameSite(targetUrl, page.url);
  }
  return page.isLarge && NO_SCRIPT_URL.test(targetUrl);
}
