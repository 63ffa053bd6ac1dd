import type {Page} from '@playwright/test';
import {readFileSync} from 'node:fs';
import path from 'node:path';
import {chooseBackupFile} from '../../support/chooseBackupFile';
import type {Translate} from '../../support/translate';
import type {Scene} from '../scene';

const BACKUP = readFileSync(
  path.join(__dirname, '../../../test/fixtures/backup-v1.json'),
);

function createBackupScene(name: string, run?: Scene['run']): Scene {
  return {
    name,
    run: async (page, t) => {
      await page.getByTestId('tab-settings').click();
      await page.getByRole('button', {name: t('settings.backup')}).click();
      await page.getByText(t('backup.export.title')).waitFor();
      await run?.(page, t);
    },
  };
}

async function importFixture(page: Page, t: Translate): Promise<void> {
  await chooseBackupFile(page, t, BACKUP);
  await page
    .getByRole('button', {name: t('backup.preview.confirm'), exact: true})
    .click();
  await page.getByText(t('backup.import.succeeded')).waitFor();
}

export const scenes: Scene[] = [
  createBackupScene('backup'),
  createBackupScene('backup-exported', async (page, t) => {
    await page.getByRole('button', {name: t('backup.export.start')}).click();
    await page.getByText(t('backup.export.succeeded')).waitFor();
  }),
  createBackupScene('backup-checking', async (page, t) => {
    // A listener keeps the file dialog open.
    page.on('filechooser', () => undefined);
    await page.getByRole('button', {name: t('backup.import.start')}).click();
    await page.getByText(t('backup.import.running')).waitFor();
  }),
  createBackupScene('backup-preview', async (page, t) => {
    await chooseBackupFile(page, t, BACKUP);
    await page.getByText(t('backup.preview.title')).waitFor();
  }),
  createBackupScene('backup-imported', importFixture),
  createBackupScene('backup-nothing-new', async (page, t) => {
    await importFixture(page, t);
    await chooseBackupFile(page, t, BACKUP);
    await page.getByText(t('backup.preview.nothingNew')).waitFor();
  }),
  createBackupScene('backup-damaged', async (page, t) => {
    await chooseBackupFile(page, t, BACKUP.subarray(0, 500));
    await page.getByText(t('backup.errors.damagedFile')).waitFor();
  }),
];
