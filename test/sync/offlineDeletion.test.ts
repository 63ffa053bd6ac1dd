import {TAP_PUSH_DELAY_MS} from '../../src/services/sync/syncScheduler';
import {HOUR_MS, MINUTE_MS} from '../../src/utils/dates';
import {flushPromises} from '../flushPromises';
import {exportText, importText} from './support/backupSteps';
import {
  createSyncFixture,
  createTestClock,
  type SyncClient,
} from './support/syncClient';

const DAY_MS = 24 * HOUR_MS;

/** Two offline devices with their own clocks, an hour after their last sync. */
async function createOfflinePair() {
  const fixture = createSyncFixture();
  const phone = await fixture.addSignedInClient(createTestClock());
  const tablet = await fixture.addSignedInClient(createTestClock());
  const skipTime = (durationMs = HOUR_MS) => {
    fixture.skipTime(durationMs);
    shiftClock(phone, durationMs);
    shiftClock(tablet, durationMs);
  };
  await phone.setOnline(false);
  await tablet.setOnline(false);
  skipTime();

  /** Connects `clients` in order, and returns each one's total and the server's. */
  const syncTotals = async (clients = [tablet, phone]) => {
    skipTime();
    await fixture.syncAll(clients);
    return [
      ...clients.map(client => client.getTotal()),
      fixture.getServerTotal(),
    ];
  };
  return {...fixture, phone, tablet, skipTime, syncTotals};
}

function shiftClock({device: {clock}}: SyncClient, shiftMs: number) {
  clock.setTime(clock.now() + shiftMs);
}

describe.each([
  ['before', ['tablet', 'phone']],
  ['after', ['phone', 'tablet']],
] as const)('a device that connects %s the deleting one', (_name, order) => {
  async function createOrderedPair() {
    const pair = await createOfflinePair();
    return {
      ...pair,
      syncTotals: () => pair.syncTotals(order.map(name => pair[name])),
    };
  }

  it('loses its older taps', async () => {
    const {phone, tablet, skipTime, syncTotals} = await createOrderedPair();
    await tablet.tap(3);
    skipTime();

    await phone.deleteAllData();

    expect(await syncTotals()).toEqual([0, 0, 0]);
  });

  it('loses its older edits', async () => {
    const {phone, tablet, skipTime, syncTotals} = await createOrderedPair();
    await tablet.setFavourite('subhanallah', true);
    skipTime();

    await phone.deleteAllData();
    await syncTotals();

    expect(await tablet.listRecords()).toEqual([]);
  });

  it('does not return the taps that the deleting one held from a backup', async () => {
    const {phone, tablet, skipTime, syncTotals} = await createOrderedPair();
    await tablet.tap(3);
    await importText(phone, await exportText(tablet));
    skipTime();

    await phone.deleteAllData();

    expect(await syncTotals()).toEqual([0, 0, 0]);
  });

  it('keeps only the later taps of a counter that it used on both sides', async () => {
    const {phone, tablet, skipTime, syncTotals} = await createOrderedPair();
    await tablet.tap(3);
    await tablet.device.clock.advance(TAP_PUSH_DELAY_MS);
    skipTime();
    await phone.deleteAllData();
    skipTime();

    await tablet.tap(2);

    expect(await syncTotals()).toEqual([2, 2, 2]);
  });

  it.each([
    [0, DAY_MS],
    [0, -DAY_MS],
    [DAY_MS, 0],
    [-DAY_MS, 0],
    [-DAY_MS, DAY_MS],
  ])(
    'keeps later taps if its clock moves %i ms before them and %i ms after',
    async (earlierShiftMs, laterShiftMs) => {
      const {phone, tablet, skipTime, syncTotals} = await createOrderedPair();
      await phone.deleteAllData();
      skipTime();

      shiftClock(tablet, earlierShiftMs);
      await tablet.tap(2);
      shiftClock(tablet, laterShiftMs);

      expect(await syncTotals()).toEqual([2, 2, 2]);
    },
  );

  it('keeps later taps if its clock is set forward and it pulls before it pushes', async () => {
    const {phone, tablet, server, skipTime, syncTotals} =
      await createOrderedPair();
    await phone.deleteAllData();
    skipTime();
    await tablet.tap(2);
    shiftClock(tablet, DAY_MS);

    server.limits.isQuotaExceeded = true;
    await tablet.setOnline(true);
    server.limits.isQuotaExceeded = false;

    expect(await syncTotals()).toEqual([2, 2, 2]);
  });

  it.each([0, -DAY_MS])(
    'keeps a later import if its clock moves %i ms before it and is then set forward',
    async earlierShiftMs => {
      const {phone, tablet, skipTime, syncTotals} = await createOrderedPair();
      await phone.tap(3);
      const text = await exportText(phone);
      await phone.deleteAllData();
      skipTime();

      shiftClock(tablet, earlierShiftMs);
      await importText(tablet, text);
      shiftClock(tablet, DAY_MS);

      expect(await syncTotals()).toEqual([3, 3, 3]);
    },
  );

  it('loses older, synced taps that it undid with its clock set back', async () => {
    const {phone, tablet, skipTime, syncTotals} = await createOrderedPair();
    await tablet.tap(3);
    skipTime(MINUTE_MS);
    await tablet.setOnline(true);
    await tablet.setOnline(false);
    skipTime();
    await phone.deleteAllData();

    shiftClock(tablet, -DAY_MS);
    tablet.counterStore.getState().undoTap();
    await flushPromises();
    shiftClock(tablet, DAY_MS);

    expect(await syncTotals()).toEqual([0, 0, 0]);
  });
});

it('keeps taps that followed a deletion in the counter that was open at a sign-in', async () => {
  const {phone, addClient, server, skipTime, syncTotals} =
    await createOfflinePair();
  const newClient = await addClient();
  await newClient.tap(3);
  server.isResponseDropped = route => route === 'GET /sync/pull';
  await newClient.signIn();
  skipTime();
  await phone.deleteAllData();
  skipTime();

  await newClient.tap(2);
  server.isResponseDropped = () => false;

  expect(await syncTotals([newClient, phone])).toEqual([2, 2, 2]);
});

describe('the deleting device', () => {
  it("spares later taps when its clock is set back by less than the deletion's age", async () => {
    const {phone, tablet, skipTime, syncTotals} = await createOfflinePair();
    await tablet.tap(3);
    await tablet.setOnline(true);
    skipTime();
    await phone.deleteAllData();
    skipTime(MINUTE_MS);
    await tablet.tap(2);

    shiftClock(phone, -30 * MINUTE_MS);

    expect(await syncTotals()).toEqual([2, 2, 2]);
  });

  it('covers every earlier tap when its clock was set back and it sends at once', async () => {
    const {phone, tablet, skipTime, syncTotals} = await createOfflinePair();
    await tablet.tap(3);
    await tablet.setOnline(true);
    skipTime(MINUTE_MS);
    await phone.setSyncOn(false);
    await phone.setOnline(true);
    shiftClock(phone, -30 * MINUTE_MS);

    await phone.deleteAllData();

    expect(await syncTotals()).toEqual([0, 0, 0]);
  });

  it('covers a push that was in flight when the app was killed', async () => {
    const {phone, server, clock, skipTime, syncTotals} =
      await createOfflinePair();
    const {request, response} = server.httpClient.interceptors;
    request.use(config => clock.createDelay(2000).then(() => config));
    // The killed process never sees the response.
    response.use(() => new Promise(() => undefined));
    await phone.tap(5);
    await phone.setOnline(true);
    await phone.deleteAllData();
    await clock.advance(2000);
    shiftClock(phone, 2000);
    request.clear();
    response.clear();
    skipTime();

    expect(await syncTotals([await phone.relaunch()])).toEqual([0, 0]);
  });
});
