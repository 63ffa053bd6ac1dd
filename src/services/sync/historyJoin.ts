import type {GoalHistory, ValuesByDate} from '../../model/goal/goalHistory';
import {
  findGoalConflict,
  planGoalJoin,
  type GoalConflict,
  type JoinSide,
} from '../../model/goal/goalJoin';
import {
  CONVERTED_RECORD_TYPES,
  convertLegacySettings,
  isLegacySetting,
} from '../../model/sync/legacySettings';
import {filterLiveRecords, type SyncedRecord} from '../../model/sync/records';
import {mapLatestVersions} from '../../model/sync/recordVersions';
import type {Clock} from '../../platform/clock';
import type {Database, SqlStatement} from '../../platform/database';
import type {LocalDate} from '../../utils/dates';
import {loadGoalHistory} from '../db/goalRepository';
import {loadLiveRecords, loadRecords} from '../db/recordRepository';
import {buildLocalWrite, buildMerge} from '../db/recordStatements';

export interface HistoryJoin {
  deviceHistory: GoalHistory;
  /** The other side's goals, settings and reminder times. */
  records: SyncedRecord[];
  totals: ValuesByDate;
  today: LocalDate;
  pickedSide?: JoinSide;
}

interface HistoryJoinPlan {
  statements: SqlStatement[];
  goalConflict: GoalConflict | null;
  /** `records` with the settings of format 1 converted. */
  incomingRecords: SyncedRecord[];
  /** What `statements` write after the merge of `incomingRecords`. */
  goalChanges: SyncedRecord[];
}

/** Returns what follows the merge of `records`, at a first sign-in or an import. */
export function planHistoryJoin(
  {deviceHistory, records, totals, today, pickedSide}: HistoryJoin,
  clock: Clock,
): HistoryJoinPlan {
  const now = clock.now();
  const converted = convertLegacySettings({
    records,
    totals,
    today,
    timeZone: clock,
  });
  const latestRecords = [
    ...mapLatestVersions([...records, ...converted]).values(),
  ];
  const histories = {
    device: deviceHistory,
    incoming: {totals, changes: filterLiveRecords(latestRecords, 'dayGoal')},
  };
  const goalChanges = planGoalJoin(histories, {today, now, pickedSide});
  return {
    incomingRecords: latestRecords,
    goalChanges,
    goalConflict: findGoalConflict(histories, today),
    statements: [
      ...buildMerge(converted, 'device', now),
      ...goalChanges.map(buildLocalWrite),
    ],
  };
}

/**
 * Converts the settings of format 1 that a migration or a pull has stored.
 * Returns false if there were none.
 */
export async function convertStoredSettings(
  database: Database,
  today: LocalDate,
  clock: Clock,
): Promise<boolean> {
  if (!(await loadLiveRecords(database, 'setting')).some(isLegacySetting)) {
    return false;
  }
  const recordLists = await Promise.all(
    CONVERTED_RECORD_TYPES.map(type => loadRecords(database, type)),
  );
  const {totals} = await loadGoalHistory(database);
  const records = recordLists.flat();
  const converted = convertLegacySettings({
    records,
    totals,
    today,
    timeZone: clock,
  });
  // Dated like their settings, so that a later deletion removes them too.
  await database.executeBatch(
    converted.flatMap(record =>
      buildMerge([record], 'device', Math.min(record.updatedAt, clock.now())),
    ),
  );
  return true;
}
