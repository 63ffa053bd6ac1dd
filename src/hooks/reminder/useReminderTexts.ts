import {useTranslation} from 'react-i18next';
import {useServices} from '../../contexts/ServicesContext';
import {useTheme} from '../../contexts/ThemeContext';
import {formatShortDate} from '../../i18n/formatDate';
import {joinPhrases} from '../../i18n/joinPhrases';
import {getSubjectTitle} from '../../i18n/reminderTexts';
import {EVERY_WEEKDAY} from '../../model/library/customRoutines';
import {
  findNextFireTime,
  type ReminderRule,
} from '../../model/reminder/practiceReminders';
import {
  findGoalProgress,
  type SubjectContext,
} from '../../model/reminder/reminderSubjects';
import {roundEstimate} from '../../model/schedule/schedule';
import type {
  ReminderSubject,
  ReminderTiming,
} from '../../model/sync/practiceReminder';
import {addDays, toLocalDate} from '../../utils/dates';
import {useFormatTime} from '../common/useFormatTime';
import {useWeekdays} from '../common/useWeekdays';
import {useTitles} from '../library/useTitles';
import {useReminders} from './useReminders';

interface ReminderTexts {
  getTitle(subject: ReminderSubject): string;
  /** For example "About 30 minutes after Fajr" or "Fri · 10:00". */
  describeRule(rule: ReminderRule): string;
  /** For example "Tomorrow at about 06:25". */
  describeNextTime(rule: ReminderRule): string;
}

export function useReminderTexts(context: SubjectContext): ReminderTexts {
  const {t} = useTranslation();
  const {language, locale} = useTheme();
  const {clock} = useServices().dependencies;
  const titles = useTitles();
  const {describeWeekdays} = useWeekdays();
  const {formatTime} = useReminders();
  const formatTimestamp = useFormatTime();

  const describeTiming = (timing: ReminderTiming): string =>
    timing.kind === 'clock'
      ? formatTime(timing.time)
      : t('reminders.practice.afterPrayer', {
          count: timing.offsetMinutes,
          prayer: t(`common.prayers.${timing.prayer}`),
        });

  const describeDay = (timestamp: number): string => {
    const date = toLocalDate(timestamp, clock);
    const today = toLocalDate(clock.now(), clock);
    if (date === today) {
      return t('common.today');
    }
    return date === addDays(today, 1)
      ? t('reminders.practice.tomorrow')
      : formatShortDate(date, locale);
  };

  const isEndedGoal = ({kind, id}: ReminderSubject): boolean =>
    kind === 'goal' && findGoalProgress(context, id)?.status !== 'active';

  return {
    getTitle: subject => getSubjectTitle(subject, titles, context),
    describeRule: ({subject, timing, weekdays}) => {
      if (isEndedGoal(subject)) {
        return t('reminders.practice.goalEnded');
      }
      const isDaily = EVERY_WEEKDAY.every(day => weekdays.includes(day));
      return joinPhrases(
        [
          ...(isDaily ? [] : [describeWeekdays(weekdays)]),
          describeTiming(timing),
        ],
        language,
      );
    },
    describeNextTime: rule => {
      const fireAt = findNextFireTime(rule, clock.now(), context);
      if (fireAt === undefined) {
        return t('reminders.practice.noNextTime');
      }
      const {kind} = rule.timing;
      const timestamp = kind === 'prayer' ? roundEstimate(fireAt) : fireAt;
      return t(`reminders.practice.nextTime.${kind}`, {
        day: describeDay(timestamp),
        time: formatTimestamp(timestamp),
      });
    },
  };
}
