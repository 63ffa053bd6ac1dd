import {maxBy} from '../../utils/arrays';
import type {LocalDate} from '../../utils/dates';
import {filterLiveRecords} from '../sync/records';
import {mapLatestVersions} from '../sync/recordVersions';
import {
  listBoundaryDates,
  planGoalChanges,
  resolveGoals,
  type GoalChange,
  type GoalHistory,
} from './goalHistory';
import {isGoalMet} from './progress';

/** `incoming` is the account's history at a first sign-in, or a backup's. */
export type JoinSide = 'device' | 'incoming';
export type JoinedHistories = Record<JoinSide, GoalHistory>;
/** Today's goal on each side. */
export type GoalConflict = Record<JoinSide, number>;

/** True also when `other` has no choice. */
function holdsLatestChoice(history: GoalHistory, other: GoalHistory): boolean {
  const choice = maxBy(
    other.changes.filter(change => change.data.isChosen),
    change => Date.parse(change.id),
  );
  return (
    choice === undefined ||
    history.changes.some(
      ({id, updatedAt, data}) =>
        id === choice.id &&
        updatedAt === choice.updatedAt &&
        data.goal === choice.data.goal,
    )
  );
}

/** Returns the goals to pick from, if each side chose one and they differ. */
export function findGoalConflict(
  {device, incoming}: JoinedHistories,
  today: LocalDate,
): GoalConflict | null {
  const goals = {
    device: resolveGoals(device.changes, [today])(today),
    incoming: resolveGoals(incoming.changes, [today])(today),
  };
  const isSettled =
    goals.device === goals.incoming ||
    holdsLatestChoice(device, incoming) ||
    holdsLatestChoice(incoming, device);
  return isSettled ? null : goals;
}

/**
 * Returns the changes to write after the merge of both sides' changes. A day
 * that one side met, and that the merged goal would undo, keeps that side's
 * goal. From today on, the goal is that of the side with the later choice, or of
 * `pickedSide` in a conflict.
 */
export function planGoalJoin(
  histories: JoinedHistories,
  {
    today,
    now,
    pickedSide = 'incoming',
  }: {today: LocalDate; now: number; pickedSide?: JoinSide},
): GoalChange[] {
  const {device, incoming} = histories;
  const dates = listBoundaryDates([device, incoming], today);
  const laterSide = holdsLatestChoice(device, incoming) ? device : incoming;
  const currentSide = findGoalConflict(histories, today)
    ? histories[pickedSide]
    : laterSide;
  const mergedChanges = filterLiveRecords(
    [...mapLatestVersions([...device.changes, ...incoming.changes]).values()],
    'dayGoal',
  );
  const getCurrentGoal = resolveGoals(currentSide.changes, dates);
  const getMergedGoal = resolveGoals(mergedChanges, dates);
  const sides = [device, incoming].map(({changes, totals}) => ({
    totals,
    getGoal: resolveGoals(changes, dates),
  }));

  function getRequiredGoal(date: LocalDate): number {
    const goal = date >= today ? getCurrentGoal(date) : getMergedGoal(date);
    const undoneDay = sides
      .map(({totals, getGoal}) => ({
        total: totals.get(date) ?? 0,
        goal: getGoal(date),
      }))
      .find(day => isGoalMet(day) && day.total < goal);
    return date !== today && undoneDay ? undoneDay.goal : goal;
  }
  return planGoalChanges(mergedChanges, {dates, now, getRequiredGoal});
}
