import {once} from 'node:events';
import {createServer} from 'node:net';
import {pino} from 'pino';
import supertest from 'supertest';
import {describe, expect, onTestFinished, test} from 'vitest';
import {runAdminAction} from '../dev/databases.js';
import {createDatabase} from '../src/database/createDatabase.js';
import {isConnectionError} from '../src/database/isConnectionError.js';
import {getErrorSummary} from './support/client.js';
import {buildSession, buildTallies} from './support/records.js';
import {setUpTestServer} from './support/testServer.js';
import {lockUser, startRequest} from './support/userLock.js';

const server = setUpTestServer();

const UNAVAILABLE = [503, 'database_unavailable'];

function getHealth() {
  return supertest(server.url).get('/health');
}

test('/health responds when the database does', async () => {
  const response = await getHealth();

  expect([response.status, response.body]).toEqual([200, {status: 'ok'}]);
});

test.each([
  [
    'no migration',
    'ALTER TABLE knex_migrations RENAME TO hidden',
    'ALTER TABLE hidden RENAME TO knex_migrations',
  ],
  [
    'a pending migration',
    'UPDATE knex_migrations SET name = upper(name) WHERE id = 2',
    'UPDATE knex_migrations SET name = lower(name)',
  ],
])(
  '/health gets 503 on a database with %s',
  async (_, changeSql, revertSql) => {
    await server.database.raw(changeSql);
    const response = await getHealth();
    await server.database.raw(revertSql);

    expect(getErrorSummary(response)).toEqual([503, 'database_not_migrated']);
  },
);

test('responses carry security headers and no CORS header', async () => {
  const {headers} = await getHealth().set('Origin', 'http://localhost:5173');

  expect(headers).toMatchObject({
    'cache-control': 'no-store',
    'strict-transport-security': expect.stringContaining('max-age='),
    'x-content-type-options': 'nosniff',
  });
  expect(headers).not.toHaveProperty('access-control-allow-origin');
  expect(headers).not.toHaveProperty('x-powered-by');
});

describe('database outage', () => {
  const {name, url} = server.temporaryDatabase;

  function setDatabaseAvailable(isAvailable) {
    return runAdminAction(url, async admin => {
      await admin.query(
        `ALTER DATABASE ${name} ALLOW_CONNECTIONS ${isAvailable}`,
      );
      await admin.query(
        'SELECT pg_terminate_backend(pid, 10000) FROM pg_stat_activity WHERE datname = $1',
        [name],
      );
    });
  }

  test('calls get 503 during the outage and succeed after it', async () => {
    const client = await server.signIn();
    const records = buildTallies(2);
    await client.pushRecords(records);

    await setDatabaseAvailable(false);
    const responses = [
      await getHealth(),
      await client.pullPage(),
      await client.pushRecords(records),
      await client.refreshSession(),
    ];
    await setDatabaseAvailable(true);

    expect(responses.map(getErrorSummary)).toEqual(Array(4).fill(UNAVAILABLE));
    expect(await client.pullAllRecords()).toEqual(records);
  });

  test.each([
    ['push', client => client.pushRecords(buildTallies(1)), 200],
    ['transaction', client => client.deleteData(), 200],
  ])(
    'a %s whose connection drops gets 503, and its retry succeeds',
    async (_, sendRequest, expectedStatus) => {
      const client = await server.signIn();
      const lock = await lockUser(url, client.session.userId);
      const request = startRequest(sendRequest(client));
      await lock.waitForBlockedQueries(1);

      await lock.terminateBlockedConnections();

      expect(getErrorSummary(await request)).toEqual(UNAVAILABLE);
      await lock.release();
      await sendRequest(client).expect(expectedStatus);
    },
  );

  test('a query after a fatal error gets another connection', async () => {
    await expect(
      server.database.raw('SELECT pg_terminate_backend(pg_backend_pid())'),
    ).rejects.toMatchObject({severity: 'FATAL'});

    const {rows} = await server.database.raw('SELECT 1 AS value');

    expect(rows).toEqual([{value: 1}]);
  });

  test.each([
    ['closed', socket => socket.resume().end()],
    ['reset', socket => socket.resetAndDestroy()],
  ])('a %s socket is a connection error', async (_, handleSocket) => {
    const listener = createServer(handleSocket).listen(0, '127.0.0.1');
    await once(listener, 'listening');
    const database = createDatabase(
      {
        DATABASE_URL: `postgres://user@127.0.0.1:${listener.address().port}/db`,
        DATABASE_POOL_SIZE: 1,
        DATABASE_TIMEOUT_MS: 5000,
      },
      pino({level: 'silent'}),
    );
    onTestFinished(async () => {
      await database.destroy();
      listener.close();
    });

    await expect(database.raw('SELECT 1')).rejects.toSatisfy(isConnectionError);
  });
});

describe('logs', () => {
  const label = 'private label';

  test('contain no token, subject or user content', async () => {
    const client = await server.signIn('private-subject');
    await client.pushRecords([buildSession({label})]);
    await client.pushBytes(`{"label": ${label}}`);
    await client.pullPage();
    await client.refreshSession();

    const log = server.logLines.join('');

    const {accessToken, refreshToken, dataEpoch} = client.session;
    const secrets = [accessToken, refreshToken, dataEpoch, 'private'];
    expect(log).toContain('"path":"/sync/pull"');
    expect(secrets.filter(secret => log.includes(secret))).toEqual([]);
  });

  test('record the SQLSTATE of a failed query without its values', async () => {
    const client = await server.signIn();
    // The failed cast quotes the label in PostgreSQL's error message.
    await server.database.raw(
      "ALTER TABLE records ADD CONSTRAINT failing CHECK ((data ->> 'label')::int > 0) NOT VALID",
    );

    const response = await client.pushRecords([buildSession({label})]);
    await server.database.raw('ALTER TABLE records DROP CONSTRAINT failing');

    const log = server.logLines.join('');
    expect(getErrorSummary(response)).toEqual([500, 'internal_error']);
    expect(log).toContain('"code":"22P02"');
    expect(log + response.text).not.toContain(label);
  });
});
