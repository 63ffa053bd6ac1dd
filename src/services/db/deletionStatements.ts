import type {SqlStatement} from '../../platform/database';
import {
  buildRequeue,
  buildStatusCondition,
  TABLE_NAMES,
} from './syncStatements';

const CACHE_TABLE_NAMES = ['daily_totals', 'dhikr_totals', 'parent_totals'];
const PARENT_TABLE_NAMES = ['counter_sessions', 'sequence_runs'];
const CHILDLESS_TABLE_NAMES = TABLE_NAMES.filter(
  tableName => !PARENT_TABLE_NAMES.includes(tableName),
);
const UNCONFIRMED_SQL = buildStatusCondition('unconfirmed');
const HAS_TALLY_SQL = 'id IN (SELECT parent_id FROM tallies)';

export function buildRecordWipe(): SqlStatement[] {
  return [...TABLE_NAMES, ...CACHE_TABLE_NAMES].map(tableName => ({
    sql: `DELETE FROM ${tableName}`,
  }));
}

/** Queues what the device holds for upload to a new epoch. */
export function buildEpochRequeue(): SqlStatement[] {
  return buildRequeue("sync_status IN ('synced', 'failed')");
}

/**
 * Applies another device's deletion: removes what was not changed after
 * `cutoff`, except the parents of the remaining tallies.
 *
 * Only the server knows whether a synced row survived, so it stays as
 * `unconfirmed` until the next pull ends. Were it removed now, a tap before
 * that pull would restart its tally at 1 and overwrite the server's count.
 */
export function buildRemoteDeletion(cutoff: number): SqlStatement[] {
  return [
    ...CHILDLESS_TABLE_NAMES.map(tableName => ({
      sql: `DELETE FROM ${tableName} WHERE updated_at <= ?`,
      params: [cutoff],
    })),
    ...PARENT_TABLE_NAMES.map(tableName => ({
      sql: `DELETE FROM ${tableName}
        WHERE updated_at <= ? AND NOT ${HAS_TALLY_SQL}`,
      params: [cutoff],
    })),
    ...TABLE_NAMES.map(tableName => ({
      sql: `UPDATE ${tableName} SET sync_status = 'unconfirmed'
        WHERE sync_status = 'synced'`,
    })),
  ];
}

/** Removes the rows that a whole pull did not confirm, except parents in use. */
export function buildUnconfirmedRemoval(): SqlStatement[] {
  const buildRemoval = (tableName: string): SqlStatement => ({
    sql: `DELETE FROM ${tableName} WHERE ${UNCONFIRMED_SQL}`,
  });
  return [
    ...CHILDLESS_TABLE_NAMES.map(buildRemoval),
    ...PARENT_TABLE_NAMES.map(tableName => ({
      sql: `UPDATE ${tableName} SET sync_status = 'pending'
        WHERE ${UNCONFIRMED_SQL} AND EXISTS (
          SELECT 1 FROM tallies WHERE parent_id = ${tableName}.id)`,
    })),
    ...PARENT_TABLE_NAMES.map(buildRemoval),
  ];
}
