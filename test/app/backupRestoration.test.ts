import {copyFileSync} from 'node:fs';
import path from 'node:path';
import {
  chooseFile,
  editBackup,
  exportFile,
  getPreviewRow,
  getStoredTotal,
  importFile,
  openBackup,
  runOnBackupScreen,
  runOperation,
  VERSION_1_BACKUP,
} from '../backupFlows';
import {createDevice, YESTERDAY} from '../createDevice';
import {launchHistory} from '../historyFlows';
import {createSessionRecords} from '../historyRecords';
import {launchApp} from '../launchApp';
import {setUpTemporaryDirectory} from '../temporaryDirectory';

const getTemporaryPath = setUpTemporaryDirectory();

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
      /14Saturday 9 January 2027/,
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
