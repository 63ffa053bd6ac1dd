import {convertCustomDhikr} from '../library/customDhikrs';
import type {Library} from '../library/library';
import {listDhikrs} from './catalogue';
import {listOccasionEntries, type Dhikr, type OccasionEntry} from './dhikr';
import type {Category} from './groups';

export const COLLECTION_FILTERS = ['all', 'favourites', 'mine'] as const;

export type CollectionFilter = (typeof COLLECTION_FILTERS)[number];

export interface CollectionSection {
  category: Category;
  data: OccasionEntry[];
}

function getOwnEntry(dhikr: Dhikr): OccasionEntry {
  return listOccasionEntries(dhikr)[0];
}

function listFilteredDhikrs(
  filter: CollectionFilter,
  favouriteIds: readonly string[],
  library: Library,
): Dhikr[] {
  const customDhikrs = library.customDhikrs.map(convertCustomDhikr);
  switch (filter) {
    case 'all':
      return [...listDhikrs(), ...customDhikrs];
    case 'favourites':
      return favouriteIds
        .filter(library.isDhikrAvailable)
        .flatMap(id => library.findDhikr(id) ?? [])
        .sort((a, b) => a.sortOrder - b.sortOrder);
    case 'mine':
      return customDhikrs;
  }
}

/** Lists each dhikr that passes `filter` once, with its own occasion. */
export function listCollectionEntries(
  filter: CollectionFilter,
  favouriteIds: readonly string[],
  library: Library,
): OccasionEntry[] {
  return listFilteredDhikrs(filter, favouriteIds, library).map(getOwnEntry);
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
