import {Router} from 'express';
import {getUserId} from '../auth/authenticate.js';
import {parseRequest} from '../http/validation.js';
import {deleteDataQuerySchema} from './schemas.js';
import type {AccountService} from './service.js';

export function createAccountRouter(service: AccountService): Router {
  const router = Router();

  router.delete('/data', async (request, response) => {
    const {requestedAt} = parseRequest(deleteDataQuerySchema, request.query);
    await service.deleteData(getUserId(response), requestedAt);
    response.status(204).end();
  });

  router.delete('/', async (_request, response) => {
    await service.deleteAccount(getUserId(response));
    response.status(204).end();
  });

  return router;
}
