import {once} from 'node:events';
import {connect} from 'node:net';
import {describe, expect, test} from 'vitest';
import {isConnectionError} from '../src/database/isConnectionError.js';
import {createClient, getErrorSummary} from './support/client.js';
import {startDatabaseProxy} from './support/databaseProxy.js';
import {buildTallies} from './support/records.js';
import {setUpTestServer} from './support/testServer.js';
import {holdLock, lockUser, startRequest} from './support/userLock.js';

const POOL_SIZE = 10;
const UNAVAILABLE = [503, 'database_unavailable'];

const server = setUpTestServer({DATABASE_TIMEOUT_MS: '3000'});
const databaseUrl = server.temporaryDatabase.url;

function startRequests(requestCount, sendRequest) {
  return Promise.all(
    Array.from({length: requestCount}, () => startRequest(sendRequest())),
  );
}

describe('a held row lock', () => {
  test.each([
    ['pushes', client => client.pushRecords(buildTallies(1))],
    ['data deletions', client => client.deleteData()],
    ['account deletions', client => client.deleteAccount()],
  ])(
    "leaves the pool to other users during its user's %s",
    async (_, sendRequest) => {
      // No timeout frees a connection during this test.
      const overrides = {DATABASE_TIMEOUT_MS: 600_000};
      const blocked = await server.connectToNewInstance(
        await server.signIn(),
        overrides,
      );
      const other = createClient(blocked.url, (await server.signIn()).session);
      const lock = await lockUser(databaseUrl, blocked.session.userId);
      const requests = startRequests(3 * POOL_SIZE, () => sendRequest(blocked));
      await lock.waitForBlockedQueries(1);

      await other.pushRecords(buildTallies(1)).expect(200);

      await lock.waitForBlockedQueries(1);
      await lock.release();
      await requests;
    },
  );

  test("gives its user's writes 503, and they succeed after its release", async () => {
    const client = await server.signIn();
    const lock = await lockUser(databaseUrl, client.session.userId);

    const responses = await startRequests(5, () => client.pushRecords([]));
    await lock.waitForBlockedQueries(0);
    await lock.release();

    expect(responses.map(getErrorSummary)).toEqual(Array(5).fill(UNAVAILABLE));
    expect((await client.pushRecords([])).status).toBe(200);
  });
});

test('PostgreSQL cancels a slow statement', async () => {
  const error = await server.database
    .raw('SELECT pg_sleep(600)')
    .catch(error => error);

  expect([error.code, isConnectionError(error)]).toEqual(['57014', true]);
});

test('the lock of a transaction whose connection stalls is released', async () => {
  const client = await server.signIn();
  const proxy = await startDatabaseProxy(databaseUrl);
  const proxied = await server.connectToNewInstance(client, {
    DATABASE_URL: proxy.url,
  });
  const lock = await lockUser(databaseUrl, client.session.userId);
  const deletion = startRequest(proxied.deleteData());
  await lock.waitForBlockedQueries(1);
  proxy.stallConnections();
  await lock.release();

  expect(getErrorSummary(await deletion)).toEqual(UNAVAILABLE);
  expect((await client.pushRecords([])).status).toBe(200);
});

test('another user is served when every pooled connection stalls', async () => {
  const proxy = await startDatabaseProxy(databaseUrl);
  const client = await server.connectToNewInstance(await server.signIn(), {
    DATABASE_URL: proxy.url,
  });
  const other = createClient(client.url, (await server.signIn()).session);
  // Blocked pulls open the whole pool.
  const lock = await holdLock(databaseUrl, 'LOCK records');
  const pulls = startRequests(POOL_SIZE, () => client.pullPage());
  await lock.waitForBlockedQueries(POOL_SIZE);
  proxy.stallConnections();
  await lock.release();

  const response = await other.pushRecords(buildTallies(1));

  expect(response.status).toBe(200);
  expect((await pulls).map(getErrorSummary)).toEqual(
    Array(POOL_SIZE).fill(UNAVAILABLE),
  );
});

test('uploads that stall block no other request', async () => {
  const client = await server.signIn();
  const {hostname, port} = new URL(server.url);
  const sockets = Array.from({length: POOL_SIZE}, () =>
    connect(Number(port), hostname),
  );
  await Promise.all(sockets.map(socket => once(socket, 'connect')));
  for (const socket of sockets) {
    socket.write(
      `POST /sync/push HTTP/1.1\r\nHost: ${hostname}\r\nAuthorization: Bearer ${client.session.accessToken}\r\n` +
        'Content-Type: application/json\r\nContent-Length: 100\r\n\r\n{',
    );
  }

  const response = await client.pushRecords(buildTallies(1));
  sockets.forEach(socket => socket.destroy());

  expect(response.status).toBe(200);
});
