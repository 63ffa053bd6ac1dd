import type {Locale} from '../model/settings/locale';
import {getWeekday, splitDate, type LocalDate} from '../utils/dates';
import {toHijriDate} from '../utils/hijri';
import {getMonthEnd} from '../utils/months';
import {CALENDAR_NAMES} from './calendarNames';
import {localizeDigits} from './formatNumber';

function joinWeekday(
  weekday: string,
  dateText: string,
  locale: Locale,
): string {
  const text =
    locale.language === 'tr'
      ? `${dateText} ${weekday}`
      : `${weekday} ${dateText}`;
  return localizeDigits(text, locale);
}

/** For example "Sun 10 Jan", or "Sun 10 Jan 2027" with `includesYear`. */
export function formatShortDate(
  date: LocalDate,
  locale: Locale,
  {includesYear = false} = {},
): string {
  const {shortWeekdays, shortMonths} = CALENDAR_NAMES[locale.language];
  const {year, month, day} = splitDate(date);
  const yearText = includesYear ? ` ${year}` : '';
  const dateText = `${day} ${shortMonths[month - 1]}${yearText}`;
  return joinWeekday(shortWeekdays[getWeekday(date)], dateText, locale);
}

/** For example "Sunday 10 January 2027". */
export function formatLongDate(date: LocalDate, locale: Locale): string {
  const {weekdays, months} = CALENDAR_NAMES[locale.language];
  const {year, month, day} = splitDate(date);
  const dateText = `${day} ${months[month - 1]} ${year}`;
  return joinWeekday(weekdays[getWeekday(date)], dateText, locale);
}

/** For example "3 March", with the year unless it is that of `today`. */
export function formatDayAndMonth(
  date: LocalDate,
  today: LocalDate,
  locale: Locale,
): string {
  const {year, month, day} = splitDate(date);
  const monthName = CALENDAR_NAMES[locale.language].months[month - 1];
  const yearText = year === splitDate(today).year ? '' : ` ${year}`;
  return localizeDigits(`${day} ${monthName}${yearText}`, locale);
}

/** For example "2 Sha‘ban 1448". */
export function formatHijriDate(
  date: LocalDate,
  locale: Locale,
  adjustment: number,
): string {
  const {year, month, day} = toHijriDate(date, adjustment);
  const monthName = CALENDAR_NAMES[locale.language].hijriMonths[month - 1];
  return localizeDigits(`${day} ${monthName} ${year}`, locale);
}

/** For example "January 2027". */
export function formatMonth(date: LocalDate, locale: Locale): string {
  const {year, month} = splitDate(date);
  return localizeDigits(
    `${CALENDAR_NAMES[locale.language].months[month - 1]} ${year}`,
    locale,
  );
}

/** The Hijri months that a month spans, for example "Rajab – Sha‘ban 1448". */
export function formatHijriMonths(
  monthStart: LocalDate,
  locale: Locale,
  adjustment: number,
): string {
  const {hijriMonths} = CALENDAR_NAMES[locale.language];
  const first = toHijriDate(monthStart, adjustment);
  const last = toHijriDate(getMonthEnd(monthStart), adjustment);
  const firstYear = first.year === last.year ? '' : ` ${first.year}`;
  const lastText = `${hijriMonths[last.month - 1]} ${last.year}`;
  const text =
    first.month === last.month
      ? lastText
      : `${hijriMonths[first.month - 1]}${firstYear} – ${lastText}`;
  return localizeDigits(text, locale);
}

/** For example "20:30", "8:30 PM" or, in Turkish, "ÖS 8:30". */
export function formatTimeOfDay(
  minuteOfDay: number,
  locale: Locale,
  uses24HourClock: boolean,
): string {
  const hour = Math.floor(minuteOfDay / 60);
  const minute = String(minuteOfDay % 60).padStart(2, '0');
  if (uses24HourClock) {
    return localizeDigits(`${String(hour).padStart(2, '0')}:${minute}`, locale);
  }
  const time = localizeDigits(`${hour % 12 || 12}:${minute}`, locale);
  const dayPeriod =
    CALENDAR_NAMES[locale.language].dayPeriods[hour < 12 ? 0 : 1];
  return locale.language === 'tr'
    ? `${dayPeriod}\u00a0${time}`
    : `${time}\u00a0${dayPeriod}`;
}
