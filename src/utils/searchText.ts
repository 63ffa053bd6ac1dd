import {toLatinDigits} from './digits';

/** Letters that Unicode decomposition does not reduce to their base letter. */
const BASE_LETTERS: Record<string, string> = {
  ı: 'i',
  ٱ: 'ا',
  ى: 'ي',
  ی: 'ي',
  ک: 'ك',
  ة: 'ه',
};

// Combining marks, modifier letters (tatweel, ʿ, ʾ), format characters, apostrophes.
const IGNORED_CHARACTERS = /[\p{M}\p{Lm}\p{Cf}'‘’`]/gu;
const SEPARATORS = /[^\p{L}\p{N}]+/gu;

/** Reduces `text` to words of lowercase base letters, joined by single spaces. */
export function normalizeSearchText(text: string): string {
  return toLatinDigits(text)
    .normalize('NFKD')
    .toLowerCase()
    .replace(IGNORED_CHARACTERS, '')
    .replace(/[ıٱىیکة]/g, letter => BASE_LETTERS[letter])
    .replace(SEPARATORS, ' ')
    .trim();
}

/**
 * Returns a predicate for normalized texts that contain `normalizedPhrase`,
 * whatever its spacing. A match that spans words must begin at the start of a
 * word, so that "rain" does not match "mira inna".
 */
export function createPhraseMatcher(
  normalizedPhrase: string,
): (normalizedText: string) => boolean {
  const letters = normalizedPhrase.replace(/ /g, '');
  const pattern = new RegExp(`${letters}|(?:^| )${[...letters].join(' ?')}`);
  return normalizedText => pattern.test(normalizedText);
}

/** Drops Latin vowels and doubled letters, in which transliterations differ most. */
export function reduceToConsonants(normalizedText: string): string {
  return normalizedText.replace(/[aeiou]/g, '').replace(/(.)\1+/g, '$1');
}
