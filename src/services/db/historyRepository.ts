import {FREE_DHIKR_KEY, type CounterKey} from '../../model/counter/counter';
import {
  getLongestStreak,
  RECENT_DAY_COUNT,
  type DaySummary,
  type HistoryOverview,
} from '../../model/history/history';
import {AFTER_PRAYER_ROUTINE_IDS} from '../../model/routine/routines';
import type {Database} from '../../platform/database';
import {addDays, type LocalDate} from '../../utils/dates';
import {getMonthStart} from '../../utils/months';
import {COUNTED_DAYS_SQL, loadConsecutiveDays} from './dailyTotalRepository';

export const DAY_PAGE_SIZE = 20;

/** Sorts after any YYYY-MM-DD text. */
const AFTER_EVERY_DATE = 'z';

const GOAL_DAYS_SQL = `${COUNTED_DAYS_SQL} WHERE date <= ?1 AND total >= goal`;

// One text value loads much faster than a row per day or a window function.
async function loadBestStreak(
  database: Database,
  today: LocalDate,
): Promise<number> {
  const [{dayNumbers}] = await database.query<{dayNumbers: string | null}>(
    `SELECT GROUP_CONCAT(CAST(julianday(date) AS INTEGER)) AS dayNumbers
      FROM ${GOAL_DAYS_SQL}`,
    [today],
  );
  return getLongestStreak(dayNumbers?.split(',').map(Number) ?? []);
}

/** The unnamed counter has the part of the general total ('') that has no label. */
async function loadMostUsedKey(database: Database): Promise<CounterKey> {
  const [key] = await database.query<CounterKey>(
    `WITH named AS (SELECT label, SUM(total) AS total FROM counter_sessions
        CROSS JOIN parent_totals ON parent_id = id
        WHERE label IS NOT NULL GROUP BY label)
      SELECT dhikrId, label FROM (
        SELECT NULLIF(dhikr_id, '') AS dhikrId, NULL AS label,
          total - (dhikr_id = '') * (SELECT TOTAL(total) FROM named) AS total
          FROM dhikr_totals
        UNION ALL SELECT NULL, label, total FROM named)
      WHERE total > 0
      ORDER BY total DESC, dhikrId IS NULL, dhikrId, label LIMIT 1`,
  );
  return key ?? FREE_DHIKR_KEY;
}

/** Reads the caches, not the tallies. Returns null before the first count. */
export async function loadHistoryOverview(
  database: Database,
  today: LocalDate,
): Promise<HistoryOverview | null> {
  const [insights] = await database.query<
    Omit<HistoryOverview, 'recentDays' | 'bestStreak' | 'mostUsedKey'>
  >(
    `SELECT date AS firstDate,
        (SELECT COUNT(*) FROM ${GOAL_DAYS_SQL} AND date >= ?2) AS monthGoalDayCount
      FROM daily_totals WHERE total > 0 ORDER BY date LIMIT 1`,
    [today, getMonthStart(today)],
  );
  if (!insights) {
    return null;
  }
  const startDate = addDays(today, 1 - RECENT_DAY_COUNT);
  const recentDays = await loadConsecutiveDays(database, startDate, today);
  return {
    ...insights,
    recentDays,
    mostUsedKey: await loadMostUsedKey(database),
    bestStreak: await loadBestStreak(database, today),
  };
}

const AFTER_PRAYER_IDS_SQL = `('${AFTER_PRAYER_ROUTINE_IDS.join("', '")}')`;

/**
 * Returns up to `limit` days with counts, descending from before `nextDate`, or
 * from the latest. Travel or a wrong clock can have put that one after today.
 */
export function loadDaySummaries(
  database: Database,
  nextDate: LocalDate | null,
  limit = DAY_PAGE_SIZE,
): Promise<DaySummary[]> {
  return database.query<DaySummary>(
    `SELECT day.date AS date, total, goal,
        COUNT(DISTINCT CASE WHEN routine_id IN ${AFTER_PRAYER_IDS_SQL}
          THEN run.id END) AS afterPrayerRunCount,
        COUNT(DISTINCT CASE WHEN routine_id NOT IN ${AFTER_PRAYER_IDS_SQL}
          THEN run.id END) AS otherRunCount,
        COUNT(DISTINCT CASE WHEN run.id IS NULL
          THEN COALESCE(tally.dhikr_id, ':' || label, '') END) AS counterCount
      FROM (SELECT date, total, goal FROM ${COUNTED_DAYS_SQL}
        WHERE date < ? ORDER BY date DESC LIMIT ?) day
      CROSS JOIN tallies tally ON tally.date = day.date
      LEFT JOIN sequence_runs run ON run.id = tally.parent_id
      LEFT JOIN counter_sessions session ON session.id = tally.parent_id
      WHERE tally.count > 0
      GROUP BY day.date ORDER BY day.date DESC`,
    [nextDate ?? AFTER_EVERY_DATE, limit],
  );
}
