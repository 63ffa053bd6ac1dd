import {Router} from 'express';
import type {Knex} from 'knex';
import type {HealthResponse} from './schemas.js';

export function createHealthRouter(database: Knex): Router {
  return Router().get('/', async (_request, response) => {
    await database.raw('SELECT 1');
    response.json({status: 'ok'} satisfies HealthResponse);
  });
}
