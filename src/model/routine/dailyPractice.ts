import {HOUR_MS, type LocalDate} from '../../utils/dates';
import {sumTallies, type CountingRecords} from '../counter/countingChanges';
import {getCurrentPrayer, getScheduleDate} from '../schedule/periods';
import type {Schedule} from '../schedule/schedule';
import type {SequenceRun} from '../sync/records';
import {PRAYERS, type Prayer, type PrayerChoice} from './prayers';
import {isAfterPrayerRoutine} from './routines';
import {getRunDate, listRunTallies, type RunTime} from './runs';

/** A local timetable can start a prayer this much earlier than the estimate. */
const MAX_ESTIMATE_ERROR_MS = HOUR_MS;

/** The prayers and routines whose run was completed today, on any device. */
export interface DailyPractice {
  completedPrayers: Prayer[];
  completedRoutineIds: string[];
}

function listCompletedRuns(records: CountingRecords): SequenceRun[] {
  return records.runs.filter(
    run =>
      run.status === 'completed' &&
      sumTallies(listRunTallies(records, run)) > 0,
  );
}

/** A run belongs to the period in which it started, and a day ends at Fajr. */
export function listRunsCompletedOn(
  records: CountingRecords,
  date: LocalDate,
  schedule: Schedule,
): SequenceRun[] {
  return listCompletedRuns(records)
    .filter(run => getRunDate(run, schedule) === date)
    .sort((a, b) => a.startedAt - b.startedAt);
}

export function listCompletedPrayers(runs: readonly SequenceRun[]): Prayer[] {
  return PRAYERS.filter(prayer =>
    runs.some(
      run => isAfterPrayerRoutine(run.routineId) && run.prayer === prayer,
    ),
  );
}

export function deriveDailyPractice(
  records: CountingRecords,
  {now, schedule}: RunTime,
): DailyPractice {
  const today = getScheduleDate(schedule, now);
  const runs = listCompletedRuns(records).filter(
    run => getRunDate(run, schedule) >= today,
  );
  return {
    completedPrayers: listCompletedPrayers(runs),
    completedRoutineIds: [...new Set(runs.map(run => run.routineId))],
  };
}

/**
 * Returns the current prayer, or the next one when the current one is in
 * `completedPrayers` and the next one can already have begun.
 */
export function suggestPrayer(
  completedPrayers: readonly Prayer[],
  {now, schedule}: RunTime,
): PrayerChoice {
  const candidates = [now, now + MAX_ESTIMATE_ERROR_MS].map(timestamp =>
    getCurrentPrayer(schedule, timestamp),
  );
  return (
    candidates.find(prayer => !completedPrayers.includes(prayer)) ?? 'none'
  );
}
