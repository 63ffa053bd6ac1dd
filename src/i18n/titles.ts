import type {TFunction} from 'i18next';
import {findDhikr, findOccasion} from '../model/collection/catalogue';
import type {CounterKey} from '../model/counter/counter';
import {isLongDhikr, type Dhikr} from '../model/collection/dhikr';
import type {Language} from '../model/settings/language';
import type {Locale} from '../model/settings/locale';
import type {SequenceRun} from '../model/sync/records';
import {
  isAfterPrayerRoutine,
  isDailyRoutine,
  type RoutineStep,
} from '../model/routine/routines';
import type {Sequence} from '../model/routine/sequence';
import {addDays, splitDate, type LocalDate} from '../utils/dates';
import {formatShortDate} from './formatDate';
import {isolateText} from './textDirection';

/** Returns the user's label, else the dhikr's title, else "Free dhikr". */
export function getCounterTitle(
  {dhikrId, label}: CounterKey,
  t: TFunction,
  language: Language,
): string {
  if (dhikrId === null) {
    return label === null
      ? t('counter.freeDhikr')
      : isolateText(label, language);
  }
  return findDhikr(dhikrId)?.titles[language] ?? t('counter.unknownDhikr');
}

/** For example "After Maghrib" or "Morning adhkar". */
export function getRunTitle(
  {routineId, prayer}: Pick<SequenceRun, 'routineId' | 'prayer'>,
  t: TFunction,
): string {
  if (isAfterPrayerRoutine(routineId)) {
    return t(`sequence.afterPrayer.${prayer}`);
  }
  return isDailyRoutine(routineId)
    ? t(`sequence.routines.${routineId}`)
    : t('sequence.unknownRoutine');
}

export function getSequenceTitle(
  {routine, prayer}: Pick<Sequence, 'routine' | 'prayer'>,
  t: TFunction,
): string {
  return routine.name ?? getRunTitle({routineId: routine.id, prayer}, t);
}

/** Returns null in Arabic, whose readers need no transliteration. */
export function getTransliteration(
  dhikr: Dhikr,
  language: Language,
): string | null {
  if (language === 'ar') {
    return null;
  }
  return language === 'tr'
    ? dhikr.turkishTransliteration
    : dhikr.transliteration;
}

const MAX_PHRASE_LENGTH = 20;

/** A short phrase is best known by its words, such as "Alhamdulillah". */
export function getStepTitle(dhikr: Dhikr, language: Language): string {
  const phrase = getTransliteration(dhikr, language);
  return phrase !== null && phrase.length <= MAX_PHRASE_LENGTH
    ? phrase
    : dhikr.titles[language];
}

/** The short name of `dhikrId`, which can be null or from a later release. */
export function getDhikrName(
  dhikrId: string | null,
  t: TFunction,
  language: Language,
): string {
  const dhikr = findDhikr(dhikrId);
  return dhikr
    ? getStepTitle(dhikr, language)
    : getCounterTitle({dhikrId, label: null}, t, language);
}

/** Prefers the title that the step's occasion gives to its dhikr. */
export function getRoutineStepTitle(
  {dhikrId, occasionId = dhikrId}: RoutineStep,
  t: TFunction,
  language: Language,
): string {
  const entry = findOccasion(occasionId);
  return entry?.dhikr.id === dhikrId &&
    entry.occasion.titles &&
    isLongDhikr(entry.dhikr)
    ? entry.occasion.titles[language]
    : getDhikrName(dhikrId, t, language);
}

/** "Today", "Yesterday" or a short date, with the year unless it is today's. */
export function getDayTitle(
  date: LocalDate,
  today: LocalDate,
  t: TFunction,
  locale: Locale,
): string {
  if (date === today) {
    return t('common.today');
  }
  if (date === addDays(today, -1)) {
    return t('common.yesterday');
  }
  const includesYear = splitDate(date).year !== splitDate(today).year;
  return formatShortDate(date, locale, {includesYear});
}
