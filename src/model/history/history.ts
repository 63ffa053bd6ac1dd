import {sumBy} from '../../utils/arrays';
import type {LocalDate} from '../../utils/dates';
import type {CounterKey} from '../counter/counter';
import {isGoalMet, type DailyTotal} from '../goal/progress';

export const RECENT_DAY_COUNT = 30;

export interface HistoryOverview {
  /** The earliest date with counts; another time zone can put it after today. */
  firstDate: LocalDate;
  /** `RECENT_DAY_COUNT` consecutive days ending today, empty ones included. */
  recentDays: DailyTotal[];
  bestStreak: number;
  monthGoalDayCount: number;
  mostUsedKey: CounterKey;
}

/** A row of the list of days. */
export interface DaySummary extends DailyTotal {
  afterPrayerRunCount: number;
  otherRunCount: number;
  /** Distinct dhikrs and labels counted outside a run. */
  counterCount: number;
}

export type HeatLevel = 'empty' | 'underHalf' | 'underGoal' | 'goalMet';

export function getHeatLevel(day: DailyTotal | undefined): HeatLevel {
  if (!day || day.total === 0) {
    return 'empty';
  }
  if (isGoalMet(day)) {
    return 'goalMet';
  }
  return day.total < day.goal / 2 ? 'underHalf' : 'underGoal';
}

/** The rounded mean of the last `dayCount` days, none before `firstDate`. */
export function getDailyAverage(
  {recentDays, firstDate}: HistoryOverview,
  dayCount: number,
): {average: number; coveredDayCount: number} {
  const days = recentDays.slice(-dayCount).filter(day => day.date >= firstDate);
  const coveredDayCount = Math.max(1, days.length);
  return {
    average: Math.round(sumBy(days, day => day.total) / coveredDayCount),
    coveredDayCount,
  };
}

/** Returns the length of the longest series of consecutive `dayNumbers`. */
export function getLongestStreak(dayNumbers: readonly number[]): number {
  const sorted = [...dayNumbers].sort((a, b) => a - b);
  let longestStreak = 0;
  let streak = 0;
  sorted.forEach((dayNumber, index) => {
    streak = dayNumber - 1 === sorted[index - 1] ? streak + 1 : 1;
    longestStreak = Math.max(longestStreak, streak);
  });
  return longestStreak;
}
