import {listReminderTimes} from '../../model/reminder/reminderTimes';
import type {SyncedSettings} from '../../model/settings/settings';
import {isLegacySetting} from '../../model/sync/legacySettings';
import {createTombstone, type SyncedRecord} from '../../model/sync/records';
import type {Database, SqlStatement} from '../../platform/database';
import {loadLiveRecords, loadRecords} from './recordRepository';
import {buildLocalWrite} from './recordStatements';

/** A setting that the user never changed is absent from the result. */
export async function loadSyncedSettings(
  database: Database,
): Promise<Partial<SyncedSettings>> {
  const records = await loadLiveRecords(database, 'setting');
  return Object.fromEntries(
    records
      .filter(record => !isLegacySetting(record))
      .map(({id, data}) => [id, data.value]),
  );
}

export function buildSettingWrite<Name extends keyof SyncedSettings>(
  name: Name,
  value: SyncedSettings[Name],
  now: number,
): SqlStatement {
  return buildLocalWrite({
    type: 'setting',
    id: name,
    updatedAt: now,
    deleted: false,
    data: {value},
  } as SyncedRecord);
}

export async function loadReminderTimes(database: Database): Promise<string[]> {
  return listReminderTimes(await loadRecords(database, 'reminderTime'));
}

export function buildReminderTimeWrite(
  time: string,
  isListed: boolean,
  now: number,
): SqlStatement {
  const key = {type: 'reminderTime', id: time} as const;
  return buildLocalWrite(
    isListed
      ? {...key, updatedAt: now, deleted: false, data: {createdAt: now}}
      : createTombstone(key, now),
  );
}
