import {normalizeSearchText} from '../utils/searchText';
import {CATEGORIES, listOccasions, type Dhikr} from './dhikr';

export const COLLECTION_FILTERS = ['all', 'favourites', ...CATEGORIES] as const;

export type CollectionFilter = (typeof COLLECTION_FILTERS)[number];

export interface CollectionItem {
  dhikr: Dhikr;
  /** The narrated count of the occasion that matches the filter. */
  repeatCount: number | null;
  isFavourite: boolean;
}

const BASMALA_WORD_COUNT = 4;
/** In letters and spaces, without vowel marks. */
const MAX_PREVIEW_LENGTH = 31;
/** An Arabic comma or a Qur'anic pause mark. */
const TRAILING_PAUSE = / ?[،\u06d6-\u06dc]$/;

/** Returns the items of `dhikrs` that pass `filter`, in the same order. */
export function filterCollection(
  dhikrs: readonly Dhikr[],
  filter: CollectionFilter,
  favouriteIds: readonly string[],
): CollectionItem[] {
  return dhikrs.flatMap(dhikr => {
    const isFavourite = favouriteIds.includes(dhikr.id);
    const occasion = listOccasions(dhikr).find(({categories}) =>
      filter === 'favourites'
        ? isFavourite
        : filter === 'all' || categories.includes(filter),
    );
    return occasion
      ? [{dhikr, repeatCount: occasion.repeatCount, isFavourite}]
      : [];
  });
}

/** Rejects a cut inside a negation such as "there is no god but Allah". */
function isSafeCut(words: string[], wordCount: number): boolean {
  const [lastWord, nextWord] = words
    .slice(wordCount - 1, wordCount + 1)
    .map(normalizeSearchText);
  return lastWord !== 'لا' && lastWord !== 'الا' && nextWord !== 'الا';
}

/**
 * Returns about one line of whole words from the first verse or sentence.
 * A surah starts after its basmala, which would fill every surah's row alike.
 */
export function getArabicPreview({arabic, source}: Dhikr): string {
  const startsAtFirstVerse = /:1(-|$)/.test(source.number);
  const verses = arabic.split('\n');
  const words = verses[0]
    .split(' ')
    .slice(startsAtFirstVerse ? BASMALA_WORD_COUNT : 0);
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
