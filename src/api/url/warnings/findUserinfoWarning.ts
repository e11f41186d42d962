import { decodePercentEncoding } from '../decodePercentEncoding';
import { parseDomain } from '../parseDomain';
import type { ParsedUrl } from '../parseUrl';
import type { UrlWarning } from './urlWarning';

// The range keeps the alphabets that resemble Latin, and excludes slash lookalikes such as U+2215.
const NON_HOSTNAME_CHARACTERS = /[^\w.\u00c0-\u02af\u0370-\u058f-]+/;
const EMAIL_ADDRESS = /^([\w.+-]+)%40[\w.-]+$/;
const HOSTNAME_MARKER = /^www\.|.\.(?:com|org|net|example|test)\b/;

/** Distinguishes "bank.de" from a user name such as "first.last". */
function isHostname(text: string): boolean {
  const { domain, isIcann, isPrivate, isIp } = parseDomain(text);
  return Boolean(isIp || (domain && (isIcann || isPrivate))) || HOSTNAME_MARKER.test(text);
}

/** Detects "https://bank.example@other.example", whose first host is only a user name. */
export function findUserinfoWarning(url: ParsedUrl, domain: string): UrlWarning | null {
  if (url.username === '' && url.password === '') {
    return null;
  }
  // The domain of an e-mail address that serves as the user name is no decoy.
  const username = url.username.replace(EMAIL_ADDRESS, '$1');
  const decoyHostname = decodePercentEncoding(`${username}:${url.password}`)
    .normalize('NFKC')
    .toLowerCase()
    .split(NON_HOSTNAME_CHARACTERS)
    .find(isHostname);
  if (decoyHostname === undefined || parseDomain(decoyHostname).domain === domain) {
    return null;
  }
  return { code: 'host_in_userinfo', severity: 'danger', decoyHostname, domain };
}
