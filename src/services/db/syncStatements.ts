import type {SyncedRecord} from '../../model/sync/records';
import type {SqlStatement} from '../../platform/database';
import {buildChunkStatements} from './recordStatements';
import {RECORD_TABLES} from './recordTables';

/** SQLite uses the partial index only if the query repeats its condition. */
export function buildStatusCondition(status: 'pending' | 'failed'): string {
  return `sync_status != 'synced' AND sync_status = '${status}'`;
}

/** Updates the rows that have not changed since `records` were read. */
function buildVersionUpdate(
  records: SyncedRecord[],
  assignmentsSql: string,
): SqlStatement[] {
  return buildChunkStatements(
    records,
    (record, table) => [table.getRowId(record), record.updatedAt],
    (rowsSql, {name}) => `UPDATE ${name} SET ${assignmentsSql}
      WHERE (id, updated_at) IN (SELECT column1, column2
        FROM (VALUES (${rowsSql.join('), (')})))`,
  );
}

/** A record that changed during its push stays pending. */
export function buildAcknowledgement(
  acceptedRecords: SyncedRecord[],
  rejectedRecords: SyncedRecord[],
): SqlStatement[] {
  return [
    ...buildVersionUpdate(
      acceptedRecords,
      "sync_status = 'synced', imported_at = NULL",
    ),
    ...buildVersionUpdate(rejectedRecords, "sync_status = 'failed'"),
  ];
}

function buildUpdateOfEveryTable(clausesSql: string): SqlStatement[] {
  return RECORD_TABLES.map(({name}) => ({sql: `UPDATE ${name} ${clausesSql}`}));
}

export function buildFailedRecordRequeue(): SqlStatement[] {
  return buildUpdateOfEveryTable(
    `SET sync_status = 'pending' WHERE ${buildStatusCondition('failed')}`,
  );
}

/** Queues what the device holds for upload to a new epoch. */
export function buildEpochRequeue(): SqlStatement[] {
  return buildUpdateOfEveryTable(
    "SET sync_status = 'pending' WHERE sync_status != 'pending'",
  );
}

/** Dates rows at `now`, so that a deletion requested earlier leaves them. */
function buildImportAssignments(now: number): string {
  return `SET sync_status = 'pending', changed_at = ${now}, imported_at = ${now}`;
}

/** Marks the rows of `records` as imported, whichever version they hold. */
export function buildImportMark(
  records: readonly SyncedRecord[],
  now: number,
): SqlStatement[] {
  return buildChunkStatements(
    records,
    (record, table) => [table.getRowId(record)],
    (rowsSql, {name}) =>
      `UPDATE ${name} ${buildImportAssignments(now)}
      WHERE id IN (${rowsSql.join(', ')})
        AND (sync_status, changed_at, imported_at) IS NOT ('pending', ${now}, ${now})`,
  );
}

/** Imports the whole history into an account that the device joins. */
export function buildAccountJoin(now: number): SqlStatement[] {
  return buildUpdateOfEveryTable(buildImportAssignments(now));
}
