import type {Preferences} from '../../model/backup/backup';
import type {Database} from '../../platform/database';
import {visitRecordPages} from '../db/recordRepository';
import {FORMAT_MARKER, FORMAT_VERSION, TABLE_NAMES} from './backupFormat';
import {decodeRow, encodeRow, listColumns} from './backupRows';

export interface SerializedBackup {
  /** The JSON that docs/backup.md specifies. */
  text: string;
  /** Stored records that an import would refuse, and that `text` omits. */
  invalidRecordCount: number;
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
        .filter(
          ({type, deleted}) =>
            table.tableName === (deleted ? 'tombstone' : type),
        )
        .map(record => encodeRow(record, table))
        .filter(row => 'record' in decodeRow(row, table));
      invalidRecordCount -= rows.length;
      if (rows.length > 0) {
        table.pageTexts.push(JSON.stringify(rows).slice(1, -1));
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
  const tableTexts = tables.map(({tableName, columns, pageTexts}) => {
    const columnsText = JSON.stringify(columns);
    const rowsText = pageTexts.join(',');
    return `"${tableName}":{"columns":${columnsText},"rows":[${rowsText}]}`;
  });
  return {
    text: `{${headerText},"records":{${tableTexts.join(',')}}}`,
    invalidRecordCount,
  };
}
