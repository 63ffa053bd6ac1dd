import knex, {type Knex} from 'knex';
import pg from 'pg';
import type {Logger} from 'pino';
import type {DatabaseConfig} from '../config.js';

const CONNECTION_TIMEOUT_MS = 5_000;

export function createDatabase(config: DatabaseConfig, logger: Logger): Knex {
  // Every bigint column holds a safe integer; pg would return it as a string.
  const types = new pg.TypeOverrides();
  types.setTypeParser(pg.types.builtins.INT8, Number);

  return knex({
    client: 'pg',
    connection: {
      connectionString: config.DATABASE_URL,
      connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
      keepAlive: true,
      types: types as Knex.PgConnectionConfig['types'],
    },
    pool: {min: 0, max: config.DATABASE_POOL_SIZE},
    acquireConnectionTimeout: CONNECTION_TIMEOUT_MS,
    // Keeps bound values, which include user content, out of error messages.
    compileSqlOnError: false,
    log: {
      warn: (message: string) => logger.warn(message),
      error: (message: string) => logger.error(message),
    },
  });
}
