import { toUnicode } from 'tr46';
import unhomoglyph from 'unhomoglyph';
import { findUrlWarnings } from './findUrlWarnings';

const WORD_CHARACTERS = /^[\p{L}\p{M}\p{Nd}-]+$/u;
const NON_ASCII_CHARACTER = /[^!-~]/gu;
const SINGLE_ASCII_CHARACTER = /^[!-~]$/;

function resemblesAscii(character: string): boolean {
  return SINGLE_ASCII_CHARACTER.test(unhomoglyph(character));
}

/** A label can pass for ASCII if it has a homoglyph among ASCII letters, or only homoglyphs. */
function isConfusableLabel(label: string): boolean {
  const characters = label.match(NON_ASCII_CHARACTER);
  if (characters === null) {
    return false;
  }
  return /[a-z]/.test(label) ? characters.some(resemblesAscii) : characters.every(resemblesAscii);
}

/** Returns the punycode `domain` in Unicode, unless that could be mistaken for another domain. */
export function getDisplayDomain(domain: string): string {
  if (!domain.includes('xn--')) {
    return domain;
  }
  const { domain: unicodeDomain, error: hasError } = toUnicode(domain, { checkBidi: true });
  const labels = unicodeDomain.split('.');
  const isUnambiguous =
    !hasError &&
    labels.every((label) => WORD_CHARACTERS.test(label) && !isConfusableLabel(label)) &&
    findUrlWarnings(`https://${domain}`).length === 0;
  return isUnambiguous ? unicodeDomain : domain;
}
