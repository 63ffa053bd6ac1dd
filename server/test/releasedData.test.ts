import {readFileSync} from 'node:fs';
import {expect, test} from 'vitest';
import {createClient} from './support/client.js';
import {buildTombstone} from './support/records.js';
import {setUpTestServer} from './support/testServer.js';

function readFixture(name) {
  return readFileSync(new URL(`fixtures/${name}`, import.meta.url), 'utf8');
}

const {releasedUser, futureUser} = JSON.parse(
  readFixture('release1Accounts.json'),
);
const server = setUpTestServer({}, readFixture('release1.sql'));

/** Continues the stored session, with its refresh token and epoch. */
async function resumeSession() {
  const {session} = releasedUser;
  const {body} = await createClient(server.url, session)
    .refreshSession()
    .expect(200);
  return createClient(server.url, {...session, ...body});
}

test.each([
  [1, client => client.asVersion1()],
  [2, client => client],
])(
  'the stored session pulls the same page under version %d',
  async (_, selectVersion) => {
    const client = selectVersion(await resumeSession());

    expect((await client.pullPage()).body).toEqual({
      ...releasedUser.page,
      serverTime: server.time,
    });
  },
);

test('a sign-in finds the account with its epoch and past deletion', async () => {
  const {userId, dataEpoch, deletedBefore} = releasedUser.session;

  const {session} = await server.signIn(releasedUser.subject);

  expect(session).toMatchObject({userId, dataEpoch, deletedBefore});
});

test('a retry of the past deletion keeps the epoch and the records', async () => {
  const client = (await resumeSession()).asVersion1();

  await client
    .deleteData({requestedAt: releasedUser.deletionRequestedAt})
    .expect(204);

  expect(await client.pullAllRecords()).toEqual(releasedUser.page.records);
});

test('the stored records count against the quota', async () => {
  const {userId} = releasedUser.session;
  const expectedBytes = releasedUser.page.records.reduce(
    (sum, {id, data}) =>
      sum + 300 + Buffer.byteLength(id + JSON.stringify(data)),
    0,
  );

  const [byteCount] = await server
    .database('users')
    .where({id: userId})
    .pluck('byte_count');

  expect(byteCount).toBe(expectedBytes);
});

test('timestamps after the year 8000 are clamped, and can be superseded', async () => {
  const client = await server.signIn(futureUser.subject);
  const clampedTime = Date.UTC(8000, 0, 1);
  const expectedRecords = JSON.parse(
    JSON.stringify(futureUser.page.records),
    (_key, value) => (value === Number.MAX_SAFE_INTEGER ? clampedTime : value),
  );
  const tombstone = buildTombstone(expectedRecords.at(-1), clampedTime + 1);

  expect(await client.pullAllRecords()).toEqual(expectedRecords);
  expect((await client.pushRecords([tombstone])).body).toMatchObject({
    conflictRecords: [],
    rejectedRecords: [],
  });
});
