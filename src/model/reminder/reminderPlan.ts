import {
  addDays,
  getMinuteOfDay,
  MINUTE_MS,
  parseTimeOfDay,
  toLocalDate,
  toTimestamp,
  type LocalDate,
  type TimeZone,
} from '../../utils/dates';
import type {NoticeKind, ScheduledNotice} from './notice';
import {findFireTime, type ReminderRule} from './practiceReminders';
import {
  getSubjectKey,
  isSubjectAvailable,
  type SubjectContext,
} from './reminderSubjects';
import type {ReminderSubject} from '../sync/practiceReminder';
import {
  getDailyTotal,
  getRemainingCount,
  type Progress,
} from '../goal/progress';
import {getCountingDate} from '../schedule/countingDate';

const INACTIVITY_DAY_COUNTS = [3, 7, 14, 30] as const;
/** No notice fires later than this many days after the last activity. */
const MAX_IDLE_DAY_COUNT = 30;

export interface PracticeInput extends SubjectContext {
  /** The practice reminders that are on. */
  rules: readonly ReminderRule[];
}

export interface ReminderPlanInput {
  now: number;
  timeZone: TimeZone;
  dayStartHour: number;
  progress: Progress;
  /** The enabled HH:mm times; empty while daily reminders are off. */
  dailyTimes: readonly string[];
  inactivityOn: boolean;
  practice?: PracticeInput;
  pendingLimit: number;
}

/** A notice without its localized texts. */
export type PlannedNotice = Pick<ScheduledNotice, 'id' | 'fireAt'> &
  (
    | {kind: 'daily'; remainingCount: number}
    | {kind: 'practice'; subject: ReminderSubject}
    | {kind: Exclude<NoticeKind, 'daily' | 'practice'>}
  );

/** Keeps the wall-clock time of `timestamp` across daylight-saving changes. */
function addCalendarDays(
  timestamp: number,
  dayCount: number,
  timeZone: TimeZone,
): number {
  const date = addDays(toLocalDate(timestamp, timeZone), dayCount);
  const minuteOfDay = getMinuteOfDay(timestamp, timeZone);
  return toTimestamp(date, minuteOfDay, timeZone) + (timestamp % MINUTE_MS);
}

/**
 * Returns `now`, the last launch, when there is no tap or a wrong clock dated
 * the last one in the future.
 */
function getIdleStart({now, progress}: ReminderPlanInput): number {
  return Math.min(progress.lastActiveAt ?? now, now);
}

function planInactivityNotices(input: ReminderPlanInput): PlannedNotice[] {
  const {now, timeZone, progress, inactivityOn} = input;
  if (!inactivityOn || progress.lastActiveAt === null) {
    return [];
  }
  return INACTIVITY_DAY_COUNTS.map((dayCount): PlannedNotice => {
    const kind = `inactivity${dayCount}` as const;
    const fireAt = addCalendarDays(getIdleStart(input), dayCount, timeZone);
    return {id: kind, kind, fireAt};
  }).filter(({fireAt}) => fireAt > now);
}

function planDailyNotices(
  date: LocalDate,
  {timeZone, dayStartHour, progress, dailyTimes}: ReminderPlanInput,
): PlannedNotice[] {
  return dailyTimes.flatMap(time => {
    const fireAt = toTimestamp(date, parseTimeOfDay(time), timeZone);
    const remainingCount = getRemainingCount(
      getDailyTotal(progress, getCountingDate(fireAt, timeZone, dayStartHour)),
    );
    return remainingCount === 0
      ? []
      : {id: `daily-${date}-${time}`, kind: 'daily', fireAt, remainingCount};
  });
}

/** Two reminders of one subject at the same instant give the same id. */
function planPracticeNotices(
  date: LocalDate,
  practice: PracticeInput,
): PlannedNotice[] {
  return practice.rules.flatMap(rule => {
    const {subject} = rule;
    const fireAt = isSubjectAvailable(subject, practice)
      ? findFireTime(rule, date, practice)
      : undefined;
    const id = `${getSubjectKey(subject)}-${fireAt}`;
    return fireAt === undefined ? [] : {id, kind: 'practice', fireAt, subject};
  });
}

/** Returns the nearest `maxNoticeCount` daily and practice notices. */
function planRecurringNotices(
  input: ReminderPlanInput,
  maxNoticeCount: number,
): PlannedNotice[] {
  const {now, timeZone, practice} = input;
  const cutoff = addCalendarDays(
    getIdleStart(input),
    MAX_IDLE_DAY_COUNT,
    timeZone,
  );
  const lastDate = toLocalDate(cutoff, timeZone);

  const noticesById = new Map<string, PlannedNotice>();
  // A notice after midnight can be later than one of the next date.
  const isFullBefore = (date: LocalDate): boolean => {
    if (noticesById.size < maxNoticeCount) {
      return false;
    }
    const midnight = toTimestamp(date, 0, timeZone);
    const notices = [...noticesById.values()];
    return (
      notices.filter(({fireAt}) => fireAt < midnight).length >= maxNoticeCount
    );
  };
  // A time after yesterday's Isha can still be ahead.
  let date = addDays(toLocalDate(now, timeZone), -1);
  while (date <= lastDate && !isFullBefore(date)) {
    [
      ...planDailyNotices(date, input),
      ...(practice ? planPracticeNotices(date, practice) : []),
    ]
      .filter(({fireAt}) => fireAt > now && fireAt <= cutoff)
      .forEach(notice => noticesById.set(notice.id, notice));
    date = addDays(date, 1);
  }
  return [...noticesById.values()]
    .sort((a, b) => a.fireAt - b.fireAt)
    .slice(0, maxNoticeCount);
}

/** Returns every notice that should be pending at `input.now`. */
export function planNotices(input: ReminderPlanInput): PlannedNotice[] {
  const inactivityNotices = planInactivityNotices(input);
  const maxNoticeCount = input.pendingLimit - inactivityNotices.length;
  return [...planRecurringNotices(input, maxNoticeCount), ...inactivityNotices];
}
