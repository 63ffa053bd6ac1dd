import {
  addDays,
  toLocalDate,
  toTimestamp,
  type LocalDate,
  type TimeZone,
} from '../../utils/dates';

/** From midnight to noon. */
export const DAY_START_HOURS = Array.from({length: 13}, (_, hour) => hour);

/** Returns the first instant of the counting date `date`. */
export function getDayStart(
  date: LocalDate,
  timeZone: TimeZone,
  dayStartHour: number,
): number {
  return toTimestamp(date, dayStartHour * 60, timeZone);
}

/**
 * Returns the date that a tap at `timestamp` counts toward. It compares
 * instants, so the date never goes back when the wall clock repeats an hour.
 */
export function getCountingDate(
  timestamp: number,
  timeZone: TimeZone,
  dayStartHour: number,
): LocalDate {
  const date = toLocalDate(timestamp, timeZone);
  return timestamp < getDayStart(date, timeZone, dayStartHour)
    ? addDays(date, -1)
    : date;
}
