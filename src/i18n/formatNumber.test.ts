import {getLocale} from '../model/settings/locale';
import {formatNumber} from './formatNumber';

it.each([
  ['en', 'MA', '1,234,567'],
  ['tr', 'TR', '1.234.567'],
  ['ar', 'SA', '١٬٢٣٤٬٥٦٧'],
  ['ar', 'MA', '1.234.567'],
  ['ar', 'AE', '1,234,567'],
])('groups digits in %s-%s', (language, region, expected) => {
  expect(formatNumber(1234567, getLocale(language, region))).toBe(expected);
});

it.each([
  ['SA', 'صفر'],
  ['MA', '0'],
])('writes zero in ar-%s as %s', (region, expected) => {
  expect(formatNumber(0, getLocale('ar', region))).toBe(expected);
});
