import {getRecordKey} from '../../../src/model/sync/records';
import {getSyncStatus} from '../../../src/model/sync/syncStatus';
import {loadAllRecords} from '../../../src/services/db/backupRepository';
import {buildFavouriteWrite} from '../../../src/services/db/collectionRepository';
import {createDevice, type Device} from '../../createDevice';
import {createFakeClock, type FakeClock} from '../../fakes/clock';
import {flushPromises} from '../../flushPromises';
import {startStores} from '../../startStores';
import {createMemoryServer} from './memoryServer';
import type {TestServer} from './testServer';

export const SUBJECT = 'first-user';

export function createTestClock() {
  return createFakeClock('2027-01-10T13:00:00+03:00', 'Europe/Istanbul');
}

/** Runs the app's real stores on `device`, without any screen. */
export async function startClient(server: TestServer, device: Device) {
  const stores = await startStores(device);
  const getSyncState = () => stores.syncStore.getState();
  const runAction = async (action: () => unknown) => {
    await action();
    await flushPromises();
  };

  return {
    ...stores,
    getSyncState,
    getStatus: () =>
      getSyncStatus(
        getSyncState(),
        stores.settingsStore.getState().device.syncOn,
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
      await runAction(getSyncState().signIn);
    },
    sync: () => runAction(getSyncState().syncNow),
    deleteAllData: () => runAction(getSyncState().deleteAllData),
    setOnline: (isOnline: boolean) =>
      runAction(() => device.connectivity.setOnline(isOnline)),
    setSyncOn: (syncOn: boolean) =>
      runAction(() =>
        stores.settingsStore.getState().updateDeviceSettings({syncOn}),
      ),
    setGoal: (goal: number) =>
      stores.settingsStore.getState().saveSetting('dailyGoal', goal),
    setFavourite: (dhikrId: string, isFavourite: boolean) =>
      stores.saveEdit([
        buildFavouriteWrite(dhikrId, isFavourite, device.clock.now()),
      ]),
    /** Taps the open counter. */
    tap: (tapCount: number) =>
      runAction(() => {
        for (let index = 0; index < tapCount; index++) {
          stores.counterStore.getState().tap();
        }
      }),
    relaunch: () => {
      stores.stop();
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
    /** Lets time pass without running the debounce and retry timers. */
    skipTime: (durationMs = 1000) => clock.setTime(clock.now() + durationMs),
    getServerTotal: (subject = SUBJECT) =>
      (server.findAccount(subject)?.listRecords() ?? []).reduce(
        (total, record) =>
          total + (record.type === 'tally' ? record.data.count : 0),
        0,
      ),
  };
}
