import type {Language} from '../model/settings/language';
import {toArabicIndicDigits} from '../utils/digits';

const GROUP_SEPARATORS: Record<Language, string> = {en: ',', tr: '.', ar: '٬'};

/** Hermes on iOS ignores numbering systems, so digits are mapped here. */
export function localizeDigits(text: string, language: Language): string {
  return language === 'ar' ? toArabicIndicDigits(text) : text;
}

/** Formats the integer `value` with grouped digits. */
export function formatNumber(value: number, language: Language): string {
  const grouped = String(value).replace(
    /\B(?=(\d{3})+$)/g,
    GROUP_SEPARATORS[language],
  );
  return localizeDigits(grouped, language);
}
