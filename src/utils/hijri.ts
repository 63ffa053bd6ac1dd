import {
  IslamicUmalquraCalendar,
  parseDate,
  toCalendar,
} from '@internationalized/date';
import type {DateParts, LocalDate} from './dates';

const UMM_AL_QURA = new IslamicUmalquraCalendar();

/** Converts `date` to the Umm al-Qura calendar. */
export function toHijriDate(date: LocalDate): DateParts {
  const {year, month, day} = toCalendar(parseDate(date), UMM_AL_QURA);
  return {year, month, day};
}
