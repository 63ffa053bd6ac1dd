import {
  preferencesSchema,
  selectPreferenceChanges,
  type Backup,
} from '../../model/backup/backup';
import {
  summarizeImport,
  type ImportPreview,
} from '../../model/backup/importSummary';
import {MAX_FILE_MEGABYTES} from '../../model/limits';
import {RECORD_TYPES, type SyncedRecord} from '../../model/sync/records';
import type {AppDependencies} from '../../platform/dependencies';
import {BackupError} from '../../model/backup/backupError';
import {parseBackup} from './parseBackup';
import {serializeBackup} from './serializeBackup';
import {yieldToEventLoop} from './yieldToEventLoop';
import {loadAllRecords} from '../db/recordRepository';
import type {DatabaseQueue} from '../db/databaseQueue';
import {buildImport, type ImportChoices} from './importStatements';
import {toLocalDate} from '../../utils/dates';
import {updateDeviceSettings} from '../settings/settingsActions';
import {syncNow} from '../sync/syncActions';
import type {AppServices} from '../appServices';

const BYTES_PER_MEGABYTE = 1_000_000;

/** Rejects instead of omitting taps whose write keeps failing. */
function loadExportedRecords(queue: DatabaseQueue): Promise<SyncedRecord[]> {
  queue.retryWrite();
  return queue.runTask(async database => {
    if (queue.listUnsavedChanges().length > 0) {
      throw new BackupError({code: 'unsavedTaps'});
    }
    queue.closeSegment();
    return loadAllRecords(database);
  });
}

/** Resolves to `false` when the user cancels the save dialog. */
export async function exportBackup(services: AppServices): Promise<boolean> {
  const {clock, fileAccess} = services.dependencies;
  await yieldToEventLoop(clock);
  const records = await loadExportedRecords(services.databaseQueue);
  const exportedAt = clock.now();
  const {device} = services.settingsStore.getState();
  const preferences = preferencesSchema.parse(device);
  return fileAccess.saveTextFile(
    `dhakir-backup-${toLocalDate(exportedAt, clock)}.json`,
    serializeBackup({exportedAt, preferences, records}),
  );
}

async function readPickedFile({
  fileAccess,
  reportError,
}: AppDependencies): Promise<{name: string; text: string} | null> {
  const rejectAsUnreadable = (error: unknown): never => {
    reportError(error);
    throw new BackupError({code: 'unreadableFile'});
  };
  const file = await fileAccess.pickFile().catch(rejectAsUnreadable);
  if (file === null) {
    return null;
  }
  if (file.byteCount > MAX_FILE_MEGABYTES * BYTES_PER_MEGABYTE) {
    throw new BackupError({code: 'fileTooLarge'});
  }
  return {
    name: file.name,
    text: await file.readText().catch(rejectAsUnreadable),
  };
}

/** Imports nothing; resolves to `null` when the user cancels the file dialog. */
export async function previewImport(
  services: AppServices,
): Promise<ImportPreview | null> {
  const {clock} = services.dependencies;
  const file = await readPickedFile(services.dependencies);
  if (file === null) {
    return null;
  }
  await yieldToEventLoop(clock);
  const backup = await parseBackup(file.text, clock);
  // Without this sync, records deleted on another device would count as stored.
  await syncNow(services);
  const storedRecords = await services.databaseQueue.runTask(loadAllRecords);
  const {device} = services.settingsStore.getState();
  const summary = summarizeImport(backup, storedRecords, device);
  return {fileName: file.name, backup, summary};
}

/** Merges the records of `backup` in one transaction, then its preferences. */
export async function importBackup(
  services: AppServices,
  {records, preferences}: Backup,
  choices: ImportChoices = {},
): Promise<void> {
  const {clock} = services.dependencies;
  await yieldToEventLoop(clock);
  await syncNow(services);
  await services.saveEdit(RECORD_TYPES, database => {
    services.databaseQueue.closeSegment();
    return buildImport(database, records, {
      ...choices,
      today: services.readToday(),
      clock,
    });
  });
  const {device} = services.settingsStore.getState();
  await updateDeviceSettings(
    services,
    selectPreferenceChanges(preferences, device),
  );
}
