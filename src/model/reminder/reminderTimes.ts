import {MAX_REMINDER_TIME_COUNT} from '../limits';

export const DEFAULT_REMINDER_TIME = '20:00';
const SUGGESTED_TIMES = [
  DEFAULT_REMINDER_TIME,
  '07:00',
  '13:30',
  '17:00',
  '22:00',
];

export interface ReminderTimeEdit {
  /** The HH:mm time to replace; null when adding one. */
  originalTime: string | null;
  time: string;
}

export type ReminderTimeError = 'duplicate' | 'limitReached';

/** The default time is listed until it has a tombstone. Returns HH:mm, ascending. */
export function listReminderTimes(
  records: readonly {id: string; deleted: boolean}[],
): string[] {
  const times = records.filter(record => !record.deleted).map(({id}) => id);
  const hasDefaultRecord = records.some(({id}) => id === DEFAULT_REMINDER_TIME);
  return (hasDefaultRecord ? times : [...times, DEFAULT_REMINDER_TIME]).sort();
}

/** Returns the times whose own switch is on, in ascending order. */
export function listEnabledTimes(
  times: readonly string[],
  disabledTimes: readonly string[],
): string[] {
  return times.filter(time => !disabledTimes.includes(time)).sort();
}

/** Returns an unused time; undefined when `times` is at its limit. */
export function suggestReminderTime(
  times: readonly string[],
): string | undefined {
  return times.length < MAX_REMINDER_TIME_COUNT
    ? SUGGESTED_TIMES.find(time => !times.includes(time))
    : undefined;
}

export function findTimeEditError(
  times: readonly string[],
  {originalTime, time}: ReminderTimeEdit,
): ReminderTimeError | undefined {
  if (time !== originalTime && times.includes(time)) {
    return 'duplicate';
  }
  return originalTime === null && times.length >= MAX_REMINDER_TIME_COUNT
    ? 'limitReached'
    : undefined;
}
