import {
  addDays,
  HOUR_MS,
  MINUTE_MS,
  toLocalDate,
  type LocalDate,
} from '../../utils/dates';
import {PRAYERS, type Prayer} from '../routine/prayers';
import type {Schedule} from './schedule';

export type PeriodName = Prayer | 'waking' | 'morning' | 'evening' | 'sleep';

/** The interval in which a prayer's sequence or a routine is due. */
export interface Period {
  name: PeriodName;
  /** The schedule date; a period after midnight keeps the previous date. */
  date: LocalDate;
  /** Epoch milliseconds, inclusive. */
  start: number;
  /** Epoch milliseconds, exclusive. */
  end: number;
}

type Boundary = (schedule: Schedule, date: LocalDate) => number;

/** Prayer times are estimates, so a period starts this much before its prayer. */
export const PRAYER_LEAD_MS = 10 * MINUTE_MS;
const MIN_DHUHR_TO_BEDTIME_MS = 8 * HOUR_MS;

function createBoundary(prayer: Prayer, dayOffset = 0): Boundary {
  return (schedule, date) =>
    schedule.getPrayerTime(addDays(date, dayOffset), prayer) - PRAYER_LEAD_MS;
}

const fajr = createBoundary('fajr');
const dhuhr = createBoundary('dhuhr');
const asr = createBoundary('asr');
const maghrib = createBoundary('maghrib');
const isha = createBoundary('isha');
const nextFajr = createBoundary('fajr', 1);
const previousIsha = createBoundary('isha', -1);
const bedtime: Boundary = (schedule, date) =>
  Math.max(
    isha(schedule, date),
    dhuhr(schedule, date) + MIN_DHUHR_TO_BEDTIME_MS,
  );
const lateNight: Boundary = (schedule, date) =>
  (previousIsha(schedule, date) + 2 * fajr(schedule, date)) / 3;

/** From `rollover` on, an instant belongs to that date's period. */
const BOUNDARIES: Record<
  PeriodName,
  {rollover: Boundary; start: Boundary; end: Boundary}
> = {
  fajr: {rollover: lateNight, start: fajr, end: dhuhr},
  dhuhr: {rollover: fajr, start: dhuhr, end: asr},
  asr: {rollover: fajr, start: asr, end: maghrib},
  maghrib: {rollover: fajr, start: maghrib, end: isha},
  isha: {rollover: dhuhr, start: isha, end: nextFajr},
  waking: {rollover: lateNight, start: fajr, end: dhuhr},
  morning: {rollover: lateNight, start: fajr, end: dhuhr},
  evening: {rollover: fajr, start: asr, end: bedtime},
  sleep: {rollover: dhuhr, start: bedtime, end: nextFajr},
};

/** Returns the latest date whose `boundary` is not after `timestamp`. */
function findDate(
  schedule: Schedule,
  boundary: Boundary,
  timestamp: number,
): LocalDate {
  let date = addDays(toLocalDate(timestamp, schedule.timeZone), 1);
  while (boundary(schedule, date) > timestamp) {
    date = addDays(date, -1);
  }
  return date;
}

/** Returns the date of the Fajr-to-Fajr day that contains `timestamp`. */
export function getScheduleDate(
  schedule: Schedule,
  timestamp: number,
): LocalDate {
  return findDate(schedule, fajr, timestamp);
}

/** `schedule` assigns no earlier start to the schedule date of `timestamp`. */
export function getEarliestRunTime(
  schedule: Schedule,
  timestamp: number,
): number {
  return lateNight(schedule, getScheduleDate(schedule, timestamp));
}

export function getPeriodOn(
  schedule: Schedule,
  name: PeriodName,
  date: LocalDate,
): Period {
  const {start, end} = BOUNDARIES[name];
  return {name, date, start: start(schedule, date), end: end(schedule, date)};
}

/**
 * Returns the period of `name` that a run started at `timestamp` belongs to,
 * also outside its interval. That is the period of the schedule date, except
 * that the dawn's periods take the last third of the night before them, and
 * the night's periods take the morning after them.
 */
export function findPeriod(
  schedule: Schedule,
  name: PeriodName,
  timestamp: number,
): Period {
  const date = findDate(schedule, BOUNDARIES[name].rollover, timestamp);
  return getPeriodOn(schedule, name, date);
}

export function isInPeriod({start, end}: Period, timestamp: number): boolean {
  return start <= timestamp && timestamp < end;
}

/** Returns the one prayer whose period contains `timestamp`. */
export function getCurrentPrayer(
  schedule: Schedule,
  timestamp: number,
): Prayer {
  const date = getScheduleDate(schedule, timestamp);
  return (
    PRAYERS.find(
      prayer => timestamp < BOUNDARIES[prayer].end(schedule, date),
    ) ?? 'isha'
  );
}

/** Returns the prayer that follows the current one, with its estimated time. */
export function getNextPrayer(
  schedule: Schedule,
  timestamp: number,
): {prayer: Prayer; timestamp: number} {
  const currentPrayer = getCurrentPrayer(schedule, timestamp);
  const {end} = findPeriod(schedule, currentPrayer, timestamp);
  return {
    prayer: getCurrentPrayer(schedule, end),
    timestamp: end + PRAYER_LEAD_MS,
  };
}
