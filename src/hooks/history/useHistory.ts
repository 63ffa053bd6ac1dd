import {useIsFocused} from '@react-navigation/native';
import {
  useInfiniteQuery,
  type UseInfiniteQueryResult,
  type UseQueryResult,
} from '@tanstack/react-query';
import {useServices} from '../../contexts/ServicesContext';
import type {DailyTotal} from '../../model/goal/progress';
import type {DaySummary, HistoryOverview} from '../../model/history/history';
import {RECORD_TYPES} from '../../model/sync/records';
import {loadDailyTotals} from '../../services/db/dailyTotalRepository';
import {
  DAY_PAGE_SIZE,
  loadDaySummaries,
  loadHistoryOverview,
} from '../../services/db/historyRepository';
import type {LocalDate} from '../../utils/dates';
import {getMonthEnd} from '../../utils/months';
import {useRecordQuery} from '../common/queries';

/** The data is null before the first count. */
export function useHistoryOverview(): UseQueryResult<HistoryOverview | null> {
  return useRecordQuery(['historyOverview'], RECORD_TYPES, loadHistoryOverview);
}

/** The days with counts, newest first, a page at a time. */
export function useDaySummaries(): UseInfiniteQueryResult<DaySummary[]> {
  const {databaseQueue} = useServices();
  return useInfiniteQuery({
    queryKey: ['daySummaries'],
    queryFn: ({pageParam: nextDate}) =>
      databaseQueue.runTask(database => loadDaySummaries(database, nextDate)),
    initialPageParam: null as LocalDate | null,
    getNextPageParam: days =>
      days.length === DAY_PAGE_SIZE ? days[DAY_PAGE_SIZE - 1].date : null,
    select: ({pages}) => pages.flat(),
    meta: {recordTypes: RECORD_TYPES},
    enabled: useIsFocused(),
  });
}

/** The days with counts in the month that begins on `monthStart`. */
export function useMonthTotals(
  monthStart: LocalDate,
): UseQueryResult<DailyTotal[]> {
  return useRecordQuery(['monthTotals', monthStart], RECORD_TYPES, database =>
    loadDailyTotals(database, monthStart, getMonthEnd(monthStart)),
  );
}
