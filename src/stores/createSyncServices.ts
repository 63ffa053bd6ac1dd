import {createApiClient} from '../services/api/apiClient';
import {createCursorStorage} from '../services/sync/cursorStorage';
import {createSession} from '../services/sync/session';
import type {SyncServices} from '../services/sync/syncRun';
import type {CoreStores} from './createCoreStores';

/** Returns null without a server address or without Sign in with Apple. */
export function createSyncServices({
  dependencies,
  databaseQueue,
  installationId,
  reloadData,
  settingsStore,
}: CoreStores): SyncServices | null {
  const {httpClient, identityProvider, clock, generateId} = dependencies;
  if (!httpClient || !identityProvider.isSupported) {
    return null;
  }
  const api = createApiClient(httpClient, clock);
  return {
    api,
    session: createSession(api, dependencies.secureStorage, installationId),
    cursorStorage: createCursorStorage(
      dependencies.keyValueStorage,
      installationId,
    ),
    databaseQueue,
    clock,
    generateId,
    reloadData,
    isSyncOn: () => settingsStore.getState().device.syncOn,
  };
}
