import type {UseQueryResult} from '@tanstack/react-query';
import {useServices} from '../../contexts/ServicesContext';
import {setFavourite} from '../../services/collection/favouriteActions';
import {
  loadDhikrDetailData,
  type DhikrDetailData,
} from '../../services/db/collectionRepository';
import {useControlMutation} from '../common/mutations';
import {useRecordQuery} from '../common/queries';

export function useDhikrDetail(
  dhikrId: string,
): UseQueryResult<DhikrDetailData> {
  return useRecordQuery(
    ['dhikrDetail', dhikrId],
    ['favourite', 'tally'],
    (database, today) => loadDhikrDetailData(database, dhikrId, today),
  );
}

export function useSetFavourite(
  dhikrId: string,
): (isFavourite: boolean) => void {
  const services = useServices();
  return useControlMutation((isFavourite: boolean) =>
    setFavourite(services, {dhikrId, isFavourite}),
  );
}
