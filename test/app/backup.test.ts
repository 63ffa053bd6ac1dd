import {fireEvent} from '@testing-library/react-native';
import {Buffer} from 'node:buffer';
import {MAX_TIMESTAMP} from '../../src/model/limits';
import {
  loadLiveRecords,
  RECORDS_PER_PAGE,
} from '../../src/services/db/recordRepository';
import {loadDeviceSettings} from '../../src/services/settings/deviceSettingsStorage';
import {
  chooseFile,
  exportFile,
  getPreviewRow,
  getStoredTotal,
  importFile,
  launchBackup,
  openBackup,
  runOperation,
  setCell,
  VERSION_1_BACKUP,
  VERSION_2_BACKUP,
} from '../backupFlows';
import {createDevice, TODAY} from '../createDevice';
import {createSessionRecords, createSyncedDevice} from '../historyRecords';
import {createPickedFile} from '../fakes/fileAccess';
import {actAndFlush, launchApp, type LaunchedApp} from '../launchApp';
import {
  completeSequence,
  countOnGeneralCounter,
  setDailyGoal,
} from '../userFlows';
import {loadAllRecords} from '../loadAllRecords';

/** Exports from `app`, and returns a new device's app that imported the file. */
async function moveToNewDevice(app: LaunchedApp) {
  const text = await exportFile(app);
  app.unmount();
  const newApp = await launchBackup();
  await importFile(newApp, text);
  return newApp;
}

describe('moving to a new phone', () => {
  async function exportFromSourceDevice() {
    const app = await launchApp();
    await setDailyGoal(app, '500');
    await app.press('Haptics', 'switch');
    await countOnGeneralCounter(app, 7);
    await completeSequence(app);
    await openBackup(app);
    const text = await exportFile(app);
    const records = await loadAllRecords(app.device.database);
    app.unmount();
    return {text, records};
  }

  it('exports and imports every record', async () => {
    const {text, records} = await exportFromSourceDevice();
    const app = await launchBackup();

    await importFile(app, text);

    expect(app.getByText(/Your backup is imported/)).toBeOnTheScreen();
    expect(await loadAllRecords(app.device.database)).toEqual(records);
  });

  async function launchAfterImport() {
    const {text} = await exportFromSourceDevice();
    const app = await launchBackup();
    await importFile(app, text);
    await app.press('Back');
    return app;
  }

  it('shows the imported preferences without a restart', async () => {
    const app = await launchAfterImport();

    expect(app.getByRole('switch', {name: 'Haptics'})).not.toBeChecked();
  });

  it('restores the text options and the optional steps', async () => {
    const settings = {
      hiddenTextParts: ['meaning'],
      enabledSteps: {sleep: [17]},
      todayLayout: {order: [], hiddenKeys: []},
    };
    const device = createDevice();
    device.keyValueStorage.items.set(
      'deviceSettings',
      JSON.stringify(settings),
    );
    const source = await launchApp(device);
    await openBackup(source);
    const text = await exportFile(source);
    const app = await launchBackup();

    await importFile(app, text);

    expect(await loadDeviceSettings(app.device.keyValueStorage)).toMatchObject(
      settings,
    );
  });

  it('shows the imported counts without a restart', async () => {
    const app = await launchAfterImport();
    await app.pressTestId('tab-home');

    expect(app.getByTestId('home-total')).toHaveTextContent('107');
  });

  it('keeps the existing counts of the target device', async () => {
    const {text} = await exportFromSourceDevice();
    const app = await launchApp();
    await countOnGeneralCounter(app, 5);
    await openBackup(app);

    await importFile(app, text);

    expect(getStoredTotal(app)).toBe(112);
    expect(app.device.database.selectValue('SELECT goal FROM day_goals')).toBe(
      500,
    );
  });

  it('reports no changes in a second import', async () => {
    const {text} = await exportFromSourceDevice();
    const app = await launchBackup();
    await importFile(app, text);

    await chooseFile(app, text);

    expect(app.getByText('Nothing new')).toBeOnTheScreen();
    expect(app.queryByRole('button', {name: 'Import'})).toBeNull();
    expect(getStoredTotal(app)).toBe(107);
  });
});

describe('export', () => {
  it('names the file after the local date', async () => {
    const app = await launchBackup();

    await exportFile(app);

    expect(app.device.fileAccess.savedFiles[0].fileName).toBe(
      'dhakir-backup-2027-01-10.json',
    );
  });

  it('confirms the save', async () => {
    const app = await launchBackup();

    await exportFile(app);

    expect(app.getByText('Your backup is saved.')).toBeOnTheScreen();
  });

  it('includes taps whose first write failed', async () => {
    const app = await launchApp();
    app.device.database.failingWriteCount = 1;
    await countOnGeneralCounter(app, 3);
    await openBackup(app);

    const {columns, rows} = JSON.parse(await exportFile(app)).records.tally;

    expect(rows.map(row => row[columns.indexOf('count')])).toEqual([3]);
  });

  it('refuses to omit taps that cannot be stored', async () => {
    const app = await launchApp();
    app.device.database.failingWriteCount = Infinity;
    await countOnGeneralCounter(app, 3);
    await openBackup(app);

    await runOperation(app, 'Export a backup');

    expect(app.getByText(/a backup would miss them/)).toBeOnTheScreen();
    expect(app.device.fileAccess.savedFiles).toEqual([]);
  });

  it('writes a file that imports after a tap on a full tally', async () => {
    const app = await launchApp();
    await countOnGeneralCounter(app, 1);
    await openBackup(app);
    const text = setCell(await exportFile(app), 'tally', 'count', 2 ** 31 - 1);
    await importFile(
      app,
      setCell(text, 'tally', 'updatedAt', app.device.clock.now() + 1000),
    );
    await app.press('Back');
    await countOnGeneralCounter(app, 1);
    await openBackup(app);

    const newApp = await moveToNewDevice(app);

    expect(getStoredTotal(newApp)).toBe(2 ** 31);
  });

  it('omits nothing after the import of a setting dated MAX_TIMESTAMP', async () => {
    const app = await launchBackup();
    await importFile(
      app,
      setCell(VERSION_1_BACKUP, 'setting', 'updatedAt', MAX_TIMESTAMP),
    );

    await exportFile(app);

    expect(app.getByText('Your backup is saved.')).toBeOnTheScreen();
  });

  it('omits and reports a stored record that an import would refuse', async () => {
    const app = await launchApp(
      await createSyncedDevice([
        ...createSessionRecords(TODAY, 7),
        ...createSessionRecords(TODAY, 2 ** 31),
      ]),
    );
    await openBackup(app);

    await exportFile(app);

    expect(app.getByText(/Records left out: 1\./)).toBeOnTheScreen();
    expect(getStoredTotal(await moveToNewDevice(app))).toBe(7);
  });

  it('carries a history of several pages', async () => {
    const records = Array.from({length: RECORDS_PER_PAGE + 1}, () =>
      createSessionRecords(TODAY, 1),
    );
    const app = await launchApp(await createSyncedDevice(records.flat()));
    await openBackup(app);

    const newApp = await moveToNewDevice(app);

    expect(getStoredTotal(newApp)).toBe(RECORDS_PER_PAGE + 1);
  });

  it('shows no message when the dialog is cancelled', async () => {
    const app = await launchBackup();
    app.device.fileAccess.saveResult = 'cancelled';

    await runOperation(app, 'Export a backup');

    expect(app.queryByRole('alert')).toBeNull();
  });

  it('reports a failed save', async () => {
    const app = await launchBackup();
    app.device.fileAccess.saveResult = 'failed';

    await runOperation(app, 'Export a backup');

    expect(app.getByText(/backup could not be saved/)).toBeOnTheScreen();
  });

  it('runs once when pressed twice', async () => {
    const app = await launchBackup();
    const button = app.getByRole('button', {name: 'Export a backup'});

    fireEvent.press(button);
    fireEvent.press(button);
    await actAndFlush();
    await app.advanceTime(0);

    expect(app.device.fileAccess.savedFiles).toHaveLength(1);
  });
});

describe('import', () => {
  it('restores the stored version 1 backup', async () => {
    const app = await launchBackup();

    await importFile(app, VERSION_1_BACKUP);

    const {selectRows, selectValue} = app.device.database;
    expect(selectRows('SELECT * FROM daily_totals')).toEqual([
      {date: '2027-01-08', total: 125},
      {date: '2027-01-09', total: 100},
    ]);
    expect(selectValue('SELECT MAX(label) FROM counter_sessions')).toBe(
      'Şükür الحمد',
    );
    expect(
      await loadLiveRecords(app.device.database, 'favourite'),
    ).toMatchObject([{id: 'astaghfirullah'}]);
  });

  it('restores the stored version 2 backup', async () => {
    const app = await launchBackup();

    await importFile(app, VERSION_2_BACKUP);

    expect(
      app.device.database.selectRows('SELECT * FROM daily_totals'),
    ).toEqual([
      {date: '2027-01-07', total: 14},
      {date: '2027-01-08', total: 75},
      {date: '2027-01-09', total: 100},
    ]);
    expect(await loadAllRecords(app.device.database)).toHaveLength(21);
  });

  it('previews the count that it will add', async () => {
    const app = await launchBackup();

    await chooseFile(app, VERSION_1_BACKUP);

    expect(app.getByText('225')).toBeOnTheScreen();
  });

  it('previews the dates that it will change', async () => {
    const app = await launchBackup();

    await chooseFile(app, VERSION_1_BACKUP);

    expect(
      app.getByText(/Friday 8 January 2027.*Saturday 9 January 2027/s),
    ).toBeOnTheScreen();
  });

  it('previews the settings that it will change', async () => {
    const app = await launchBackup();

    await chooseFile(app, VERSION_1_BACKUP);

    expect(getPreviewRow(app, 'Settings')).toHaveTextContent(
      /Arabic text size · After-prayer form · Haptics/,
    );
  });

  it('writes nothing before confirmation', async () => {
    const app = await launchBackup();

    await chooseFile(app, VERSION_1_BACKUP);

    expect(await loadAllRecords(app.device.database)).toEqual([]);
  });

  it('keeps a setting that was changed after the export', async () => {
    const app = await launchApp();
    await setDailyGoal(app, '700');
    await openBackup(app);

    await importFile(app, VERSION_1_BACKUP);
    await app.press('Back');

    expect(app.getByRole('button', {name: /^Daily goal/})).toHaveTextContent(
      /700/,
    );
  });

  it('stays open in its busy state until the import ends', async () => {
    const app = await launchBackup();
    await chooseFile(app, VERSION_1_BACKUP);
    app.device.database.writeDelayMs = 5000;

    await runOperation(app, 'Import');
    await app.press('Close');

    expect(app.getByRole('button', {name: 'Importing…'})).toBeBusy();
  });

  it('changes nothing when a write fails mid-transaction', async () => {
    const app = await launchBackup();
    app.device.database.connection.exec(`
      CREATE TRIGGER fail_last_tally BEFORE INSERT ON tallies
      WHEN NEW.count = 34 BEGIN SELECT RAISE(ABORT, 'disk full'); END`);

    await importFile(app, VERSION_1_BACKUP);

    expect(app.getByText(/import did not finish/)).toBeOnTheScreen();
    expect(await loadAllRecords(app.device.database)).toEqual([]);
    expect(getStoredTotal(app)).toBe(0);
    expect(
      await app.device.keyValueStorage.getItem('deviceSettings'),
    ).toBeNull();
  });

  it('can be retried after a failed write', async () => {
    const app = await launchBackup();
    app.device.database.failingWriteCount = 1;
    await importFile(app, VERSION_1_BACKUP);

    await runOperation(app, 'Import');

    expect(getStoredTotal(app)).toBe(225);
  });

  it('shows no message when the dialog is cancelled', async () => {
    const app = await launchBackup();

    await runOperation(app, 'Choose a backup file');

    expect(app.queryByRole('alert')).toBeNull();
  });
});

describe('a refused file', () => {
  it('leaves counting and export working', async () => {
    const app = await launchBackup();
    await chooseFile(
      app,
      setCell(VERSION_1_BACKUP, 'tally', 'updatedAt', 2 ** 53 - 1),
    );
    await app.press('Back');
    await countOnGeneralCounter(app, 3);
    await openBackup(app);

    const newApp = await moveToNewDevice(app);

    expect(getStoredTotal(newApp)).toBe(3);
  });

  const failRead = () => Promise.reject(new Error('Simulated read failure'));

  it.each([
    ['is empty', createPickedFile(''), /file is empty/],
    [
      'is truncated',
      createPickedFile(VERSION_1_BACKUP.slice(0, -200)),
      /incomplete or damaged/,
    ],
    [
      'belongs to another app',
      createPickedFile('{"counters": []}'),
      /not a Dhakir backup/,
    ],
    [
      'has a newer version',
      createPickedFile('{"format": "dhakir-backup", "version": 3}'),
      /newer version of Dhakir/,
    ],
    [
      'was saved again as Windows-1254',
      // These Latin-1 letters have the bytes of "Şükür" in Windows-1254.
      createPickedFile(
        Buffer.from(VERSION_1_BACKUP.replace('Şükür الحمد', 'Þükür'), 'latin1'),
      ),
      /not UTF-8 text.*Windows-1254/,
    ],
    [
      'lacks its tallies',
      createPickedFile(VERSION_1_BACKUP.replace('"tally"', '"tallies"')),
      /“records.tally” part .* invalid/,
    ],
    [
      'has an updatedAt of 2^53 - 1',
      createPickedFile(
        setCell(VERSION_1_BACKUP, 'dayGoal', 'updatedAt', 2 ** 53 - 1),
      ),
      /Entry 1 of the daily goals .* invalid “updatedAt”/,
    ],
    [
      'has a cell nested 100,000 deep',
      createPickedFile(
        setCell(VERSION_1_BACKUP, 'tally', 'date', 'NESTED').replace(
          '"NESTED"',
          '['.repeat(100_000) + ']'.repeat(100_000),
        ),
      ),
      /Entry 1 of the counts .* invalid “date”/,
    ],
    [
      'has a count of 2^31',
      createPickedFile(setCell(VERSION_1_BACKUP, 'tally', 'count', 2 ** 31)),
      /Entry 1 of the counts .* invalid “count”/,
    ],
    [
      'has an invalid record',
      createPickedFile(VERSION_1_BACKUP.replace(/\b34,/, '-34,')),
      /Entry 5 of the counts .* invalid “count”/,
    ],
    [
      'exceeds 100 MB',
      {name: 'video.mov', byteCount: 100_000_001, readText: failRead},
      /limit of 100 MB/,
    ],
    [
      'cannot be read',
      {name: 'backup.json', byteCount: 10, readText: failRead},
      /could not be read/,
    ],
  ])(
    'names the cause and changes nothing when it %s',
    async (_, file, message) => {
      const app = await launchBackup();
      app.device.fileAccess.pickedFile = file;

      await runOperation(app, 'Choose a backup file');

      expect(app.getByRole('alert')).toHaveTextContent(message);
      expect(await loadAllRecords(app.device.database)).toEqual([]);
    },
  );
});
