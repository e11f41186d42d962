import { parseRoute } from '../parseRoute';
import type { ParsedUrl } from '../parseUrl';
import type { UrlWarning } from './urlWarning';

// An optional locale, then an optional index document.
const HOME_PATH =
  /^(?:\/[a-z]{2}(?:[-_/][a-z]{2})?)?(?:\/(?:home|index|default)(?:\.[a-z]+)?)?\/?$/i;
// Any other parameter can select a page, as "/?p=42" does.
const HOME_PARAM_NAME = /^(?:utm .*|lang|locale|hl)$/;
const FRAGMENT_ROUTE = /^#!?\/./;
const DEFAULT_SUBDOMAIN = /^(?:www|m)\./;
const REDIRECTOR_PATH = /^\/(?:r|go|out|ref|link|click|redirect|url|logout|signout)(?:\/|$)/i;
const DOCUMENT_NAME = /[a-z]{2}-[a-z]{1,20}-[a-z]{2}|\.(?:html?|pdf)$/;

function isHomePage(url: ParsedUrl): boolean {
  return (
    HOME_PATH.test(url.pathname) &&
    !FRAGMENT_ROUTE.test(url.hash) &&
    parseRoute(url).params.every(({ name }) => HOME_PARAM_NAME.test(name))
  );
}

function getSiteHostname({ hostname }: ParsedUrl): string {
  return hostname.replace(DEFAULT_SUBDOMAIN, '');
}

/** On another host than `finalUrl`, a path is a short link's code unless it names a document. */
function isSpecificPage(url: ParsedUrl, finalUrl: ParsedUrl): boolean {
  if (HOME_PATH.test(url.pathname)) {
    return false;
  }
  const { segments } = parseRoute(url);
  const isDocument = segments.slice(1).some(({ text }) => DOCUMENT_NAME.test(text));
  const isSameSite = getSiteHostname(url) === getSiteHostname(finalUrl);
  return isDocument || (isSameSite && !REDIRECTOR_PATH.test(url.pathname));
}

/** Detects a link to a specific page that the site answered with its home page. */
export function findHomePageWarning(
  finalUrl: ParsedUrl,
  earlierUrls: ParsedUrl[],
): UrlWarning | null {
  return isHomePage(finalUrl) && earlierUrls.some((url) => isSpecificPage(url, finalUrl))
    ? { code: 'ended_on_home_page', severity: 'info', hostname: finalUrl.hostname }
    : null;
}
