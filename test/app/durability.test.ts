import {RELOAD_RETRY_DELAY_MS} from '../../src/services/coreServices';
import {WRITE_RETRY_DELAY_MS} from '../../src/services/db/databaseQueue';
import {createDevice} from '../createDevice';
import {launchApp, actAndFlush} from '../launchApp';
import {countOnGeneralCounter, launchGeneralCounter} from '../userFlows';

const UNSAVED_MESSAGE = /not saved yet/;

function getStoredTotals({device: {database}}) {
  return [
    database.selectValue('SELECT TOTAL(count) FROM tallies'),
    database.selectValue('SELECT TOTAL(total) FROM daily_totals'),
    database.selectValue('SELECT TOTAL(total) FROM dhikr_totals'),
  ];
}

describe('a slow database', () => {
  it('stores exactly 1,000 of 1,000 taps', async () => {
    const app = await launchGeneralCounter();
    app.device.database.writeDelayMs = 130;

    for (let batchIndex = 0; batchIndex < 100; batchIndex++) {
      await app.tap(10);
      await app.advanceTime(50);
    }
    await app.advanceTime(1000);

    expect(getStoredTotals(app)).toEqual([1000, 1000, 1000]);
  });

  it('does not delay the count on screen', async () => {
    const app = await launchGeneralCounter();
    app.device.database.writeDelayMs = 5000;

    await app.tap(3);

    expect(app.getByTestId('count-value')).toHaveTextContent('3');
  });
});

describe('a failed write', () => {
  it('shows that the taps are not saved yet', async () => {
    const app = await launchGeneralCounter();
    app.device.database.failingWriteCount = 1;

    await app.tap(4);

    expect(app.getByText(UNSAVED_MESSAGE)).toBeOnTheScreen();
  });

  async function launchAfterRetry() {
    const app = await launchGeneralCounter();
    app.device.database.failingWriteCount = 1;
    await app.tap(4);
    await app.advanceTime(WRITE_RETRY_DELAY_MS);
    return app;
  }

  it('is retried', async () => {
    const app = await launchAfterRetry();

    expect(getStoredTotals(app)).toEqual([4, 4, 4]);
  });

  it('has no message after a successful retry', async () => {
    const app = await launchAfterRetry();

    expect(app.queryByText(UNSAVED_MESSAGE)).toBeNull();
  });

  async function launchWithUnsavedTaps() {
    const app = await launchApp();
    await countOnGeneralCounter(app, 2);
    app.device.database.failingWriteCount = Infinity;
    await countOnGeneralCounter(app, 5);
    await app.returnAt(app.device.clock.now());
    return app;
  }

  it('keeps its taps on Home across a reload', async () => {
    const app = await launchWithUnsavedTaps();

    expect(app.getByTestId('home-total')).toHaveTextContent('7');
  });

  it('keeps its taps on a reopened counter', async () => {
    const app = await launchWithUnsavedTaps();
    await app.pressTestId('shortcut-general-counter');

    expect(app.getByTestId('count-value')).toHaveTextContent('7');
  });
});

describe('a failed read after a saved setting', () => {
  it('reports no failure, and shows the setting once reads work', async () => {
    const app = await launchApp();
    const {database} = app.device;
    const {executeBatch} = database;
    jest
      .spyOn(database, 'executeBatch')
      .mockImplementationOnce(async statements => {
        await executeBatch(statements);
        database.isReadFailing = true;
      });

    await app.press(/^300/);
    expect(app.queryByText(/could not be saved/)).toBeNull();
    database.isReadFailing = false;
    await app.advanceTime(RELOAD_RETRY_DELAY_MS);

    expect(app.getByText(/of 300/)).toBeOnTheScreen();
  });
});

describe('recovery', () => {
  it('offers a retry when the database does not open', async () => {
    const device = createDevice();
    device.database.isReadFailing = true;
    const app = await launchApp(device);
    expect(app.getByText('Your records could not be opened')).toBeOnTheScreen();

    device.database.isReadFailing = false;
    await app.press('Try again');

    expect(app.getByTestId('home-total')).toBeOnTheScreen();
  });

  it('offers a retry when a counter does not load', async () => {
    const app = await launchApp();
    app.device.database.isReadFailing = true;
    await app.pressTestId('shortcut-general-counter');

    app.device.database.isReadFailing = false;
    await app.press('Try again');

    expect(app.getByTestId('tap-area')).toBeOnTheScreen();
  });

  it('returns to Home with every tap after a render error', async () => {
    const consoleError = jest.spyOn(console, 'error').mockImplementation();
    const app = await launchApp();
    await countOnGeneralCounter(app, 6);
    const activate = jest
      .spyOn(app.device.keepAwake, 'activate')
      .mockImplementation(() => {
        throw new Error('Simulated render failure');
      });
    await app.pressTestId('shortcut-general-counter');
    expect(app.getByText('Something went wrong')).toBeOnTheScreen();

    activate.mockRestore();
    await app.press('Return to Home');
    await actAndFlush();

    expect(app.getByTestId('home-total')).toHaveTextContent('6');
    consoleError.mockRestore();
  });

  it('counts when the keychain fails', async () => {
    const device = createDevice();
    device.secureStorage.getItem = () => Promise.reject(new Error('Locked'));
    const app = await launchApp(device);

    await countOnGeneralCounter(app, 3);

    expect(app.getByTestId('home-total')).toHaveTextContent('3');
  });
});
