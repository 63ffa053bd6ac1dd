import type {DayEntry} from '../../model/history/dayEntries';
import {COUNTING_RECORD_TYPES} from '../../model/sync/records';
import type {CoreServices} from '../coreServices';
import {
  buildEntryDeletion,
  buildManualEntryWrite,
  type ManualEntry,
} from '../db/entryStatements';

export function addManualEntry(
  {dependencies: {clock}, deviceId, readToday, saveEdit}: CoreServices,
  entry: Omit<ManualEntry, 'deviceId'>,
): Promise<void> {
  return saveEdit(COUNTING_RECORD_TYPES, () =>
    buildManualEntryWrite({...entry, deviceId}, readToday(), clock),
  );
}

/** Deletes the tallies that were shown, and none that a pull has added since. */
export function deleteEntry(
  {databaseQueue, dependencies: {clock}, saveEdit}: CoreServices,
  {tallyIds}: Pick<DayEntry, 'tallyIds'>,
): Promise<void> {
  return saveEdit(COUNTING_RECORD_TYPES, () => {
    databaseQueue.closeSegment();
    return buildEntryDeletion(tallyIds, clock.now());
  });
}
