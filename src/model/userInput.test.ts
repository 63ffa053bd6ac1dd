import {parseAmount, parseLabel, parseTarget} from './userInput';

it.each([
  '1000',
  '1,000',
  '1.000',
  '1 000',
  '1’000',
  '١٬٠٠٠',
  '۱۰۰۰',
  '\u200f١٠٠٠',
  '01000',
])('reads "%s" as 1000', text => {
  expect(parseAmount(text)).toEqual({isValid: true, value: 1000});
});

it.each([
  '1,0000',
  '1.0000',
  '100 00',
  '1,0,000',
  '10,000,',
  '١٬٠٠٠٠',
  '١٠٠٬٠٠',
  '١،٠٠٠٠',
  '١٬٠٠٠0',
])('reads "%s", whose separator is out of position, as 10000', text => {
  expect(parseAmount(text)).toEqual({isValid: true, value: 10000});
});

it.each([
  ['', 'amountRequired'],
  ['1,5', 'amountNotWhole'],
  ['١٫٥', 'amountNotWhole'],
  ['1,000.50', 'amountNotWhole'],
  ['1e3', 'amountNotWhole'],
  ['0.500', 'amountNotWhole'],
  ['-5', 'amountOutOfRange'],
  ['9'.repeat(30), 'amountOutOfRange'],
])('refuses the amount %j as %s', (text, errorCode) => {
  expect(parseAmount(text)).toEqual({
    isValid: false,
    errorCode,
    maxAmount: 100_000,
  });
});

it('reads a blank target as none', () => {
  expect(parseTarget('  ')).toEqual({isValid: true, value: null});
});

it('composes the letters of a label', () => {
  expect(parseLabel('S\u0327u\u0308ku\u0308r')).toEqual({
    isValid: true,
    value: 'Şükür',
  });
});

it.each([
  [' \n', 'labelRequired'],
  ['📿'.repeat(61), 'labelTooLong'],
  ['a\0b', 'labelInvalid'],
  ['a\ud83d', 'labelInvalid'],
])('refuses the label %j as %s', (text, errorCode) => {
  expect(parseLabel(text)).toEqual({isValid: false, errorCode});
});
