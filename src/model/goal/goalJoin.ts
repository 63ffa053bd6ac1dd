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
 * keeps the goal of the side that met it, else of the side that counted more.
 * Today and days without counts follow `pickedSide`, by default the side with
 * the later choice.
 */
export function planGoalJoin(
  {device, incoming}: JoinedHistories,
  {
    today,
    now,
    pickedSide,
  }: {today: LocalDate; now: number; pickedSide?: JoinSide},
): GoalChange[] {
  const dates = listBoundaryDates([device, incoming], today);
  const isDeviceCurrent = pickedSide
    ? pickedSide === 'device'
    : holdsLatestChoice(device, incoming);
  const [current, other] = (
    isDeviceCurrent ? [device, incoming] : [incoming, device]
  ).map(({changes, totals}) => {
    const getGoal = resolveGoals(changes, dates);
    const getTotal = (date: LocalDate): number => totals.get(date) ?? 0;
    const isMet = (date: LocalDate): boolean => getTotal(date) >= getGoal(date);
    return {getGoal, getTotal, isMet};
  });
  const isOtherSideKept = (date: LocalDate): boolean =>
    current.isMet(date) === other.isMet(date)
      ? other.getTotal(date) > current.getTotal(date)
      : other.isMet(date);

  const merged = mapLatestVersions([...device.changes, ...incoming.changes]);
  return planGoalChanges(filterLiveRecords([...merged.values()], 'dayGoal'), {
    dates,
    now,
    getRequiredGoal: date =>
      (date !== today && isOtherSideKept(date) ? other : current).getGoal(date),
  });
}
