// Imports the backup file argv[3] into the database argv[2], and sends itself
// SIGKILL inside the transaction, after the insert of the tally with count 34.
import {readFileSync} from 'node:fs';
import {createSystemClock} from '../../src/platform/systemClock';
import {parseBackup} from '../../src/services/backup/parseBackup';
import {importBackup} from '../../src/services/backup/backupActions';
import {createAppServices} from '../../src/services/appServices';
import {createDevice} from '../createDevice';

async function importUntilKilled(databasePath: string, backupPath: string) {
  const device = createDevice({databasePath});
  const clock = createSystemClock(
    () => 'UTC',
    () => 0,
  );
  const services = await createAppServices({...device, clock});
  const {connection} = device.database;
  connection.function('kill_process', () =>
    process.kill(process.pid, 'SIGKILL'),
  );
  connection.exec(`
    CREATE TEMP TRIGGER kill_importer AFTER INSERT ON tallies
    WHEN NEW.count = 34 BEGIN SELECT kill_process(); END`);
  await importBackup(
    services,
    await parseBackup(readFileSync(backupPath, 'utf8'), clock),
  );
}

importUntilKilled(process.argv[2], process.argv[3]);
