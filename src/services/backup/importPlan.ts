import {
  planRestoration,
  type RestorationPlan,
} from '../../model/backup/entryRestoration';
import {addTotals} from '../../model/goal/goalHistory';
import {CONVERTED_RECORD_TYPES} from '../../model/sync/legacySettings';
import type {SyncedRecord} from '../../model/sync/records';
import type {Database} from '../../platform/database';
import type {LocalDate} from '../../utils/dates';
import {loadGoalHistory} from '../db/goalRepository';
import {loadRecords} from '../db/recordRepository';
import type {HistoryJoin} from '../sync/historyJoin';

interface ImportPlan extends RestorationPlan {
  historyJoin: HistoryJoin;
}

/** Loads what both the preview and the import of `records` derive from. */
export async function loadImportPlan(
  database: Database,
  records: SyncedRecord[],
  today: LocalDate,
): Promise<ImportPlan> {
  const storedTallies = await loadRecords(
    database,
    'tally',
    'deleted = 1 OR count = 0 OR restore_index > 0',
  );
  return {
    ...planRestoration(records, storedTallies),
    historyJoin: {
      deviceHistory: await loadGoalHistory(database),
      records: records.filter(({type}) =>
        CONVERTED_RECORD_TYPES.includes(type),
      ),
      totals: addTotals(new Map(), records),
      today,
    },
  };
}
