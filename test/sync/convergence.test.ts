import fc from 'fast-check';
import {getBuiltInRoutine} from '../../src/model/routine/routines';
import {STEP_ADVANCE_DELAY_MS} from '../../src/model/routine/sequence';
import {addBeads, removeBeads} from '../../src/services/counter/beadActions';
import {loadCorrectableTallies} from '../../src/services/db/correctionRepository';
import {loadDatedProgress} from '../../src/services/db/longTermGoalRepository';
import {
  deleteLongTermGoal,
  saveLongTermGoal,
} from '../../src/services/goal/longTermGoalActions';
import {addManualEntry} from '../../src/services/history/entryActions';
import {
  deletePracticeReminder,
  savePracticeReminder,
} from '../../src/services/reminder/practiceReminderActions';
import {sumBy} from '../../src/utils/arrays';
import {HOUR_MS, toLocalDate} from '../../src/utils/dates';
import {TODAY} from '../createDevice';
import {flushPromises} from '../flushPromises';
import {
  deleteCustomRecord,
  editCustomDhikr,
  editCustomRoutine,
  tapCustomRoutine,
} from './support/libraryActions';
import {
  createSyncFixture,
  createTestClock,
  type SyncClient,
} from './support/syncClient';

const PARAMETERS = {seed: 20270110, numRuns: 60};
const TIMEOUT_MS = PARAMETERS.numRuns * 5000;
const GOAL_IDS = [0, 1, 2].map(
  index => `00000000-0000-4000-8000-00000000000${index}`,
);
const REMINDER_IDS = [0, 1].map(
  index => `00000000-0000-4000-8000-00000000010${index}`,
);
const DHIKR_IDS = ['subhanallah', 'astaghfirullah'];

function createStepsArbitrary<Action extends string>(actions: Action[]) {
  const step = fc.record({
    action: fc.constantFrom(...actions),
    clientIndex: fc.nat(2),
    amount: fc.integer({min: 1, max: 12}),
  });
  return fc.array(step, {minLength: 20, maxLength: 60});
}

type Fixture = ReturnType<typeof createSyncFixture>;

function getCounterKey(amount: number) {
  return {dhikrId: DHIKR_IDS[amount % 2], label: null};
}

function loadGoals(client: SyncClient) {
  return loadDatedProgress(client.device.database, TODAY);
}

async function openCounter(client: SyncClient, amount: number) {
  await client.counterStore.getState().openCounter(getCounterKey(amount));
  return client.counterStore.getState();
}

/** Drops the response to request number `amount % 3` of one sync. */
async function syncWithDroppedResponse(
  {server}: Fixture,
  client: SyncClient,
  amount: number,
) {
  let requestIndex = 0;
  server.isResponseDropped = () => requestIndex++ === amount % 3;
  await client.sync();
  server.isResponseDropped = () => false;
}

async function expectConvergence(clients: SyncClient[]) {
  for (let round = 0; round < 3; round++) {
    for (const client of clients) {
      await client.setOnline(true);
      await client.sync();
    }
  }
  for (const client of clients) {
    expect(client.getStatus()).toBe('upToDate');
    expect(client.device.reportedErrors).toEqual([]);
    expect(await client.listRecords()).toEqual(await clients[0].listRecords());
    expect(client.getTotal()).toBe(clients[0].getTotal());
    expect(await loadGoals(client)).toEqual(await loadGoals(clients[0]));
  }
}

async function listTallies(client: SyncClient) {
  const records = await client.listRecords();
  return records.filter(record => record.type === 'tally' && !record.deleted);
}

describe('three devices with their own clocks', () => {
  /** Each action returns the number of taps that it added or removed. */
  function createActions(fixture: Fixture) {
    const entries: {sessionId: string; date: string; count: number}[] = [];
    return {
      tap: async (client: SyncClient, amount: number) => {
        await openCounter(client, amount);
        await client.tap(amount);
        return amount;
      },
      undo: async (client: SyncClient, amount: number) => {
        const {counter, undoTap} = await openCounter(client, amount);
        undoTap();
        return counter.undoableTally ? -1 : 0;
      },
      reset: async (client: SyncClient, amount: number) =>
        (await openCounter(client, amount)).resetSession(),
      countRoutine: async (client: SyncClient, amount: number) => {
        const {openSequence, dispatchAction} = client.sequenceStore.getState();
        await openSequence(getBuiltInRoutine('morning'));
        let tapCount = 0;
        for (let index = 0; index < amount; index++) {
          if (index % 3 === 1) {
            dispatchAction({type: 'skipStep'});
          } else if (dispatchAction({type: 'addTap'}) !== null) {
            tapCount++;
          }
          await client.device.clock.advance(STEP_ADVANCE_DELAY_MS);
        }
        return tapCount;
      },
      addEntry: async (client: SyncClient, count: number) => {
        const {device} = client;
        const date = toLocalDate(
          device.clock.now() - count * 6 * HOUR_MS,
          device.clock,
        );
        const entry = {sessionId: device.generateId(), date, count};
        entries.push(entry);
        await addManualEntry(client, {...entry, dhikrId: null, label: null});
        return count;
      },
      deleteEntry: async (client: SyncClient) => {
        const parentIds = (await listTallies(client)).map(
          tally => tally.data.parentId,
        );
        const index = entries.findIndex(entry =>
          parentIds.includes(entry.sessionId),
        );
        if (index === -1) {
          return 0;
        }
        const [{sessionId, date, count}] = entries.splice(index, 1);
        await client.deleteEntry({parentId: sessionId, date});
        return -count;
      },
      setGoal: (client: SyncClient, amount: number) => client.setGoal(amount),
      setFavourite: (client: SyncClient, amount: number) =>
        client.setFavourite(DHIKR_IDS[amount % 2], amount > 5),
      saveLongTermGoal: (client: SyncClient, amount: number) =>
        saveLongTermGoal(client, {
          id: GOAL_IDS[amount % 3],
          dhikrId: DHIKR_IDS[amount % 2],
          total: amount * 3,
          endDate: null,
          initialCount: amount,
        }),
      deleteLongTermGoal: (client: SyncClient, amount: number) =>
        deleteLongTermGoal(client, GOAL_IDS[amount % 3]),
      savePracticeReminder: (client: SyncClient, amount: number) =>
        savePracticeReminder(client, {
          id: REMINDER_IDS[amount % 2],
          subject: {kind: 'goal', id: GOAL_IDS[amount % 3]},
          timing: {kind: 'prayer', prayer: 'isha', offsetMinutes: amount},
          weekdays: [amount % 7],
          createdAt: amount,
        }),
      deletePracticeReminder: (client: SyncClient, amount: number) =>
        deletePracticeReminder(client, REMINDER_IDS[amount % 2]),
      tapCustomDhikr: async (client: SyncClient, amount: number) => {
        const dhikrId = await editCustomDhikr(client, amount);
        await client.counterStore
          .getState()
          .openCounter({dhikrId, label: null});
        await client.tap(amount);
        return amount;
      },
      editCustomRoutine,
      tapCustomRoutine,
      deleteCustomRecord,
      addBeads: async (client: SyncClient, amount: number) => {
        await addBeads(client, getCounterKey(amount), amount);
        return amount;
      },
      removeBeads: async (client: SyncClient, amount: number) => {
        const key = getCounterKey(amount);
        const tallies = await loadCorrectableTallies(
          client.device.database,
          key,
          client.deviceId,
          client.readToday(),
        );
        await removeBeads(client, key, amount);
        return -Math.min(
          amount,
          sumBy(tallies, tally => tally.count),
        );
      },
      jumpClock: async ({device: {clock}}: SyncClient, amount: number) =>
        clock.setTime(clock.now() + (amount - 6) * 7 * HOUR_MS),
      setOnline: (client: SyncClient, amount: number) =>
        client.setOnline(amount > 5),
      sync: (client: SyncClient) => client.sync(),
      dropResponse: (client: SyncClient, amount: number) =>
        syncWithDroppedResponse(fixture, client, amount),
    };
  }

  type Action = keyof ReturnType<typeof createActions>;
  const actionNames = Object.keys(
    createActions(createSyncFixture()),
  ) as Action[];

  it(
    'converge and lose no tap',
    () =>
      fc.assert(
        fc.asyncProperty(createStepsArbitrary(actionNames), async steps => {
          const fixture = createSyncFixture();
          const actions = createActions(fixture);
          const clients = await Promise.all(
            [0, 1, 2].map(() => fixture.addSignedInClient(createTestClock())),
          );
          let expectedTotal = 0;
          for (const {action, clientIndex, amount} of steps) {
            expectedTotal +=
              (await actions[action](clients[clientIndex], amount)) ?? 0;
            await flushPromises();
          }

          await expectConvergence(clients);

          expect(clients[0].getTotal()).toBe(expectedTotal);
        }),
        PARAMETERS,
      ),
    TIMEOUT_MS,
  );
});
