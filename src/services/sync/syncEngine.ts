import type {AxiosInstance} from 'axios';
import type {StoreApi} from 'zustand';
import type {SyncState} from '../../stores/syncStore';
import {createApiClient} from '../api/apiClient';
import {ApiError} from '../api/apiError';
import type {CoreServices} from '../coreServices';
import {loadSyncMetadata, loadUploadStatus} from '../db/syncRepository';
import {createCursorStorage} from './cursorStorage';
import {MAX_BATCH_SIZE} from './pushRecords';
import {createSession, SignInRequiredError} from './session';
import {synchronize} from './synchronize';
import {RunCancelledError, type SyncContext} from './syncRun';
import {
  createSyncScheduler,
  type AttemptResult,
  type SyncMode,
  type SyncScheduler,
} from './syncScheduler';

export interface SyncEngine extends Pick<SyncContext, 'api' | 'session'> {
  scheduler: SyncScheduler;
  /** Copies the stored account and upload status to the sync store. */
  loadStatus(): Promise<void>;
  /** True while signed in, with sync on or a deletion to send. */
  canSync(): boolean;
}

export function createSyncEngine(
  services: CoreServices,
  syncStore: StoreApi<SyncState>,
  httpClient: AxiosInstance,
): SyncEngine {
  const {databaseQueue, dependencies, installationId, settingsStore} = services;
  const {clock, connectivity, keyValueStorage, reportError} = dependencies;
  const api = createApiClient(httpClient, clock);
  const session = createSession(
    api,
    dependencies.secureStorage,
    installationId,
  );
  const context: SyncContext = {
    ...services,
    api,
    session,
    cursorStorage: createCursorStorage(keyValueStorage, installationId),
    pushLimit: {batchSize: MAX_BATCH_SIZE},
    isSyncOn: () => settingsStore.getState().device.syncOn,
  };

  function loadStatus(): Promise<void> {
    // One task, so that a concurrent call cannot show an older status last.
    return databaseQueue.runTask(async database => {
      const metadata = await loadSyncMetadata(database);
      const {account} = metadata;
      const isSignedIn =
        account?.isSignedOut === false &&
        (await session.hasTokens(account.userId));
      const uploadStatus = await loadUploadStatus(database);
      syncStore.setState({...metadata, ...uploadStatus, isSignedIn});
    });
  }

  function canSync(): boolean {
    const {account, isSignedIn, pendingDeletions} = syncStore.getState();
    const hasDeletion = account !== null && account.userId in pendingDeletions;
    return isSignedIn && (hasDeletion || context.isSyncOn());
  }

  function classifyError(error: unknown): AttemptResult {
    if (
      error instanceof RunCancelledError ||
      error instanceof SignInRequiredError
    ) {
      return {outcome: 'skipped'};
    }
    if (error instanceof ApiError) {
      return {outcome: 'failure', retryAfterMs: error.retryAfterMs};
    }
    reportError(error);
    return {outcome: 'failure', retryAfterMs: 0};
  }

  async function runSync(mode: SyncMode): Promise<AttemptResult> {
    await loadStatus();
    if (!canSync() || !connectivity.isOnline()) {
      return {outcome: 'skipped'};
    }
    syncStore.setState({isSyncing: mode === 'pushAndPull'});
    await synchronize(context, mode).finally(loadStatus);
    return {outcome: context.isSyncOn() ? 'success' : 'skipped'};
  }

  async function attemptSync(mode: SyncMode): Promise<AttemptResult> {
    const result = await runSync(mode).catch(classifyError);
    const outcome = result.outcome === 'skipped' ? null : result.outcome;
    syncStore.setState({isSyncing: false, outcome});
    return result;
  }

  const scheduler = createSyncScheduler(clock, attemptSync, reportError);
  return {api, session, scheduler, loadStatus, canSync};
}
