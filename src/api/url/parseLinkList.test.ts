import { MAX_URL_LENGTH } from './normalizeUrl';
import { MAX_TEXT_LENGTH } from './parseLinkInput';
import { MAX_LINK_COUNT, parseLinkList } from './parseLinkList';
import * as urlParser from './parseUrl';

const FIRST_URL = 'https://b.example/spring?utm_source=news';
const SECOND_URL = 'https://a.example/item?id=5';
const TOO_LONG_URL = FIRST_URL.padEnd(MAX_URL_LENGTH + 1, 'a');
const LINKS_WITH_DELIMITERS = [
  'https://maps.example/@52.5,13.4,15z',
  'https://maps.example/place/Berlin,+Germany/@52.5,-13.4,15z/data=!3m1',
  'https://a.example/?ids=1,2,3',
  'https://a.example/?fields=id,name',
  'https://a.example/?utm_campaign=Brand|Search',
  'https://a.example/cart;jsessionid=A1',
  'https://images.example/w_300,h_200/image.jpg',
  'https://wiki.example/wiki/Paris,_Texas',
];

function createColumn(linkCount) {
  return Array.from({ length: linkCount }, (_, index) => `a.example/${index}`).join('\n');
}

afterEach(() => jest.restoreAllMocks());

describe('parseLinkList', () => {
  describe.each(['\t', ',', ';', ', '])('with the delimiter %j', (delimiter) => {
    const formatTable = (rows) => rows.map((row) => row.join(delimiter)).join('\r\n');

    it.each(['Spring', 'spring sale', '120', '01/02/2026', 'name@example.com', '"a, b; c"', ''])(
      'does not append the next cell %j to a link',
      (cell) => {
        const text = formatTable([FIRST_URL, SECOND_URL].map((link) => [link, cell]));
        expect(parseLinkList(text).urls).toEqual([FIRST_URL, SECOND_URL]);
      },
    );

    it('reads several link columns row by row', () => {
      const text = formatTable([[FIRST_URL, 'c.example'], [SECOND_URL]]);
      expect(parseLinkList(text).urls).toEqual([FIRST_URL, 'https://c.example', SECOND_URL]);
    });

    it('uses the header to distinguish a numeric column from a list of ids', () => {
      const text = formatTable([['Report'], [], ['URL', 'Clicks'], [SECOND_URL, '120']]);
      expect(parseLinkList(text).urls).toEqual([SECOND_URL]);
    });

    it('keeps quoted links whole', () => {
      const text = formatTable(LINKS_WITH_DELIMITERS.map((link) => [`"${link}"`, '120']));
      expect(parseLinkList(text).urls).toEqual(LINKS_WITH_DELIMITERS);
    });

    it('keeps unquoted links whole up to the column count of the header', () => {
      const rows = LINKS_WITH_DELIMITERS.map((link) => [link, '120']);
      const text = formatTable([['URL', 'Clicks'], ...rows]);
      expect(parseLinkList(text).urls).toEqual(LINKS_WITH_DELIMITERS);
    });
  });

  it.each(LINKS_WITH_DELIMITERS)('does not cut a column of links like %s', (link) => {
    const links = [link, link.replace('.example', '.test')];
    expect(parseLinkList(['URL', ...links].join('\n')).urls).toEqual(links);
  });

  it('does not cut a column of links with different delimiters', () => {
    expect(parseLinkList(LINKS_WITH_DELIMITERS.join('\n')).urls).toEqual(LINKS_WITH_DELIMITERS);
  });

  it('keeps a comma that only one link in a column has', () => {
    const links = [FIRST_URL, 'https://a.example/Paris,Texas', SECOND_URL];
    expect(parseLinkList(links.join('\n')).urls).toEqual(links);
  });

  it('keeps a delimiter that every link has in a table with no header', () => {
    const links = ['https://a.example/;jsessionid=1', 'https://a.example/;jsessionid=2'];
    expect(parseLinkList(links.map((link) => `${link};Spring`).join('\n')).urls).toEqual(links);
  });

  it('separates a column that starts far down the list', () => {
    const text = `${createColumn(100)}\n${FIRST_URL},Spring sale`;
    expect(parseLinkList(text).urls.at(-1)).toBe(FIRST_URL);
  });

  it('keeps any comma in a link under the header of a single column', () => {
    const link = 'https://a.example/Paris,Texas';
    expect(parseLinkList(`Final URL\n${link}`).urls).toEqual([link]);
  });

  it('does not take a title with a comma for a header', () => {
    const link = 'https://a.example/?ids=1,2';
    expect(parseLinkList(`Links, March\n\nURL\n${link}`).urls).toEqual([link]);
  });

  it.each([
    ['pipes', `URL|Clicks\n${FIRST_URL}|1\n${SECOND_URL}|2`],
    ['Markdown syntax', `| URL | Clicks |\n|---|---|\n| ${FIRST_URL} | 1 |\n|${SECOND_URL}|2|`],
    ['decimal commas', `${FIRST_URL};1,5\n${SECOND_URL};2,5`],
    ['an unbalanced quote', `"Spring,${FIRST_URL},1\nAutumn,${SECOND_URL},2`],
    ['an unbalanced quote after a link', `Spring,${FIRST_URL}",1\nAutumn,${SECOND_URL},2`],
    ['a multi-line cell', `"Spring\nsale",${FIRST_URL},1\nAutumn,${SECOND_URL},2`],
    ['two links in a multi-line cell', `Spring\t"${FIRST_URL}\n${SECOND_URL}"\t1`],
    [
      'omitted trailing cells',
      `URL,Note\n${FIRST_URL},new\n${SECOND_URL}\n${SECOND_URL}\n${SECOND_URL}`,
    ],
    ['a byte order mark and CR line endings', `\ufeff${FIRST_URL}\r${SECOND_URL}\r`],
    [
      'HYPERLINK formulas',
      `=HYPERLINK("${FIRST_URL}","Spring")\n=HYPERLINK("${SECOND_URL}","Autumn")`,
    ],
    ['JSON array syntax', JSON.stringify([FIRST_URL, SECOND_URL])],
    ['numbered lines', `1. ${FIRST_URL} - Spring, new\n2. ${SECOND_URL}`],
  ])('reads a table with %s', (_feature, text) => {
    expect(parseLinkList(text).urls).toEqual([FIRST_URL, SECOND_URL]);
  });

  it('keeps a space in the path of a link', () => {
    expect(parseLinkList('a.example/my file.pdf\t1').urls).toEqual([
      'https://a.example/my%20file.pdf',
    ]);
  });

  it.each(['Spring Sale 2027', 'Black Friday - last chance', 'Soldes été'])(
    'keeps the whole campaign name %j at the end of a link',
    (name) => {
      const link = `${FIRST_URL}&utm_campaign=${name}`;
      expect(parseLinkList(`${link}\t120`).urls).toEqual([encodeURI(link)]);
    },
  );

  it('does not append a column that is aligned with spaces to a campaign name', () => {
    const link = `${FIRST_URL}&utm_campaign=spring`;
    expect(parseLinkList(`${link}   Newsletter 120`).urls).toEqual([link]);
  });

  it('reports each dropped duplicate with its line number', () => {
    expect(parseLinkList('a.io\nb.io\nhttps://a.io/')).toMatchObject({
      urls: ['https://a.io', 'https://b.io'],
      duplicates: [{ lineNumber: 3, url: 'https://a.io/' }],
    });
  });

  it('reports the lines with no link, except empty rows', () => {
    expect(
      parseLinkList(`Name,URL\n\n,\nSpring,${FIRST_URL}\nBrief,report.pdf`).skippedLines,
    ).toEqual([
      { lineNumber: 1, text: 'Name,URL', reason: 'no_link' },
      { lineNumber: 5, text: 'Brief,report.pdf', reason: 'no_link' },
    ]);
  });

  it('reports a line with an over-long link', () => {
    expect(parseLinkList(`${SECOND_URL}\n${TOO_LONG_URL}`).skippedLines).toEqual([
      { lineNumber: 2, text: TOO_LONG_URL, reason: 'url_too_long' },
    ]);
  });

  it.each([
    ['no_link', 'Name,URL\n'],
    ['url_too_long', TOO_LONG_URL],
    ['text_too_long', FIRST_URL.padEnd(MAX_TEXT_LENGTH + 1)],
  ])('returns the error code %s', (errorCode, text) => {
    expect(parseLinkList(text)).toEqual({ status: 'invalid', errorCode });
  });

  it('does not count duplicates against the link limit', () => {
    const column = createColumn(MAX_LINK_COUNT);
    expect(parseLinkList(`${column}\n${column}`).urls).toHaveLength(MAX_LINK_COUNT);
  });

  it('does not count other spellings of a link against the link limit', () => {
    const column = createColumn(MAX_LINK_COUNT);
    const text = [column, column.toUpperCase(), column.replace(/^/gm, 'https://')].join('\n');
    expect(parseLinkList(text).urls).toHaveLength(MAX_LINK_COUNT);
  });

  it('parses a repeated link once', () => {
    const parseSpy = jest.spyOn(urlParser, 'parseHttpUrl');
    parseLinkList('bücher.example\n'.repeat(3));
    expect(parseSpy).toHaveBeenCalledTimes(1);
  });

  it('rejects a list far over the link limit without parsing its links', () => {
    const parseSpy = jest.spyOn(urlParser, 'parseHttpUrl');
    const linkCount = 5 * MAX_LINK_COUNT;
    const list = parseLinkList(createColumn(linkCount).replaceAll('a.example', 'bücher.example'));
    expect(list).toEqual({ status: 'invalid', errorCode: 'too_many_links', linkCount });
    expect(parseSpy).not.toHaveBeenCalled();
  });

  it('rejects a list over the link limit with its link count', () => {
    expect(parseLinkList(createColumn(MAX_LINK_COUNT + 1))).toEqual({
      status: 'invalid',
      errorCode: 'too_many_links',
      linkCount: MAX_LINK_COUNT + 1,
    });
  });
});
