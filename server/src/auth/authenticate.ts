import type {RequestHandler, Response} from 'express';
import {ApiError} from '../http/errors.js';
import type {AccessTokens} from './accessTokens.js';

/**
 * Verifies the bearer token without a query. Each handler's own query shows
 * whether the user still exists; see `createDeletedAccountError`.
 */
export function createAuthenticator(
  accessTokens: AccessTokens,
): RequestHandler {
  return async (request, response, next) => {
    const match = /^Bearer (.+)$/i.exec(request.headers.authorization ?? '');
    response.locals.userId = await accessTokens.verifyToken(match?.[1] ?? '');
    next();
  };
}

/** Returns the id that the authenticator stored for this request. */
export function getUserId(response: Response): string {
  return response.locals.userId as string;
}

export function createDeletedAccountError(): ApiError {
  return new ApiError(
    'invalid_access_token',
    'The account of the bearer token does not exist.',
  );
}
