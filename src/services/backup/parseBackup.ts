import type {ZodError} from 'zod';
import type {Backup} from '../../model/backup/backup';
import {syncedRecordSchema, type SyncedRecord} from '../../model/sync/records';
import {mapLatestVersions} from '../../model/sync/recordVersions';
import {getTallyId, tallySchema} from '../../model/sync/tally';
import type {Clock} from '../../platform/clock';
import {BackupError} from '../../model/backup/backupError';
import {
  backupFileSchema,
  FORMAT_MARKER,
  FORMAT_VERSION,
  headerSchema,
  TABLE_NAMES,
  type BackupFile,
  type BackupTable,
  type TableName,
} from './backupFormat';
import {yieldToEventLoop} from './yieldToEventLoop';

const ROWS_PER_CHUNK = 2000;

function parseJson(text: string): unknown {
  // `trim` also removes a byte order mark.
  const json = text.trim();
  if (json === '') {
    throw new BackupError({code: 'emptyFile'});
  }
  try {
    return JSON.parse(json);
  } catch {
    const isBackup =
      json.includes(`"${FORMAT_MARKER}"`) ||
      `{"format":"${FORMAT_MARKER}"`.startsWith(json);
    throw new BackupError({code: isBackup ? 'damagedFile' : 'foreignFile'});
  }
}

function parseFile(content: unknown): BackupFile {
  if (!headerSchema.pick({format: true}).safeParse(content).success) {
    throw new BackupError({code: 'foreignFile'});
  }
  const {data: header} = headerSchema.safeParse(content);
  if (header && header.version > FORMAT_VERSION) {
    throw new BackupError({code: 'newerVersion'});
  }
  const result = backupFileSchema.safeParse(content);
  if (!result.success) {
    const fieldPath = result.error.issues[0].path.join('.');
    throw new BackupError({code: 'invalidField', fieldPath});
  }
  return result.data;
}

function createRowError(
  tableName: TableName,
  rowIndex: number,
  {issues: [{path}]}: ZodError,
): BackupError {
  return new BackupError({
    code: 'invalidRecord',
    recordType: tableName,
    rowNumber: rowIndex + 1,
    columnName: String(path[0] === 'data' ? path[1] : path[0]),
  });
}

function parseRecord(
  tableName: TableName,
  {columns, rows}: BackupTable,
  rowIndex: number,
  deviceIds: string[],
): SyncedRecord {
  const fields = Object.fromEntries(
    columns.map((name, columnIndex) => [name, rows[rowIndex][columnIndex]]),
  );
  fields.deviceId =
    typeof fields.deviceId === 'number' ? deviceIds[fields.deviceId] : null;
  if (typeof fields.label === 'string') {
    // Counters are matched by label, and `parseLabel` stores the NFC form.
    fields.label = fields.label.normalize('NFC');
  }
  if (tableName === 'tally') {
    const {data, error} = tallySchema.safeParse(fields);
    if (error) {
      throw createRowError(tableName, rowIndex, error);
    }
    fields.id = getTallyId(data);
  }
  const isTombstone = tableName === 'tombstone';
  // The schema removes the envelope's fields from `data`.
  const {data: record, error} = syncedRecordSchema.safeParse({
    type: isTombstone ? fields.type : tableName,
    id: fields.id,
    updatedAt: fields.updatedAt,
    // Format 1 has a `deleted` column in place of the table of tombstones.
    deleted: columns.includes('deleted') ? fields.deleted : isTombstone,
    data: fields,
  });
  if (error) {
    throw createRowError(tableName, rowIndex, error);
  }
  return record;
}

/**
 * Validates the whole of `text`, or rejects with a `BackupError`. Of duplicate
 * records it keeps the winning version.
 */
export async function parseBackup(text: string, clock: Clock): Promise<Backup> {
  const file = parseFile(parseJson(text));
  const records: SyncedRecord[] = [];
  for (const tableName of TABLE_NAMES) {
    const table = file.records[tableName] ?? {columns: [], rows: []};
    for (const rowIndex of table.rows.keys()) {
      records.push(parseRecord(tableName, table, rowIndex, file.deviceIds));
      if ((rowIndex + 1) % ROWS_PER_CHUNK === 0) {
        await yieldToEventLoop(clock);
      }
    }
  }
  return {
    exportedAt: Date.parse(file.exportedAt),
    preferences: file.preferences,
    records: [...mapLatestVersions(records).values()],
  };
}
