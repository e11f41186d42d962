import { describeParam } from './describeParam';
import { isUnsubscribeUrl } from './isUnsubscribeUrl';
import { parseRoute, type Route } from './parseRoute';
import type { ParsedUrl } from './parseUrl';
import type { PauseReason } from './pauseReasons';
import { splitPair, splitSearch } from './splitUrl';

type OneTimeLinkReason = Exclude<PauseReason, 'local_address'>;
type Param = Route['params'][number];

/** Matched against a route's names. The first match wins: "/auth/verify?type=recovery" is a reset. */
const PURPOSE_RULES: { reason: OneTimeLinkReason; pattern: RegExp }[] = [
  {
    reason: 'password_reset_link',
    pattern:
      /\b(?:reset|recover|recovery|rp)\b|(?:reset|forgot|lost|change|\bset|new) ?(?:pass|pw)|(?:password|pwd?) ?(?:reset|recover|change|edit)/,
  },
  {
    reason: 'sign_in_link',
    pattern: /\bmagic(?:links?|login)?\b|passwordless|\botp\b|\bone ?time\b/,
  },
  {
    reason: 'email_confirmation_link',
    pattern:
      /(?:confirm|verify|validate|activate) ?(?:e ?mail|account|user)|(?:mail|account) ?(?:confirm|verif|validat|activat|change)/,
  },
  { reason: 'sign_in_link', pattern: /\b(?:auto|email)?(?:log|sign) ?[io]n(?:\b|with|link)/ },
  {
    reason: 'email_confirmation_link',
    pattern:
      /\b(?:confirm(?:ation)?|verify|verifications?|activat(?:e|ion)|unlock|invitations?|opt ?in|accept invite|(?:invite|sign ?up) (?:accept|token))\b/,
  },
  { reason: 'sign_in_link', pattern: /\b(?:auth|authenticate|callback|sso|oob code)\b/ },
];

/** Services whose links name no purpose or no secret. Matched against the host and path. */
const SERVICE_RULES: { reason: OneTimeLinkReason; pattern: RegExp }[] = [
  { reason: 'sign_in_link', pattern: /^(?:[^/]*\.)?slack\.com\/z-(?:app-)?\d/ },
  {
    reason: 'email_confirmation_link',
    pattern: /^[^/]*\.okta(?:preview|-emea)?\.com\/(?:welcome|tokens)\/[^/]/,
  },
  { reason: 'email_confirmation_link', pattern: /^[^/]*\.list-manage\.com\/subscribe\/confirm$/ },
];

const SECRET_PARAM_NAME =
  /token(?: hash)?$|^(?:(?:oob|otp|auth|login|magic|reset|verify|verification|confirm|confirmation|activation) ?)?(?:code|key|ticket|hash|secret)$|^(?:otp|jwt|password|signature)$/;
// Tokens of reusable pages: form protection and pagination.
const REUSABLE_TOKEN_NAME = /csrf|xsrf|authenticity|request ?verification|page|continuation/;
// These hold a secret only if their value is shaped like one.
const AMBIGUOUS_PARAM_NAME =
  /^(?:t|k|c|h|id|uid|uuid|guid|sig|(?:reset|verify|verification|confirm|confirmation|activate|activation)(?: id)?)$/;
// Receipts, certificates, and the commit hashes of a repository named "auth".
const NON_ACCOUNT_TERM =
  /\b(?:(?:order|checkout|booking) confirmation|certificates?)\b|\b(?:commits?|blob|tree)$/;
const ROUTE_WORD =
  /^(?:accept|account|action|activat|auth|callback|change|code|confirm|e?mail|forgot|hash|invit|key|link|log|lost|magic|pass|recover|redirect|regist|reset|sign|subscri|ticket|token|unlock|user|validat|verif)|^(?:address|by|e|in|my|new|newsletter|on|one|oob|opt|otp|pwd?|set|sso|time|up|via|with|wp|your)$/;
const MIN_ROUTE_WORD_RATIO = 2 / 3;
const MIN_TOKEN_LENGTH = 6;
const UUID = /^[\da-f-]{36}$/;
const SLUG_WORDS = /-[a-z]{3,}-[a-z]{2,}(?:-|$)/;
const PERCENT_ESCAPE = /%../;
const RANDOM_TEXT_PATTERNS = [
  // A long number, digits mixed with letters, or more letters than a word has.
  /\d{6}|[a-z]\d{3}|\d[a-z]+\d|\d{3}[a-z]|[a-z]{20}/i,
  // Letter case that alternates faster than in camel case.
  /[a-z][A-Z]{1,2}[a-z]{1,2}[A-Z]/,
];

function isRandomText(text: string): boolean {
  return RANDOM_TEXT_PATTERNS.some((pattern) => pattern.test(text));
}

/** Distinguishes "abc123" and "kQzPwRtY" from "oauth2", "forgotPassword" and "top-10-tips-2024". */
function isTokenShaped(text: string): boolean {
  const isSlug = SLUG_WORDS.test(text) && !UUID.test(text);
  // The hexadecimal digits of a percent escape are no evidence of a token.
  const parts = text.split(PERCENT_ESCAPE);
  return text.length >= MIN_TOKEN_LENGTH && !isSlug && parts.some(isRandomText);
}

/** Distinguishes an endpoint such as "magic link" from a slug such as "magic mouse". */
function isRouteName(name: string): boolean {
  const words = name.split(' ');
  const routeWordCount = words.filter((word) => ROUTE_WORD.test(word)).length;
  return words.length === 1 || routeWordCount / words.length >= MIN_ROUTE_WORD_RATIO;
}

function isNamedSecret({ name, value }: Param): boolean {
  return value !== '' && SECRET_PARAM_NAME.test(name) && !REUSABLE_TOKEN_NAME.test(name);
}

function isSecretParam(param: Param): boolean {
  return AMBIGUOUS_PARAM_NAME.test(param.name) ? isTokenShaped(param.value) : isNamedSecret(param);
}

/** Returns the names that can say what the route's secret is for, or none if it has no secret. */
function getPurposeNames({ segments, params, actionNames }: Route): string[] {
  const segmentNames = segments.map(({ name }) => name);
  const secretParamNames = params.filter(isSecretParam).map(({ name }) => name);
  if (secretParamNames.length > 0) {
    return [...segmentNames, ...actionNames, ...secretParamNames];
  }
  const tokenIndex = segments.map(({ text }) => isTokenShaped(text)).lastIndexOf(true);
  return segmentNames.slice(0, Math.max(tokenIndex, 0));
}

/** A subdomain counts only beside a named secret, because sign-in hosts also carry tenant ids. */
function getSubdomainNames({ hostname }: ParsedUrl, { params }: Route): string[] {
  return params.some(isNamedSecret) ? hostname.split('.').slice(0, -2) : [];
}

function matchPurpose(names: string[]): OneTimeLinkReason | null {
  const purpose = names.filter(isRouteName).join(' ');
  if (NON_ACCOUNT_TERM.test(purpose)) {
    return null;
  }
  return PURPOSE_RULES.find(({ pattern }) => pattern.test(purpose))?.reason ?? null;
}

function hasTokenInUnknownParam({ hostname, search }: ParsedUrl): boolean {
  return splitSearch(search)
    .map(splitPair)
    .filter(({ rawKey }) => describeParam(rawKey, hostname) === null)
    .some(({ rawKey, rawValue }) => isTokenShaped(rawValue || rawKey));
}

/**
 * On a path such as "/reset-password", a token under any name is the secret. That is not so on a
 * sign-in form, whose query holds state and client identifiers.
 */
function matchUnnamedSecret(url: ParsedUrl, { segments }: Route): OneTimeLinkReason | null {
  const reason = matchPurpose(segments.slice(-1).map(({ name }) => name));
  return reason !== null && reason !== 'sign_in_link' && hasTokenInUnknownParam(url)
    ? reason
    : null;
}

/**
 * Returns what a request for `url` may consume or trigger, or null for an ordinary link. A one-time
 * link has both a purpose and a secret, so "/login?next=/inbox" and "/file?token=1" are ordinary.
 */
export function findOneTimeLinkReason(url: ParsedUrl): OneTimeLinkReason | null {
  if (isUnsubscribeUrl(url)) {
    return 'unsubscribe_link';
  }
  const hostAndPath = url.hostname + url.pathname;
  const serviceRule = SERVICE_RULES.find(({ pattern }) => pattern.test(hostAndPath));
  if (serviceRule !== undefined) {
    return serviceRule.reason;
  }

  const route = parseRoute(url);
  return (
    matchPurpose(getPurposeNames(route)) ??
    matchPurpose(getSubdomainNames(url, route)) ??
    matchUnnamedSecret(url, route)
  );
}
