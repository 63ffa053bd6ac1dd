import {Router} from 'express';
import {getUserId} from '../auth/authenticate.js';
import {parseJsonBody, parseRequest} from '../http/validation.js';
import {getProtocolVersion} from './protocolVersion.js';
import {pullQuerySchema, pushEnvelopeSchema} from './schemas.js';
import type {SyncService} from './service.js';

export function createSyncRouter(service: SyncService): Router {
  const router = Router();

  router.post('/push', parseJsonBody, async (request, response) => {
    const envelope = parseRequest(pushEnvelopeSchema, request.body);
    const version = getProtocolVersion(request);
    response.json(
      await service.pushRecords(getUserId(response), version, envelope),
    );
  });

  router.get('/pull', async (request, response) => {
    const query = parseRequest(pullQuerySchema, request.query);
    const version = getProtocolVersion(request);
    response.json(
      await service.pullRecords(getUserId(response), version, query),
    );
  });

  return router;
}
