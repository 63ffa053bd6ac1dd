import {formatShortDate, formatTimeOfDay} from './formatDate';
import {formatNumber} from './formatNumber';

it.each([
  ['en', '1,234,567'],
  ['tr', '1.234.567'],
  ['ar', '١٬٢٣٤٬٥٦٧'],
])('groups digits in %s', (language, expected) => {
  expect(formatNumber(1234567, language)).toBe(expected);
});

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
