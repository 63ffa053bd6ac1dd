import {addManualEntry} from '../../src/services/history/entryActions';
import {HOUR_MS} from '../../src/utils/dates';
import {
  createSyncFixture,
  SUBJECT,
  type SyncClient,
} from './support/syncClient';

/** Two devices that counted yesterday with goals of 10 and 500, then signed in. */
async function createJoinedPair() {
  const fixture = createSyncFixture();
  const first = await fixture.addClient();
  const second = await fixture.addClient();
  await first.setGoal(10);
  await first.tap(10);
  fixture.skipTime();
  await second.setGoal(500);
  await second.tap(1);
  fixture.skipTime(24 * HOUR_MS);
  await first.signIn();
  await second.signIn();
  return {...fixture, first, second};
}

async function listDayGoals(client: SyncClient) {
  const records = await client.listRecords();
  return records.flatMap(record =>
    record.type === 'dayGoal' ? record.data.goal : [],
  );
}

describe('the day goals of a first sign-in', () => {
  it('survive a restore of the server, whichever device uploads first', async () => {
    const {first, second, server} = await createJoinedPair();
    server.findAccount(SUBJECT)?.restoreEmptyBackup();

    await second.sync();
    await first.sync();

    expect(await listDayGoals(first)).toEqual([10]);
    expect(await listDayGoals(second)).toEqual([10]);
  });

  it('do not return after "Delete all my data"', async () => {
    const {first, second} = await createJoinedPair();

    await first.deleteAllData();
    await second.sync();
    await first.sync();

    expect(await listDayGoals(first)).toEqual([]);
    expect(await listDayGoals(second)).toEqual([]);
  });
});

describe('a manual entry for a past day', () => {
  function addEntry(client: SyncClient, date: string) {
    const sessionId = client.device.generateId();
    const entry = {
      sessionId,
      date,
      dhikrId: null,
      label: null,
      count: 10,
    };
    return addManualEntry(client, entry);
  }

  it("keeps that day's goal, which the device has not pulled yet", async () => {
    const {addSignedInClient, skipTime} = createSyncFixture();
    const first = await addSignedInClient();
    const second = await addSignedInClient();
    await first.setGoal(10);
    await first.tap(10);
    await first.sync();
    skipTime(24 * HOUR_MS);

    await addEntry(second, '2027-01-10');
    await second.sync();
    await first.sync();

    expect(await listDayGoals(first)).toEqual([10]);
  });

  it('stays in the streak when a device with another goal signs in', async () => {
    const {addSignedInClient, addClient, skipTime} = createSyncFixture();
    const first = await addSignedInClient();
    const second = await addClient();
    await first.setGoal(10);
    await first.tap(10);
    skipTime(24 * HOUR_MS);
    await second.tap(1);
    skipTime(24 * HOUR_MS);
    await addEntry(first, '2027-01-11');
    await first.sync();

    await second.signIn();
    await first.sync();

    expect(first.progressStore.getState().progress.previousStreak).toBe(2);
  });
});
