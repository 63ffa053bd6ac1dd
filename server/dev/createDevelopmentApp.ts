import cors from 'cors';
import express, {type Express} from 'express';
import type {Logger} from 'pino';
import {z} from 'zod';
import {createRequestLogger} from '../src/http/createRequestLogger.js';
import {handleError} from '../src/http/handleError.js';
import {parseJsonBody, parseRequest} from '../src/http/validation.js';
import type {AppleStandIn} from './appleStandIn.js';

const LOOPBACK_ORIGIN = /^https?:\/\/(localhost|127\.0\.0\.1|\[::1\])(:\d+)?$/;

const identityRequestSchema = z.object({
  subject: z.string().regex(/^\P{C}{1,255}$/u),
});

/** Adds the test login and the browser preview's CORS headers to `api`. */
export function createDevelopmentApp(
  api: Express,
  apple: AppleStandIn,
  logger: Logger,
): Express {
  const router = express.Router();
  router.use(createRequestLogger(logger), parseJsonBody);
  router.post('/identity', async (request, response) => {
    const {subject} = parseRequest(identityRequestSchema, request.body);
    response.json(await apple.createIdentity(subject));
  });
  router.use(handleError);

  return express()
    .use(
      cors({
        origin: LOOPBACK_ORIGIN,
        exposedHeaders: ['Retry-After'],
        maxAge: 600,
      }),
    )
    .use('/dev', router)
    .use(api);
}
