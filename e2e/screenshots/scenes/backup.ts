import type {Page} from '@playwright/test';
import {readFileSync} from 'node:fs';
import path from 'node:path';
import {chooseBackupFile} from '../../support/chooseBackupFile';
import type {Translate} from '../../support/translate';
import type {Scene} from '../scene';

const BACKUP: Buffer = readFileSync(
  path.join(__dirname, '../../../test/fixtures/backup-v1.json'),
);

interface BackupFile {
  exportedAt: string;
  preferences: object;
  records: Record<string, {columns: string[]; rows: unknown[][]}>;
}

function editFixture(applyEdit: (file: BackupFile) => void): Buffer {
  const file = JSON.parse(BACKUP.toString());
  applyEdit(file);
  return Buffer.from(JSON.stringify(file));
}

/** Sets three tallies to 0, as format 1 did to delete their entries. */
const BACKUP_WITH_DELETIONS = editFixture(({records: {tally}}) => {
  for (const row of tally.rows.slice(1, 4)) {
    row[tally.columns.indexOf('count')] = 0;
    const timeIndex = tally.columns.indexOf('updatedAt');
    row[timeIndex] = Number(row[timeIndex]) + 1;
  }
});

const BACKUP_WITH_OMISSIONS = editFixture(file => {
  file.exportedAt = '09.01.2027 21:00';
  file.preferences = {
    appearance: 'system',
    hapticsOn: true,
    beadColour: 'amber',
  };
  file.records.notes = {columns: [], rows: []};
});

/** Has another goal, chosen a day earlier, and one more favourite. */
const BACKUP_WITH_OTHER_GOAL = editFixture(({records}) => {
  records.setting.rows = [['dailyGoal', 1799380000000, false, 33]];
  records.dayGoal.rows = [];
  records.favourite.rows.push(['alhamdulillah', 1, false, 1]);
});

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

async function importFixture(
  page: Page,
  t: Translate,
  content = BACKUP,
): Promise<void> {
  await chooseBackupFile(page, t, content);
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
  createBackupScene('backup-restore', async (page, t) => {
    await importFixture(page, t, BACKUP_WITH_DELETIONS);
    await chooseBackupFile(page, t, BACKUP);
    await page.getByText(t('backup.deletedEntries.sheetTitle')).waitFor();
  }),
  createBackupScene('backup-goal-choice', async (page, t) => {
    await importFixture(page, t, BACKUP_WITH_OTHER_GOAL);
    await chooseBackupFile(page, t, BACKUP);
    await page.getByText(t('backup.goalChoice.incoming')).click();
  }),
  createBackupScene('backup-restore-switch', async (page, t) => {
    await importFixture(page, t, BACKUP_WITH_DELETIONS);
    await chooseBackupFile(page, t, BACKUP_WITH_OTHER_GOAL);
    await page.getByText(t('backup.deletedEntries.restoreSwitch')).click();
  }),
  createBackupScene('backup-omissions', async (page, t) => {
    await importFixture(page, t);
    await chooseBackupFile(page, t, BACKUP_WITH_OMISSIONS);
    await page.getByText(t('backup.omissions.tables')).scrollIntoViewIfNeeded();
  }),
  createBackupScene('backup-encoding', async (page, t) => {
    await chooseBackupFile(page, t, Buffer.from(BACKUP.toString(), 'latin1'));
    await page.getByText(t('backup.errors.invalidEncoding')).waitFor();
  }),
  createBackupScene('backup-damaged', async (page, t) => {
    await chooseBackupFile(page, t, BACKUP.subarray(0, 500));
    await page.getByText(t('backup.errors.damagedFile')).waitFor();
  }),
];
