import {randomUUID} from 'node:crypto';
import {expect, test} from 'vitest';
import {getErrorSummary} from './support/client.js';
import {
  buildSession,
  buildTallies,
  buildTally,
  buildTombstone,
} from './support/records.js';
import {setUpTestServer} from './support/testServer.js';
import {sendConcurrently} from './support/userLock.js';

const SAMPLE = buildTally();
const TALLY_BYTES = 300 + SAMPLE.id.length + JSON.stringify(SAMPLE.data).length;
const QUOTA_EXCEEDED = [403, 'quota_exceeded'];

const server = setUpTestServer({ACCOUNT_QUOTA_BYTES: String(10 * TALLY_BYTES)});

async function createFullAccount() {
  const subject = randomUUID();
  const client = await server.signIn(subject);
  const tallies = buildTallies(10);
  await client.pushRecords(tallies).expect(200);
  return {subject, client, tallies};
}

test('a push past the quota gets 403 and stores nothing', async () => {
  const {client, tallies} = await createFullAccount();

  const response = await client.pushRecords([
    {...tallies[0], updatedAt: 2},
    buildTally(),
  ]);

  expect(getErrorSummary(response)).toEqual(QUOTA_EXCEEDED);
  expect(await client.pullAllRecords()).toEqual(tallies);
});

test('a longer version of a stored record counts against the quota', async () => {
  const {client, tallies} = await createFullAccount();
  const data = {...tallies[0].data, count: 1000};

  const response = await client.pushRecords([
    {...tallies[0], updatedAt: 2, data},
  ]);

  expect(getErrorSummary(response)).toEqual(QUOTA_EXCEEDED);
});

test.each([
  ['repeated records', tally => tally],
  ['versions of the same size', tally => ({...tally, updatedAt: 2})],
  ['tombstones', tally => buildTombstone(tally)],
])('an account above its quota accepts %s', async (_, changeTally) => {
  const {client, tallies} = await createFullAccount();
  await server
    .database('users')
    .where({id: client.session.userId})
    .update({byte_count: 20 * TALLY_BYTES, byte_limit: null});

  const response = await client.pushRecords(tallies.map(changeTally));

  expect(response.status).toBe(200);
});

test('deleting the data frees the whole quota', async () => {
  const {subject, client} = await createFullAccount();

  await client.deleteData().expect(200);

  const response = await (
    await server.signIn(subject)
  ).pushRecords(buildTallies(10));
  expect(response.status).toBe(200);
});

test("a full account does not use another's quota", async () => {
  await createFullAccount();

  const response = await (await server.signIn()).pushRecords([buildSession()]);

  expect(response.status).toBe(200);
});

test.each([
  ['the same records count once', records => records, 200],
  ['different records count together', () => buildTallies(6), 403],
])('in concurrent pushes, %s', async (_, getSecondBatch, expectedStatus) => {
  const client = await server.signIn();
  const records = buildTallies(6);

  const responses = await sendConcurrently(server, client, [
    device => device.pushRecords(records),
    device => device.pushRecords(getSecondBatch(records)),
  ]);

  expect(responses.map(response => response.status)).toEqual([
    200,
    expectedStatus,
  ]);
});
