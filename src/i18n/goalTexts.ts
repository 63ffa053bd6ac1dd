import type {TFunction} from 'i18next';
import type {LongTermProgress} from '../model/goal/longTermProgress';
import type {Language} from '../model/settings/language';
import {joinPhrases} from './joinPhrases';

/** For example "12,400 of 70,000". */
export function describeGoalCount(
  {goal: {total}, count}: LongTermProgress,
  t: TFunction,
): string {
  return t('common.countOfTotal', {value: Math.min(count, total), total});
}

function listStatusPhrases(
  {status, pace}: LongTermProgress,
  t: TFunction,
): string[] {
  if (status === 'completed') {
    return [t('longTermGoal.completed')];
  }
  if (status === 'pastEndDate') {
    return [t('longTermGoal.pastEndDate.action')];
  }
  if (!pace) {
    return [];
  }
  return pace.remainingTodayCount > 0
    ? [t('longTermGoal.remainingToday', {value: pace.remainingTodayCount})]
    : [t('longTermGoal.doneToday')];
}

/** For example "12,400 of 70,000 · 500 more today". */
export function describeGoalProgress(
  progress: LongTermProgress,
  t: TFunction,
  language: Language,
): string {
  return joinPhrases(
    [describeGoalCount(progress, t), ...listStatusPhrases(progress, t)],
    language,
  );
}
