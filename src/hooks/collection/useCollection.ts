import {
  filterCollection,
  type CollectionFilter,
  type CollectionItem,
} from '../../model/collection/collection';
import {loadFavouriteIds} from '../../services/db/collectionRepository';
import {useDhikrSearch} from './useDhikrSearch';
import {useScreenQuery} from '../common/useScreenQuery';
import type {ScreenTask} from '../common/useScreenTask';

interface Collection {
  /** Does not wait for `favourites`, since the catalogue is bundled. */
  items: CollectionItem[];
  favourites: ScreenTask<string[]>;
}

export function useCollection(
  query: string,
  filter: CollectionFilter,
): Collection {
  const favourites = useScreenQuery(loadFavouriteIds);
  const dhikrs = useDhikrSearch(query);
  const favouriteIds = favourites.status === 'loaded' ? favourites.data : [];
  return {
    items: filterCollection(dhikrs, filter, favouriteIds),
    favourites,
  };
}
