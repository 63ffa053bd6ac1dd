import {
  listTimesToDisable,
  selectPreferenceChanges,
  type Backup,
} from '../../model/backup/backup';
import {listDeletedEntries} from '../../model/backup/entryRestoration';
import {
  addRecordChange,
  createRecordSummary,
  hasChanges,
  summarizeGoals,
  summarizeReminders,
  type GoalSummary,
  type ImportSummary,
  type RecordSummary,
  type SettingName,
} from '../../model/backup/importSummary';
import type {JoinSide} from '../../model/goal/goalJoin';
import {CONVERTED_RECORD_TYPES} from '../../model/sync/legacySettings';
import {getRecordKey, type SyncedRecord} from '../../model/sync/records';
import {mapLatestVersions} from '../../model/sync/recordVersions';
import type {Database} from '../../platform/database';
import {iterateChunks, splitIntoChunks} from '../../utils/arrays';
import type {CoreServices} from '../coreServices';
import {
  loadRecords,
  loadStoredVersions,
  RECORDS_PER_PAGE,
} from '../db/recordRepository';
import {planHistoryJoin} from '../sync/historyJoin';
import {addPage, loadImportPlan} from './importPlan';
import {ROWS_PER_PAGE} from './rowText';

/** Adds to `summary` the effect of merging `records` into `database`. */
async function addRecordChanges(
  summary: RecordSummary,
  database: Database,
  records: SyncedRecord[],
): Promise<void> {
  for (const page of splitIntoChunks(records, RECORDS_PER_PAGE)) {
    const storedByKey = mapLatestVersions(
      await loadStoredVersions(database, page),
    );
    for (const record of page) {
      addRecordChange(summary, record, storedByKey.get(getRecordKey(record)));
    }
  }
}

/** Compares `backup` with `database`, and writes nothing. */
export async function loadImportSummary(
  {dependencies: {clock}, readToday, settingsStore}: CoreServices,
  database: Database,
  {records, preferences}: Backup,
): Promise<ImportSummary> {
  const today = readToday();
  const settings = settingsStore.getState();
  const plan = await loadImportPlan(database, today);
  const recordSummary = createRecordSummary();
  for (const page of iterateChunks(records, ROWS_PER_PAGE)) {
    // The converted types are compared below, after their conversion.
    const mergedRecords = addPage(plan, page).filter(
      ({type}) => !CONVERTED_RECORD_TYPES.includes(type),
    );
    await addRecordChanges(recordSummary, database, mergedRecords);
  }

  const {historyJoin, restoredTallies} = plan;
  const defaultJoin = planHistoryJoin(historyJoin, clock);
  const {incomingRecords, goalConflict} = defaultJoin;
  const summarizeSide = (pickedSide: JoinSide): GoalSummary =>
    summarizeGoals(
      historyJoin.deviceHistory,
      goalConflict
        ? planHistoryJoin({...historyJoin, pickedSide}, clock)
        : defaultJoin,
      today,
    );
  const goalSummaries = {
    device: summarizeSide('device'),
    incoming: summarizeSide('incoming'),
  };

  await addRecordChanges(recordSummary, database, incomingRecords);
  const changes = {
    ...recordSummary,
    ...summarizeReminders(
      await loadRecords(database, 'reminderTime'),
      incomingRecords,
      listTimesToDisable(preferences, settings),
    ),
  };
  const preferenceNames = Object.keys(
    selectPreferenceChanges(preferences, settings.device),
  );
  changes.changedSettingNames.push(...(preferenceNames as SettingName[]));
  return {
    ...changes,
    // A conflict alone is no change: an earlier import has settled it.
    hasChanges: hasChanges(changes, goalSummaries.device),
    deletedEntries: listDeletedEntries(restoredTallies, records),
    goalConflict,
    goalSummaries,
  };
}
