import {createDevice} from '../createDevice';
import {launchApp} from '../launchApp';
import {countSteps} from '../userFlows';

async function launchSequenceWithSound() {
  const app = await launchApp();
  await app.pressTestId('tab-settings');
  await app.press(/^Sound/, 'switch');
  await app.pressTestId('tab-home');
  await app.pressTestId('shortcut-after-prayer');
  return app;
}

async function launchSequence({hasHaptics}) {
  const device = createDevice();
  device.haptics.isSupported = hasHaptics;
  const app = await launchApp(device);
  await app.pressTestId('shortcut-after-prayer');
  return app;
}

describe('Sound', () => {
  it.each([true, false])(
    'is off by default (hasHaptics: %s)',
    async hasHaptics => {
      const app = await launchSequence({hasHaptics});

      await app.tap(2);

      expect(app.device.sounds.cues).toEqual([]);
    },
  );

  it('has a cue for each tap, each step and the completion', async () => {
    const app = await launchSequenceWithSound();

    await countSteps(app, [33, 33, 34]);

    expect(app.device.sounds.cues).toEqual([
      ...Array(32).fill('tap'),
      'step',
      ...Array(32).fill('tap'),
      'step',
      ...Array(33).fill('tap'),
      'completion',
    ]);
  });

  it('plays while haptics are off', async () => {
    const app = await launchSequenceWithSound();
    await app.press('Haptics', 'switch');

    await app.tap(1);

    expect(app.device.sounds.cues).toEqual(['tap']);
  });

  it.each([
    [false, ['tap']],
    [true, []],
  ])(
    'in eyes-closed mode with the switch off and hasHaptics %s, plays %j',
    async (hasHaptics, expectedCues) => {
      const app = await launchSequence({hasHaptics});
      await app.press('Eyes closed');

      await app.tap(1);

      expect(app.device.sounds.cues).toEqual(expectedCues);
    },
  );
});
