import type {CountingRecords} from '../counter/countingChanges';
import {
  isGoalCompleted,
  isGoalDue,
  wasUnfinishedYesterday,
  type LongTermProgress,
} from '../goal/longTermProgress';
import {deriveDailyPractice} from '../routine/dailyPractice';
import type {Prayer, PrayerChoice} from '../routine/prayers';
import {
  DAILY_ROUTINE_IDS,
  getBuiltInRoutine,
  isRoutineId,
  type AfterPrayerRoutineId,
  type EnabledSteps,
  type RoutineId,
} from '../routine/routines';
import {
  findResumableRun,
  isRunCurrent,
  listResumableRuns,
  type RunContext,
} from '../routine/runs';
import {deriveSequence, type Sequence} from '../routine/sequence';
import {findPeriod, getCurrentPrayer, isInPeriod} from '../schedule/periods';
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
  routineId: RoutineId;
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
  goalProgresses: readonly LongTermProgress[];
}

function createRoutineItem(
  records: CountingRecords,
  context: DayPlanContext,
  routineId: RoutineId,
  prayer: PrayerChoice,
): RoutineItem {
  const routine = getBuiltInRoutine(routineId, context.enabledSteps);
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
  const run = listResumableRuns(records, context).find(candidate =>
    isRunCurrent(candidate, context),
  );
  return run && isRoutineId(run.routineId)
    ? createRoutineItem(records, context, run.routineId, run.prayer)
    : undefined;
}

/**
 * The due item is an unfinished run, else the current prayer's sequence, else
 * the first visible item whose time it is, else the first due goal.
 */
export function deriveDayPlan(
  records: CountingRecords,
  context: DayPlanContext,
): DayPlan {
  const {now, schedule, afterPrayerRoutineId, layout} = context;
  const {completedPrayers, completedRoutineIds} = deriveDailyPractice(
    records,
    context,
  );
  const currentPrayer = getCurrentPrayer(schedule, now);
  const duePrayer = completedPrayers.includes(currentPrayer)
    ? undefined
    : currentPrayer;
  const routineItems = DAILY_ROUTINE_IDS.map(routineId => ({
    ...createRoutineItem(records, context, routineId, 'none'),
    isCompleted: completedRoutineIds.includes(routineId),
    isCurrent: isInPeriod(findPeriod(schedule, routineId, now), now),
  }));
  const items = [...routineItems, ...listGoalItems(context.goalProgresses)];
  const {visibleItems} = arrangeItems(items, layout);
  const dueItem =
    findUnfinishedItem(records, context) ??
    (duePrayer &&
      createRoutineItem(records, context, afterPrayerRoutineId, duePrayer)) ??
    visibleItems.find(item => item.isCurrent && !item.isCompleted) ??
    visibleItems.find(item => item.kind === 'goal' && isGoalDue(item.progress));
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
