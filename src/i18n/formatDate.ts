import type {Language} from '../model/settings/language';
import {getWeekday, splitDate, type LocalDate} from '../utils/dates';
import {toHijriDate} from '../utils/hijri';
import {getMonthEnd} from '../utils/months';
import {CALENDAR_NAMES} from './calendarNames';
import {localizeDigits} from './formatNumber';

function joinWeekday(
  weekday: string,
  dateText: string,
  language: Language,
): string {
  const text =
    language === 'tr' ? `${dateText} ${weekday}` : `${weekday} ${dateText}`;
  return localizeDigits(text, language);
}

/** For example "Sun 10 Jan". */
export function formatShortDate(date: LocalDate, language: Language): string {
  const {shortWeekdays, shortMonths} = CALENDAR_NAMES[language];
  const {month, day} = splitDate(date);
  const dateText = `${day} ${shortMonths[month - 1]}`;
  return joinWeekday(shortWeekdays[getWeekday(date)], dateText, language);
}

/** For example "Sunday 10 January 2027". */
export function formatLongDate(date: LocalDate, language: Language): string {
  const {weekdays, months} = CALENDAR_NAMES[language];
  const {year, month, day} = splitDate(date);
  const dateText = `${day} ${months[month - 1]} ${year}`;
  return joinWeekday(weekdays[getWeekday(date)], dateText, language);
}

/** For example "2 Sha‘ban 1448". */
export function formatHijriDate(date: LocalDate, language: Language): string {
  const {year, month, day} = toHijriDate(date);
  const monthName = CALENDAR_NAMES[language].hijriMonths[month - 1];
  return localizeDigits(`${day} ${monthName} ${year}`, language);
}

/** For example "January 2027". */
export function formatMonth(date: LocalDate, language: Language): string {
  const {year, month} = splitDate(date);
  return localizeDigits(
    `${CALENDAR_NAMES[language].months[month - 1]} ${year}`,
    language,
  );
}

/** The Hijri months that a month spans, for example "Rajab – Sha‘ban 1448". */
export function formatHijriMonths(
  monthStart: LocalDate,
  language: Language,
): string {
  const {hijriMonths} = CALENDAR_NAMES[language];
  const first = toHijriDate(monthStart);
  const last = toHijriDate(getMonthEnd(monthStart));
  const firstYear = first.year === last.year ? '' : ` ${first.year}`;
  const lastText = `${hijriMonths[last.month - 1]} ${last.year}`;
  const text =
    first.month === last.month
      ? lastText
      : `${hijriMonths[first.month - 1]}${firstYear} – ${lastText}`;
  return localizeDigits(text, language);
}

/** For example "20:30" or "8:30 PM". */
export function formatTimeOfDay(
  minuteOfDay: number,
  language: Language,
  uses24HourClock: boolean,
): string {
  const hour = Math.floor(minuteOfDay / 60);
  const minute = String(minuteOfDay % 60).padStart(2, '0');
  const dayPeriod = CALENDAR_NAMES[language].dayPeriods[hour < 12 ? 0 : 1];
  const text = uses24HourClock
    ? `${String(hour).padStart(2, '0')}:${minute}`
    : `${hour % 12 || 12}:${minute}\u00a0${dayPeriod}`;
  return localizeDigits(text, language);
}
