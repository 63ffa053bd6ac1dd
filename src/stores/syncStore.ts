import {createStore, type StoreApi} from 'zustand';
import type {SyncFacts} from '../model/sync/syncStatus';
import type {Unsubscribe} from '../platform/subscription';
import {ApiError} from '../services/api/apiError';
import {loadBacklog, loadSyncMetadata} from '../services/db/syncRepository';
import {buildFailedRecordRequeue} from '../services/db/syncStatements';
import type {SignIn} from '../services/sync/accountChanges';
import {SignInRequiredError} from '../services/sync/session';
import {synchronize} from '../services/sync/synchronize';
import {RunCancelledError, type SyncServices} from '../services/sync/syncRun';
import {
  createSyncScheduler,
  type AttemptResult,
} from '../services/sync/syncScheduler';
import {
  createAccountActions,
  type AccountActions,
} from '../services/sync/accountActions';
import type {CoreStores} from '../services/coreServices';
import {createSyncServices} from '../services/sync/createSyncServices';
import {deleteDeviceData} from '../services/sync/dataDeletion';

export interface SyncState extends SyncFacts, AccountActions {
  /** False without a server address or without Sign in with Apple. */
  isAvailable: boolean;
  /** A sign-in that waits for the user to merge or erase the history. */
  pendingSignIn: SignIn | null;
  start(): Unsubscribe;
  /**
   * Also resends failed records. Resolves after one attempt, or at once when
   * none is possible; never rejects.
   */
  syncNow(): Promise<void>;
  /** Resolves once the device is wiped; the server's copy follows. */
  deleteAllData(): Promise<void>;
}

export function createSyncStore(stores: CoreStores): StoreApi<SyncState> {
  const {databaseQueue, dataStore, settingsStore, dependencies} = stores;
  const {appLifecycle, connectivity, identityProvider, reportError} =
    dependencies;
  const services = createSyncServices(stores);

  function getServices(): SyncServices {
    if (!services) {
      throw new Error('Sync requires httpClient and identityProvider.');
    }
    return services;
  }

  return createStore<SyncState>((set, get) => {
    const scheduler = createSyncScheduler(dependencies.clock, attemptSync);

    function loadFacts(): Promise<void> {
      // One task, so that a concurrent call cannot show older facts last.
      return databaseQueue.runTask(async database => {
        const metadata = await loadSyncMetadata(database);
        const {account} = metadata;
        const isSignedIn =
          account?.isSignedOut === false &&
          (await getServices().session.hasTokens(account.userId));
        set({...metadata, ...(await loadBacklog(database)), isSignedIn});
      });
    }

    function canSync(): boolean {
      const {account, isSignedIn, pendingDeletions} = get();
      const hasDeletion =
        account !== null && account.userId in pendingDeletions;
      return isSignedIn && (hasDeletion || getServices().isSyncOn());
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

    async function runSync(): Promise<AttemptResult> {
      await loadFacts();
      if (!canSync() || !connectivity.isOnline()) {
        return {outcome: 'skipped'};
      }
      set({isSyncing: true});
      await synchronize(getServices()).finally(loadFacts);
      return {outcome: getServices().isSyncOn() ? 'success' : 'skipped'};
    }

    async function attemptSync(): Promise<AttemptResult> {
      const result = await runSync().catch(classifyError);
      const outcome = result.outcome === 'skipped' ? null : result.outcome;
      set({isSyncing: false, outcome});
      return result;
    }

    async function applyAccountChange(): Promise<void> {
      await loadFacts().catch(reportError);
      scheduler.requestAttempt();
    }

    async function endRevokedSession(): Promise<void> {
      await loadFacts();
      const {account, isSignedIn} = get();
      if (
        account &&
        isSignedIn &&
        (await identityProvider.isCredentialRevoked(account.subject))
      ) {
        await getServices().session.endSession(account.userId);
      }
    }

    function checkCredential(): void {
      endRevokedSession().catch(reportError).then(scheduler.requestAttempt);
    }

    function startTriggers(): Unsubscribe {
      checkCredential();
      const stopFunctions = [
        identityProvider.addRevocationListener(checkCredential),
        appLifecycle.addListener(state => {
          // A suspended app's debounce timer would not fire.
          if (state === 'foreground' || get().hasPendingRecords) {
            scheduler.requestAttempt();
          }
        }),
        connectivity.addListener(isOnline => {
          set({isOnline});
          scheduler.requestAttempt();
        }),
        dataStore.subscribe(({writeCount}, previous) => {
          if (writeCount !== previous.writeCount && canSync()) {
            set(state =>
              state.hasPendingRecords ? state : {hasPendingRecords: true},
            );
            scheduler.debounceAttempt();
          }
        }),
        settingsStore.subscribe(({device}, previous) => {
          if (device.syncOn !== previous.device.syncOn) {
            scheduler.requestAttempt();
          }
        }),
        scheduler.dispose,
      ];
      return () => stopFunctions.forEach(stop => stop());
    }

    return {
      isAvailable: services !== null,
      account: null,
      pendingDeletions: {},
      pendingSignIn: null,
      isSignedIn: false,
      isOnline: connectivity.isOnline(),
      isSyncing: false,
      outcome: null,
      hasPendingRecords: false,
      failedRecordCount: 0,

      ...createAccountActions(stores, {
        getServices,
        getPendingSignIn: () => get().pendingSignIn,
        setPendingSignIn: pendingSignIn => set({pendingSignIn}),
        applyAccountChange,
      }),

      start: () => (services ? startTriggers() : () => undefined),

      syncNow: async () => {
        if (!services) {
          return;
        }
        if (get().failedRecordCount > 0) {
          await databaseQueue
            .runTask(database =>
              database.executeBatch(buildFailedRecordRequeue()),
            )
            .catch(reportError);
        }
        await scheduler.requestAttempt();
      },

      deleteAllData: async () => {
        await deleteDeviceData(stores);
        if (services) {
          await applyAccountChange();
        }
      },
    };
  });
}
