import pg from 'pg';
import {expect, onTestFinished} from 'vitest';

/** Holds the row lock of `userId`, so that a test can act on a request in progress. */
export async function lockUser(databaseUrl, userId) {
  const client = new pg.Client(databaseUrl);
  await client.connect();
  onTestFinished(() => client.end());
  await client.query('BEGIN');
  await client.query('SELECT FROM users WHERE id = $1 FOR UPDATE', [userId]);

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

/** Sends a supertest request now; by default it is sent when it is awaited. */
export function startRequest(request) {
  return request.then(response => response);
}
