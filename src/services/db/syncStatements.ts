import type {SyncedRecord} from '../../model/sync/records';
import type {SqlStatement} from '../../platform/database';
import {splitIntoChunks} from '../../utils/arrays';
import {buildMerge} from './recordStatements';
import {RECORD_TABLES, RECORD_TYPES} from './recordTables';

export const TABLE_NAMES = RECORD_TYPES.map(
  type => RECORD_TABLES[type].tableName,
);

/** Two parameters each stay within SQLite's limit of 999. */
const VERSIONS_PER_STATEMENT = 499;

/** SQLite uses the partial index only if the query repeats its condition. */
export function buildStatusCondition(
  status: 'pending' | 'failed' | 'unconfirmed',
): string {
  return `sync_status != 'synced' AND sync_status = '${status}'`;
}

/** Applies a statement to the rows that have not changed since `records`. */
function buildVersionStatements(
  records: SyncedRecord[],
  buildActionSql: (tableName: string) => string,
): SqlStatement[] {
  return RECORD_TYPES.flatMap(type =>
    splitIntoChunks(
      records.filter(record => record.type === type),
      VERSIONS_PER_STATEMENT,
    ).map(chunk => ({
      sql: `${buildActionSql(RECORD_TABLES[type].tableName)}
        WHERE (id, updated_at) IN (SELECT column1, column2
          FROM (VALUES ${chunk.map(() => '(?, ?)').join(', ')}))`,
      params: chunk.flatMap(({id, updatedAt}) => [id, updatedAt]),
    })),
  );
}

function buildStatusUpdate(
  records: SyncedRecord[],
  status: 'synced' | 'failed',
): SqlStatement[] {
  return buildVersionStatements(
    records,
    tableName => `UPDATE ${tableName} SET sync_status = '${status}'`,
  );
}

/** Removes the deleted ones of `records`, which the server has. */
function buildPurge(records: SyncedRecord[]): SqlStatement[] {
  return buildVersionStatements(
    records.filter(record => record.deleted),
    tableName => `DELETE FROM ${tableName}`,
  );
}

export function buildServerMerge(records: SyncedRecord[]): SqlStatement[] {
  return [...buildMerge(records, 'server'), ...buildPurge(records)];
}

/** A record that changed during its push stays pending. */
export function buildAcknowledgement(
  acceptedRecords: SyncedRecord[],
  rejectedRecords: SyncedRecord[],
): SqlStatement[] {
  return [
    ...buildStatusUpdate(acceptedRecords, 'synced'),
    ...buildPurge(acceptedRecords),
    ...buildStatusUpdate(rejectedRecords, 'failed'),
  ];
}

/** Marks the rows that match `conditionSql`, in every table, as pending. */
export function buildRequeue(conditionSql: string): SqlStatement[] {
  return TABLE_NAMES.map(tableName => ({
    sql: `UPDATE ${tableName} SET sync_status = 'pending' WHERE ${conditionSql}`,
  }));
}

export function buildFailedRecordRequeue(): SqlStatement[] {
  return buildRequeue(buildStatusCondition('failed'));
}

/**
 * Queues the whole history for an account that the device joins. Its day goals
 * are backdated, so that they cannot replace those behind the account's streak.
 */
export function buildAccountJoin(): SqlStatement[] {
  return [
    ...buildRequeue("sync_status != 'pending'"),
    {sql: 'UPDATE day_goals SET updated_at = 0'},
  ];
}
