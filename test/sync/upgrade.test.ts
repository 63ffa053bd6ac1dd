import {randomUUID} from 'node:crypto';
import {copyFileSync} from 'node:fs';
import path from 'node:path';
import {
  filterLiveRecords,
  syncedRecordSchema,
} from '../../src/model/sync/records';
import {loadConsecutiveDays} from '../../src/services/db/dailyTotalRepository';
import {
  EDIT_PUSH_DELAY_MS,
  PULL_INTERVAL_MS,
} from '../../src/services/sync/syncScheduler';
import {HOUR_MS} from '../../src/utils/dates';
import {createDevice} from '../createDevice';
import context from '../fixtures/database-v2-context.json';
import {setUpTemporaryDirectory} from '../temporaryDirectory';
import {exportText, importText} from './support/backupSteps';
import {
  createSyncFixture,
  startClient,
  SUBJECT,
  type SyncClient,
} from './support/syncClient';

// The first release wrote both fixtures. It synced from 5 to 7 January, then
// counted 40 offline on the 8th, and set a goal of 50 on the 9th without a tap.
const EXPECTED_DAYS = [
  '100 of 100',
  '33 of 33',
  '34 of 33',
  '40 of 33',
  '0 of 50',
  '0 of 50',
];

const getTemporaryPath = setUpTemporaryDirectory();

function createReleasedFixture() {
  const fixture = createSyncFixture();
  const account = fixture.server.addAccount(SUBJECT, context);
  context.serverRecords.forEach(record => account.storeRecord(record, 1));

  /** `editSql` changes the version 2 database before the upgrade. */
  const upgradeDevice = (editSql = '') => {
    const databasePath = getTemporaryPath(`${randomUUID()}.sqlite`);
    copyFileSync(
      path.join(__dirname, '../fixtures/database-v2.sqlite'),
      databasePath,
    );
    const {httpClient} = fixture.server;
    const device = createDevice({
      clock: fixture.clock,
      httpClient,
      databasePath,
    });
    device.getHardwareId = async () => 'phone';
    device.secureStorage.items.set('installationId', context.installationId);
    device.database.connection.exec(editSql);
    return startClient(fixture.server, device);
  };
  return {...fixture, account, upgradeDevice};
}

function buildPendingDeletionSql(requestedAt: number) {
  return `DELETE FROM tallies;
    UPDATE metadata SET value = json_set(value, '$.pendingDeletions."${context.userId}"', ${requestedAt})
      WHERE key = 'sync'`;
}

async function listDays({device}: SyncClient) {
  const days = await loadConsecutiveDays(
    device.database,
    '2027-01-05',
    '2027-01-10',
  );
  return days.map(({total, goal}) => `${total} of ${goal}`);
}

describe('a version 2 database', () => {
  it('keeps the total and the goal of every day', async () => {
    expect(
      await listDays(await createReleasedFixture().upgradeDevice()),
    ).toEqual(EXPECTED_DAYS);
  });

  it('keeps its goal choice and its reminder times', async () => {
    const client = await createReleasedFixture().upgradeDevice();

    expect(client.settingsStore.getState()).toMatchObject({
      dailyGoal: 50,
      hasChosenGoal: true,
      reminderTimes: ['07:00', '13:30'],
    });
  });

  it('keeps its favourites', async () => {
    const client = await createReleasedFixture().upgradeDevice();

    expect(
      filterLiveRecords(await client.listRecords(), 'favourite'),
    ).toMatchObject([{id: 'subhanallah'}]);
  });

  it("keeps a counter's target, also after Finish", async () => {
    const {counterStore} = await createReleasedFixture().upgradeDevice();
    await counterStore
      .getState()
      .openCounter({dhikrId: 'astaghfirullah', label: null});

    counterStore.getState().closeSession();

    expect(counterStore.getState().counter.target).toBe(70);
  });

  it("keeps a counter's target after Finish from an occasion", async () => {
    const {counterStore} = await createReleasedFixture().upgradeDevice();
    const key = {dhikrId: 'astaghfirullah', label: null};
    await counterStore.getState().openCounter(key, 3);

    counterStore.getState().closeSession();
    await counterStore.getState().openCounter(key);

    expect(counterStore.getState().counter.target).toBe(70);
  });

  it('can undo a tap of the first release', async () => {
    const client = await createReleasedFixture().upgradeDevice();

    client.counterStore.getState().undoTap();

    await client.sync();
    expect((await listDays(client))[2]).toBe('33 of 33');
  });

  it('uploads its unsent counts and goal', async () => {
    const {upgradeDevice, addSignedInClient} = createReleasedFixture();
    await (await upgradeDevice()).signIn();

    expect(await listDays(await addSignedInClient())).toEqual(EXPECTED_DAYS);
  });

  it("does not override another device's goal with its unsent daily copies", async () => {
    const {upgradeDevice, addSignedInClient, clock, syncAll} =
      createReleasedFixture();
    clock.setTime('2027-01-07T20:00:00+03:00');
    const other = await addSignedInClient();
    await other.setGoal(20);
    clock.setTime('2027-01-10T13:00:00+03:00');
    const upgraded = await upgradeDevice();
    await upgraded.signIn();

    await syncAll([other, upgraded]);

    expect((await listDays(other))[3]).toBe('40 of 20');
  });

  it('sends its pending deletion', async () => {
    const {upgradeDevice, getServerTotal} = createReleasedFixture();
    const client = await upgradeDevice(buildPendingDeletionSql(1799500000000));

    await client.signIn();

    expect(getServerTotal()).toBe(0);
  });

  it("sends its pending deletion after another upgraded device's", async () => {
    const {upgradeDevice, clock, skipTime, getServerTotal} =
      createReleasedFixture();
    const first = await upgradeDevice(buildPendingDeletionSql(1799500000000));
    await first.signIn();
    await first.tap(3);
    await first.sync();
    skipTime();
    const second = await upgradeDevice(buildPendingDeletionSql(clock.now()));

    await second.signIn();

    expect(getServerTotal()).toBe(0);
  });

  it('spares later taps after a deletion that it dated by a fast clock', async () => {
    const {upgradeDevice, addSignedInClient, clock, skipTime, getServerTotal} =
      createReleasedFixture();
    const other = await addSignedInClient();
    // Stands for the first release's request, which the server dated by its own clock.
    await other.deleteAllData();
    skipTime();
    await other.tap(3);
    await other.sync();
    skipTime();
    const client = await upgradeDevice(`DELETE FROM tallies;
      UPDATE metadata SET value = json_set(value, '$.account.deletedBefore', ${
        clock.now() + HOUR_MS
      })
        WHERE key = 'sync'`);

    await client.signIn();

    expect(getServerTotal()).toBe(3);
  });

  it('does not bring back the goal and reminder times that another device deleted', async () => {
    const {upgradeDevice, addSignedInClient, skipTime, account} =
      createReleasedFixture();
    await (await addSignedInClient()).deleteAllData();
    skipTime();

    await (await upgradeDevice()).signIn();

    expect(account.listRecords()).toEqual([]);
  });

  it('does not bring back reminder times that were replaced before the upgrade', async () => {
    const {upgradeDevice, addSignedInClient, account, clock} =
      createReleasedFixture();
    const data = {value: ['07:00', '09:00']};
    account.storeRecord(
      {
        type: 'setting',
        id: 'reminderTimes',
        updatedAt: clock.now(),
        deleted: false,
        data,
      },
      clock.now(),
    );
    const other = await addSignedInClient();
    await other.sync();
    const upgraded = await upgradeDevice();

    await upgraded.signIn();
    await clock.advance(PULL_INTERVAL_MS);

    expect(
      [other, upgraded].map(
        client => client.settingsStore.getState().reminderTimes,
      ),
    ).toEqual([data.value, data.value]);
  });

  it('brings values past the limits within the schema, and keeps their total', async () => {
    const {upgradeDevice, addClient} = createReleasedFixture();
    const client = await upgradeDevice(`
      UPDATE tallies SET count = ${2 ** 31}, updated_at = ${
      2 ** 53
    }, last_tap_at = ${2 ** 53 - 1}
        WHERE count = 100`);
    const other = await addClient();

    await importText(other, await exportText(client));

    expect((await listDays(other))[0]).toBe(`${2 ** 31} of 100`);
    expect(
      syncedRecordSchema.array().safeParse(await client.listRecords()).error,
    ).toBeUndefined();
  });
});

describe("the first release's records on the server", () => {
  it('leave no change waiting on a device that has converted them', async () => {
    const {addSignedInClient, clock} = createReleasedFixture();
    const client = await addSignedInClient();

    await clock.advance(EDIT_PUSH_DELAY_MS);

    expect(client.getStatus()).toBe('upToDate');
  });

  it.each([0, 1])(
    'open whole on a new device with %i taps of its own',
    async tapCount => {
      const client = await createReleasedFixture().addClient();
      await client.tap(tapCount);

      await client.signIn();

      expect(await listDays(client)).toEqual([
        ...EXPECTED_DAYS.slice(0, 3),
        '0 of 33',
        '0 of 33',
        `${tapCount} of 33`,
      ]);
      expect(client.settingsStore.getState().reminderTimes).toEqual([
        '07:00',
        '13:30',
      ]);
    },
  );
});
