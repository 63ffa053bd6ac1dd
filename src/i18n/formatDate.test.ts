import {
  formatHijriMonths,
  formatShortDate,
  formatTimeOfDay,
} from './formatDate';

it.each([
  ['en', 'Sun 10 Jan'],
  ['tr', '10 Oca Paz'],
  ['ar', 'الأحد ١٠ يناير'],
])('writes a date in %s', (language, expected) => {
  expect(formatShortDate('2027-01-10', language)).toBe(expected);
});

it.each([
  [true, '00:05'],
  [false, '12:05\u00a0AM'],
])('writes a time when uses24HourClock is %s', (uses24HourClock, expected) => {
  expect(formatTimeOfDay(5, 'en', uses24HourClock)).toBe(expected);
});

describe('formatHijriMonths', () => {
  it.each([
    ['2027-01-01', 'Rajab – Sha‘ban 1448'],
    ['2026-06-01', 'Dhul-Hijjah 1447 – Muharram 1448'],
    ['2014-02-01', 'Rabi‘ al-Akhir 1435'],
  ])(
    'names the months that the month of %s spans',
    (monthStart, expectedText) => {
      expect(formatHijriMonths(monthStart, 'en')).toBe(expectedText);
    },
  );
});
