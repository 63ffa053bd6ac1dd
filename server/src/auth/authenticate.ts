import type {RequestHandler, Response} from 'express';
import {createRateLimiter} from '../http/createRateLimiter.js';
import {ApiError} from '../http/errors.js';
import {
  createInvalidTokenError,
  type AccessTokens,
  type VerifiedToken,
} from './accessTokens.js';
import type {AuthStore} from './store.js';

function getToken(response: Response): VerifiedToken {
  return response.locals.token as VerifiedToken;
}

/** Returns the id that the authenticator stored for this request. */
export function getUserId(response: Response): string {
  return getToken(response).userId;
}

export function createDeletedAccountError(): ApiError {
  return new ApiError(
    'account_deleted',
    'The account of the bearer token does not exist.',
  );
}

/**
 * Verifies the bearer token and limits its user to `limitPerMinute` requests.
 * A valid token costs no query: each handler's own query shows whether the
 * user still exists; see `createDeletedAccountError`.
 */
export function createAuthenticator(
  accessTokens: AccessTokens,
  store: AuthStore,
  limitPerMinute: number,
): RequestHandler[] {
  const verifyToken: RequestHandler = async (request, response, next) => {
    const match = /^Bearer (.+)$/i.exec(request.headers.authorization ?? '');
    response.locals.token = await accessTokens.verifyToken(match?.[1] ?? '');
    next();
  };

  // Expired tokens count separately, so that one cannot lock its user out.
  const limitByUser = createRateLimiter(
    limitPerMinute,
    (_request, response) => {
      const {userId, isExpired} = getToken(response);
      return isExpired ? `expired:${userId}` : userId;
    },
  );

  const rejectExpiredToken: RequestHandler = async (
    _request,
    response,
    next,
  ) => {
    const {userId, isExpired} = getToken(response);
    if (isExpired) {
      throw (await store.hasUser(userId))
        ? createInvalidTokenError()
        : createDeletedAccountError();
    }
    next();
  };

  return [verifyToken, limitByUser, rejectExpiredToken];
}
