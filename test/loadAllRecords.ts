import type {SyncedRecord} from '../src/model/sync/records';
import type {Database} from '../src/platform/database';
import {visitRecordPages} from '../src/services/db/recordRepository';

/** Includes tombstones. */
export async function loadAllRecords(database: Database) {
  const records: SyncedRecord[] = [];
  await visitRecordPages(database, page => records.push(...page));
  return records;
}
