import {
  addDays,
  getWeekday,
  MINUTE_MS,
  parseTimeOfDay,
  toLocalDate,
  toTimestamp,
  type LocalDate,
} from '../../utils/dates';
import {EVERY_WEEKDAY} from '../library/customRoutines';
import type {Library} from '../library/library';
import type {PrayerChoice} from '../routine/prayers';
import {isAfterPrayerRoutine} from '../routine/routines';
import type {Schedule} from '../schedule/schedule';
import type {
  PracticeReminder,
  ReminderSubject,
  ReminderTiming,
} from '../sync/practiceReminder';
import {
  getSubjectKey,
  isSubjectDue,
  type SubjectContext,
} from './reminderSubjects';

export type ReminderRule = Omit<PracticeReminder, 'id' | 'createdAt'>;

export const DEFAULT_CLOCK_TIMING = {kind: 'clock', time: '10:00'} as const;
export const DEFAULT_PRAYER_TIMING = {
  kind: 'prayer',
  prayer: 'fajr',
  offsetMinutes: 30,
} as const;
export const COMMON_OFFSETS = [10, 20, 30, 60];

const ROUTINE_TIMINGS: Partial<Record<string, ReminderTiming>> = {
  waking: {kind: 'clock', time: '06:00'},
  morning: DEFAULT_PRAYER_TIMING,
  evening: {...DEFAULT_PRAYER_TIMING, prayer: 'asr'},
  sleep: {kind: 'clock', time: '22:30'},
};

/** Covers a weekly reminder whose next occurrence is already done. */
const SEARCHED_DAY_COUNT = 15;

/** Returns undefined for an after-prayer sequence without a prayer. */
export function getRunSubject(
  routineId: string,
  prayer: PrayerChoice,
): ReminderSubject | undefined {
  if (!isAfterPrayerRoutine(routineId)) {
    return {kind: 'routine', id: routineId};
  }
  return prayer === 'none' ? undefined : {kind: 'afterPrayer', id: prayer};
}

/** A reminder needs a weekday, so a routine without one gets every day. */
export function getReminderWeekdays(routineWeekdays: number[]): number[] {
  return routineWeekdays.length > 0 ? routineWeekdays : EVERY_WEEKDAY;
}

/** Returns the initial values of a new reminder of `subject`. */
export function suggestRule(
  subject: ReminderSubject,
  {customRoutines}: Library,
): ReminderRule {
  const routine = customRoutines.find(({id}) => id === subject.id);
  return {
    subject,
    timing:
      subject.kind === 'afterPrayer'
        ? {kind: 'prayer', prayer: subject.id, offsetMinutes: 20}
        : ROUTINE_TIMINGS[subject.id] ?? DEFAULT_CLOCK_TIMING,
    weekdays: getReminderWeekdays(routine?.weekdays ?? []),
  };
}

function resolveTiming(
  timing: ReminderTiming,
  date: LocalDate,
  schedule: Schedule,
): number {
  return timing.kind === 'clock'
    ? toTimestamp(date, parseTimeOfDay(timing.time), schedule.timeZone)
    : schedule.getPrayerTime(date, timing.prayer) +
        timing.offsetMinutes * MINUTE_MS;
}

/** Orders `reminders` by their times on `date`, whatever their weekdays. */
export function sortByTime(
  reminders: readonly PracticeReminder[],
  date: LocalDate,
  schedule: Schedule,
): PracticeReminder[] {
  return [...reminders].sort(
    (a, b) =>
      resolveTiming(a.timing, date, schedule) -
      resolveTiming(b.timing, date, schedule),
  );
}

/**
 * Returns when `rule` fires for the calendar date `date`; undefined when it is
 * not one of its weekdays or the subject is done. A time after Isha can fall on
 * the next date.
 */
export function findFireTime(
  {subject, timing, weekdays}: ReminderRule,
  date: LocalDate,
  context: SubjectContext,
): number | undefined {
  if (!weekdays.includes(getWeekday(date))) {
    return undefined;
  }
  const fireAt = resolveTiming(timing, date, context.schedule);
  return isSubjectDue(subject, fireAt, context) ? fireAt : undefined;
}

export function findNextFireTime(
  rule: ReminderRule,
  now: number,
  context: SubjectContext,
): number | undefined {
  const today = toLocalDate(now, context.schedule.timeZone);
  for (let dayOffset = -1; dayOffset < SEARCHED_DAY_COUNT; dayOffset++) {
    const fireAt = findFireTime(rule, addDays(today, dayOffset), context);
    if (fireAt !== undefined && fireAt > now) {
      return fireAt;
    }
  }
  return undefined;
}

export function listSubjectReminders(
  reminders: readonly PracticeReminder[],
  subject: ReminderSubject,
): PracticeReminder[] {
  return reminders.filter(
    reminder => getSubjectKey(reminder.subject) === getSubjectKey(subject),
  );
}
