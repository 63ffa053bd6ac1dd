import {toLatinDigits} from './digits';

/** Letters that Unicode decomposition does not reduce to their base letter. */
const BASE_LETTERS: Record<string, string> = {
  ı: 'i',
  ٱ: 'ا',
  ى: 'ي',
  ی: 'ي',
  ک: 'ك',
  ة: 'ه',
  ہ: 'ه',
  ۃ: 'ه',
  ھ: 'ه',
  ە: 'ه',
  ے: 'ي',
  ں: 'ن',
};

const LETTER_VARIANTS = new RegExp(
  `[${Object.keys(BASE_LETTERS).join('')}]`,
  'g',
);

// Combining marks, modifier letters (tatweel, ʿ, ʾ), format characters, hamza
// and apostrophes.
const IGNORED_CHARACTERS = /[\p{M}\p{Lm}\p{Cf}ء'‘’`]/gu;
const SEPARATORS = /[^\p{L}\p{N}]+/gu;

/** Reduces `text` to words of lowercase base letters, joined by single spaces. */
export function normalizeSearchText(text: string): string {
  return toLatinDigits(text)
    .normalize('NFKD')
    .toLowerCase()
    .replace(IGNORED_CHARACTERS, '')
    .replace(LETTER_VARIANTS, letter => BASE_LETTERS[letter])
    .replace(SEPARATORS, ' ')
    .trim();
}

/**
 * Gives the common spellings of a normalized word one form: "durood" and
 * "durud", "qunut" and "kunut", an Arabic noun with and without its article.
 */
export function unifySpelling(word: string): string {
  return word
    .replace(/^(?:[وبف]?ال|لل)(?=...)/, '')
    .replace(/ee/g, 'i')
    .replace(/oo/g, 'u')
    .replace(/q/g, 'k')
    .replace(/w/g, 'v')
    .replace(/([a-z])\1+/g, '$1');
}

/**
 * Keeps what transliterations and Arabic orthographies agree on: no spaces,
 * vowels, semivowels or doubled letters, and one letter for similar consonants.
 */
export function reduceToConsonants(normalizedText: string): string {
  return normalizedText
    .replace(/([dgkst])h/g, '$1')
    .replace(/[ aeiouvwyاوي]/g, '')
    .replace(/q/g, 'k')
    .replace(/c/g, 'j')
    .replace(/p/g, 'b')
    .replace(/(\D)\1+/g, '$1');
}
