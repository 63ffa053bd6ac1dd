import {useIsFocused} from '@react-navigation/native';
import {
  useQuery,
  type QueryKey,
  type UseQueryResult,
} from '@tanstack/react-query';
import {useId} from 'react';
import {useServices} from '../../contexts/ServicesContext';
import type {RecordType} from '../../model/sync/records';
import type {Database} from '../../platform/database';
import type {LocalDate} from '../../utils/dates';

/** Runs `load` after the queued taps, and again when `recordTypes` change. */
export function useRecordQuery<Data, Result = Data>(
  queryKey: QueryKey,
  recordTypes: readonly RecordType[],
  load: (database: Database, today: LocalDate) => Promise<Data>,
  select?: (data: Data) => Result,
): UseQueryResult<Result> {
  const {databaseQueue, readToday} = useServices();
  return useQuery({
    queryKey,
    queryFn: () =>
      databaseQueue.runTask(database => load(database, readToday())),
    select,
    meta: {recordTypes},
    enabled: useIsFocused(),
  });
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
