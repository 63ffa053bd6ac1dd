import type {TFunction} from 'i18next';
import type {Reference} from '../model/collection/citation';
import type {Locale} from '../model/settings/locale';
import {localizeDigits} from './formatNumber';

/** For example "Muslim 2698" or "Qur’an 2:285-286". */
export function formatReference(
  {collection, number}: Reference,
  t: TFunction,
  locale: Locale,
): string {
  // Without the space, "2:285-286" is reordered in right-to-left text.
  const numberText =
    locale.language === 'ar' ? number.replace(':', ': ') : number;
  return `${t(`sources.collections.${collection}`)} ${localizeDigits(
    numberText,
    locale,
  )}`;
}
