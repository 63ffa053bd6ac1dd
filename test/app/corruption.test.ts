import {fireEvent} from '@testing-library/react-native';
import {existsSync, readFileSync, writeFileSync} from 'node:fs';
import {MINUTE_MS} from '../../src/utils/dates';
import {importFile, VERSION_1_BACKUP} from '../backupFlows';
import {createDevice} from '../createDevice';
import {actAndFlush, launchApp, type LaunchedApp} from '../launchApp';
import {launchWithTaps, returnHome} from '../sync/support/accountFlows';
import {deleteAllData, signIn} from '../sync/support/syncFlows';
import {setUpTemporaryDirectory} from '../temporaryDirectory';
import {countOnGeneralCounter} from '../userFlows';

const getTemporaryPath = setUpTemporaryDirectory();

const TITLE = 'Your records are damaged';
const SET_ASIDE = 'Set aside and start afresh';

function launchCorrupt() {
  const device = createDevice();
  device.database.isCorrupt = true;
  return launchApp(device);
}

it('keeps a file that is not a database, and counts in a new one', async () => {
  const databasePath = getTemporaryPath('corrupt.sqlite');
  const content = 'not a database '.repeat(100);
  writeFileSync(databasePath, content);
  const app = await launchApp(createDevice({databasePath}));

  await app.press(SET_ASIDE);
  await app.press('Continue without restoring');
  await countOnGeneralCounter(app, 3);

  expect((await app.relaunch()).getByTestId('home-total')).toHaveTextContent(
    '3',
  );
  expect(readFileSync(`${databasePath}.corrupt-1`, 'utf8')).toBe(content);
});

it('deletes the corrupt file on "Delete all my data"', async () => {
  const databasePath = getTemporaryPath('deleted.sqlite');
  writeFileSync(databasePath, 'not a database '.repeat(100));
  const app = await launchApp(createDevice({databasePath}));
  await app.press(SET_ASIDE);
  await app.press('Continue without restoring');

  await deleteAllData(app);

  expect(existsSync(`${databasePath}.corrupt-1`)).toBe(false);
});

it.each<[string, (app: LaunchedApp) => Promise<unknown>]>([
  ['a read', app => app.pressTestId('tab-history')],
  ['an edit', app => app.press(/^100/)],
  ['"Delete all my data"', deleteAllData],
])(
  'offers a new database when %s finds the corruption',
  async (_name, runAction) => {
    const app = await launchApp();
    app.device.database.isCorrupt = true;

    await runAction(app);

    expect(app.getByRole('button', {name: SET_ASIDE})).toBeOnTheScreen();
  },
);

it('writes no tap of the old services to the new database', async () => {
  const app = await launchApp();
  await app.pressTestId('shortcut-general-counter');
  app.device.database.isCorrupt = true;
  await app.tap(2);
  await app.press(SET_ASIDE);
  const errorCount = app.device.reportedErrors.length;

  await app.advanceTime(MINUTE_MS);

  expect(app.device.database.selectRows('SELECT * FROM tallies')).toEqual([]);
  expect(app.device.reportedErrors).toHaveLength(errorCount);
});

it('keeps the records when "Try again" succeeds', async () => {
  const app = await launchApp();
  await countOnGeneralCounter(app, 4);
  app.device.database.isCorrupt = true;
  await app.pressTestId('tab-history');

  app.device.database.isCorrupt = false;
  await app.press('Try again');

  expect(app.getByTestId('home-total')).toHaveTextContent('4');
});

it('sets the file aside once for a double press', async () => {
  const app = await launchCorrupt();
  const button = app.getByRole('button', {name: SET_ASIDE});

  fireEvent.press(button);
  fireEvent.press(button);
  await actAndFlush();

  expect(app.device.database.setAsideCount).toBe(1);
});

it('says so when the file cannot be set aside', async () => {
  const app = await launchCorrupt();
  app.device.setDatabaseAside = () => Promise.reject(new Error('Simulated'));

  await app.press(SET_ASIDE);

  expect(app.getByText(TITLE)).toBeOnTheScreen();
  expect(app.getByText(/could not be set aside/)).toBeOnTheScreen();
});

it('restores from a backup', async () => {
  const app = await launchCorrupt();
  await app.press(SET_ASIDE);
  await app.press('Restore from a backup');

  await importFile(app, VERSION_1_BACKUP);

  expect(
    app.device.database.selectValue('SELECT SUM(count) FROM tallies'),
  ).toBe(225);
});

it('restores from sync', async () => {
  const {app, fixture} = await launchWithTaps();
  app.device.database.isCorrupt = true;
  await app.press('Sync now');
  await app.press(SET_ASIDE);
  await app.press('Restore from sync');

  await signIn(app, fixture);
  await returnHome(app);

  expect(app.getByTestId('home-total')).toHaveTextContent('7');
});
