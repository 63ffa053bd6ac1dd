import type {
  CounterKey,
  GeneralCounterSummary,
} from '../../model/counter/counter';
import {
  EMPTY_RECORDS,
  sumTallies,
  type CountingRecords,
} from '../../model/counter/countingChanges';
import type {CounterSession, Tally} from '../../model/sync/records';
import type {Database} from '../../platform/database';
import {listDataColumns} from './recordTables';

const OPEN_SESSIONS_SQL = `
  counter_sessions WHERE status = 'open' AND deleted = 0
    AND dhikr_id IS ? AND label IS ?`;

const SESSION_COUNT_SQL = `COALESCE(
  (SELECT total FROM parent_totals WHERE parent_id = counter_sessions.id), 0)`;

/** Undo reaches back through this many counted days of an opened counter. */
const UNDOABLE_TALLY_LIMIT = 30;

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
  const rows = await database.query<CounterSession & {count: number}>(
    `SELECT id, ${listDataColumns('counterSession')},
        ${SESSION_COUNT_SQL} AS count
      FROM ${OPEN_SESSIONS_SQL}`,
    params,
  );
  const tallies = await database.query<Tally>(
    `SELECT ${listDataColumns('tally')} FROM tallies
      WHERE parent_id IN (SELECT id FROM ${OPEN_SESSIONS_SQL})
        AND device_id = ? AND deleted = 0 AND count > 0
      ORDER BY last_tap_at DESC LIMIT ${UNDOABLE_TALLY_LIMIT}`,
    [...params, deviceId],
  );
  const unlistedCounts: Record<string, number> = {};
  const sessions = rows.map(({count, ...session}) => {
    unlistedCounts[session.id] =
      count -
      sumTallies(tallies.filter(tally => tally.parentId === session.id));
    return session;
  });
  return {...EMPTY_RECORDS, sessions, tallies, unlistedCounts};
}

/** Returns the open general counters, the most recently used one first. */
export function loadGeneralCounters(
  database: Database,
): Promise<GeneralCounterSummary[]> {
  return database.query<GeneralCounterSummary>(
    `SELECT label, SUM(${SESSION_COUNT_SQL}) AS count FROM counter_sessions
      WHERE status = 'open' AND dhikr_id IS NULL AND deleted = 0
      GROUP BY label
      ORDER BY MAX(COALESCE(
        (SELECT MAX(last_tap_at) FROM tallies
          WHERE parent_id = counter_sessions.id),
        started_at)) DESC`,
  );
}

/** Returns the counter of the dhikr or label that received the latest tap. */
export async function loadLastUsedCounterKey(
  database: Database,
): Promise<CounterKey | undefined> {
  const rows = await database.query<CounterKey>(
    `SELECT tally.dhikr_id AS dhikrId, session.label
      FROM tallies tally
      LEFT JOIN counter_sessions session ON session.id = tally.parent_id
      WHERE tally.deleted = 0 AND tally.count > 0
      ORDER BY tally.last_tap_at DESC, tally.rowid DESC LIMIT 1`,
  );
  return rows[0];
}
