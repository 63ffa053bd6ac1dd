import {
  addDays,
  countDaysBetween,
  getMinuteOfDay,
  toLocalDate,
  toTimestamp,
} from './dates';
import {toHijriDate} from './hijri';
import {createUtcOffsetReader} from '../../test/utcOffset';

function createZone(name) {
  return {getUtcOffset: createUtcOffsetReader(() => name)};
}

const NEW_YORK = createZone('America/New_York');

it.each([
  ['Pacific/Kiritimati', '2027-01-11', 30],
  ['Asia/Kathmandu', '2027-01-10', 16 * 60 + 15],
  ['Pacific/Pago_Pago', '2027-01-09', 23 * 60 + 30],
])('reads the wall clock of %s', (name, date, minuteOfDay) => {
  const timestamp = Date.parse('2027-01-10T10:30:00Z');

  expect(toLocalDate(timestamp, createZone(name))).toBe(date);
  expect(getMinuteOfDay(timestamp, createZone(name))).toBe(minuteOfDay);
});

it.each([
  [
    'a time after a clock change',
    '2027-03-14',
    7 * 60,
    '2027-03-14T07:00:00-04:00',
  ],
  ['a skipped time', '2027-03-14', 150, '2027-03-14T03:30:00-04:00'],
  ['a repeated time', '2027-11-07', 90, '2027-11-07T01:30:00-04:00'],
])('finds the instant of %s', (_, date, minuteOfDay, expected) => {
  expect(toTimestamp(date, minuteOfDay, NEW_YORK)).toBe(Date.parse(expected));
});

it('adds days across a leap day', () => {
  expect(addDays('2028-02-28', 2)).toBe('2028-03-01');
});

it('counts days across a year', () => {
  expect(countDaysBetween('2026-12-30', '2027-01-02')).toBe(3);
});

it('converts to the Umm al-Qura calendar', () => {
  expect(toHijriDate('2027-01-10')).toEqual({year: 1448, month: 8, day: 2});
});

it('matches the Umm al-Qura calendar of ICU until 2099', () => {
  const formatter = new Intl.DateTimeFormat('en-u-ca-islamic-umalqura', {
    timeZone: 'UTC',
  });

  const mismatchedDates = Array.from({length: 1700}, (_, index) =>
    addDays('2020-01-01', index * 17),
  ).filter(date => {
    const {year, month, day} = toHijriDate(date);
    return formatter.format(Date.parse(date)) !== `${month}/${day}/${year} AH`;
  });

  expect(mismatchedDates).toEqual([]);
});
