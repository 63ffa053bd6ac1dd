import type {DailyTotal, Progress} from '../../model/goal/progress';
import type {Database} from '../../platform/database';
import {addDays, countDaysBetween, type LocalDate} from '../../utils/dates';
import {buildDayGoalSql, CURRENT_GOAL_SQL} from './dayGoalStatements';

/**
 * Subquery of the days that have counts, as `date`, `total` and `goal`. The
 * enclosing query binds today's date as parameter `?1`.
 */
export const COUNTED_DAYS_SQL = `(
  SELECT date, total,
    ${buildDayGoalSql('date')} AS goal
  FROM daily_totals WHERE total > 0)`;

/** Returns the days with counts from `startDate` to `endDate`, ascending. */
export function loadDailyTotals(
  database: Database,
  today: LocalDate,
  startDate: LocalDate,
  endDate: LocalDate,
): Promise<DailyTotal[]> {
  return database.query<DailyTotal>(
    `SELECT date, total, goal FROM ${COUNTED_DAYS_SQL}
      WHERE date BETWEEN ?2 AND ?3 ORDER BY date`,
    [today, startDate, endDate],
  );
}

/** Returns every day from `startDate` to `endDate`, also those without counts. */
export function loadConsecutiveDays(
  database: Database,
  today: LocalDate,
  startDate: LocalDate,
  endDate: LocalDate,
): Promise<DailyTotal[]> {
  return database.query<DailyTotal>(
    `WITH RECURSIVE calendar (day) AS (
        SELECT ?2
        UNION ALL
        SELECT date(day, '+1 day') FROM calendar WHERE day < ?3)
      SELECT day AS date, COALESCE(total, 0) AS total,
        ${buildDayGoalSql('day')} AS goal
      FROM calendar LEFT JOIN daily_totals ON daily_totals.date = day
      ORDER BY day`,
    [today, startDate, endDate],
  );
}

/** Walks back from yesterday, so it reads only the days of the streak. */
async function loadPreviousStreak(
  database: Database,
  today: LocalDate,
): Promise<number> {
  const yesterday = addDays(today, -1);
  const [{firstMissedDate}] = await database.query<{firstMissedDate: string}>(
    `WITH RECURSIVE visited (visited_date) AS (
        SELECT ?2
        UNION ALL
        SELECT date(visited_date, '-1 day')
          FROM visited JOIN ${COUNTED_DAYS_SQL} ON date = visited_date
          WHERE total >= goal)
      SELECT MIN(visited_date) AS firstMissedDate FROM visited`,
    [today, yesterday],
  );
  return countDaysBetween(firstMissedDate, yesterday);
}

export async function loadProgress(
  database: Database,
  today: LocalDate,
): Promise<Progress> {
  const [row] = await database.query<Omit<Progress, 'date' | 'previousStreak'>>(
    `SELECT
      COALESCE((SELECT total FROM daily_totals WHERE date = ?), 0) AS total,
      ${CURRENT_GOAL_SQL} AS goal,
      (SELECT MAX(last_tap_at) FROM tallies) AS lastActiveAt`,
    [today],
  );
  const previousStreak = await loadPreviousStreak(database, today);
  return {...row, date: today, previousStreak};
}
