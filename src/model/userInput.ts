import {toLatinDigits} from '../utils/digits';
import {MAX_AMOUNT, MAX_GOAL_TOTAL, MAX_TEXT_LENGTH} from './limits';
import {labelSchema, longTextSchema} from './sync/fieldSchemas';

type InputErrorCode =
  | 'amountRequired'
  | 'amountNotWhole'
  | 'amountOutOfRange'
  | 'initialCountTooLarge'
  | 'labelRequired'
  | 'labelTooLong'
  | 'labelInvalid'
  | 'labelInvisible'
  | 'labelReserved'
  | 'textTooLong'
  | 'textInvalid'
  | 'labelDuplicate';

export interface InputError {
  errorCode: InputErrorCode;
  /** The existing name that a reserved or duplicate label matches. */
  conflictingName?: string;
  /** The upper bound that an invalid amount was checked against. */
  maxAmount?: number;
}

export type ParsedInput<Value> =
  | {isValid: true; value: Value}
  | ({isValid: false} & InputError);

// Arabic keyboards and pasted text carry invisible direction marks.
const DIRECTION_MARKS = /[\u061c\u200e\u200f\u202a-\u202e\u2066-\u2069]/g;
/** Separators that never mark a fraction. */
const GROUP_SEPARATORS = /[\s٬'’]/g;
/** Digits, with either commas or full stops in any position. */
const GROUPED_INTEGER = /^-?\d([\d,،]*|[\d.]*)$/;
/** "1.5" and "0,500" are fractions, not 15 and 500. */
const DECIMAL_FRACTION = /^\d+[,،.]\d{1,2}$|^0+[,،.]/;
const UNPRINTABLE_CHARACTER = /[\p{Cc}\p{Cs}]/u;

/** Parses a goal, target or count typed in Latin, Arabic or Persian digits. */
export function parseAmount(
  text: string,
  maxAmount = MAX_AMOUNT,
): ParsedInput<number> {
  const digits = toLatinDigits(text)
    .replace(DIRECTION_MARKS, '')
    .replace(GROUP_SEPARATORS, '');
  if (digits === '') {
    return {isValid: false, errorCode: 'amountRequired', maxAmount};
  }
  if (!GROUPED_INTEGER.test(digits) || DECIMAL_FRACTION.test(digits)) {
    return {isValid: false, errorCode: 'amountNotWhole', maxAmount};
  }
  const value = Number(digits.replace(/[^\d-]/g, ''));
  return value >= 1 && value <= maxAmount
    ? {isValid: true, value}
    : {isValid: false, errorCode: 'amountOutOfRange', maxAmount};
}

/** Like `parseAmount`, but blank `text` means no target. */
export function parseTarget(text: string): ParsedInput<number | null> {
  const amount = parseAmount(text);
  return !amount.isValid && amount.errorCode === 'amountRequired'
    ? {isValid: true, value: null}
    : amount;
}

/** Parses what was counted before a goal of `total`. Blank `text` means 0. */
export function parseInitialCount(
  text: string,
  total: number,
): ParsedInput<number> {
  if (/^\s*0*\s*$/.test(toLatinDigits(text))) {
    return {isValid: true, value: 0};
  }
  const amount = parseAmount(text, MAX_GOAL_TOTAL);
  return amount.isValid && amount.value >= total
    ? {isValid: false, errorCode: 'initialCountTooLarge'}
    : amount;
}

/** Normalizes a label, so that the same words name the same counter. */
export function parseLabel(text: string): ParsedInput<string> {
  const value = text
    .normalize('NFC')
    .replace(DIRECTION_MARKS, '')
    .replace(/\s+/g, ' ')
    .trim();
  if (value === '') {
    return {isValid: false, errorCode: 'labelRequired'};
  }
  if (UNPRINTABLE_CHARACTER.test(value)) {
    return {isValid: false, errorCode: 'labelInvalid'};
  }
  return labelSchema.safeParse(value).success
    ? {isValid: true, value}
    : {isValid: false, errorCode: 'labelTooLong'};
}

/**
 * Keeps the line breaks, vowel marks and direction marks of a pasted text. It is
 * not normalized, since that reorders vowel marks. Blank `text` gives null.
 */
export function parseLongText(text: string): ParsedInput<string | null> {
  const value = text.replace(/\r\n?/g, '\n').trim();
  if (value.replace(DIRECTION_MARKS, '').trim() === '') {
    return {isValid: true, value: null};
  }
  if (longTextSchema.safeParse(value).success) {
    return {isValid: true, value};
  }
  const isTooLong = [...value].length > MAX_TEXT_LENGTH;
  return {isValid: false, errorCode: isTooLong ? 'textTooLong' : 'textInvalid'};
}
