import {readFileSync} from 'node:fs';
import path from 'node:path';
import {createPickedFile} from './fakes/fileAccess';
import type {LaunchedApp} from './launchApp';

/** 125 counts on 8 January 2027 and 100 on the 9th. Never regenerate it. */
export const VERSION_1_BACKUP = readFileSync(
  path.join(__dirname, 'fixtures/backup-v1.json'),
  'utf8',
);

// These flows use the English interface. All but `openBackup` start on the
// backup screen.

export async function openBackup(app: LaunchedApp) {
  await app.pressTestId('tab-settings');
  await app.press('Backup');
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
