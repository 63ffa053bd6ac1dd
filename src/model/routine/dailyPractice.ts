import {getMinuteOfDay, toLocalDate, type TimeZone} from '../../utils/dates';
import {sumTallies, type CountingRecords} from '../counter/countingChanges';
import {DAWN_MINUTE, PRAYERS, type Prayer} from './prayers';
import type {SequenceRun} from '../sync/records';
import {
  DAILY_ROUTINE_IDS,
  isAfterPrayerRoutine,
  type DailyRoutineId,
} from './routines';
import {listRunTallies} from './sequence';

/** The prayers and routines whose run was completed today, on any device. */
interface DailyPractice {
  completedPrayers: Prayer[];
  completedRoutineIds: DailyRoutineId[];
}

/**
 * A run marks the day on which it started. A night run that started after
 * midnight keeps its mark only until dawn, since the coming night has its own.
 */
function isRunCompletedToday(
  run: SequenceRun,
  records: CountingRecords,
  now: number,
  timeZone: TimeZone,
): boolean {
  const today = toLocalDate(now, timeZone);
  const tallies = listRunTallies(records, run);
  const isFromLastNight =
    (run.prayer === 'isha' || run.routineId === 'sleep') &&
    getMinuteOfDay(run.startedAt, timeZone) < DAWN_MINUTE &&
    getMinuteOfDay(now, timeZone) >= DAWN_MINUTE;
  return (
    run.status === 'completed' &&
    sumTallies(tallies) > 0 &&
    tallies.every(tally => tally.date >= today) &&
    !isFromLastNight
  );
}

export function deriveDailyPractice(
  records: CountingRecords,
  now: number,
  timeZone: TimeZone,
): DailyPractice {
  const runs = records.runs.filter(run =>
    isRunCompletedToday(run, records, now, timeZone),
  );
  return {
    completedPrayers: PRAYERS.filter(prayer =>
      runs.some(
        run => isAfterPrayerRoutine(run.routineId) && run.prayer === prayer,
      ),
    ),
    completedRoutineIds: DAILY_ROUTINE_IDS.filter(routineId =>
      runs.some(run => run.routineId === routineId),
    ),
  };
}
