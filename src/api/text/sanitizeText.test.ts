import { sanitizeText, sanitizeUrl } from './sanitizeText';

describe('sanitizeText', () => {
  it.each([
    ['removes a bidirectional override', 'a\u202eb\u202c', 'ab'],
    ['removes a direction mark', 'a\u200fb', 'ab'],
    ['removes a terminal escape', '\u001b[2Ja', '[2Ja'],
    ['replaces line breaks with spaces', 'a\nb\u2028c', 'a b c'],
    [
      'keeps the joiners of emoji and Persian text',
      '👩\u200d💻 می\u200cشود',
      '👩\u200d💻 می\u200cشود',
    ],
  ])('%s', (_case, text, expectedText) => {
    expect(sanitizeText(text)).toBe(expectedText);
  });
});

describe('sanitizeUrl', () => {
  it.each([
    ['https://evil.example/\u202emoc.knab', 'https://evil.example/%E2%80%AEmoc.knab'],
    ['https://ba\u200bnk.example', 'https://ba%E2%80%8Bnk.example'],
    ['https://a.example/\r\nb', 'https://a.example/%0D%0Ab'],
  ])('makes the invisible characters of %j visible', (url, expectedUrl) => {
    expect(sanitizeUrl(url)).toBe(expectedUrl);
  });
});
