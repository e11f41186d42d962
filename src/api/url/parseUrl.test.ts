import fc from 'fast-check';
import { URL } from 'whatwg-url-minimum';
import { parseHttpUrl, parseUrl } from './parseUrl';

describe('parseUrl', () => {
  it.each([
    ['https://BÜCHER.de/a', 'https://xn--bcher-kva.de/a'],
    ['https://b%C3%BCcher.de:8443/', 'https://xn--bcher-kva.de:8443/'],
    ['https://faß.de/', 'https://xn--fa-hia.de/'],
    ['https://１２７.１/', 'https://127.0.0.1/'],
  ])('maps the host of %s with IDNA', (input, expectedUrl) => {
    expect(parseUrl(input).href).toBe(expectedUrl);
  });

  it.each(['https://a.io／b.io', 'https://a.io＠b.io', 'https://\u00ad/', 'https://a.９９９/'])(
    'rejects %s, whose host is invalid after IDNA mapping',
    (input) => {
      expect(parseUrl(input)).toBeNull();
    },
  );

  it('rejects an international host that is too long for DNS', () => {
    expect(parseUrl(`https://${'ü'.repeat(300)}.example/`)).toBeNull();
  });

  it('gives the components of the underlying parser for any ASCII URL', () => {
    const getComponents = (url) =>
      url && [url.href, url.origin, url.host, url.port, url.pathname, url.search, url.hash];
    const hosts = fc.constantFrom('a.example', 'a_b.c-d.example', 'A.example', 'a.0x1', '1.2');
    const suffixes = fc.string({
      unit: fc.oneof(
        fc.constantFrom('/', '/', '?', '#', '.', '%2e', 'a'),
        fc.string({ maxLength: 1 }),
      ),
    });
    const property = fc.property(hosts, suffixes, (host, suffix) => {
      const input = `https://${host}${suffix}`;
      const expectedUrl = URL.parse(input);
      fc.pre(!/[^ -~]/.test(expectedUrl?.hostname ?? ''));
      expect(getComponents(parseUrl(input))).toEqual(getComponents(expectedUrl));
    });
    fc.assert(property, { seed: 1, numRuns: 3000 });
  });

  it('resolves a relative reference against the base URL', () => {
    expect(parseUrl('../c', 'https://a.example/a/b/').href).toBe('https://a.example/a/c');
  });
});

describe('parseHttpUrl', () => {
  it('rejects a valid URL with another scheme', () => {
    expect(parseHttpUrl('mailto:name@example.com')).toBeNull();
  });
});
