import {createStore, type StoreApi} from 'zustand';
import type {Unsubscribe} from '../platform/subscription';
import type {CoreStores} from './createCoreStores';

export interface SyncState {
  start(): Unsubscribe;
}

export function createSyncStore(_stores: CoreStores): StoreApi<SyncState> {
  return createStore<SyncState>(() => ({start: () => () => undefined}));
}
