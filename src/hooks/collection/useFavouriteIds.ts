import type {UseQueryResult} from '@tanstack/react-query';
import {loadFavouriteIds} from '../../services/db/collectionRepository';
import {useRecordQuery} from '../common/queries';

export function useFavouriteIds(): UseQueryResult<string[]> {
  return useRecordQuery(['favouriteIds'], ['favourite'], loadFavouriteIds);
}
