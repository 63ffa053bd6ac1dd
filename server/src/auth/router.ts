import {Router, type RequestHandler, type Response} from 'express';
import {createRateLimiter} from '../http/createRateLimiter.js';
import {getAddressKey} from '../http/getAddressKey.js';
import {parseJsonBody, parseRequest} from '../http/validation.js';
import {refreshTokenRequestSchema, signInRequestSchema} from './schemas.js';
import type {AuthService, RefreshToken} from './service.js';

function getRefreshToken(response: Response): RefreshToken {
  return response.locals.refreshToken as RefreshToken;
}

export function createAuthRouter(
  service: AuthService,
  limitPerMinute: number,
): Router {
  const limitByAddress = createRateLimiter(limitPerMinute, getAddressKey);
  // Many users can share a carrier's address, so only an unknown token counts
  // against the address.
  const limitByTokenOwner = createRateLimiter(
    limitPerMinute,
    (request, response) =>
      getRefreshToken(response).userId ?? `address:${getAddressKey(request)}`,
  );
  const resolveToken: RequestHandler = async (request, response, next) => {
    const body = parseRequest(refreshTokenRequestSchema, request.body);
    response.locals.refreshToken = await service.resolveRefreshToken(
      body.refreshToken,
    );
    next();
  };
  const router = Router();

  router.post(
    '/apple',
    limitByAddress,
    parseJsonBody,
    async (request, response) => {
      const body = parseRequest(signInRequestSchema, request.body);
      response.json(await service.signIn(body));
    },
  );

  router.use(
    ['/refresh', '/sign-out'],
    parseJsonBody,
    resolveToken,
    limitByTokenOwner,
  );

  router.post('/refresh', async (_request, response) => {
    response.json(await service.refreshSession(getRefreshToken(response)));
  });

  router.post('/sign-out', async (_request, response) => {
    await service.signOut(getRefreshToken(response));
    response.status(204).end();
  });

  return router;
}
