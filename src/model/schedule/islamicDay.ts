import {addDays, getWeekday, type LocalDate} from '../../utils/dates';
import {toHijriDate} from '../../utils/hijri';
import {getScheduleDate} from './periods';
import type {Schedule} from './schedule';

/** Days added to the Umm al-Qura date, to match a local calendar. */
export const HIJRI_ADJUSTMENTS = [-2, -1, 0, 1, 2] as const;

export type HijriAdjustment = (typeof HIJRI_ADJUSTMENTS)[number];

const FRIDAY = 5;
const RAMADAN = 9;
const DHUL_HIJJAH = 12;

/** A day of the Hijri calendar, which starts at Maghrib. */
export interface IslamicDay {
  /** The Gregorian date of its daytime. */
  date: LocalDate;
  isNight: boolean;
}

export type Season = 'lastTenNights' | 'ramadan' | 'dhulHijjah' | 'friday';

/** The catalogue's sourced dhikr for each season. */
export const SEASON_DHIKRS: Record<
  Season,
  {dhikrId: string; occasionId?: string}
> = {
  lastTenNights: {dhikrId: 'allahumma-innaka-afuww'},
  ramadan: {dhikrId: 'breaking-the-fast'},
  dhulHijjah: {dhikrId: 'tahlil-hundred', occasionId: 'day-of-arafa'},
  friday: {dhikrId: 'salawat-short', occasionId: 'salawat-on-friday'},
};

export function getIslamicDay(
  schedule: Schedule,
  timestamp: number,
): IslamicDay {
  const date = getScheduleDate(schedule, timestamp);
  const isNight = timestamp >= schedule.getPrayerTime(date, 'maghrib');
  return {date: isNight ? addDays(date, 1) : date, isNight};
}

export function isFriday({date}: IslamicDay): boolean {
  return getWeekday(date) === FRIDAY;
}

export function findSeason(
  islamicDay: IslamicDay,
  hijriAdjustment: number,
): Season | undefined {
  const {month, day} = toHijriDate(islamicDay.date, hijriAdjustment);
  if (month === RAMADAN && day > 20) {
    return 'lastTenNights';
  }
  if (month === DHUL_HIJJAH && day <= 10) {
    return 'dhulHijjah';
  }
  if (isFriday(islamicDay)) {
    return 'friday';
  }
  return month === RAMADAN ? 'ramadan' : undefined;
}
