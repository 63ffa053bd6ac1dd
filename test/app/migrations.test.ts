import {copyFileSync} from 'node:fs';
import path from 'node:path';
import {createDevice} from '../createDevice';
import {launchApp} from '../launchApp';
import {setUpTemporaryDirectory} from '../temporaryDirectory';

const getTemporaryPath = setUpTemporaryDirectory();

/** Holds a goal day, a named counter at 40 and a sequence at 7 of step 2. */
function createDeviceWithVersion1() {
  const databasePath = getTemporaryPath('dhakir.sqlite');
  copyFileSync(
    path.join(__dirname, '../fixtures/database-v1.sqlite'),
    databasePath,
  );
  const device = createDevice({databasePath});
  device.getHardwareId = async () => 'phone';
  device.secureStorage.items.set(
    'installationId',
    '11111111-1111-4111-8111-111111111111',
  );
  return device;
}

function listRecordRows({database}) {
  return [
    'SELECT id, dhikr_id, label, target, status, started_at FROM counter_sessions',
    'SELECT id, routine_id, prayer, status, started_at FROM sequence_runs',
    'SELECT id, date, dhikr_id, count, last_tap_at, updated_at FROM tallies',
  ].map(database.selectRows);
}

describe('a version 1 database', () => {
  it('keeps every session, run and tally', async () => {
    const device = createDeviceWithVersion1();
    const expectedRows = listRecordRows(device);

    await launchApp(device);

    expect(listRecordRows(device)).toEqual(expectedRows);
  });

  it.each([
    ['dhikr_daily_totals', 'date'],
    ['dhikr_monthly_totals', 'SUBSTR(date, 1, 7)'],
  ])('fills %s from its tallies', async (tableName, periodSql) => {
    const device = createDeviceWithVersion1();
    const {selectRows} = device.database;
    const expectedRows = selectRows(
      `SELECT COALESCE(dhikr_id, ''), ${periodSql}, SUM(count) FROM tallies
        WHERE deleted = 0 GROUP BY 1, 2`,
    ).map(Object.values);

    await launchApp(device);

    expect(selectRows(`SELECT * FROM ${tableName}`).map(Object.values)).toEqual(
      expectedRows,
    );
  });

  it('shows its total, goal and streak', async () => {
    const app = await launchApp(createDeviceWithVersion1());

    expect(app.getByLabelText('Today 55 of 200')).toBeOnTheScreen();
    expect(app.getByText('1-day streak')).toBeOnTheScreen();
  });

  it('resumes its counter', async () => {
    const app = await launchApp(createDeviceWithVersion1());

    await app.pressTestId('shortcut-general-counter');

    expect(app.getByTestId('count-value')).toHaveTextContent('40');
  });

  it('resumes its sequence', async () => {
    const app = await launchApp(createDeviceWithVersion1());

    await app.pressTestId('shortcut-after-prayer');

    expect(app.getByText('40 of 100')).toBeOnTheScreen();
  });
});

describe('a migration interrupted before its commit', () => {
  async function launchWithInterruption() {
    const device = createDeviceWithVersion1();
    const {executeBatch} = device.database;
    jest
      .spyOn(device.database, 'executeBatch')
      .mockImplementationOnce(statements =>
        executeBatch([...statements, {sql: 'SELECT * FROM missing_table'}]),
      );
    return launchApp(device);
  }

  it('leaves the database at its version', async () => {
    const {device} = await launchWithInterruption();

    expect(device.database.selectValue('PRAGMA user_version')).toBe(1);
  });

  it('completes on the next attempt', async () => {
    const app = await launchWithInterruption();

    await app.press('Try again');

    expect(app.getByTestId('home-total')).toHaveTextContent('55');
  });
});

it('leaves a database of a later release untouched', async () => {
  const device = createDeviceWithVersion1();
  device.database.connection.pragma('user_version = 999');
  const expectedRows = listRecordRows(device);

  const app = await launchApp(device);

  expect(app.getByText('Your records could not be opened')).toBeOnTheScreen();
  expect(listRecordRows(device)).toEqual(expectedRows);
});
