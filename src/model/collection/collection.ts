import {convertCustomDhikr} from '../library/customDhikrs';
import type {Library} from '../library/library';
import {listDhikrs} from './catalogue';
import {listOccasionEntries, type Dhikr, type OccasionEntry} from './dhikr';
import type {Category} from './groups';

export const COLLECTION_FILTERS = ['all', 'favourites'] as const;

export type CollectionFilter = (typeof COLLECTION_FILTERS)[number];

export interface CollectionSection {
  category: Category;
  data: OccasionEntry[];
}

function getOwnEntry(dhikr: Dhikr): OccasionEntry {
  return listOccasionEntries(dhikr)[0];
}

/** Lists each dhikr that passes `filter` once, with its own occasion. */
export function listCollectionEntries(
  filter: CollectionFilter,
  favouriteIds: readonly string[],
  library: Library,
): OccasionEntry[] {
  const dhikrs =
    filter === 'all'
      ? [...listDhikrs(), ...library.customDhikrs.map(convertCustomDhikr)]
      : favouriteIds
          .filter(library.isDhikrAvailable)
          .flatMap(id => library.findDhikr(id) ?? [])
          .sort((a, b) => a.sortOrder - b.sortOrder);
  return dhikrs.map(getOwnEntry);
}

/** Returns every occasion of each of `categories`. */
export function listCategorySections(
  categories: readonly Category[],
): CollectionSection[] {
  const entries = listDhikrs().flatMap(listOccasionEntries);
  return categories.map(category => ({
    category,
    data: entries.filter(({occasion}) =>
      occasion.categories.includes(category.id),
    ),
  }));
}
