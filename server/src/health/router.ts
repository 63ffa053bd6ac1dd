import {Router} from 'express';
import type {Knex} from 'knex';
import {findPendingMigrations} from '../database/migrateDatabase.js';
import {ApiError} from '../http/errors.js';
import type {HealthResponse} from './schemas.js';

export function createHealthRouter(database: Knex): Router {
  return Router().get('/', async (_request, response) => {
    const pendingNames = await findPendingMigrations(database);
    if (pendingNames.length > 0) {
      throw new ApiError(
        'database_not_migrated',
        `Pending migrations: ${pendingNames.join(', ')}.`,
      );
    }
    response.json({status: 'ok'} satisfies HealthResponse);
  });
}
