import {fireEvent} from '@testing-library/react-native';
import {MAX_TIMESTAMP} from '../../src/model/limits';
import {RECORDS_PER_PAGE} from '../../src/services/db/recordRepository';
import {
  exportFile,
  getStoredTotal,
  importFile,
  launchBackup,
  moveToNewDevice,
  openBackup,
  runOperation,
  setCell,
  VERSION_1_BACKUP,
} from '../backupFlows';
import {TODAY} from '../createDevice';
import {createSessionRecords, createSyncedDevice} from '../historyRecords';
import {actAndFlush, launchApp} from '../launchApp';
import {countOnGeneralCounter} from '../userFlows';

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
