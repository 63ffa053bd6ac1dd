import type {
  UseInfiniteQueryResult,
  UseQueryResult,
} from '@tanstack/react-query';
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
import {usePagedRecordQuery, useRecordQuery} from '../common/queries';

/** The data is null before the first count. */
export function useHistoryOverview(): UseQueryResult<HistoryOverview | null> {
  return useRecordQuery(['historyOverview'], RECORD_TYPES, loadHistoryOverview);
}

/** The days with counts, newest first, a page at a time. */
export function useDaySummaries(): UseInfiniteQueryResult<DaySummary[]> {
  return usePagedRecordQuery(
    ['daySummaries'],
    RECORD_TYPES,
    loadDaySummaries,
    days =>
      days.length === DAY_PAGE_SIZE ? days[DAY_PAGE_SIZE - 1].date : null,
  );
}

/** The days with counts in the month that begins on `monthStart`. */
export function useMonthTotals(
  monthStart: LocalDate,
): UseQueryResult<DailyTotal[]> {
  return useRecordQuery(['monthTotals', monthStart], RECORD_TYPES, database =>
    loadDailyTotals(database, monthStart, getMonthEnd(monthStart)),
  );
}
