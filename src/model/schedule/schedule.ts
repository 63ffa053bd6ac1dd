import {
  CalculationMethod,
  Coordinates,
  HighLatitudeRule,
  PrayerTimes,
} from 'adhan';
import {
  addDays,
  countDaysBetween,
  MINUTE_MS,
  splitDate,
  toLocalDate,
  type LocalDate,
  type TimeZone,
} from '../../utils/dates';
import type {Prayer} from '../routine/prayers';
import type {Position} from './position';

/** The estimated prayer times of one position. */
export interface Schedule {
  timeZone: TimeZone;
  /**
   * Epoch milliseconds, on a whole minute. At high latitudes the Maghrib and
   * Isha of `date` can fall after midnight.
   */
  getPrayerTime(date: LocalDate, prayer: Prayer): number;
}

/** Up to this latitude the sun rises and sets on every day of the year. */
const MAX_LATITUDE = 64;
/** Above this latitude, twilight can last all night in summer. */
const PERSISTENT_TWILIGHT_LATITUDE = 48;

const ESTIMATE_ROUNDING_MS = 5 * MINUTE_MS;

/** Rounds an estimated time for display. */
export function roundEstimate(timestamp: number): number {
  return Math.round(timestamp / ESTIMATE_ROUNDING_MS) * ESTIMATE_ROUNDING_MS;
}

function computePrayerTimes(
  {latitude, longitude}: Position,
  solarDate: LocalDate,
): PrayerTimes {
  const parameters = CalculationMethod.MuslimWorldLeague();
  if (Math.abs(latitude) > PERSISTENT_TWILIGHT_LATITUDE) {
    parameters.highLatitudeRule = HighLatitudeRule.SeventhOfTheNight;
  }
  const clampedLatitude = Math.max(
    -MAX_LATITUDE,
    Math.min(MAX_LATITUDE, latitude),
  );
  const {year, month, day} = splitDate(solarDate);
  // adhan reads the calendar date with the local-time methods of `Date`.
  return new PrayerTimes(
    new Coordinates(clampedLatitude, longitude),
    new Date(year, month - 1, day, 12),
    parameters,
  );
}

export function createSchedule(
  position: Position,
  timeZone: TimeZone,
): Schedule {
  const timesByDate = new Map<LocalDate, PrayerTimes>();

  // Near the date line, a zone's date can differ from its longitude's date.
  function computeLocalTimes(date: LocalDate): PrayerTimes {
    const times = computePrayerTimes(position, date);
    const dhuhrDate = toLocalDate(times.dhuhr.getTime(), timeZone);
    return dhuhrDate === date
      ? times
      : computePrayerTimes(
          position,
          addDays(date, countDaysBetween(dhuhrDate, date)),
        );
  }

  return {
    timeZone,
    getPrayerTime: (date, prayer) => {
      const times = timesByDate.get(date) ?? computeLocalTimes(date);
      timesByDate.set(date, times);
      return times[prayer].getTime();
    },
  };
}
