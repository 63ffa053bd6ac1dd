import type {
  DayRecords,
  DayRun,
  StepTotal,
} from '../../model/history/dayEntries';
import type {Database} from '../../platform/database';
import type {LocalDate} from '../../utils/dates';
import {loadConsecutiveDays} from './dailyTotalRepository';
import {RUN_COLUMNS_SQL} from './recordTables';

type StepRow = Omit<StepTotal, 'tallyIds'> & {tallyIds: string};
type RunRow = Omit<DayRun, 'skippedStepNumbers'> & {
  skippedStepNumbers: string | null;
};

/** Includes the tallies whose session or run is absent or deleted. */
export async function loadDayRecords(
  database: Database,
  date: LocalDate,
): Promise<DayRecords> {
  const [day] = await loadConsecutiveDays(database, date, date);
  const stepRows = await database.query<StepRow>(
    `SELECT parent_id AS parentId, step_index AS stepIndex,
        tally.dhikr_id AS dhikrId, label, SUM(count) AS count,
        GROUP_CONCAT(tally.id) AS tallyIds, MAX(last_tap_at) AS lastTapAt,
        CASE WHEN is_manual THEN 'manual' ELSE status END AS sessionState
      FROM tallies tally
      LEFT JOIN counter_sessions session ON session.id = parent_id
      WHERE date = ? AND tally.count > 0
      GROUP BY parent_id, step_index
      ORDER BY MAX(last_tap_at), MIN(tally.rowid)`,
    [date],
  );
  // A tombstone has only its id, which starts with the run's.
  const runRows = await database.query<RunRow>(
    `SELECT id, ${RUN_COLUMNS_SQL},
        (SELECT MAX(last_tap_at) FROM tallies
          WHERE parent_id = run.id) AS lastTapAt,
        (SELECT COUNT(*) FROM tallies
          WHERE id BETWEEN run.id || ':' AND run.id || ';'
            AND (deleted = 1 OR date != ?1)) AS omittedTallyCount,
        (SELECT GROUP_CONCAT(step_index) FROM step_marks
          WHERE run_id = run.id AND credited_count = 0) AS skippedStepNumbers
      FROM sequence_runs run
      WHERE deleted = 0 AND id IN (SELECT parent_id FROM tallies WHERE date = ?1)`,
    [date],
  );
  const stepTotals = stepRows.map(row => ({
    ...row,
    tallyIds: row.tallyIds.split(','),
  }));
  const runs = runRows.map(row => ({
    ...row,
    skippedStepNumbers: row.skippedStepNumbers?.split(',').map(Number) ?? [],
  }));
  return {...day, stepTotals, runs};
}

/** Returns the labels of the sessions that are open or have counts, newest first. */
export async function loadLabels(database: Database): Promise<string[]> {
  const rows = await database.query<{label: string}>(
    `SELECT label FROM counter_sessions WHERE label IS NOT NULL
        AND (status = 'open'
          OR (SELECT total FROM parent_totals WHERE parent_id = id) > 0)
      GROUP BY label ORDER BY MAX(started_at) DESC`,
  );
  return rows.map(row => row.label);
}
