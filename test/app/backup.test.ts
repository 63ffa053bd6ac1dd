import {fireEvent} from '@testing-library/react-native';
import {loadAllRecords} from '../../src/services/db/recordRepository';
import {
  chooseFile,
  exportFile,
  importFile,
  openBackup,
  runOperation,
  VERSION_1_BACKUP,
} from '../backupFlows';
import {createPickedFile} from '../fakes/fileAccess';
import {actAndFlush, launchApp, type LaunchedApp} from '../launchApp';
import {
  completeSequence,
  countOnGeneralCounter,
  setDailyGoal,
} from '../userFlows';

async function launchBackup() {
  const app = await launchApp();
  await openBackup(app);
  return app;
}

function getStoredTotal(app: LaunchedApp) {
  return app.device.database.selectValue(
    'SELECT TOTAL(total) FROM daily_totals',
  );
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

  it('carries every record', async () => {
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

  it('shows the imported counts without a restart', async () => {
    const app = await launchAfterImport();
    await app.pressTestId('tab-home');

    expect(app.getByTestId('home-total')).toHaveTextContent('107');
  });

  it('keeps what the new phone has already counted', async () => {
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

  it('finds nothing new in a second import', async () => {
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
    expect(selectRows('SELECT id FROM favourites WHERE deleted = 0')).toEqual([
      {id: 'astaghfirullah'},
    ]);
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

    expect(app.getByText(/Daily goal · Reminder times/)).toBeOnTheScreen();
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

  it('shows that it is working, and stays open until it ends', async () => {
    const app = await launchBackup();
    await chooseFile(app, VERSION_1_BACKUP);
    app.device.database.writeDelayMs = 5000;

    await runOperation(app, 'Import');
    await app.press('Close');

    expect(app.getByRole('button', {name: 'Importing…'})).toBeBusy();
  });

  it('changes nothing when a write fails halfway', async () => {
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
      createPickedFile('{"format": "dhakir-backup", "version": 2}'),
      /newer version of Dhakir/,
    ],
    [
      'has an invalid preference',
      createPickedFile(VERSION_1_BACKUP.replace('"large"', '"huge"')),
      /“preferences.arabicTextSize” part .* invalid/,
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
