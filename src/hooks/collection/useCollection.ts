import type {UseQueryResult} from '@tanstack/react-query';
import {
  filterCollection,
  type CollectionFilter,
  type CollectionItem,
} from '../../model/collection/collection';
import {loadFavouriteIds} from '../../services/db/collectionRepository';
import {useDhikrSearch} from './useDhikrSearch';
import {useRecordQuery} from '../common/queries';

interface Collection {
  /** Does not wait for `favourites`, since the catalogue is bundled. */
  items: CollectionItem[];
  favourites: UseQueryResult<string[]>;
}

export function useCollection(
  query: string,
  filter: CollectionFilter,
): Collection {
  const favourites = useRecordQuery(
    ['favouriteIds'],
    ['favourite'],
    loadFavouriteIds,
  );
  const dhikrs = useDhikrSearch(query);
  return {
    items: filterCollection(dhikrs, filter, favourites.data ?? []),
    favourites,
  };
}
