import { parseDomain, type ParsedDomain } from '../parseDomain';
import { MAX_HOSTNAME_LENGTH } from '../splitUrl';
import { BRAND_DOMAINS } from './brands';
import { findEmbeddedBrandDomain } from './findEmbeddedBrandDomain';
import { findMentionWarning } from './findMentionWarning';
import { parseLabel } from './parseLabel';
import type { UrlWarning } from './urlWarning';

// Their registrants are vetted, and library proxies there put other sites' hosts in a subdomain.
const RESTRICTED_SUFFIX = /^(?:edu|gov|mil|bank|(?:edu|gov|gob|gouv|go|ac|bank)\.[a-z]{2})$/;
const PROXY_SUFFIX = /\.(?:translate\.goog|cdn\.ampproject\.org)$/;

/** Google Translate and the AMP cache serve "my-shop.example" under the label "my--shop-example". */
function decodeProxiedHostname(hostname: string): string {
  return hostname
    .replace(PROXY_SUFFIX, '')
    .replace(/--?/g, (hyphens) => (hyphens === '-' ? '.' : '-'));
}

/** Returns the strongest sign that a host imitates a brand. Weaker signs would only repeat it. */
export function findBrandWarning(parsedDomain: ParsedDomain): UrlWarning | null {
  const { hostname, domain, publicSuffix: suffix, isPrivate } = parsedDomain;
  if (!hostname || !domain || !suffix || hostname.length > MAX_HOSTNAME_LENGTH) {
    return null;
  }
  if (PROXY_SUFFIX.test(hostname)) {
    return findBrandWarning(parseDomain(decodeProxiedHostname(hostname)));
  }
  if (BRAND_DOMAINS.has(domain) || RESTRICTED_SUFFIX.test(suffix)) {
    return null;
  }
  const brandDomain = findEmbeddedBrandDomain(hostname, domain, suffix);
  if (brandDomain !== null) {
    return { code: 'brand_as_subdomain', severity: 'danger', brandDomain, domain };
  }
  const labels = hostname
    .slice(0, -suffix.length - 1)
    .split('.')
    .map(parseLabel);
  const isPrivateSuffix = isPrivate === true;
  return findMentionWarning({ hostname, domain, suffix, isPrivateSuffix, labels });
}
