import { getHeader } from '../../http/getHeader';
import type { ParsedUrl } from '../../url/parseUrl';
import type { HopResponse } from '../hopResponse';

// Cloudflare, AWS WAF and Vercel mark the responses that they substitute for the site's own.
const CHALLENGE_HEADER_NAMES = ['cf-mitigated', 'x-amzn-waf-action', 'x-vercel-mitigated'];

/** Matched against the host and path. */
const CHALLENGE_URLS = [
  /^(?:www|ipv[46])\.google\.(?:com?\.)?[a-z]+\/sorry\//,
  /^(?:validate\.perfdrive|geo\.captcha-delivery)\.com\//,
  /^[^/]+\/(?:showcaptcha$|errors\/validateCaptcha|\.well-known\/sgcaptcha\/)/,
];

/** Titles that only a challenge has. */
const CHALLENGE_TITLES = [
  /^(?:just a moment|one moment, please) ?(?:\.\.\.|…)$/i,
  /^attention required! \| cloudflare$/i,
  /^access to this page has been denied\.?$/i,
  /^checking your browser(?: before accessing|\.\.\.|…|$)/i,
  /^(?:making sure you['’]re not a bot!|pardon our interruption|vercel security checkpoint)$/i,
  /^robot (?:check|or human\?)$/i,
  /^sucuri website firewall - access denied$/i,
];

/** Titles that an article could have too. They count on an error response or a minimal page. */
const AMBIGUOUS_TITLES = [
  /^(?:just a moment|attention required|access denied|request (?:blocked|rejected))\b/i,
  /^(?:ddos-guard|client challenge|captcha|(?:bot|robot|human|security) (?:check|verification))\b/i,
  /\b(?:are you (?:a )?(?:robot|human)|verify(?:ing)? (?:that )?you are (?:a )?human)\b/i,
  /\byou have been blocked\b/i,
];

/** Whether a bot challenge or a firewall's block page answered instead of the page at `url`. */
export function isChallengePage(
  url: ParsedUrl,
  { statusCode, headers, page }: HopResponse,
): boolean {
  const hostAndPath = url.hostname + url.pathname;
  const title = page?.metadata.title ?? '';
  const isErrorOrMinimal = statusCode >= 400 || page?.isMinimal === true;
  return (
    CHALLENGE_HEADER_NAMES.some((name) => getHeader(headers, name) !== null) ||
    CHALLENGE_URLS.some((pattern) => pattern.test(hostAndPath)) ||
    CHALLENGE_TITLES.some((pattern) => pattern.test(title)) ||
    (isErrorOrMinimal && AMBIGUOUS_TITLES.some((pattern) => pattern.test(title)))
  );
}
