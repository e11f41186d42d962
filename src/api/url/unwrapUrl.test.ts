import fc from 'fast-check';
import { unwrapOneLayer, unwrapUrl } from './unwrapUrl';

const TARGET = 'https://shop.example/caf%C3%A9?size=9&note=a+b#reviews';
const ENCODED = encodeURIComponent(TARGET);

const wrapWithGoogle = (url) => `https://www.google.com/url?q=${encodeURIComponent(url)}`;
const encodeBase64Url = (text) => Buffer.from(text).toString('base64url');
const wrapWithProofpointV3 = (template, replacedText) =>
  `https://urldefense.com/v3/__${template}__;${encodeBase64Url(replacedText)}!!Org!Signature$`;

describe('unwrapOneLayer', () => {
  it.each([
    ['Outlook Safe Links', `https://eur03.safelinks.protection.outlook.com/?url=${ENCODED}&data=1`],
    [
      'Teams Safe Links',
      `https://statics.teams.cdn.office.net/evergreen-assets/safelinks/1/a.html?url=${ENCODED}`,
    ],
    ['Proofpoint', `https://urldefense.proofpoint.com/v1/url?u=${ENCODED}&k=1`],
    ['Barracuda', `https://linkprotect.cudasvc.com/url?a=${ENCODED}&c=E`],
    ['Cisco Secure Email', `https://secure-web.cisco.com/1aB-c/${ENCODED}`],
    ['Trend Micro', `https://smex-ctp.trendmicro.com:443/wis/clicktime/v1/query?url=${ENCODED}`],
    ['Google', `https://www.google.com.br/url?sa=t&url=${ENCODED}`],
    ['Google Ads', `https://www.googleadservices.com/pagead/aclk?sa=L&adurl=${ENCODED}`],
    ['Google Ads', `https://ad.doubleclick.net/searchads/link/click?ds_dest_url=${ENCODED}`],
    ['Bing', `https://www.bing.com/ck/a?!&&p=1&u=a1${encodeBase64Url(TARGET)}&ntb=1`],
    ['DuckDuckGo', `https://duckduckgo.com/l/?uddg=${ENCODED}&rut=1`],
    ['Yahoo', `https://r.search.yahoo.com/_ylt=A/RV=2/RU=${ENCODED}/RK=2/RS=b`],
    ['Facebook', `https://l.facebook.com/l.php?u=${ENCODED}&h=1`],
    ['Messenger', `https://l.messenger.com/l.php?u=${ENCODED}`],
    ['Instagram', `https://l.instagram.com/?u=${ENCODED}&e=1`],
    ['Threads', `https://l.threads.net/?u=${ENCODED}`],
    ['WhatsApp', `https://l.wl.co/l?u=${ENCODED}`],
    ['YouTube', `https://www.youtube.com/redirect?event=comments&q=${ENCODED}`],
    ['LinkedIn', `https://www.linkedin.com/safety/go?url=${ENCODED}`],
    ['LinkedIn', `https://www.linkedin.com/redir/redirect?url=${ENCODED}`],
    ['Reddit', `https://out.reddit.com/t3_abc?url=${ENCODED}`],
    ['Slack', `https://slack-redir.net/link?url=${ENCODED}`],
    ['Steam', `https://steamcommunity.com/linkfilter/?u=${ENCODED}`],
    ['TikTok', `https://www.tiktok.com/link/v2?aid=1&target=${ENCODED}`],
    ['Tumblr', `https://t.umblr.com/redirect?z=${ENCODED}`],
    ['VK', `https://vk.com/away.php?to=${ENCODED}`],
    ['Medium', `https://medium.com/r/?url=${ENCODED}`],
    ['SoundCloud', `https://gate.sc?url=${ENCODED}`],
    ['Rakuten Advertising', `https://click.linksynergy.com/deeplink?id=1&murl=${ENCODED}`],
    ['Skimlinks', `https://go.skimresources.com/?id=1&url=${ENCODED}`],
    ['Sovrn', `https://redirect.viglink.com/?key=1&u=${ENCODED}`],
    ['Awin', `https://www.awin1.com/cread.php?awinmid=1&ued=${ENCODED}`],
    ['CJ Affiliate', `https://www.tkqlhce.com/click-1-2?url=${ENCODED}`],
    ['Impact', `https://brand.sjv.io/c/1/2/3?u=${ENCODED}`],
    ['ShareASale', `https://shareasale.com/r.cfm?b=1&u=2&urllink=${ENCODED}`],
    ['Partnerize', `https://prf.hn/click/camref:1/destination:${ENCODED}`],
    ['Tradedoubler', `https://clk.tradedoubler.com/click?p=1&url=${ENCODED}`],
    ['Admitad', `https://ad.admitad.com/g/1/?ulp=${ENCODED}`],
    ['Webgains', `https://track.webgains.com/click.html?wgtarget=${ENCODED}`],
    ['AvantLink', `https://www.avantlink.com/click.php?url=${ENCODED}`],
    ['eBay Partner Network', `https://rover.ebay.com/rover/1/2/1?mpre=${ENCODED}`],
  ])('decodes %s: %s', (wrapperName, url) => {
    expect(unwrapOneLayer(url)).toEqual({ url: TARGET, wrapperName });
  });

  it.each([
    ['an upper-case host', `HTTPS://WWW.GOOGLE.COM/url?q=${ENCODED}`],
    ['a trailing dot in the host', `https://www.google.com./url?q=${ENCODED}`],
    ['no scheme', `www.google.com/url?q=${ENCODED}`],
    ['&amp; between parameters', `https://www.google.com/url?sa=t&amp;q=${ENCODED}&amp;usg=1`],
    ['a URL as search terms', `https://www.google.com/url?q=https://a.example&url=${ENCODED}`],
  ])('decodes a wrapper with %s', (_description, url) => {
    expect(unwrapOneLayer(url)?.url).toBe(TARGET);
  });

  it.each([
    'https://www.google.com.example.org/url',
    'https://www.google.com@example.org/url',
    'https://example.org\\@www.google.com/url',
    'https://example.org/www.google.com/url',
    'https://notgoogle.com/url',
    'https://www.google.com.de/url',
    'https://sites.google.com/url',
    'https://www.google.com/search',
    'https://notsafelinks.protection.outlook.com/',
    'ftp://www.google.com/url',
    'https://constructor/url',
  ])('does not treat %s as a wrapper', (base) => {
    expect(unwrapOneLayer(`${base}?url=${ENCODED}`)).toBeNull();
  });

  it.each([
    'javascript:alert(1)',
    'file:///a',
    '//a.example',
    '/search',
    'https://',
    'https://a b/',
    '',
    ENCODED,
  ])('rejects the target "%s"', (target) => {
    expect(unwrapOneLayer(wrapWithGoogle(target))).toBeNull();
  });

  it('adds https to a YouTube target that has no scheme', () => {
    const url = 'https://www.youtube.com/redirect?q=shop.example%2Fsale';
    expect(unwrapOneLayer(url)?.url).toBe('https://shop.example/sale');
  });

  it.each([
    ['https://www.google.de/amp/s/news.example/a%20b?p=2#c', 'https://news.example/a%20b?p=2#c'],
    ['https://www.google.com/amp/news.example/a', 'http://news.example/a'],
    ['https://news-example.cdn.ampproject.org/c/s/news.example/a', 'https://news.example/a'],
  ])('decodes the AMP link %s', (url, expected) => {
    expect(unwrapOneLayer(url)?.url).toBe(expected);
  });

  it('rejects an AMP path that names no host', () => {
    expect(unwrapOneLayer('https://www.google.com/amp/about')).toBeNull();
  });

  it('decodes Proofpoint v2', () => {
    const url = 'https://urldefense.com/v2/url?u=https-3A__a.example_x-2Dy-5Fz-3Fq-3D-2520&d=1';
    expect(unwrapOneLayer(url)?.url).toBe('https://a.example/x-y_z?q=%20');
  });

  it.each([
    ['no placeholder', 'https://a.example/?x=1', '', 'https://a.example/?x=1'],
    ['single placeholders', 'https://a.example/?q=a*b*c', '+#', 'https://a.example/?q=a+b#c'],
    [
      'a run counted in UTF-8 bytes',
      'https://a.example/**E/*',
      '東京*',
      'https://a.example/東京/*',
    ],
    [
      'a character that spans two runs',
      'https://a.example/**_**B',
      'ж'.repeat(34),
      `https://a.example/${'ж'.repeat(34)}`,
    ],
    ['a collapsed "//"', 'https:/a.example/', '', 'https://a.example/'],
  ])('decodes Proofpoint v3 with %s', (_description, template, replacedText, expected) => {
    expect(unwrapOneLayer(wrapWithProofpointV3(template, replacedText))?.url).toBe(expected);
  });

  it('decodes Proofpoint v3 with percent-encoded delimiters', () => {
    const url = wrapWithProofpointV3('https://a.example/*top', '#')
      .replace(';', '%3B')
      .replaceAll('!', '%21');
    expect(unwrapOneLayer(url)?.url).toBe('https://a.example/#top');
  });

  it('rejects Proofpoint v3 with fewer bytes than placeholders', () => {
    expect(unwrapOneLayer(wrapWithProofpointV3('https://a.example/**C', '#'))).toBeNull();
  });
});

describe('unwrapUrl', () => {
  it('returns a link that is not wrapped unchanged', () => {
    expect(unwrapUrl(TARGET)).toEqual({ url: TARGET, wrapperNames: [] });
  });

  it('names nested wrappers from the outermost', () => {
    const url = `https://l.facebook.com/l.php?u=${encodeURIComponent(wrapWithGoogle(TARGET))}`;
    expect(unwrapUrl(url)).toEqual({ url: TARGET, wrapperNames: ['Facebook', 'Google'] });
  });

  it('neither normalizes nor cleans the target', () => {
    const target = 'https://Shop.Example?utm_source=mail';
    expect(unwrapUrl(wrapWithGoogle(target)).url).toBe(target);
  });

  it('stops after ten layers', () => {
    const url = Array.from({ length: 11 }).reduce(wrapWithGoogle, TARGET);
    expect(unwrapUrl(url).url).toBe(wrapWithGoogle(TARGET));
  });

  it('returns an http or https URL for any payload', () => {
    const prefix = fc.constantFrom(
      'https://www.google.com/url?q=',
      'https://www.google.com/amp/',
      'https://www.bing.com/ck/a?u=a1',
      'https://urldefense.com/v2/url?u=',
      'https://urldefense.com/v3/__',
    );
    const unit = fc.constantFrom('https://a.io/', 'data:', '__;', '%FF', '\ud800', ...'*!_-%&#A3/');
    fc.assert(
      fc.property(prefix, fc.string({ unit, maxLength: 20 }), (wrapperPrefix, payload) => {
        expect(unwrapUrl(wrapperPrefix + payload).url).toMatch(/^https?:\/\//);
      }),
      { seed: 1, numRuns: 1000 },
    );
  });
});
