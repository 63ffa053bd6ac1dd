import type {Locale} from '../model/settings/locale';
import {toArabicIndicDigits} from '../utils/digits';

/** The Arabic-Indic zero is a dot, which looks like a blank when it is alone. */
const ARABIC_ZERO_WORD = 'صفر';

/** Hermes on iOS ignores numbering systems, so digits are mapped here. */
export function localizeDigits(text: string, locale: Locale): string {
  return locale.numberingSystem === 'arab' ? toArabicIndicDigits(text) : text;
}

/** Formats the integer `value` with grouped digits. */
export function formatNumber(value: number, locale: Locale): string {
  if (value === 0 && locale.numberingSystem === 'arab') {
    return ARABIC_ZERO_WORD;
  }
  const grouped = String(value).replace(
    /\B(?=(\d{3})+$)/g,
    locale.groupSeparator,
  );
  return localizeDigits(grouped, locale);
}

/** Formats `value` for a text field: ungrouped, so that any edit stays valid. */
export function formatEditableNumber(value: number, locale: Locale): string {
  return localizeDigits(String(value), locale);
}
