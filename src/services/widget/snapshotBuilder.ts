import type {i18n, TFunction} from 'i18next';
import {formatNumber} from '../../i18n/formatNumber';
import {prepareCountText} from '../../i18n/prepareCountText';
import {isRightToLeft} from '../../model/settings/language';
import type {Locale} from '../../model/settings/locale';
import {
  getDailyTotal,
  getRemainingCount,
  getStreak,
  isGoalMet,
  type Progress,
} from '../../model/goal/progress';
import type {
  WidgetEntry,
  WidgetSnapshot,
} from '../../model/widget/widgetSnapshot';
import {addDays} from '../../utils/dates';

type SnapshotContent = Omit<WidgetSnapshot, 'dayStartHour'>;
type TotalToSnapshot = (total: number) => SnapshotContent;

/** Translates the texts of one day, and returns its entry for any total. */
function prepareEntry(
  day: Progress,
  t: TFunction,
  locale: Locale,
): (total: number) => WidgetEntry {
  const {date, goal} = day;
  const streak = getStreak(day);
  const goalText = t('common.ofTotal', {total: goal});
  const streakText =
    streak > 0 ? t('common.streak', {count: streak}) : t('common.noStreak');
  const goalReachedText = t('common.goalReached');
  const getRemainingText = prepareCountText(
    t,
    locale,
    'common.remaining',
    goal,
  );

  return total => {
    const totalText = formatNumber(total, locale);
    const statusText = isGoalMet({total, goal})
      ? goalReachedText
      : getRemainingText(getRemainingCount({total, goal}));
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
  };
}

/**
 * Returns the entries after today's. A streak lasts through the day after its
 * last goal day, so the second empty day stands for every later one.
 */
function buildLaterEntries(
  progress: Progress,
  t: TFunction,
  locale: Locale,
): WidgetEntry[] {
  const lastKnownDate = (progress.laterDays.slice(-1)[0] ?? progress).date;
  const entries: WidgetEntry[] = [];
  let day = progress;
  while (day.date < addDays(lastKnownDate, 2)) {
    day = {
      ...progress,
      ...getDailyTotal(progress, addDays(day.date, 1)),
      previousStreak: isGoalMet(day) ? getStreak(day) : 0,
    };
    entries.push(prepareEntry(day, t, locale)(day.total));
  }
  return entries;
}

function prepareSnapshot(
  progress: Progress,
  t: TFunction,
  locale: Locale,
): TotalToSnapshot {
  const buildTodayEntry = prepareEntry(progress, t, locale);
  const laterEntries = buildLaterEntries(progress, t, locale);
  const counterButtonTitle = t('home.generalCounter');

  return total => ({
    isRightToLeft: isRightToLeft(locale.language),
    counterButtonTitle,
    entries: [buildTodayEntry(total), ...laterEntries],
  });
}

/**
 * The builder runs after every tap, so it translates only when more than the
 * total has changed.
 */
export function createSnapshotBuilder(
  i18nInstance: i18n,
): (progress: Progress, locale: Locale) => SnapshotContent {
  let cache: {key: string; buildSnapshot: TotalToSnapshot} | undefined;

  return (progress, locale) => {
    const {date, goal, previousStreak, laterDays, total} = progress;
    const isMet = isGoalMet(progress);
    const key = JSON.stringify([
      locale.language,
      date,
      goal,
      previousStreak,
      isMet,
      laterDays,
    ]);
    if (cache?.key !== key) {
      const t = i18nInstance.getFixedT(locale.language);
      cache = {key, buildSnapshot: prepareSnapshot(progress, t, locale)};
    }
    return cache.buildSnapshot(total);
  };
}
