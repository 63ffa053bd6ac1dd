import {
  deriveLongTermProgress,
  getExcludedCount,
  getGoalDayCount,
  isGoalCompleted,
  type DatedProgress,
  type GoalDetail,
  type GoalTotals,
  type LongTermProgress,
} from '../../model/goal/longTermProgress';
import {RECENT_DAY_COUNT} from '../../model/history/history';
import type {LongTermGoal} from '../../model/sync/longTermGoal';
import {getRecordKey} from '../../model/sync/records';
import type {Database} from '../../platform/database';
import {sortByCreation, splitIntoChunks} from '../../utils/arrays';
import {addDays, type LocalDate} from '../../utils/dates';
import {loadDhikrDays} from './dhikrTotalRepository';
import {loadLiveRecords} from './recordRepository';

/** Keeps a query below SQLite's limit of 999 parameters. */
const GOALS_PER_QUERY = 200;
const MIN_CHART_DAY_COUNT = 7;

function buildDaySumSql(conditionSql: string): string {
  return `(SELECT TOTAL(total) FROM dhikr_daily_totals
    WHERE dhikr_id = goal.dhikr_id AND ${conditionSql})`;
}

// Reads the days of the first month, and then one row a month.
const GOAL_TOTALS_SQL = `SELECT
    ${buildDaySumSql("date BETWEEN start_date AND start_month || '-31'")}
      + (SELECT TOTAL(total) FROM dhikr_monthly_totals
        WHERE dhikr_id = goal.dhikr_id AND month > start_month)
      AS sinceStartTotal,
    ${buildDaySumSql('date = start_date')} AS startDateTotal,
    ${buildDaySumSql('date = ?')} AS todayTotal
  FROM (SELECT *, SUBSTR(start_date, 1, 7) AS start_month FROM input) goal
  ORDER BY goal_index`;

async function loadProgresses(
  database: Database,
  goals: LongTermGoal[],
  today: LocalDate,
): Promise<LongTermProgress[]> {
  const progresses: LongTermProgress[] = [];
  for (const chunk of splitIntoChunks(goals, GOALS_PER_QUERY)) {
    const rowsSql = chunk.map((_, index) => `(${index}, ?, ?)`).join(', ');
    const totals = await database.query<GoalTotals>(
      `WITH input (goal_index, dhikr_id, start_date) AS (VALUES ${rowsSql})
        ${GOAL_TOTALS_SQL}`,
      [...chunk.flatMap(goal => [goal.dhikrId, goal.startDate]), today],
    );
    progresses.push(
      ...chunk.map((goal, index) =>
        deriveLongTermProgress(goal, totals[index], today),
      ),
    );
  }
  return progresses;
}

/** Returns every goal, or only `goalId`, the oldest first. */
async function loadLongTermGoals(
  database: Database,
  goalId?: string,
): Promise<LongTermGoal[]> {
  const type = 'longTermGoal';
  const records = await (goalId === undefined
    ? loadLiveRecords(database, type)
    : loadLiveRecords(database, type, 'id = ?', [
        getRecordKey({type, id: goalId}),
      ]));
  return sortByCreation(records.map(({id, data}) => ({id, ...data})));
}

/** Returns the progress of every goal, or only of `goalId`, the oldest first. */
export async function loadLongTermProgress(
  database: Database,
  today: LocalDate,
  goalId?: string,
): Promise<LongTermProgress[]> {
  const goals = await loadLongTermGoals(database, goalId);
  return loadProgresses(database, goals, today);
}

async function addCompletionDate(
  database: Database,
  progress: LongTermProgress,
): Promise<DatedProgress> {
  if (!isGoalCompleted(progress)) {
    return {...progress, completionDate: null};
  }
  const {dhikrId, startDate, total, initialCount, excludedCount} =
    progress.goal;
  const [day] = await database.query<{date: LocalDate}>(
    `SELECT date FROM (
        SELECT date, SUM(MAX(0, total - (date = ?2) * ?3))
            OVER (ORDER BY date) AS running_total
          FROM dhikr_daily_totals WHERE dhikr_id = ?1 AND date >= ?2)
      WHERE running_total >= ?4 LIMIT 1`,
    [dhikrId, startDate, excludedCount, total - initialCount],
  );
  return {...progress, completionDate: day?.date ?? startDate};
}

export async function loadDatedProgress(
  database: Database,
  today: LocalDate,
  goalId?: string,
): Promise<DatedProgress[]> {
  const progresses = await loadLongTermProgress(database, today, goalId);
  return Promise.all(
    progresses.map(progress => addCompletionDate(database, progress)),
  );
}

/** Returns null when the goal is deleted. */
export async function loadGoalDetail(
  database: Database,
  today: LocalDate,
  goalId: string,
): Promise<GoalDetail | null> {
  const [progress] = await loadDatedProgress(database, today, goalId);
  if (!progress) {
    return null;
  }
  const {goal, completionDate} = progress;
  const lastDate = completionDate ?? today;
  const firstWeekEnd = addDays(goal.startDate, MIN_CHART_DAY_COUNT - 1);
  const days = await loadDhikrDays(
    database,
    goal.dhikrId,
    lastDate > firstWeekEnd ? lastDate : firstWeekEnd,
    RECENT_DAY_COUNT,
  );
  const recentDays = days
    .filter(({date}) => date >= goal.startDate)
    .map(({date, total}) => ({
      date,
      total: date > lastDate ? 0 : getGoalDayCount(goal, date, total),
    }));
  return {...progress, recentDays};
}

/** Splits today's taps of `dhikrId` for a goal that starts today. */
export async function loadStartCounts(
  database: Database,
  today: LocalDate,
  dhikrId: string,
): Promise<{includedCount: number; excludedCount: number}> {
  const [{total}] = await loadDhikrDays(database, dhikrId, today, 1);
  const progresses = await loadLongTermProgress(database, today);
  const excludedCount = getExcludedCount(progresses, dhikrId, total);
  return {includedCount: total - excludedCount, excludedCount};
}
