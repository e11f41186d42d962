import fc from 'fast-check';
import { analyzeHtml, PAGE_CONTENT } from '../../../../test/analyzeRoutes';

const LONG_BODY = `<body>${PAGE_CONTENT.repeat(200)}`;

const createMeta = (name, content) => `<meta name="${name}" content="${content}">`;
const createLinkedData = (data) =>
  `<script type="application/ld+json">${JSON.stringify(data)}</script>`;

describe('the title', () => {
  it.each([
    ['og:title over <title>', '<title>Shop</title><meta property="og:title" content="Sale">'],
    ['og:title under name=', `<title>Shop</title>${createMeta('OG:Title', 'Sale')}`],
    [
      'og:title after a long body',
      `<title>Shop</title>${LONG_BODY}${createMeta('og&#x3A;title', 'Sale')}`,
    ],
    [
      'the first non-empty og:title',
      [' ', 'Sale', 'Shop'].map((text) => createMeta('og:title', text)).join(''),
    ],
    ['the first <title>', '<title>Sale</title><title>Shop</title>'],
    ['a <title> after a long body', `${LONG_BODY}<title>Sale</title>`],
    ["<title> over an SVG's", '<svg><title>Icon</title></svg><title>Sale</title>'],
    [
      '<title> over a tag in a late script',
      `<title>Sale</title>${LONG_BODY}<script>${LONG_BODY}${createMeta('og:title', 'Shop')}</script>`,
    ],
  ])('is taken from %s', async (_name, html) => {
    expect((await analyzeHtml(html)).title).toBe('Sale');
  });

  it.each([
    ['has its references decoded once', 'Q&amp;A &amp;lt; &#x1F600;', 'Q&A &lt; 😀'],
    ['has its whitespace collapsed', '\n  Spring&nbsp;\tSale ', 'Spring Sale'],
    ['loses control and override characters', 'a\u0007b\u202ec\u009fd', 'abcd'],
    ['keeps the joiners that spelling needs', 'می\u200cخواهم', 'می\u200cخواهم'],
    ['keeps direction marks', 'שלום!\u200f', 'שלום!\u200f'],
    ['is cut to 300 characters', 'a'.repeat(400), 'a'.repeat(300)],
    ['is not cut inside a surrogate pair', `${'a'.repeat(299)}😀`, 'a'.repeat(299)],
    ['is null if it is blank', ' ', null],
  ])('%s', async (_name, text, expectedTitle) => {
    expect((await analyzeHtml(`<title>${text}</title>`)).title).toBe(expectedTitle);
  });
});

describe('the description', () => {
  it('is taken from og:description over the description tag', async () => {
    const html = createMeta('description', 'Shop') + createMeta('og:description', 'Sale');
    expect((await analyzeHtml(html)).description).toBe('Sale');
  });

  it('is cut to 1,000 characters', async () => {
    const { description } = await analyzeHtml(
      LONG_BODY + createMeta('description', 'a'.repeat(9000)),
    );
    expect(description).toHaveLength(1000);
  });
});

describe('the attribution', () => {
  it('is read from meta and link tags', async () => {
    const { attribution } = await analyzeHtml(
      createMeta('og:site_name', 'City News') +
        createMeta('author', 'Newsroom') +
        createMeta('article:published_time', '2026-03-01') +
        '<link rel="canonical" href="/story?a=1&amp;b=2">',
    );
    expect(attribution).toEqual({
      siteName: 'City News',
      author: 'Newsroom',
      publishedDate: '2026-03-01',
      canonicalUrl: 'https://a.example/story?a=1&b=2',
    });
  });

  it('is read from JSON-LD', async () => {
    const graph = [
      { '@type': 'Comment', author: 'Reader' },
      {
        '@type': 'NewsArticle',
        author: [{ '@id': '#desk' }, { name: 'Newsroom' }],
        datePublished: '2026-03-01',
      },
      { '@id': '#desk', name: 'City Desk' },
    ];
    const { attribution } = await analyzeHtml(createLinkedData({ '@graph': graph }));
    expect(attribution).toMatchObject({
      author: 'City Desk, Newsroom',
      publishedDate: '2026-03-01',
    });
  });

  it('skips a JSON-LD script that takes the total past 64 KB', async () => {
    const text = 'a'.repeat(40_000);
    const { attribution } = await analyzeHtml(
      createLinkedData({ '@type': 'ItemList', text }) +
        createLinkedData({ '@type': 'Article', author: 'Skipped', text }) +
        createLinkedData({ '@type': 'Article', author: 'Newsroom' }),
    );
    expect(attribution.author).toBe('Newsroom');
  });

  it.each([
    [
      'an author that is a profile URL',
      createMeta('article:author', 'https://social.example/newsroom'),
    ],
    ['a canonical URL that is a script', '<link rel="canonical" href="javascript:alert(1)">'],
    ['a canonical URL that is too long', `<link rel="canonical" href="/${'a'.repeat(5000)}">`],
    ['malformed JSON-LD', '<script type="application/ld+json">{"author":</script>'],
  ])('is absent with only %s', async (_name, html) => {
    expect(await analyzeHtml(html)).not.toHaveProperty('attribution');
  });

  it('has an author of at most 200 characters for any JSON-LD value', async () => {
    const property = fc.asyncProperty(
      fc.oneof(fc.jsonValue(), fc.lorem({ maxCount: 200 })),
      async (author) => {
        const { attribution } = await analyzeHtml(
          createLinkedData([author, { '@type': 'Article', author }]),
        );
        expect((attribution?.author ?? '').length).toBeLessThanOrEqual(200);
      },
    );
    await fc.assert(property, { seed: 1 });
  });
});
