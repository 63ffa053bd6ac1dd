import type {SyncedRecord} from '../../model/sync/records';
import type {SyncedSettings} from '../../model/settings/settings';
import type {Database, SqlStatement} from '../../platform/database';
import {selectRecords} from './recordRepository';
import {buildLocalWrite} from './recordStatements';

/** A setting that the user never changed is absent from the result. */
export async function loadSyncedSettings(
  database: Database,
): Promise<Partial<SyncedSettings>> {
  const records = await selectRecords(database, 'setting', 'WHERE deleted = 0');
  return Object.fromEntries(
    records.flatMap(record =>
      record.type === 'setting' ? [[record.id, record.data.value]] : [],
    ),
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
