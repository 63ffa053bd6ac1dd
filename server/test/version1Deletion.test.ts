import {randomUUID} from 'node:crypto';
import {beforeEach, expect, test} from 'vitest';
import {
  buildFavourite,
  buildRun,
  buildSession,
  buildSetting,
  buildTallies,
  buildTally,
} from './support/records.js';
import {DAY_MS, setUpTestServer, START_TIME} from './support/testServer.js';

const server = setUpTestServer();

const CUTOFF = START_TIME + 1000;
const AFTER_CUTOFF = CUTOFF + 1;

let subject;
let client;

beforeEach(async () => {
  subject = randomUUID();
  client = await signInAgain();
});

/** Signs in another device, which adopts the current epoch. */
async function signInAgain() {
  return (await server.signIn(subject)).asVersion1();
}

async function pullRemainingRecords() {
  return (await signInAgain()).pullAllRecords();
}

async function deleteUpToCutoff() {
  server.time = AFTER_CUTOFF;
  await client.deleteData({requestedAt: CUTOFF}).expect(204);
}

test('removes records, settings and tombstones', async () => {
  await client.pushRecords([
    buildSession(),
    buildTally(),
    buildSetting('language', 'tr'),
    {...buildFavourite('subhanallah'), deleted: true},
  ]);

  await deleteUpToCutoff();

  expect(await pullRemainingRecords()).toEqual([]);
});

test('keeps a record changed and received after the cutoff', async () => {
  const tally = buildTally({updatedAt: AFTER_CUTOFF});
  server.time = AFTER_CUTOFF;
  await client.pushRecords([tally]);

  await deleteUpToCutoff();

  expect(await pullRemainingRecords()).toEqual([tally]);
});

test.each([
  ['changed at the cutoff and received later', CUTOFF, AFTER_CUTOFF],
  [
    'received at the cutoff from a clock that is ahead',
    CUTOFF + DAY_MS,
    CUTOFF,
  ],
])('removes a record %s', async (_, updatedAt, receivedAt) => {
  server.time = receivedAt;
  await client.pushRecords([buildTally({updatedAt})]).expect(200);

  await deleteUpToCutoff();

  expect(await pullRemainingRecords()).toEqual([]);
});

test.each([
  ['session', buildSession],
  ['run', buildRun],
])('keeps the parent %s of a kept tally', async (_, buildParent) => {
  const parent = buildParent();
  const parentId = parent.id;
  const tally = buildTally({parentId, updatedAt: AFTER_CUTOFF});
  await client.pushRecords([
    parent,
    buildParent(),
    buildTally({parentId, date: '2026-02-28'}),
  ]);
  server.time = AFTER_CUTOFF;
  await client.pushRecords([tally]);

  await deleteUpToCutoff();

  expect(await pullRemainingRecords()).toEqual([parent, tally]);
});

test('keeps a tally that spans the cutoff whole', async () => {
  const parentId = randomUUID();
  await client.pushRecords([buildTally({parentId, count: 10})]);
  server.time = AFTER_CUTOFF;
  await client.pushRecords([
    buildTally({parentId, count: 15, updatedAt: AFTER_CUTOFF}),
  ]);

  await deleteUpToCutoff();

  expect(await pullRemainingRecords()).toMatchObject([{data: {count: 15}}]);
});

test('limits the cutoff to the server time', async () => {
  await client.deleteData({requestedAt: START_TIME + 1000 * DAY_MS});

  expect((await signInAgain()).session.deletedBefore).toBe(START_TIME);
});

test.each([
  ['a retry', CUTOFF, CUTOFF],
  ['an earlier request', CUTOFF, CUTOFF - 1],
  ['a retry from a clock that is ahead', CUTOFF + DAY_MS, CUTOFF + DAY_MS],
])(
  '%s keeps the epoch and the new records',
  async (_, firstRequestedAt, secondRequestedAt) => {
    server.time = CUTOFF;
    await client.deleteData({requestedAt: firstRequestedAt});
    const otherDevice = await signInAgain();
    const records = buildTallies(2);
    await otherDevice.pushRecords(records);
    server.time = AFTER_CUTOFF;

    await client.deleteData({requestedAt: secondRequestedAt}).expect(204);

    expect(await otherDevice.pullAllRecords()).toEqual(records);
  },
);

test('a later request deletes again', async () => {
  await deleteUpToCutoff();
  await (await signInAgain()).pushRecords(buildTallies(2)).expect(200);

  await client.deleteData({requestedAt: AFTER_CUTOFF});

  expect(await pullRemainingRecords()).toEqual([]);
});
