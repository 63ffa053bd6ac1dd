import {fireEvent} from '@testing-library/react-native';
import {AccessibilityInfo} from 'react-native';
import {actAndFlush} from '../launchApp';
import {launchGeneralCounter} from '../userFlows';
import {enterTarget, launchDhikrCounter} from '../counterFlows';

describe('feedback', () => {
  it('lets taps 33, 66 and 100 play other cues than tap 32', async () => {
    const app = await launchDhikrCounter();

    await app.tap(100);

    const {cues} = app.device.haptics;
    expect([32, 33, 66, 100].map(count => cues[count - 1])).toEqual([
      'tap',
      'step',
      'step',
      'completion',
    ]);
  });

  it.each([
    [
      '50',
      {
        33: 'step',
        50: 'completion',
        66: 'step',
        100: 'completion',
        150: 'completion',
      },
    ],
    ['', {33: 'step', 66: 'step', 100: 'completion', 133: 'step'}],
    ['120', {33: 'step', 66: 'step', 100: 'step', 120: 'completion'}],
  ])('with the target "%s" are %j', async (targetText, expectedCues) => {
    const app = await launchDhikrCounter();
    await enterTarget(app, targetText);

    await app.tap(150);

    const milestones = app.device.haptics.cues
      .map((cue, index) => [index + 1, cue])
      .filter(([, cue]) => cue !== 'tap');
    expect(Object.fromEntries(milestones)).toEqual(expectedCues);
  });

  it('plays no cue when haptics are off', async () => {
    const app = await launchGeneralCounter();
    await app.press('Haptics', 'switch');

    await app.tap(33);

    expect(app.device.haptics.cues).toEqual([]);
  });

  it('counts a VoiceOver activation', async () => {
    const app = await launchGeneralCounter();

    await actAndFlush(() =>
      fireEvent(app.getByRole('button', {name: 'Count'}), 'accessibilityTap'),
    );

    expect(app.getByRole('button', {name: 'Count'})).toHaveAccessibilityValue({
      text: '1',
    });
  });

  it('announces milestones only', async () => {
    const app = await launchGeneralCounter();
    const announce = jest
      .spyOn(AccessibilityInfo, 'announceForAccessibility')
      .mockClear();

    await app.tap(40);

    expect(announce.mock.calls).toEqual([['33']]);
  });
});
