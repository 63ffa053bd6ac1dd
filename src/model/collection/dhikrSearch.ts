import {uniqueBy} from '../../utils/arrays';
import type {Language} from '../settings/language';
import type {Reference} from './citation';
import {
  getEntryTitles,
  listOccasionEntries,
  type Dhikr,
  type OccasionEntry,
} from './dhikr';
import {listCategories} from './groups';
import {
  createSearchIndex,
  type SearchIndex,
  type SearchTexts,
} from './searchIndex';

type GetCollectionName = (collection: Reference['collection']) => string;

function getSearchTexts(
  entry: OccasionEntry,
  language: Language,
  getCollectionName: GetCollectionName,
): SearchTexts {
  const {dhikr, occasion} = entry;
  const {source, supportingSources} = occasion;
  return {
    titles: Object.values(getEntryTitles(entry)),
    recitations: [
      dhikr.arabic,
      dhikr.transliteration,
      dhikr.turkishTransliteration,
    ],
    keywords: occasion.keywords ?? [],
    occasions: listCategories(occasion.categories).flatMap(category => [
      ...Object.values(category.titles),
      ...category.keywords,
    ]),
    meanings: [dhikr.translations[language]],
    references: (source ? [source, ...supportingSources] : []).flatMap(
      ({collection, number}) => [
        number,
        `${getCollectionName(collection)} ${number}`,
      ],
    ),
  };
}

/**
 * Searches every occasion of `dhikrs`, and lists each dhikr once, with the
 * occasion that matches best. Meanings are searched in `language` only.
 */
export function createDhikrSearch(
  dhikrs: readonly Dhikr[],
  language: Language,
  getCollectionName: GetCollectionName,
): SearchIndex<OccasionEntry> {
  const index = createSearchIndex(
    dhikrs.flatMap(listOccasionEntries),
    entry => getEntryTitles(entry)[language],
    entry => getSearchTexts(entry, language, getCollectionName),
  );
  return {
    ...index,
    search: query => uniqueBy(index.search(query), ({dhikr}) => dhikr.id),
  };
}
