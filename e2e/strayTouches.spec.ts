import type {Locator} from '@playwright/test';
import {DOUBLE_TAP_TIMEOUT_MS} from '../src/model/limits';
import {expect, test} from './support/fixtures';
import {pressButton} from './support/pressButton';

const viewport = {width: 360, height: 640};

async function getCenter(locator: Locator) {
  await locator.scrollIntoViewIfNeeded();
  const {x, y, width, height} = (await locator.boundingBox())!;
  return [x + width / 2, y + height / 2] as const;
}

test('a double click on "Delete all my data" leaves the dialog open', async ({
  openApp,
}) => {
  const page = await openApp({viewport, sample: true, hasRealPressTimes: true});
  await page.getByTestId('tab-settings').click();

  await page.getByTestId('delete-data-row').dblclick();

  await page.waitForTimeout(DOUBLE_TAP_TIMEOUT_MS);
  await pressButton(page, 'Cancel');
  await page.waitForTimeout(DOUBLE_TAP_TIMEOUT_MS);
  await page.getByTestId('tab-history').click();
  await expect(page.getByTestId('history-list')).toBeVisible();
});

test('a double click on a shortcut counts nothing', async ({openApp}) => {
  const page = await openApp({viewport, hasRealPressTimes: true});

  await page.getByTestId('shortcut-general-counter').dblclick();

  await expect(page.getByTestId('undo-button')).toBeDisabled();
});

test('a touch on the arrow scrolls the text without counting', async ({
  openApp,
}) => {
  const link = 'dhakir://counter/last-two-verses-of-al-baqara';
  const page = await openApp({viewport, query: {link}});

  await page.getByRole('button', {name: 'Scroll the text down'}).tap();

  await expect(page.getByTestId('dhikr-reading')).not.toHaveJSProperty(
    'scrollTop',
    0,
  );
  await expect(page.getByTestId('undo-button')).toBeDisabled();
});

test('a short touch and a hold on the lock count nothing', async ({
  openApp,
}) => {
  const link = 'dhakir://sequence/post-prayer';
  const page = await openApp({viewport, query: {link}});
  await pressButton(page, 'Eyes closed');
  const center = await getCenter(page.getByText('Hold here to leave'));

  await page.mouse.click(...center);
  await page.mouse.down();

  await expect(page.getByTestId('undo-button')).toBeDisabled();
});
