import {useMemo} from 'react';
import {useTheme} from '../contexts/ThemeContext';
import {CATALOGUE} from '../model/catalogue';
import {
  filterCollection,
  type CollectionFilter,
  type CollectionItem,
} from '../model/collection';
import {createDhikrSearch} from '../model/dhikrSearch';
import {loadFavouriteIds} from '../services/db/collectionRepository';
import {useScreenQuery} from './useScreenQuery';
import type {ScreenTask} from './useScreenTask';

interface Collection {
  /** Does not wait for `favourites`, since the catalogue is bundled. */
  items: CollectionItem[];
  favourites: ScreenTask<string[]>;
}

export function useCollection(
  query: string,
  filter: CollectionFilter,
): Collection {
  const {language} = useTheme();
  const favourites = useScreenQuery(loadFavouriteIds);
  const searchDhikrs = useMemo(
    () => createDhikrSearch(CATALOGUE, language),
    [language],
  );
  const favouriteIds = favourites.status === 'loaded' ? favourites.data : [];
  return {
    items: filterCollection(searchDhikrs(query), filter, favouriteIds),
    favourites,
  };
}
