import {createStore, type StoreApi} from 'zustand';
import type {SignIn} from '../model/sync/syncAccount';
import type {SyncStatusInput} from '../model/sync/syncStatus';

export interface SyncState extends SyncStatusInput {
  /** A sign-in that waits for the user to merge or erase the history. */
  pendingSignIn: SignIn | null;
}

export function createSyncStore(isOnline: boolean): StoreApi<SyncState> {
  return createStore<SyncState>(() => ({
    account: null,
    pendingDeletions: {},
    pendingSignIn: null,
    isSignedIn: false,
    isOnline,
    isSyncing: false,
    outcome: null,
    hasPendingRecords: false,
    failedRecordCount: 0,
  }));
}
