import {randomUUID} from 'node:crypto';
import {
  createTombstone,
  RECORD_TYPES,
  type SyncedRecord,
} from '../../src/model/sync/records';
import {MAX_TIMESTAMP} from '../../src/model/limits';
import {createSystemClock} from '../../src/platform/systemClock';
import type {PendingRecord} from '../../src/services/db/syncRepository';
import {createApiClient} from '../../src/services/api/apiClient';
import {HOUR_MS} from '../../src/utils/dates';
import {
  createFavourite,
  createFavourites,
  createRecordsOfEveryType,
  createSession,
  createTally,
} from './support/createRecords';
import {createMemoryServer} from './support/memoryServer';
import {startRealServer} from './support/realServer';
import type {TestServer} from './support/testServer';

const clock = createSystemClock(
  () => 'UTC',
  () => 0,
);

describe.each([
  [
    'in-memory',
    async () => ({
      ...createMemoryServer(clock),
      stop: async (): Promise<void> => undefined,
    }),
  ],
  ['real', startRealServer],
])('the %s server', (_name, startServer) => {
  let server: TestServer & {stop: () => unknown};
  beforeAll(async () => {
    server = await startServer();
  });
  afterAll(() => server?.stop());

  async function signIn(subject: string = randomUUID()) {
    const api = createApiClient(server.httpClient, clock);
    const {identityToken, authorizationCode, nonce} =
      await server.createCredential(subject);
    const response = await api.signIn({
      identityToken,
      authorizationCode,
      nonce,
    });
    const {accessToken, dataEpoch} = response;
    return {
      ...response,
      api,
      subject,
      push: (records: PendingRecord[]) =>
        api.push(accessToken, {dataEpoch, records}),
      pull: (since = 0) => api.pull(accessToken, {since, dataEpoch}),
      deleteData: (
        ageMs = 0,
        deletionId: string = randomUUID(),
        notBefore = 0,
      ) => api.deleteData(accessToken, {deletionId, ageMs, notBefore}),
      refresh: (refreshToken: string) => api.refreshTokens({refreshToken}),
    };
  }

  it('gives one subject one random userId', async () => {
    const first = await signIn();
    const second = await signIn(first.subject);

    expect(second.userId).toBe(first.userId);
    expect(first.userId).not.toContain(first.subject);
  });

  it("keeps each device's tally, and a label unchanged", async () => {
    const user = await signIn();
    const records = [
      createSession(`'); DROP TABLE records; <b>سبحان</b> 📿`),
      createTally('a', 5),
      createTally('b', 3),
    ];

    await user.push(records);

    expect((await user.pull()).records).toEqual(records);
  });

  it('returns a record of every type unchanged', async () => {
    const user = await signIn();
    const records = createRecordsOfEveryType();

    await user.push(records);

    const {records: pulledRecords} = await user.pull();
    expect(pulledRecords).toEqual(records);
    expect(new Set(pulledRecords.map(({type}) => type))).toEqual(
      new Set(RECORD_TYPES),
    );
  });

  it("keeps the day's start and the Hijri adjustment", async () => {
    const user = await signIn();
    const envelope = {
      type: 'setting',
      updatedAt: 1000,
      deleted: false,
    } as const;
    const records: SyncedRecord[] = [
      {...envelope, id: 'dayStartHour', data: {value: 12}},
      {...envelope, id: 'hijriAdjustment', data: {value: -2}},
    ];

    await user.push(records);

    expect((await user.pull()).records).toEqual(records);
  });

  it('returns only what changed since the cursor', async () => {
    const user = await signIn();
    await user.push([createTally('a', 5), createTally('b', 3)]);
    const {cursor} = await user.pull();

    await user.push([createTally('a', 6, 2000)]);

    expect((await user.pull(cursor)).records).toEqual([
      createTally('a', 6, 2000),
    ]);
  });

  it('answers a push with the cursors before and after it', async () => {
    const user = await signIn();
    await user.push([createFavourite('a')]);
    const {cursor: pulledCursor} = await user.pull();

    const {previousCursor, cursor} = await user.push([
      createFavourite('b'),
      createFavourite('a'),
      createFavourite('invalid id'),
    ]);
    await user.push([createFavourite('c')]);

    expect([previousCursor, cursor]).toEqual([pulledCursor, pulledCursor + 2]);
    expect((await user.pull(cursor)).records).toEqual([createFavourite('c')]);
  });

  it('rejects a session id that the app could not read', async () => {
    const user = await signIn();
    const id = '12345678-1234-0234-0234-123456789012';

    const result = await user.push([
      {...createSession('a'), id} as SyncedRecord,
    ]);

    expect(result.rejectedRecords).toEqual([{type: 'counterSession', id}]);
  });

  it.each([999, 1000])(
    'answers updatedAt %i with its copy from 1000',
    async updatedAt => {
      const user = await signIn();
      await user.push([createFavourite('a')]);

      const result = await user.push([createFavourite('a', updatedAt, 2)]);

      expect(result.conflictRecords).toEqual([createFavourite('a')]);
    },
  );

  it('keeps a tombstone', async () => {
    const user = await signIn();
    const tombstone = createTombstone(createFavourite('a'), 1000);

    await user.push([tombstone]);

    expect((await user.pull()).records).toEqual([tombstone]);
  });

  it('rejects an invalid record and stores the others', async () => {
    const user = await signIn();
    const invalid = createTally('a', -1);

    const result = await user.push([invalid, createFavourite('a')]);

    expect(result.rejectedRecords).toEqual([{type: 'tally', id: invalid.id}]);
    expect((await user.pull()).records).toEqual([createFavourite('a')]);
  });

  it('pages by 1,000 records', async () => {
    const user = await signIn();
    await user.push(createFavourites(1000));
    await user.push([createFavourite('last')]);

    const page = await user.pull();

    expect([page.records.length, page.hasMore]).toEqual([1000, true]);
    expect(await user.pull(page.cursor)).toMatchObject({
      records: [createFavourite('last')],
      hasMore: false,
    });
  });

  it('answers 1,001 records with 413', async () => {
    const user = await signIn();

    await expect(user.push(createFavourites(1001))).rejects.toMatchObject({
      status: 413,
    });
  });

  it("does not show one user another's records", async () => {
    const [owner, other] = [await signIn(), await signIn()];

    await owner.push([createFavourite('a')]);

    expect((await other.pull()).records).toEqual([]);
  });

  it('answers an unknown access token with 401', async () => {
    const {api, dataEpoch} = await signIn();

    await expect(
      api.pull('unknown', {since: 0, dataEpoch}),
    ).rejects.toMatchObject({status: 401});
  });

  it('accepts a refresh token until its successor is used', async () => {
    const user = await signIn();
    await user.refresh(user.refreshToken);
    const successor = await user.refresh(user.refreshToken);

    await user.refresh(successor.refreshToken);

    await expect(user.refresh(user.refreshToken)).rejects.toMatchObject({
      status: 401,
    });
  });

  it('refuses a refresh token after sign-out', async () => {
    const {api, refresh, refreshToken} = await signIn();

    await api.signOut({refreshToken});

    await expect(refresh(refreshToken)).rejects.toMatchObject({status: 401});
  });

  it('answers the old epoch with 409 after a deletion', async () => {
    const user = await signIn();

    const {deletedBefore} = await user.deleteData(HOUR_MS);

    const mismatch = {
      status: 409,
      body: {deletedBefore, deletionAgeMs: expect.any(Number)},
    };
    await expect(user.pull()).rejects.toMatchObject(mismatch);
    await expect(user.push([createFavourite('a')])).rejects.toMatchObject(
      mismatch,
    );
  });

  it("keeps a tally's tombstone against a later version", async () => {
    const user = await signIn();
    const tombstone = createTombstone(createTally('a', 5), 1);
    await user.push([tombstone]);

    const {conflictRecords} = await user.push([createTally('a', 4, 2000)]);

    expect(conflictRecords).toEqual([tombstone]);
  });

  it('removes what it received before a deletion, whatever its updatedAt', async () => {
    const user = await signIn();
    await user.push([createFavourite('a', clock.now() + HOUR_MS)]);

    await user.deleteData();

    expect((await (await signIn(user.subject)).pull()).records).toEqual([]);
  });

  it('keeps the tallies that it received after a deletion, and their parents', async () => {
    const user = await signIn();
    const [session, tally] = [createSession('Kept'), createTally('a', 5)];
    const olderRecords = [session, createTally('b', 3), createFavourite('a')];
    await user.push([
      tally,
      ...olderRecords.map(record => ({...record, importAgeMs: 2 * HOUR_MS})),
    ]);

    await user.deleteData(HOUR_MS);

    expect((await (await signIn(user.subject)).pull()).records).toEqual([
      tally,
      session,
    ]);
  });

  it('removes what the deleting device had seen, whatever the age', async () => {
    const user = await signIn();
    const {serverTime} = await user.push([createFavourite('a')]);

    await user.deleteData(MAX_TIMESTAMP, randomUUID(), serverTime);

    expect((await (await signIn(user.subject)).pull()).records).toEqual([]);
  });

  it('ignores a repeated deletion', async () => {
    const deletionId = randomUUID();
    const {subject, deleteData} = await signIn();
    await deleteData(0, deletionId);
    const user = await signIn(subject);
    await user.push([createFavourite('a')]);

    await user.deleteData(0, deletionId);

    expect((await user.pull()).records).toEqual([createFavourite('a')]);
  });

  it('answers protocol version 1 with 426 after a push of this version', async () => {
    const {accessToken, dataEpoch, push} = await signIn();
    await push([createFavourite('a')]);

    const {status} = await server.httpClient.get('/sync/pull', {
      params: {since: 0, dataEpoch},
      headers: {Authorization: `Bearer ${accessToken}`},
      validateStatus: () => true,
    });

    expect(status).toBe(426);
  });

  it('ends every session when the account is deleted', async () => {
    const first = await signIn();
    const second = await signIn(first.subject);

    await first.api.deleteAccount(first.accessToken);

    await expect(second.pull()).rejects.toMatchObject({status: 401});
    await expect(second.refresh(second.refreshToken)).rejects.toMatchObject({
      status: 401,
    });
    expect((await signIn(first.subject)).userId).not.toBe(first.userId);
  });
});
