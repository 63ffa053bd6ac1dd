import {loadLibrary} from '../../src/services/db/libraryRepository';
import {loadLiveRecords} from '../../src/services/db/recordRepository';
import {MAX_PRACTICE_REMINDER_COUNT} from '../../src/model/limits';
import {createReminderRecord} from '../historyRecords';
import type {LaunchedApp} from '../launchApp';
import {launchCustomLibrary} from '../libraryFlows';
import {createCustomDhikrRecord} from '../libraryRecords';
import {listPracticeTimes} from '../reminderFlows';

async function launchFormWithReminder() {
  const app = await launchCustomLibrary([createCustomDhikrRecord()]);
  await app.press('New routine');
  await app.press('Add a reminder');
  await app.typeText('Time', '18:00');
  await app.press('Done');
  return app;
}

async function saveRoutine(app: LaunchedApp) {
  await app.typeText('Name', 'My wird');
  await app.press('Add a dhikr');
  await app.press('Teacher’s dua', 'radio');
  await app.press('Save');
}

function loadReminders(app: LaunchedApp) {
  return loadLiveRecords(app.device.database, 'practiceReminder');
}

describe("a new routine's reminder", () => {
  it('is scheduled on the weekdays that the routine is saved with', async () => {
    const app = await launchFormWithReminder();
    await app.press('Monday', 'checkbox');

    await saveRoutine(app);

    expect(listPracticeTimes(app.device).slice(0, 2)).toEqual([
      '01-10 18:00',
      '01-12 18:00',
    ]);
  });

  it('is not stored when the form is discarded', async () => {
    const app = await launchFormWithReminder();

    await app.press('Back');
    await app.press('Discard');

    expect(await loadReminders(app)).toEqual([]);
  });

  it('can be deleted before the routine is saved', async () => {
    const app = await launchFormWithReminder();
    await app.press(/^Reminder/);
    await app.press('Delete this reminder');

    await saveRoutine(app);

    const {customRoutines} = await loadLibrary(app.device.database);
    expect(customRoutines).toHaveLength(1);
    expect(await loadReminders(app)).toEqual([]);
  });

  it('is not offered at the limit of reminders', async () => {
    const app = await launchCustomLibrary(
      Array.from({length: MAX_PRACTICE_REMINDER_COUNT}, () =>
        createReminderRecord(),
      ),
    );

    await app.press('New routine');

    expect(app.getByText(/^You can have up to 20 reminders/)).toBeOnTheScreen();
    expect(app.queryByText('Add a reminder')).toBeNull();
  });
});
