import ipaddr from 'ipaddr.js';

// The URL parser has already rewritten every IPv4 notation as a dotted quad.
const IP_HOSTNAME = /^\[([\da-f:.]+)\]$|^(\d+\.\d+\.\d+\.\d+)$/;
const LOCAL_IP_RANGES = new Set([
  'unspecified',
  'loopback',
  'private',
  'carrierGradeNat',
  'linkLocal',
  'uniqueLocal',
  'deprecatedSiteLocal',
  'multicast',
  'broadcast',
]);
const LOCAL_SUFFIX =
  /(?:^|\.)(?:localhost|local|localdomain|internal|intranet|private|lan|home|corp|home\.arpa)$/;
// IPv4-mapped, IPv4-compatible and NAT64 addresses carry an IPv4 address in their last 4 bytes.
const IPV4_EMBEDDING_SUBNETS = ['::ffff:0:0/96', '::/96', '64:ff9b::/96'];

function isLocalIpAddress(ipAddress: string): boolean {
  const address = ipaddr.parse(ipAddress);
  const hasEmbeddedIpv4 =
    address.kind() === 'ipv6' &&
    IPV4_EMBEDDING_SUBNETS.some((subnet) => address.match(ipaddr.parseCIDR(subnet)));
  const target = hasEmbeddedIpv4 ? ipaddr.fromByteArray(address.toByteArray().slice(-4)) : address;
  return LOCAL_IP_RANGES.has(target.range());
}

/**
 * Whether a parsed URL's `hostname` names this device or its local network. No DNS query is made,
 * so a public name that resolves to a private address returns false.
 */
export function isLocalHostname(hostname: string): boolean {
  const labels = hostname.split('.').filter((label) => label !== '');
  const canonicalHostname = labels.join('.');
  const [, ipv6Address, ipv4Address] = IP_HOSTNAME.exec(canonicalHostname) ?? [];
  const ipAddress = ipv6Address ?? ipv4Address;
  if (ipAddress !== undefined && ipaddr.isValid(ipAddress)) {
    return isLocalIpAddress(ipAddress);
  }
  return labels.length <= 1 || LOCAL_SUFFIX.test(canonicalHostname);
}
