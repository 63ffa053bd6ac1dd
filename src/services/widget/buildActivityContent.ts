import type {TFunction} from 'i18next';
import {joinPhrases} from '../../i18n/joinPhrases';
import {formatNumber} from '../../i18n/formatNumber';
import {createTitles} from '../../i18n/titles';
import {BEAD_COUNT} from '../../model/counter/beads';
import {getRound, type Counter} from '../../model/counter/counter';
import {buildCounterUrl, buildSequenceUrl} from '../../model/deepLink';
import type {Library} from '../../model/library/library';
import {isRightToLeft} from '../../model/settings/language';
import type {Locale} from '../../model/settings/locale';
import type {LiveActivityContent} from '../../model/widget/liveActivityContent';
import type {DailyTotal} from '../../model/goal/progress';
import type {Sequence} from '../../model/routine/sequence';

/** The counter or sequence that the Live Activity follows. */
export interface ActivitySubject {
  /** The id of the session or run that received the latest tap. */
  parentId: string;
  source: Counter | Sequence;
  expiresAt: number;
}

export function isSequence(source: Counter | Sequence): source is Sequence {
  return 'routine' in source;
}

function getTargetText(
  {count, target}: ActivitySubject['source'],
  t: TFunction,
): string {
  if (target === null) {
    return '';
  }
  return count > target
    ? t('counter.round', {value: getRound(count, target).roundNumber})
    : t('reminders.activityTarget', {target});
}

export function buildActivityContent(
  {source, expiresAt}: ActivitySubject,
  {total, goal}: DailyTotal,
  t: TFunction,
  locale: Locale,
  library: Library,
): LiveActivityContent {
  const {language} = locale;
  const titles = createTitles(library, t, language);
  const {count, target} = source;
  const roundLength = target ?? BEAD_COUNT;
  const todayText = t('common.todayProgress', {value: total, total: goal});
  return {
    title: isSequence(source)
      ? titles.getSequenceTitle(source)
      : titles.getCounterTitle(source),
    subtitle: joinPhrases([t('common.appName'), todayText], language),
    countText: formatNumber(count, locale),
    targetText: getTargetText(source, t),
    progress: getRound(count, roundLength).countInRound / roundLength,
    isRightToLeft: isRightToLeft(language),
    url: isSequence(source)
      ? buildSequenceUrl(source.routine.id, source.prayer)
      : buildCounterUrl(source),
    expiresAt,
  };
}
