import type {TFunction} from 'i18next';
import type {ScheduledNotice} from '../../model/notice';
import type {PlannedNotice} from '../../model/reminderPlan';

export function localizeNotices(
  notices: readonly PlannedNotice[],
  t: TFunction,
): ScheduledNotice[] {
  const channelName = t('reminders.channelName');
  return notices.map(notice => ({
    id: notice.id,
    kind: notice.kind,
    fireAt: notice.fireAt,
    title: t(`reminders.notices.${notice.kind}.title`),
    body:
      notice.kind === 'daily'
        ? t('reminders.notices.daily.body', {count: notice.remainingCount})
        : t(`reminders.notices.${notice.kind}.body`),
    channelName,
  }));
}
