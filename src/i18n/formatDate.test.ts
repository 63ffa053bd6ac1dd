import {getLocale} from '../model/settings/locale';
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
  expect(formatShortDate('2027-01-10', getLocale(language))).toBe(expected);
});

it.each([
  [true, '00:05'],
  [false, '12:05\u00a0AM'],
])('writes a time when uses24HourClock is %s', (uses24HourClock, expected) => {
  expect(formatTimeOfDay(5, getLocale('en'), uses24HourClock)).toBe(expected);
});

it('puts the Turkish weekday after the year', () => {
  expect(
    formatShortDate('2026-01-10', getLocale('tr'), {includesYear: true}),
  ).toBe('10 Oca 2026 Cmt');
});

it('puts the Turkish day period before the time', () => {
  expect(formatTimeOfDay(20 * 60 + 30, getLocale('tr'), false)).toBe(
    'ÖS\u00a08:30',
  );
});

describe('formatHijriMonths', () => {
  it.each([
    ['2027-01-01', 'Rajab – Sha‘ban 1448'],
    ['2026-06-01', 'Dhul-Hijjah 1447 – Muharram 1448'],
    ['2014-02-01', 'Rabi‘ al-Akhir 1435'],
  ])(
    'names the months that the month of %s spans',
    (monthStart, expectedText) => {
      expect(formatHijriMonths(monthStart, getLocale('en'), 0)).toBe(
        expectedText,
      );
    },
  );
});
