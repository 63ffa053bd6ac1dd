import type {TFunction} from 'i18next';
import {isDisputed, type Occasion} from '../model/collection/dhikr';
import {listCategories} from '../model/collection/groups';
import type {Language} from '../model/settings/language';
import {isGoalMet, type DailyTotal} from '../model/goal/progress';

/** Returns when the dhikr is said and how often: "Morning and evening", "3 times". */
export function listOccasionLabels(
  occasion: Occasion,
  t: TFunction,
  language: Language,
): string[] {
  const {categories, onlyAfterPrayer, repeatCount} = occasion;
  const categoryLabels = listCategories(categories).map(({id, titles}) =>
    id === categories[0] && onlyAfterPrayer !== null
      ? t(`collection.onlyAfterPrayer.${onlyAfterPrayer}`)
      : titles[language],
  );
  return [
    ...categoryLabels,
    ...(repeatCount === null
      ? []
      : [t('collection.repeatCount', {count: repeatCount})]),
    ...(isDisputed(occasion) ? [t('sources.disputed')] : []),
  ];
}

/** The spoken equivalent of a day's bead, bar or ring. */
export function describeDayTotal(
  day: DailyTotal | undefined,
  t: TFunction,
): string {
  if (!day || day.total === 0) {
    return t('history.spoken.empty');
  }
  const key = isGoalMet(day) ? 'goalMet' : 'underGoal';
  return t(`history.spoken.${key}`, {value: day.total, goal: day.goal});
}
