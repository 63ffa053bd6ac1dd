import {loadLiveRecords} from '../../src/services/db/recordRepository';
import {
  chooseFile,
  getPreviewRow,
  getStoredTotal,
  importFile,
  launchBackup,
  openBackup,
  runOperation,
  VERSION_1_BACKUP,
  VERSION_2_BACKUP,
} from '../backupFlows';
import {launchApp} from '../launchApp';
import {setDailyGoal} from '../userFlows';
import {loadAllRecords} from '../loadAllRecords';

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
