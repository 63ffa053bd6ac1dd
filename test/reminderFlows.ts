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
