import {launchBackup, runOperation} from '../backupFlows';

jest.mock('../../src/model/limits', () => ({
  ...jest.requireActual('../../src/model/limits'),
  MAX_FILE_MEGABYTES: 0.0001,
}));

it('does not save a backup that exceeds the limit of an import', async () => {
  const app = await launchBackup();

  await runOperation(app, 'Export a backup');

  expect(app.getByRole('alert')).toHaveTextContent(/that Dhakir can import/);
  expect(app.device.fileAccess.savedFiles).toEqual([]);
});
