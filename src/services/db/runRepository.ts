import {
  EMPTY_RECORDS,
  type CountingRecords,
  type StepMark,
} from '../../model/counter/countingChanges';
import type {RunTime} from '../../model/routine/runs';
import {
  getEarliestRunTime,
  getScheduleDate,
} from '../../model/schedule/periods';
import type {SequenceRun, Tally} from '../../model/sync/records';
import type {Database, SqlValue} from '../../platform/database';
import {addDays, type LocalDate} from '../../utils/dates';
import {LATEST_TALLY_ORDER_SQL} from './countingStatements';
import {RUN_COLUMNS_SQL, TALLY_COLUMNS_SQL} from './recordTables';

const UNFINISHED_RUN_IDS_SQL = `SELECT id FROM sequence_runs
  WHERE status = 'inProgress' AND device_id = ?1`;

async function loadRunRecords(
  database: Database,
  runIdsSql: string,
  params: SqlValue[],
): Promise<CountingRecords> {
  const runs = await database.query<SequenceRun>(
    `SELECT id, ${RUN_COLUMNS_SQL} FROM sequence_runs
      WHERE deleted = 0 AND id IN (${runIdsSql})`,
    params,
  );
  if (runs.length === 0) {
    return EMPTY_RECORDS;
  }
  const tallies = await database.query<Tally>(
    `SELECT ${TALLY_COLUMNS_SQL} FROM tallies WHERE parent_id IN (${runIdsSql})
      ${LATEST_TALLY_ORDER_SQL}`,
    params,
  );
  const stepMarks = await database.query<StepMark>(
    `SELECT run_id AS runId, step_index AS stepIndex,
        credited_count AS creditedCount, marked_at AS markedAt
      FROM step_marks WHERE run_id IN (${runIdsSql})`,
    params,
  );
  return {...EMPTY_RECORDS, runs, tallies: tallies.reverse(), stepMarks};
}

export function loadUnfinishedRunRecords(
  database: Database,
  deviceId: string,
): Promise<CountingRecords> {
  return loadRunRecords(database, UNFINISHED_RUN_IDS_SQL, [deviceId]);
}

/**
 * Loads the unfinished runs of `deviceId`, and the runs counted on the dates
 * that the Fajr-to-Fajr day can overlap, whatever hour the day starts at. With
 * `time`, it leaves out the counted runs of earlier schedule dates.
 */
export function loadCurrentRunRecords(
  database: Database,
  deviceId: string,
  today: LocalDate,
  time?: RunTime,
): Promise<CountingRecords> {
  return loadRunRecords(
    database,
    `${UNFINISHED_RUN_IDS_SQL}
      UNION
      SELECT run.id FROM tallies JOIN sequence_runs run ON run.id = parent_id
        WHERE date BETWEEN ?2 AND ?3
          AND COALESCE(schedule_date >= ?4, started_at >= ?5)`,
    [
      deviceId,
      addDays(today, -2),
      addDays(today, 1),
      time ? getScheduleDate(time.schedule, time.now) : '',
      time ? getEarliestRunTime(time.schedule, time.now) : 0,
    ],
  );
}
