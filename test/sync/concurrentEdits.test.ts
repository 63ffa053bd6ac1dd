import {filterLiveRecords} from '../../src/model/sync/records';
import {
  removeReminderTime,
  saveReminderTime,
  setReminderSwitches,
} from '../../src/services/reminder/reminderActions';
import {HOUR_MS, MINUTE_MS} from '../../src/utils/dates';
import {flushPromises} from '../flushPromises';
import {exportText, importText} from './support/backupSteps';
import {
  createSyncFixture,
  createTestClock,
  type SyncClient,
} from './support/syncClient';

const DAY_MS = 24 * HOUR_MS;
const DHIKR_KEY = {dhikrId: 'subhanallah', label: null};

/** Two devices on one account. The second has a clock of its own. */
async function createPair() {
  const fixture = createSyncFixture();
  const secondClock = createTestClock();
  const first = await fixture.addSignedInClient();
  const second = await fixture.addSignedInClient(secondClock);
  const shiftSecondClock = (shiftMs: number) =>
    secondClock.setTime(secondClock.now() + shiftMs);
  const syncBoth = () => fixture.syncAll([first, second]);
  return {
    ...fixture,
    first,
    second,
    shiftSecondClock,
    syncBoth,
    skipTime: (durationMs = MINUTE_MS) => {
      fixture.skipTime(durationMs);
      shiftSecondClock(durationMs);
    },
    expectTotals: async (expected: number) => {
      await syncBoth();
      expect([
        first.getTotal(),
        second.getTotal(),
        fixture.getServerTotal(),
      ]).toEqual(Array(3).fill(expected));
    },
  };
}

async function deleteFirstEntry(client: SyncClient) {
  const [tally] = filterLiveRecords(await client.listRecords(), 'tally');
  await client.deleteEntry(tally.data);
}

describe('a deletion on one device', () => {
  it.each([
    ['all data', (client: SyncClient) => client.deleteAllData()],
    ['the entry', deleteFirstEntry],
  ])(
    "of %s does not return with the other's next tap",
    async (_name, runDeletion) => {
      const {first, second, syncBoth, skipTime, expectTotals} =
        await createPair();
      await second.tap(40);
      await syncBoth();
      skipTime();
      await runDeletion(first);
      await first.sync();
      skipTime();

      await second.tap(1);

      await expectTotals(1);
    },
  );

  it('of an entry keeps the taps that it had not seen', async () => {
    const {first, second, syncBoth, skipTime, expectTotals} =
      await createPair();
    await second.tap(14);
    await syncBoth();
    await second.setOnline(false);
    await second.tap(33);
    skipTime();

    await deleteFirstEntry(first);

    await expectTotals(33);
  });

  it("of an entry wins over the other's later undo", async () => {
    const {first, second, syncBoth, skipTime, expectTotals} =
      await createPair();
    await second.tap(14);
    await syncBoth();
    await deleteFirstEntry(first);
    skipTime();

    second.counterStore.getState().undoTap();

    await expectTotals(0);
  });

  it('of all data keeps later taps, although a record is dated tomorrow', async () => {
    const {first, second, shiftSecondClock, syncBoth, skipTime, expectTotals} =
      await createPair();
    shiftSecondClock(DAY_MS);
    await second.setGoal(200);
    await syncBoth();
    shiftSecondClock(-DAY_MS);
    await first.setOnline(false);
    await first.deleteAllData();
    skipTime();

    await second.tap(500);
    await second.sync();

    await expectTotals(500);
  });

  it.each([
    ['is ten minutes behind', 0],
    ['was ten minutes behind until after the tap', 10 * MINUTE_MS],
  ])(
    'of all data keeps the later tap of a device whose clock %s',
    async (_name, correctionMs) => {
      const {
        first,
        second,
        shiftSecondClock,
        syncBoth,
        skipTime,
        expectTotals,
      } = await createPair();
      shiftSecondClock(-10 * MINUTE_MS);
      await syncBoth();
      await first.deleteAllData();
      skipTime();

      await second.tap(3);
      shiftSecondClock(correctionMs);

      await expectTotals(3);
    },
  );

  it('of all data keeps later taps when its clock is set back before it reconnects', async () => {
    const {first, second, shiftSecondClock, syncBoth, skipTime, expectTotals} =
      await createPair();
    shiftSecondClock(DAY_MS);
    await first.tap(40);
    await syncBoth();
    await second.setOnline(false);
    skipTime();
    await second.deleteAllData();
    skipTime();
    await first.tap(500);
    await first.sync();

    shiftSecondClock(-DAY_MS);

    await expectTotals(500);
  });

  it("of all data, made offline, keeps a new device's later import", async () => {
    const {first, addClient, syncBoth, skipTime, expectTotals} =
      await createPair();
    await first.tap(40);
    await syncBoth();
    const text = await exportText(first);
    await first.setOnline(false);
    await first.deleteAllData();
    skipTime();
    const newClient = await addClient();

    await importText(newClient, text);
    await newClient.signIn();

    await expectTotals(40);
  });

  it('of all data keeps the name of a counter that is tapped while it is applied', async () => {
    const {first, second, syncBoth, skipTime} = await createPair();
    await second.counterStore.getState().openNamedCounter('Salawat');
    await syncBoth();
    skipTime();
    await first.deleteAllData();
    second.device.database.writeDelayMs = 10;
    second.sync();
    await flushPromises();

    await second.tap(1);
    await second.device.clock.advance(1000);

    expect(await second.listRecords()).toMatchObject([
      {data: {label: 'Salawat'}},
      {data: {count: 1}},
    ]);
  });

  it('of all data schedules no reminder at a time that the other had removed', async () => {
    const {first, second, syncBoth, skipTime} = await createPair();
    await saveReminderTime(second, {originalTime: '20:00', time: '13:00'});
    await setReminderSwitches(second, {remindersOn: true});
    await syncBoth();
    skipTime();

    await first.deleteAllData();

    await syncBoth();
    expect(second.device.notifier.notices).toEqual([]);
  });
});

describe('edits on two devices', () => {
  it('keep a favourite that is added again after a removal dated 2099', async () => {
    const {first, second, shiftSecondClock, syncBoth} = await createPair();
    const shiftMs = 72 * 365 * DAY_MS;
    shiftSecondClock(shiftMs);
    await second.setFavourite('subhanallah', false);
    await syncBoth();
    shiftSecondClock(-shiftMs);

    await second.setFavourite('subhanallah', true);

    await syncBoth();
    expect(
      filterLiveRecords(await first.listRecords(), 'favourite'),
    ).toHaveLength(1);
  });

  it('keep both a reset and a later change of target', async () => {
    const {first, second, syncBoth, skipTime} = await createPair();
    await first.counterStore.getState().openCounter(DHIKR_KEY);
    await second.counterStore.getState().openCounter(DHIKR_KEY);
    await first.tap(10);
    await syncBoth();
    first.counterStore.getState().resetSession();
    await first.tap(2);
    skipTime();

    second.counterStore.getState().setTarget(50);

    await syncBoth();
    for (const {counterStore} of [first, second]) {
      expect(counterStore.getState().counter).toMatchObject({
        count: 2,
        target: 50,
      });
    }
  });

  it('keep both added reminder times, and a removal', async () => {
    const {first, second, syncBoth} = await createPair();
    await saveReminderTime(first, {originalTime: null, time: '07:00'});
    await removeReminderTime(first, '20:00');

    await saveReminderTime(second, {originalTime: null, time: '13:00'});

    await syncBoth();
    for (const {settingsStore} of [first, second]) {
      expect(settingsStore.getState().reminderTimes).toEqual([
        '07:00',
        '13:00',
      ]);
    }
  });
});
