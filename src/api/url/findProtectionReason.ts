import { buildUrl, type EditableUrl } from './editableUrl';
import { isUnsubscribeUrl } from './isUnsubscribeUrl';
import { parseUrl, type ParsedUrl } from './parseUrl';
import { applyUrlRepair } from './repairUrl';
import { getHostname, splitUrl } from './splitUrl';

/** Why a link must keep every parameter, trackers included. */
export type ProtectionReason = 'signed_link' | 'unsubscribe_link' | 'mail_web_view';

const SIGNATURE_PATTERNS = [
  // Cloud storage, CDNs, OAuth 1 and the signed routes of web frameworks
  /[?&](?:x-(?:amz|goog|oss)-|x-|oauth_)?signature=[^&]/i,
  /[?&](?:sig|hmac|_hash)=[^&]/i,
  // Akamai
  /[?&](?:__token__|hdnts|hdnea)=[^&]/,
  // Media CDNs, whose short keys are a signature only if they hold a digest
  /[?&](?:s|hm)=[\da-f]{32}/,
  /[?&]oh=[\w-]{32}/,
];

const WEB_VIEW_HOSTNAME =
  /(?:^|\.)campaign-archive\d?\.com$|^view\.(?:e|em|email|mail|news)\.[^.]+\./;
const WEB_VIEW_PATH_OR_KEY =
  /[/?&](?:(?:e?mail[-_]?)?web[-_]?(?:view|version)|view[-_]?(?:e?mail|online|in[-_]?browser|as[-_]?web[-_]?page))(?:[/.?&=]|$)/i;

/** Parses the link as it was meant, even if its origin is half-typed or it contains "&amp;". */
function parseLeniently(url: string): ParsedUrl | null {
  const { origin, path, search } = splitUrl(applyUrlRepair(url, 'escaped_ampersand'));
  return parseUrl(`https://${getHostname(origin) || 'unknown.invalid'}${path}${search}`);
}

/**
 * A signature can cover the whole query. Unsubscribe pages and web views of an e-mail identify the
 * recipient by the same parameters that track the recipient elsewhere.
 */
export function findProtectionReason(editableUrl: EditableUrl): ProtectionReason | null {
  const url = parseLeniently(buildUrl(editableUrl));
  if (url === null) {
    return null;
  }
  if (isUnsubscribeUrl(url)) {
    return 'unsubscribe_link';
  }
  if (
    WEB_VIEW_HOSTNAME.test(url.hostname) ||
    WEB_VIEW_PATH_OR_KEY.test(url.pathname + url.search)
  ) {
    return 'mail_web_view';
  }
  return SIGNATURE_PATTERNS.some((pattern) => pattern.test(url.search)) ? 'signed_link' : null;
}
