import type {i18n, TFunction} from 'i18next';
import {formatNumber} from '../../i18n/formatNumber';
import {isRightToLeft, type Language} from '../../model/language';
import {
  getRemainingCount,
  getStreak,
  isGoalMet,
  type Progress,
} from '../../model/progress';
import type {WidgetEntry, WidgetSnapshot} from '../../model/widgetSnapshot';
import {addDays} from '../../utils/dates';

/** The fields of an entry that do not depend on its total. */
type EntryBase = Pick<
  WidgetEntry,
  'date' | 'goal' | 'streak' | 'goalText' | 'streakText'
>;

function buildEntry(
  {date, goal, streak, goalText, streakText}: EntryBase,
  total: number,
  t: TFunction,
  language: Language,
): WidgetEntry {
  const totalText = formatNumber(total, language);
  const statusText = isGoalMet({total, goal})
    ? t('common.goalReached')
    : t('common.remaining', {value: getRemainingCount({total, goal})});
  return {
    date,
    total,
    goal,
    streak,
    progress: Math.min(1, total / goal),
    totalText,
    goalText,
    statusText,
    streakText,
    accessibilityLabel: `${totalText} ${goalText}. ${statusText}. ${streakText}`,
  };
}

/** Has entries for today, tomorrow and every later day, all with a total of 0. */
function buildEmptySnapshot(
  progress: Progress,
  t: TFunction,
  language: Language,
): WidgetSnapshot {
  const {date, goal} = progress;
  const todayStreak = getStreak(progress);
  // A streak lasts through the day after its last goal day.
  const streaks = [todayStreak, isGoalMet(progress) ? todayStreak : 0, 0];
  return {
    isRightToLeft: isRightToLeft(language),
    counterButtonTitle: t('home.generalCounter'),
    entries: streaks.map((streak, dayOffset) => {
      const base: EntryBase = {
        date: addDays(date, dayOffset),
        goal,
        streak,
        goalText: t('common.ofTotal', {total: goal}),
        streakText:
          streak > 0
            ? t('common.streak', {count: streak})
            : t('common.noStreak'),
      };
      return buildEntry(base, 0, t, language);
    }),
  };
}

/** The builder runs after every tap, so it caches what a tap leaves unchanged. */
export function createSnapshotBuilder(
  i18nInstance: i18n,
): (progress: Progress, language: Language) => WidgetSnapshot {
  let cache: {key: string; snapshot: WidgetSnapshot} | undefined;

  return (progress, language) => {
    const t = i18nInstance.getFixedT(language);
    const {date, goal, previousStreak, total} = progress;
    const isMet = isGoalMet(progress);
    const key = [language, date, goal, previousStreak, isMet].join();
    if (cache?.key !== key) {
      cache = {key, snapshot: buildEmptySnapshot(progress, t, language)};
    }
    const [todayEntry, ...laterEntries] = cache.snapshot.entries;
    return {
      ...cache.snapshot,
      entries: [buildEntry(todayEntry, total, t, language), ...laterEntries],
    };
  };
}
