const NON_ASCII_CHARACTER = /[\u0080-\uffff]/;
const COMBINING_ACCENTS = /[\u0300-\u036f]/g;

// Letters that Unicode normalization does not decompose.
const LETTER_REPLACEMENTS = new Map(
  Object.entries({ ß: 'ss', æ: 'ae', œ: 'oe', ø: 'o', ł: 'l', đ: 'd', ı: 'i', ς: 'σ' }),
);
const REPLACED_LETTERS = new RegExp(`[${[...LETTER_REPLACEMENTS.keys()].join('')}]`, 'g');

/** Removes differences of letter case and accents, for searching. */
export function foldText(text: string): string {
  if (!NON_ASCII_CHARACTER.test(text)) {
    return text.toLowerCase();
  }
  return text
    .normalize('NFKD')
    .toLowerCase()
    .replace(COMBINING_ACCENTS, '')
    .replace(REPLACED_LETTERS, (letter) => LETTER_REPLACEMENTS.get(letter) ?? letter);
}
