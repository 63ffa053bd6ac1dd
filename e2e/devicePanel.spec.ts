import {expect, test} from './support/fixtures';

test('the panel follows the app and can deny notifications', async ({
  openApp,
}) => {
  const page = await openApp({
    viewport: {width: 1100, height: 900},
    time: '2026-03-12T14:20:00Z',
    query: {frame: 'phone'},
  });
  const app = page.frameLocator('iframe');
  const getSection = (name: string) => page.getByRole('region', {name});
  await app.getByTestId('tab-settings').click();
  await app.getByRole('switch', {name: 'Daily reminders'}).click();

  await getSection('Pending notices').getByRole('button').first().click();
  await app.getByTestId('tap-area').tap();

  await expect(getSection('Pending notices')).toContainText('99 left');
  await expect(getSection('Widget snapshot')).toContainText('1 of 100');
  await expect(getSection('Live Activity')).toContainText('Running');

  await page.getByLabel('Notification permission').selectOption('Denied');

  await expect(getSection('Pending notices')).toContainText('(0)');
});
