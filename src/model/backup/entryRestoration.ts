import {
  filterLiveRecords,
  getRecordKey,
  type LiveRecord,
  type SyncedRecord,
} from '../sync/records';
import {mapLatestVersions} from '../sync/recordVersions';
import {getTallyId} from '../sync/tally';

type TallyRecord = LiveRecord<'tally'>;

interface RestorationPlan {
  /** The backup's records, less the tallies that the device has restored. */
  mergedRecords: SyncedRecord[];
  /** New tallies that stand in for deleted ones, which are final. */
  restoredTallies: TallyRecord[];
}

function getOriginalId({data}: TallyRecord): string {
  return getTallyId({...data, restoreIndex: 0});
}

/** Format 1 deleted an entry by setting its tallies to 0. */
function isDeleted(record: SyncedRecord | undefined): boolean {
  if (record?.type !== 'tally') {
    return false;
  }
  if (record.deleted) {
    return true;
  }
  const {count, segmentIndex, restoreIndex} = record.data;
  return count === 0 && segmentIndex === 0 && restoreIndex === 0;
}

/**
 * Finds the tallies of `backupRecords` that the device has deleted.
 * `storedRecords` must include every deleted, empty and restored tally.
 */
export function planRestoration(
  backupRecords: readonly SyncedRecord[],
  storedRecords: readonly SyncedRecord[],
): RestorationPlan {
  const storedByKey = mapLatestVersions(storedRecords);
  const findStored = (id: string): SyncedRecord | undefined =>
    storedByKey.get(getRecordKey({type: 'tally', id}));
  const restoreIndexes = new Map(
    filterLiveRecords(storedRecords, 'tally')
      .filter(tally => tally.data.restoreIndex > 0)
      .map(tally => [getOriginalId(tally), tally.data.restoreIndex]),
  );
  const mergedRecords = backupRecords.filter(
    record =>
      record.type !== 'tally' ||
      record.deleted ||
      record.data.restoreIndex >=
        (restoreIndexes.get(getOriginalId(record)) ?? 0),
  );

  const restoredTallies = filterLiveRecords(mergedRecords, 'tally')
    .filter(({id, data}) => data.count > 0 && isDeleted(findStored(id)))
    .map(tally => {
      const data = {...tally.data};
      while (isDeleted(findStored(getTallyId(data)))) {
        data.restoreIndex += 1;
      }
      return {...tally, id: getTallyId(data), data};
    });
  return {mergedRecords, restoredTallies};
}
