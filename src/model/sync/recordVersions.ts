import {getRecordKey, type SyncedRecord} from './records';

/** A tally's tombstone and a closed session win over any other version. */
function isFinal(record: SyncedRecord): boolean {
  return record.deleted
    ? record.type === 'tally'
    : record.type === 'counterSession' && record.data.status === 'closed';
}

/** The merge order. `recordTables.ts` and the server state it in SQL. */
export function isLaterVersion(
  record: SyncedRecord,
  other: SyncedRecord,
): boolean {
  return isFinal(record) === isFinal(other)
    ? record.updatedAt > other.updatedAt
    : isFinal(record);
}

/** Returns each record's winning version by its key; on a tie, the first. */
export function mapLatestVersions(
  records: readonly SyncedRecord[],
): Map<string, SyncedRecord> {
  const recordsByKey = new Map<string, SyncedRecord>();
  for (const record of records) {
    const key = getRecordKey(record);
    const other = recordsByKey.get(key);
    if (!other || isLaterVersion(record, other)) {
      recordsByKey.set(key, record);
    }
  }
  return recordsByKey;
}
