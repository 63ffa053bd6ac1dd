import {useCallback, useEffect, useState} from 'react';
import {useServices} from '../../contexts/ServicesContext';
import type {Database} from '../../platform/database';
import {subscribeToEvent} from '../../services/appEvents';
import {useScreenTask, type ScreenTask} from './useScreenTask';

/**
 * Runs the memoized `query` after the queued taps are written, each time the
 * screen gains focus and after each edit, sync, import or change of date.
 */
export function useScreenQuery<Data>(
  query: (database: Database) => Promise<Data>,
): ScreenTask<Data> {
  const {databaseQueue, events} = useServices();
  const [revision, setRevision] = useState(0);
  useEffect(
    () =>
      subscribeToEvent(events, 'recordsReloaded', () =>
        setRevision(count => count + 1),
      ),
    [events],
  );
  const task = useCallback(
    () => databaseQueue.runTask(query),
    [databaseQueue, query],
  );
  return useScreenTask(task, revision);
}
