import {loadLiveRecords} from '../../src/services/db/recordRepository';
import {
  chooseFile,
  exportFile,
  getPreviewRow,
  getStoredTotal,
  importFile,
  launchBackup,
  openBackup,
  runOnBackupScreen,
  VERSION_1_BACKUP,
} from '../backupFlows';
import {launchApp} from '../launchApp';
import {
  addReminderTime,
  openTimesSheet,
  pressReminderSwitch,
} from '../reminderFlows';
import {createSyncFixture} from '../sync/support/syncClient';
import {
  deleteAllData,
  launchSignedIn,
  setOnline,
} from '../sync/support/syncFlows';
import {countOnGeneralCounter} from '../userFlows';

it('keeps a tap made between the imports of an earlier and a later export', async () => {
  const app = await launchApp();
  await countOnGeneralCounter(app, 10);
  const firstText = await runOnBackupScreen(app, exportFile);
  await countOnGeneralCounter(app, 30);
  const secondText = await runOnBackupScreen(app, exportFile);
  await deleteAllData(app);

  await runOnBackupScreen(app, () => importFile(app, firstText));
  await countOnGeneralCounter(app, 1);
  await runOnBackupScreen(app, () => importFile(app, secondText));

  await app.pressTestId('tab-home');
  expect(app.getByTestId('home-total')).toHaveTextContent('41');
});

describe('reminder times', () => {
  it('of format 1 are named in the preview', async () => {
    const app = await launchBackup();

    await chooseFile(app, VERSION_1_BACKUP);

    expect(getPreviewRow(app, 'Reminder times added')).toHaveTextContent(
      /07:00 · 20:30/,
    );
    expect(getPreviewRow(app, 'Reminder times removed')).toHaveTextContent(
      /20:00/,
    );
  });

  it('stay off when they were off at the export', async () => {
    const oldApp = await launchApp();
    await pressReminderSwitch(oldApp, 'Daily reminders');
    await openTimesSheet(oldApp);
    await addReminderTime(oldApp, '07:00');
    await oldApp.press('Reminder at 07:00', 'switch');
    await oldApp.press('Close');
    const text = await runOnBackupScreen(oldApp, exportFile);
    oldApp.unmount();
    const app = await launchApp();
    await pressReminderSwitch(app, 'Daily reminders');

    await runOnBackupScreen(app, () => importFile(app, text));

    await openTimesSheet(app);
    expect(
      app.getByRole('switch', {name: 'Reminder at 07:00'}),
    ).not.toBeChecked();
    expect(app.getByRole('switch', {name: 'Reminder at 20:00'})).toBeChecked();
  });
});

it('keeps a favourite removed whose removal has synced', async () => {
  const fixture = createSyncFixture();
  const otherClient = await fixture.addSignedInClient();
  await otherClient.setFavourite('astaghfirullah', true);
  await otherClient.setFavourite('astaghfirullah', false);
  await otherClient.sync();
  const app = await launchSignedIn(fixture);
  await app.press('Back');
  await setOnline(app, false);

  await runOnBackupScreen(app, () => importFile(app, VERSION_1_BACKUP));

  expect(await loadLiveRecords(app.device.database, 'favourite')).toEqual([]);
});

it('protects an import with nothing new from an earlier, unsent deletion', async () => {
  const fixture = createSyncFixture();
  const otherClient = await fixture.addSignedInClient();
  await otherClient.tap(7);
  await otherClient.sync();
  const app = await launchSignedIn(fixture);
  await app.press('Back');
  await openBackup(app);
  const text = await exportFile(app);
  fixture.skipTime();
  await otherClient.setOnline(false);
  await otherClient.deleteAllData();
  fixture.skipTime();

  await chooseFile(app, text);
  expect(app.getByText('Nothing new')).toBeOnTheScreen();
  await app.advanceTime(30_000);
  await otherClient.setOnline(true);
  await app.advanceTime(30_000);

  expect([getStoredTotal(app), otherClient.getTotal()]).toEqual([7, 7]);
});
