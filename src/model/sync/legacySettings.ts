import {toLocalDate, type LocalDate, type TimeZone} from '../../utils/dates';
import {
  listBoundaryDates,
  planGoalChanges,
  resolveGoals,
  type ValuesByDate,
} from '../goal/goalHistory';
import {MAX_TIMESTAMP} from '../limits';
import {DEFAULT_REMINDER_TIME} from '../reminder/reminderTimes';
import {
  createTombstone,
  filterLiveRecords,
  type LiveRecord,
  type RecordType,
  type SyncedRecord,
} from './records';

/** The types that `convertLegacySettings` reads and writes. */
export const CONVERTED_RECORD_TYPES: readonly RecordType[] = [
  'setting',
  'dayGoal',
  'reminderTime',
];

interface LegacyHistory {
  records: readonly SyncedRecord[];
  totals: ValuesByDate;
  today: LocalDate;
  timeZone: TimeZone;
}

type Setting<Id> = Extract<LiveRecord<'setting'>, {id: Id}>;

export function isLegacySetting({id}: {id: string}): boolean {
  return id === 'dailyGoal' || id === 'reminderTimes';
}

function getNextVersion(updatedAt: number): number {
  return Math.min(updatedAt + 1, MAX_TIMESTAMP);
}

/**
 * In format 1, today had the setting's goal. Another day had the latest
 * `dayGoal` on or before it, else the setting's.
 */
function convertGoal(
  {updatedAt, data: {value: goal}}: Setting<'dailyGoal'>,
  {records, totals, today, timeZone}: LegacyHistory,
): SyncedRecord[] {
  const changes = filterLiveRecords(records, 'dayGoal');
  if (
    changes.some(
      change => change.data.isChosen && change.updatedAt >= updatedAt,
    )
  ) {
    return [];
  }
  const [chosenDate] = [toLocalDate(updatedAt, timeZone), today].sort();
  const dates = [
    ...new Set([chosenDate, ...listBoundaryDates([{changes, totals}], today)]),
  ].sort();
  const getCountedDayGoal = resolveGoals(changes, dates, goal);
  const getEmptyDayGoal = resolveGoals(changes, dates);
  const getRequiredGoal = (date: LocalDate): number => {
    if (date !== today && totals.has(date)) {
      return getCountedDayGoal(date);
    }
    return date >= chosenDate ? goal : getEmptyDayGoal(date);
  };
  const versions = new Map(
    changes.map(change => [change.id, change.updatedAt]),
  );
  return planGoalChanges(changes, {
    dates,
    getRequiredGoal,
    chosenDate,
    now: updatedAt,
  }).map(change => ({
    ...change,
    updatedAt: Math.max(
      updatedAt,
      getNextVersion(versions.get(change.id) ?? 0),
    ),
  }));
}

function convertReminderTimes(
  {updatedAt, data: {value: times}}: Setting<'reminderTimes'>,
  {records}: LegacyHistory,
): SyncedRecord[] {
  const storedTimes = filterLiveRecords(records, 'reminderTime').map(
    ({id}) => id,
  );
  return [...new Set([...times, ...storedTimes, DEFAULT_REMINDER_TIME])].map(
    id =>
      times.includes(id)
        ? {
            type: 'reminderTime',
            id,
            updatedAt,
            deleted: false,
            data: {createdAt: updatedAt},
          }
        : createTombstone({type: 'reminderTime', id}, updatedAt),
  );
}

/**
 * Returns the records that replace format 1's `dailyGoal` and `reminderTimes`
 * settings, to be merged. They carry the settings' own versions, so they lose
 * to any later edit, and every device derives the same ones.
 */
export function convertLegacySettings(history: LegacyHistory): SyncedRecord[] {
  return filterLiveRecords(history.records, 'setting').flatMap(setting => {
    const tombstone = createTombstone(
      setting,
      getNextVersion(setting.updatedAt),
    );
    switch (setting.id) {
      case 'dailyGoal':
        return [tombstone, ...convertGoal(setting, history)];
      case 'reminderTimes':
        return [tombstone, ...convertReminderTimes(setting, history)];
      default:
        return [];
    }
  });
}

function findReminderTimesVersion(
  records: readonly SyncedRecord[],
): number | undefined {
  return records.find(({id, deleted}) => id === 'reminderTimes' && deleted)
    ?.updatedAt;
}

/**
 * Returns tombstones for the times in `pushedRecords` that were converted from
 * a stale `reminderTimes`, if `conflictRecords` show that another device has
 * converted a later one.
 */
export function listStaleTimeTombstones(
  pushedRecords: readonly SyncedRecord[],
  conflictRecords: readonly SyncedRecord[],
): SyncedRecord[] {
  const pushedVersion = findReminderTimesVersion(pushedRecords) ?? Infinity;
  const storedVersion = findReminderTimesVersion(conflictRecords) ?? 0;
  return storedVersion > pushedVersion
    ? filterLiveRecords(pushedRecords, 'reminderTime')
        .filter(time => getNextVersion(time.updatedAt) === pushedVersion)
        .map(time => createTombstone(time, pushedVersion))
    : [];
}
