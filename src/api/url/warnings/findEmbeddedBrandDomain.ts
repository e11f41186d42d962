import { BRAND_DOMAINS } from './brands';

// After a hyphen, a short name is more likely the end of another name: "radio-live.com".
const DOMAIN_START = /^|\.|-(?=[a-z\d]{5})/g;
// Only ".com" may end at a hyphen: "paypal.com-id.example" deceives, "zoom.us-east.example" does not.
const LEADING_DOMAIN = /^([^.]+)\.(com(?=-)|(?:(?:com?|ne|gov)\.[a-z]{2}|[a-z]+)(?=\.))/;
const COUNTRY_COMMERCIAL_SUFFIX = /^com?\.[a-z]{2}$/;

function findLeadingBrandDomain(text: string): string | null {
  const [, name = '', suffix = ''] = LEADING_DOMAIN.exec(text) ?? [];
  const suffixes = COUNTRY_COMMERCIAL_SUFFIX.test(suffix) ? [suffix, 'com'] : [suffix];
  const domains = suffixes.map((candidateSuffix) => `${name}.${candidateSuffix}`);
  return domains.find((domain) => BRAND_DOMAINS.has(domain)) ?? null;
}

/** Finds a brand's domain written inside another site's host, as in "paypal.com.other.example". */
export function findEmbeddedBrandDomain(
  hostname: string,
  domain: string,
  suffix: string,
): string | null {
  // The Public Suffix List lacks a few country suffixes, so "amazon.com.be" has the domain "com.be".
  const effectiveSuffix = COUNTRY_COMMERCIAL_SUFFIX.test(domain) ? domain : suffix;
  const hostnamePrefix = hostname.slice(0, -effectiveSuffix.length);
  for (const match of hostnamePrefix.matchAll(DOMAIN_START)) {
    const brandDomain = findLeadingBrandDomain(hostnamePrefix.slice(match.index + match[0].length));
    if (brandDomain !== null) {
      return brandDomain;
    }
  }
  return null;
}
