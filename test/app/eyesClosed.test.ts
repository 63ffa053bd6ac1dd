import {fireEvent} from '@testing-library/react-native';
import {launchApp, actAndFlush} from '../launchApp';
import {countSteps, launchGeneralCounter} from '../userFlows';

async function launchEyesClosedCounter() {
  const app = await launchGeneralCounter();
  await app.press('More options');
  await app.press(/^Eyes closed/);
  return app;
}

it('removes every control but counting and the exit', async () => {
  const app = await launchEyesClosedCounter();

  const labels = app
    .getAllByRole('button')
    .map(button => button.props['aria-label']);

  expect(labels).toEqual(['Leave eyes-closed mode', 'Count']);
});

it('stays on after a short press on the exit', async () => {
  const app = await launchEyesClosedCounter();

  await actAndFlush(() => fireEvent.press(app.getByText('Hold here to leave')));

  expect(app.getByText('Hold here to leave')).toBeOnTheScreen();
});

it('leaves on a hold, with every tap counted', async () => {
  const app = await launchEyesClosedCounter();
  await app.tap(12);

  await actAndFlush(() =>
    fireEvent(app.getByText('Hold here to leave'), 'longPress'),
  );

  expect(app.getByTestId('count-value')).toHaveTextContent('12');
});

it('leaves on a screen reader activation', async () => {
  const app = await launchEyesClosedCounter();

  await actAndFlush(() =>
    fireEvent(app.getByLabelText('Leave eyes-closed mode'), 'accessibilityTap'),
  );

  expect(app.getByTestId('undo-button')).toBeOnTheScreen();
});

it('closes when a link opens', async () => {
  const app = await launchEyesClosedCounter();

  await app.openLink('dhakir://home');

  expect(app.getByTestId('home-total')).toBeOnTheScreen();
});

it('plays cues even when haptics are off', async () => {
  const app = await launchApp();
  await app.pressTestId('shortcut-after-prayer');
  await app.press('Haptics', 'switch');
  await app.press('Eyes closed');

  await app.tap(2);

  expect(app.device.haptics.cues).toEqual(['tap', 'tap']);
});

it('runs a sequence through to its summary', async () => {
  const app = await launchApp();
  await app.pressTestId('shortcut-after-prayer');
  await app.press('Eyes closed');

  await countSteps(app, [33, 33, 34]);
  await app.press('Done');

  expect(app.getByTestId('home-total')).toHaveTextContent('100');
});
