import {randomBytes} from 'node:crypto';
import pg from 'pg';
import {pino} from 'pino';
import {
  databaseConfigSchema,
  loadEnvironment,
  parseConfig,
} from '../src/config.js';
import {createMaintenanceDatabase} from '../src/database/createDatabase.js';
import {migrateDatabase} from '../src/database/migrateDatabase.js';
import {getErrorMessage} from '../src/runMain.js';
import {ENVIRONMENT_FILE} from './config.js';

export interface TemporaryDatabase {
  name: string;
  url: string;
  drop(): Promise<void>;
}

function replaceDatabaseName(databaseUrl: string, name: string): string {
  const url = new URL(databaseUrl);
  url.pathname = `/${name}`;
  return url.href;
}

/** Runs `action` on the `postgres` database of the server at `databaseUrl`. */
export async function runAdminAction(
  databaseUrl: string,
  action: (client: pg.Client) => Promise<unknown>,
): Promise<void> {
  const client = new pg.Client({
    connectionString: replaceDatabaseName(databaseUrl, 'postgres'),
    connectionTimeoutMillis: 5_000,
  });
  await client.connect().catch((error: unknown) => {
    throw new Error(
      `Cannot connect to PostgreSQL: ${getErrorMessage(error)}\n` +
        'Start PostgreSQL and set DATABASE_URL in the environment or in server/.env (see server/.env.example).',
    );
  });
  try {
    await action(client);
  } finally {
    await client.end();
  }
}

/**
 * Creates the database at `databaseUrl` if it is missing, and migrates it. A
 * new database is first filled from `dumpSql`.
 */
export function prepareDatabase(
  databaseUrl: string,
  dumpSql = '',
): Promise<void> {
  const name = decodeURIComponent(new URL(databaseUrl).pathname.slice(1));
  return runAdminAction(databaseUrl, async client => {
    // Serializes processes that start together; released on disconnection.
    await client.query('SELECT pg_advisory_lock(hashtext($1))', [name]);
    const {rowCount} = await client.query(
      'SELECT FROM pg_database WHERE datname = $1',
      [name],
    );
    if (rowCount === 0) {
      const identifier = pg.escapeIdentifier(name);
      await client.query(
        `CREATE DATABASE ${identifier} TEMPLATE template0 ENCODING 'UTF8'`,
      );
      const newClient = new pg.Client(databaseUrl);
      await newClient.connect();
      await newClient.query(dumpSql).finally(() => newClient.end());
    }
    const database = createMaintenanceDatabase(
      parseConfig(databaseConfigSchema, {DATABASE_URL: databaseUrl}),
      pino({level: 'silent'}),
    );
    await migrateDatabase(database).finally(() => database.destroy());
  });
}

/** Names a database on the server at DATABASE_URL, without creating it. */
export function defineTemporaryDatabase(): TemporaryDatabase {
  const {DATABASE_URL} = parseConfig(
    databaseConfigSchema,
    loadEnvironment(ENVIRONMENT_FILE),
  );
  const name = `dhakir_test_${randomBytes(8).toString('hex')}`;
  return {
    name,
    url: replaceDatabaseName(DATABASE_URL, name),
    drop: () =>
      runAdminAction(DATABASE_URL, client =>
        client.query(`DROP DATABASE IF EXISTS ${name} WITH (FORCE)`),
      ),
  };
}
