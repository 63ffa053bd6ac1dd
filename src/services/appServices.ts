import type {StoreApi} from 'zustand';
import type {AppDependencies} from '../platform/dependencies';
import type {Unsubscribe} from '../platform/subscription';
import {
  createCoreStores,
  startCoreStores,
  type CoreStores,
} from './coreServices';
import {startLiveActivityUpdates} from './widget/liveActivityUpdates';
import {createReminderStore, type ReminderState} from '../stores/reminderStore';
import {createSyncStore, type SyncState} from '../stores/syncStore';
import {startWidgetUpdates} from './widget/widgetUpdates';

export interface AppStores extends CoreStores {
  reminderStore: StoreApi<ReminderState>;
  syncStore: StoreApi<SyncState>;
}

export async function createAppStores(
  dependencies: AppDependencies,
): Promise<AppStores> {
  const coreStores = await createCoreStores(dependencies);
  return {
    ...coreStores,
    reminderStore: createReminderStore(coreStores),
    syncStore: createSyncStore(coreStores),
  };
}

/** Starts every timer and listener; the returned function stops them all. */
export function startAppStores(stores: AppStores): Unsubscribe {
  const stopFunctions = [
    startCoreStores(stores),
    stores.reminderStore.getState().start(),
    stores.syncStore.getState().start(),
    startWidgetUpdates(stores),
    startLiveActivityUpdates(stores),
  ];
  return () => stopFunctions.forEach(stop => stop());
}
