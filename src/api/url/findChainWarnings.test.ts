import { findChainWarnings } from './findChainWarnings';

const findCodes = (urls, response) =>
  findChainWarnings({ urls, ...response }).map(({ code }) => code);

describe('findChainWarnings', () => {
  it('reports a lookalike in the middle of the chain', () => {
    expect(
      findCodes(['https://s.example/a', 'https://paypa1.com/b', 'https://paypal.com/c']),
    ).toEqual(['swapped_characters']);
  });

  it('reports a sign that several hops share once', () => {
    expect(findCodes(['https://203.0.113.7/a', 'https://203.0.113.7/b'])).toEqual([
      'ip_address_host',
    ]);
  });

  it('keeps only the most severe sign that one domain imitates one brand', () => {
    expect(
      findCodes(['https://paypal-login.shop.example/a', 'https://paypal.com.shop.example/a']),
    ).toEqual(['brand_as_subdomain']);
  });

  it.each(['myapp://open/setup.exe', 'http://['])(
    'checks the hops before the target %s',
    (target) => {
      expect(findCodes(['https://paypa1.com/a', target])).toEqual(['swapped_characters']);
    },
  );

  it('returns no warning for an empty chain', () => {
    expect(findCodes([])).toEqual([]);
  });

  describe('encryption', () => {
    it('reports a downgrade from https to http without also reporting plain http', () => {
      expect(findChainWarnings({ urls: ['https://s.example/a', 'http://shop.example/b'] })).toEqual(
        [{ code: 'https_downgrade', severity: 'caution', hostname: 'shop.example' }],
      );
    });

    it('reports plain http once for a chain that never used https', () => {
      expect(findCodes(['http://s.example/a', 'http://shop.example/b'])).toEqual(['plain_http']);
    });

    it('ignores an http first hop that upgrades', () => {
      expect(findCodes(['http://shop.example/a', 'https://shop.example/a'])).toEqual([]);
    });

    it('ignores a downgrade that returns to https', () => {
      expect(
        findCodes(['https://s.example/a', 'http://shop.example/b', 'https://shop.example/b']),
      ).toEqual([]);
    });
  });

  describe('home page', () => {
    it.each([
      ['https://shop.example/products/42', 'https://shop.example/'],
      ['http://shop.example/sale', 'https://www.shop.example/en-us/'],
      ['https://shop.example/sale?utm_source=a', 'https://shop.example/index.html?utm_source=a'],
      ['https://old.example/2019/our-spring-sale', 'https://shop.example/'],
    ])('reports that %s ended on %s', (firstUrl, finalUrl) => {
      expect(findChainWarnings({ urls: [firstUrl, finalUrl] })).toMatchObject([
        { code: 'ended_on_home_page', severity: 'info' },
      ]);
    });

    it('reports a specific page behind a short link', () => {
      expect(
        findCodes(['https://s.example/a', 'https://shop.example/sale', 'https://shop.example/']),
      ).toEqual(['ended_on_home_page']);
    });

    it.each([
      ['a short link', 'https://s.example/3xYz', 'https://shop.example/'],
      ['a named short link', 'https://s.example/our-new-shop', 'https://shop.example/'],
      ["the site's own short link", 'https://go.shop.example/3xYz', 'https://shop.example/'],
      ['a click tracker', 'https://mail.example/ls/click?upn=1', 'https://shop.example/'],
      ['a referral link', 'https://shop.example/r/3xYz', 'https://shop.example/'],
      ['an index document', 'https://shop.example/index.php', 'https://shop.example/'],
      ['a page selected by the query', 'https://shop.example/sale', 'https://shop.example/?p=42'],
      [
        'a page selected by the fragment',
        'https://shop.example/sale',
        'https://shop.example/#/sale',
      ],
    ])('ignores %s', (_description, firstUrl, finalUrl) => {
      expect(findCodes([firstUrl, finalUrl])).toEqual([]);
    });
  });

  describe('downloads', () => {
    it('detects a program by its content type', () => {
      const download = { contentType: 'application/x-msdownload', fileName: null };
      expect(findCodes(['https://shop.example/get'], { download })).toEqual(['program_download']);
    });

    it('prefers the file name in the response to the one in the path', () => {
      const download = { contentType: 'application/octet-stream', fileName: 'app.apk' };
      expect(findChainWarnings({ urls: ['https://shop.example/get.exe'], download })).toEqual([
        { code: 'program_download', severity: 'caution', fileName: 'app.apk' },
      ]);
    });

    it('ignores a document served from a program-like path', () => {
      const download = { contentType: 'application/pdf', fileName: 'report.pdf' };
      expect(findCodes(['https://shop.example/cgi.exe'], { download })).toEqual([]);
    });

    it('ignores a web page served from a program-like path', () => {
      expect(findCodes(['https://shop.example/wiki/Cmd.exe'], { isWebPage: true })).toEqual([]);
    });

    it('ignores a program-like path that redirected elsewhere', () => {
      expect(findCodes(['https://shop.example/setup.exe', 'https://shop.example/gone'])).toEqual(
        [],
      );
    });
  });
});
