import type {TFunction} from 'i18next';
import type {ScheduledNotice} from '../../model/reminder/notice';
import type {PlannedNotice} from '../../model/reminder/reminderPlan';

type NoticeTexts = Pick<ScheduledNotice, 'title' | 'body' | 'channelName'>;

function translateNotice(notice: PlannedNotice, t: TFunction): NoticeTexts {
  return {
    title: t(`reminders.notices.${notice.kind}.title`),
    body:
      notice.kind === 'daily'
        ? t('reminders.notices.daily.body', {count: notice.remainingCount})
        : t(`reminders.notices.${notice.kind}.body`),
    channelName: t('reminders.channelName'),
  };
}

export function localizeNotices(
  notices: readonly PlannedNotice[],
  t: TFunction,
): ScheduledNotice[] {
  // This runs every second while counting, and most notices share their texts.
  const textsByKey = new Map<string | number, NoticeTexts>();
  return notices.map(notice => {
    const {id, kind, fireAt} = notice;
    const key = notice.kind === 'daily' ? notice.remainingCount : kind;
    const texts = textsByKey.get(key) ?? translateNotice(notice, t);
    textsByKey.set(key, texts);
    return {id, kind, fireAt, ...texts};
  });
}
