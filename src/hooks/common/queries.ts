import {useIsFocused, useNavigation} from '@react-navigation/native';
import {
  useQuery,
  type QueryKey,
  type UseQueryResult,
} from '@tanstack/react-query';
import {useEffect, useId} from 'react';
import {useServices} from '../../contexts/ServicesContext';
import type {RecordType} from '../../model/sync/records';
import type {Database} from '../../platform/database';
import type {LocalDate} from '../../utils/dates';

/**
 * Runs `load` after the queued taps, and again when `recordTypes` change or the
 * screen gains focus. Losing focus renders nothing, unlike with `useIsFocused`.
 */
export function useRecordQuery<Data, Result = Data>(
  queryKey: QueryKey,
  recordTypes: readonly RecordType[],
  load: (database: Database, today: LocalDate) => Promise<Data>,
  select?: (data: Data) => Result,
): UseQueryResult<Result> {
  const {databaseQueue, readToday} = useServices();
  const navigation = useNavigation();
  const query = useQuery({
    queryKey,
    queryFn: () =>
      databaseQueue.runTask(database => load(database, readToday())),
    select,
    meta: {recordTypes},
    enabled: () => navigation.isFocused(),
  });
  const {refetch} = query;
  useEffect(
    () =>
      navigation.addListener('focus', () => refetch({cancelRefetch: false})),
    [navigation, refetch],
  );
  return query;
}

/** Runs `loadStore` when the screen gains focus and when `params` change. */
export function useStoreQuery(
  params: unknown,
  loadStore: () => Promise<unknown>,
): UseQueryResult<null> {
  return useQuery({
    // Screens share the store, so one's result is not valid for another.
    queryKey: [useId(), params],
    queryFn: () => loadStore().then(() => null),
    enabled: useIsFocused(),
  });
}
