import type {TFunction} from 'i18next';
import {isLongDhikr, type Dhikr} from '../model/collection/dhikr';
import type {CounterKey} from '../model/counter/counter';
import type {Library} from '../model/library/library';
import {
  isAfterPrayerRoutine,
  isDailyRoutine,
  type RoutineStep,
} from '../model/routine/routines';
import type {Sequence} from '../model/routine/sequence';
import type {Language} from '../model/settings/language';
import type {Locale} from '../model/settings/locale';
import type {SequenceRun} from '../model/sync/records';
import {addDays, splitDate, type LocalDate} from '../utils/dates';
import {formatShortDate} from './formatDate';
import {isolateText} from './textDirection';

const MAX_PHRASE_LENGTH = 20;

/** The names of dhikrs, counters and routines; a user's own text is isolated. */
export interface Titles {
  /** Returns the user's label, else the dhikr's title, else "Free dhikr". */
  getCounterTitle(key: CounterKey): string;
  /** The short name of `dhikrId`, which can be null or from a later release. */
  getDhikrName(dhikrId: string | null): string;
  /** For example "After Maghrib" or "Morning adhkar". */
  getRunTitle(run: Pick<SequenceRun, 'routineId' | 'prayer'>): string;
  getSequenceTitle(sequence: Pick<Sequence, 'routine' | 'prayer'>): string;
  /** Prefers the title that the step's occasion gives to its dhikr. */
  getRoutineStepTitle(step: RoutineStep): string;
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

export function createTitles(
  library: Library,
  t: TFunction,
  language: Language,
): Titles {
  const getCounterTitle: Titles['getCounterTitle'] = ({dhikrId, label}) => {
    const title =
      dhikrId === null
        ? label ?? t('counter.freeDhikr')
        : library.findDhikr(dhikrId)?.titles[language];
    return isolateText(title ?? t('counter.unknownDhikr'), language);
  };

  const getDhikrName: Titles['getDhikrName'] = dhikrId => {
    const dhikr = library.findDhikr(dhikrId);
    // A short phrase is best known by its words, such as "Alhamdulillah".
    const phrase =
      dhikr && !dhikr.isCustom && getTransliteration(dhikr, language);
    return phrase && phrase.length <= MAX_PHRASE_LENGTH
      ? phrase
      : getCounterTitle({dhikrId, label: null});
  };

  const getRunTitle: Titles['getRunTitle'] = ({routineId, prayer}) => {
    if (isAfterPrayerRoutine(routineId)) {
      return t(`sequence.afterPrayer.${prayer}`);
    }
    if (isDailyRoutine(routineId)) {
      return t(`sequence.routines.${routineId}`);
    }
    const name = library.findRoutine(routineId)?.name;
    return name ? isolateText(name, language) : t('sequence.unknownRoutine');
  };

  return {
    getCounterTitle,
    getDhikrName,
    getRunTitle,
    getSequenceTitle: ({routine, prayer}) =>
      getRunTitle({routineId: routine.id, prayer}),
    getRoutineStepTitle: ({dhikrId, occasionId = dhikrId}) => {
      const entry = library.findOccasion(occasionId);
      return entry?.dhikr.id === dhikrId &&
        entry.occasion.titles &&
        isLongDhikr(entry.dhikr)
        ? entry.occasion.titles[language]
        : getDhikrName(dhikrId);
    },
  };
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
