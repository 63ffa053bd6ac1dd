import type {
  CounterKey,
  GeneralCounterSummary,
} from '../../model/counter/counter';
import {
  EMPTY_RECORDS,
  sumTallies,
  type CountingRecords,
} from '../../model/counter/countingChanges';
import {getRecordKey, type Tally} from '../../model/sync/records';
import type {Database, SqlStatement} from '../../platform/database';
import {LATEST_TALLY_ORDER_SQL} from './countingStatements';
import {loadLiveRecords} from './recordRepository';
import {buildLocalWriteAssignments} from './recordStatements';
import {TALLY_COLUMNS_SQL} from './recordTables';

export const OPEN_SESSIONS_SQL = `status = 'open' AND dhikr_id IS ? AND label IS ?`;

const SESSION_COUNT_SQL = `COALESCE(
  (SELECT total FROM parent_totals WHERE parent_id = counter_sessions.id), 0)`;

/** An undo that reaches another date reloads the counter, and so lists more. */
const UNDOABLE_TALLY_LIMIT = 100;

/**
 * A counter can stay open for years, so only the tallies that `deviceId` can
 * undo are listed; the cached total supplies the rest.
 */
export async function loadCounterRecords(
  database: Database,
  key: CounterKey,
  deviceId: string,
): Promise<CountingRecords> {
  const params = [key.dhikrId, key.label];
  const sessions = await loadLiveRecords(
    database,
    'counterSession',
    OPEN_SESSIONS_SQL,
    params,
  );
  const targetRecords = await loadLiveRecords(
    database,
    'counterTarget',
    'id = ?',
    [getRecordKey({type: 'counterTarget', id: key.dhikrId ?? ''})],
  );
  const targets = Object.fromEntries(
    targetRecords.map(({id, data}) => [id, data.target]),
  );
  if (sessions.length === 0) {
    return {...EMPTY_RECORDS, targets};
  }
  const totals = await database.query<{id: string; count: number}>(
    `SELECT id, ${SESSION_COUNT_SQL} AS count FROM counter_sessions
      WHERE ${OPEN_SESSIONS_SQL}`,
    params,
  );
  const tallies = await database.query<Tally>(
    `SELECT ${TALLY_COLUMNS_SQL} FROM tallies
      WHERE parent_id IN (SELECT id FROM counter_sessions WHERE ${OPEN_SESSIONS_SQL})
        AND device_id = ? AND count > 0
      ${LATEST_TALLY_ORDER_SQL} LIMIT ${UNDOABLE_TALLY_LIMIT}`,
    [...params, deviceId],
  );
  return {
    ...EMPTY_RECORDS,
    sessions: sessions.map(({id, data}) => ({id, ...data})),
    tallies: tallies.reverse(),
    targets,
    unlistedCounts: Object.fromEntries(
      totals.map(({id, count}) => [
        id,
        count - sumTallies(tallies.filter(tally => tally.parentId === id)),
      ]),
    ),
  };
}

/** Returns the open general counters, the most recently used one first. */
export function loadGeneralCounters(
  database: Database,
): Promise<GeneralCounterSummary[]> {
  return database.query<GeneralCounterSummary>(
    `SELECT label, SUM(${SESSION_COUNT_SQL}) AS count FROM counter_sessions
      WHERE status = 'open' AND dhikr_id IS NULL
      GROUP BY label
      ORDER BY MAX(COALESCE(
        (SELECT MAX(last_tap_at) FROM tallies
          WHERE parent_id = counter_sessions.id),
        started_at)) DESC`,
  );
}

export async function loadSessionKey(
  database: Database,
  sessionId: string | undefined,
): Promise<CounterKey | undefined> {
  const [key] = await database.query<CounterKey>(
    `SELECT dhikr_id AS dhikrId, label FROM counter_sessions
      WHERE id = ? AND deleted = 0`,
    [sessionId ?? null],
  );
  return key;
}

export function buildCounterRename(
  label: string,
  newLabel: string,
  now: number,
): SqlStatement {
  return {
    sql: `UPDATE counter_sessions SET label = ?, ${buildLocalWriteAssignments(
      '?',
    )}
      WHERE label = ?`,
    params: [newLabel, now, label],
  };
}
