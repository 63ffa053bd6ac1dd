// A tombstone has no data, so every table is rebuilt with nullable columns.
//
// `changed_at` is this device's time when it last counted in, edited, imported
// or first pulled the row. `imported_at` is set from an import until its push.
const RECORD_COLUMNS = `
  updated_at INTEGER NOT NULL,
  deleted INTEGER NOT NULL DEFAULT 0,
  sync_status TEXT NOT NULL DEFAULT 'pending',
  changed_at INTEGER NOT NULL,
  imported_at INTEGER`;

/** 1 January 8000, which leaves room below the schema's bound for edits. */
const TIMESTAMP_LIMIT = 190_288_396_800_000;
const TALLY_LIMIT = 2 ** 31 - 1;

const REBUILT_TABLE_NAMES = [
  'counter_sessions',
  'sequence_runs',
  'tallies',
  'day_goals',
];

function clampTime(columnName: string): string {
  return `MIN(${columnName}, ${TIMESTAMP_LIMIT})`;
}

/** `valuesSql` maps each data column of `tableName` to its source expression. */
function buildCopy(
  tableName: string,
  sourceName: string,
  idSql: string,
  valuesSql: Record<string, string>,
): string {
  const dataSql = Object.values(valuesSql).map(
    sql => `CASE WHEN deleted = 0 THEN ${sql} END`,
  );
  return `INSERT INTO ${tableName} (id, updated_at, changed_at, deleted,
      sync_status, ${Object.keys(valuesSql).join(', ')})
    SELECT ${idSql}, ${clampTime('updated_at')}, ${clampTime(
    'updated_at',
  )}, deleted,
      CASE sync_status WHEN 'unconfirmed' THEN 'synced'
        WHEN 'failed' THEN 'pending' ELSE sync_status END,
      ${dataSql.join(', ')}
    FROM ${sourceName}`;
}

const TALLY_VALUES = {
  parent_id: 'parent_id',
  step_index: 'step_index',
  device_id: 'device_id',
  date: 'date',
  segment_index: '0',
  restore_index: '0',
  dhikr_id: 'dhikr_id',
  count: `MIN(count, ${TALLY_LIMIT})`,
  last_tap_at: clampTime('last_tap_at'),
};

/** A trigger that adds the `NEW` tally to each cache, or subtracts the `OLD` one. */
function buildCacheTrigger(
  name: string,
  event: string,
  row: 'OLD' | 'NEW',
): string {
  const amount = `${row === 'OLD' ? '-' : ''}${row}.count`;
  return `CREATE TRIGGER ${name} AFTER ${event} ON tallies
    WHEN ${row}.deleted = 0 BEGIN
    INSERT INTO daily_totals (date, total) VALUES (${row}.date, ${amount})
      ON CONFLICT (date) DO UPDATE SET total = total + excluded.total;
    INSERT INTO dhikr_totals (dhikr_id, total)
      VALUES (COALESCE(${row}.dhikr_id, ''), ${amount})
      ON CONFLICT (dhikr_id) DO UPDATE SET total = total + excluded.total;
    INSERT INTO parent_totals (parent_id, total)
      VALUES (${row}.parent_id, ${amount})
      ON CONFLICT (parent_id) DO UPDATE SET total = total + excluded.total;
    INSERT INTO dhikr_daily_totals (dhikr_id, date, total)
      VALUES (COALESCE(${row}.dhikr_id, ''), ${row}.date, ${amount})
      ON CONFLICT (dhikr_id, date) DO UPDATE SET total = total + excluded.total;
    INSERT INTO dhikr_monthly_totals (dhikr_id, month, total)
      VALUES (COALESCE(${row}.dhikr_id, ''), SUBSTR(${row}.date, 1, 7), ${amount})
      ON CONFLICT (dhikr_id, month) DO UPDATE SET total = total + excluded.total;
  END`;
}

/** Creates and fills a cache of each dhikr's total for each `periodSql`. */
function buildDhikrCache(
  tableName: string,
  periodName: string,
  periodSql: string,
): string[] {
  return [
    `CREATE TABLE ${tableName} (
      dhikr_id TEXT NOT NULL,
      ${periodName} TEXT NOT NULL,
      total INTEGER NOT NULL,
      PRIMARY KEY (dhikr_id, ${periodName})) WITHOUT ROWID`,
    `INSERT INTO ${tableName}
      SELECT COALESCE(dhikr_id, ''), ${periodSql}, SUM(count) FROM tallies
        WHERE deleted = 0 GROUP BY 1, 2`,
  ];
}

export const FINAL_TALLIES: string[] = [
  ...REBUILT_TABLE_NAMES.map(
    name => `ALTER TABLE ${name} RENAME TO old_${name}`,
  ),

  `CREATE TABLE counter_sessions (
    id TEXT PRIMARY KEY NOT NULL,
    dhikr_id TEXT,
    label TEXT,
    target INTEGER,
    status TEXT,
    started_at INTEGER,
    device_id TEXT,
    is_manual INTEGER,
    ${RECORD_COLUMNS})`,
  buildCopy('counter_sessions', 'old_counter_sessions', 'id', {
    dhikr_id: 'dhikr_id',
    label: 'label',
    target: 'target',
    status: 'status',
    started_at: clampTime('started_at'),
    device_id: 'device_id',
    is_manual: '0',
  }),

  `CREATE TABLE sequence_runs (
    id TEXT PRIMARY KEY NOT NULL,
    routine_id TEXT,
    prayer TEXT,
    status TEXT,
    started_at INTEGER,
    completed_at INTEGER,
    device_id TEXT,
    schedule_date TEXT,
    ${RECORD_COLUMNS})`,
  buildCopy('sequence_runs', 'old_sequence_runs', 'id', {
    routine_id: 'routine_id',
    prayer: 'prayer',
    status: 'status',
    started_at: clampTime('started_at'),
    completed_at: clampTime('completed_at'),
    device_id: 'device_id',
  }),

  // `write_index` orders the tallies that this database counted in.
  `CREATE TABLE tallies (
    id TEXT PRIMARY KEY NOT NULL,
    parent_id TEXT,
    step_index INTEGER,
    device_id TEXT,
    date TEXT,
    segment_index INTEGER,
    restore_index INTEGER,
    dhikr_id TEXT,
    count INTEGER,
    last_tap_at INTEGER,
    write_index INTEGER,
    ${RECORD_COLUMNS})`,
  buildCopy('tallies', 'old_tallies', 'id', TALLY_VALUES),
  // Version 2 let a full tally grow; its excess becomes a second one.
  buildCopy(
    'tallies',
    `old_tallies WHERE count > ${TALLY_LIMIT}`,
    "id || ':1'",
    {
      ...TALLY_VALUES,
      segment_index: '1',
      count: `count - ${TALLY_LIMIT}`,
    },
  ),

  `CREATE TABLE day_goals (
    id TEXT PRIMARY KEY NOT NULL,
    goal INTEGER,
    is_chosen INTEGER,
    ${RECORD_COLUMNS}) WITHOUT ROWID`,
  // An unsent copy of the previous goal would override another device's change.
  buildCopy(
    'day_goals',
    `old_day_goals copy WHERE sync_status = 'synced' OR goal IS NOT (
      SELECT goal FROM old_day_goals WHERE id < copy.id AND deleted = 0
      ORDER BY id DESC LIMIT 1)`,
    'id',
    {goal: 'goal', is_chosen: '0'},
  ),

  // Holds every other type, with `type/id` as its id and its data as JSON.
  `CREATE TABLE json_records (
    id TEXT PRIMARY KEY NOT NULL,
    data TEXT,
    ${RECORD_COLUMNS})`,
  buildCopy('json_records', 'settings', "'setting/' || id", {
    data: `'{"value":' || value || '}'`,
  }),
  buildCopy('json_records', 'favourites', "'favourite/' || id", {
    data: `'{"createdAt":' || ${clampTime('created_at')} || '}'`,
  }),

  ...REBUILT_TABLE_NAMES.map(name => `DROP TABLE old_${name}`),
  'DROP TABLE settings',
  'DROP TABLE favourites',

  ...[...REBUILT_TABLE_NAMES, 'json_records'].map(
    name => `CREATE INDEX pending_${name} ON ${name} (sync_status)
      WHERE sync_status != 'synced'`,
  ),
  `CREATE INDEX open_sessions ON counter_sessions (dhikr_id)
    WHERE status = 'open'`,
  `CREATE INDEX named_sessions ON counter_sessions (label)
    WHERE label IS NOT NULL`,
  `CREATE INDEX unfinished_runs ON sequence_runs (device_id)
    WHERE status = 'inProgress'`,
  `CREATE INDEX tallies_by_parent ON tallies
    (parent_id, device_id, segment_index, write_index, last_tap_at)`,
  'CREATE INDEX tallies_by_date ON tallies (date)',
  `CREATE INDEX counted_tallies ON tallies (write_index)
    WHERE write_index IS NOT NULL`,
  `CREATE INDEX received_tallies ON tallies (MIN(last_tap_at, changed_at))
    WHERE write_index IS NULL`,

  ...buildDhikrCache('dhikr_daily_totals', 'date', 'date'),
  ...buildDhikrCache('dhikr_monthly_totals', 'month', 'SUBSTR(date, 1, 7)'),
  buildCacheTrigger('tally_inserted', 'INSERT', 'NEW'),
  buildCacheTrigger('tally_replaced', 'UPDATE OF count', 'OLD'),
  buildCacheTrigger('tally_updated', 'UPDATE OF count', 'NEW'),
  buildCacheTrigger('tally_deleted', 'DELETE', 'OLD'),
  `CREATE TRIGGER run_deleted AFTER DELETE ON sequence_runs BEGIN
    DELETE FROM skipped_steps WHERE run_id = OLD.id;
  END`,
];
