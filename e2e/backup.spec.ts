import type {Page} from '@playwright/test';
import {readFile} from 'node:fs/promises';
import {chooseBackupFile} from './support/chooseBackupFile';
import {expect, test} from './support/fixtures';
import {createTranslate} from './support/translate';

const TIME = '2026-03-12T14:20:00Z';

async function openBackup(page: Page) {
  await page.getByTestId('tab-settings').click();
  await page.getByRole('button', {name: 'Backup'}).click();
}

test('a downloaded backup restores the history on another device', async ({
  openApp,
}) => {
  const oldPage = await openApp({sample: true, time: TIME});
  const expectedTotal = await oldPage.getByTestId('home-total').innerText();
  await openBackup(oldPage);
  const download = oldPage.waitForEvent('download');
  await oldPage.getByRole('button', {name: 'Export a backup'}).click();
  const content = await readFile(await (await download).path());

  const newPage = await openApp({time: TIME});
  await openBackup(newPage);
  await chooseBackupFile(newPage, createTranslate('en'), content);
  await newPage.getByRole('button', {name: 'Import', exact: true}).click();
  await newPage.getByText('Your backup is imported.').waitFor();
  await newPage.getByRole('button', {name: 'Back', exact: true}).click();
  await newPage.getByTestId('tab-home').click();

  expect(expectedTotal).not.toBe('0');
  await expect(newPage.getByTestId('home-total')).toHaveText(expectedTotal);
});
