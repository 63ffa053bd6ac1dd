import {MAX_TIMESTAMP} from '../../model/limits';
import type {SyncedRecord} from '../../model/sync/records';
import type {SqlStatement, SqlValue} from '../../platform/database';
import {splitIntoChunks} from '../../utils/arrays';
import {getRecordTable, RECORD_TABLES, type RecordTable} from './recordTables';

const MAX_PARAMETER_COUNT = 999;

/**
 * The `updated_at` of a local write. `nowSql` is the SQL expression of the
 * current time; the result also advances when the clock went backwards.
 */
export function buildNextVersionSql(nowSql: string): string {
  return `MIN(MAX(${nowSql}, updated_at + 1), ${MAX_TIMESTAMP})`;
}

/** The assignments of every local write. */
export function buildLocalWriteAssignments(nowSql: string): string {
  return `sync_status = 'pending', updated_at = ${buildNextVersionSql(nowSql)}`;
}

/** Builds one statement for each chunk of `records` that share a table. */
export function buildChunkStatements(
  records: readonly SyncedRecord[],
  listParams: (record: SyncedRecord, table: RecordTable) => SqlValue[],
  buildSql: (rowsSql: string[], table: RecordTable) => string,
): SqlStatement[] {
  return RECORD_TABLES.flatMap(table => {
    const rows = records
      .filter(record => getRecordTable(record.type) === table)
      .map(record => listParams(record, table));
    const rowSql = rows[0]?.map(() => '?').join(', ');
    const chunkSize = Math.floor(MAX_PARAMETER_COUNT / (rows[0]?.length ?? 1));
    return splitIntoChunks(rows, chunkSize).map(chunk => ({
      sql: buildSql(
        chunk.map(() => rowSql),
        table,
      ),
      params: chunk.flat(),
    }));
  });
}

function buildInserts(
  records: readonly SyncedRecord[],
  syncStatus: 'pending' | 'synced',
  now: number,
  buildConflictSql: (table: RecordTable) => string,
  importedAtSql = 'NULL',
): SqlStatement[] {
  return buildChunkStatements(
    records,
    (record, table) => [
      table.getRowId(record),
      record.updatedAt,
      now,
      Number(record.deleted),
      ...(record.deleted
        ? table.columnNames.map(() => null)
        : table.listValues(record.data)),
    ],
    (rowsSql, table) => `INSERT INTO ${table.name} (sync_status, imported_at,
        id, updated_at, changed_at, deleted, ${table.columnNames.join(', ')})
      VALUES ${rowsSql
        .map(sql => `('${syncStatus}', ${importedAtSql}, ${sql})`)
        .join(', ')}
      ON CONFLICT (id) ${buildConflictSql(table)}`,
  );
}

function buildReplacementSql({columnNames}: RecordTable): string {
  const assignments = ['deleted', ...columnNames].map(
    name => `${name} = excluded.${name}`,
  );
  return `DO UPDATE SET ${assignments.join(', ')}, imported_at = NULL`;
}

/**
 * Writes `record` as an edit made on this device at `record.updatedAt`. It wins
 * over any stored version except a final one.
 */
export function buildLocalWrite(record: SyncedRecord): SqlStatement {
  const [statement] = buildInserts(
    [record],
    'pending',
    record.updatedAt,
    table => `${buildReplacementSql(table)}, changed_at = excluded.changed_at,
      ${buildLocalWriteAssignments('excluded.updated_at')}
      WHERE (${table.buildFinalSql('excluded')}) >= (${table.buildFinalSql(
      table.name,
    )})`,
  );
  return statement;
}

/** Like `buildLocalWrite`, but leaves a stored version as it is. */
export function buildLocalCreation(record: SyncedRecord): SqlStatement {
  return buildInserts(
    [record],
    'pending',
    record.updatedAt,
    () => 'DO NOTHING',
  )[0];
}

/**
 * Merges `records` in the order of `isLaterVersion`. The server's copy needs no
 * upload, and also wins a tie with a row that needs none. A backup's new rows
 * already have their import mark.
 */
export function buildMerge(
  records: readonly SyncedRecord[],
  origin: 'server' | 'device' | 'backup',
  now: number,
): SqlStatement[] {
  const isFromServer = origin === 'server';
  const tieSql = isFromServer ? "sync_status = 'synced'" : '0';
  return buildInserts(
    records,
    isFromServer ? 'synced' : 'pending',
    now,
    table => `${buildReplacementSql(table)}, updated_at = excluded.updated_at,
      sync_status = excluded.sync_status
      WHERE (${table.buildFinalSql('excluded')}, excluded.updated_at, ${tieSql})
        > (${table.buildFinalSql(table.name)}, updated_at, 0)`,
    origin === 'backup' ? String(now) : 'NULL',
  );
}
