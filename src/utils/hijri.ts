import moment from 'moment-hijri';
import type {DateParts, LocalDate} from './dates';

/** Converts `date` to the Umm al-Qura calendar. */
export function toHijriDate(date: LocalDate): DateParts {
  const day = moment.utc(date, 'YYYY-MM-DD');
  return {year: day.iYear(), month: day.iMonth() + 1, day: day.iDate()};
}
