import {normalizeSearchText} from '../../utils/searchText';
import type {Dhikr} from './dhikr';

const BASMALA_WORD_COUNT = 4;
/** In letters and spaces, without vowel marks. */
const MAX_PREVIEW_LENGTH = 31;
/** An Arabic comma or a Qur'anic pause mark. */
const TRAILING_PAUSE = / ?[،\u06d6-\u06dc]$/;

/** Tanzil's text starts a surah's first verse with the basmala, except in surah 1. */
function splitBasmala({arabic, source}: Dhikr): {
  basmala: string;
  body: string;
} {
  const startsSurah = /^(?!1:)\d+:1(-|$)/.test(source?.number ?? '');
  const wordCount = startsSurah ? BASMALA_WORD_COUNT : 0;
  const words = arabic.split(' ');
  return {
    basmala: words.slice(0, wordCount).join(' '),
    body: words.slice(wordCount).join(' '),
  };
}

/** Returns the whole text, with a surah's basmala on its own line. */
export function getRecitationText(dhikr: Dhikr): string {
  const {basmala, body} = splitBasmala(dhikr);
  return basmala === '' ? body : `${basmala}\n${body}`;
}

/** Rejects a cut inside a negation such as "there is no god but Allah". */
function isSafeCut(words: string[], wordCount: number): boolean {
  const [lastWord, nextWord] = words
    .slice(wordCount - 1, wordCount + 1)
    .map(normalizeSearchText);
  return !/^و?لا$/.test(lastWord) && lastWord !== 'الا' && nextWord !== 'الا';
}

/**
 * Returns about one line of whole words from the first verse or sentence.
 * A surah starts after its basmala, which would fill every surah's row alike.
 */
export function getArabicPreview(dhikr: Dhikr): string {
  const verses = splitBasmala(dhikr).body.split('\n');
  const words = verses[0].split(' ');
  const joinWords = (count: number): string => words.slice(0, count).join(' ');
  const overflowIndex = words.findIndex(
    (_word, index) =>
      normalizeSearchText(joinWords(index + 1)).length > MAX_PREVIEW_LENGTH,
  );
  let wordCount = overflowIndex === -1 ? words.length : overflowIndex;
  while (!isSafeCut(words, wordCount)) {
    wordCount += 1;
  }
  return wordCount >= words.length && verses.length === 1
    ? words.join(' ')
    : `${joinWords(wordCount).replace(TRAILING_PAUSE, '')}…`;
}
