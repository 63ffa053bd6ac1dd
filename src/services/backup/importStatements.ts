import type {ImportChoices} from '../../model/backup/backup';
import type {SyncedRecord} from '../../model/sync/records';
import type {Clock} from '../../platform/clock';
import type {Database, SqlStatement} from '../../platform/database';
import {splitIntoChunks} from '../../utils/arrays';
import type {LocalDate} from '../../utils/dates';
import {loadRecords, RECORDS_PER_PAGE} from '../db/recordRepository';
import {buildLocalWrite, buildMerge} from '../db/recordStatements';
import {buildImportMark} from '../db/syncStatements';
import {planHistoryJoin} from '../sync/historyJoin';
import {loadImportPlan} from './importPlan';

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
  const {mergedRecords, restoredTallies, historyJoin} = await loadImportPlan(
    database,
    records,
    today,
  );
  const addedTallies = shouldRestoreEntries ? restoredTallies : [];
  const importedRecords = [...mergedRecords, ...addedTallies];
  const parentIds = new Set(addedTallies.map(({data}) => data.parentId));
  const {statements, incomingRecords} = planHistoryJoin(
    {...historyJoin, pickedSide},
    clock,
  );
  return [
    // By page, so that few intermediate rows are in memory at a time.
    ...splitIntoChunks(importedRecords, RECORDS_PER_PAGE).flatMap(page => [
      ...buildMerge(page, 'device', now),
      ...buildImportMark(page, now),
    ]),
    ...(await buildParentRestoration(database, records, parentIds, now)),
    ...statements,
    ...buildImportMark(incomingRecords, now),
  ];
}
