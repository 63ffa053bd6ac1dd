import type {CounterKey} from '../../model/counter/counter';
import {getTallyId} from '../../model/sync/records';
import type {Clock} from '../../platform/clock';
import type {SqlStatement} from '../../platform/database';
import {toLocalDate, toTimestamp, type LocalDate} from '../../utils/dates';
import {buildDayGoalSql, buildTodayGoalWrite} from './dayGoalStatements';
import {buildLocalWrite, buildLocalWriteAssignments} from './recordStatements';

const NOON_MINUTE_OF_DAY = 12 * 60;

export interface ManualEntry extends CounterKey {
  /** A new UUID. Repeating a write with the same one adds nothing. */
  sessionId: string;
  deviceId: string;
  /** Today or earlier. */
  date: LocalDate;
  count: number;
}

// Stores the goal that the day inherits, so that later changes leave it alone.
// With `updated_at` 0 it loses to a goal that another device stored for the day.
const PAST_GOAL_WRITE_SQL = `
  INSERT INTO day_goals (id, goal, updated_at)
    VALUES (?2, ${buildDayGoalSql('?2')}, 0)
  ON CONFLICT (id) DO NOTHING`;

/** Stores `entry` as a closed session with one tally. */
export function buildManualEntryWrite(
  {sessionId, deviceId, date, dhikrId, label, count}: ManualEntry,
  clock: Clock,
): SqlStatement[] {
  const now = clock.now();
  const today = toLocalDate(now, clock);
  const isToday = date === today;
  const lastTapAt = isToday
    ? now
    : toTimestamp(date, NOON_MINUTE_OF_DAY, clock);
  const envelope = {updatedAt: now, deleted: false};
  const tally = {
    parentId: sessionId,
    stepIndex: 0,
    deviceId,
    date,
    dhikrId,
    count,
    lastTapAt,
  };
  return [
    buildLocalWrite({
      ...envelope,
      type: 'counterSession',
      id: sessionId,
      data: {
        dhikrId,
        label,
        target: null,
        status: 'closed',
        startedAt: lastTapAt,
        deviceId,
      },
    }),
    buildLocalWrite({
      ...envelope,
      type: 'tally',
      id: getTallyId(tally),
      data: tally,
    }),
    isToday
      ? buildTodayGoalWrite(date, now)
      : {sql: PAST_GOAL_WRITE_SQL, params: [today, date]},
  ];
}

/**
 * Sets every device's tallies of the session or run `parentId` on `date` to 0,
 * and soft-deletes that parent if it is finished and has no count left.
 */
export function buildEntryDeletion(
  parentId: string,
  date: LocalDate,
  now: number,
): SqlStatement[] {
  const assignmentsSql = buildLocalWriteAssignments('?1');
  const buildParentDeletion = (
    tableName: string,
    unfinishedStatus: string,
  ): SqlStatement => ({
    sql: `UPDATE ${tableName} SET deleted = 1, ${assignmentsSql}
      WHERE id = ?2 AND deleted = 0 AND status != ?3 AND NOT EXISTS (
        SELECT 1 FROM tallies
        WHERE parent_id = ?2 AND deleted = 0 AND count > 0)`,
    params: [now, parentId, unfinishedStatus],
  });
  return [
    {
      sql: `UPDATE tallies SET count = 0, ${assignmentsSql}
        WHERE parent_id = ?2 AND date = ?3 AND deleted = 0 AND count > 0`,
      params: [now, parentId, date],
    },
    buildParentDeletion('counter_sessions', 'open'),
    buildParentDeletion('sequence_runs', 'inProgress'),
  ];
}
