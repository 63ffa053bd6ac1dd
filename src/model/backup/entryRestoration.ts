import {groupBy, sumBy} from '../../utils/arrays';
import type {LocalDate} from '../../utils/dates';
import {
  filterLiveRecords,
  getRecordKey,
  LIBRARY_RECORD_TYPES,
  type LiveRecord,
  type SyncedRecord,
} from '../sync/records';
import {isLaterVersion, mapLatestVersions} from '../sync/recordVersions';
import {getTallyId} from '../sync/tally';

type TallyRecord = LiveRecord<'tally'>;

export interface RestorationPlan {
  /** The page's records, less the tallies that the device has restored. */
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

function getOriginalId({id, data}: TallyRecord): string {
  return data.restoreIndex > 0 ? getTallyId({...data, restoreIndex: 0}) : id;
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
 * Returns a function that finds the tallies that the device has deleted among a
 * page of a backup's records. `storedRecords` must include every deleted, empty
 * and restored tally.
 */
export function createRestorationPlanner(
  storedRecords: readonly SyncedRecord[],
): (page: readonly SyncedRecord[]) => RestorationPlan {
  const storedByKey = mapLatestVersions(storedRecords);
  const findStored = (id: string): SyncedRecord | undefined =>
    storedByKey.get(getRecordKey({type: 'tally', id}));
  const restoreIndexes = new Map(
    filterLiveRecords(storedRecords, 'tally')
      .filter(tally => tally.data.restoreIndex > 0)
      .map(tally => [getOriginalId(tally), tally.data.restoreIndex]),
  );

  return page => {
    const mergedRecords = page.filter(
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
  };
}

/** Returns the parents of `restoredTallies`, and the custom dhikr and routines. */
export function listRelatedRecords(
  restoredTallies: readonly TallyRecord[],
  backupRecords: Iterable<SyncedRecord>,
): SyncedRecord[] {
  if (restoredTallies.length === 0) {
    return [];
  }
  const parentIds = new Set(restoredTallies.map(({data}) => data.parentId));
  const relatedRecords: SyncedRecord[] = [];
  for (const record of backupRecords) {
    if (
      parentIds.has(record.id) ||
      LIBRARY_RECORD_TYPES.includes(record.type)
    ) {
      relatedRecords.push(record);
    }
  }
  return relatedRecords;
}

/** Returns the entries that `restoredTallies` form, the latest date first. */
export function listDeletedEntries(
  restoredTallies: readonly TallyRecord[],
  backupRecords: Iterable<SyncedRecord>,
): DeletedEntry[] {
  const tallies = restoredTallies.map(({data}) => data);
  const relatedRecords = listRelatedRecords(restoredTallies, backupRecords);
  const parents = new Map(
    [
      ...filterLiveRecords(relatedRecords, 'sequenceRun'),
      ...filterLiveRecords(relatedRecords, 'counterSession'),
    ].map(parent => [parent.id, parent]),
  );
  const customNames = new Map<string | null, string>(
    [
      ...filterLiveRecords(relatedRecords, 'customDhikr'),
      ...filterLiveRecords(relatedRecords, 'customRoutine'),
    ].map(({id, data}) => [id, data.name]),
  );
  return groupBy(tallies, ({parentId, date}) => `${parentId}:${date}`)
    .map(group => {
      const [{parentId, dhikrId, date}] = group;
      const parent = parents.get(parentId);
      const count = sumBy(group, tally => tally.count);
      const customName = customNames.get(
        parent?.type === 'sequenceRun' ? parent.data.routineId : dhikrId,
      );
      return {parentId, parent, dhikrId, customName, date, count};
    })
    .sort((a, b) => b.date.localeCompare(a.date));
}
