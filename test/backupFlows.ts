import {readFileSync} from 'node:fs';
import path from 'node:path';
import {createPickedFile} from './fakes/fileAccess';
import {launchApp, type LaunchedApp} from './launchApp';

/** 125 counts on 8 January 2027 and 100 on the 9th. Never regenerate it. */
export const VERSION_1_BACKUP = readFileSync(
  path.join(__dirname, 'fixtures/backup-v1.json'),
  'utf8',
);

/** 14 counts on 7 January 2027, 75 on the 8th and 100 on the 9th. */
export const VERSION_2_BACKUP = readFileSync(
  path.join(__dirname, 'fixtures/backup-v2.json'),
  'utf8',
);

/** Returns the JSON `text` after `applyEdit` has changed its content. */
export function editBackup(text: string, applyEdit: (file) => unknown) {
  const file = JSON.parse(text);
  applyEdit(file);
  return JSON.stringify(file);
}

/** Sets one cell of the first row of `tableName`. */
export function setCell(
  text: string,
  tableName: string,
  columnName: string,
  value: unknown,
) {
  return editBackup(text, file => {
    const {columns, rows} = file.records[tableName];
    rows[0][columns.indexOf(columnName)] = value;
  });
}

export function getStoredTotal(app: LaunchedApp) {
  return app.device.database.selectValue(
    'SELECT TOTAL(total) FROM daily_totals',
  );
}

/** Returns the preview's row with `title`. */
export function getPreviewRow(app: LaunchedApp, title: string) {
  let element = app.getAllByText(title).at(-1)!.parent!;
  while (!element.props.accessible) {
    element = element.parent!;
  }
  return element;
}

// These flows use the English interface. Apart from the first two and the last,
// they start on the backup screen.

export async function openBackup(app: LaunchedApp) {
  await app.pressTestId('tab-settings');
  await app.press('Backup');
}

export async function launchBackup() {
  const app = await launchApp();
  await openBackup(app);
  return app;
}

/** Presses the button `name`, and runs the operation's zero-delay timers. */
export async function runOperation(app: LaunchedApp, name: string) {
  await app.press(name);
  await app.advanceTime(0);
}

export async function exportFile(app: LaunchedApp) {
  await runOperation(app, 'Export a backup');
  return app.device.fileAccess.savedFiles.at(-1)!.text;
}

export async function chooseFile(app: LaunchedApp, text: string) {
  app.device.fileAccess.pickedFile = createPickedFile(text);
  await runOperation(app, 'Choose a backup file');
}

export async function importFile(app: LaunchedApp, text: string) {
  await chooseFile(app, text);
  await runOperation(app, 'Import');
}

/** Exports from `app`, and returns a new device's app that imported the file. */
export async function moveToNewDevice(app: LaunchedApp) {
  const text = await exportFile(app);
  app.unmount();
  const newApp = await launchBackup();
  await importFile(newApp, text);
  return newApp;
}

/** Starts and ends on the tabs. */
export async function runOnBackupScreen<Result>(
  app: LaunchedApp,
  runSteps: (app: LaunchedApp) => Promise<Result>,
) {
  await openBackup(app);
  const result = await runSteps(app);
  await app.press('Back');
  return result;
}
