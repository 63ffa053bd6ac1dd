import {Router} from 'express';
import {getUserId} from '../auth/authenticate.js';
import {parseJsonBody, parseRequest} from '../http/validation.js';
import {pullQuerySchema, pushEnvelopeSchema} from './schemas.js';
import type {SyncService} from './service.js';

export function createSyncRouter(service: SyncService): Router {
  const router = Router();

  router.post('/push', parseJsonBody, async (request, response) => {
    const envelope = parseRequest(pushEnvelopeSchema, request.body);
    response.json(await service.pushRecords(getUserId(response), envelope));
  });

  router.get('/pull', async (request, response) => {
    const query = parseRequest(pullQuerySchema, request.query);
    response.json(await service.pullRecords(getUserId(response), query));
  });

  return router;
}
