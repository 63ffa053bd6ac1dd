import {createDevice} from './createDevice';
import {launchApp} from './launchApp';
import {addPracticeReminder, openPracticeReminders} from './reminderFlows';

export const SLEEP_SWITCH = {name: /^Reminder: Before sleep/};

export async function launchReminderList(device = createDevice()) {
  const app = await launchApp(device);
  await openPracticeReminders(app);
  return app;
}

export async function launchWithReminder(subjectTitle: string, time?: string) {
  const app = await launchReminderList();
  await addPracticeReminder(app, subjectTitle, time);
  return app;
}
