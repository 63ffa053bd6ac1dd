import type {TFunction} from 'i18next';
import type {Locale} from '../model/settings/locale';
import {formatNumber} from './formatNumber';

const VALUE_PLACEHOLDER = '#';

/** The texts whose `value` changes on every tap. None has plural forms. */
export type CountTextKey = `common.${
  | 'countOfTotal'
  | 'remaining'
  | 'todayProgress'}`;

/**
 * Translates `key` once, and returns a function that inserts its `value`. A call
 * of `t` costs about as much as storing the tap.
 */
export function prepareCountText(
  t: TFunction,
  locale: Locale,
  key: CountTextKey,
  total: number,
): (value: number) => string {
  const template = t(key, {value: VALUE_PLACEHOLDER, total});
  return value =>
    template.replace(VALUE_PLACEHOLDER, formatNumber(value, locale));
}
