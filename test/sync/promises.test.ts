import fc from 'fast-check';
import {filterLiveRecords} from '../../src/model/sync/records';
import type {PendingRecord} from '../../src/services/db/syncRepository';
import {
  ACTION_NAMES,
  createSimulation,
  LIBRARY_ACTION_NAMES,
  loadDays,
  type ActionName,
  type Simulation,
} from './support/simulation';

const PARAMETERS = {
  seed: 20270110,
  numRuns: Number(process.env.PROPERTY_RUN_COUNT ?? 60),
  endOnFailure: true,
};
const TIMEOUT_MS = PARAMETERS.numRuns * 5000;
const FREQUENT_ACTION_NAMES: ActionName[] = [
  'tap',
  'tap',
  'tap',
  'sync',
  'sync',
  'goOffline',
];

function checkSimulations(
  actionNames: readonly ActionName[],
  assertResult: (simulation: Simulation) => Promise<void>,
  removeRule?: (simulation: Simulation) => void,
) {
  const step = fc.record({
    actionName: fc.constantFrom(...actionNames, ...FREQUENT_ACTION_NAMES),
    clientIndex: fc.nat(2),
    amount: fc.integer({min: 1, max: 6}),
  });
  return fc.assert(
    fc.asyncProperty(
      fc.noBias(fc.array(step, {minLength: 40, maxLength: 60})),
      async steps => {
        const simulation = await createSimulation();
        removeRule?.(simulation);
        await simulation.runSteps(steps);
        await assertResult(simulation);
      },
    ),
    PARAMETERS,
  );
}

async function assertTaps({clients, taps, listShownTaps}: Simulation) {
  const shownTaps = await listShownTaps(clients[0]);
  expect({
    lost: taps.filter(
      tap => tap.removals.size === 0 && !shownTaps.includes(tap),
    ),
    returned: shownTaps.filter(tap => tap.isDeleted),
    doubled: shownTaps.filter((tap, index) => shownTaps.indexOf(tap) !== index),
  }).toEqual({lost: [], returned: [], doubled: []});
  for (const client of clients) {
    expect(await client.listRecords()).toEqual(await clients[0].listRecords());
    expect(client.getTotal()).toBe(shownTaps.length);
    expect(client.device.reportedErrors).toEqual([]);
  }
}

async function assertNames({clients}: Simulation) {
  for (const client of clients) {
    const records = await client.listRecords();
    const runs = filterLiveRecords(records, 'sequenceRun');
    const {findDhikr, findRoutine} = client.readLibrary();
    const unnamedTallies = filterLiveRecords(records, 'tally').filter(
      ({data: {dhikrId, parentId}}) => {
        const run = runs.find(({id}) => id === parentId);
        return (
          (dhikrId && !findDhikr(dhikrId)) ||
          (run && !findRoutine(run.data.routineId))
        );
      },
    );
    expect(unnamedTallies).toEqual([]);
  }
}

async function assertMetDays({clients, listProtectedDates}: Simulation) {
  const days = await loadDays(clients[0]);
  const metDates = days
    .filter(day => day.total >= day.goal)
    .map(day => day.date);
  expect(metDates).toEqual(expect.arrayContaining(listProtectedDates()));
}

describe('three devices whose clocks disagree', () => {
  it(
    'lose no tap, double none and bring no deleted one back',
    () => checkSimulations(ACTION_NAMES, assertTaps),
    TIMEOUT_MS,
  );

  it(
    'keep the taps of custom dhikrs and routines, each with its name',
    () =>
      checkSimulations(
        [...ACTION_NAMES, ...LIBRARY_ACTION_NAMES],
        async simulation => {
          await assertTaps(simulation);
          await assertNames(simulation);
        },
      ),
    TIMEOUT_MS,
  );

  it(
    'keep a met day met, unless its counts are deleted or its goal is raised',
    () =>
      checkSimulations(
        [...ACTION_NAMES.filter(name => name !== 'deleteAll'), 'setGoal'],
        assertMetDays,
      ),
    TIMEOUT_MS,
  );
});

describe('the simulation', () => {
  it.each<[string, (simulation: Simulation) => void]>([
    [
      'sent tallies keep growing',
      ({clients}) =>
        clients.forEach(
          ({databaseQueue}) => (databaseQueue.closeSegment = () => undefined),
        ),
    ],
    [
      'a deletion has no age',
      ({server}) =>
        server.httpClient.interceptors.request.use(config => ({
          ...config,
          params: {...config.params, ageMs: 0, notAfter: undefined},
        })),
    ],
    [
      'a pushed tally has no age',
      ({server}) =>
        server.httpClient.interceptors.request.use(config => {
          config.data?.records?.forEach(
            (record: PendingRecord) => delete record.changeAgeMs,
          );
          return config;
        }),
    ],
  ])(
    'fails when %s',
    (_name, removeRule) =>
      expect(
        checkSimulations(ACTION_NAMES, assertTaps, removeRule),
      ).rejects.toThrow('Property failed'),
    TIMEOUT_MS,
  );
});
