import {
  exportFile,
  importFile,
  chooseFile,
  launchBackup,
  openBackup,
} from '../backupFlows';
import {addPracticeReminder, openPracticeReminders} from '../reminderFlows';
import {launchSignedIn} from '../sync/support/syncFlows';
import {createSyncFixture} from '../sync/support/syncClient';
import {launchWithReminder, SLEEP_SWITCH} from '../practiceReminderFlows';

describe('a reminder on another device', () => {
  it('arrives by sync with its switch off', async () => {
    const fixture = createSyncFixture();
    const first = await launchSignedIn(fixture);
    await first.press('Back');
    await openPracticeReminders(first);
    await addPracticeReminder(first, 'Before sleep');
    await first.advanceTime(3000);
    first.unmount();

    const second = await launchSignedIn(fixture);
    await second.press('Back');
    await openPracticeReminders(second);

    expect(second.getByRole('switch', SLEEP_SWITCH)).not.toBeChecked();
  });

  async function exportWithReminder() {
    const app = await launchWithReminder('Before sleep');
    await app.press('Back');
    await openBackup(app);
    const text = await exportFile(app);
    app.unmount();
    return text;
  }

  it('is named in a backup’s preview', async () => {
    const text = await exportWithReminder();
    const app = await launchBackup();

    await chooseFile(app, text);

    expect(
      app.getByText(/reminders of routines and dhikrs/i),
    ).toBeOnTheScreen();
  });

  it('arrives by a backup with its switch off', async () => {
    const text = await exportWithReminder();
    const app = await launchBackup();

    await importFile(app, text);
    await app.press('Back');
    await openPracticeReminders(app);

    expect(app.getByRole('switch', SLEEP_SWITCH)).not.toBeChecked();
  });
});
