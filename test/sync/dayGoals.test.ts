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
