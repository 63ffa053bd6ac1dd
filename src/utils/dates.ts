/** A calendar day as YYYY-MM-DD. Such strings sort in date order. */
export type LocalDate = string;

export interface TimeZone {
  /** Minutes east of UTC at `timestamp`. */
  getUtcOffset(timestamp: number): number;
}

export interface DateParts {
  year: number;
  /** From 1 to 12. */
  month: number;
  day: number;
}

export const MINUTE_MS = 60_000;
export const HOUR_MS = 60 * MINUTE_MS;
const DAY_MS = 24 * HOUR_MS;

// Calendar arithmetic runs in UTC, where every day has 24 hours.
function toUtcMidnight(date: LocalDate): number {
  return Date.parse(`${date}T00:00:00Z`);
}

function toUtcDate(timestamp: number): LocalDate {
  return new Date(timestamp).toISOString().slice(0, 10);
}

function toWallTime(timestamp: number, timeZone: TimeZone): number {
  return timestamp + timeZone.getUtcOffset(timestamp) * MINUTE_MS;
}

export function toLocalDate(timestamp: number, timeZone: TimeZone): LocalDate {
  return toUtcDate(toWallTime(timestamp, timeZone));
}

export function getMinuteOfDay(timestamp: number, timeZone: TimeZone): number {
  return Math.floor((toWallTime(timestamp, timeZone) % DAY_MS) / MINUTE_MS);
}

/** Converts an HH:mm `time` to minutes after midnight. */
export function parseTimeOfDay(time: string): number {
  const [hour, minute] = time.split(':').map(Number);
  return hour * 60 + minute;
}

/**
 * Returns the instant at which the wall clock shows `minuteOfDay` on `date`.
 * A time that a daylight-saving change skips moves forward by the gap, and a
 * repeated time resolves to its first occurrence.
 */
export function toTimestamp(
  date: LocalDate,
  minuteOfDay: number,
  timeZone: TimeZone,
): number {
  const wallTime = toUtcMidnight(date) + minuteOfDay * MINUTE_MS;
  const candidates = [wallTime - DAY_MS, wallTime + DAY_MS].map(
    probe => wallTime - timeZone.getUtcOffset(probe) * MINUTE_MS,
  );
  return (
    candidates.find(
      candidate => toWallTime(candidate, timeZone) === wallTime,
    ) ?? candidates[0]
  );
}

export function addDays(date: LocalDate, dayCount: number): LocalDate {
  return toUtcDate(toUtcMidnight(date) + dayCount * DAY_MS);
}

/** Negative when `endDate` is before `startDate`. */
export function countDaysBetween(
  startDate: LocalDate,
  endDate: LocalDate,
): number {
  return (toUtcMidnight(endDate) - toUtcMidnight(startDate)) / DAY_MS;
}

/** Returns `dayCount` consecutive dates in ascending order. */
export function listDatesEndingOn(
  endDate: LocalDate,
  dayCount: number,
): LocalDate[] {
  return Array.from({length: dayCount}, (_, index) =>
    addDays(endDate, index + 1 - dayCount),
  );
}

/** From 0 (Sunday) to 6 (Saturday). */
export function getWeekday(date: LocalDate): number {
  return new Date(toUtcMidnight(date)).getUTCDay();
}

export function splitDate(date: LocalDate): DateParts {
  const [year, month, day] = date.split('-').map(Number);
  return {year, month, day};
}
