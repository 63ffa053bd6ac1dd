import {
  listTimesToDisable,
  preferencesSchema,
  selectPreferenceChanges,
  type Backup,
  type ImportChoices,
} from '../../model/backup/backup';
import {BackupError} from '../../model/backup/backupError';
import type {ImportPreview} from '../../model/backup/importSummary';
import {MAX_FILE_MEGABYTES} from '../../model/limits';
import {RECORD_TYPES} from '../../model/sync/records';
import type {AppDependencies} from '../../platform/dependencies';
import {FileEncodingError} from '../../platform/fileAccess';
import {toLocalDate} from '../../utils/dates';
import type {AppServices} from '../appServices';
import {updateDeviceSettings} from '../settings/settingsActions';
import {syncNow} from '../sync/syncActions';
import {buildImport} from './importStatements';
import {loadImportSummary} from './loadImportSummary';
import {parseBackup} from './parseBackup';
import {serializeBackup, type SerializedBackup} from './serializeBackup';
import {yieldToEventLoop} from './yieldToEventLoop';

const MAX_FILE_BYTE_COUNT = MAX_FILE_MEGABYTES * 1_000_000;

export type ExportResult = Pick<SerializedBackup, 'invalidRecordCount'>;

/** An upper bound in UTF-8, where a non-ASCII code unit takes up to 3 bytes. */
function estimateByteCount(text: string): number {
  return text.length + 2 * (text.match(/[\u0080-\uffff]/g)?.length ?? 0);
}

/** Rejects instead of omitting taps whose write keeps failing. */
function serializeStoredData(
  {databaseQueue, settingsStore}: AppServices,
  exportedAt: number,
): Promise<SerializedBackup> {
  databaseQueue.retryWrite();
  return databaseQueue.runTask(async database => {
    if (databaseQueue.listUnsavedChanges().length > 0) {
      throw new BackupError({code: 'unsavedTaps'});
    }
    databaseQueue.closeSegment();
    const preferences = preferencesSchema.parse(
      settingsStore.getState().device,
    );
    return serializeBackup(database, {exportedAt, preferences});
  });
}

/** Resolves to `null` when the user cancels the save dialog. */
export async function exportBackup(
  services: AppServices,
): Promise<ExportResult | null> {
  const {clock, fileAccess} = services.dependencies;
  await yieldToEventLoop(clock);
  const exportedAt = clock.now();
  const {text, invalidRecordCount} = await serializeStoredData(
    services,
    exportedAt,
  );
  if (estimateByteCount(text) > MAX_FILE_BYTE_COUNT) {
    throw new BackupError({code: 'exportTooLarge'});
  }
  const fileName = `dhakir-backup-${toLocalDate(exportedAt, clock)}.json`;
  const isSaved = await fileAccess.saveTextFile(fileName, text);
  return isSaved ? {invalidRecordCount} : null;
}

async function readPickedBackup({
  clock,
  fileAccess,
  reportError,
}: AppDependencies): Promise<{fileName: string; backup: Backup} | null> {
  const rejectAsUnreadable = (error: unknown): never => {
    if (error instanceof FileEncodingError) {
      throw new BackupError({code: 'invalidEncoding'});
    }
    reportError(error);
    throw new BackupError({code: 'unreadableFile'});
  };
  const file = await fileAccess.pickFile().catch(rejectAsUnreadable);
  if (file === null) {
    return null;
  }
  if (file.byteCount > MAX_FILE_BYTE_COUNT) {
    throw new BackupError({code: 'fileTooLarge'});
  }
  const text = await file.readText().catch(rejectAsUnreadable);
  await yieldToEventLoop(clock);
  return {fileName: file.name, backup: await parseBackup(text, clock)};
}

function mergeRecords(
  {databaseQueue, dependencies: {clock}, readToday, saveEdit}: AppServices,
  {records}: Backup,
  choices: ImportChoices,
): Promise<void> {
  return saveEdit(RECORD_TYPES, database => {
    databaseQueue.closeSegment();
    return buildImport(database, records, {
      ...choices,
      today: readToday(),
      clock,
    });
  });
}

/**
 * Changes nothing that the user sees; resolves to `null` when the user cancels
 * the file dialog.
 */
export async function previewImport(
  services: AppServices,
): Promise<ImportPreview | null> {
  const file = await readPickedBackup(services.dependencies);
  if (file === null) {
    return null;
  }
  // Without this sync, records deleted on another device would count as stored.
  await syncNow(services);
  const summary = await services.databaseQueue.runTask(database =>
    loadImportSummary(services, database, file.backup),
  );
  // No confirmation follows. The merge marks the records as imported, so they
  // survive a deletion that another device has requested and not yet sent.
  if (!summary.hasChanges && services.syncStore.getState().account) {
    await mergeRecords(services, file.backup, {
      pickedSide: summary.goalConflict ? 'device' : undefined,
    });
  }
  return {...file, summary};
}

/** Merges the records of `backup` in one transaction, and applies its preferences. */
export async function importBackup(
  services: AppServices,
  backup: Backup,
  choices: ImportChoices = {},
): Promise<void> {
  const {dependencies, settingsStore} = services;
  await yieldToEventLoop(dependencies.clock);
  await syncNow(services);
  // Stored before the merge, so that an interruption leaves no such time enabled.
  const settings = settingsStore.getState();
  const timesToDisable = listTimesToDisable(backup.preferences, settings);
  if (timesToDisable.length > 0) {
    await updateDeviceSettings(services, {
      disabledReminderTimes: [
        ...settings.device.disabledReminderTimes,
        ...timesToDisable,
      ],
    });
  }
  await mergeRecords(services, backup, choices);
  await updateDeviceSettings(
    services,
    selectPreferenceChanges(
      backup.preferences,
      settingsStore.getState().device,
    ),
  );
}
