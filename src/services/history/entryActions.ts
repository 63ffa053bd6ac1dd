import {COUNTING_RECORD_TYPES} from '../../model/sync/records';
import type {LocalDate} from '../../utils/dates';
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

/** Deletes what the session or run `parentId` holds on `date`. */
export function deleteEntry(
  {databaseQueue, dependencies: {clock}, saveEdit}: CoreServices,
  {parentId, date}: {parentId: string; date: LocalDate},
): Promise<void> {
  return saveEdit(COUNTING_RECORD_TYPES, () => {
    databaseQueue.closeSegment();
    return buildEntryDeletion(parentId, date, clock.now());
  });
}
