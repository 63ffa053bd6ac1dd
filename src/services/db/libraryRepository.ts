import {createLibrary, type Library} from '../../model/library/library';
import {getRecordKey, type LiveRecord} from '../../model/sync/records';
import type {Database} from '../../platform/database';
import {loadLiveRecords} from './recordRepository';

export async function loadLibrary(database: Database): Promise<Library> {
  const dhikrs = await loadLiveRecords(database, 'customDhikr');
  const routines = await loadLiveRecords(database, 'customRoutine');
  return createLibrary(
    dhikrs.map(({id, data}) => ({id, ...data})),
    routines.map(({id, data}) => ({id, ...data})),
  );
}

export async function loadCustomRecord<
  Type extends 'customDhikr' | 'customRoutine',
>(
  database: Database,
  type: Type,
  id: string,
): Promise<LiveRecord<Type> | undefined> {
  const key = getRecordKey({type, id});
  return (await loadLiveRecords(database, type, 'id = ?', [key]))[0];
}
