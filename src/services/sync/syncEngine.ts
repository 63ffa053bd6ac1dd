import type {AxiosInstance} from 'axios';
import type {StoreApi} from 'zustand';
import {hasPendingDeletion} from '../../model/sync/syncAccount';
import {classifyFailure} from '../../model/sync/syncError';
import type {SyncOutcome} from '../../model/sync/syncStatus';
import type {SyncState} from '../../stores/syncStore';
import {createApiClient} from '../api/apiClient';
import {ApiError, hasErrorCode} from '../api/apiError';
import type {CoreServices} from '../coreServices';
import {loadSyncMetadata, loadUploadStatus} from '../db/syncRepository';
import {createCursorStorage} from './cursorStorage';
import {MAX_BATCH_SIZE} from './pushRecords';
import {createSession, SignInRequiredError} from './session';
import {synchronize} from './synchronize';
import {RunCancelledError, type SyncContext} from './syncRun';
import {
  createSyncScheduler,
  MAX_RETRY_DELAY_MS,
  type AttemptResult,
  type SyncMode,
  type SyncScheduler,
} from './syncScheduler';

export interface SyncEngine
  extends Pick<SyncContext, 'api' | 'session' | 'pushState'> {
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
  const session = createSession(services, api);
  const context: SyncContext = {
    ...services,
    api,
    session,
    cursorStorage: createCursorStorage(keyValueStorage, installationId),
    pushState: {batchSize: MAX_BATCH_SIZE, isInFlight: false},
    isSyncOn: () => settingsStore.getState().device.syncOn,
  };

  let hasLastAttemptFailed = false;

  function loadStatus(): Promise<void> {
    // One task, so that a concurrent call cannot show an older status last.
    return databaseQueue.runTask(async database => {
      const metadata = await loadSyncMetadata(database);
      const uploadStatus = await loadUploadStatus(database);
      const {account} = metadata;
      const isSignedIn =
        account?.isSignedOut === false &&
        account.deletionSource === null &&
        !session.isMissingTokens(account.userId);
      syncStore.setState({...metadata, ...uploadStatus, isSignedIn});
    });
  }

  function canSync(): boolean {
    const state = syncStore.getState();
    return (
      state.isSignedIn && (hasPendingDeletion(state) || context.isSyncOn())
    );
  }

  /** A refused push does not stop the pull. */
  async function synchronizeWithinQuota(mode: SyncMode): Promise<SyncOutcome> {
    try {
      await synchronize(context, mode);
    } catch (error) {
      if (!hasErrorCode(error, 'quota_exceeded')) {
        throw error;
      }
      await synchronize(context, 'pull');
      return 'quotaExceeded';
    }
    // A pull shows nothing about the quota.
    return mode === 'pull' && syncStore.getState().outcome === 'quotaExceeded'
      ? 'quotaExceeded'
      : 'success';
  }

  /** Returns null if there was nothing to attempt. */
  async function runSync(mode: SyncMode): Promise<SyncOutcome | null> {
    await loadStatus();
    const {account, isSignedIn} = syncStore.getState();
    if (account && isSignedIn && !(await session.loadTokens(account.userId))) {
      await loadStatus();
    }
    if (!canSync() || !connectivity.isOnline()) {
      if (account) {
        // As a push would, so that a tally does not span a deletion made elsewhere.
        await databaseQueue.runTask(async () => databaseQueue.closeSegment());
      }
      return null;
    }
    syncStore.setState({
      isSyncing: mode === 'pushAndPull' && !hasLastAttemptFailed,
    });
    const outcome = await synchronizeWithinQuota(mode).finally(loadStatus);
    return context.isSyncOn() ? outcome : null;
  }

  function finishAttempt(outcome: SyncOutcome | null): AttemptResult {
    hasLastAttemptFailed = false;
    syncStore.setState({isSyncing: false, outcome});
    return {outcome: outcome ? 'success' : 'skipped'};
  }

  function failAttempt(error: unknown, mode: SyncMode): AttemptResult {
    if (
      error instanceof RunCancelledError ||
      error instanceof SignInRequiredError
    ) {
      return finishAttempt(null);
    }
    const failure = classifyFailure(error);
    if (failure === 'unknown') {
      reportError(error);
    }
    const retryAfterMs = error instanceof ApiError ? error.retryAfterMs : 0;
    // A periodic pull's failure shows only if its retry fails too.
    const isHidden =
      mode === 'pull' &&
      failure !== 'throttled' &&
      failure !== 'upgradeRequired';
    hasLastAttemptFailed = true;
    syncStore.setState(({outcome}) => ({
      isSyncing: false,
      outcome: isHidden ? outcome : failure,
      throttledUntil: clock.now() + Math.min(retryAfterMs, MAX_RETRY_DELAY_MS),
    }));
    return {outcome: 'failure', retryAfterMs};
  }

  const attemptSync = (mode: SyncMode): Promise<AttemptResult> =>
    runSync(mode).then(finishAttempt, error => failAttempt(error, mode));
  const scheduler = createSyncScheduler(clock, attemptSync, reportError);
  const {pushState} = context;
  return {api, session, pushState, scheduler, loadStatus, canSync};
}
