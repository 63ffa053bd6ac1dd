import type {Scene} from '../scene';

function createSettingsScene(
  name: string,
  rowKey?: string,
  run?: Scene['run'],
): Scene {
  return {
    name,
    sample: true,
    run: async (page, t) => {
      await page.getByTestId('tab-settings').click();
      if (rowKey) {
        await page.getByRole('button', {name: t(rowKey)}).click();
      }
      await run?.(page, t);
    },
  };
}

export const scenes: Scene[] = [
  createSettingsScene('settings'),
  createSettingsScene('settings-sound', undefined, (page, t) =>
    page.getByRole('switch', {name: t('settings.sound')}).click(),
  ),
  createSettingsScene('settings-day-start', 'settings.dayStart.title'),
  createSettingsScene('settings-hijri', 'settings.hijri.title'),
  createSettingsScene(
    'settings-location-denied',
    undefined,
    async (page, t) => {
      await page
        .getByRole('switch', {name: t('settings.location.title')})
        .click();
      await page
        .getByText(t('reminders.openSystemSettings'))
        .scrollIntoViewIfNeeded();
    },
  ),
  createSettingsScene('settings-language', 'settings.language'),
  createSettingsScene('settings-appearance', 'settings.appearance'),
  createSettingsScene('settings-text-size', 'settings.arabicTextSize'),
  createSettingsScene(
    'settings-goal-error',
    'settings.dailyGoal',
    async (page, t) => {
      await page.getByLabel(t('settings.goalLabel')).fill('1.5');
      await page.getByRole('button', {name: t('common.save')}).click();
    },
  ),
];
