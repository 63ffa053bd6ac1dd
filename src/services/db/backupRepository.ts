import type {SyncedRecord} from '../../model/sync/records';
import type {Database} from '../../platform/database';
import {selectRecords} from './recordRepository';
import {RECORD_TYPES} from './recordTables';

/** Returns every record, including tombstones, in id order, which imports fastest. */
export async function loadAllRecords(
  database: Database,
): Promise<SyncedRecord[]> {
  const recordLists = await Promise.all(
    RECORD_TYPES.map(type => selectRecords(database, type, 'ORDER BY id')),
  );
  return recordLists.flat();
}
