import type {Backup} from '../../model/backup/backup';
import {
  getRecordKey,
  getTallyId,
  syncedRecordSchema,
  type RecordType,
  type SyncedRecord,
  type TallyKey,
} from '../../model/sync/records';
import type {Clock} from '../../platform/clock';
import {RECORD_TYPES} from '../db/recordTables';
import {BackupError} from '../../model/backup/backupError';
import {
  backupFileSchema,
  FORMAT_MARKER,
  FORMAT_VERSION,
  headerSchema,
  type BackupFile,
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

function parseRecord(
  {records, deviceIds}: BackupFile,
  type: RecordType,
  rowIndex: number,
): SyncedRecord {
  const {columns, rows} = records[type];
  const fields = Object.fromEntries(
    columns.map((name, columnIndex) => [name, rows[rowIndex][columnIndex]]),
  );
  fields.deviceId =
    typeof fields.deviceId === 'number' ? deviceIds[fields.deviceId] : null;
  if (typeof fields.label === 'string') {
    // Counters are matched by label, and `parseLabel` stores the NFC form.
    fields.label = fields.label.normalize('NFC');
  }
  // The schema removes the envelope's fields from `data`.
  const result = syncedRecordSchema.safeParse({
    type,
    id: type === 'tally' ? getTallyId(fields as TallyKey) : fields.id,
    updatedAt: fields.updatedAt,
    deleted: fields.deleted,
    data: fields,
  });
  if (!result.success) {
    const {path} = result.error.issues[0];
    throw new BackupError({
      code: 'invalidRecord',
      recordType: type,
      rowNumber: rowIndex + 1,
      columnName: String(path[0] === 'data' ? path[1] : path[0]),
    });
  }
  return result.data;
}

/**
 * Validates the whole of `text`, or rejects with a `BackupError`. Of duplicate
 * records it keeps the one with the latest `updatedAt`.
 */
export async function parseBackup(text: string, clock: Clock): Promise<Backup> {
  const file = parseFile(parseJson(text));
  const recordsByKey = new Map<string, SyncedRecord>();
  for (const type of RECORD_TYPES) {
    for (const rowIndex of file.records[type].rows.keys()) {
      const record = parseRecord(file, type, rowIndex);
      const key = getRecordKey(record);
      const duplicate = recordsByKey.get(key);
      if (!duplicate || record.updatedAt > duplicate.updatedAt) {
        recordsByKey.set(key, record);
      }
      if ((rowIndex + 1) % ROWS_PER_CHUNK === 0) {
        await yieldToEventLoop(clock);
      }
    }
  }
  return {
    exportedAt: Date.parse(file.exportedAt),
    preferences: file.preferences,
    records: [...recordsByKey.values()],
  };
}
