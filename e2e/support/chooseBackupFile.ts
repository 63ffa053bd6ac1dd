import type {Page} from '@playwright/test';
import type {Translate} from './translate';

/** Answers the backup screen's file dialog with a file that holds `buffer`. */
export async function chooseBackupFile(
  page: Page,
  t: Translate,
  buffer: Buffer,
): Promise<void> {
  const fileChooser = page.waitForEvent('filechooser');
  await page.getByRole('button', {name: t('backup.import.start')}).click();
  await (
    await fileChooser
  ).setFiles({
    name: 'dhakir-backup-2027-01-09.json',
    mimeType: 'application/json',
    buffer,
  });
}
