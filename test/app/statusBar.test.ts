import {launchApp} from '../launchApp';
import {countSteps} from '../userFlows';

/** Returns the props of the top screen of the native stack. */
function getTopScreenProps(app) {
  return app.root
    .findAll(
      element => element.type === 'RNSScreen' && element.props.statusBarStyle,
    )
    .at(-1).props;
}

it('is light above the dark header of Home', async () => {
  const app = await launchApp();

  expect(getTopScreenProps(app).statusBarStyle).toBe('light');
});

it('is dark above the other tabs of the light theme', async () => {
  const app = await launchApp();

  await app.pressTestId('tab-history');

  expect(getTopScreenProps(app).statusBarStyle).toBe('dark');
});

it('is hidden in eyes-closed mode', async () => {
  const app = await launchApp();
  await app.pressTestId('shortcut-after-prayer');

  await app.press('Eyes closed');

  expect(getTopScreenProps(app).statusBarHidden).toBe(true);
});

it('returns with the back gesture when a run completes in eyes-closed mode', async () => {
  const app = await launchApp();
  await app.pressTestId('shortcut-after-prayer');
  await app.press('Eyes closed');

  await countSteps(app, [33, 33, 34]);

  expect(getTopScreenProps(app)).toMatchObject({
    statusBarHidden: false,
    gestureEnabled: true,
  });
});
