import type {LocalDate} from '../../utils/dates';
import type {CountingRecords} from '../counter/countingChanges';
import {
  deriveLongTermProgress,
  isGoalDue,
  type LongTermProgress,
} from '../goal/longTermProgress';
import type {DateTotal} from '../goal/progress';
import type {Library} from '../library/library';
import {listRunsCompletedOn} from '../routine/dailyPractice';
import type {Prayer} from '../routine/prayers';
import {isAfterPrayerRoutine, isDailyRoutine} from '../routine/routines';
import {findScheduleDate, type RunStart} from '../routine/runs';
import {getCountingDate} from '../schedule/countingDate';
import type {Schedule} from '../schedule/schedule';
import type {ReminderSubject} from '../sync/practiceReminder';
import type {SequenceRun} from '../sync/records';

/** The stored records of every device that tell whether a subject is due. */
export interface SubjectRecords {
  runRecords: CountingRecords;
  goalProgresses: readonly LongTermProgress[];
  /** From today on; travel can have left counts on later dates. */
  dhikrDays: readonly (DateTotal & {dhikrId: string})[];
  /** By dhikr id, the counter targets that the user has chosen. */
  targets: ReadonlyMap<string, number | null>;
}

export interface SubjectContext extends SubjectRecords {
  library: Library;
  schedule: Schedule;
  dayStartHour: number;
}

export function getSubjectKey({kind, id}: ReminderSubject): string {
  return `${kind}-${id}`;
}

export function findGoalProgress(
  {goalProgresses}: Pick<SubjectRecords, 'goalProgresses'>,
  goalId: string,
): LongTermProgress | undefined {
  return goalProgresses.find(({goal}) => goal.id === goalId);
}

/** False for a subject that is deleted, or that sync has not delivered yet. */
export function isSubjectAvailable(
  {kind, id}: ReminderSubject,
  context: SubjectContext,
): boolean {
  const {library} = context;
  switch (kind) {
    case 'afterPrayer':
      return true;
    case 'routine':
      return (
        isDailyRoutine(id) ||
        library.customRoutines.some(routine => routine.id === id)
      );
    case 'dhikr':
      return library.isDhikrAvailable(id);
    case 'goal':
      return findGoalProgress(context, id) !== undefined;
  }
}

function getDhikrTotal(
  {dhikrDays}: SubjectRecords,
  dhikrId: string,
  date: LocalDate,
): number {
  return (
    dhikrDays.find(day => day.dhikrId === dhikrId && day.date === date)
      ?.total ?? 0
  );
}

/** Due until the day's count reaches the counter's target, or 1 without one. */
function isDhikrDueOn(
  dhikrId: string,
  date: LocalDate,
  context: SubjectContext,
): boolean {
  const {targets, library} = context;
  const target = targets.has(dhikrId)
    ? targets.get(dhikrId)
    : library.findDhikr(dhikrId)?.defaultTarget;
  return getDhikrTotal(context, dhikrId, date) < (target ?? 1);
}

function isGoalDueOn(
  goalId: string,
  date: LocalDate,
  context: SubjectContext,
): boolean {
  const progress = findGoalProgress(context, goalId);
  if (!progress) {
    return false;
  }
  const {goal, count} = progress;
  // `count` already leaves out the excluded taps of the start date.
  const totals = {
    sinceStartTotal: count - goal.initialCount,
    startDateTotal: 0,
    todayTotal: getDhikrTotal(context, goal.dhikrId, date),
  };
  return isGoalDue(deriveLongTermProgress(goal, totals, date));
}

/** Tells whether one of `runs` is completed in the period of a run begun at `start`. */
function hasCompletedRun(
  runs: SequenceRun[],
  start: RunStart,
  {runRecords, schedule}: SubjectContext,
): boolean {
  return (
    runs.length > 0 &&
    listRunsCompletedOn(
      {...runRecords, runs},
      findScheduleDate(start, schedule),
      schedule,
    ).length > 0
  );
}

function isRoutineDueAt(
  routineId: string,
  startedAt: number,
  context: SubjectContext,
): boolean {
  const runs = context.runRecords.runs.filter(
    run => run.routineId === routineId,
  );
  return (
    Boolean(context.library.findRoutine(routineId)?.steps.length) &&
    !hasCompletedRun(runs, {routineId, prayer: 'none', startedAt}, context)
  );
}

function isAfterPrayerDueAt(
  prayer: Prayer,
  startedAt: number,
  context: SubjectContext,
): boolean {
  const runs = context.runRecords.runs.filter(
    run => isAfterPrayerRoutine(run.routineId) && run.prayer === prayer,
  );
  return !hasCompletedRun(
    runs,
    {routineId: 'post-prayer', prayer, startedAt},
    context,
  );
}

/**
 * Tells whether `subject` is still open at `timestamp`: a routine in the period
 * of a run started then, and a dhikr or a goal on that counting date.
 */
export function isSubjectDue(
  subject: ReminderSubject,
  timestamp: number,
  context: SubjectContext,
): boolean {
  const {schedule, dayStartHour} = context;
  const getDate = (): LocalDate =>
    getCountingDate(timestamp, schedule.timeZone, dayStartHour);
  switch (subject.kind) {
    case 'afterPrayer':
      return isAfterPrayerDueAt(subject.id, timestamp, context);
    case 'routine':
      return isRoutineDueAt(subject.id, timestamp, context);
    case 'dhikr':
      return isDhikrDueOn(subject.id, getDate(), context);
    case 'goal':
      return isGoalDueOn(subject.id, getDate(), context);
  }
}
