import {
  DEFAULT_DAILY_GOAL,
  type GoalHistory,
  type ValuesByDate,
} from '../../model/goal/goalHistory';
import type {Database} from '../../platform/database';
import type {LocalDate} from '../../utils/dates';
import {loadLiveRecords} from './recordRepository';

/** SQL expression of the goal of the day `dateSql`: the latest change by then. */
export function buildDayGoalSql(dateSql: string): string {
  return `COALESCE(
    (SELECT goal FROM day_goals WHERE id <= ${dateSql} AND deleted = 0
      ORDER BY id DESC LIMIT 1),
    ${DEFAULT_DAILY_GOAL})`;
}

export async function loadCurrentGoal(
  database: Database,
  today: LocalDate,
): Promise<{dailyGoal: number; hasChosenGoal: boolean}> {
  const [row] = await database.query<{goal: number; choice: string | null}>(
    `SELECT ${buildDayGoalSql('?')} AS goal,
      (SELECT id FROM day_goals WHERE is_chosen = 1 ORDER BY id DESC) AS choice`,
    [today],
  );
  return {dailyGoal: row.goal, hasChosenGoal: row.choice !== null};
}

async function loadHistory(
  database: Database,
  totalsSql: string,
): Promise<GoalHistory> {
  const rows = await database.query<{date: LocalDate; total: number}>(
    totalsSql,
  );
  const totals: ValuesByDate = new Map(rows.map(row => [row.date, row.total]));
  return {totals, changes: await loadLiveRecords(database, 'dayGoal')};
}

export function loadGoalHistory(database: Database): Promise<GoalHistory> {
  return loadHistory(
    database,
    'SELECT date, total FROM daily_totals WHERE total > 0',
  );
}

/** Leaves out the counts that the device has pulled from a joined account. */
export function loadUnsentGoalHistory(
  database: Database,
): Promise<GoalHistory> {
  return loadHistory(
    database,
    `SELECT date, SUM(count) AS total FROM tallies
      WHERE sync_status != 'synced' AND count > 0 GROUP BY date`,
  );
}
