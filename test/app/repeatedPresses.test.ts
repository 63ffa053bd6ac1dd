import {fireEvent} from '@testing-library/react-native';
import {actAndFlush, launchApp, type LaunchedApp} from '../launchApp';
import {launchCustomLibrary} from '../libraryFlows';

/** Both presses arrive before the first has rendered. */
async function pressTwice(app: LaunchedApp, name: RegExp, role = 'button') {
  const element = app.getByRole(role, {name});
  await actAndFlush(() => {
    fireEvent.press(element);
    fireEvent.press(element);
  });
  await actAndFlush();
}

describe('a counter above a dhikr’s detail', () => {
  async function launchCounter() {
    const app = await launchApp();
    await app.pressTestId('tab-collection');
    await app.pressTestId('dhikr-row-subhanallah');
    await app.press('Count');
    await app.tap();
    return app;
  }

  it('returns to the detail after two presses on Back', async () => {
    const app = await launchCounter();

    await pressTwice(app, /^Back$/);

    expect(app.getByLabelText('Today: 1')).toBeOnTheScreen();
  });

  it('returns to the detail after two presses on Finish', async () => {
    const app = await launchCounter();
    await app.press('More options');

    await pressTwice(app, /^Finish/);

    expect(app.getByLabelText('Today: 1')).toBeOnTheScreen();
  });
});

it('closes no further screen when a form is left during its save', async () => {
  const app = await launchCustomLibrary();
  await app.press('New routine');
  await app.typeText('Name', 'My wird');
  await app.press('Add a dhikr');
  await app.press('Glory be to Allah', 'radio');
  app.device.database.writeDelayMs = 500;
  await app.press('Save');
  await app.press('Back');
  await app.press('Discard');

  await app.advanceTime(500);

  expect(app.getByRole('button', {name: 'New routine'})).toBeOnTheScreen();
});

it('asks once for the notification permission after two presses', async () => {
  const app = await launchApp();
  await app.pressTestId('tab-settings');

  await pressTwice(app, /^Daily reminders/, 'switch');

  expect(app.device.notifier.permissionRequestCount).toBe(1);
});
