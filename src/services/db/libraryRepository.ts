import {createLibrary, type Library} from '../../model/library/library';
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
