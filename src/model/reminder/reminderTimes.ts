import {MAX_REMINDER_TIME_COUNT} from '../limits';

const SUGGESTED_TIMES = ['20:00', '07:00', '13:30', '17:00', '22:00'];

export interface ReminderTimeEdit {
  /** The HH:mm time to replace; null when adding one. */
  originalTime: string | null;
  time: string;
}

export type ReminderTimeError = 'duplicate' | 'limitReached';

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

export function applyTimeEdit(
  times: readonly string[],
  {originalTime, time}: ReminderTimeEdit,
): string[] {
  return [...times.filter(other => other !== originalTime), time].sort();
}

export function findTimeEditError(
  times: readonly string[],
  edit: ReminderTimeEdit,
): ReminderTimeError | undefined {
  const editedTimes = applyTimeEdit(times, edit);
  if (new Set(editedTimes).size < editedTimes.length) {
    return 'duplicate';
  }
  return editedTimes.length > MAX_REMINDER_TIME_COUNT
    ? 'limitReached'
    : undefined;
}
