import type {LocalDate} from '../../utils/dates';
import {resolveGoals, type GoalHistory} from '../goal/goalHistory';
import type {GoalConflict, JoinSide} from '../goal/goalJoin';
import {listReminderTimes} from '../reminder/reminderTimes';
import {isLegacySetting} from '../sync/legacySettings';
import {
  filterLiveRecords,
  type LiveRecord,
  type RecordType,
  type SyncedRecord,
} from '../sync/records';
import {isLaterVersion, mapLatestVersions} from '../sync/recordVersions';
import type {Backup, Preferences} from './backup';
import type {DeletedEntry} from './entryRestoration';

export type SettingName = Exclude<
  LiveRecord<'setting'>['id'] | keyof Preferences,
  'dailyGoal' | 'reminderTimes'
>;

/** What the merge does to the records, apart from reminder times. */
export interface RecordSummary {
  addedCount: number;
  /** Counts that an undo or a deletion in the backup removes. */
  removedCount: number;
  /** The dates whose counts change. */
  changedDates: Set<LocalDate>;
  addedFavouriteCount: number;
  removedFavouriteCount: number;
  changedSettingNames: SettingName[];
  /** The number of changed records of each remaining type. */
  otherRecordCounts: Map<RecordType, number>;
}

export interface GoalSummary {
  /** Today's goal before and after the import. */
  previousGoal: number;
  goal: number;
  /** The other days with counts on this device whose goal changes. */
  changedDayCount: number;
}

/** Each list holds HH:mm, ascending. */
export interface ReminderSummary {
  addedTimes: string[];
  removedTimes: string[];
  disabledTimes: string[];
}

/** What importing a backup would change on this device. */
export interface ImportSummary extends RecordSummary, ReminderSummary {
  /** Ignores `deletedEntries`, which return only on request. */
  hasChanges: boolean;
  deletedEntries: DeletedEntry[];
  goalConflict: GoalConflict | null;
  /** By the side that the user picks; equal without a `goalConflict`. */
  goalSummaries: Record<JoinSide, GoalSummary>;
}

export interface ImportPreview {
  fileName: string;
  backup: Backup;
  summary: ImportSummary;
}

export function createRecordSummary(): RecordSummary {
  return {
    addedCount: 0,
    removedCount: 0,
    changedDates: new Set(),
    addedFavouriteCount: 0,
    removedFavouriteCount: 0,
    changedSettingNames: [],
    otherRecordCounts: new Map(),
  };
}

/** Equal for two versions that differ only in `updatedAt`, or are both deleted. */
function serializeContent(record: SyncedRecord): string | null {
  return record.deleted ? null : JSON.stringify(record.data);
}

function isChange(record: SyncedRecord, storedRecord?: SyncedRecord): boolean {
  return storedRecord
    ? isLaterVersion(record, storedRecord) &&
        serializeContent(record) !== serializeContent(storedRecord)
    : !record.deleted;
}

function getTallyData(
  record?: SyncedRecord,
): LiveRecord<'tally'>['data'] | undefined {
  return record?.type === 'tally' && !record.deleted ? record.data : undefined;
}

/** Adds to `summary` the effect of merging `record` over `storedRecord`. */
export function addRecordChange(
  summary: RecordSummary,
  record: SyncedRecord,
  storedRecord?: SyncedRecord,
): void {
  // Format 1 deleted a session with its entry; without counts it shows nowhere.
  const isDeletedSession =
    record.type === 'counterSession' && storedRecord?.deleted;
  if (isDeletedSession || !isChange(record, storedRecord)) {
    return;
  }
  switch (record.type) {
    case 'tally': {
      const tally = getTallyData(record);
      const storedTally = getTallyData(storedRecord);
      const difference = (tally?.count ?? 0) - (storedTally?.count ?? 0);
      const date = (tally ?? storedTally)?.date;
      if (date && difference !== 0) {
        summary.addedCount += Math.max(difference, 0);
        summary.removedCount += Math.max(-difference, 0);
        summary.changedDates.add(date);
      }
      break;
    }
    case 'favourite':
      if (record.deleted) {
        summary.removedFavouriteCount += 1;
      } else if (!storedRecord || storedRecord.deleted) {
        summary.addedFavouriteCount += 1;
      }
      break;
    case 'setting':
      if (!isLegacySetting(record)) {
        summary.changedSettingNames.push(record.id as SettingName);
      }
      break;
    case 'reminderTime':
      // `summarizeReminders` covers it, since the default time has no record.
      break;
    default: {
      const recordCount = summary.otherRecordCounts.get(record.type) ?? 0;
      summary.otherRecordCounts.set(record.type, recordCount + 1);
    }
  }
}

function mergeRecords(
  storedRecords: readonly SyncedRecord[],
  records: readonly SyncedRecord[],
): SyncedRecord[] {
  return [...mapLatestVersions([...storedRecords, ...records]).values()];
}

/** `goalChanges` are written after the merge of `incomingRecords`. */
export function summarizeGoals(
  {changes, totals}: GoalHistory,
  {
    incomingRecords,
    goalChanges,
  }: {incomingRecords: SyncedRecord[]; goalChanges: SyncedRecord[]},
  today: LocalDate,
): GoalSummary {
  const otherDates = [...totals.keys()].filter(date => date !== today);
  const dates = [...otherDates, today];
  const getPreviousGoal = resolveGoals(changes, dates);
  const getGoal = resolveGoals(
    filterLiveRecords(
      [...mergeRecords(changes, incomingRecords), ...goalChanges],
      'dayGoal',
    ),
    dates,
  );
  return {
    previousGoal: getPreviousGoal(today),
    goal: getGoal(today),
    changedDayCount: otherDates.filter(
      date => getGoal(date) !== getPreviousGoal(date),
    ).length,
  };
}

/** `storedRecords` are the device's reminder times, tombstones included. */
export function summarizeReminders(
  storedRecords: SyncedRecord[],
  incomingRecords: SyncedRecord[],
  timesToDisable: string[],
): ReminderSummary {
  const previousTimes = listReminderTimes(storedRecords);
  const times = listReminderTimes(
    mergeRecords(storedRecords, incomingRecords).filter(
      ({type}) => type === 'reminderTime',
    ),
  );
  return {
    addedTimes: times.filter(time => !previousTimes.includes(time)),
    removedTimes: previousTimes.filter(time => !times.includes(time)),
    disabledTimes: times.filter(time => timesToDisable.includes(time)),
  };
}

export function hasChanges(
  summary: RecordSummary & ReminderSummary,
  {previousGoal, goal, changedDayCount}: GoalSummary,
): boolean {
  return (
    goal !== previousGoal ||
    [
      changedDayCount,
      summary.changedDates.size,
      summary.addedFavouriteCount,
      summary.removedFavouriteCount,
      summary.changedSettingNames.length,
      summary.otherRecordCounts.size,
      summary.addedTimes.length,
      summary.removedTimes.length,
      summary.disabledTimes.length,
    ].some(changeCount => changeCount > 0)
  );
}
