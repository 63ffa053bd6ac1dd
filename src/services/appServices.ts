import type {StoreApi} from 'zustand';
import type {AppDependencies} from '../platform/dependencies';
import {combineSubscriptions, type Unsubscribe} from '../platform/subscription';
import {createSyncStore, type SyncState} from '../stores/syncStore';
import {createCoreServices, type CoreServices} from './coreServices';
import {startReminderUpdates} from './reminder/reminderUpdates';
import {createSyncEngine, type SyncEngine} from './sync/syncEngine';
import {startSyncTriggers} from './sync/syncTriggers';
import {startTimeUpdates} from './timeUpdates';
import {startLiveActivityUpdates} from './widget/liveActivityUpdates';
import {startWidgetUpdates} from './widget/widgetUpdates';

/** The first parameter of every action. */
export interface AppServices extends CoreServices {
  syncStore: StoreApi<SyncState>;
  /** Null without a server address or without Sign in with Apple. */
  syncEngine: SyncEngine | null;
}

export async function createAppServices(
  dependencies: AppDependencies,
): Promise<AppServices> {
  const {connectivity, httpClient, identityProvider} = dependencies;
  const services = await createCoreServices(dependencies);
  const syncStore = createSyncStore(connectivity.isOnline());
  const syncEngine =
    httpClient && identityProvider.isSupported
      ? createSyncEngine(services, syncStore, httpClient)
      : null;
  return {...services, syncStore, syncEngine};
}

/** Starts every timer and listener; the returned function stops them all. */
export function startAppServices(services: AppServices): Unsubscribe {
  const {databaseQueue, i18n, settingsStore, syncEngine} = services;
  return combineSubscriptions([
    settingsStore.subscribe(({language}, previous) => {
      if (language !== previous.language) {
        i18n.changeLanguage(language);
      }
    }),
    startTimeUpdates(services),
    startReminderUpdates(services),
    startWidgetUpdates(services),
    startLiveActivityUpdates(services),
    ...(syncEngine ? [startSyncTriggers(services, syncEngine)] : []),
    databaseQueue.dispose,
  ]);
}
