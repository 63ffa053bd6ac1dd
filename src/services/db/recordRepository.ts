import type {RecordType, SyncedRecord} from '../../model/sync/records';
import type {Database, SqlValue} from '../../platform/database';
import {listDataColumns, RECORD_TABLES} from './recordTables';

interface RecordRow extends Record<string, SqlValue> {
  id: string;
  updatedAt: number;
  deleted: number;
}

/** Reads the rows of `type` that `clauseSql` (WHERE, ORDER BY, LIMIT) selects. */
export async function selectRecords(
  database: Database,
  type: RecordType,
  clauseSql: string,
  params: SqlValue[] = [],
): Promise<SyncedRecord[]> {
  const rows = await database.query<RecordRow>(
    `SELECT id, updated_at AS updatedAt, deleted, ${listDataColumns(type)}
      FROM ${RECORD_TABLES[type].tableName} ${clauseSql}`,
    params,
  );
  return rows.map(({id, updatedAt, deleted, ...fields}) => {
    const data =
      type === 'setting' ? {value: JSON.parse(String(fields.value))} : fields;
    return {type, id, updatedAt, deleted: deleted === 1, data} as SyncedRecord;
  });
}
