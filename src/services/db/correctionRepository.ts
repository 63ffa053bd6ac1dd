import type {CounterKey} from '../../model/counter/counter';
import type {Database, SqlStatement} from '../../platform/database';
import type {LocalDate} from '../../utils/dates';
import {OPEN_SESSIONS_SQL} from './counterRepository';
import {LATEST_TALLY_ORDER_SQL} from './countingStatements';
import {buildLocalWriteAssignments} from './recordStatements';

interface TallyCount {
  id: string;
  count: number;
}

/** Returns the tallies of `deviceId` on `date` in an open counter, latest first. */
export function loadCorrectableTallies(
  database: Database,
  {dhikrId, label}: CounterKey,
  deviceId: string,
  date: LocalDate,
): Promise<TallyCount[]> {
  return database.query<TallyCount>(
    `SELECT id, count FROM tallies
      WHERE parent_id IN (SELECT id FROM counter_sessions WHERE ${OPEN_SESSIONS_SQL})
        AND device_id = ? AND date = ? AND count > 0
      ${LATEST_TALLY_ORDER_SQL}`,
    [dhikrId, label, deviceId, date],
  );
}

/** Has the effect of `count` undos on `tallies`, in their order. */
export function buildCorrection(
  tallies: readonly TallyCount[],
  count: number,
  now: number,
): SqlStatement[] {
  const statements: SqlStatement[] = [];
  let remainingCount = count;
  for (const tally of tallies) {
    const removedCount = Math.min(tally.count, remainingCount);
    remainingCount -= removedCount;
    if (removedCount > 0) {
      statements.push({
        sql: `UPDATE tallies SET count = count - ?,
          ${buildLocalWriteAssignments('?')} WHERE id = ?`,
        params: [removedCount, now, tally.id],
      });
    }
  }
  return statements;
}
