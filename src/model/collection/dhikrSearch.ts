import {
  createPhraseMatcher,
  normalizeSearchText,
  reduceToConsonants,
} from '../../utils/searchText';
import {listOccasions, type Dhikr} from './dhikr';
import {listCategories} from './groups';
import type {Language} from '../settings/language';
import {DHIKR_KEYWORDS, SOURCE_KEYWORDS, STOP_WORDS} from './searchKeywords';

/** With fewer consonants, unrelated words match by chance. */
const MIN_CONSONANT_COUNT = 5;
const NORMALIZED_STOP_WORDS = normalizeSearchText(STOP_WORDS).split(' ');

interface IndexEntry {
  dhikr: Dhikr;
  /** Normalized texts, in descending order of relevance. */
  fields: string[];
}

function createIndexEntry(dhikr: Dhikr, language: Language): IndexEntry {
  const occasions = listOccasions(dhikr);
  const fieldTexts = [
    [dhikr.titles[language]],
    [dhikr.arabic, dhikr.transliteration, dhikr.turkishTransliteration],
    // An id spells the customary name, such as "sayyid-al-istighfar".
    [dhikr.id, ...Object.values(dhikr.titles), DHIKR_KEYWORDS[dhikr.id] ?? ''],
    occasions.flatMap(({categories}) =>
      listCategories(categories).flatMap(({keywords}) => keywords),
    ),
    [dhikr.translations[language]],
    occasions
      .flatMap(({source, supportingSources}) =>
        source ? [source, ...supportingSources] : [],
      )
      .map(
        ({collection, number}) =>
          `${SOURCE_KEYWORDS[collection] ?? collection} ${number}`,
      ),
  ];
  return {
    dhikr,
    fields: fieldTexts.map(texts => normalizeSearchText(texts.join(' '))),
  };
}

function searchIndex(index: IndexEntry[], phrase: string): Dhikr[] {
  const matchesPhrase = createPhraseMatcher(phrase);
  const words = phrase
    .split(' ')
    .filter(word => !NORMALIZED_STOP_WORDS.includes(word));
  const getRank = ({fields}: IndexEntry): number => {
    const fieldIndex = fields.findIndex(matchesPhrase);
    if (fieldIndex >= 0) {
      return fieldIndex;
    }
    const hasEveryWord =
      words.length > 0 &&
      words.every(word => fields.some(field => field.includes(word)));
    return hasEveryWord ? fields.length : Infinity;
  };
  return index
    .map(entry => ({dhikr: entry.dhikr, rank: getRank(entry)}))
    .filter(({rank}) => rank < Infinity)
    .sort((a, b) => a.rank - b.rank || a.dhikr.sortOrder - b.dhikr.sortOrder)
    .map(({dhikr}) => dhikr);
}

/** Finds other transliterations, such as "ayatul kursi" or "subhaanallaah". */
function searchConsonants(index: IndexEntry[], phrase: string): Dhikr[] {
  const consonants = reduceToConsonants(phrase.replace(/ /g, ''));
  if (consonants.length < MIN_CONSONANT_COUNT) {
    return [];
  }
  const consonantIndex = index.map(({dhikr, fields}) => ({
    dhikr,
    fields: fields.map(reduceToConsonants),
  }));
  return searchIndex(consonantIndex, consonants);
}

/**
 * Returns a function that lists the dhikrs matching a query, best match first.
 * A blank query matches all of `dhikrs`; the first other one builds the index.
 */
export function createDhikrSearch(
  dhikrs: readonly Dhikr[],
  language: Language,
): (query: string) => readonly Dhikr[] {
  let index: IndexEntry[] | undefined;
  return query => {
    const phrase = normalizeSearchText(query);
    if (phrase === '') {
      return dhikrs;
    }
    index ??= dhikrs.map(dhikr => createIndexEntry(dhikr, language));
    const matches = searchIndex(index, phrase);
    return matches.length > 0 ? matches : searchConsonants(index, phrase);
  };
}
