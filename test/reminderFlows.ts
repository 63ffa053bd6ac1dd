import type {ScheduledNotice} from '../src/model/reminder/notice';
import {MINUTE_MS} from '../src/utils/dates';
import type {Device} from './createDevice';
import type {LaunchedApp} from './launchApp';

// These flows use the English interface, and start and end on the tabs.

export async function pressReminderSwitch(
  app: LaunchedApp,
  name: 'Daily reminders' | 'After days away',
) {
  await app.pressTestId('tab-settings');
  await app.press(new RegExp(`^${name}`), 'switch');
}

export async function openTimesSheet(app: LaunchedApp) {
  await app.pressTestId('tab-settings');
  await app.press(/^Times/);
}

/** Starts and, unless `time` is refused, ends on the list of times. */
export async function addReminderTime(app: LaunchedApp, time: string) {
  await app.press('Add a time');
  await app.typeText('Time', time);
  await app.press('Save');
}

export async function openPracticeReminders(app: LaunchedApp) {
  await app.pressTestId('tab-settings');
  await app.press('Routine and dhikr reminders');
}

/** Starts and ends on the list of reminders; without `time`, keeps the suggestion. */
export async function addPracticeReminder(
  app: LaunchedApp,
  subjectTitle: string,
  time?: string,
) {
  await app.press('Add a reminder');
  await app.press(subjectTitle);
  if (time) {
    await app.press('At a time', 'radio');
    await app.typeText('Time', time);
  }
  await app.press('Save');
}

export function listPracticeNotices({notifier}: Device) {
  return notifier.notices
    .filter(({kind}) => kind === 'practice')
    .sort((a, b) => a.fireAt - b.fireAt);
}

/** Returns the local time of `notice`, such as "01-10 22:30". */
export function formatNoticeTime({clock}: Device, {fireAt}: ScheduledNotice) {
  return new Date(fireAt + clock.getUtcOffset(fireAt) * MINUTE_MS)
    .toISOString()
    .slice(5, 16)
    .replace('T', ' ');
}

export function listPracticeTimes(device: Device) {
  return listPracticeNotices(device).map(notice =>
    formatNoticeTime(device, notice),
  );
}
