import {type Dhikr} from './dhikr';

export const COLLECTION_FILTERS = ['all', 'favourites'] as const;

export type CollectionFilter = (typeof COLLECTION_FILTERS)[number];

export interface CollectionItem {
  dhikr: Dhikr;
  /** The narrated count of the occasion that matches the filter. */
  repeatCount: number | null;
  isFavourite: boolean;
}

/** Returns the items of `dhikrs` that pass `filter`, in the same order. */
export function filterCollection(
  dhikrs: readonly Dhikr[],
  filter: CollectionFilter,
  favouriteIds: readonly string[],
): CollectionItem[] {
  return dhikrs.flatMap(dhikr => {
    const isFavourite = favouriteIds.includes(dhikr.id);
    return filter === 'all' || isFavourite
      ? [{dhikr, repeatCount: dhikr.defaultTarget, isFavourite}]
      : [];
  });
}
