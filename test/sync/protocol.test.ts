import {TAP_PUSH_DELAY_MS} from '../../src/services/sync/syncScheduler';
import {HOUR_MS} from '../../src/utils/dates';
import {flushPromises} from '../flushPromises';
import {
  createSyncFixture,
  createTestClock,
  SUBJECT,
} from './support/syncClient';

async function createPair() {
  const fixture = createSyncFixture();
  const first = await fixture.addSignedInClient();
  const second = await fixture.addSignedInClient();
  fixture.server.takeRoutes();
  return {...fixture, first, second};
}

describe('merging', () => {
  it('keeps the later of two goals', async () => {
    const {first, second, skipTime} = await createPair();
    await first.setGoal(200);
    skipTime();
    await second.setGoal(300);

    await second.sync();
    await first.sync();

    expect(first.settingsStore.getState().dailyGoal).toBe(300);
  });

  it("takes the server's copy on a tie", async () => {
    const {first, second} = await createPair();
    await first.setGoal(200);
    await second.setGoal(300);

    await first.sync();
    await second.sync();

    expect(second.settingsStore.getState().dailyGoal).toBe(200);
  });

  it('lets a device whose clock is behind change what it pulled', async () => {
    const {first, addSignedInClient} = await createPair();
    await first.setGoal(200);
    await first.sync();
    const slowClock = createTestClock();
    slowClock.setTime(slowClock.now() - HOUR_MS);
    const slowClient = await addSignedInClient(slowClock);

    await slowClient.setGoal(300);
    await slowClient.sync();
    await first.sync();

    expect(first.settingsStore.getState().dailyGoal).toBe(300);
  });

  it('uploads taps that were made while a push was in flight', async () => {
    const {first, server, clock, getServerTotal} = await createPair();
    await first.tap(3);
    server.delayMs = 100;
    first.sync();
    await flushPromises();

    await first.tap(2);
    await clock.advance(TAP_PUSH_DELAY_MS + 1000);

    expect(getServerTotal()).toBe(5);
    expect(first.getStatus()).toBe('upToDate');
  });

  it('shows pulled taps in an open counter without losing its own', async () => {
    const {first, second, server, clock} = await createPair();
    await second.tap(10);
    await second.sync();
    server.delayMs = 100;
    first.sync();
    await flushPromises();

    await first.tap(4);
    await clock.advance(200);

    expect(first.counterStore.getState().counter.count).toBe(14);
  });

  it('does not double taps whose acknowledgement was lost', async () => {
    const {first, server, getServerTotal} = await createPair();
    await first.tap(3);
    server.isResponseDropped = () => true;
    await first.sync();

    server.isResponseDropped = () => false;
    await first.sync();

    expect([first.getTotal(), getServerTotal()]).toEqual([3, 3]);
  });

  it('keeps only the id and the version of a deleted record, everywhere', async () => {
    const {first, second, server} = await createPair();
    await first.setFavourite('subhanallah', true);
    await first.sync();
    await second.sync();

    await first.setFavourite('subhanallah', false);
    await first.sync();
    await second.sync();

    const expected = [
      {
        type: 'favourite',
        id: 'subhanallah',
        updatedAt: expect.any(Number),
        deleted: true,
      },
    ];
    expect(await first.listRecords()).toEqual(expected);
    expect(await second.listRecords()).toEqual(expected);
    expect(server.findAccount(SUBJECT)?.listRecords()).toEqual(expected);
  });

  it("does not reload the screens for the echo of the device's own push", async () => {
    const {first} = await createPair();
    await first.tap(3);
    const onReload = jest.fn();
    first.events.on('recordsReloaded', onReload);

    await first.sync();

    expect(onReload).not.toHaveBeenCalled();
  });

  it('pulls what another device pushed before its own push', async () => {
    const {first, second} = await createPair();
    await second.tap(5);
    await second.sync();
    await first.tap(3);

    await first.sync();

    expect(first.getTotal()).toBe(8);
  });
});

describe('the cursor', () => {
  it('stays before a page whose write failed', async () => {
    const {first, second} = await createPair();
    await first.tap(3);
    await first.sync();
    second.device.database.failingWriteCount = 1;
    await second.sync();
    expect(second.getStatus()).toBe('retrying');

    await second.sync();

    expect(second.getTotal()).toBe(3);
  });

  it('survives a relaunch', async () => {
    const {first, server} = await createPair();
    await first.tap(3);
    await first.sync();
    server.takeRoutes();

    await first.relaunch();

    expect(server.requests.map(({input}) => input.since)).toEqual([2]);
  });
});

describe('a rejected record', () => {
  async function rejectFavourite() {
    const pair = await createPair();
    pair.server.limits.rejectedTypes = ['favourite'];
    await pair.first.setFavourite('subhanallah', true);
    await pair.first.tap(3);
    await pair.first.sync();
    pair.server.limits.rejectedTypes = [];
    return pair;
  }

  it('is counted as failed and does not block the others', async () => {
    const {first, getServerTotal} = await rejectFavourite();

    expect(first.getStatus()).toBe('recordsFailed');
    expect(first.getSyncState().failedRecordCount).toBe(1);
    expect(getServerTotal()).toBe(3);
  });

  it('is skipped by automatic syncs', async () => {
    const {first} = await rejectFavourite();

    const relaunched = await first.relaunch();

    expect(relaunched.getStatus()).toBe('recordsFailed');
  });

  it('is sent again on "Sync now"', async () => {
    const {first} = await rejectFavourite();

    await first.sync();

    expect(first.getStatus()).toBe('upToDate');
  });

  it('is sent again after its next change', async () => {
    const {first, clock} = await rejectFavourite();

    await first.setFavourite('subhanallah', false);
    await clock.advance(5000);

    expect(first.getStatus()).toBe('upToDate');
  });
});
