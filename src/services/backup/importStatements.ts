import {planRestoration} from '../../model/backup/entryRestoration';
import {addTotals} from '../../model/goal/goalHistory';
import type {JoinSide} from '../../model/goal/goalJoin';
import {CONVERTED_RECORD_TYPES} from '../../model/sync/legacySettings';
import type {SyncedRecord} from '../../model/sync/records';
import type {Clock} from '../../platform/clock';
import type {Database, SqlStatement} from '../../platform/database';
import type {LocalDate} from '../../utils/dates';
import {loadGoalHistory} from '../db/goalRepository';
import {loadRecords} from '../db/recordRepository';
import {buildLocalWrite, buildMerge} from '../db/recordStatements';
import {buildImportMark} from '../db/syncStatements';
import {planHistoryJoin} from '../sync/historyJoin';

export interface ImportChoices {
  /** Whether the entries that were deleted after the export return. */
  shouldRestoreEntries?: boolean;
  /** Whose goal applies from today, when both sides chose one. */
  pickedSide?: JoinSide;
}

/** Format 1 deleted an entry's finished session or run along with it. */
async function buildParentRestoration(
  database: Database,
  records: SyncedRecord[],
  parentIds: Set<string>,
  now: number,
): Promise<SqlStatement[]> {
  const tombstones = [
    ...(await loadRecords(database, 'counterSession', 'deleted = 1')),
    ...(await loadRecords(database, 'sequenceRun', 'deleted = 1')),
  ];
  const deletedIds = new Set(tombstones.map(({id}) => id));
  return records
    .filter(({id}) => parentIds.has(id) && deletedIds.has(id))
    .map(parent => buildLocalWrite({...parent, updatedAt: now}));
}

/** Returns the transaction that merges a backup's `records` into `database`. */
export async function buildImport(
  database: Database,
  records: SyncedRecord[],
  {
    shouldRestoreEntries,
    pickedSide,
    today,
    clock,
  }: ImportChoices & {today: LocalDate; clock: Clock},
): Promise<SqlStatement[]> {
  const now = clock.now();
  const {mergedRecords, restoredTallies} = planRestoration(
    records,
    await loadRecords(
      database,
      'tally',
      'deleted = 1 OR count = 0 OR restore_index > 0',
    ),
  );
  const addedTallies = shouldRestoreEntries ? restoredTallies : [];
  const importedRecords = [...mergedRecords, ...addedTallies];
  const parentIds = new Set(addedTallies.map(({data}) => data.parentId));
  const {statements} = planHistoryJoin(
    {
      deviceHistory: await loadGoalHistory(database),
      records: records.filter(({type}) =>
        CONVERTED_RECORD_TYPES.includes(type),
      ),
      totals: addTotals(new Map(), records),
      today,
      pickedSide,
    },
    clock,
  );
  return [
    ...buildMerge(importedRecords, 'device', now),
    ...buildImportMark(importedRecords, now),
    ...(await buildParentRestoration(database, records, parentIds, now)),
    ...statements,
  ];
}
