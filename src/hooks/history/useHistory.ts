import {useCallback, useRef, useState} from 'react';
import {useServices} from '../../contexts/ServicesContext';
import type {DaySummary, HistoryOverview} from '../../model/history/history';
import type {DailyTotal} from '../../model/goal/progress';
import type {Database} from '../../platform/database';
import {loadDailyTotals} from '../../services/db/dailyTotalRepository';
import {
  DAY_PAGE_SIZE,
  loadDaySummaries,
  loadHistoryOverview,
} from '../../services/db/historyRepository';
import {addDays, type LocalDate} from '../../utils/dates';
import {getMonthEnd} from '../../utils/months';
import {useToday} from '../goal/useProgress';
import {useScreenQuery} from '../common/useScreenQuery';
import type {ScreenTask} from '../common/useScreenTask';
import {useSubmission} from '../common/useSubmission';

export interface HistoryContent {
  /** Null before the first count. */
  overview: HistoryOverview | null;
  days: DaySummary[];
  hasPageFailed: boolean;
  loadNextPage: () => void;
}

interface ExtendedList {
  /** The query result that `days` extends; a reload replaces it. */
  baseDays: DaySummary[];
  days: DaySummary[];
}

export function useHistory(): ScreenTask<HistoryContent> {
  const {databaseQueue} = useServices();
  const today = useToday();
  // A reload reads as many days as were listed, which keeps the scroll offset.
  const dayLimit = useRef(DAY_PAGE_SIZE);
  const [extendedList, setExtendedList] = useState<ExtendedList>();
  const pageLoad = useSubmission();
  const query = useScreenQuery(
    useCallback(
      async (database: Database) => ({
        overview: await loadHistoryOverview(database, today),
        baseDays: await loadDaySummaries(
          database,
          today,
          today,
          dayLimit.current,
        ),
      }),
      [today],
    ),
  );
  if (query.status !== 'loaded') {
    return query;
  }

  const {overview, baseDays} = query.data;
  const days =
    extendedList?.baseDays === baseDays ? extendedList.days : baseDays;
  const loadNextPage = (): void => {
    const oldestDate = days[days.length - 1]?.date;
    if (!oldestDate || oldestDate === overview?.firstDate) {
      return;
    }
    pageLoad.submit(async () => {
      dayLimit.current = days.length + DAY_PAGE_SIZE;
      const page = await databaseQueue.runTask(database =>
        loadDaySummaries(database, today, addDays(oldestDate, -1)),
      );
      setExtendedList({baseDays, days: [...days, ...page]});
    });
  };
  return {
    ...query,
    data: {overview, days, hasPageFailed: pageLoad.hasFailed, loadNextPage},
  };
}

/** The days with counts in the month that begins on `monthStart`. */
export function useMonthTotals(
  monthStart: LocalDate,
): ScreenTask<DailyTotal[]> {
  const today = useToday();
  return useScreenQuery(
    useCallback(
      (database: Database) =>
        loadDailyTotals(database, today, monthStart, getMonthEnd(monthStart)),
      [today, monthStart],
    ),
  );
}
