import {Router} from 'express';
import {parseJsonBody, parseRequest} from '../http/validation.js';
import {refreshTokenRequestSchema, signInRequestSchema} from './schemas.js';
import type {AuthService} from './service.js';

export function createAuthRouter(service: AuthService): Router {
  const router = Router().use(parseJsonBody);

  router.post('/apple', async (request, response) => {
    const body = parseRequest(signInRequestSchema, request.body);
    response.json(await service.signIn(body));
  });

  router.post('/refresh', async (request, response) => {
    const body = parseRequest(refreshTokenRequestSchema, request.body);
    response.json(await service.refreshSession(body.refreshToken));
  });

  router.post('/sign-out', async (request, response) => {
    const body = parseRequest(refreshTokenRequestSchema, request.body);
    await service.signOut(body.refreshToken);
    response.status(204).end();
  });

  return router;
}
