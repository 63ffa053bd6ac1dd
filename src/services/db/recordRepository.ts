import {
  filterLiveRecords,
  type LiveRecord,
  type RecordType,
  type SyncedRecord,
} from '../../model/sync/records';
import type {Database, SqlValue} from '../../platform/database';
import {
  getRecordTable,
  JSON_TABLE,
  RECORD_TABLES,
  type RecordTable,
} from './recordTables';

/** Below the limit of 999 parameters in one statement. */
export const RECORDS_PER_PAGE = 900;

export interface RecordRow extends Record<string, SqlValue> {
  id: string;
  updated_at: number;
  deleted: number;
  changed_at: number;
  imported_at: number | null;
}

/** Reads the rows that `clauseSql` (WHERE, ORDER BY, LIMIT) selects. */
export function selectRows(
  database: Database,
  {name, columnNames}: RecordTable,
  clauseSql: string,
  params: SqlValue[] = [],
): Promise<RecordRow[]> {
  return database.query<RecordRow>(
    `SELECT id, updated_at, deleted, changed_at, imported_at,
      ${columnNames.join(', ')} FROM ${name} ${clauseSql}`,
    params,
  );
}

export function parseRow(table: RecordTable, row: RecordRow): SyncedRecord {
  const {type, id} = table.parseRowId(row.id);
  const updatedAt = row.updated_at;
  const record = row.deleted
    ? {type, id, updatedAt, deleted: true}
    : {type, id, updatedAt, deleted: false, data: table.parseData(row)};
  return record as SyncedRecord;
}

/** Includes tombstones. `conditionSql` can name the columns of `type`'s table. */
export async function loadRecords(
  database: Database,
  type: RecordType,
  conditionSql = '1',
  params: SqlValue[] = [],
): Promise<SyncedRecord[]> {
  const table = getRecordTable(type);
  const typeSql = table === JSON_TABLE ? `id GLOB '${type}/*'` : '1';
  const clauseSql = `WHERE ${typeSql} AND (${conditionSql})`;
  const rows = await selectRows(database, table, clauseSql, params);
  return rows.map(row => parseRow(table, row));
}

export async function loadLiveRecords<Type extends RecordType>(
  database: Database,
  type: Type,
  conditionSql?: string,
  params?: SqlValue[],
): Promise<LiveRecord<Type>[]> {
  return filterLiveRecords(
    await loadRecords(database, type, conditionSql, params),
    type,
  );
}

/** Passes every record, tombstones included, to `visitPage` in id order. */
export async function visitRecordPages(
  database: Database,
  visitPage: (records: SyncedRecord[]) => void,
): Promise<void> {
  const clauseSql = `WHERE id > ? ORDER BY id LIMIT ${RECORDS_PER_PAGE}`;
  for (const table of RECORD_TABLES) {
    let rows = await selectRows(database, table, clauseSql, ['']);
    while (rows.length > 0) {
      visitPage(rows.map(row => parseRow(table, row)));
      const lastId = rows[rows.length - 1].id;
      rows = await selectRows(database, table, clauseSql, [lastId]);
    }
  }
}

/** Returns the stored versions of at most `RECORDS_PER_PAGE` `records`. */
export async function loadStoredVersions(
  database: Database,
  records: readonly SyncedRecord[],
): Promise<SyncedRecord[]> {
  const recordLists = await Promise.all(
    RECORD_TABLES.map(async table => {
      const ids = records
        .filter(record => getRecordTable(record.type) === table)
        .map(table.getRowId);
      if (ids.length === 0) {
        return [];
      }
      const clauseSql = `WHERE id IN (${ids.map(() => '?').join(', ')})`;
      const rows = await selectRows(database, table, clauseSql, ids);
      return rows.map(row => parseRow(table, row));
    }),
  );
  return recordLists.flat();
}

/** Tombstones do not count. */
export async function hasRecords(database: Database): Promise<boolean> {
  const selectsSql = RECORD_TABLES.map(
    ({name}) => `SELECT 1 FROM ${name} WHERE deleted = 0`,
  );
  const rows = await database.query(
    `${selectsSql.join(' UNION ALL ')} LIMIT 1`,
  );
  return rows.length > 0;
}
