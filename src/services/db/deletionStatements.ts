import type {SqlStatement} from '../../platform/database';
import {RECORD_TABLES} from './recordTables';

const CACHE_TABLE_NAMES = [
  'daily_totals',
  'dhikr_totals',
  'parent_totals',
  'dhikr_daily_totals',
  'dhikr_monthly_totals',
];
const IS_UNUSED_SQL = `id NOT IN (SELECT parent_id FROM tallies WHERE deleted = 0)`;

/** Each table with what it must also satisfy; tallies go before their parents. */
const REMOTE_DELETION_CONDITIONS = {
  json_records: '1',
  day_goals: '1',
  tallies: "(deleted = 0 OR sync_status = 'synced')",
  counter_sessions: IS_UNUSED_SQL,
  sequence_runs: IS_UNUSED_SQL,
};

export function buildRecordWipe(): SqlStatement[] {
  const tableNames = RECORD_TABLES.map(({name}) => name);
  return [...tableNames, ...CACHE_TABLE_NAMES].map(name => ({
    sql: `DELETE FROM ${name}`,
  }));
}

/**
 * Applies another device's deletion, made at `cutoff` by this device's clock.
 * It removes the synced rows, of which the next pull returns those that
 * survived, and the older pending ones. It keeps pending tombstones of tallies,
 * and the parents of the remaining tallies.
 */
export function buildRemoteDeletion(cutoff: number): SqlStatement[] {
  return Object.entries(REMOTE_DELETION_CONDITIONS).map(
    ([name, conditionSql]) => ({
      sql: `DELETE FROM ${name}
      WHERE (sync_status = 'synced' OR changed_at < ?) AND ${conditionSql}`,
      params: [cutoff],
    }),
  );
}
