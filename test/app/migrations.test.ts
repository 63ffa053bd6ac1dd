import {copyFileSync} from 'node:fs';
import path from 'node:path';
import {createDevice} from '../createDevice';
import {launchApp} from '../launchApp';
import {creditSteps, expectStep, getTotal} from '../routineFlows';
import {setUpTemporaryDirectory} from '../temporaryDirectory';

const getTemporaryPath = setUpTemporaryDirectory();

function createDeviceWithFixture(fileName: string, installationId: string) {
  const databasePath = getTemporaryPath('dhakir.sqlite');
  copyFileSync(path.join(__dirname, '../fixtures', fileName), databasePath);
  const device = createDevice({databasePath});
  device.getHardwareId = async () => 'phone';
  device.secureStorage.items.set('installationId', installationId);
  return device;
}

/** Holds a goal day, a named counter at 40 and a sequence at 7 of step 2. */
function createDeviceWithVersion1() {
  return createDeviceWithFixture(
    'database-v1.sqlite',
    '11111111-1111-4111-8111-111111111111',
  );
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

// The first release wrote the fixture at 08:00. Its morning run has al-Falaq
// skipped, an-Nas skipped at 2 of 3, and 1 of 3 on its seventh step.
describe('a version 2 database with a run in progress', () => {
  async function resumeRun() {
    const device = createDeviceWithFixture(
      'database-v2-run.sqlite',
      'bd190e87-4fb9-4ec6-8876-b5f131bc6715',
    );
    device.clock.setTime('2027-01-10T08:30:00+03:00');
    const app = await launchApp(device);
    await app.openLink('dhakir://sequence/morning');
    return app;
  }

  it('continues at the same dhikr and count', async () => {
    const app = await resumeRun();

    expectStep(app, '8 of 21', 1);
    expect(getTotal(app)).toBe(9);
  });

  it('offers the inserted first step last, and not the skipped ones', async () => {
    const app = await resumeRun();

    await creditSteps(app, 14);

    expectStep(app, '1 of 21');
  });

  it('keeps the skipped and the partial step for the summary', async () => {
    const app = await resumeRun();

    await creditSteps(app, 15);

    expect(app.getByText('Skipped')).toBeOnTheScreen();
    expect(app.getByText('2 of 3')).toBeOnTheScreen();
  });
});
