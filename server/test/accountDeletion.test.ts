import {randomUUID} from 'node:crypto';
import {beforeEach, describe, expect, test} from 'vitest';
import {getErrorSummary} from './support/client.js';
import {buildTallies} from './support/records.js';
import {DAY_MS, setUpTestServer} from './support/testServer.js';
import {sendConcurrently} from './support/userLock.js';

const server = setUpTestServer();

const ACCOUNT_DELETED = [401, 'account_deleted'];

let subject;
let client;

beforeEach(async () => {
  subject = randomUUID();
  client = await server.signIn(subject);
});

function hasAppleToken() {
  return [...server.apple.subjectsByRefreshToken.values()].includes(subject);
}

function findStoredRecords() {
  return server.database('records').where({user_id: client.session.userId});
}

test("revokes Apple's token", async () => {
  expect(hasAppleToken()).toBe(true);

  await client.deleteAccount().expect(204);

  expect(hasAppleToken()).toBe(false);
});

test('removes the records and the subject', async () => {
  await client.pushRecords(buildTallies(2)).expect(200);

  await client.deleteAccount();

  expect(await findStoredRecords()).toEqual([]);
  expect(
    await server.database('users').where({apple_subject: subject}),
  ).toEqual([]);
});

test('removes the records of a push in progress', async () => {
  await sendConcurrently(server, client, [
    device => device.pushRecords(buildTallies(2)).expect(200),
    device => device.deleteAccount(),
  ]);

  expect(await findStoredRecords()).toEqual([]);
});

describe.each([
  ['push', device => device.pushRecords(buildTallies(1))],
  ['pull', device => device.pullPage()],
  ['data deletion', device => device.deleteData()],
  ['account deletion', device => device.deleteAccount()],
])("another device's %s", (_, sendRequest) => {
  test.each([
    ['a valid', 0],
    ['an expired', 400 * DAY_MS],
  ])('with %s token gets account_deleted', async (_, elapsedMs) => {
    const otherDevice = await server.signIn(subject);
    await client.deleteAccount();
    server.time += elapsedMs;

    expect(getErrorSummary(await sendRequest(otherDevice))).toEqual(
      ACCOUNT_DELETED,
    );
  });
});

test('ends the sessions', async () => {
  await client.deleteAccount();

  expect(getErrorSummary(await client.refreshSession())).toEqual([
    401,
    'invalid_refresh_token',
  ]);
});

test('a later sign-in creates a different account', async () => {
  await client.deleteAccount();

  const {session} = await server.signIn(subject);

  expect(session.userId).not.toBe(client.session.userId);
});

test("a deleted account's token does not report deleting its successor", async () => {
  await client.deleteAccount();
  const successor = await server.signIn(subject);
  const records = buildTallies(2);
  await successor.pushRecords(records);

  const response = await client.deleteAccount();

  expect(getErrorSummary(response)).toEqual(ACCOUNT_DELETED);
  expect(await successor.pullAllRecords()).toEqual(records);
});

test('gets 503 and keeps the account when revocation fails', async () => {
  const records = buildTallies(2);
  await client.pushRecords(records);
  server.apple.failingPaths.add('/auth/revoke');

  const response = await client.deleteAccount();

  expect(getErrorSummary(response)).toEqual([503, 'apple_unavailable']);
  expect(await client.pullAllRecords()).toEqual(records);
});
