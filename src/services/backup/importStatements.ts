import type {ImportChoices} from '../../model/backup/backup';
import {listRelatedRecords} from '../../model/backup/entryRestoration';
import type {SyncedRecord} from '../../model/sync/records';
import type {Clock} from '../../platform/clock';
import type {Database, SqlStatement} from '../../platform/database';
import {iterateChunks} from '../../utils/arrays';
import type {LocalDate} from '../../utils/dates';
import {loadRecords} from '../db/recordRepository';
import {buildLocalWrite, buildMerge} from '../db/recordStatements';
import {buildImportMark} from '../db/syncStatements';
import {planHistoryJoin} from '../sync/historyJoin';
import {addPage, loadImportPlan} from './importPlan';
import {ROWS_PER_PAGE} from './rowText';

/** Format 1 deleted an entry's finished session or run along with it. */
async function loadDeletedParentIds(database: Database): Promise<Set<string>> {
  const tombstones = [
    ...(await loadRecords(database, 'counterSession', 'deleted = 1')),
    ...(await loadRecords(database, 'sequenceRun', 'deleted = 1')),
  ];
  return new Set(tombstones.map(({id}) => id));
}

function buildMarkedMerge(
  records: SyncedRecord[],
  now: number,
): SqlStatement[] {
  return [
    ...buildMerge(records, 'backup', now),
    ...buildImportMark(records, now),
  ];
}

/**
 * Returns the transaction that merges a backup's `records` into `database`. Its
 * statements are built one page at a time, as they run.
 */
export async function buildImport(
  database: Database,
  records: Iterable<SyncedRecord>,
  {
    shouldRestoreEntries,
    pickedSide,
    today,
    clock,
  }: ImportChoices & {today: LocalDate; clock: Clock},
): Promise<Iterable<SqlStatement>> {
  const now = clock.now();
  const plan = await loadImportPlan(database, today);
  const deletedParentIds = await loadDeletedParentIds(database);

  function* generateStatements(): Generator<SqlStatement> {
    for (const page of iterateChunks(records, ROWS_PER_PAGE)) {
      yield* buildMarkedMerge(addPage(plan, page), now);
    }
    const addedTallies = shouldRestoreEntries ? plan.restoredTallies : [];
    yield* buildMarkedMerge(addedTallies, now);
    yield* listRelatedRecords(addedTallies, records)
      .filter(({id}) => deletedParentIds.has(id))
      .map(parent => buildLocalWrite({...parent, updatedAt: now}));
    const join = planHistoryJoin({...plan.historyJoin, pickedSide}, clock);
    yield* join.statements;
    yield* buildImportMark(join.incomingRecords, now);
  }
  return generateStatements();
}
