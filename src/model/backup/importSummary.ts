import {sumBy} from '../../utils/arrays';
import type {LocalDate} from '../../utils/dates';
import {selectPreferenceChanges, type Backup, type Preferences} from './backup';
import {
  getRecordKey,
  type LiveRecord,
  type SyncedRecord,
} from '../sync/records';
import {isLaterVersion} from '../sync/recordVersions';
import type {DeviceSettings} from '../settings/settings';

export type SettingName = LiveRecord<'setting'>['id'] | keyof Preferences;

/** What merging a backup would change on this device. */
export interface ImportSummary {
  hasChanges: boolean;
  addedCount: number;
  /** Counts that an undo or a correction in the backup removes. */
  removedCount: number;
  /** The dates whose counts change, ascending. */
  changedDates: LocalDate[];
  addedFavouriteCount: number;
  removedFavouriteCount: number;
  changedSettingNames: SettingName[];
  /** The remaining changed records, such as sessions, runs and day goals. */
  otherRecordCount: number;
}

export interface ImportPreview {
  fileName: string;
  backup: Backup;
  summary: ImportSummary;
}

interface RecordChange {
  record: SyncedRecord;
  storedRecord?: SyncedRecord;
}

/** Equal for two versions that differ only in `updatedAt`, or are both absent. */
function serializeContent(record?: SyncedRecord): string | null {
  return record && !record.deleted ? JSON.stringify(record.data) : null;
}

function listRecordChanges(
  records: SyncedRecord[],
  storedRecords: SyncedRecord[],
): RecordChange[] {
  const storedByKey = new Map(
    storedRecords.map(record => [getRecordKey(record), record]),
  );
  return records
    .map(record => ({
      record,
      storedRecord: storedByKey.get(getRecordKey(record)),
    }))
    .filter(({record, storedRecord}) =>
      storedRecord
        ? isLaterVersion(record, storedRecord) &&
          serializeContent(record) !== serializeContent(storedRecord)
        : !record.deleted,
    );
}

function getTallyCount(record?: SyncedRecord): number {
  return record?.type === 'tally' && !record.deleted ? record.data.count : 0;
}

export function summarizeImport(
  backup: Backup,
  storedRecords: SyncedRecord[],
  deviceSettings: DeviceSettings,
): ImportSummary {
  const changes = listRecordChanges(backup.records, storedRecords);
  const countChanges: {date: LocalDate; difference: number}[] = [];
  const changedSettingNames: SettingName[] = [];
  let addedFavouriteCount = 0;
  let removedFavouriteCount = 0;
  let otherRecordCount = 0;

  for (const {record, storedRecord} of changes) {
    const difference = getTallyCount(record) - getTallyCount(storedRecord);
    const isAddition = !storedRecord || storedRecord.deleted;
    const tally = record.deleted ? storedRecord : record;
    if (tally?.type === 'tally' && !tally.deleted && difference !== 0) {
      countChanges.push({date: tally.data.date, difference});
    } else if (record.type === 'setting') {
      changedSettingNames.push(record.id);
    } else if (record.type === 'favourite' && record.deleted) {
      removedFavouriteCount += 1;
    } else if (record.type === 'favourite' && isAddition) {
      addedFavouriteCount += 1;
    } else {
      otherRecordCount += 1;
    }
  }

  const preferenceNames = Object.keys(
    selectPreferenceChanges(backup.preferences, deviceSettings),
  ) as SettingName[];
  return {
    hasChanges: changes.length + preferenceNames.length > 0,
    addedCount: sumBy(countChanges, ({difference}) => Math.max(difference, 0)),
    removedCount: sumBy(countChanges, ({difference}) =>
      Math.max(-difference, 0),
    ),
    changedDates: [...new Set(countChanges.map(({date}) => date))].sort(),
    addedFavouriteCount,
    removedFavouriteCount,
    changedSettingNames: [...changedSettingNames, ...preferenceNames],
    otherRecordCount,
  };
}
