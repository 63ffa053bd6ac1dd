import type {i18n} from 'i18next';
import mitt from 'mitt';
import type {StoreApi} from 'zustand';
import {createI18n} from '../i18n/createI18n';
import type {CountingChange} from '../model/counter/countingChanges';
import {isGoalMet} from '../model/goal/progress';
import {RECORD_TYPES, type RecordType} from '../model/sync/records';
import {
  DatabaseCorruptError,
  type Database,
  type SqlStatement,
} from '../platform/database';
import type {AppDependencies} from '../platform/dependencies';
import {createCounterStore, type CounterState} from '../stores/counterStore';
import {createLibraryStore, type LibraryState} from '../stores/libraryStore';
import {createProgressStore, type ProgressState} from '../stores/progressStore';
import {createReminderStore, type ReminderState} from '../stores/reminderStore';
import {
  createSaveStatusStore,
  type SaveStatus,
} from '../stores/saveStatusStore';
import {
  createSequenceStore,
  type SequenceStoreState,
} from '../stores/sequenceStore';
import {createSettingsStore, type SettingsState} from '../stores/settingsStore';
import type {Reloadable, StoreContext} from '../stores/storeContext';
import {createTimeStore, type TimeState} from '../stores/timeStore';
import type {AppEventMap, AppEvents} from './appEvents';
import {applyTimeout} from './applyTimeout';
import {createDatabaseQueue} from './db/databaseQueue';
import {migrateDatabase} from './db/migrateDatabase';
import {
  loadDeviceIdentity,
  STARTUP_READ_TIMEOUT_MS,
  type DeviceIdentity,
} from './deviceIdentity';
import {loadPosition} from './schedule/positionStorage';
import {loadDeviceSettings} from './settings/deviceSettingsStorage';
import {convertStoredSettings} from './sync/historyJoin';

export const RELOAD_RETRY_DELAY_MS = 1000;

/** What counting and editing need; reminders, widgets and sync build on it. */
export interface CoreServices extends StoreContext, DeviceIdentity {
  events: AppEvents;
  i18n: i18n;
  timeStore: StoreApi<TimeState>;
  saveStatusStore: StoreApi<SaveStatus>;
  libraryStore: StoreApi<LibraryState>;
  settingsStore: StoreApi<SettingsState>;
  progressStore: StoreApi<ProgressState>;
  counterStore: StoreApi<CounterState>;
  sequenceStore: StoreApi<SequenceStoreState>;
  reminderStore: StoreApi<ReminderState>;
  /**
   * Runs `buildStatements` and their transaction as one database task, then
   * reloads `types`. Rejects only if nothing was written.
   */
  saveEdit(
    types: readonly RecordType[],
    buildStatements: (
      database: Database,
    ) => Iterable<SqlStatement> | Promise<Iterable<SqlStatement>>,
  ): Promise<void>;
  /** Reloads the stores that show `types`. It retries in place of rejecting. */
  reloadRecords(types: readonly RecordType[]): Promise<void>;
}

/** Opens and migrates the database, and loads the stores from it. */
export async function createCoreServices(
  dependencies: AppDependencies,
): Promise<CoreServices> {
  const {clock, keyValueStorage, reportError} = dependencies;
  const database = await dependencies.openDatabase();
  await migrateDatabase(database);
  const [identity, deviceSettings] = await Promise.all([
    loadDeviceIdentity(database, dependencies),
    loadDeviceSettings(keyValueStorage),
  ]);
  const timeStore = createTimeStore(clock);
  // A position that arrives after the timeout still applies.
  await applyTimeout(
    loadPosition(dependencies.secureStorage, identity.installationId).then(
      savedPosition => timeStore.getState().updateTime({savedPosition}),
    ),
    clock,
    {timeoutMs: STARTUP_READ_TIMEOUT_MS, description: 'Reading the position'},
  ).catch(reportError);

  const events = mitt<AppEventMap>();
  const saveStatusStore = createSaveStatusStore();
  const databaseQueue = createDatabaseQueue(database, clock, {
    onWriteSuccess: changes => {
      saveStatusStore.setState({hasUnsavedChanges: false});
      events.emit('countingStored', changes);
    },
    onWriteFailure: error => {
      saveStatusStore.setState({hasUnsavedChanges: true});
      reportError(error);
    },
    onCorruption: () => events.emit('corruptionFound'),
  });
  const libraryStore = createLibraryStore();
  const context: StoreContext = {
    dependencies,
    databaseQueue,
    deviceId: identity.deviceId,
    recordChanges,
    readLibrary: () => libraryStore.getState().library,
    readToday: () => {
      timeStore.getState().updateTime();
      return timeStore.getState().today;
    },
    readSchedule: () => {
      timeStore.getState().updateTime();
      return timeStore.getState().schedule;
    },
  };
  // Stores load in this order, and the later ones read the library.
  const stores = {
    libraryStore,
    settingsStore: createSettingsStore(context, deviceSettings),
    progressStore: createProgressStore(context),
    counterStore: createCounterStore(context),
    sequenceStore: createSequenceStore(context),
  };
  stores.settingsStore.subscribe(({dayStartHour}) =>
    timeStore.getState().updateTime({dayStartHour}),
  );

  function recordChanges(changes: CountingChange[]): void {
    const {progress, applyChanges} = stores.progressStore.getState();
    databaseQueue.enqueueChanges(changes);
    if (!applyChanges(changes)) {
      reloadRecords(['tally']);
    }
    events.emit('countingChanged', changes);
    if (
      isGoalMet(progress) !==
      isGoalMet(stores.progressStore.getState().progress)
    ) {
      events.emit('goalStatusChanged');
    }
  }

  function loadStores(types: readonly RecordType[]): Promise<void> {
    return databaseQueue.runTask(async () => {
      for (const store of Object.values(stores)) {
        const {recordTypes, load}: Reloadable = store.getState();
        if (recordTypes.some(type => types.includes(type))) {
          await load(database);
        }
      }
    });
  }

  function reloadRecords(types: readonly RecordType[]): Promise<void> {
    return loadStores(types)
      .catch(error => {
        reportError(error);
        if (!(error instanceof DatabaseCorruptError)) {
          clock.startTimer(() => reloadRecords(types), RELOAD_RETRY_DELAY_MS);
        }
      })
      .then(() => events.emit('recordsReloaded', types));
  }

  await convertStoredSettings(database, context.readToday(), clock);
  await loadStores(RECORD_TYPES);
  const {language, region} = stores.settingsStore.getState();
  return {
    ...context,
    ...identity,
    ...stores,
    events,
    i18n: createI18n(language, region),
    timeStore,
    saveStatusStore,
    reminderStore: createReminderStore(),
    reloadRecords,
    saveEdit: async (types, buildStatements) => {
      await databaseQueue.runTask(async () =>
        database.executeBatch(await buildStatements(database)),
      );
      events.emit('editStored');
      await reloadRecords(types);
    },
  };
}
