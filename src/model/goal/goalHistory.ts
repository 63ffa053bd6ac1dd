import {addDays, type LocalDate} from '../../utils/dates';
import {
  filterLiveRecords,
  type LiveRecord,
  type SyncedRecord,
} from '../sync/records';

export const DEFAULT_DAILY_GOAL = 100;

/** Applies from the date in its `id` until the next change. */
export type GoalChange = LiveRecord<'dayGoal'>;
export type ValuesByDate = Map<LocalDate, number>;

export interface GoalHistory {
  changes: GoalChange[];
  /** Holds only the days with counts. */
  totals: ValuesByDate;
}

/** Adds the tallies among `records` to `totals`, and returns it. */
export function addTotals(
  totals: ValuesByDate,
  records: readonly SyncedRecord[],
): ValuesByDate {
  for (const {data} of filterLiveRecords(records, 'tally')) {
    if (data.count > 0) {
      totals.set(data.date, (totals.get(data.date) ?? 0) + data.count);
    }
  }
  return totals;
}

/** Returns `today`, each date that `histories` name, and the day after each. */
export function listBoundaryDates(
  histories: GoalHistory[],
  today: LocalDate,
): LocalDate[] {
  const dates = histories.flatMap(({changes, totals}) => [
    ...changes.map(change => change.id),
    ...totals.keys(),
  ]);
  const nextDates = [today, ...dates].map(date => addDays(date, 1));
  return [...new Set([today, ...dates, ...nextDates])].sort();
}

/** Returns a look-up of the goal that `changes` give each of `dates`. */
export function resolveGoals(
  changes: readonly GoalChange[],
  dates: readonly LocalDate[],
  initialGoal = DEFAULT_DAILY_GOAL,
): (date: LocalDate) => number {
  const goals = new Map(changes.map(({id, data}) => [id, data.goal]));
  let goal = initialGoal;
  for (const date of [...dates, ...goals.keys()].sort()) {
    goal = goals.get(date) ?? goal;
    goals.set(date, goal);
  }
  return date => goals.get(date) ?? initialGoal;
}

interface GoalPlan {
  /** Ascending; includes the date of each of `changes` from the first on. */
  dates: readonly LocalDate[];
  getRequiredGoal(date: LocalDate): number;
  /** Gets a change that is marked as the user's choice, needed or not. */
  chosenDate?: LocalDate;
  now: number;
}

/** Returns the fewest changes that give each date its required goal. */
export function planGoalChanges(
  changes: readonly GoalChange[],
  {dates, getRequiredGoal, chosenDate, now}: GoalPlan,
): GoalChange[] {
  const changesByDate = new Map(changes.map(change => [change.id, change]));
  let previousGoal = resolveGoals(changes, [dates[0]])(dates[0]);
  return dates.flatMap((date): GoalChange[] => {
    const stored = changesByDate.get(date);
    const goal = getRequiredGoal(date);
    const isUnchanged = goal === (stored?.data.goal ?? previousGoal);
    previousGoal = goal;
    if (isUnchanged && date !== chosenDate) {
      return [];
    }
    const isChosen = date === chosenDate || (stored?.data.isChosen ?? false);
    const data = {goal, isChosen};
    return [{type: 'dayGoal', id: date, updatedAt: now, deleted: false, data}];
  });
}

/**
 * Returns the changes that set `goal` from `today` on. Travel or a wrong clock
 * can have left later dates: they take `goal` too, unless it would undo a met one.
 */
export function planGoalChoice(
  history: GoalHistory,
  {goal, today, now}: {goal: number; today: LocalDate; now: number},
): GoalChange[] {
  const dates = listBoundaryDates([history], today).filter(
    date => date >= today,
  );
  const getGoal = resolveGoals(history.changes, dates);
  return planGoalChanges(history.changes, {
    dates,
    chosenDate: today,
    now,
    getRequiredGoal: date => {
      const total = history.totals.get(date) ?? 0;
      return date > today && total >= getGoal(date) ? getGoal(date) : goal;
    },
  });
}
