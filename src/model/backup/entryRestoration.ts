import {groupBy, sumBy} from '../../utils/arrays';
import type {LocalDate} from '../../utils/dates';
import {
  filterLiveRecords,
  getRecordKey,
  type LiveRecord,
  type SyncedRecord,
} from '../sync/records';
import {isLaterVersion, mapLatestVersions} from '../sync/recordVersions';
import {getTallyId} from '../sync/tally';

type TallyRecord = LiveRecord<'tally'>;

export interface RestorationPlan {
  /** The backup's records, less the tallies that the device has restored. */
  mergedRecords: SyncedRecord[];
  /** New tallies that stand in for deleted ones, which are final. */
  restoredTallies: TallyRecord[];
}

/** What one session or run held on one date before the device deleted it. */
export interface DeletedEntry {
  parentId: string;
  /** Undefined when the backup lacks the session or run. */
  parent: LiveRecord<'counterSession' | 'sequenceRun'> | undefined;
  dhikrId: string | null;
  /** The backup's name of its custom routine or dhikr, which the device can lack. */
  customName: string | undefined;
  date: LocalDate;
  count: number;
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
    .filter(tally => {
      const stored = findStored(tally.id);
      // The merge itself replaces an emptied tally with a later version.
      return (
        tally.data.count > 0 &&
        stored !== undefined &&
        isDeleted(stored) &&
        !isLaterVersion(tally, stored)
      );
    })
    .map(tally => {
      const data = {...tally.data};
      while (isDeleted(findStored(getTallyId(data)))) {
        data.restoreIndex += 1;
      }
      return {...tally, id: getTallyId(data), data};
    });
  return {mergedRecords, restoredTallies};
}

/** Returns the entries that `restoredTallies` form, the latest date first. */
export function listDeletedEntries(
  restoredTallies: readonly TallyRecord[],
  backupRecords: readonly SyncedRecord[],
): DeletedEntry[] {
  const tallies = restoredTallies.map(({data}) => data);
  const parentIds = new Set(tallies.map(({parentId}) => parentId));
  const parentRecords = backupRecords.filter(({id}) => parentIds.has(id));
  const parents = [
    ...filterLiveRecords(parentRecords, 'counterSession'),
    ...filterLiveRecords(parentRecords, 'sequenceRun'),
  ];
  const customNames = new Map<string | null, string>(
    [
      ...filterLiveRecords(backupRecords, 'customDhikr'),
      ...filterLiveRecords(backupRecords, 'customRoutine'),
    ].map(({id, data}) => [id, data.name]),
  );
  return groupBy(tallies, ({parentId, date}) => `${parentId}:${date}`)
    .map(group => {
      const [{parentId, dhikrId, date}] = group;
      const parent = parents.find(({id}) => id === parentId);
      const count = sumBy(group, tally => tally.count);
      const customName = customNames.get(
        parent?.type === 'sequenceRun' ? parent.data.routineId : dhikrId,
      );
      return {parentId, parent, dhikrId, customName, date, count};
    })
    .sort((a, b) => b.date.localeCompare(a.date));
}
