import type {i18n} from 'i18next';
import type {StoreApi} from 'zustand';
import {createI18n} from '../i18n/createI18n';
import type {AppDependencies} from '../platform/dependencies';
import type {Unsubscribe} from '../platform/subscription';
import {createDatabaseQueue} from './db/databaseQueue';
import {migrateDatabase} from './db/migrateDatabase';
import {loadDeviceIdentity} from './deviceIdentity';
import {loadDeviceSettings} from './settings/deviceSettingsStorage';
import {createCounterStore, type CounterState} from '../stores/counterStore';
import {createDataStore, type DataState} from '../stores/dataStore';
import {createProgressStore, type ProgressState} from '../stores/progressStore';
import {createSequenceStore, type SequenceState} from '../stores/sequenceStore';
import {createSettingsStore, type SettingsState} from '../stores/settingsStore';
import type {StoreContext} from '../stores/storeContext';
import {createTimeStore, type TimeState} from '../stores/timeStore';

/** The stores that counting needs; reminders, widgets and sync build on them. */
export interface CoreStores extends StoreContext {
  i18n: i18n;
  dataStore: StoreApi<DataState>;
  timeStore: StoreApi<TimeState>;
  settingsStore: StoreApi<SettingsState>;
  progressStore: StoreApi<ProgressState>;
  counterStore: StoreApi<CounterState>;
  sequenceStore: StoreApi<SequenceState>;
}

/** Opens and migrates the database, and loads the stores from it. */
export async function createCoreStores(
  dependencies: AppDependencies,
): Promise<CoreStores> {
  const {clock, keyValueStorage, reportError} = dependencies;
  const database = await dependencies.openDatabase();
  await migrateDatabase(database);
  const [identity, deviceSettings] = await Promise.all([
    loadDeviceIdentity(database, dependencies),
    loadDeviceSettings(keyValueStorage),
  ]);

  const dataStore = createDataStore();
  const incrementWriteCount = (): void =>
    dataStore.setState(({writeCount}) => ({writeCount: writeCount + 1}));
  const databaseQueue = createDatabaseQueue(database, clock, {
    onWriteSuccess: () => {
      dataStore.setState({hasUnsavedChanges: false});
      incrementWriteCount();
    },
    onWriteFailure: error => {
      dataStore.setState({hasUnsavedChanges: true});
      reportError(error);
    },
  });

  const context: StoreContext = {
    ...identity,
    dependencies,
    databaseQueue,
    recordChanges: changes => {
      databaseQueue.enqueueChanges(changes);
      if (!progressStore.getState().applyChanges(changes)) {
        context.reloadData().catch(reportError);
      }
      dataStore.setState({latestChanges: changes});
    },
    saveEdit: async statements => {
      await databaseQueue.runTask(() => database.executeBatch(statements));
      incrementWriteCount();
      await context.reloadData();
    },
    reloadData: () =>
      databaseQueue.runTask(async () => {
        await settingsStore.getState().load(database);
        await progressStore.getState().load(database);
        await counterStore.getState().load(database);
        await sequenceStore.getState().load(database);
        dataStore.setState(({revision}) => ({revision: revision + 1}));
      }),
  };
  const settingsStore = createSettingsStore(context, deviceSettings);
  const progressStore = createProgressStore(context);
  const counterStore = createCounterStore(context);
  const sequenceStore = createSequenceStore(context);
  await context.reloadData();

  return {
    ...context,
    i18n: createI18n(settingsStore.getState().language),
    dataStore,
    timeStore: createTimeStore(dependencies),
    settingsStore,
    progressStore,
    counterStore,
    sequenceStore,
  };
}

/** Keeps `stores` current across midnight, travel and returns to the app. */
export function startCoreStores(stores: CoreStores): Unsubscribe {
  const {appLifecycle, reportError} = stores.dependencies;
  const reloadData = (): Promise<void> =>
    stores.reloadData().catch(reportError);
  const stopFunctions = [
    stores.timeStore.getState().start(),
    stores.timeStore.subscribe((time, previous) => {
      stores.sequenceStore.getState().expireIdleRuns();
      if (
        time.today !== previous.today ||
        time.utcOffset !== previous.utcOffset
      ) {
        reloadData();
      }
    }),
    appLifecycle.addListener(state => {
      if (state === 'foreground') {
        reloadData();
      }
    }),
    stores.settingsStore.subscribe(({language}, previous) => {
      if (language !== previous.language) {
        stores.i18n.changeLanguage(language);
      }
    }),
    stores.databaseQueue.dispose,
  ];
  return () => stopFunctions.forEach(stop => stop());
}
