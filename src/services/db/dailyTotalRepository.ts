import type {DailyTotal, Progress} from '../../model/goal/progress';
import type {Database} from '../../platform/database';
import {addDays, countDaysBetween, type LocalDate} from '../../utils/dates';
import {buildDayGoalSql} from './goalRepository';
import {loadLatestTap} from './latestTapRepository';

/** The dates after today that a pending notice can belong to. */
const LATER_DAY_COUNT = 31;

/** Subquery of the days that have counts, as `date`, `total` and `goal`. */
export const COUNTED_DAYS_SQL = `(
  SELECT date, total,
    ${buildDayGoalSql('date')} AS goal
  FROM daily_totals WHERE total > 0)`;

/** Returns the days with counts from `startDate` to `endDate`, ascending. */
export function loadDailyTotals(
  database: Database,
  startDate: LocalDate,
  endDate: LocalDate,
): Promise<DailyTotal[]> {
  return database.query<DailyTotal>(
    `SELECT date, total, goal FROM ${COUNTED_DAYS_SQL}
      WHERE date BETWEEN ?1 AND ?2 ORDER BY date`,
    [startDate, endDate],
  );
}

/** Returns every day from `startDate` to `endDate`, also those without counts. */
export function loadConsecutiveDays(
  database: Database,
  startDate: LocalDate,
  endDate: LocalDate,
): Promise<DailyTotal[]> {
  return database.query<DailyTotal>(
    `WITH RECURSIVE calendar (day) AS (
        SELECT ?1
        UNION ALL
        SELECT date(day, '+1 day') FROM calendar WHERE day < ?2)
      SELECT day AS date, COALESCE(total, 0) AS total,
        ${buildDayGoalSql('day')} AS goal
      FROM calendar LEFT JOIN daily_totals ON daily_totals.date = day
      ORDER BY day`,
    [startDate, endDate],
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
        SELECT ?1
        UNION ALL
        SELECT date(visited_date, '-1 day')
          FROM visited JOIN ${COUNTED_DAYS_SQL} ON date = visited_date
          WHERE total >= goal)
      SELECT MIN(visited_date) AS firstMissedDate FROM visited`,
    [yesterday],
  );
  return countDaysBetween(firstMissedDate, yesterday);
}

/** Returns the days after `today` that have counts or a goal change. */
function loadLaterDays(
  database: Database,
  today: LocalDate,
): Promise<DailyTotal[]> {
  return database.query<DailyTotal>(
    `SELECT day AS date, COALESCE(total, 0) AS total,
        ${buildDayGoalSql('day')} AS goal
      FROM (
        SELECT date AS day FROM daily_totals
          WHERE date BETWEEN ?1 AND ?2 AND total > 0
        UNION
        SELECT id FROM day_goals WHERE id BETWEEN ?1 AND ?2 AND deleted = 0)
      LEFT JOIN daily_totals ON daily_totals.date = day
      ORDER BY day`,
    [addDays(today, 1), addDays(today, LATER_DAY_COUNT)],
  );
}

export async function loadProgress(
  database: Database,
  today: LocalDate,
  now: number,
): Promise<Progress> {
  const [day] = await loadConsecutiveDays(database, today, today);
  const latestTap = await loadLatestTap(database, {
    now,
    includesUndoneTaps: true,
  });
  return {
    ...day,
    previousStreak: await loadPreviousStreak(database, today),
    lastActiveAt: latestTap?.tappedAt ?? null,
    laterDays: await loadLaterDays(database, today),
  };
}
