import {createApiClient} from '../api/apiClient';
import {createCursorStorage} from './cursorStorage';
import {createSession} from './session';
import type {SyncServices} from './syncRun';
import type {CoreStores} from '../coreServices';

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
