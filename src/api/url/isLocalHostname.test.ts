import fc from 'fast-check';
import { isLocalHostname } from './isLocalHostname';
import { parseUrl } from './parseUrl';

const isLocalAfterParsing = (host) => isLocalHostname(parseUrl(`http://${host}/`).hostname);

describe('isLocalHostname', () => {
  it.each([
    ['localhost', 'localhost'],
    ['a subdomain of localhost', 'app.localhost'],
    ['a name with a trailing dot', 'localhost.'],
    ['a dotless name', 'router'],
    ['a multicast DNS name', 'printer.local.'],
    ['an internal name', 'wiki.team.internal'],
    ['a LAN name', 'nas.lan'],
    ['a home network name', 'tv.home.arpa'],
    ['a loopback address', '127.8.9.10'],
    ['a loopback address in decimal notation', '2130706433'],
    ['a loopback address in hexadecimal notation', '0x7f.1'],
    ['the unspecified address', '0.0.0.0'],
    ['a 10/8 address', '10.1.2.3'],
    ['the last 172.16/12 address', '172.31.255.255'],
    ['a 192.168/16 address', '192.168.0.1'],
    ['a carrier-grade NAT address', '100.64.0.1'],
    ['a link-local address', '169.254.10.20'],
    ['the IPv6 loopback address', '[::1]'],
    ['the unspecified IPv6 address', '[::]'],
    ['a unique local address', '[fd12:3456::1]'],
    ['a link-local IPv6 address', '[fe80::1]'],
    ['an IPv4-mapped private address', '[::ffff:192.168.0.1]'],
    ['a private address behind NAT64', '[64:ff9b::10.0.0.1]'],
  ])('is true for %s', (_description, host) => {
    expect(isLocalAfterParsing(host)).toBe(true);
  });

  it.each([
    ['a public name', 'example.org'],
    ['a public name with a trailing dot', 'example.org.'],
    ['the example suffix', 'shop.example'],
    ['the test suffix', 'shop.test'],
    ['localhost as a subdomain', 'localhost.example.org'],
    ['a private address as a subdomain', '10.0.0.1.example.org'],
    ['a suffix that only ends like a local one', 'shop.milan'],
    ['the first address after 172.16/12', '172.32.0.0'],
    ['a documentation address', '203.0.113.7'],
    ['a documentation IPv6 address', '[2001:db8::1]'],
    ['an IPv4-mapped public address', '[::ffff:203.0.113.7]'],
  ])('is false for %s', (_description, host) => {
    expect(isLocalAfterParsing(host)).toBe(false);
  });

  it('returns a boolean for any text', () => {
    const hostnames = fc.string({ unit: fc.constantFrom(...'[]:.0129af') });
    fc.assert(
      fc.property(hostnames, (hostname) => {
        expect(typeof isLocalHostname(hostname)).toBe('boolean');
      }),
      { seed: 1 },
    );
  });
});
