import {getWeekday} from '../../utils/dates';
import type {CountingRecords} from '../counter/countingChanges';
import {
  isGoalCompleted,
  isGoalDue,
  wasUnfinishedYesterday,
  type LongTermProgress,
} from '../goal/longTermProgress';
import type {Library} from '../library/library';
import {deriveDailyPractice} from '../routine/dailyPractice';
import type {Prayer, PrayerChoice} from '../routine/prayers';
import {
  DAILY_ROUTINE_IDS,
  getBuiltInRoutine,
  type AfterPrayerRoutineId,
  type EnabledSteps,
  type Routine,
} from '../routine/routines';
import {
  findResumableRun,
  isRunCurrent,
  listResumableRuns,
  type RunContext,
} from '../routine/runs';
import {deriveSequence, type Sequence} from '../routine/sequence';
import {
  findPeriod,
  getCurrentPrayer,
  getScheduleDate,
  isInPeriod,
} from '../schedule/periods';
import {arrangeItems, type TodayLayout} from './todayLayout';

interface ItemState {
  /** Stable and unique; `TodayLayout` stores it. */
  key: string;
  isCompleted: boolean;
  /** Whether this is the item's time of day. */
  isCurrent: boolean;
}

export interface RoutineItem extends ItemState {
  kind: 'routine';
  routineId: string;
  /** Has a `run` when this device can resume one. */
  sequence: Sequence;
}

export interface GoalItem extends ItemState {
  kind: 'goal';
  progress: LongTermProgress;
}

/** What the due button or a row of the Today list opens. */
export type TodayItem = RoutineItem | GoalItem;

export interface DayPlan {
  completedPrayers: Prayer[];
  /** The current prayer, until its sequence is completed. */
  duePrayer: Prayer | undefined;
  /** Every item that the Today list can show, hidden or not. */
  items: TodayItem[];
  dueItem: TodayItem | undefined;
  /** The visible items other than `dueItem`, unfinished first. */
  listedItems: TodayItem[];
}

interface DayPlanContext extends RunContext {
  afterPrayerRoutineId: AfterPrayerRoutineId;
  enabledSteps: EnabledSteps;
  layout: TodayLayout;
  library: Library;
  goalProgresses: readonly LongTermProgress[];
}

function createRoutineItem(
  records: CountingRecords,
  context: DayPlanContext,
  routine: Routine,
  prayer: PrayerChoice,
): RoutineItem {
  const routineId = routine.id;
  const run = findResumableRun(records, context, routineId, prayer);
  return {
    kind: 'routine',
    key: routineId,
    routineId,
    sequence: deriveSequence(routine, prayer, run, records),
    isCompleted: false,
    isCurrent: true,
  };
}

/** A completed goal stays until the end of its last day. */
function listGoalItems(progresses: readonly LongTermProgress[]): GoalItem[] {
  return progresses.filter(wasUnfinishedYesterday).map(progress => ({
    kind: 'goal',
    key: progress.goal.id,
    progress,
    isCompleted:
      isGoalCompleted(progress) || progress.pace?.remainingTodayCount === 0,
    isCurrent: false,
  }));
}

function findUnfinishedItem(
  records: CountingRecords,
  context: DayPlanContext,
): TodayItem | undefined {
  const {library, enabledSteps} = context;
  for (const run of listResumableRuns(records, context)) {
    const routine = library.findRoutine(run.routineId, enabledSteps);
    if (routine?.steps.length && isRunCurrent(run, context)) {
      return createRoutineItem(records, context, routine, run.prayer);
    }
  }
  return undefined;
}

/** A custom routine is listed on its weekdays, and on any day that it has a run. */
function isListedToday(
  item: TodayItem,
  {library, now, schedule}: DayPlanContext,
): boolean {
  const routine = library.customRoutines.find(({id}) => id === item.key);
  return (
    !routine ||
    routine.weekdays.includes(getWeekday(getScheduleDate(schedule, now))) ||
    item.isCompleted ||
    (item.kind === 'routine' && item.sequence.run !== undefined)
  );
}

function isDueAllDay(item: TodayItem): boolean {
  if (item.kind === 'goal') {
    return isGoalDue(item.progress);
  }
  const {name, steps} = item.sequence.routine;
  return name !== null && steps.length > 0 && !item.isCompleted;
}

/**
 * The due item is an unfinished run, else the current prayer's sequence, else
 * the first visible item whose time it is, else the first due custom routine
 * or goal.
 */
export function deriveDayPlan(
  records: CountingRecords,
  context: DayPlanContext,
): DayPlan {
  const {now, schedule, afterPrayerRoutineId, enabledSteps, layout, library} =
    context;
  const {completedPrayers, completedRoutineIds} = deriveDailyPractice(
    records,
    context,
  );
  const currentPrayer = getCurrentPrayer(schedule, now);
  const duePrayer = completedPrayers.includes(currentPrayer)
    ? undefined
    : currentPrayer;
  const routineItems = DAILY_ROUTINE_IDS.map(routineId => ({
    ...createRoutineItem(
      records,
      context,
      getBuiltInRoutine(routineId, enabledSteps),
      'none',
    ),
    isCompleted: completedRoutineIds.includes(routineId),
    isCurrent: isInPeriod(findPeriod(schedule, routineId, now), now),
  }));
  const customItems = library.customRoutines.map(routine => ({
    ...createRoutineItem(records, context, routine, 'none'),
    isCompleted: completedRoutineIds.includes(routine.id),
    isCurrent: false,
  }));
  const items = [
    ...listGoalItems(context.goalProgresses),
    ...routineItems,
    ...customItems,
  ];
  const visibleItems = arrangeItems(items, layout).visibleItems.filter(item =>
    isListedToday(item, context),
  );
  const dueItem =
    findUnfinishedItem(records, context) ??
    (duePrayer &&
      createRoutineItem(
        records,
        context,
        getBuiltInRoutine(afterPrayerRoutineId, enabledSteps),
        duePrayer,
      )) ??
    visibleItems.find(item => item.isCurrent && !item.isCompleted) ??
    visibleItems.find(isDueAllDay);
  return {
    completedPrayers,
    duePrayer,
    items,
    dueItem,
    listedItems: visibleItems
      .filter(item => item.key !== dueItem?.key)
      .sort((a, b) => Number(a.isCompleted) - Number(b.isCompleted)),
  };
}
