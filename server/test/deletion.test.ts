import {randomUUID} from 'node:crypto';
import {beforeEach, describe, expect, test} from 'vitest';
import {epochMismatchErrorSchema} from '../src/sync/schemas.js';
import {getErrorSummary} from './support/client.js';
import {
  buildFavourite,
  buildRun,
  buildSession,
  buildSetting,
  buildTallies,
  buildTally,
} from './support/records.js';
import {DAY_MS, setUpTestServer, START_TIME} from './support/testServer.js';
import {lockUser, startRequest} from './support/userLock.js';

const server = setUpTestServer();

const CUTOFF = START_TIME + 1000;
const AFTER_CUTOFF = CUTOFF + 1;

let subject;
let client;

beforeEach(async () => {
  subject = randomUUID();
  client = await server.signIn(subject);
});

/** Signs in another device, which adopts the current epoch. */
function signInAgain() {
  return server.signIn(subject);
}

async function pullRemainingRecords() {
  return (await signInAgain()).pullAllRecords();
}

describe('DELETE /me/data', () => {
  async function deleteUpToCutoff() {
    server.time = AFTER_CUTOFF;
    await client.deleteData(CUTOFF).expect(204);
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

  test('keeps the device signed in', async () => {
    await deleteUpToCutoff();

    expect((await client.refreshSession()).status).toBe(200);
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

  test('a later sign-in receives the cutoff and a new epoch', async () => {
    await deleteUpToCutoff();

    const {session} = await signInAgain();

    expect(session.deletedBefore).toBe(CUTOFF);
    expect(session.dataEpoch).not.toBe(client.session.dataEpoch);
  });

  test('limits the cutoff to the server time', async () => {
    await client.deleteData(START_TIME + 1000 * DAY_MS);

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
      await client.deleteData(firstRequestedAt);
      const otherDevice = await signInAgain();
      const records = buildTallies(2);
      await otherDevice.pushRecords(records);
      server.time = AFTER_CUTOFF;

      await client.deleteData(secondRequestedAt).expect(204);

      expect(await otherDevice.pullAllRecords()).toEqual(records);
    },
  );

  test('a later request deletes again', async () => {
    await deleteUpToCutoff();
    await (await signInAgain()).pushRecords(buildTallies(2)).expect(200);

    await client.deleteData(AFTER_CUTOFF);

    expect(await pullRemainingRecords()).toEqual([]);
  });

  test.each([
    ['push', () => client.pushRecords([])],
    ['pull', () => client.pullPage()],
  ])(
    'a %s with the old epoch gets 409 with the new values',
    async (_, sendRequest) => {
      await deleteUpToCutoff();

      const response = await sendRequest().expect(409);

      expect(epochMismatchErrorSchema.parse(response.body)).toMatchObject({
        dataEpoch: (await signInAgain()).session.dataEpoch,
        deletedBefore: CUTOFF,
      });
    },
  );

  test('a push with the old epoch stores nothing', async () => {
    await deleteUpToCutoff();

    await client.pushRecords(buildTallies(2));

    expect(await pullRemainingRecords()).toEqual([]);
  });

  test('a push that waits for the deletion stores nothing', async () => {
    const lock = await lockUser(
      server.temporaryDatabase.url,
      client.session.userId,
    );
    const deletion = deleteUpToCutoff();
    await lock.waitForBlockedQueries(1);
    const push = startRequest(client.pushRecords(buildTallies(2)));
    await lock.waitForBlockedQueries(2);

    await lock.release();
    await deletion;

    expect((await push).status).toBe(409);
    expect(await pullRemainingRecords()).toEqual([]);
  });
});

describe('DELETE /me', () => {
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
    const lock = await lockUser(
      server.temporaryDatabase.url,
      client.session.userId,
    );
    const push = startRequest(client.pushRecords(buildTallies(2)));
    await lock.waitForBlockedQueries(1);
    const deletion = startRequest(client.deleteAccount());
    await lock.waitForBlockedQueries(2);

    await lock.release();
    await Promise.all([push, deletion]);

    expect(await findStoredRecords()).toEqual([]);
  });

  test.each([
    ['push', device => device.pushRecords(buildTallies(1))],
    ['pull', device => device.pullPage()],
    ['data deletion', device => device.deleteData(START_TIME)],
    ['refresh', device => device.refreshSession()],
  ])("refuses another device's %s at once", async (_, sendRequest) => {
    const otherDevice = await signInAgain();

    await client.deleteAccount();

    expect((await sendRequest(otherDevice)).status).toBe(401);
  });

  test('a later sign-in creates a different account', async () => {
    await client.deleteAccount();

    const {session} = await signInAgain();

    expect(session.userId).not.toBe(client.session.userId);
  });

  test('a retry succeeds', async () => {
    await client.deleteAccount();

    expect((await client.deleteAccount()).status).toBe(204);
  });

  test('gets 503 and keeps the account when revocation fails', async () => {
    const records = buildTallies(2);
    await client.pushRecords(records);
    server.apple.failingPaths.add('/auth/revoke');

    const response = await client.deleteAccount();

    expect(getErrorSummary(response)).toEqual([503, 'apple_unavailable']);
    expect(await client.pullAllRecords()).toEqual(records);
  });
});
