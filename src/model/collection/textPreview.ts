import type {Dhikr} from './dhikr';

const BASMALA_WORD_COUNT = 4;
const MAX_LINE_COUNT = 2;
/** An opening shorter than this fraction of a line says too little. */
const MIN_LINE_FILL = 0.4;

/** Arabic vowel marks and Qur'anic pause marks, which take no width. */
const MARKS = /[\u064b-\u065f\u0670\u06d6-\u06ed]/g;
/**
 * Punctuation that ends a clause, unless an exception ("illa") or a consequence
 * ("fa-", "fe-") follows, without which the clause would say something else.
 */
const CLAUSE_END = /(?:[,.;:!?]\s|\n)(?!ill[aâ]|f[ae]-)/gi;

/** A surah's preview skips its basmala, which would fill every surah's row alike. */
function startsWithBasmala({source}: Dhikr): boolean {
  return /:1(-|$)/.test(source?.number ?? '');
}

/**
 * Returns `text` or one of its `openings`, which are in ascending length: the
 * longest that fills one line, else `text` or the shortest that takes two. A
 * candidate with a word longer than a line would break inside it.
 */
function choosePreview(
  text: string,
  openings: string[],
  lineLength: number,
): string | null {
  const countLines = (words: string): number =>
    words.replace(MARKS, '').length / lineLength;
  const candidates = [
    ...openings.map(opening => `${opening.replace(/،$/, '')}…`),
    text,
  ].filter(
    candidate =>
      countLines(candidate) <= MAX_LINE_COUNT &&
      candidate.split(/[ -]/).every(word => countLines(word) <= 1),
  );
  const oneLine = candidates.filter(words => countLines(words) <= 1).pop();
  if (oneLine !== undefined && countLines(oneLine) >= MIN_LINE_FILL) {
    return oneLine;
  }
  return candidates.includes(text)
    ? text
    : candidates.find(words => countLines(words) > 1) ?? oneLine ?? null;
}

/**
 * Returns the Arabic, cut at the end of a clause to fit lines of `lineLength`
 * letters, or null when no such cut fits.
 */
export function getArabicPreview(
  dhikr: Dhikr,
  lineLength: number,
): string | null {
  const words = dhikr.arabic
    .split(/\s/)
    .slice(startsWithBasmala(dhikr) ? BASMALA_WORD_COUNT : 0);
  const openings = (dhikr.clauseEnds ?? []).map(wordCount =>
    words.slice(0, wordCount).join(' '),
  );
  return choosePreview(words.join(' '), openings, lineLength);
}

/** Like `getArabicPreview`, for a `transliteration` of `dhikr`. */
export function getTransliterationPreview(
  dhikr: Dhikr,
  transliteration: string,
  lineLength: number,
): string | null {
  const text = startsWithBasmala(dhikr)
    ? transliteration.replace(/^[^.]*\.\s/, '')
    : transliteration;
  const joinVerses = (verses: string): string => verses.replace(/\n/g, ' ');
  const openings = [...text.matchAll(CLAUSE_END)].map(({index}) =>
    joinVerses(text.slice(0, index)),
  );
  return choosePreview(
    joinVerses(text).replace(/\.$/, ''),
    openings,
    lineLength,
  );
}
