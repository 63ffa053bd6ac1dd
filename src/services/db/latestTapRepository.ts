import type {CounterKey} from '../../model/counter/counter';
import type {Database} from '../../platform/database';
import {maxBy} from '../../utils/arrays';

interface LatestTap extends CounterKey {
  tappedAt: number;
}

const SELECT_SQL = `
  tally.dhikr_id AS dhikrId,
  (SELECT label FROM counter_sessions WHERE id = parent_id) AS label
  FROM tallies tally`;

/**
 * Returns the latest tap on any device. A wrong clock can have dated taps in the
 * future, so this device's go by their order of writing, and another's are no
 * later than their arrival.
 */
export async function loadLatestTap(
  database: Database,
  {now, includesUndoneTaps}: {now: number; includesUndoneTaps: boolean},
): Promise<LatestTap | undefined> {
  const countSql = includesUndoneTaps ? 'count >= 0' : 'count > 0';
  const candidates = await database.query<LatestTap>(
    `SELECT * FROM (SELECT MIN(last_tap_at, changed_at) AS tappedAt, ${SELECT_SQL}
        WHERE write_index IS NULL AND ${countSql}
          AND MIN(last_tap_at, changed_at) <= CAST(? AS INTEGER)
        ORDER BY MIN(last_tap_at, changed_at) DESC, rowid DESC LIMIT 1)
      UNION ALL
      SELECT * FROM (SELECT last_tap_at AS tappedAt, ${SELECT_SQL}
        WHERE write_index IS NOT NULL AND ${countSql}
        ORDER BY write_index DESC LIMIT 1)`,
    [now],
  );
  return maxBy(candidates, tap => tap.tappedAt);
}
