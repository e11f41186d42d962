import { isLocalHostname } from '../isLocalHostname';
import { parseDomain } from '../parseDomain';
import type { ParsedUrl } from '../parseUrl';
import { findBrandWarning } from './findBrandWarning';
import { findUserinfoWarning } from './findUserinfoWarning';
import type { UrlWarning } from './urlWarning';

const USUAL_PORTS = new Set(['', '80', '443']);

/** Checks the userinfo, host and port of `url`. These signs count at every hop of a chain. */
export function findAuthorityWarnings(url: ParsedUrl): UrlWarning[] {
  const { hostname, port } = url;
  const parsedDomain = parseDomain(hostname);
  const warnings = [findUserinfoWarning(url, parsedDomain.domain ?? hostname)];
  if (!isLocalHostname(hostname)) {
    warnings.push(
      parsedDomain.isIp
        ? { code: 'ip_address_host', severity: 'caution', ipAddress: hostname }
        : findBrandWarning(parsedDomain),
      USUAL_PORTS.has(port) ? null : { code: 'unusual_port', severity: 'info', port },
    );
  }
  return warnings.filter((warning) => warning !== null);
}
