import {createStore, type StoreApi} from 'zustand';
import type {Unsubscribe} from '../platform/subscription';
import type {CoreStores} from './createCoreStores';

export interface ReminderState {
  start(): Unsubscribe;
}

export function createReminderStore(
  _stores: CoreStores,
): StoreApi<ReminderState> {
  return createStore<ReminderState>(() => ({start: () => () => undefined}));
}
