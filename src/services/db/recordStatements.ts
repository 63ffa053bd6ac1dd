import type {RecordType, SyncedRecord} from '../../model/sync/records';
import type {SqlStatement, SqlValue} from '../../platform/database';
import {splitIntoChunks} from '../../utils/arrays';
import {RECORD_TABLES, RECORD_TYPES} from './recordTables';

const MAX_PARAMETER_COUNT = 999;

/**
 * The assignments of every local write. `nowSql` is the SQL expression of the
 * current time; `updated_at` also advances when the clock went backwards.
 */
export function buildLocalWriteAssignments(nowSql: string): string {
  return `updated_at = MAX(${nowSql}, updated_at + 1), sync_status = 'pending'`;
}

function listRowValues({type, id, data, ...record}: SyncedRecord): SqlValue[] {
  const fields: Record<string, unknown> = data;
  const dataValues = Object.keys(RECORD_TABLES[type].columnNames).map(
    fieldName =>
      type === 'setting'
        ? JSON.stringify(fields[fieldName])
        : (fields[fieldName] as SqlValue),
  );
  return [id, record.updatedAt, record.deleted ? 1 : 0, ...dataValues];
}

/** `conflictSql` completes the assignments that apply to an existing row. */
function buildUpserts(
  type: RecordType,
  records: SyncedRecord[],
  syncStatus: 'pending' | 'synced',
  conflictSql: string,
): SqlStatement[] {
  const {tableName, columnNames} = RECORD_TABLES[type];
  const replacedColumns = ['deleted', ...Object.values(columnNames)];
  const boundColumns = ['id', 'updated_at', ...replacedColumns];
  const rowSql = `(${boundColumns.map(() => '?').join(', ')}, '${syncStatus}')`;
  const assignments = replacedColumns.map(name => `${name} = excluded.${name}`);
  const chunkSize = Math.floor(MAX_PARAMETER_COUNT / boundColumns.length);
  return splitIntoChunks(records, chunkSize).map(chunk => ({
    sql: `INSERT INTO ${tableName} (${boundColumns.join(', ')}, sync_status)
      VALUES ${chunk.map(() => rowSql).join(', ')}
      ON CONFLICT (id) DO UPDATE SET ${assignments.join(', ')}, ${conflictSql}`,
    params: chunk.flatMap(listRowValues),
  }));
}

/** Writes `record` as a change made on this device at `record.updatedAt`. */
export function buildLocalWrite(record: SyncedRecord): SqlStatement {
  const conflictSql = buildLocalWriteAssignments('excluded.updated_at');
  return buildUpserts(record.type, [record], 'pending', conflictSql)[0];
}

/**
 * Merges `records` by `updatedAt`: the later one wins. A server copy also wins
 * a tie and needs no upload; a backup's copy loses a tie and becomes pending.
 */
export function buildMerge(
  records: SyncedRecord[],
  origin: 'server' | 'backup',
): SqlStatement[] {
  const conflictSql = `updated_at = excluded.updated_at,
    sync_status = excluded.sync_status
    WHERE excluded.updated_at ${origin === 'server' ? '>=' : '>'} updated_at`;
  return RECORD_TYPES.flatMap(type =>
    buildUpserts(
      type,
      records.filter(record => record.type === type),
      origin === 'server' ? 'synced' : 'pending',
      conflictSql,
    ),
  );
}
