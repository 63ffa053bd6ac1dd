import {useCallback} from 'react';
import {useStores} from '../../contexts/StoresContext';
import type {Database} from '../../platform/database';
import {useFocusedStore} from './useFocusedStore';
import {useScreenTask, type ScreenTask} from './useScreenTask';

/**
 * Runs the memoized `query` after the queued taps are written, each time the
 * screen gains focus and after each edit, sync, import or change of date.
 */
export function useScreenQuery<Data>(
  query: (database: Database) => Promise<Data>,
): ScreenTask<Data> {
  const {databaseQueue, dataStore} = useStores();
  const revision = useFocusedStore(dataStore, state => state.revision);
  const task = useCallback(
    () => databaseQueue.runTask(query),
    [databaseQueue, query],
  );
  return useScreenTask(task, revision);
}
