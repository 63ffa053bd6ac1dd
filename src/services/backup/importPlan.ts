import {
  createRestorationPlanner,
  type RestorationPlan,
} from '../../model/backup/entryRestoration';
import {addTotals} from '../../model/goal/goalHistory';
import {CONVERTED_RECORD_TYPES} from '../../model/sync/legacySettings';
import type {LiveRecord, SyncedRecord} from '../../model/sync/records';
import type {Database} from '../../platform/database';
import type {LocalDate} from '../../utils/dates';
import {loadGoalHistory} from '../db/goalRepository';
import {loadRecords} from '../db/recordRepository';
import type {HistoryJoin} from '../sync/historyJoin';

/** What both the preview and the import derive from the pages added so far. */
export interface ImportPlan {
  historyJoin: HistoryJoin;
  restoredTallies: LiveRecord<'tally'>[];
  planRestoration(page: readonly SyncedRecord[]): RestorationPlan;
}

/** Loads the device's side of a plan that has no pages yet. */
export async function loadImportPlan(
  database: Database,
  today: LocalDate,
): Promise<ImportPlan> {
  const storedTallies = await loadRecords(
    database,
    'tally',
    'deleted = 1 OR count = 0 OR restore_index > 0',
  );
  return {
    historyJoin: {
      deviceHistory: await loadGoalHistory(database),
      records: [],
      totals: new Map(),
      today,
    },
    restoredTallies: [],
    planRestoration: createRestorationPlanner(storedTallies),
  };
}

/** Adds a `page` of a backup's records to the plan, and returns those to merge. */
export function addPage(
  {historyJoin, restoredTallies, planRestoration}: ImportPlan,
  page: readonly SyncedRecord[],
): SyncedRecord[] {
  const restoration = planRestoration(page);
  restoredTallies.push(...restoration.restoredTallies);
  addTotals(historyJoin.totals, page);
  historyJoin.records.push(
    ...page.filter(({type}) => CONVERTED_RECORD_TYPES.includes(type)),
  );
  return restoration.mergedRecords;
}
