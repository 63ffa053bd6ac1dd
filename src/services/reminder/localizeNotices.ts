import type {TFunction} from 'i18next';
import {buildSubjectUrl} from '../../model/deepLink';
import type {ScheduledNotice} from '../../model/reminder/notice';
import type {PlannedNotice} from '../../model/reminder/reminderPlan';
import {getSubjectKey} from '../../model/reminder/reminderSubjects';
import type {ReminderSubject} from '../../model/sync/practiceReminder';

type NoticeContent = Pick<ScheduledNotice, 'title' | 'body' | 'url'>;
type SubjectToTitle = (subject: ReminderSubject) => string;

function buildContent(
  notice: PlannedNotice,
  t: TFunction,
  getTitle: SubjectToTitle,
): NoticeContent {
  if (notice.kind === 'practice') {
    return {
      title: getTitle(notice.subject),
      body: t(`reminders.notices.practice.${notice.subject.kind}`),
      url: buildSubjectUrl(notice.subject),
    };
  }
  return {
    title: t(`reminders.notices.${notice.kind}.title`),
    body:
      notice.kind === 'daily'
        ? t('reminders.notices.daily.body', {count: notice.remainingCount})
        : t(`reminders.notices.${notice.kind}.body`),
  };
}

/** Notices with the same key have the same content. */
function getContentKey(notice: PlannedNotice): string | number {
  if (notice.kind === 'practice') {
    return getSubjectKey(notice.subject);
  }
  return notice.kind === 'daily' ? notice.remainingCount : notice.kind;
}

export function localizeNotices(
  notices: readonly PlannedNotice[],
  t: TFunction,
  getTitle: SubjectToTitle,
): ScheduledNotice[] {
  const channelName = t('reminders.channelName');
  const contentsByKey = new Map<string | number, NoticeContent>();
  return notices.map(notice => {
    const {id, kind, fireAt} = notice;
    const key = getContentKey(notice);
    const content = contentsByKey.get(key) ?? buildContent(notice, t, getTitle);
    contentsByKey.set(key, content);
    return {id, kind, fireAt, channelName, ...content};
  });
}
