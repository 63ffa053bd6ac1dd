import type {Preferences} from '../../model/backup/backup';
import type {Database} from '../../platform/database';
import {visitRecordPages} from '../db/recordRepository';
import {FORMAT_MARKER, FORMAT_VERSION, TABLE_NAMES} from './backupFormat';
import {decodeRow, encodeRow, getTableName, listColumns} from './backupRows';
import {stringifyRows} from './rowText';

export interface SerializedBackup {
  /** The JSON that docs/backup.md specifies. */
  text: string;
  /** Stored records that an import would refuse, and that `text` omits. */
  invalidRecordCount: number;
}

/** Flattens `partLists`, with a comma between each two. */
function separateWithCommas(partLists: string[][]): string[] {
  return partLists.flatMap(parts => [',', ...parts]).slice(1);
}

/** Holds one page of records at a time, and the earlier pages as JSON text. */
export async function serializeBackup(
  database: Database,
  {exportedAt, preferences}: {exportedAt: number; preferences: Preferences},
): Promise<SerializedBackup> {
  const deviceIds: string[] = [];
  const tables = TABLE_NAMES.map(tableName => ({
    tableName,
    columns: listColumns(tableName),
    deviceIds,
    pageTexts: [] as string[],
  }));
  let invalidRecordCount = 0;

  await visitRecordPages(database, records => {
    invalidRecordCount += records.length;
    for (const table of tables) {
      const rows = records
        .filter(record => getTableName(record) === table.tableName)
        .map(record => encodeRow(record, table))
        .filter(row => 'record' in decodeRow(row, table));
      invalidRecordCount -= rows.length;
      if (rows.length > 0) {
        table.pageTexts.push(stringifyRows(rows));
      }
    }
  });

  const headerText = JSON.stringify({
    format: FORMAT_MARKER,
    version: FORMAT_VERSION,
    exportedAt: new Date(exportedAt).toISOString(),
    preferences,
    deviceIds,
  }).slice(1, -1);
  // One `join` of all the parts, because each further one would copy the file.
  const tableParts = tables.map(({tableName, columns, pageTexts}) => [
    `"${tableName}":{"columns":${JSON.stringify(columns)},"rows":[`,
    ...separateWithCommas(pageTexts.map(text => [text])),
    ']}',
  ]);
  const parts = [
    `{${headerText},"records":{`,
    ...separateWithCommas(tableParts),
    '}}',
  ];
  return {text: parts.join(''), invalidRecordCount};
}
