import unhomoglyph from 'unhomoglyph';

const NON_ASCII_RUN = /[\u0080-\uffff]+/g;
const COMBINING_MARK = /[\u0300-\u036f]/g;

/**
 * Each prototype with the characters that resemble it. The non-ASCII entries are those that Unicode's
 * confusables table stops at, such as the small capital that it gives for Cyrillic "т".
 */
const SUBSTITUTES_BY_PROTOTYPE = {
  a: ['4', 'ᴀ'],
  b: ['8', 'ʙ', 'ƅ', 'ß'],
  cl: ['d', 'ᴅ'],
  e: ['3', 'ᴇ', 'ꞓ', 'ǝ'],
  g: ['6', '9', 'ɢ'],
  h: ['ʜ'],
  k: ['ĸ'],
  l: ['1', 'i', 'ʟ'],
  n: ['π', 'ɴ', 'ᴎ', 'ŋ'],
  o: ['0'],
  p: ['ᴘ'],
  r: ['ʀ'],
  rn: ['m', 'ʍ'],
  s: ['5'],
  t: ['7', 'ᴛ'],
  u: ['μ', 'ц'],
  vv: ['w', 'ω', 'ш'],
  x: ['χ'],
  z: ['2'],
};
const PROTOTYPES = new Map(
  Object.entries(SUBSTITUTES_BY_PROTOTYPE).flatMap(([prototype, substitutes]) =>
    substitutes.map((substitute) => [substitute, prototype]),
  ),
);

function convertToLatin(text: string): string {
  return unhomoglyph(text.normalize('NFD')).replace(COMBINING_MARK, '').toLowerCase();
}

/**
 * Reduces lower-case `text` to a form that is equal for strings that look alike: the skeleton of
 * Unicode TS #39, extended to accents and to digits written for letters.
 */
export function getSkeleton(text: string): string {
  let skeleton = '';
  for (const character of text.replace(NON_ASCII_RUN, convertToLatin)) {
    skeleton += PROTOTYPES.get(character) ?? character;
  }
  return skeleton;
}
