import pg from 'pg';
import {expect, onTestFinished} from 'vitest';

/** Holds the lock that `sql` takes, so that a test can act on a request in progress. */
export async function holdLock(databaseUrl, sql, values = []) {
  const client = new pg.Client(databaseUrl);
  await client.connect();
  onTestFinished(() => client.end());
  await client.query('BEGIN');
  await client.query(sql, values);

  async function findBlockedProcessIds() {
    await client.query('SELECT pg_stat_clear_snapshot()');
    const {rows} = await client.query(
      `SELECT pid FROM pg_stat_activity
       WHERE datname = current_database() AND wait_event_type = 'Lock'`,
    );
    return rows.map(row => row.pid);
  }

  return {
    waitForBlockedQueries: queryCount =>
      expect
        .poll(findBlockedProcessIds, {timeout: 30_000})
        .toHaveLength(queryCount),
    async terminateBlockedConnections() {
      for (const processId of await findBlockedProcessIds()) {
        await client.query('SELECT pg_terminate_backend($1)', [processId]);
      }
    },
    release: () => client.query('COMMIT'),
  };
}

export function lockUser(databaseUrl, userId) {
  return holdLock(databaseUrl, 'SELECT FROM users WHERE id = $1 FOR UPDATE', [
    userId,
  ]);
}

/** Sends a supertest request now; by default it is sent when it is awaited. */
export function startRequest(request) {
  return request.then(response => response);
}

/**
 * Sends each request of `sendRequests` from its own instance, so that all wait
 * in that order for the row lock of `client`'s user. Returns the responses.
 */
export async function sendConcurrently(server, client, sendRequests) {
  const lock = await lockUser(
    server.temporaryDatabase.url,
    client.session.userId,
  );
  const requests = [];
  for (const sendRequest of sendRequests) {
    const instanceClient = await server.connectToNewInstance(client);
    requests.push(startRequest(sendRequest(instanceClient)));
    await lock.waitForBlockedQueries(requests.length);
  }
  await lock.release();
  return Promise.all(requests);
}
