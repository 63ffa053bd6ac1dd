import {Router} from 'express';
import {getUserId} from '../auth/authenticate.js';
import {parseRequest} from '../http/validation.js';
import {getProtocolVersion} from '../sync/protocolVersion.js';
import {
  deleteDataQuerySchema,
  version1DeleteDataQuerySchema,
} from './schemas.js';
import type {AccountService} from './service.js';

export function createAccountRouter(service: AccountService): Router {
  const router = Router();

  router.delete('/data', async (request, response) => {
    const userId = getUserId(response);
    const version = getProtocolVersion(request);
    if (version === 1) {
      const query = parseRequest(version1DeleteDataQuerySchema, request.query);
      await service.deleteVersion1Data(userId, query.requestedAt);
      response.status(204).end();
      return;
    }
    const query = parseRequest(deleteDataQuerySchema, request.query);
    response.json(await service.deleteData(userId, version, query));
  });

  router.delete('/', async (_request, response) => {
    await service.deleteAccount(getUserId(response));
    response.status(204).end();
  });

  return router;
}
