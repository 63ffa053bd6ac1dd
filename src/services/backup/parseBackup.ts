import {
  PREFERENCE_NAMES,
  preferencesSchema,
  type Backup,
  type Omissions,
} from '../../model/backup/backup';
import {BackupError} from '../../model/backup/backupError';
import type {SyncedRecord} from '../../model/sync/records';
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
import {decodeRow, type RowLayout} from './backupRows';
import {CompactRecords} from './compactRecords';
import {parseOutline, parsePage} from './jsonOutline';
import {ROWS_PER_PAGE} from './rowText';
import {yieldToEventLoop} from './yieldToEventLoop';

const ROWS_PER_YIELD = 10 * ROWS_PER_PAGE;

function parseJson(json: string): unknown {
  if (json === '') {
    throw new BackupError({code: 'emptyFile'});
  }
  // Checked first, because `parseOutline` visits each token of a large file.
  const canBeBackup =
    json.includes(`"${FORMAT_MARKER}"`) ||
    `{"format":"${FORMAT_MARKER}"`.startsWith(json);
  if (!canBeBackup) {
    throw new BackupError({code: 'foreignFile'});
  }
  try {
    return parseOutline(json);
  } catch {
    throw new BackupError({code: 'damagedFile'});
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

/**
 * Returns the records of `rows`, which follow `rowOffset` rows of their table,
 * and adds the names of unknown settings and record types to `omissions`.
 */
function validateRows(
  rows: unknown[][],
  rowOffset: number,
  layout: RowLayout,
  omissions: Omissions,
): SyncedRecord[] {
  const {tableName, columns} = layout;
  const records: SyncedRecord[] = [];
  rows.forEach((row, rowIndex) => {
    const result = decodeRow(row, layout);
    if ('record' in result) {
      records.push(result.record);
      return;
    }
    const columnName = result.invalidColumnName;
    const value = row[columns.indexOf(columnName)];
    const cellPath = typeof value === 'string' && `${tableName}.${columnName}`;
    if (cellPath === 'setting.id') {
      omissions.settingNames.push(String(value));
    } else if (cellPath === 'tombstone.type') {
      omissions.tableNames.push(String(value));
    } else {
      throw new BackupError({
        code: 'invalidRecord',
        recordType: tableName,
        rowNumber: rowOffset + rowIndex + 1,
        columnName,
      });
    }
  });
  return records;
}

/** Holds the parsed rows of one page at a time. */
async function parseTables(
  json: string,
  {records: tables, deviceIds}: BackupFile,
  clock: Clock,
): Promise<Pick<Backup, 'records' | 'omissions'>> {
  const records = new CompactRecords();
  const omissions: Omissions = {
    settingNames: [],
    tableNames: Object.keys(tables).filter(
      name => !TABLE_NAMES.includes(name as TableName),
    ),
  };
  for (const tableName of TABLE_NAMES) {
    const {columns = [], rows: pageRanges = []} = tables[tableName] ?? {};
    const layout = {tableName, columns, deviceIds};
    let rowOffset = 0;
    for (const range of pageRanges) {
      const rows = parsePage(json, range);
      records.addRecords(validateRows(rows, rowOffset, layout, omissions));
      rowOffset += rows.length;
      if (rowOffset % ROWS_PER_YIELD === 0) {
        await yieldToEventLoop(clock);
      }
    }
  }
  return {records, omissions};
}

/**
 * Validates the whole of `text`, or rejects with a `BackupError`. Of duplicate
 * records it keeps the winning version.
 */
export async function parseBackup(text: string, clock: Clock): Promise<Backup> {
  // `trim` also removes a byte order mark.
  const json = text.trim();
  const file = parseFile(parseJson(json));
  const {preferences, omittedNames} = parsePreferences(file.preferences);
  const {records, omissions} = await parseTables(json, file, clock);
  return {
    exportedAt: file.exportedAt === null ? null : Date.parse(file.exportedAt),
    preferences,
    records,
    omissions: {
      settingNames: [...new Set([...omittedNames, ...omissions.settingNames])],
      tableNames: [...new Set(omissions.tableNames)],
    },
  };
}
