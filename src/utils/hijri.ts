import {
  IslamicUmalquraCalendar,
  parseDate,
  toCalendar,
} from '@internationalized/date';
import type {DateParts, LocalDate} from './dates';

const UMM_AL_QURA = new IslamicUmalquraCalendar();

/** Converts `date` to the Umm al-Qura calendar, shifted by `adjustment` days. */
export function toHijriDate(date: LocalDate, adjustment = 0): DateParts {
  const {year, month, day} = toCalendar(
    parseDate(date).add({days: adjustment}),
    UMM_AL_QURA,
  );
  return {year, month, day};
}
