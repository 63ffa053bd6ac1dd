import {countDaysBetween, type LocalDate} from '../../utils/dates';
import {MAX_GOAL_TOTAL} from '../limits';
import type {LongTermGoal} from '../sync/longTermGoal';
import type {DateTotal} from './progress';

export const GOAL_ROUND_LENGTH = 100;

/** Sums of the tallies of a goal's dhikr, on every device. */
export interface GoalTotals {
  sinceStartTotal: number;
  startDateTotal: number;
  todayTotal: number;
}

export interface GoalPace {
  endDate: LocalDate;
  /** Includes today. */
  remainingDayCount: number;
  /** Derived from the count before today, so today's taps do not change it. */
  dailyAmount: number;
  remainingTodayCount: number;
}

export interface LongTermProgress {
  goal: LongTermGoal;
  status: 'active' | 'pastEndDate' | 'completed';
  /** Exceeds `goal.total` when the dhikr is counted after the completion. */
  count: number;
  todayCount: number;
  remainingCount: number;
  /** Null unless the goal is active and has an end date. */
  pace: GoalPace | null;
}

export interface DatedProgress extends LongTermProgress {
  /** The date on which the count reached the total; null until it has. */
  completionDate: LocalDate | null;
}

export interface GoalDetail extends DatedProgress {
  /** The goal's latest days, up to today or its completion; at least a week. */
  recentDays: DateTotal[];
}

/** Returns the part of the dhikr's `total` on `date` that counts for `goal`. */
export function getGoalDayCount(
  {startDate, excludedCount}: LongTermGoal,
  date: LocalDate,
  total: number,
): number {
  if (date === startDate) {
    return Math.max(0, total - excludedCount);
  }
  return date < startDate ? 0 : total;
}

function derivePace(
  endDate: LocalDate,
  today: LocalDate,
  remainingCount: number,
  todayCount: number,
): GoalPace {
  const remainingDayCount = countDaysBetween(today, endDate) + 1;
  const dailyAmount = Math.ceil(
    (remainingCount + todayCount) / remainingDayCount,
  );
  const remainingTodayCount = Math.max(0, dailyAmount - todayCount);
  return {endDate, remainingDayCount, dailyAmount, remainingTodayCount};
}

export function deriveLongTermProgress(
  goal: LongTermGoal,
  {sinceStartTotal, startDateTotal, todayTotal}: GoalTotals,
  today: LocalDate,
): LongTermProgress {
  const {initialCount, excludedCount, total, endDate} = goal;
  const count =
    initialCount + sinceStartTotal - Math.min(excludedCount, startDateTotal);
  const todayCount = getGoalDayCount(goal, today, todayTotal);
  const remainingCount = Math.max(0, total - count);
  const counts = {goal, count, todayCount, remainingCount, pace: null};
  if (remainingCount === 0) {
    return {...counts, status: 'completed'};
  }
  if (endDate !== null && endDate < today) {
    return {...counts, status: 'pastEndDate'};
  }
  const pace =
    endDate === null
      ? null
      : derivePace(endDate, today, remainingCount, todayCount);
  return {...counts, status: 'active', pace};
}

/**
 * Returns the pace that `draft` would have once saved, or null without one.
 * `stored` is the edited goal's progress, and null for a new goal.
 */
export function previewPace(
  {
    total,
    initialCount,
    endDate,
  }: Pick<LongTermGoal, 'total' | 'initialCount' | 'endDate'>,
  stored: LongTermProgress | null,
  today: LocalDate,
): GoalPace | null {
  const countedTotal = stored ? stored.count - stored.goal.initialCount : 0;
  const remainingCount = total - initialCount - countedTotal;
  return endDate !== null && endDate >= today && remainingCount > 0
    ? derivePace(endDate, today, remainingCount, stored?.todayCount ?? 0)
    : null;
}

export function isGoalCompleted({status}: LongTermProgress): boolean {
  return status === 'completed';
}

export function wasUnfinishedYesterday(progress: LongTermProgress): boolean {
  return progress.count - progress.todayCount < progress.goal.total;
}

/** Without a daily amount, a goal is due until the day's first count. */
export function isGoalDue(progress: LongTermProgress): boolean {
  const {status, pace, todayCount} = progress;
  return (
    status === 'active' &&
    (pace ? pace.remainingTodayCount > 0 : todayCount === 0)
  );
}

/** Returns the rounded daily mean from the start date to `lastDate`. */
export function getGoalAverage(
  {goal, count}: LongTermProgress,
  lastDate: LocalDate,
): number {
  const dayCount = countDaysBetween(goal.startDate, lastDate) + 1;
  const countedTotal = Math.min(count, goal.total) - goal.initialCount;
  return Math.round(Math.max(0, countedTotal) / Math.max(1, dayCount));
}

/** Returns how much of `todayTotal` the completed goals of `dhikrId` used. */
export function getExcludedCount(
  progresses: readonly LongTermProgress[],
  dhikrId: string,
  todayTotal: number,
): number {
  const usedCounts = progresses
    .filter(progress => progress.goal.dhikrId === dhikrId)
    .filter(isGoalCompleted)
    .map(({goal, count}) => todayTotal - (count - goal.total));
  return Math.min(MAX_GOAL_TOTAL, Math.max(0, ...usedCounts));
}
