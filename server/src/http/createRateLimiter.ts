import type {Request, RequestHandler, Response} from 'express';
import {rateLimit} from 'express-rate-limit';
import {ApiError} from './errors.js';

/** Limits the requests for each key that `getKey` returns. */
export function createRateLimiter(
  limitPerMinute: number,
  getKey: (request: Request, response: Response) => string,
): RequestHandler {
  return rateLimit({
    windowMs: 60_000,
    limit: limitPerMinute,
    keyGenerator: getKey,
    standardHeaders: 'draft-7',
    legacyHeaders: false,
    handler: (_request, _response, next) =>
      next(
        new ApiError(
          'rate_limited',
          `The limit is ${limitPerMinute} requests per minute. See Retry-After.`,
        ),
      ),
  });
}
