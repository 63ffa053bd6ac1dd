import {randomUUID} from 'node:crypto';
import {describe, expect, test} from 'vitest';
import {epochMismatchErrorSchema} from '../src/sync/schemas.js';
import {
  buildCustomDhikr,
  buildCustomRoutine,
  buildFavourite,
  buildRun,
  buildSession,
  buildSetting,
  buildTallies,
  buildTally,
  buildTombstone,
} from './support/records.js';
import {DAY_MS, setUpTestServer, START_TIME} from './support/testServer.js';
import {sendConcurrently} from './support/userLock.js';

const server = setUpTestServer();

const CUTOFF = START_TIME + 1000;
const NOW = CUTOFF + 5000;

/** Returns calls on a new account, each from a device with the current epoch. */
function createAccount() {
  const subject = randomUUID();
  const signInAt = time => {
    server.time = time;
    return server.signIn(subject);
  };
  return {
    signIn: () => signInAt(server.time),
    pushAt: async (time, records) =>
      (await signInAt(time)).pushRecords(records).expect(200),
    async deleteAt(time, query) {
      const response = await (await signInAt(time))
        .deleteData(query)
        .expect(200);
      return response.body.deletedBefore;
    },
    deleteUpToCutoff() {
      return this.deleteAt(NOW, {ageMs: NOW - CUTOFF});
    },
    pullAll: async () => (await signInAt(server.time)).pullAllRecords(),
  };
}

describe('cutoff', () => {
  test.each([
    ['is the server time minus ageMs', {ageMs: 300}, NOW - 300],
    ['treats a negative ageMs as 0', {ageMs: -DAY_MS}, NOW],
    ['is at least notBefore', {ageMs: DAY_MS, notBefore: CUTOFF}, CUTOFF],
    ['prefers notBefore to notAfter', {notBefore: CUTOFF, notAfter: 1}, CUTOFF],
    ['is at most the server time', {notBefore: NOW + DAY_MS}, NOW],
    ['is positive for any ageMs', {ageMs: 2 ** 53 - 1}, 1],
  ])('%s', async (_, query, expectedCutoff) => {
    expect(await createAccount().deleteAt(NOW, query)).toBe(expectedCutoff);
  });

  test('a second deletion with the same cutoff raises deletedBefore', async () => {
    const account = createAccount();
    await account.deleteAt(NOW);
    await account.pushAt(NOW, buildTallies(1));

    expect(await account.deleteAt(NOW)).toBe(NOW + 1);
    expect(await account.pullAll()).toEqual([]);
  });

  test('a cutoff before the last one is returned and changes nothing', async () => {
    const account = createAccount();
    await account.deleteAt(NOW);
    const client = await account.signIn();

    expect(await account.deleteUpToCutoff()).toBe(CUTOFF);
    expect((await client.pullPage()).status).toBe(200);
  });
});

describe('records', () => {
  const TALLY = buildTally();
  const SETTING = buildSetting('language', 'tr');

  test('those received by the cutoff are removed, whatever their updatedAt', async () => {
    const account = createAccount();
    await account.pushAt(CUTOFF, [
      buildSession(),
      buildTally({updatedAt: NOW + DAY_MS}),
      SETTING,
      buildTombstone(buildFavourite('subhanallah')),
    ]);

    await account.deleteUpToCutoff();

    expect(await account.pullAll()).toEqual([]);
  });

  test('those received after the cutoff stay, whatever their updatedAt', async () => {
    const account = createAccount();
    await account.pushAt(CUTOFF + 1, [TALLY, SETTING]);

    await account.deleteUpToCutoff();

    expect(await account.pullAll()).toEqual([TALLY, SETTING]);
  });

  test('the custom routine and dhikrs of a surviving tally stay', async () => {
    const account = createAccount();
    const [countedDhikr, stepDhikr, unusedDhikr] = [1, 2, 3].map(() =>
      buildCustomDhikr(),
    );
    const routine = buildCustomRoutine([stepDhikr.id]);
    const run = buildRun({routineId: routine.id});
    const tally = buildTally({parentId: run.id, dhikrId: countedDhikr.id});
    const parents = [countedDhikr, stepDhikr, routine, run];
    await account.pushAt(CUTOFF, [
      ...parents,
      unusedDhikr,
      buildCustomRoutine([unusedDhikr.id]),
    ]);
    await account.pushAt(CUTOFF + 1, [tally]);

    await account.deleteUpToCutoff();

    expect(new Set(await account.pullAll())).toEqual(
      new Set([...parents, tally]),
    );
  });

  test('a history of several batches is removed', async () => {
    const account = createAccount();
    for (let index = 0; index < 11; index += 1) {
      await account.pushAt(CUTOFF, buildTallies(1000));
    }

    await account.deleteUpToCutoff();

    expect(await account.pullAll()).toEqual([]);
  });

  test.each([
    ['an undone tally', TALLY, {...TALLY, updatedAt: 2}, 0],
    ['a deleted tally', TALLY, buildTombstone(TALLY), 0],
    ['a changed setting', SETTING, {...SETTING, updatedAt: 2}, 1],
    ['a repeated setting', SETTING, SETTING, 0],
    ['a tally imported later', TALLY, {...TALLY, importAgeMs: 0}, 1],
    [
      'an older tally imported later',
      TALLY,
      {...TALLY, updatedAt: 0, importAgeMs: 4999},
      1,
    ],
    [
      'a setting imported at the cutoff',
      SETTING,
      {...SETTING, updatedAt: 2, importAgeMs: 5000},
      0,
    ],
  ])(
    '%s, pushed on both sides of the cutoff',
    async (_, first, second, expectedCount) => {
      const account = createAccount();
      await account.pushAt(CUTOFF, [first]);
      await account.pushAt(NOW, [second]);

      await account.deleteUpToCutoff();

      expect(await account.pullAll()).toHaveLength(expectedCount);
    },
  );

  test('an import from before the cutoff is removed although it was pushed later', async () => {
    const account = createAccount();
    await account.pushAt(NOW, [{...TALLY, importAgeMs: NOW - CUTOFF}]);

    await account.deleteUpToCutoff();

    expect(await account.pullAll()).toEqual([]);
  });

  test('an earlier edit that wins does not move a receipt back', async () => {
    const account = createAccount();
    await account.pushAt(NOW, [SETTING]);
    await account.pushAt(NOW, [
      {...SETTING, updatedAt: 2, changeAgeMs: DAY_MS},
    ]);

    await account.deleteUpToCutoff();

    expect(await account.pullAll()).toHaveLength(1);
  });

  test('an earlier import does not move a receipt back', async () => {
    const account = createAccount();
    await account.pushAt(NOW, [TALLY]);
    await account.pushAt(NOW, [{...TALLY, importAgeMs: DAY_MS}]);

    await account.deleteUpToCutoff();

    expect(await account.pullAll()).toEqual([TALLY]);
  });

  test.each([
    ['session', buildSession],
    ['run', buildRun],
  ])(
    'a %s stays only as the parent of a live tally',
    async (_, buildParent) => {
      const account = createAccount();
      const [parent, emptyParent] = [buildParent(), buildParent()];
      const tally = buildTally({parentId: parent.id});
      const tombstone = buildTombstone(buildTally({parentId: emptyParent.id}));
      await account.pushAt(CUTOFF, [parent, emptyParent]);
      await account.pushAt(NOW, [tally, tombstone]);

      await account.deleteUpToCutoff();

      expect(await account.pullAll()).toEqual([parent, tally, tombstone]);
    },
  );
});

describe('deletionId', () => {
  test('a repeated id returns its first answer, also after another deletion', async () => {
    const account = createAccount();
    const deletionId = randomUUID();
    const records = buildTallies(2);
    await account.deleteAt(CUTOFF, {deletionId});
    await account.deleteAt(CUTOFF + 1);
    await account.pushAt(NOW, records);

    expect(await account.deleteAt(NOW, {deletionId})).toBe(CUTOFF);
    expect(await account.pullAll()).toEqual(records);
  });

  test('the latest 1,000 ids are kept', async () => {
    const client = await server.signIn();
    const user = {user_id: client.session.userId};
    await server.database('deletions').insert(
      Array.from({length: 1000}, (_, id) => ({
        ...user,
        id,
        deleted_before: 1,
      })),
    );

    await client.deleteData().expect(200);

    const ids = await server.database('deletions').where(user).pluck('id');
    expect(ids).toHaveLength(1000);
    expect(ids).not.toContain('0');
  });
});

describe('epoch', () => {
  test('the deleting device stays signed in', async () => {
    const client = await server.signIn();

    await client.deleteData().expect(200);

    expect((await client.refreshSession()).status).toBe(200);
  });

  test.each([
    ['push', client => client.pushRecords(buildTallies(1))],
    ['pull', client => client.pullPage()],
  ])(
    "a %s with the old one gets 409 with the cutoff's age",
    async (_, sendRequest) => {
      const account = createAccount();
      const client = await account.signIn();
      await account.deleteUpToCutoff();

      const response = await sendRequest(client).expect(409);

      const {dataEpoch, deletedBefore} = (await account.signIn()).session;
      expect(deletedBefore).toBe(CUTOFF);
      expect(epochMismatchErrorSchema.parse(response.body)).toMatchObject({
        dataEpoch,
        deletedBefore,
        deletionAgeMs: NOW - CUTOFF,
      });
    },
  );

  test('a push that waits for the deletion stores nothing', async () => {
    const account = createAccount();
    const client = await account.signIn();

    const [, push] = await sendConcurrently(server, client, [
      device => device.deleteData(),
      device => device.pushRecords(buildTallies(2)),
    ]);

    expect(push.status).toBe(409);
    expect(await account.pullAll()).toEqual([]);
  });
});
