import {createStore, type StoreApi} from 'zustand';
import type {PendingSignIn} from '../model/sync/syncAccount';
import type {SyncStatusInput} from '../model/sync/syncStatus';

export interface SyncState extends SyncStatusInput {
  pendingSignIn: PendingSignIn | null;
  /** When the latest `Retry-After` ends, by this device's clock. */
  throttledUntil: number;
}

export function createSyncStore(isOnline: boolean): StoreApi<SyncState> {
  return createStore<SyncState>(() => ({
    account: null,
    pendingDeletions: {},
    pendingSignIn: null,
    isSignedIn: false,
    isOnline,
    isSyncing: false,
    isSyncRequested: false,
    outcome: null,
    throttledUntil: 0,
    hasPendingRecords: false,
    failedRecordCount: 0,
  }));
}
