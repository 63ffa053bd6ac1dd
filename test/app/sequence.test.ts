import {HOUR_MS} from '../../src/utils/dates';
import {createDevice} from '../createDevice';
import {launchApp} from '../launchApp';
import {deleteAllData} from '../sync/support/syncFlows';
import {completeSequence, countSteps} from '../userFlows';

async function openSequence(device = createDevice()) {
  const app = await launchApp(device);
  await app.pressTestId('shortcut-after-prayer');
  return app;
}

async function reopenSequence(app, pauseMs = 0) {
  app.unmount();
  app.device.clock.setTime(app.device.clock.now() + pauseMs);
  return openSequence(app.device);
}

describe('the prayer', () => {
  it('is preselected from the clock', async () => {
    const app = await openSequence();

    expect(app.getByRole('button', {name: 'After Dhuhr'})).toBeOnTheScreen();
  });

  it('advances once the current prayer is complete', async () => {
    const app = await launchApp(
      createDevice({time: '2027-01-10T14:30:00+03:00'}),
    );
    await completeSequence(app);

    await app.pressTestId('shortcut-after-prayer');

    expect(app.getByRole('button', {name: 'After Asr'})).toBeOnTheScreen();
  });

  it('is the one whose mark was pressed', async () => {
    const app = await launchApp();

    await app.press(/^Fajr/);

    expect(app.getByRole('button', {name: 'After Fajr'})).toBeOnTheScreen();
  });

  it('can change during a run, and is marked on Home', async () => {
    const app = await openSequence();
    await countSteps(app, [33]);

    await app.press('After Dhuhr');
    await app.press('Asr', 'radio');
    await countSteps(app, [33, 34]);
    await app.press('Done');

    expect(app.getByRole('button', {name: 'Asr, Done'})).toBeOnTheScreen();
    expect(app.getAllByRole('button', {name: /, Done$/})).toHaveLength(1);
  });

  it('leaves the next Isha incomplete after one completed past midnight', async () => {
    const app = await launchApp(
      createDevice({time: '2027-01-10T00:30:00+03:00'}),
    );
    await completeSequence(app);

    await app.returnAt('2027-01-10T20:00:00+03:00');

    expect(app.getByRole('button', {name: 'Isha, Due now'})).toBeOnTheScreen();
  });
});

describe('resuming', () => {
  it('continues at the same step and count', async () => {
    const firstLaunch = await openSequence();
    await countSteps(firstLaunch, [33, 10]);

    const app = await reopenSequence(firstLaunch, 2 * HOUR_MS - 1000);

    expect(app.getByText('Step 2/3')).toBeOnTheScreen();
    expect(app.getByTestId('count-value')).toHaveTextContent('10');
  });

  it('has advanced when the app ended at a target', async () => {
    const firstLaunch = await openSequence();
    await firstLaunch.tap(33);

    const app = await reopenSequence(firstLaunch);

    expect(app.getByText('Step 2/3')).toBeOnTheScreen();
  });

  it('is possible only on the device that started the run', async () => {
    const firstLaunch = await openSequence();
    await firstLaunch.tap(10);
    firstLaunch.device.secureStorage.items.clear();

    const app = await reopenSequence(firstLaunch);

    expect(app.getByTestId('count-value')).toHaveTextContent('0');
  });
});

describe('two idle hours', () => {
  async function relaunchAfterIdleTime() {
    const firstLaunch = await openSequence();
    await firstLaunch.tap(20);
    const app = await reopenSequence(firstLaunch, 2 * HOUR_MS);
    return app;
  }

  it('reset the count while the app is closed', async () => {
    const app = await relaunchAfterIdleTime();

    expect(app.getByTestId('count-value')).toHaveTextContent('0');
  });

  it('keep the taps of the run in the day', async () => {
    const app = await relaunchAfterIdleTime();

    expect(app.getByText('Today 20 of 100')).toBeOnTheScreen();
  });

  it('store the run as abandoned', async () => {
    const app = await relaunchAfterIdleTime();

    expect(
      app.device.database.selectValue('SELECT status FROM sequence_runs'),
    ).toBe('abandoned');
  });

  it('reset the open screen', async () => {
    const app = await openSequence();
    await app.tap(20);

    await app.advanceTime(2 * HOUR_MS);

    expect(app.getByTestId('count-value')).toHaveTextContent('0');
  });

  it('preselect the prayer again on the open screen', async () => {
    const app = await openSequence();
    await app.tap(20);

    await app.returnAt('2027-01-10T18:00:00+03:00');

    expect(app.getByRole('button', {name: 'After Maghrib'})).toBeOnTheScreen();
  });

  it('do not restore a run that "Delete all my data" removed', async () => {
    const app = await launchApp();
    await app.press(/^Morning adhkar/);
    await app.tap(1);
    await app.press('Back');
    await completeSequence(app);
    await deleteAllData(app);

    await app.returnAt(app.device.clock.now() + 2 * HOUR_MS);

    expect(
      app.device.database.selectRows('SELECT * FROM sequence_runs'),
    ).toEqual([]);
  });
});

describe('counting', () => {
  it('undoes back into the previous step', async () => {
    const app = await openSequence();
    await countSteps(app, [33]);

    await app.pressTestId('undo-button');

    expect(app.getByText('Step 1/3')).toBeOnTheScreen();
    expect(app.getByTestId('count-value')).toHaveTextContent('32');
  });

  it('has a different cue for a tap, a step change and completion', async () => {
    const app = await openSequence();

    await countSteps(app, [33, 33, 34]);

    const {cues} = app.device.haptics;
    expect([32, 33, 66, 99, 100].map(count => cues[count - 1])).toEqual([
      'tap',
      'step',
      'step',
      'tap',
      'completion',
    ]);
  });

  it('adds each step to the total of its dhikr', async () => {
    const app = await launchApp();

    await completeSequence(app);

    expect(
      app.device.database.selectRows('SELECT * FROM dhikr_totals'),
    ).toEqual([
      {dhikr_id: 'alhamdulillah', total: 33},
      {dhikr_id: 'allahu-akbar', total: 34},
      {dhikr_id: 'subhanallah', total: 33},
    ]);
  });

  it('offers no skip', async () => {
    const app = await openSequence();

    expect(app.queryByRole('button', {name: 'Skip'})).toBeNull();
  });
});
