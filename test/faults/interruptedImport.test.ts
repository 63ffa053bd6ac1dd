import {spawnSync} from 'node:child_process';
import path from 'node:path';
import {importFile, openBackup, VERSION_1_BACKUP} from '../backupFlows';
import {createDevice} from '../createDevice';
import {launchApp} from '../launchApp';
import {setUpTemporaryDirectory} from '../temporaryDirectory';
import {countOnGeneralCounter} from '../userFlows';
import {loadAllRecords} from '../loadAllRecords';

const getTemporaryPath = setUpTemporaryDirectory();

it('keeps the previous records when the process is killed during an import', async () => {
  const databasePath = getTemporaryPath('dhakir.db');
  const firstApp = await launchApp(createDevice({databasePath}));
  await countOnGeneralCounter(firstApp, 5);
  const previousRecords = await loadAllRecords(firstApp.device.database);
  firstApp.unmount();
  firstApp.device.database.connection.close();

  const {signal} = spawnSync(process.execPath, [
    '--import=tsx',
    path.join(__dirname, 'interruptedImporter.ts'),
    databasePath,
    path.join(__dirname, '../fixtures/backup-v1.json'),
  ]);

  expect(signal).toBe('SIGKILL');
  const app = await launchApp(createDevice({databasePath}));
  const {database} = app.device;
  expect(await loadAllRecords(database)).toEqual(previousRecords);
  await openBackup(app);
  await importFile(app, VERSION_1_BACKUP);
  expect(database.selectValue('SELECT SUM(total) FROM daily_totals')).toBe(230);
});
