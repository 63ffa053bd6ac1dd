import {
  filterLiveRecords,
  type LiveRecord,
  type SyncedRecord,
} from '../../../src/model/sync/records';
import {getTallyId} from '../../../src/model/sync/tally';

type TallyRecord = LiveRecord<'tally'>;

export interface Tap {
  deviceId: string;
  date: string;
  /** Why it may be absent at the end. */
  removals: Set<'undo' | 'entryDeletion' | 'deleteAll'>;
  /** Of the latest tally that restored it. */
  restoreIndex: number;
  /** True while it must be absent at the end. */
  isDeleted: boolean;
}

/** A restored tally holds the taps of the version that it was restored from. */
function getVersionKey({updatedAt, data}: TallyRecord) {
  return `${getTallyId({...data, restoreIndex: 0})}@${updatedAt}@${data.count}`;
}

/** Gives each tap an identity, by noting which taps each tally version holds. */
export function createTapLedger() {
  const taps: Tap[] = [];
  const tapsByVersion = new Map<string, Tap[]>();

  const listTaps = (records: SyncedRecord[]) =>
    filterLiveRecords(records, 'tally').flatMap(
      tally => tapsByVersion.get(getVersionKey(tally))!,
    );

  /** Notes one device's taps or undo, and returns the undone taps. */
  function recordCounting(before: SyncedRecord[], after: SyncedRecord[]) {
    return filterLiveRecords(after, 'tally').flatMap(tally => {
      const {count, date, deviceId} = tally.data;
      const earlierTaps = listTaps(before.filter(({id}) => id === tally.id));
      const newTaps = Array.from(
        {length: count - earlierTaps.length},
        (): Tap => ({
          deviceId,
          date,
          removals: new Set(),
          restoreIndex: 0,
          isDeleted: false,
        }),
      );
      if (newTaps.length > 0) {
        // A tally that spans another device's "Delete all" stays whole.
        earlierTaps.forEach(tap => (tap.isDeleted = false));
      }
      taps.push(...newTaps);
      tapsByVersion.set(
        getVersionKey(tally),
        [...earlierTaps, ...newTaps].slice(0, count),
      );
      return earlierTaps.slice(count);
    });
  }

  return {taps, listTaps, recordCounting};
}
