import type {TFunction} from 'i18next';
import type {Occasion} from '../../model/dhikr';

/** Returns when the dhikr is said and how often: "Morning", "Evening", "3 times". */
export function listOccasionLabels(
  {categories, onlyAfterPrayer, repeatCount}: Occasion,
  t: TFunction,
): string[] {
  const categoryLabels = categories.map(category =>
    category === 'after_prayer' && onlyAfterPrayer !== null
      ? t(`collection.onlyAfterPrayer.${onlyAfterPrayer}`)
      : t(`collection.filters.${category}`),
  );
  return repeatCount === null
    ? categoryLabels
    : [...categoryLabels, t('collection.repeatCount', {count: repeatCount})];
}
