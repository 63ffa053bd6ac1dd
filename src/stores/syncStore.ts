import {createStore, type StoreApi} from 'zustand';
import type {Unsubscribe} from '../platform/subscription';
import type {CoreStores} from './createCoreStores';

export interface SyncState {
  start(): Unsubscribe;
  /** Resolves after one attempt, or at once when none is possible. */
  syncNow(): Promise<void>;
}

export function createSyncStore(_stores: CoreStores): StoreApi<SyncState> {
  return createStore<SyncState>(() => ({
    start: () => () => undefined,
    syncNow: async () => undefined,
  }));
}
