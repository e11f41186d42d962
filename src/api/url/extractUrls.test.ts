import { extractUrls } from './extractUrls';
import { MAX_URL_LENGTH } from './normalizeUrl';

const LINK = 'https://share.example/a1';

describe('extractUrls', () => {
  describe.each([LINK, 'share.example/a1', 'https://share.example', 'share.example'])(
    '%s',
    (link) => {
      it.each([
        'Storm closes schools LINK',
        'See LINK.',
        'See LINK... then reply',
        'Is it LINK?',
        'LINK, and more',
        'LINK: the report',
        'LINK—the report',
        'Link:LINK',
        'Wait...LINK',
        'line\r\nLINK\r\nline',
        '-LINK',
        '(LINK)',
        '(see LINK!)',
        '[LINK]',
        '{LINK}',
        '<LINK>',
        '"LINK"',
        '"See LINK."',
        "'LINK'",
        '`LINK`',
        '“LINK”',
        '‘LINK’',
        '«LINK»',
        '**LINK**',
        '_LINK_,',
        '~~LINK~~',
        '[the report](LINK)',
        '[the report](LINK "Title")',
        '<a href="LINK"target="_blank">the report</a>',
        "<a href='LINK'>the report</a>",
        '&lt;LINK&gt;',
        '{"url":"LINK","name":"report"}',
        "['LINK','report']",
        '👉LINK👈',
        '➡️LINK✅',
        'See \u200bLINK\u200b now',
        'See \u202aLINK\u202c now',
        '请看LINK谢谢',
        'LINK，谢谢',
        'LINKをご覧ください。',
        '詳細は「LINK」です。',
        '链接：LINK（官网）',
        '링크는LINK에서',
        'ดูLINKครับ',
        'انظر LINK، شكرا',
      ])('is found in %j', (template) => {
        const expectedUrl = link.startsWith('https:') ? link : `https://${link}`;
        expect(extractUrls(template.replace('LINK', link))).toEqual([expectedUrl]);
      });
    },
  );

  it.each([
    'https://wiki.example/wiki/Mercury_(planet)',
    'https://wiki.example/wiki/Paris,_Texas',
    "https://wiki.example/wiki/Moore's_law",
    'https://maps.example/@52.5,13.4,15z',
    'https://a.example/compare/v1...v2',
    'https://a.example/watch?v=abc_',
    'https://a.example/?a[]=1&copy=2',
    'https://a.example/?step=1)&next=2',
    'https://a.example/?k={keyword}&c={{campaign.name}}',
    'https://a.example/?id=*|UNIQID|*',
    'https://a.example/?font=Lato|Roboto',
    'https://a.example/go?to=https://b.example/c',
    'https://archive.example/2020/https://b.example/c',
    'https://a.example/#/?q=(a:(b:(c:(d:(e:(f:1))))))',
    `https://a.example/?q=(${'a'.repeat(2000)})`,
    'http://localhost:3000/a',
    'http://192.0.2.1:8080/a',
    'http://[2001:db8::1]:8080/a',
    'https://my_shop.example.com/a',
    'https://a.example./path',
    'https://a.b.c.d.e.f.g.h.i.j.k.l.example/path',
  ])('keeps %s whole in a sentence', (link) => {
    expect(extractUrls(`Open (${link}), please.`)).toEqual([link]);
  });

  it.each([
    ['HTTPS://EXAMPLE.COM/Path', 'https://example.com/Path'],
    ['WWW.EXAMPLE.COM', 'https://www.example.com'],
    ['//example.com/a', 'https://example.com/a'],
    ['example.com:8080/a', 'https://example.com:8080/a'],
    ['localhost:3000', 'https://localhost:3000'],
    ['192.0.2.1/a', 'https://192.0.2.1/a'],
    ['_docs.example.com', 'https://_docs.example.com'],
    ['update.zip/setup', 'https://update.zip/setup'],
    ['bücher.de', 'https://xn--bcher-kva.de'],
    ['пример.рф', 'https://xn--e1afmkfd.xn--p1ai'],
    ['http://例え.テストです', 'http://xn--r8jz45g.xn--zckzah'],
    ['http://3221225985/a', 'http://192.0.2.1/a'],
    ['https://a.example/Bose–Einstein', 'https://a.example/Bose%E2%80%93Einstein'],
    ['https://a.example/2020年', 'https://a.example/2020%E5%B9%B4'],
    ['请看https://a.example/wiki/北京。', 'https://a.example/wiki/%E5%8C%97%E4%BA%AC'],
    ['詳細はhttps://a.example/から', 'https://a.example/'],
    ['詳細はhttps://a.example/news/をご覧ください', 'https://a.example/news/'],
    ['https://a.example/?a=1&amp;b=2', 'https://a.example/?a=1&b=2'],
    ['https://a.example/?c={{ campaign.name }}', 'https://a.example/?c={{%20campaign.name%20}}'],
    ['"https:\\/\\/a.example\\/b"', 'https://a.example/b'],
    ['hxxps://www.bank.com[.]evil[.]example/a', 'https://www.bank.com.evil.example/a'],
    ['hxxp[://]evil[.]example/a', 'http://evil.example/a'],
    ['hxxp[:]//evil[.]example[:]8080/a', 'http://evil.example:8080/a'],
    [`here${LINK}`, LINK],
    [`https://${LINK}`, LINK],
    [`MECARD:N:Name;URL:${LINK};TEL:1;;`, LINK],
    ['example.gov.py', 'https://example.gov.py'],
    [`it.${LINK}`, LINK],
    [`|Report|${LINK}|12|`, LINK],
  ])('converts %s in a sentence to %s', (link, expectedUrl) => {
    expect(extractUrls(`Open ${link} today`)).toEqual([expectedUrl]);
  });

  it.each([
    `<${LINK}|bank.example/sign in>`,
    `[https://bank.example](${LINK})`,
    `<a href="${LINK}">https://bank.example</a>`,
  ])('returns the target and not the label of %s', (text) => {
    expect(extractUrls(text)).toEqual([LINK]);
  });

  it.each([
    'https://bank.example@evil.example/',
    `https://bank.example${'a'.repeat(3000)}@evil.example/`,
    'https://bank.example:443@evil.example/',
    'https://bank.example@other.example@evil.example/',
    'https://bank.example(secure)@evil.example/',
    'https://bank.example∕login∕@evil.example/',
    'https://bank.example%2eevil.example/',
    'https://bank.example%2eevil%2eexample',
    'https://bank.example。evil.example/',
    'https://bank.example&#46;evil.example/',
    'https://bank.example\u200b.evil.example/',
    'https://bank.example_.evil.example/',
    'https://bank.example-.evil.example/',
    'https://bank.example的.evil.example/',
    'https://bank.example😀.evil.example/',
    'https://bank.example.ⓔⓥⓘⓛ.example/',
    'https://bank.example．evil．example',
    'https://bank.example"@evil.example/',
    'https://bank.example，@evil.example/',
    'bank.example@evil.example/login',
    `bank.example.${'a'.repeat(60)}.evil.example`,
  ])('does not end %s at the decoy host', (link) => {
    const hostnames = extractUrls(`Sign in at ${link} now`).map((url) => new URL(url).hostname);
    expect(hostnames).toEqual([expect.stringMatching(/(^|\.)evil\.example$/)]);
  });

  it.each([
    'https://wiki.example/wiki/2020年',
    'https://wiki.example/wiki/君の名は。',
    'https://wiki.example/wiki/Yahoo!',
    'https://wiki.example/wiki/Washington,_D.C.',
    'https://a.example/smile:)',
    'https://a.example/😀',
    'https://a.example/?q=<b>"b.com"</b>',
    'https://a.example/?urls=https://b.example,https://c.example',
  ])('does not cut %s if it is the whole text', (link) => {
    expect(extractUrls(` ${link}\n`)).toEqual([new URL(link).href]);
  });

  it.each([' ', '\n', ',', ';', '|', '、', '或', '<br>'])('splits two links at %j', (separator) => {
    const links = ['https://b.example/1', 'https://a.example/2'];
    expect(extractUrls(links.join(separator))).toEqual(links);
  });

  it.each([
    '',
    'hello',
    'Pi is 3.14, e.g. in version 1.2.3.4',
    'Read report.pdf, README.md and main.py:42 about Node.js/React',
    'Thanks.It works',
    'Meet at 5.pm',
    "Open https://bank.example'.evil.example/",
    'bitcoin:1A2b?label=example.com',
    'See /etc/nginx/example.com or C:\\sites\\example.com',
    'Write to name@example.com',
    'Write to first.name+news@mail.example.com.',
    'Follow @name.dev',
    'Use https://{tenant}.example.com',
    '你好。谢谢',
    'ftp://example.com/a',
    'Get ftp://files.example.com/?from=https://example.com',
    'mailto:name@example.com?body=https://example.com',
    'javascript:open("https://example.com")',
    'WIFI:T:WPA;S:Cafe example.com;P:secret;;',
  ])('finds no link in %j', (text) => {
    expect(extractUrls(text)).toEqual([]);
  });

  it('keeps the first of several spellings of one link', () => {
    expect(extractUrls('https://a.io https://a.io/ A.IO')).toEqual(['https://a.io']);
  });

  it('finds a link of the maximum length before a full stop', () => {
    const link = LINK.padEnd(MAX_URL_LENGTH, 'a');
    expect(extractUrls(`See (${link}).`)).toEqual([link]);
  });

  it.each([
    ['path', LINK.padEnd(MAX_URL_LENGTH + 1, 'a')],
    ['userinfo', `https://bank.example${'a'.repeat(20_000)}@evil.example/`],
    ['bracketed value', `${LINK}?q={${'a'.repeat(20_000)}}`],
    ['query before a nested link', `${LINK}?q=${'a,'.repeat(20_000)}&to=https://b.example`],
  ])('omits a link with an over-long %s instead of truncating it', (_part, link) => {
    expect(extractUrls(`See ${link} or https://c.example`)).toEqual(['https://c.example']);
  });
});
