import {
  PREFERENCE_NAMES,
  preferencesSchema,
  type Backup,
} from '../../model/backup/backup';
import {BackupError} from '../../model/backup/backupError';
import type {SyncedRecord} from '../../model/sync/records';
import {mapLatestVersions} from '../../model/sync/recordVersions';
import type {Clock} from '../../platform/clock';
import {
  backupFileSchema,
  FORMAT_1_PREFERENCE_NAMES,
  FORMAT_MARKER,
  FORMAT_VERSION,
  headerSchema,
  TABLE_NAMES,
  type BackupFile,
  type TableName,
} from './backupFormat';
import {decodeRow} from './backupRows';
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

function parsePreferences(values: Record<string, unknown>): {
  preferences: Backup['preferences'];
  omittedNames: string[];
} {
  const validNames: string[] = PREFERENCE_NAMES.filter(
    name => preferencesSchema.shape[name].safeParse(values[name]).success,
  );
  return {
    preferences: Object.fromEntries(
      validNames.map(name => [name, values[name]]),
    ),
    omittedNames: [...FORMAT_1_PREFERENCE_NAMES, ...Object.keys(values)].filter(
      name => !validNames.includes(name),
    ),
  };
}

async function parseTables(
  {records: tables, deviceIds}: BackupFile,
  clock: Clock,
): Promise<{
  records: SyncedRecord[];
  unknownSettingNames: string[];
  unknownTableNames: string[];
}> {
  const records: SyncedRecord[] = [];
  const unknownSettingNames: string[] = [];
  const unknownTableNames = Object.keys(tables).filter(
    name => !TABLE_NAMES.includes(name as TableName),
  );
  for (const tableName of TABLE_NAMES) {
    const {columns = [], rows = []} = tables[tableName] ?? {};
    const layout = {tableName, columns, deviceIds};
    for (const [rowIndex, row] of rows.entries()) {
      const result = decodeRow(row, layout);
      if ('record' in result) {
        records.push(result.record);
      } else {
        const columnName = result.invalidColumnName;
        const value = row[columns.indexOf(columnName)];
        const cellPath =
          typeof value === 'string' && `${tableName}.${columnName}`;
        if (cellPath === 'setting.id') {
          unknownSettingNames.push(String(value));
        } else if (cellPath === 'tombstone.type') {
          unknownTableNames.push(String(value));
        } else {
          throw new BackupError({
            code: 'invalidRecord',
            recordType: tableName,
            rowNumber: rowIndex + 1,
            columnName,
          });
        }
      }
      if ((rowIndex + 1) % ROWS_PER_CHUNK === 0) {
        await yieldToEventLoop(clock);
      }
    }
  }
  return {records, unknownSettingNames, unknownTableNames};
}

/**
 * Validates the whole of `text`, or rejects with a `BackupError`. Of duplicate
 * records it keeps the winning version.
 */
export async function parseBackup(text: string, clock: Clock): Promise<Backup> {
  const file = parseFile(parseJson(text));
  const {preferences, omittedNames} = parsePreferences(file.preferences);
  const {records, unknownSettingNames, unknownTableNames} = await parseTables(
    file,
    clock,
  );
  return {
    exportedAt: file.exportedAt === null ? null : Date.parse(file.exportedAt),
    preferences,
    records: [...mapLatestVersions(records).values()],
    omissions: {
      settingNames: [...new Set([...omittedNames, ...unknownSettingNames])],
      tableNames: [...new Set(unknownTableNames)],
    },
  };
}
