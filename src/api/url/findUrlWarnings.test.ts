import fc from 'fast-check';
import { findUrlWarnings } from './findUrlWarnings';

const findCodes = (url) => findUrlWarnings(url).map(({ code }) => code);

describe('findUrlWarnings', () => {
  describe('confusable letters', () => {
    it('reports the punycode of the host', () => {
      expect(findUrlWarnings('https://p\u0430ypal.com/')).toEqual([
        {
          code: 'confusable_letters',
          severity: 'danger',
          brandDomain: 'paypal.com',
          domain: 'xn--pypal-4ve.com',
          punycodeHostname: 'xn--pypal-4ve.com',
        },
      ]);
    });

    it.each([
      ['a name written wholly in Cyrillic', '\u0430\u0440\u0440\u04cf\u0435.com'],
      ['a name given in punycode', 'xn--80ak6aa92e.com'],
      ['Cyrillic letters that resemble capitals', '\u0442i\u043a\u0442o\u043a.com'],
      ['Greek letters', 'g\u03bf\u03bfgle.com'],
      ['accents', 'ámazön.com'],
      ['a dotless i', 'netflıx.com'],
      ['a three-letter name', 'u\u0440s.com'],
      ['a subdomain', 'p\u0430ypal.shop.example'],
      ['a name joined to a keyword', 'p\u0430ypal-login.com'],
    ])('detects %s', (_description, hostname) => {
      expect(findCodes(`https://${hostname}`)).toEqual(['confusable_letters']);
    });
  });

  describe('swapped characters', () => {
    it('reports the spelling', () => {
      expect(findUrlWarnings('https://www.paypa1.com/')).toEqual([
        {
          code: 'swapped_characters',
          severity: 'danger',
          brandDomain: 'paypal.com',
          domain: 'paypa1.com',
          spelling: 'paypa1',
        },
      ]);
    });

    it.each([
      'g00gle.com',
      'n3tfl1x.com',
      'rnicrosoft.com',
      'vvhatsapp.com',
      'paypaI.com',
      'lnstagram.com',
      'dh1.com',
      'z00m.us',
      'zoorn.us',
      'face600k.com',
      'annazon.com',
      'amaz0n-deals.com',
      'paypa1login.com',
      'we11s-fargo.com',
      'up5-tracking.com',
      'faceb00k.github.io',
      'www-paypa1-com.translate.goog',
    ])('detects %s', (hostname) => {
      expect(findCodes(`https://${hostname}`)).toEqual(['swapped_characters']);
    });
  });

  describe("a brand's domain as a subdomain", () => {
    it('reports the real site', () => {
      expect(findUrlWarnings('https://paypal.com.account-check.example/')).toEqual([
        {
          code: 'brand_as_subdomain',
          severity: 'danger',
          brandDomain: 'paypal.com',
          domain: 'account-check.example',
        },
      ]);
    });

    it.each([
      'www.paypal.com.a.b.shop.example',
      'paypal.com-id7.example',
      'my-paypal.com.shop.example',
      'amazon.de.shop.example',
      'netflix.co.uk.shop.example',
      'hmrc.gov.uk.shop.example',
      'x.com.shop.example',
      'paypal.com.s3.amazonaws.com',
      'paypal.com.shop.example.',
    ])('detects %s', (hostname) => {
      expect(findCodes(`https://${hostname}`)).toEqual(['brand_as_subdomain']);
    });
  });

  describe('a host name before "@"', () => {
    it('reports the decoy and the real site', () => {
      expect(findUrlWarnings('https://paypal.com@www.shop.example/')).toEqual([
        {
          code: 'host_in_userinfo',
          severity: 'danger',
          decoyHostname: 'paypal.com',
          domain: 'shop.example',
        },
      ]);
    });

    it.each([
      'www.smallbank.de:443',
      'bank.example',
      'paypal.com%2Fsignin',
      'paypal%2Ecom',
      'github.com\u2215archive\u2215',
      'p\u0430ypal.com',
      'paypal\u2024com',
      '\uff50aypal.\uff43om',
      'login:paypal.com',
    ])('detects the userinfo %s', (userinfo) => {
      expect(findCodes(`https://${userinfo}@shop.example`)).toEqual(['host_in_userinfo']);
    });

    it.each([
      ['before', `${'%E2%80%8B'.repeat(400)}paypal.com`],
      ['after', `paypal.com:${'@'.repeat(4000)}`],
    ])('finds a decoy with padding %s it', (_position, userinfo) => {
      expect(findUrlWarnings(`https://${userinfo}@shop.example`)).toMatchObject([
        { decoyHostname: 'paypal.com', domain: 'shop.example' },
      ]);
    });

    it.each(['user:secret', 'first.last', 'name%40mail.com:secret', 'www.shop.example'])(
      'ignores the userinfo %s',
      (userinfo) => {
        expect(findCodes(`https://${userinfo}@shop.example`)).toEqual([]);
      },
    );
  });

  describe('typos', () => {
    it.each([
      ['an omitted letter', 'paypl.com'],
      ['a doubled letter', 'paypall.com'],
      ['a replaced first letter', 'oaypal.com'],
      ['transposed letters', 'payapl.com'],
      ['an added hyphen', 'pay-pal.com'],
    ])('detects %s', (_description, domain) => {
      expect(findUrlWarnings(`https://${domain}`)).toEqual([
        { code: 'brand_typo', severity: 'caution', brandDomain: 'paypal.com', domain },
      ]);
    });
  });

  describe('a brand joined to a keyword', () => {
    it('reports the keyword', () => {
      expect(findUrlWarnings('https://paypal-login.com')).toEqual([
        {
          code: 'brand_with_keyword',
          severity: 'caution',
          brandDomain: 'paypal.com',
          domain: 'paypal-login.com',
          keyword: 'login',
        },
      ]);
    });

    it.each([
      'securepaypal.com',
      'mypaypalverify24.com',
      'wells-fargo-sign-in.com',
      'usbanklogin.com',
      'apple-support.com',
      'dhl-parcel-x7.com',
      'steam-login.com',
      'paypall-login.com',
      'wwwpaypal.com',
      'paypal.account-check.example',
      'netflix-verify.web.app',
      'github-login.github.io',
      'microsoft-login.weebly.com',
      'login.paypal.dyndns.org',
      'royal-mail-redelivery-fee.com',
      'bank-of-america-sign-in-x7.com',
      'googledrive-login.com',
    ])('detects %s', (hostname) => {
      expect(findCodes(`https://${hostname}`)).toEqual(['brand_with_keyword']);
    });
  });

  describe('a brand on a throwaway suffix', () => {
    it.each([
      ['paypal.tk', 'tk'],
      ['paypal.x7.top', 'top'],
      ['paypal.web.app', 'web.app'],
    ])('reports the suffix of %s', (hostname, suffix) => {
      expect(findUrlWarnings(`https://${hostname}`)).toMatchObject([
        { code: 'brand_on_throwaway_suffix', severity: 'caution', suffix },
      ]);
    });
  });

  describe('legitimate hosts', () => {
    it.each([
      ["a brand's sign-in host", 'login.paypal.com'],
      ['an unlisted country domain', 'signin.amazon.nl'],
      ['a two-label country suffix', 'www.google.com.br'],
      ['a country suffix outside the Public Suffix List', 'www.amazon.com.be'],
      ['a hyphenated name on a country suffix', 'credit-agricole.pl'],
      ["a brand's other domain", 'login.microsoftonline.com'],
      ["a brand's unlisted other domain", 'www.youtube-nocookie.com'],
      ["a brand's code hosting account", 'microsoft.github.io'],
      ['a brand one letter from another', 'paypay.ne.jp'],
      ['a word that contains a brand', 'pineapple.com'],
      ['a word that contains a brand, with a keyword', 'purchase-login.com'],
      ['a word one letter from a brand', 'finance.com'],
      ['a generic brand name with a service word', 'visa-service.de'],
      ['a near miss of a short name', 'ebey.com'],
      ['an abbreviation that resembles a short name', 'dhi.com'],
      ['a code that resembles a short name', 'a01.com'],
      ['a word that resembles a short name', 'annex.com'],
      ['a numbered server', 'up5.cdn.example'],
      ['a number that spells a brand in digits', '900913.example'],
      ['a region label', 'zoom.us-east.example'],
      ['a forum about a brand', 'apple.stackexchange.com'],
      ['a near miss beside a sign-in label', 'login.vcloud.shop.example'],
      ['a library proxy', 'scholar.google.com.proxy.college.edu'],
      ["a translation of a brand's site", 'www-paypal-com.translate.goog'],
      ["the AMP cache of a brand's site", 'news-yahoo-com.cdn.ampproject.org'],
      ['a German name', 'bücher.de'],
      ['a Russian name', 'пример.рф'],
      ['a Japanese name', '例え.jp'],
      ['the name of an object property', 'constructor.com'],
    ])('returns no warning for %s', (_description, hostname) => {
      expect(findUrlWarnings(`https://${hostname}`)).toEqual([]);
    });

    it('ignores a brand in the path and query', () => {
      expect(findUrlWarnings('https://news.example/paypal.com/login?a=b@paypa1.com')).toEqual([]);
    });
  });

  describe('IP addresses', () => {
    it.each(['203.0.113.7', '3405803783', '0xcb007107', '0313.0.0161.07', '203.0.28935'])(
      'reports %s as a dotted quad',
      (host) => {
        expect(findUrlWarnings(`https://${host}/`)).toEqual([
          { code: 'ip_address_host', severity: 'caution', ipAddress: '203.0.113.7' },
        ]);
      },
    );

    it('detects an IPv6 address', () => {
      expect(findCodes('https://[2001:db8::1]/')).toEqual(['ip_address_host']);
    });

    it.each(['http://192.168.0.1/', 'http://localhost:3000/'])(
      'returns no warning for %s',
      (url) => {
        expect(findUrlWarnings(url)).toEqual([]);
      },
    );
  });

  describe('programs', () => {
    it('finds the file name at the end of a long path', () => {
      expect(findUrlWarnings(`https://shop.example/${'a/'.repeat(2000)}setup.exe`)).toMatchObject([
        { fileName: 'setup.exe' },
      ]);
    });

    it.each([
      ['/files/Setup.EXE?v=2', 'Setup.EXE'],
      ['/my%20app.apk', 'my app.apk'],
      ['/invoice.pdf%2Escr', 'invoice.pdf.scr'],
      ['/photo%E2%80%AEgpj.exe', 'photogpj.exe'],
    ])('reports the file name in %s', (path, fileName) => {
      expect(findUrlWarnings(`https://shop.example${path}`)).toEqual([
        { code: 'program_download', severity: 'caution', fileName },
      ]);
    });

    it.each(['/report.pdf', '/setup.exe/reviews', '/search?q=setup.exe', '/whois/example.com'])(
      'ignores %s',
      (path) => {
        expect(findUrlWarnings(`https://shop.example${path}`)).toEqual([]);
      },
    );
  });

  it('reports plain http', () => {
    expect(findUrlWarnings('http://shop.example')).toEqual([
      { code: 'plain_http', severity: 'info', hostname: 'shop.example' },
    ]);
  });

  it('reports an unusual port', () => {
    expect(findUrlWarnings('https://shop.example:8081')).toEqual([
      { code: 'unusual_port', severity: 'info', port: '8081' },
    ]);
  });

  it('lists the most severe warning first', () => {
    const warnings = findUrlWarnings('http://paypa1.com:8081/setup.exe');
    expect(warnings.map(({ severity }) => severity)).toEqual(['danger', 'caution', 'info', 'info']);
  });

  it.each(['PAYPA1.com', '\u200b https://paypa1.com \n', 'paypa1.com:443/'])(
    'treats the typed link %j like the normalized one',
    (link) => {
      expect(findUrlWarnings(link)).toEqual(findUrlWarnings('https://paypa1.com/'));
    },
  );

  it.each(['', 'not a link', 'mailto:a@paypa1.com', 'https://'])(
    'returns no warning for %j',
    (text) => {
      expect(findUrlWarnings(text)).toEqual([]);
    },
  );

  it('returns a list for any text', () => {
    const fragments = fc.constantFrom('paypal', 'login', 'xn--', 'com', '\ud800', ...'.-_@:%/[]1é');
    const links = fc.string({
      unit: fc.oneof(fragments, fc.string({ unit: 'binary', maxLength: 1 })),
    });
    fc.assert(
      fc.property(links, (link) => {
        expect(findUrlWarnings(`https://${link}.com`)).toBeInstanceOf(Array);
      }),
      { seed: 1, numRuns: 1000 },
    );
  });
});
