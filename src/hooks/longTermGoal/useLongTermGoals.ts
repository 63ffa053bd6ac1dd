import type {UseQueryResult} from '@tanstack/react-query';
import {useEffect} from 'react';
import {useServices} from '../../contexts/ServicesContext';
import type {
  DatedProgress,
  GoalDetail,
  LongTermProgress,
} from '../../model/goal/longTermProgress';
import {subscribeToEvent} from '../../services/appEvents';
import {
  loadDatedProgress,
  loadGoalDetail,
  loadLongTermProgress,
  loadStartCounts,
} from '../../services/db/longTermGoalRepository';
import {useRecordQuery} from '../common/queries';

const GOAL_RECORD_TYPES = ['longTermGoal', 'tally'] as const;

/** Refetches `query` after each write of taps, while its screen has focus. */
export function useRefetchOnCounting<Data>(
  query: UseQueryResult<Data>,
): UseQueryResult<Data> {
  const {events} = useServices();
  const {refetch, isEnabled} = query;
  useEffect(
    () =>
      isEnabled
        ? subscribeToEvent(events, 'countingStored', () => refetch())
        : undefined,
    [events, refetch, isEnabled],
  );
  return query;
}

export function useLongTermGoals(): UseQueryResult<DatedProgress[]> {
  return useRecordQuery(
    ['longTermGoals'],
    GOAL_RECORD_TYPES,
    loadDatedProgress,
  );
}

/** The data is null once the goal is deleted. */
export function useGoalProgress(
  goalId: string,
): UseQueryResult<LongTermProgress | null> {
  return useRecordQuery(
    ['goalProgress', goalId],
    GOAL_RECORD_TYPES,
    async (database, today) =>
      (await loadLongTermProgress(database, today, goalId))[0] ?? null,
  );
}

export function useGoalDetail(
  goalId: string,
): UseQueryResult<GoalDetail | null> {
  return useRefetchOnCounting(
    useRecordQuery(
      ['goalDetail', goalId],
      GOAL_RECORD_TYPES,
      (database, today) => loadGoalDetail(database, today, goalId),
    ),
  );
}

/** Today's taps of `dhikrId` that a new goal would include. */
export function useIncludedCount(dhikrId: string | undefined): number {
  const {data = 0} = useRecordQuery(
    ['goalIncludedCount', dhikrId],
    GOAL_RECORD_TYPES,
    async (database, today) =>
      dhikrId === undefined
        ? 0
        : (await loadStartCounts(database, today, dhikrId)).includedCount,
  );
  return data;
}
