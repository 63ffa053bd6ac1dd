import type {LocalDate} from '../../utils/dates';
import type {CountingChange} from '../counter/countingChanges';

export interface DateTotal {
  date: LocalDate;
  total: number;
}

export interface DailyTotal extends DateTotal {
  goal: number;
}

/** Today's total, goal and streak, which Home, reminders and widgets share. */
export interface Progress extends DailyTotal {
  /** Consecutive goal days ending yesterday. */
  previousStreak: number;
  /** Time of the latest tap on any device; null before the first one. */
  lastActiveAt: number | null;
  /**
   * The coming dates that already have counts or a goal change, ascending, as
   * after crossing the date line eastward.
   */
  laterDays: readonly DailyTotal[];
}

/** Returns the total and the goal of `date`, which is today or later. */
export function getDailyTotal(progress: Progress, date: LocalDate): DailyTotal {
  const latestDay =
    progress.laterDays.filter(day => day.date <= date).pop() ?? progress;
  const total = latestDay.date === date ? latestDay.total : 0;
  return {date, total, goal: latestDay.goal};
}

export function isGoalMet({total, goal}: Omit<DailyTotal, 'date'>): boolean {
  return total >= goal;
}

export function getRemainingCount(day: Omit<DailyTotal, 'date'>): number {
  return Math.max(0, day.goal - day.total);
}

/** The streak ends today, or yesterday while today's goal is open. */
export function getStreak(progress: Progress): number {
  return progress.previousStreak + (isGoalMet(progress) ? 1 : 0);
}

/** Returns the date whose total `change` alters, if it alters one. */
export function getChangedDate(change: CountingChange): LocalDate | undefined {
  if (change.kind === 'addTaps') {
    return change.tally.date;
  }
  return change.kind === 'removeTaps' ? change.tallyKey.date : undefined;
}

function applyChange(progress: Progress, change: CountingChange): Progress {
  if (getChangedDate(change) !== progress.date) {
    return progress;
  }
  switch (change.kind) {
    case 'addTaps':
      return {
        ...progress,
        total: progress.total + change.tally.count,
        lastActiveAt: change.tally.lastTapAt,
      };
    case 'removeTaps':
      return {...progress, total: Math.max(0, progress.total - change.count)};
    default:
      return progress;
  }
}

/** Ignores changes to dates other than `progress.date`. */
export function applyChangesToProgress(
  progress: Progress,
  changes: readonly CountingChange[],
): Progress {
  return changes.reduce(applyChange, progress);
}
