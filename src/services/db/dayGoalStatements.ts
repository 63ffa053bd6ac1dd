import {DEFAULT_DAILY_GOAL} from '../../model/settings/settings';
import type {SqlStatement} from '../../platform/database';
import type {LocalDate} from '../../utils/dates';
import {buildLocalWriteAssignments} from './recordStatements';

/** SQL expression of the `dailyGoal` setting, which is today's goal. */
export const CURRENT_GOAL_SQL = `COALESCE(
  (SELECT CAST(value AS INTEGER) FROM settings
    WHERE id = 'dailyGoal' AND deleted = 0),
  ${DEFAULT_DAILY_GOAL})`;

/**
 * SQL expression of the goal of the day `dateSql`. Today, which the query binds
 * as `?1`, has the setting. Another day has its own goal, else the nearest
 * earlier one, else the setting.
 */
export function buildDayGoalSql(dateSql: string): string {
  return `CASE WHEN ${dateSql} = ?1 THEN ${CURRENT_GOAL_SQL} ELSE COALESCE(
    (SELECT goal FROM day_goals WHERE id <= ${dateSql} AND deleted = 0
      ORDER BY id DESC LIMIT 1),
    ${CURRENT_GOAL_SQL}) END`;
}

const TODAY_GOAL_WRITE_SQL = `
  INSERT INTO day_goals (id, goal, updated_at)
    SELECT date, ${CURRENT_GOAL_SQL}, ? FROM daily_totals
    WHERE date = ? AND total > 0
  ON CONFLICT (id) DO UPDATE SET goal = excluded.goal, deleted = 0,
    ${buildLocalWriteAssignments('excluded.updated_at')}
  WHERE goal != excluded.goal OR deleted = 1`;

/** Stores the setting as the goal of `today`, if it has counts and differs. */
export function buildTodayGoalWrite(
  today: LocalDate,
  now: number,
): SqlStatement {
  return {sql: TODAY_GOAL_WRITE_SQL, params: [now, today]};
}
