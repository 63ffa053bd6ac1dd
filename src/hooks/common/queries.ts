import {useNavigation} from '@react-navigation/native';
import {
  useInfiniteQuery,
  useQuery,
  type QueryKey,
  type UseInfiniteQueryResult,
  type UseQueryResult,
} from '@tanstack/react-query';
import {useEffect, useId} from 'react';
import {useServices} from '../../contexts/ServicesContext';
import type {RecordType} from '../../model/sync/records';
import type {Database} from '../../platform/database';
import type {LocalDate} from '../../utils/dates';

// Each query is enabled while its screen has focus, and refetches when that
// gains focus. Unlike with `useIsFocused`, a change of focus renders nothing.

function useRefetchOnFocus({refetch}: Pick<UseQueryResult, 'refetch'>): void {
  const navigation = useNavigation();
  useEffect(
    () =>
      navigation.addListener('focus', () => refetch({cancelRefetch: false})),
    [navigation, refetch],
  );
}

/** Runs `load` after the queued taps, and again when `recordTypes` change. */
export function useRecordQuery<Data, Result = Data>(
  queryKey: QueryKey,
  recordTypes: readonly RecordType[],
  load: (database: Database, today: LocalDate) => Promise<Data>,
  select?: (data: Data) => Result,
): UseQueryResult<Result> {
  const {databaseQueue, readToday} = useServices();
  const query = useQuery({
    queryKey,
    queryFn: () =>
      databaseQueue.runTask(database => load(database, readToday())),
    select,
    meta: {recordTypes},
    enabled: useNavigation().isFocused,
  });
  useRefetchOnFocus(query);
  return query;
}

/**
 * Like `useRecordQuery`, for rows that load by page. The first page's cursor is
 * null, and `getNextCursor` returns null for the last page.
 */
export function usePagedRecordQuery<Row, Cursor>(
  queryKey: QueryKey,
  recordTypes: readonly RecordType[],
  loadPage: (database: Database, cursor: Cursor | null) => Promise<Row[]>,
  getNextCursor: (page: Row[]) => Cursor | null,
): UseInfiniteQueryResult<Row[]> {
  const {databaseQueue} = useServices();
  const query = useInfiniteQuery({
    queryKey,
    queryFn: ({pageParam}) =>
      databaseQueue.runTask(database =>
        loadPage(database, pageParam as Cursor | null),
      ),
    initialPageParam: null as Cursor | null,
    getNextPageParam: getNextCursor,
    select: ({pages}) => pages.flat(),
    meta: {recordTypes},
    enabled: useNavigation().isFocused,
  });
  useRefetchOnFocus(query);
  return query;
}

/** Runs `loadStore`, and again when `params` change. */
export function useStoreQuery(
  params: unknown,
  loadStore: () => Promise<unknown>,
): UseQueryResult<null> {
  const query = useQuery({
    // Screens share the store, so one's result is not valid for another.
    queryKey: [useId(), params],
    queryFn: () => loadStore().then(() => null),
    enabled: useNavigation().isFocused,
  });
  useRefetchOnFocus(query);
  return query;
}
