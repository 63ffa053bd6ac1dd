import {
  EMPTY_RECORDS,
  type CountingRecords,
  type StepMark,
} from '../../model/counter/countingChanges';
import type {SequenceRun, Tally} from '../../model/sync/records';
import type {Database} from '../../platform/database';
import {addDays, type LocalDate} from '../../utils/dates';
import {LATEST_TALLY_ORDER_SQL} from './countingStatements';
import {listDataColumns} from './recordTables';

const CURRENT_RUN_IDS_SQL = `(
  SELECT id FROM sequence_runs WHERE status = 'inProgress' AND device_id = ?1
  UNION
  SELECT run.id FROM tallies JOIN sequence_runs run ON run.id = parent_id
    WHERE date BETWEEN ?2 AND ?3)`;

/**
 * Loads the unfinished runs of `deviceId`, and the runs counted on the dates
 * that the Fajr-to-Fajr day can overlap, whatever hour the day starts at.
 */
export async function loadCurrentRunRecords(
  database: Database,
  deviceId: string,
  today: LocalDate,
): Promise<CountingRecords> {
  const params = [deviceId, addDays(today, -2), addDays(today, 1)];
  const runs = await database.query<SequenceRun>(
    `SELECT id, ${listDataColumns('sequenceRun')} FROM sequence_runs
      WHERE deleted = 0 AND id IN ${CURRENT_RUN_IDS_SQL}`,
    params,
  );
  const tallies = await database.query<Tally>(
    `SELECT ${listDataColumns('tally')} FROM tallies
      WHERE parent_id IN ${CURRENT_RUN_IDS_SQL}
      ${LATEST_TALLY_ORDER_SQL}`,
    params,
  );
  const stepMarks = await database.query<StepMark>(
    `SELECT run_id AS runId, step_index AS stepIndex,
        credited_count AS creditedCount, marked_at AS markedAt
      FROM step_marks WHERE run_id IN ${CURRENT_RUN_IDS_SQL}`,
    params,
  );
  return {...EMPTY_RECORDS, runs, tallies: tallies.reverse(), stepMarks};
}
