import {FREE_DHIKR_KEY} from '../../../src/model/counter/counter';
import type {GoalHistory} from '../../../src/model/goal/goalHistory';
import {findGoalConflict} from '../../../src/model/goal/goalJoin';
import {
  filterLiveRecords,
  type SyncedRecord,
} from '../../../src/model/sync/records';
import {loadDailyTotals} from '../../../src/services/db/dailyTotalRepository';
import {loadGoalHistory} from '../../../src/services/db/goalRepository';
import {HOUR_MS, MINUTE_MS} from '../../../src/utils/dates';
import {flushPromises} from '../../flushPromises';
import {exportText, importText} from './backupSteps';
import {
  deleteCustomRecord,
  editCustomDhikr,
  editCustomRoutine,
  tapCustomRoutine,
} from './libraryActions';
import {
  createShiftedClock,
  createSyncFixture,
  type SyncClient,
} from './syncClient';
import {createTapLedger, type Tap} from './tapLedger';

export const ACTION_NAMES = [
  'tap',
  'undo',
  'reset',
  'deleteEntry',
  'deleteAll',
  'setGoal',
  'exportBackup',
  'importBackup',
  'sync',
  'loseResponse',
  'goOffline',
  'goOnline',
  'relaunch',
] as const;

export const LIBRARY_ACTION_NAMES = [
  'openCustomDhikr',
  'editCustomRoutine',
  'tapCustomRoutine',
  'deleteCustomRecord',
] as const;

export type ActionName = (
  | typeof ACTION_NAMES
  | typeof LIBRARY_ACTION_NAMES
)[number];

export interface Step {
  actionName: ActionName;
  clientIndex: number;
  amount: number;
}

interface MetDay {
  date: string;
  goal: number;
  taps: Tap[];
  /** The goal changes that the device held. */
  goalChanges: SyncedRecord[];
}

const CLOCK_OFFSETS_MS = [0, -10 * MINUTE_MS, 24 * HOUR_MS];

export function loadDays({device}: SyncClient) {
  return loadDailyTotals(device.database, '2000-01-01', '2100-01-01');
}

/** Three real clients with offset clocks, and what the promises demand of them. */
export async function createSimulation() {
  const fixture = createSyncFixture();
  const {server} = fixture;
  const clients: SyncClient[] = [];
  for (const offsetMs of CLOCK_OFFSETS_MS) {
    clients.push(await fixture.addSignedInClient(createShiftedClock(offsetMs)));
  }
  const {taps, listTaps, recordCounting} = createTapLedger();
  const backups: {text: string; taps: Tap[]; goals: GoalHistory}[] = [];
  const metDays: MetDay[] = [];
  const chosenGoals: {date: string; goal: number; updatedAt: number}[] = [];
  const listShownTaps = async (client: SyncClient) =>
    listTaps(await client.listRecords());

  async function runCounting(client: SyncClient, count: () => unknown) {
    const before = await client.listRecords();
    await count();
    await flushPromises();
    return recordCounting(before, await client.listRecords());
  }

  const actions: Record<
    ActionName,
    (client: SyncClient, amount: number) => unknown
  > = {
    tap: async (client, amount) => {
      const {counter, openCounter} = client.counterStore.getState();
      // The counter screen closes when its dhikr no longer exists.
      if (counter.dhikrId && !client.readLibrary().findDhikr(counter.dhikrId)) {
        await openCounter(FREE_DHIKR_KEY);
      }
      await runCounting(client, () => client.tap(amount));
    },
    openCustomDhikr: async (client, amount) => {
      const dhikrId = await editCustomDhikr(client, amount);
      await client.counterStore.getState().openCounter({dhikrId, label: null});
    },
    editCustomRoutine,
    tapCustomRoutine: client =>
      runCounting(client, () => tapCustomRoutine(client)),
    deleteCustomRecord,
    undo: async client => {
      for (const tap of await runCounting(
        client,
        client.counterStore.getState().undoTap,
      )) {
        // An import after "Delete all" restores the tap despite a pending undo.
        tap.isDeleted ||= !tap.removals.has('deleteAll');
        tap.removals.add('undo');
      }
    },
    reset: client => client.counterStore.getState().resetSession(),
    deleteEntry: async (client, amount) => {
      const tallies = filterLiveRecords(await client.listRecords(), 'tally');
      if (tallies.length === 0) {
        return;
      }
      const {parentId, date} = tallies[amount % tallies.length].data;
      const entry = tallies.filter(
        ({data}) => data.parentId === parentId && data.date === date,
      );
      for (const tally of entry) {
        for (const tap of listTaps([tally])) {
          tap.removals.add('entryDeletion');
          // Another device's restoration is a tally that this one has not seen.
          tap.isDeleted ||= tally.data.restoreIndex >= tap.restoreIndex;
        }
      }
      await client.deleteEntry({parentId, date});
    },
    deleteAll: async client => {
      for (const tap of taps) {
        tap.removals.add('deleteAll');
        tap.isDeleted = true;
      }
      await client.deleteAllData();
    },
    setGoal: async (client, amount) => {
      const [date, goal] = [client.readToday(), amount * 2];
      await client.setGoal(goal);
      const {updatedAt} = (await client.listRecords()).find(
        ({id}) => id === date,
      )!;
      chosenGoals.push({date, goal, updatedAt});
    },
    exportBackup: async client =>
      backups.push({
        text: await exportText(client),
        taps: await listShownTaps(client),
        goals: await loadGoalHistory(client.device.database),
      }),
    importBackup: async (client, amount) => {
      const backup = backups[amount % backups.length];
      if (!backup) {
        return;
      }
      const shouldRestoreEntries = amount > 3;
      await client.sync();
      const date = client.readToday();
      const device = await loadGoalHistory(client.device.database);
      const conflict = findGoalConflict({device, incoming: backup.goals}, date);
      if (conflict) {
        chosenGoals.push({date, goal: conflict.device, updatedAt: Infinity});
      }
      await importText(client, backup.text, {
        shouldRestoreEntries,
        pickedSide: 'device',
      });
      const shownTaps = await listShownTaps(client);
      for (const tally of filterLiveRecords(
        await client.listRecords(),
        'tally',
      )) {
        for (const tap of listTaps([tally])) {
          tap.restoreIndex = Math.max(
            tap.restoreIndex,
            tally.data.restoreIndex,
          );
        }
      }
      for (const tap of backup.taps) {
        tap.isDeleted &&=
          !shouldRestoreEntries && !tap.removals.has('deleteAll');
        if (shownTaps.includes(tap) && tap.removals.size === 1) {
          tap.removals.delete('deleteAll');
        }
      }
    },
    sync: client => client.sync(),
    loseResponse: async (client, amount) => {
      let requestIndex = 0;
      server.isResponseDropped = () => requestIndex++ === amount % 3;
      await client.sync();
      server.isResponseDropped = () => false;
    },
    goOffline: client => client.setOnline(false),
    goOnline: client => client.setOnline(true),
    relaunch: async client => {
      clients[clients.indexOf(client)] = await client.relaunch();
    },
  };

  async function recordMetDays(client: SyncClient) {
    const records = await client.listRecords();
    for (const {date, total, goal} of await loadDays(client)) {
      if (total >= goal) {
        const dayTaps = listTaps(records).filter(tap => tap.date === date);
        metDays.push({
          date,
          goal,
          taps: dayTaps,
          goalChanges: filterLiveRecords(records, 'dayGoal'),
        });
      }
    }
  }

  /** True if the user raised the day's goal in a change that the device lacked. */
  const isGoalRaised = ({date, goal, goalChanges}: MetDay) =>
    chosenGoals.some(
      chosen =>
        chosen.date <= date &&
        chosen.goal > goal &&
        !goalChanges.some(
          ({id, updatedAt}) =>
            id === chosen.date && updatedAt >= chosen.updatedAt,
        ),
    );

  return {
    server,
    clients,
    taps,
    listShownTaps,
    listProtectedDates: () =>
      metDays
        .filter(
          day =>
            day.taps.every(tap => tap.removals.size === 0) &&
            !isGoalRaised(day),
        )
        .map(day => day.date),

    runSteps: async (steps: Step[]) => {
      for (const {actionName, clientIndex, amount} of steps) {
        for (const clock of [
          fixture.clock,
          ...clients.map(({device}) => device.clock),
        ]) {
          clock.setTime(clock.now() + amount ** 3 * MINUTE_MS);
        }
        await actions[actionName](clients[clientIndex], amount);
        await flushPromises();
        await recordMetDays(clients[clientIndex]);
      }
      await fixture.syncAll(clients);
    },
  };
}

export type Simulation = Awaited<ReturnType<typeof createSimulation>>;
