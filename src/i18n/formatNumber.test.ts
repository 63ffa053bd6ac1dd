import {formatNumber} from './formatNumber';

it.each([
  ['en', '1,234,567'],
  ['tr', '1.234.567'],
  ['ar', '١٬٢٣٤٬٥٦٧'],
])('groups digits in %s', (language, expected) => {
  expect(formatNumber(1234567, language)).toBe(expected);
});
