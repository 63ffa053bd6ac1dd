import {splitIntoChunks} from './arrays';
import {
  addDays,
  getWeekday,
  listDatesEndingOn,
  splitDate,
  type LocalDate,
} from './dates';

const WEEK_LENGTH = 7;
const MAX_MONTH_LENGTH = 31;

// Unicode CLDR's `firstDay` data. Every other region starts on Monday.
const REGIONS_BY_FIRST_WEEKDAY = [
  {
    weekday: 0,
    regions: `AG AS BD BR BS BT BW BZ CA CO DM DO ET GT GU HK HN ID IL IN IS JM JP
      KE KH KR LA MH MM MO MT MX MZ NI NP PA PE PH PK PR PT PY SA SG SV TH TT TW
      UM US VE VI WS YE ZA ZW`,
  },
  {weekday: 5, regions: 'MV'},
  {weekday: 6, regions: 'AF BH DJ DZ EG IQ IR JO KW LY OM QA SD SY'},
];

/** From 0 (Sunday) to 6 (Saturday), for the ISO 3166 code `region`. */
export function getFirstWeekday(region: string): number {
  const match = REGIONS_BY_FIRST_WEEKDAY.find(({regions}) =>
    regions.split(/\s+/).includes(region),
  );
  return match?.weekday ?? 1;
}

export function listWeekdays(firstWeekday: number): number[] {
  return Array.from(
    {length: WEEK_LENGTH},
    (_, index) => (firstWeekday + index) % WEEK_LENGTH,
  );
}

export function getMonthStart(date: LocalDate): LocalDate {
  return addDays(date, 1 - splitDate(date).day);
}

export function getMonthEnd(date: LocalDate): LocalDate {
  const dateInNextMonth = addDays(getMonthStart(date), MAX_MONTH_LENGTH);
  return addDays(getMonthStart(dateInNextMonth), -1);
}

/** Returns the month of `date` in rows of seven, padded with null. */
export function listMonthWeeks(
  date: LocalDate,
  firstWeekday: number,
): (LocalDate | null)[][] {
  const monthEnd = getMonthEnd(date);
  const dates = listDatesEndingOn(monthEnd, splitDate(monthEnd).day);
  const offset = listWeekdays(firstWeekday).indexOf(getWeekday(dates[0]));
  const weekCount = Math.ceil((offset + dates.length) / WEEK_LENGTH);
  const cells = Array.from(
    {length: weekCount * WEEK_LENGTH},
    (_, index) => dates[index - offset] ?? null,
  );
  return splitIntoChunks(cells, WEEK_LENGTH);
}
