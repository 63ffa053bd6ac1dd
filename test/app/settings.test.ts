import {StyleSheet} from 'react-native';
import {DARK_COLORS} from '../../src/theme/colors';
import {createDevice, TODAY} from '../createDevice';
import {launchApp} from '../launchApp';
import {chooseLanguage, setDailyGoal} from '../userFlows';

function getStoredGoal(app) {
  return app.device.database.selectValue(
    `SELECT goal FROM day_goals WHERE id = '${TODAY}'`,
  );
}

describe('the daily goal', () => {
  it.each(['100', ' 100 ', '١٠٠', '۱۰۰'])(
    'is 100 after typing "%s"',
    async text => {
      const app = await launchApp();

      await setDailyGoal(app, text);

      expect(getStoredGoal(app)).toBe(100);
    },
  );

  it.each([
    ['1.5', 'Use digits only: a whole number from 1 to 100,000.'],
    ['0', 'The number must be from 1 to 100,000.'],
    ['100001', 'The number must be from 1 to 100,000.'],
  ])('refuses "%s" with its rule', async (text, message) => {
    const app = await launchApp();

    await setDailyGoal(app, text);

    expect(app.getByText(message)).toBeOnTheScreen();
    expect(getStoredGoal(app)).toBeUndefined();
  });

  it('names the rule in the language of the user', async () => {
    const app = await launchApp(createDevice({languageTags: ['tr-TR']}));
    await app.press('Kendim belirleyeyim');

    await app.typeText('Günlük zikir sayısı', '0');
    await app.press('Kaydet');

    expect(
      app.getByText('Sayı 1 ile 100.000 arasında olmalı.'),
    ).toBeOnTheScreen();
  });

  it('keeps the typed text when the save fails', async () => {
    const app = await launchApp();
    app.device.database.failingWriteCount = 1;

    await setDailyGoal(app, '250');

    expect(app.getByText(/could not be saved/)).toBeOnTheScreen();
    expect(app.getByDisplayValue('250')).toBeOnTheScreen();
  });
});

describe('the goal card', () => {
  it('sets the chosen goal', async () => {
    const app = await launchApp();

    await app.press(/^500/);

    expect(app.getByText('of 500')).toBeOnTheScreen();
  });

  it('is removed after a choice', async () => {
    const app = await launchApp();

    await app.press(/^500/);

    expect(app.queryByText('Choose your daily goal')).toBeNull();
  });

  it('stays dismissed after a relaunch', async () => {
    const firstLaunch = await launchApp();
    await firstLaunch.press('Dismiss');

    const app = await firstLaunch.relaunch();

    expect(app.queryByText('Choose your daily goal')).toBeNull();
  });
});

describe('the language', () => {
  it('falls back to English on a device in another language', async () => {
    const app = await launchApp(createDevice({languageTags: ['de-DE']}));

    expect(app.getByText('Assalamu alaikum')).toBeOnTheScreen();
  });

  it('persists across a relaunch', async () => {
    const firstLaunch = await launchApp();
    await chooseLanguage(firstLaunch, 'Türkçe');

    const app = await firstLaunch.relaunch();

    expect(app.getByText('Selamün aleyküm')).toBeOnTheScreen();
  });
});

describe('device settings', () => {
  it('applies the dark appearance', async () => {
    const app = await launchApp();
    await app.pressTestId('tab-settings');

    await app.press(/^Appearance/);
    await app.press('Dark', 'radio');

    expect(app.getByTestId('app-root')).toHaveStyle({
      backgroundColor: DARK_COLORS.background,
    });
  });

  it('enlarges the Arabic text of a counter', async () => {
    const app = await launchApp();
    const measureCounterText = async () => {
      await app.openLink('dhakir://counter/subhanallah');
      const {fontSize} = StyleSheet.flatten(
        app.getByText(/^سُبْحَانَ/).props.style,
      );
      await app.press('Back');
      return fontSize;
    };
    const defaultSize = await measureCounterText();

    await app.pressTestId('tab-settings');
    await app.press(/^Arabic text size/);
    await app.press('Extra large', 'radio');

    expect(await measureCounterText()).toBeGreaterThan(defaultSize * 1.4);
  });

  async function launchAfterFailedSwitch() {
    const app = await launchApp();
    app.device.keyValueStorage.setItem = () =>
      Promise.reject(new Error('Full'));
    await app.pressTestId('tab-settings');
    await app.press('Haptics', 'switch');
    return app;
  }

  it('reverts a switch whose save fails', async () => {
    const app = await launchAfterFailedSwitch();

    expect(app.getByRole('switch', {name: 'Haptics'})).toBeChecked();
  });

  it('reports the failed save of a switch', async () => {
    const app = await launchAfterFailedSwitch();

    expect(app.getByText(/could not be saved/)).toBeOnTheScreen();
  });
});
