import { parse } from 'tldts';

export type ParsedDomain = ReturnType<typeof parse>;

/**
 * Splits a parsed URL's `hostname` by the Public Suffix List. Private suffixes count, so that
 * "docs.github.io" and "shop.github.io" are different registrable domains.
 */
export function parseDomain(hostname: string): ParsedDomain {
  // Browsers load hosts that tldts considers invalid, such as a label that ends with a hyphen.
  return parse(hostname, { allowPrivateDomains: true, validateHostname: false });
}

/** Returns `hostname` itself if it is an IP address or a dotless name. */
export function getRegistrableDomain(hostname: string): string {
  return parseDomain(hostname).domain ?? hostname;
}
