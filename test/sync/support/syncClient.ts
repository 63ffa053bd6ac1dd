import {filterLiveRecords, getRecordKey} from '../../../src/model/sync/records';
import {getSyncStatus} from '../../../src/model/sync/syncStatus';
import type {HistoryChoice} from '../../../src/model/sync/syncAccount';
import {setFavourite} from '../../../src/services/collection/favouriteActions';
import {deleteEntry} from '../../../src/services/history/entryActions';
import {updateDeviceSettings} from '../../../src/services/settings/settingsActions';
import {
  deleteAccount,
  resolveSignIn,
  signIn,
  signOut,
} from '../../../src/services/sync/accountActions';
import {deleteAllData} from '../../../src/services/sync/dataDeletion';
import {syncNow} from '../../../src/services/sync/syncActions';
import {sumBy} from '../../../src/utils/arrays';
import {createDevice, type Device} from '../../createDevice';
import {createFakeClock, type FakeClock} from '../../fakes/clock';
import {flushPromises} from '../../flushPromises';
import {loadEntryTallyIds} from '../../historyRecords';
import {startServices} from '../../startServices';
import {createMemoryServer} from './memoryServer';
import type {TestServer} from './testServer';
import {loadAllRecords} from '../../loadAllRecords';

export const SUBJECT = 'first-user';

export function createTestClock() {
  return createFakeClock('2027-01-10T13:00:00+03:00', 'Europe/Istanbul');
}

export function createShiftedClock(shiftMs: number) {
  const clock = createTestClock();
  clock.setTime(clock.now() + shiftMs);
  return clock;
}

/** Runs the app's real services on `device`, without any screen. */
export async function startClient(server: TestServer, device: Device) {
  const services = await startServices(device);
  const getSyncState = () => services.syncStore.getState();
  const runAction = async (action: () => unknown) => {
    await action();
    await flushPromises();
  };

  return {
    ...services,
    getSyncState,
    getStatus: () =>
      getSyncStatus(
        getSyncState(),
        services.settingsStore.getState().device.syncOn,
      ),
    /** The sum of every day. */
    getTotal: () =>
      device.database.selectValue(
        'SELECT COALESCE(SUM(total), 0) FROM daily_totals',
      ) as number,
    listRecords: async () =>
      (await loadAllRecords(device.database)).sort((first, second) =>
        getRecordKey(first) < getRecordKey(second) ? -1 : 1,
      ),

    signIn: async (subject = SUBJECT) => {
      device.identityProvider.credential = await server.createCredential(
        subject,
      );
      await runAction(() => signIn(services));
    },
    sync: () => runAction(() => syncNow(services)),
    deleteAllData: () => runAction(() => deleteAllData(services)),
    deleteEntry: async (entry: {parentId: string; date: string}) =>
      deleteEntry(services, {
        tallyIds: await loadEntryTallyIds(device.database, entry),
      }),
    setOnline: (isOnline: boolean) =>
      runAction(() => device.connectivity.setOnline(isOnline)),
    setSyncOn: (syncOn: boolean) =>
      runAction(() => updateDeviceSettings(services, {syncOn})),
    setFavourite: (dhikrId: string, isFavourite: boolean) =>
      setFavourite(services, {dhikrId, isFavourite}),
    signOut: () => runAction(() => signOut(services)),
    resolveSignIn: (choice: HistoryChoice | null) =>
      runAction(() => resolveSignIn(services, choice)),
    deleteAccount: () => runAction(() => deleteAccount(services)),
    /** Taps the open counter. */
    tap: (tapCount: number) =>
      runAction(() => {
        for (let index = 0; index < tapCount; index++) {
          services.counterStore.getState().addTap();
        }
      }),
    relaunch: () => {
      services.stop();
      return startClient(server, device);
    },
  };
}

export type SyncClient = Awaited<ReturnType<typeof startClient>>;

/** An in-memory server and its devices, by default all on one clock. */
export function createSyncFixture() {
  const clock = createTestClock();
  const server = createMemoryServer(clock);
  const createServerDevice = (deviceClock: FakeClock = clock) =>
    createDevice({clock: deviceClock, httpClient: server.httpClient});
  const addClient = (deviceClock?: FakeClock) =>
    startClient(server, createServerDevice(deviceClock));

  return {
    clock,
    server,
    createServerDevice,
    addClient,
    addSignedInClient: async (deviceClock?: FakeClock) => {
      const client = await addClient(deviceClock);
      await client.signIn();
      return client;
    },
    /** Connects `clients` in order, and syncs until each has every change. */
    syncAll: async (clients: SyncClient[]) => {
      for (const client of [...clients, ...clients, ...clients]) {
        await client.setOnline(true);
        await client.sync();
      }
    },
    /** Lets time pass without running the debounce and retry timers. */
    skipTime: (durationMs = 1000) => clock.setTime(clock.now() + durationMs),
    getServerTotal: (subject = SUBJECT) =>
      sumBy(
        filterLiveRecords(
          server.findAccount(subject)?.listRecords() ?? [],
          'tally',
        ),
        ({data}) => data.count,
      ),
  };
}
