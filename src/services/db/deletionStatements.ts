import type {CleanContact} from '../../model/sync/syncAccount';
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

const IS_DHIKR_SQL = "id GLOB 'customDhikr/*'";
const IS_ROUTINE_SQL = "id GLOB 'customRoutine/*'";
const IS_UNUSED_ROUTINE_SQL = `id NOT IN (SELECT 'customRoutine/' || routine_id
  FROM sequence_runs WHERE deleted = 0)`;
// The data of a long-term goal or of a routine contains the ids of its dhikrs.
const IS_UNUSED_DHIKR_SQL = `id NOT IN (SELECT 'customDhikr/' || dhikr_id
    FROM tallies WHERE dhikr_id IS NOT NULL)
  AND NOT EXISTS (SELECT 1 FROM json_records referrer
    WHERE (referrer.id GLOB 'longTermGoal/*' OR referrer.id GLOB 'customRoutine/*')
      AND INSTR(referrer.data, REPLACE(json_records.id, 'customDhikr/', '')))`;

/** Each table with what it must also satisfy; a record goes before its parents. */
const REMOTE_DELETION_CONDITIONS = [
  ['day_goals', '1'],
  ['tallies', "(deleted = 0 OR sync_status = 'synced')"],
  ['counter_sessions', IS_UNUSED_SQL],
  ['sequence_runs', IS_UNUSED_SQL],
  ['json_records', `NOT (${IS_DHIKR_SQL} OR ${IS_ROUTINE_SQL})`],
  ['json_records', `${IS_ROUTINE_SQL} AND ${IS_UNUSED_ROUTINE_SQL}`],
  ['json_records', `${IS_DHIKR_SQL} AND ${IS_UNUSED_DHIKR_SQL}`],
];

export function buildRecordWipe(): SqlStatement[] {
  const tableNames = RECORD_TABLES.map(({name}) => name);
  return [...tableNames, ...CACHE_TABLE_NAMES].map(name => ({
    sql: `DELETE FROM ${name}`,
  }));
}

/**
 * Dates at `now` the tallies that were written or imported after `contact` and
 * are dated before it, which shows that the clock was set back.
 */
export function buildTallyRedating(
  contact: CleanContact | null,
  now: number,
): SqlStatement[] {
  const sql = `UPDATE tallies SET changed_at = ?
    WHERE changed_at < ? AND (rowid > ? OR imported_at IS NOT NULL)`;
  return contact
    ? [{sql, params: [now, contact.deviceTime, contact.maxTallyRowId]}]
    : [];
}

/**
 * Applies another device's deletion, made at `cutoff` by this device's clock.
 * It removes the synced rows, of which the next pull returns those that
 * survived, and the older pending ones. It keeps pending tombstones of tallies,
 * the sessions and runs of the remaining tallies, and the custom routines and
 * dhikrs that a remaining record refers to.
 */
export function buildRemoteDeletion(cutoff: number): SqlStatement[] {
  return REMOTE_DELETION_CONDITIONS.map(([name, conditionSql]) => ({
    sql: `DELETE FROM ${name}
      WHERE (sync_status = 'synced' OR changed_at < ?) AND ${conditionSql}`,
    params: [cutoff],
  }));
}
