import type {SyncAccount} from '../../model/sync/syncAccount';
import {loadLatestUpdatedAt, loadSyncMetadata} from '../db/syncRepository';
import {
  storeAccountJoin,
  storeAccountRemoval,
  storeSignedOut,
  type HistoryChoice,
  type SignIn,
} from './accountChanges';
import type {SyncServices} from './syncRun';
import type {CoreStores} from '../coreServices';
import {clearDisplayedData} from './dataDeletion';

export interface AccountActions {
  /** Turns sync on. Stops at `pendingSignIn` if the history is another account's. */
  signIn(): Promise<void>;
  /** Completes `pendingSignIn`, or abandons it when `choice` is null. */
  resolveSignIn(choice: HistoryChoice | null): Promise<void>;
  signOut(): Promise<void>;
  /** Deletes the account and the server's copy; the device keeps its records. */
  deleteAccount(): Promise<void>;
}

interface AccountContext {
  /** Throws in a build without a server. */
  getServices(): SyncServices;
  getPendingSignIn(): SignIn | null;
  setPendingSignIn(signIn: SignIn | null): void;
  /** Shows the stored account, and starts a sync without awaiting it. */
  applyAccountChange(): Promise<void>;
}

export function createAccountActions(
  stores: CoreStores,
  {
    getServices,
    getPendingSignIn,
    setPendingSignIn,
    applyAccountChange,
  }: AccountContext,
): AccountActions {
  const {databaseQueue, settingsStore} = stores;
  const {identityProvider, generateId} = stores.dependencies;

  async function loadAccount(): Promise<SyncAccount | null> {
    return (await databaseQueue.runTask(loadSyncMetadata)).account;
  }

  async function completeSignIn(
    signIn: SignIn,
    choice: HistoryChoice,
  ): Promise<void> {
    await getServices().session.saveTokens(signIn.userId, signIn);
    await settingsStore.getState().updateDeviceSettings({syncOn: true});
    if ((await loadAccount())?.userId === signIn.userId) {
      await storeSignedOut(databaseQueue, false);
    } else {
      await storeAccountJoin(databaseQueue, signIn, choice, generateId());
    }
    if (choice === 'erase') {
      await clearDisplayedData(stores);
    }
    await applyAccountChange();
  }

  return {
    signIn: async () => {
      const credential = await identityProvider.signIn();
      if (!credential) {
        return;
      }
      const {subject, ...request} = credential;
      const signIn = {...(await getServices().api.signIn(request)), subject};
      const account = await loadAccount();
      const needsChoice =
        account !== null &&
        account.userId !== signIn.userId &&
        (await databaseQueue.runTask(loadLatestUpdatedAt)) !== null;
      if (needsChoice) {
        setPendingSignIn(signIn);
      } else {
        await completeSignIn(signIn, 'merge');
      }
    },

    resolveSignIn: async choice => {
      const signIn = getPendingSignIn();
      if (signIn && choice) {
        await completeSignIn(signIn, choice);
      } else if (signIn) {
        getServices().session.revokeTokens(signIn);
      }
      setPendingSignIn(null);
    },

    signOut: async () => {
      const account = await loadAccount();
      if (account) {
        await getServices().session.endSession(account.userId);
        await storeSignedOut(databaseQueue, true);
        await applyAccountChange();
      }
    },

    deleteAccount: async () => {
      const {api, session} = getServices();
      const account = await loadAccount();
      if (!account) {
        return;
      }
      try {
        await session.callAuthorized(account.userId, api.deleteAccount);
        await storeAccountRemoval(databaseQueue, account.userId);
        await session.endSession(account.userId);
        await settingsStore.getState().updateDeviceSettings({syncOn: false});
      } finally {
        // A refusal can have ended the session.
        await applyAccountChange();
      }
    },
  };
}
