import {loadConsecutiveDays} from '../../src/services/db/dailyTotalRepository';
import {addManualEntry} from '../../src/services/history/entryActions';
import {HOUR_MS} from '../../src/utils/dates';
import {TODAY} from '../createDevice';
import {exportText, importText} from './support/backupSteps';
import {
  createSyncFixture,
  SUBJECT,
  type SyncClient,
} from './support/syncClient';

const DAY_MS = 24 * HOUR_MS;
const TOMORROW = '2027-01-11';

async function describeDay({device}: SyncClient, date: string) {
  const [{total, goal}] = await loadConsecutiveDays(
    device.database,
    date,
    date,
  );
  return `${total} of ${goal}`;
}

function addEntry(client: SyncClient, date: string, count: number) {
  const sessionId = client.device.generateId();
  return addManualEntry(client, {
    sessionId,
    date,
    count,
    dhikrId: null,
    label: null,
  });
}

describe('a goal change', () => {
  it('applies to a day without taps that gets an entry later', async () => {
    const {addClient, skipTime} = createSyncFixture();
    const client = await addClient();
    await client.tap(1);
    skipTime(DAY_MS);
    await client.setGoal(50);
    skipTime(DAY_MS);

    await addEntry(client, TOMORROW, 60);

    expect(await describeDay(client, TOMORROW)).toBe('60 of 50');
  });

  it('leaves the default goal to earlier days', async () => {
    const {addClient, skipTime} = createSyncFixture();
    const client = await addClient();
    skipTime(DAY_MS);
    await client.setGoal(500);

    await addEntry(client, TODAY, 100);

    expect(await describeDay(client, TODAY)).toBe('100 of 100');
  });

  it('survives the taps of a device that has not pulled it', async () => {
    const {addSignedInClient, skipTime, syncAll} = createSyncFixture();
    const [first, second] = [
      await addSignedInClient(),
      await addSignedInClient(),
    ];
    await second.setOnline(false);
    await first.setGoal(33);
    await first.tap(33);
    await first.sync();
    skipTime();
    await second.tap(1);
    skipTime(DAY_MS);

    await syncAll([second, first]);

    expect(await describeDay(first, TODAY)).toBe('34 of 33');
  });

  it('replaces one that a wrong clock dated in the future', async () => {
    const {addClient, skipTime} = createSyncFixture();
    const client = await addClient();
    skipTime(DAY_MS);
    await client.setGoal(500);
    skipTime(-DAY_MS);

    await client.setGoal(33);

    expect(await describeDay(client, TOMORROW)).toBe('0 of 33');
  });

  it('leaves a later day met, and applies again after it', async () => {
    const {addClient, skipTime} = createSyncFixture();
    const client = await addClient();
    skipTime(DAY_MS);
    await client.tap(100);
    skipTime(-DAY_MS);

    await client.setGoal(500);

    expect(await describeDay(client, TOMORROW)).toBe('100 of 100');
    expect(await describeDay(client, '2027-01-12')).toBe('0 of 500');
  });
});

describe.each<
  [string, (old: SyncClient, joining: SyncClient) => Promise<unknown>]
>([
  [
    'a first sign-in',
    async (old, joining) => {
      await old.signIn();
      await joining.signIn();
    },
  ],
  [
    'an import',
    async (old, joining) => importText(joining, await exportText(old)),
  ],
])('two histories that join at %s', (_name, joinHistories) => {
  async function createPair() {
    const fixture = createSyncFixture();
    return {
      ...fixture,
      old: await fixture.addClient(),
      joining: await fixture.addClient(),
    };
  }

  it("keep the old streak against a new phone's default goal", async () => {
    const {old, joining, skipTime} = await createPair();
    await old.setGoal(33);
    await old.tap(33);
    skipTime(DAY_MS);
    await old.tap(33);
    await joining.tap(1);
    skipTime(DAY_MS);

    await joinHistories(old, joining);

    expect(joining.progressStore.getState().progress).toMatchObject({
      previousStreak: 2,
      goal: 33,
    });
  });

  it('keep a day that only the joining device met', async () => {
    const {old, joining, skipTime} = await createPair();
    await old.setGoal(500);
    await old.tap(200);
    await joining.tap(100);
    skipTime(DAY_MS);

    await joinHistories(old, joining);

    expect(await describeDay(joining, TODAY)).toBe('300 of 100');
    expect(await describeDay(joining, TOMORROW)).toBe('0 of 500');
  });

  it('do not make a day met that neither met', async () => {
    const {old, joining, skipTime} = await createPair();
    await old.setGoal(500);
    await old.tap(200);
    await joining.tap(1);
    skipTime(DAY_MS);

    await joinHistories(old, joining);

    expect(await describeDay(joining, TODAY)).toBe('201 of 500');
  });

  it('keep the goal that only the joining device chose', async () => {
    const {old, joining} = await createPair();
    await old.tap(1);
    await joining.setGoal(33);

    await joinHistories(old, joining);

    expect(await describeDay(joining, TODAY)).toBe('1 of 33');
  });
});

describe('the goals of a first sign-in', () => {
  /** Two devices that counted yesterday with goals of 10 and 500. */
  async function createPairBeforeJoin() {
    const fixture = createSyncFixture();
    const first = await fixture.addSignedInClient();
    const second = await fixture.addClient();
    await first.setGoal(10);
    await first.tap(10);
    await first.sync();
    fixture.skipTime();
    await second.setGoal(500);
    await second.tap(1);
    fixture.skipTime(DAY_MS);
    return {...fixture, first, second};
  }

  it('wait for the user to pick one when both sides chose', async () => {
    const {second} = await createPairBeforeJoin();

    await second.signIn();

    expect(second.getSyncState().account?.goalConflict).toEqual({
      device: 500,
      incoming: 10,
    });
  });

  it('are joined after a relaunch when the first pull was lost', async () => {
    const {second, server} = await createPairBeforeJoin();
    server.isResponseDropped = route => route === 'GET /sync/pull';
    await second.signIn();
    server.isResponseDropped = () => false;

    expect(await describeDay(await second.relaunch(), TODAY)).toBe('11 of 10');
  });

  it('survive a restore of the server, whichever device uploads first', async () => {
    const {first, second, server, syncAll} = await createPairBeforeJoin();
    await second.signIn();
    server.findAccount(SUBJECT)?.restoreEmptyBackup();

    await syncAll([second, first]);

    expect(await describeDay(first, TODAY)).toBe('11 of 10');
    expect(await describeDay(second, TODAY)).toBe('11 of 10');
  });

  it('do not return after "Delete all my data"', async () => {
    const {first, second, syncAll, skipTime} = await createPairBeforeJoin();
    await second.signIn();
    skipTime();

    await first.deleteAllData();

    await syncAll([second, first]);
    expect(await first.listRecords()).toEqual([]);
    expect(await second.listRecords()).toEqual([]);
  });
});
