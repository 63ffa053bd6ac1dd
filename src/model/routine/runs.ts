import {HOUR_MS, MINUTE_MS, type LocalDate} from '../../utils/dates';
import {
  sumTallies,
  type CountingChange,
  type CountingRecords,
  type StepMark,
} from '../counter/countingChanges';
import {
  findPeriod,
  getCurrentPrayer,
  getPeriodOn,
  getScheduleDate,
  type Period,
} from '../schedule/periods';
import type {Schedule} from '../schedule/schedule';
import type {SequenceRun, Tally} from '../sync/records';
import type {PrayerChoice} from './prayers';
import {isAfterPrayerRoutine, isDailyRoutine} from './routines';

const RUN_IDLE_TIMEOUT_MS = 2 * HOUR_MS;
/** Keeps a run that is in use from expiring at the end of its period. */
const PERIOD_END_IDLE_TIMEOUT_MS = 30 * MINUTE_MS;

/** The instant at which runs are evaluated, and the day's prayer times. */
export interface RunTime {
  now: number;
  schedule: Schedule;
}

export interface RunContext extends RunTime {
  deviceId: string;
}

export type RunStart = Pick<SequenceRun, 'routineId' | 'prayer' | 'startedAt'>;

export function listRunTallies(
  records: CountingRecords,
  run: SequenceRun | undefined,
): Tally[] {
  return records.tallies.filter(tally => tally.parentId === run?.id);
}

export function listRunMarks(
  records: CountingRecords,
  run: SequenceRun | undefined,
): StepMark[] {
  return records.stepMarks.filter(mark => mark.runId === run?.id);
}

/** A run without a period of its own lasts from Fajr to Fajr. */
function getRunPeriod(
  {routineId, prayer, startedAt}: RunStart,
  schedule: Schedule,
): Pick<Period, 'date' | 'end'> {
  if (isDailyRoutine(routineId)) {
    return findPeriod(schedule, routineId, startedAt);
  }
  return prayer === 'none'
    ? getPeriodOn(schedule, 'isha', getScheduleDate(schedule, startedAt))
    : findPeriod(schedule, prayer, startedAt);
}

/** Returns the schedule date of the period that a run begun at `start` belongs to. */
export function findScheduleDate(
  start: RunStart,
  schedule: Schedule,
): LocalDate {
  return getRunPeriod(start, schedule).date;
}

/** Prefers the stored date, since travel changes `schedule`. */
export function getRunDate(run: SequenceRun, schedule: Schedule): LocalDate {
  return run.scheduleDate ?? findScheduleDate(run, schedule);
}

function getExpiryTime(
  run: RunStart,
  lastActiveAt: number,
  schedule: Schedule,
): number {
  if (isAfterPrayerRoutine(run.routineId)) {
    return lastActiveAt + RUN_IDLE_TIMEOUT_MS;
  }
  const {end} = getRunPeriod(run, schedule);
  return run.startedAt < end
    ? Math.max(end, lastActiveAt + PERIOD_END_IDLE_TIMEOUT_MS)
    : lastActiveAt + RUN_IDLE_TIMEOUT_MS;
}

/**
 * Returns `abandoned` for an unfinished run that has expired: an after-prayer
 * run after two idle hours, and any other at the end of its period.
 */
export function getRunStatus(
  run: RunStart & Pick<SequenceRun, 'status'>,
  lastActiveAt: number,
  {now, schedule}: RunTime,
): SequenceRun['status'] {
  return run.status === 'inProgress' &&
    now >= getExpiryTime(run, lastActiveAt, schedule)
    ? 'abandoned'
    : run.status;
}

function getLastActiveTime(records: CountingRecords, run: SequenceRun): number {
  return Math.max(
    run.startedAt,
    ...listRunTallies(records, run).map(tally => tally.lastTapAt),
    ...listRunMarks(records, run).map(mark => mark.markedAt),
  );
}

function hasProgress(records: CountingRecords, run: SequenceRun): boolean {
  return (
    sumTallies(listRunTallies(records, run)) > 0 ||
    listRunMarks(records, run).length > 0
  );
}

function isExpired(
  records: CountingRecords,
  run: SequenceRun,
  time: RunTime,
): boolean {
  return (
    getRunStatus(run, getLastActiveTime(records, run), time) !== run.status
  );
}

/** Only the device that started a run resumes it or stores its expiry. */
function listUnfinishedRuns(
  records: CountingRecords,
  deviceId: string,
): SequenceRun[] {
  return records.runs.filter(
    run => run.deviceId === deviceId && run.status === 'inProgress',
  );
}

/** Returns the runs that can be continued, the latest started first. */
export function listResumableRuns(
  records: CountingRecords,
  context: RunContext,
): SequenceRun[] {
  return listUnfinishedRuns(records, context.deviceId)
    .filter(
      run => hasProgress(records, run) && !isExpired(records, run, context),
    )
    .sort((a, b) => b.startedAt - a.startedAt);
}

/** Tells whether no prayer's period has begun since `timestamp`. */
export function isInCurrentPrayerPeriod(
  timestamp: number,
  {now, schedule}: RunTime,
): boolean {
  const date = getScheduleDate(schedule, now);
  return (
    timestamp >=
    getPeriodOn(schedule, getCurrentPrayer(schedule, now), date).start
  );
}

/** False for the run of an earlier prayer, which resumes only on request. */
export function isRunCurrent(run: SequenceRun, time: RunTime): boolean {
  const currentPrayer = getCurrentPrayer(time.schedule, time.now);
  return (
    !isAfterPrayerRoutine(run.routineId) ||
    run.prayer === currentPrayer ||
    isInCurrentPrayerPeriod(run.startedAt, time)
  );
}

/** Returns the run that opening `routineId`, for `prayer` if given, resumes. */
export function findResumableRun(
  records: CountingRecords,
  context: RunContext,
  routineId: string,
  prayer?: PrayerChoice,
): SequenceRun | undefined {
  return listResumableRuns(records, context).find(
    run =>
      run.routineId === routineId &&
      (prayer ? run.prayer === prayer : isRunCurrent(run, context)),
  );
}

export function abandonRun(run: SequenceRun): CountingChange {
  return {kind: 'saveRun', run: {...run, status: 'abandoned'}};
}

/** Returns the changes that store the status of this device's expired runs. */
export function abandonExpiredRuns(
  records: CountingRecords,
  context: RunContext,
): CountingChange[] {
  return listUnfinishedRuns(records, context.deviceId)
    .filter(run => isExpired(records, run, context))
    .map(abandonRun);
}
