import { isLocalHostname } from '../isLocalHostname';
import type { ParsedUrl } from '../parseUrl';
import type { UrlWarning } from './urlWarning';

/** Only `finalUrl` has to be encrypted: an http link that upgrades to https is routine. */
export function findEncryptionWarning(
  finalUrl: ParsedUrl,
  earlierUrls: ParsedUrl[],
): UrlWarning | null {
  const { protocol, hostname } = finalUrl;
  if (protocol !== 'http:' || isLocalHostname(hostname)) {
    return null;
  }
  return earlierUrls.some((url) => url.protocol === 'https:')
    ? { code: 'https_downgrade', severity: 'caution', hostname }
    : { code: 'plain_http', severity: 'info', hostname };
}
