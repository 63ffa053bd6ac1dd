// Every synced table ends with these columns. `sync_status` is `pending` until
// the server acknowledges the row, and `failed` when the server rejected it.
const RECORD_COLUMNS = `
  updated_at INTEGER NOT NULL,
  deleted INTEGER NOT NULL DEFAULT 0,
  sync_status TEXT NOT NULL DEFAULT 'pending'`;

const RECORD_TABLE_NAMES = [
  'counter_sessions',
  'sequence_runs',
  'tallies',
  'day_goals',
  'favourites',
  'settings',
];

/** Trigger body that adds the tally `row` to each cache, times `sign`. */
function buildCacheUpdate(row: 'OLD' | 'NEW', sign: 1 | -1): string {
  const amount = `${sign} * ${row}.count * (1 - ${row}.deleted)`;
  return `
    INSERT INTO daily_totals (date, total) VALUES (${row}.date, ${amount})
      ON CONFLICT (date) DO UPDATE SET total = total + excluded.total;
    INSERT INTO dhikr_totals (dhikr_id, total)
      VALUES (COALESCE(${row}.dhikr_id, ''), ${amount})
      ON CONFLICT (dhikr_id) DO UPDATE SET total = total + excluded.total;
    INSERT INTO parent_totals (parent_id, total)
      VALUES (${row}.parent_id, ${amount})
      ON CONFLICT (parent_id) DO UPDATE SET total = total + excluded.total;`;
}

export const INITIAL_SCHEMA: string[] = [
  `CREATE TABLE counter_sessions (
    id TEXT PRIMARY KEY NOT NULL,
    dhikr_id TEXT,
    label TEXT,
    target INTEGER,
    status TEXT NOT NULL,
    started_at INTEGER NOT NULL,
    device_id TEXT NOT NULL,
    ${RECORD_COLUMNS})`,
  `CREATE INDEX open_sessions ON counter_sessions (dhikr_id)
    WHERE status = 'open'`,

  `CREATE TABLE sequence_runs (
    id TEXT PRIMARY KEY NOT NULL,
    routine_id TEXT NOT NULL,
    prayer TEXT NOT NULL,
    status TEXT NOT NULL,
    started_at INTEGER NOT NULL,
    completed_at INTEGER,
    device_id TEXT NOT NULL,
    ${RECORD_COLUMNS})`,
  `CREATE INDEX unfinished_runs ON sequence_runs (device_id)
    WHERE status = 'inProgress'`,

  `CREATE TABLE tallies (
    id TEXT PRIMARY KEY NOT NULL,
    parent_id TEXT NOT NULL,
    step_index INTEGER NOT NULL,
    device_id TEXT NOT NULL,
    date TEXT NOT NULL,
    dhikr_id TEXT,
    count INTEGER NOT NULL,
    last_tap_at INTEGER NOT NULL,
    ${RECORD_COLUMNS})`,
  'CREATE INDEX tallies_by_parent ON tallies (parent_id, device_id, last_tap_at)',
  'CREATE INDEX tallies_by_date ON tallies (date)',
  'CREATE INDEX tallies_by_last_tap ON tallies (last_tap_at)',

  `CREATE TABLE day_goals (
    id TEXT PRIMARY KEY NOT NULL,
    goal INTEGER NOT NULL,
    ${RECORD_COLUMNS}) WITHOUT ROWID`,

  `CREATE TABLE favourites (
    id TEXT PRIMARY KEY NOT NULL,
    created_at INTEGER NOT NULL,
    ${RECORD_COLUMNS})`,

  // `value` is JSON text.
  `CREATE TABLE settings (
    id TEXT PRIMARY KEY NOT NULL,
    value TEXT NOT NULL,
    ${RECORD_COLUMNS})`,

  ...RECORD_TABLE_NAMES.map(
    tableName => `CREATE INDEX pending_${tableName} ON ${tableName} (sync_status)
      WHERE sync_status != 'synced'`,
  ),

  `CREATE TABLE metadata (
    key TEXT PRIMARY KEY NOT NULL,
    value TEXT NOT NULL)`,

  // Caches of the tallies. The triggers update them in the tally's transaction.
  `CREATE TABLE daily_totals (
    date TEXT PRIMARY KEY NOT NULL,
    total INTEGER NOT NULL) WITHOUT ROWID`,
  // The empty `dhikr_id` holds the taps of the general counters.
  `CREATE TABLE dhikr_totals (
    dhikr_id TEXT PRIMARY KEY NOT NULL,
    total INTEGER NOT NULL) WITHOUT ROWID`,
  `CREATE TABLE parent_totals (
    parent_id TEXT PRIMARY KEY NOT NULL,
    total INTEGER NOT NULL) WITHOUT ROWID`,
  `CREATE TRIGGER tally_inserted AFTER INSERT ON tallies BEGIN
    ${buildCacheUpdate('NEW', 1)}
  END`,
  `CREATE TRIGGER tally_updated
    AFTER UPDATE OF count, deleted, date, dhikr_id ON tallies BEGIN
    ${buildCacheUpdate('OLD', -1)}
    ${buildCacheUpdate('NEW', 1)}
  END`,
  `CREATE TRIGGER tally_deleted AFTER DELETE ON tallies BEGIN
    ${buildCacheUpdate('OLD', -1)}
  END`,
];
