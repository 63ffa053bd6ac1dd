import type {TFunction} from 'i18next';
import {findDhikr} from '../model/catalogue';
import type {Language} from '../model/language';
import {isGoalMet, type DailyTotal} from '../model/progress';
import {addDays, splitDate, type LocalDate} from '../utils/dates';
import {toHijriDate} from '../utils/hijri';
import {getMonthEnd} from '../utils/months';
import {CALENDAR_NAMES} from './calendarNames';
import {formatShortDate} from './formatDate';
import {localizeDigits} from './formatNumber';
import {getCounterTitle, getStepTitle} from './titles';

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

/** "Today", "Yesterday" or a short date, with the year unless it is today's. */
export function getDayTitle(
  date: LocalDate,
  today: LocalDate,
  t: TFunction,
  language: Language,
): string {
  if (date === today) {
    return t('common.today');
  }
  if (date === addDays(today, -1)) {
    return t('common.yesterday');
  }
  const shortDate = formatShortDate(date, language);
  const {year} = splitDate(date);
  return year === splitDate(today).year
    ? shortDate
    : t('history.dateWithYear', {
        date: shortDate,
        year: localizeDigits(String(year), language),
      });
}

/** The spoken equivalent of a day's bead, bar or ring. */
export function describeDayTotal(
  day: DailyTotal | undefined,
  t: TFunction,
): string {
  if (!day || day.total === 0) {
    return t('history.spoken.empty');
  }
  const key = isGoalMet(day) ? 'goalMet' : 'underGoal';
  return t(`history.spoken.${key}`, {value: day.total, goal: day.goal});
}

/** The short name of `dhikrId`, which can be null or from a later release. */
export function getDhikrName(
  dhikrId: string | null,
  t: TFunction,
  language: Language,
): string {
  const dhikr = dhikrId === null ? undefined : findDhikr(dhikrId);
  return dhikr
    ? getStepTitle(dhikr, language)
    : getCounterTitle({dhikrId, label: null}, t, language);
}
