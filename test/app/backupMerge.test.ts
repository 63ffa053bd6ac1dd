import {copyFileSync} from 'node:fs';
import path from 'node:path';
import {loadLiveRecords} from '../../src/services/db/recordRepository';
import {
  chooseFile,
  editBackup,
  exportFile,
  getPreviewRow,
  getStoredTotal,
  importFile,
  launchBackup,
  openBackup,
  runOperation,
  VERSION_1_BACKUP,
  VERSION_2_BACKUP,
} from '../backupFlows';
import {createDevice, YESTERDAY} from '../createDevice';
import {launchHistory} from '../historyFlows';
import {createSessionRecords} from '../historyRecords';
import {launchApp, type LaunchedApp} from '../launchApp';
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
import {setUpTemporaryDirectory} from '../temporaryDirectory';
import {countOnGeneralCounter, setDailyGoal} from '../userFlows';

const getTemporaryPath = setUpTemporaryDirectory();

/** Starts and ends on the tabs. */
async function runOnBackupScreen<Result>(
  app: LaunchedApp,
  runSteps: (app: LaunchedApp) => Promise<Result>,
) {
  await openBackup(app);
  const result = await runSteps(app);
  await app.press('Back');
  return result;
}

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

describe('an entry deleted by mistake', () => {
  /** Ends on the backup screen. */
  async function deleteExportedEntry() {
    const app = await launchHistory(
      createSessionRecords(YESTERDAY, 14, {label: 'Salawat'}),
    );
    const text = await runOnBackupScreen(app, exportFile);
    await app.pressTestId('tab-history');
    await app.pressTestId(`day-row-${YESTERDAY}`);
    await app.press(/^Delete Salawat/);
    await app.press('Delete 14');
    await app.press('Back');
    await openBackup(app);
    return {app, text};
  }

  const addFavourite = (text: string) =>
    editBackup(text, file =>
      file.records.favourite.rows.push(['subhanallah', 1, 1]),
    );

  it('is named with its dhikr, day and count', async () => {
    const {app, text} = await deleteExportedEntry();

    await chooseFile(app, text);

    expect(getPreviewRow(app, 'Salawat')).toHaveTextContent(
      /Saturday 9 January 2027.*14/,
    );
    expect(getStoredTotal(app)).toBe(0);
  });

  it('is restored once', async () => {
    const {app, text} = await deleteExportedEntry();
    await chooseFile(app, text);

    await runOperation(app, 'Restore');
    await chooseFile(app, text);

    expect(app.getByText('Nothing new')).toBeOnTheScreen();
    expect(getStoredTotal(app)).toBe(14);
  });

  it('is not doubled by a later import of other changes', async () => {
    const {app, text} = await deleteExportedEntry();
    await chooseFile(app, text);
    await runOperation(app, 'Restore');

    await importFile(app, addFavourite(text));

    expect(getStoredTotal(app)).toBe(14);
  });

  it('stays deleted in an import of other changes by default', async () => {
    const {app, text} = await deleteExportedEntry();

    await importFile(app, addFavourite(text));

    expect(getStoredTotal(app)).toBe(0);
  });

  it('is restored after its deletion under database version 2', async () => {
    const databasePath = getTemporaryPath('dhakir.sqlite');
    copyFileSync(
      path.join(__dirname, '../fixtures/database-v2.sqlite'),
      databasePath,
    );
    const device = createDevice({databasePath});
    // The first session of the version 1 backup, as that release deleted it.
    const sessionId = '3c9f0a52-7d14-4b6e-9a01-5e8d2f7b4c10';
    const [deviceId] = JSON.parse(VERSION_1_BACKUP).deviceIds;
    const deletedAt = device.clock.now();
    device.database.connection.exec(`
      INSERT INTO counter_sessions (id, dhikr_id, status, started_at, device_id, updated_at, deleted)
        VALUES ('${sessionId}', 'astaghfirullah', 'closed', 0, '${deviceId}', ${deletedAt}, 1);
      INSERT INTO tallies (id, parent_id, step_index, device_id, date, dhikr_id, count, last_tap_at, updated_at)
        VALUES ('${sessionId}:0:${deviceId}:2027-01-08', '${sessionId}', 0,
          '${deviceId}', '2027-01-08', 'astaghfirullah', 0, 0, ${deletedAt})`);
    const app = await launchApp(device);
    await openBackup(app);

    await chooseFile(app, VERSION_1_BACKUP);
    await app.press('Restore these entries', 'switch');
    await runOperation(app, 'Import');

    expect(
      device.database.selectRows(`SELECT total, deleted FROM parent_totals
        JOIN counter_sessions ON id = parent_id WHERE id = '${sessionId}'`),
    ).toEqual([{total: 100, deleted: 0}]);
  });
});

describe('goals', () => {
  async function previewAfterChoosingGoal(text: string) {
    const app = await launchApp(createDevice({time: '2027-01-06T12:00:00Z'}));
    await setDailyGoal(app, '500');
    await app.returnAt('2027-01-10T12:00:00Z');
    await openBackup(app);
    await chooseFile(app, text);
    return app;
  }

  async function getGoalRow(app: LaunchedApp) {
    await app.press('Back');
    return app.getByRole('button', {name: /^Daily goal/});
  }

  it('keep the old streak after one tap on a new phone the day before', async () => {
    const oldApp = await launchApp(
      createDevice({time: '2027-01-08T12:00:00Z'}),
    );
    await setDailyGoal(oldApp, '33');
    await countOnGeneralCounter(oldApp, 33);
    await oldApp.returnAt('2027-01-09T12:00:00Z');
    await countOnGeneralCounter(oldApp, 33);
    const text = await runOnBackupScreen(oldApp, exportFile);
    oldApp.unmount();
    const app = await launchApp(createDevice({time: '2027-01-09T15:00:00Z'}));
    await countOnGeneralCounter(app, 1);
    await app.returnAt('2027-01-10T12:00:00Z');

    await runOnBackupScreen(app, () => importFile(app, text));

    await app.pressTestId('tab-home');
    expect(app.getByText('2-day streak')).toBeOnTheScreen();
  });

  it('name the counted days whose goal changes', async () => {
    const app = await launchApp(createDevice({time: '2027-01-09T15:00:00Z'}));
    await countOnGeneralCounter(app, 1);
    await app.returnAt('2027-01-10T12:00:00Z');
    await openBackup(app);

    await chooseFile(app, VERSION_2_BACKUP);

    expect(getPreviewRow(app, 'Days whose goal changes')).toHaveTextContent(
      /1$/,
    );
  });

  describe.each([
    [1, VERSION_1_BACKUP, 300],
    [2, VERSION_2_BACKUP, 70],
  ])('of format %i', (_, text, backupGoal) => {
    const choices: [RegExp, number][] = [
      [/^This device’s goal/, 500],
      [/^The backup’s goal/, backupGoal],
    ];

    it('replace the default without a question', async () => {
      const app = await launchBackup();

      await chooseFile(app, text);

      expect(getPreviewRow(app, 'Daily goal')).toHaveTextContent(
        new RegExp(`in place of 100${backupGoal}$`),
      );
      expect(app.queryByRole('radio')).toBeNull();
    });

    it.each(choices)('follow the choice %s', async (name, expectedGoal) => {
      const app = await previewAfterChoosingGoal(text);

      await app.press(name, 'radio');
      await runOperation(app, 'Import');

      expect(await getGoalRow(app)).toHaveTextContent(
        new RegExp(`${expectedGoal}`),
      );
    });

    it.each(choices)(
      'are not new on the day after the choice %s',
      async name => {
        const app = await previewAfterChoosingGoal(text);
        await app.press(name, 'radio');
        await runOperation(app, 'Import');
        await app.returnAt('2027-01-11T12:00:00Z');

        await chooseFile(app, text);

        expect(app.getByText('Nothing new')).toBeOnTheScreen();
      },
    );
  });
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

it.each([
  [
    'exportedAt in another spelling',
    file => (file.exportedAt = '09.01.2027 21:00'),
    'The date of this backup',
    /could not be read/,
  ],
  [
    'a missing preference',
    file => delete file.preferences.hapticsOn,
    'Missing or unknown settings',
    /Haptics/,
  ],
  [
    'an invalid preference',
    file => (file.preferences.appearance = 'sepia'),
    'Missing or unknown settings',
    /Appearance/,
  ],
  [
    'an unknown preference',
    file => (file.preferences.beadColour = 'amber'),
    'Missing or unknown settings',
    /beadColour/,
  ],
  [
    'no preferences',
    file => delete file.preferences,
    'Missing or unknown settings',
    /4$/,
  ],
  [
    'an unknown table',
    file => (file.records.notes = 'text'),
    'Unknown parts of the file',
    /notes/,
  ],
])(
  'names the omission and imports the history of a file with %s',
  async (_, applyEdit, title, expectedText) => {
    const app = await launchBackup();

    await chooseFile(app, editBackup(VERSION_1_BACKUP, applyEdit));
    expect(getPreviewRow(app, title)).toHaveTextContent(expectedText);
    await runOperation(app, 'Import');

    expect(getStoredTotal(app)).toBe(225);
  },
);
