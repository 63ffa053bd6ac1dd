import {Buffer} from 'node:buffer';
import {
  chooseFile,
  getStoredTotal,
  launchBackup,
  moveToNewDevice,
  openBackup,
  runOperation,
  setCell,
  VERSION_1_BACKUP,
} from '../backupFlows';
import {createPickedFile} from '../fakes/fileAccess';
import {countOnGeneralCounter} from '../userFlows';
import {loadAllRecords} from '../loadAllRecords';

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
