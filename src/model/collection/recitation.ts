import {getRecitationText} from './arabicText';
import type {Dhikr} from './dhikr';

/** A verse, a surah's basmala, or the whole of a text that has no verses. */
export interface Passage {
  arabic: string;
  verseNumber: number | null;
  isBasmala: boolean;
}

/** Splits `dhikr.arabic` without changing any of its words. */
export function listPassages(dhikr: Dhikr): Passage[] {
  const text = getRecitationText(dhikr);
  if (dhikr.source?.collection !== 'quran') {
    return [{arabic: text, verseNumber: null, isBasmala: false}];
  }
  const firstVerseNumber = parseInt(dhikr.source.number.split(':')[1], 10);
  const lines = text.split('\n');
  const basmalaCount = lines.length - dhikr.arabic.split('\n').length;
  return lines.map((arabic, index) => ({
    arabic,
    verseNumber:
      index < basmalaCount ? null : firstVerseNumber + index - basmalaCount,
    isBasmala: index < basmalaCount,
  }));
}

/**
 * Splits a pronunciation into one string for each of `passages`.
 * Returns undefined for a `text` that does not go verse by verse.
 */
export function alignWithPassages(
  text: string,
  passages: readonly Passage[],
): string[] | undefined {
  // The basmala is the first sentence of the first line.
  const lines = (
    passages[0].isBasmala ? text.replace('. ', '.\n') : text
  ).split('\n');
  return lines.length === passages.length ? lines : undefined;
}

/** Replaces the space before a Qur'anic pause mark with a no-break space. */
export function attachPauseMarks(text: string): string {
  return text.replace(/ (?=[\u06d6-\u06dc\u06e9])/g, '\u00a0');
}
