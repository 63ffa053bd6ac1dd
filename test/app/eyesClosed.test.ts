import {fireEvent} from '@testing-library/react-native';
import {getAnimatedStyle} from 'react-native-reanimated';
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

  expect(labels).toEqual(['Count', 'Leave eyes-closed mode']);
});

async function holdLock(app, durationMs: number) {
  fireEvent(app.getByText('Hold here to leave'), 'pressIn');
  await app.advanceTime(durationMs);
}

it('stays on after a short hold on the lock', async () => {
  const app = await launchEyesClosedCounter();
  await holdLock(app, 1400);

  fireEvent(app.getByText('Hold here to leave'), 'pressOut');
  await app.advanceTime(1000);

  expect(app.getByText('Hold here to leave')).toBeOnTheScreen();
});

it('keeps the lock outside the tap area, so that it counts nothing', async () => {
  const app = await launchEyesClosedCounter();

  expect(app.getByTestId('tap-area')).not.toContainElement(
    app.getByText('Hold here to leave'),
  );
});

it('shows the progress of a hold', async () => {
  const app = await launchEyesClosedCounter();
  await holdLock(app, 750);

  await actAndFlush(() => jest.advanceTimersByTime(750));

  const {width} = getAnimatedStyle(app.getByTestId('hold-progress'));
  expect(parseFloat(String(width))).toBeCloseTo(50, -1);
});

it('leaves on a hold, with every tap counted', async () => {
  const app = await launchEyesClosedCounter();
  await app.tap(12);

  await holdLock(app, 1500);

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

it('completes a sequence and shows its summary', async () => {
  const app = await launchApp();
  await app.pressTestId('shortcut-after-prayer');
  await app.press('Eyes closed');

  await countSteps(app, [33, 33, 34]);
  await app.press('Done');

  expect(app.getByTestId('home-total')).toHaveTextContent('100');
});
