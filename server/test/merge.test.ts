import {describe, expect, test} from 'vitest';
import {
  buildCounterTarget,
  buildCustomDhikr,
  buildCustomRoutine,
  buildDayGoal,
  buildFavourite,
  buildReminderTime,
  buildRun,
  buildSession,
  buildSetting,
  buildTally,
  buildTombstone,
} from './support/records.js';
import {MINUTE_MS, setUpTestServer, START_TIME} from './support/testServer.js';

const server = setUpTestServer();

const TALLY = buildTally({updatedAt: 5});
const FAVOURITE = {...buildFavourite('subhanallah'), updatedAt: 5};
const OPEN_SESSION = buildSession({updatedAt: 5});
const CLOSED_SESSION = {
  ...OPEN_SESSION,
  updatedAt: 2,
  data: {...OPEN_SESSION.data, status: 'closed'},
};

const RECORDS = [
  buildSession(),
  buildRun(),
  buildCustomDhikr('📿'.repeat(5000)),
  buildCustomRoutine(['subhanallah']),
  buildTally({
    stepIndex: Number.MAX_SAFE_INTEGER,
    segmentIndex: 2 ** 53 - 1,
    restoreIndex: 999_999,
  }),
  {...buildDayGoal('2026-03-01'), data: {goal: 33, isChosen: true}},
  buildFavourite('subhanallah'),
  buildReminderTime('13:00'),
  buildCounterTarget('subhanallah', null),
  buildSetting('dailyGoal', 33),
  {
    ...buildSession(),
    type: 'longTermGoal',
    data: {
      dhikrId: 'subhanallah',
      total: 10_000_000,
      startDate: '2026-03-01',
      endDate: null,
      initialCount: 0,
      excludedCount: 0,
      createdAt: 1,
    },
  },
];

test.each([
  ['records', RECORDS],
  ['tombstones', RECORDS.map(record => buildTombstone(record))],
])('%s of every type are pulled unchanged', async (_, records) => {
  const client = await server.signIn();

  await client.pushRecords(records);

  expect((await client.pullPage()).body.records).toEqual(records);
});

test.each([
  [{segmentIndex: 0, restoreIndex: 0}, ''],
  [{segmentIndex: 7}, ':7'],
  [{restoreIndex: 2}, ':r2'],
  [{segmentIndex: 7, restoreIndex: 2}, ':7:r2'],
])('the id of a tally with %j ends in "%s"', async (indexes, suffix) => {
  const client = await server.signIn();
  const id = `${TALLY.data.parentId}:0:device-a:2026-03-01${suffix}`;
  const tally = {...TALLY, id, data: {...TALLY.data, ...indexes}};

  await client.pushRecords([tally]);

  expect(await client.pullAllRecords()).toEqual([tally]);
});

describe.each([
  ['a tally tombstone over a later tally', buildTombstone(TALLY, 2), TALLY],
  [
    'a tombstone with data over a later tally',
    {...TALLY, updatedAt: 2, deleted: true},
    TALLY,
  ],
  [
    'the later of two tally tombstones',
    buildTombstone(TALLY, 3),
    buildTombstone(TALLY, 2),
  ],
  ['a closed session over a later open one', CLOSED_SESSION, OPEN_SESSION],
  [
    'a closed session over a later tombstone',
    CLOSED_SESSION,
    buildTombstone(OPEN_SESSION, 9),
  ],
  [
    'an open session over an earlier deleted one',
    OPEN_SESSION,
    {...CLOSED_SESSION, deleted: true},
  ],
  [
    'a favourite over an earlier tombstone',
    FAVOURITE,
    buildTombstone(FAVOURITE, 2),
  ],
])('%s', (_, winner, loser) => {
  test.each([
    ['wins when pushed first', [[winner], [loser]]],
    ['wins when pushed last', [[loser], [winner]]],
    ['wins within a batch', [[loser, winner, loser]]],
  ])('%s', async (_, batches) => {
    const client = await server.signIn();

    for (const batch of batches) {
      await client.pushRecords(batch).expect(200);
    }

    expect(await client.pullAllRecords()).toEqual([winner]);
  });
});

test('a deleted tally receives its tombstone as a conflict', async () => {
  const client = await server.signIn();
  await client.pushRecords([buildTombstone(TALLY)]);

  const {body} = await client.pushRecords([TALLY]);

  expect(body.conflictRecords).toEqual([buildTombstone(TALLY)]);
});

test('version 1 can count again in a deleted tally', async () => {
  const client = (await server.signIn()).asVersion1();
  await client.pushRecords([{...TALLY, updatedAt: 2, deleted: true}]);

  await client.pushRecords([TALLY]);

  expect(await client.pullAllRecords()).toEqual([TALLY]);
});

test('importAgeMs is not returned', async () => {
  const client = await server.signIn();

  await client.pushRecords([{...TALLY, importAgeMs: 2 ** 53 - 1}]);

  expect((await client.pullPage()).body.records).toEqual([TALLY]);
});

test.each([
  ['push', client => client.pushRecords([TALLY])],
  ['pull', client => client.pullPage()],
])(
  "a %s's serverTime covers its records after the clock steps back",
  async (_, sendRequest) => {
    const client = await server.signIn();
    await client.pushRecords([TALLY]);
    server.time -= MINUTE_MS;

    expect((await sendRequest(client)).body.serverTime).toBe(START_TIME);
  },
);

test('a page of long records ends at 1 MiB', async () => {
  const client = await server.signIn();
  const records = Array.from({length: 30}, () => buildSession());
  await client.pushRecords(records);
  await server
    .database('records')
    .where({user_id: client.session.userId})
    .update({data: {label: 'a'.repeat(100_000)}});

  const first = (await client.pullPage()).body;
  const second = (await client.pullPage(first.cursor)).body;

  expect([first.records.length, first.hasMore]).toEqual([11, true]);
  expect(second.records[0].id).toBe(records[11].id);
});
