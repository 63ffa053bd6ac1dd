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
import {getRemainingCount, type Progress} from '../goal/progress';
import {getCountingDate} from '../schedule/countingDate';

const INACTIVITY_DAY_COUNTS = [3, 7, 14, 30] as const;
/** No notice fires later than this many days after the last activity. */
const MAX_IDLE_DAY_COUNT = 30;

export interface ReminderPlanInput {
  now: number;
  timeZone: TimeZone;
  dayStartHour: number;
  progress: Progress;
  /** The enabled HH:mm times; empty while daily reminders are off. */
  dailyTimes: readonly string[];
  inactivityOn: boolean;
  pendingLimit: number;
}

/** A notice without its localized texts. */
export type PlannedNotice = Pick<ScheduledNotice, 'id' | 'fireAt'> &
  (
    | {kind: 'daily'; remainingCount: number}
    | {kind: Exclude<NoticeKind, 'daily'>}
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

function planNoticesForDate(
  date: LocalDate,
  {timeZone, dayStartHour, progress, dailyTimes}: ReminderPlanInput,
): PlannedNotice[] {
  return dailyTimes.flatMap(time => {
    const fireAt = toTimestamp(date, parseTimeOfDay(time), timeZone);
    const remainingCount =
      getCountingDate(fireAt, timeZone, dayStartHour) === progress.date
        ? getRemainingCount(progress)
        : progress.goal;
    return remainingCount === 0
      ? []
      : {id: `daily-${date}-${time}`, kind: 'daily', fireAt, remainingCount};
  });
}

function planDailyNotices(
  input: ReminderPlanInput,
  maxNoticeCount: number,
): PlannedNotice[] {
  const {now, timeZone} = input;
  const cutoff = addCalendarDays(
    getIdleStart(input),
    MAX_IDLE_DAY_COUNT,
    timeZone,
  );
  const lastDate = toLocalDate(cutoff, timeZone);

  const notices: PlannedNotice[] = [];
  let date = toLocalDate(now, timeZone);
  while (date <= lastDate && notices.length < maxNoticeCount) {
    notices.push(
      ...planNoticesForDate(date, input).filter(
        ({fireAt}) => fireAt > now && fireAt <= cutoff,
      ),
    );
    date = addDays(date, 1);
  }
  return notices.slice(0, maxNoticeCount);
}

/** Returns every notice that should be pending at `input.now`. */
export function planNotices(input: ReminderPlanInput): PlannedNotice[] {
  const inactivityNotices = planInactivityNotices(input);
  const maxDailyCount = input.pendingLimit - inactivityNotices.length;
  return [...planDailyNotices(input, maxDailyCount), ...inactivityNotices];
}
