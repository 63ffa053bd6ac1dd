import type {TFunction} from 'i18next';
import type {Dhikr, Occasion} from '../model/collection/dhikr';
import {listCategories} from '../model/collection/groups';
import type {Language} from '../model/settings/language';
import {isGoalMet, type DailyTotal} from '../model/goal/progress';
import {getTransliteration} from './titles';

const OPENING_WORD_COUNT = 7;

/** The first words of `dhikr`, by which its user recognizes it. */
export function getOpeningWords(
  dhikr: Dhikr,
  language: Language,
): string | undefined {
  // Only the dhikr font has the Qur'an's marks, and the title names the passage.
  if (language === 'ar' && dhikr.source?.collection === 'quran') {
    return undefined;
  }
  const words = (getTransliteration(dhikr, language) ?? dhikr.arabic).split(
    /\s+/,
  );
  const opening = words.slice(0, OPENING_WORD_COUNT).join(' ');
  return words.length > OPENING_WORD_COUNT ? `${opening}…` : opening;
}

/** Returns when the dhikr is said and how often: "Morning and evening", "3 times". */
export function listOccasionLabels(
  {categories, onlyAfterPrayer, repeatCount}: Occasion,
  t: TFunction,
  language: Language,
): string[] {
  const categoryLabels = listCategories(categories).map(({titles}, index) =>
    index === 0 && onlyAfterPrayer !== null
      ? t(`collection.onlyAfterPrayer.${onlyAfterPrayer}`)
      : titles[language],
  );
  return repeatCount === null
    ? categoryLabels
    : [...categoryLabels, t('collection.repeatCount', {count: repeatCount})];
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
