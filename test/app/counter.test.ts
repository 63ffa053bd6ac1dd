import {fireEvent} from '@testing-library/react-native';
import {HOUR_MS} from '../../src/utils/dates';
import {launchApp, actAndFlush} from '../launchApp';
import {startServices} from '../startServices';
import {countOnGeneralCounter, launchGeneralCounter} from '../userFlows';
import {enterTarget, launchDhikrCounter} from '../counterFlows';

async function resetCounter(app) {
  await app.press('Reset');
  await actAndFlush(() =>
    fireEvent.press(app.getAllByRole('button', {name: 'Reset'}).at(0)),
  );
}

describe('opening', () => {
  it('creates no session', async () => {
    const app = await launchDhikrCounter();

    expect(
      app.device.database.selectRows('SELECT * FROM counter_sessions'),
    ).toEqual([]);
  });

  it('keeps the screen awake during a pause', async () => {
    const app = await launchGeneralCounter();

    await app.advanceTime(120_000);

    expect(app.device.keepAwake.isActive).toBe(true);
  });

  it('deactivates keep-awake after leaving', async () => {
    const app = await launchGeneralCounter();

    await app.press('Back');

    expect(app.device.keepAwake.isActive).toBe(false);
  });

  it('resumes the last-used dhikr from Home', async () => {
    const app = await launchDhikrCounter();
    await app.tap(40);
    await app.press('Back');

    await app.press(/Last used · 40 of 100/);

    expect(app.getByTestId('count-value')).toHaveTextContent('40');
  });
});

describe('reset', () => {
  it('states the count and today’s total when they differ', async () => {
    const app = await launchGeneralCounter();
    await app.tap(31);
    await app.advanceTime(24 * HOUR_MS);
    await app.tap(5);

    await app.press('Reset');

    expect(
      app.getByText(/from 36 to 0. Today’s total stays at 5,/),
    ).toBeOnTheScreen();
  });

  it('changes nothing when it is cancelled', async () => {
    const app = await launchGeneralCounter();
    await app.tap(20);

    await app.press('Reset');
    await app.press('Cancel');

    expect(app.getByTestId('count-value')).toHaveTextContent('20');
  });

  async function relaunchAfterReset() {
    const firstLaunch = await launchGeneralCounter();
    await firstLaunch.tap(20);
    await resetCounter(firstLaunch);
    await firstLaunch.tap();
    const app = await firstLaunch.relaunch();
    return app;
  }

  it('leaves 21 on Home after 20, reset, 1 and a relaunch', async () => {
    const app = await relaunchAfterReset();

    expect(app.getByTestId('home-total')).toHaveTextContent('21');
  });

  it('leaves 1 on the counter after 20, reset, 1 and a relaunch', async () => {
    const app = await relaunchAfterReset();
    await app.pressTestId('shortcut-general-counter');

    expect(app.getByTestId('count-value')).toHaveTextContent('1');
  });

  it('keeps the target', async () => {
    const app = await launchDhikrCounter();
    await enterTarget(app, '7');
    await app.tap(3);

    await resetCounter(app);

    expect(app.getByText('of 7')).toBeOnTheScreen();
  });
});

describe('finish', () => {
  async function launchAfterFinish() {
    const app = await launchGeneralCounter();
    await app.tap(9);
    await app.press('More options');
    await app.press(/^Finish/);
    return app;
  }

  it('keeps its taps in the day', async () => {
    const app = await launchAfterFinish();

    expect(app.getByTestId('home-total')).toHaveTextContent('9');
  });

  it('closes the session', async () => {
    const app = await launchAfterFinish();
    await app.pressTestId('shortcut-general-counter');

    expect(app.getByTestId('count-value')).toHaveTextContent('0');
  });
});

describe('undo', () => {
  async function launchWithTapsYesterday() {
    const app = await launchGeneralCounter();
    await app.tap(3);
    await app.advanceTime(24 * HOUR_MS);
    return app;
  }

  it('names the day when it removes a tap of an earlier date', async () => {
    const app = await launchWithTapsYesterday();

    await app.press('Undo');

    expect(
      app.getByText('Tap removed from another day: Yesterday'),
    ).toBeOnTheScreen();
  });

  it('stops naming that day at the next tap', async () => {
    const app = await launchWithTapsYesterday();
    await app.press('Undo');

    await app.tap();

    expect(app.queryByText(/another day/)).toBeNull();
  });

  it('names no day when it removes a tap of today', async () => {
    const app = await launchWithTapsYesterday();
    await app.tap();

    await app.press('Undo');

    expect(app.queryByText(/another day/)).toBeNull();
  });

  it('removes one tap and adds none', async () => {
    const app = await launchGeneralCounter();
    await app.tap(5);

    await app.pressTestId('undo-button');

    expect(app.getByTestId('count-value')).toHaveTextContent('4');
  });

  it('keeps the whole count of a counter that has more tallies than undo loads', async () => {
    const stores = await startServices();
    for (let dayIndex = 0; dayIndex < 35; dayIndex++) {
      stores.device.clock.setTime(stores.device.clock.now() + 24 * HOUR_MS);
      await stores.tapCounter(2);
    }
    stores.stop();
    const app = await launchApp(stores.device);
    await app.pressTestId('shortcut-general-counter');

    await app.pressTestId('undo-button');

    expect(app.getByTestId('count-value')).toHaveTextContent('69');
  });

  it('is disabled when the taps belong to another installation', async () => {
    const firstLaunch = await launchApp();
    await countOnGeneralCounter(firstLaunch, 5);
    firstLaunch.device.secureStorage.items.clear();

    const app = await firstLaunch.relaunch();
    await app.pressTestId('shortcut-general-counter');

    expect(app.getByTestId('count-value')).toHaveTextContent('5');
    expect(app.getByTestId('undo-button')).toBeDisabled();
  });
});

describe('target', () => {
  it('continues into a second round', async () => {
    const app = await launchDhikrCounter();
    await enterTarget(app, '33');

    await app.tap(34);

    expect(app.getByText('Round 2')).toBeOnTheScreen();
    expect(app.getByText('1 of 33')).toBeOnTheScreen();
  });

  it('is removed by an empty field', async () => {
    const app = await launchDhikrCounter();

    await enterTarget(app, '');

    expect(app.queryByText('of 100')).toBeNull();
  });

  it('names the rule when it is out of range', async () => {
    const app = await launchDhikrCounter();

    await enterTarget(app, '100001');

    expect(
      app.getByText('The number must be from 1 to 100,000.'),
    ).toBeOnTheScreen();
  });

  it('stores nothing when it is out of range', async () => {
    const app = await launchDhikrCounter();

    await enterTarget(app, '100001');

    expect(
      app.device.database.selectRows('SELECT * FROM counter_sessions'),
    ).toEqual([]);
  });

  it('is not offered by the general counter', async () => {
    const app = await launchGeneralCounter();

    expect(app.queryByRole('button', {name: 'Target'})).toBeNull();
  });
});
