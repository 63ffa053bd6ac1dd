import compression from 'compression';
import express, {type Express} from 'express';
import helmet from 'helmet';
import type {Knex} from 'knex';
import {constants} from 'node:zlib';
import type {Logger} from 'pino';
import {createAccountRouter} from './account/router.js';
import {createAccountService} from './account/service.js';
import {createAccountStore} from './account/store.js';
import {createAccessTokens} from './auth/accessTokens.js';
import {createAppleIdentityVerifier} from './auth/appleIdentityVerifier.js';
import {createAppleTokenClient} from './auth/appleTokenClient.js';
import {createAuthenticator} from './auth/authenticate.js';
import {createAuthRouter} from './auth/router.js';
import {createAuthService} from './auth/service.js';
import {createAuthStore} from './auth/store.js';
import {createTokenCipher} from './auth/tokenCipher.js';
import type {Clock} from './clock.js';
import type {AppleConfig, ServerConfig} from './config.js';
import {createWriteQueue} from './database/writeQueue.js';
import {createHealthRouter} from './health/router.js';
import {createRequestLogger} from './http/createRequestLogger.js';
import {ApiError} from './http/errors.js';
import {handleError} from './http/handleError.js';
import {createSyncRouter} from './sync/router.js';
import {createSyncService} from './sync/service.js';
import {createSyncStore} from './sync/store.js';

interface AppDependencies {
  config: ServerConfig & AppleConfig;
  /** The origin that serves Apple's /auth/keys, /auth/token and /auth/revoke. */
  appleBaseUrl: string;
  database: Knex;
  logger: Logger;
  clock: Clock;
}

export function createApp({
  config,
  appleBaseUrl,
  database,
  logger,
  clock,
}: AppDependencies): Express {
  const accessTokens = createAccessTokens(config.ACCESS_TOKEN_SECRET, clock);
  const tokenCipher = createTokenCipher(config.APPLE_TOKEN_ENCRYPTION_KEY);
  const appleTokenClient = createAppleTokenClient(appleBaseUrl, config, clock);
  const writeQueue = createWriteQueue(config.DATABASE_TIMEOUT_MS);
  const authStore = createAuthStore(database, writeQueue);
  const authService = createAuthService({
    store: authStore,
    accessTokens,
    appleIdentityVerifier: createAppleIdentityVerifier(
      appleBaseUrl,
      config.APPLE_CLIENT_ID,
      clock,
    ),
    appleTokenClient,
    tokenCipher,
    clock,
  });
  const syncService = createSyncService(
    createSyncStore(database, writeQueue, config.ACCOUNT_QUOTA_BYTES),
    clock,
  );
  const accountService = createAccountService({
    store: createAccountStore(database, writeQueue),
    appleTokenClient,
    tokenCipher,
    clock,
  });

  const authenticate = createAuthenticator(
    accessTokens,
    authStore,
    config.SYNC_RATE_LIMIT_PER_MINUTE,
  );

  const app = express();
  app.set('trust proxy', config.TRUSTED_PROXY_COUNT);
  app.disable('etag');
  app.use(createRequestLogger(logger));
  app.use(
    helmet({
      contentSecurityPolicy: {
        useDefaults: false,
        directives: {defaultSrc: ["'none'"], frameAncestors: ["'none'"]},
      },
    }),
  );
  // The fastest levels take a third of the default's time, for 10% more bytes.
  app.use(
    compression({
      level: constants.Z_BEST_SPEED,
      brotli: {params: {[constants.BROTLI_PARAM_QUALITY]: 1}},
    }),
  );
  app.use((_request, response, next) => {
    response.set('Cache-Control', 'no-store');
    next();
  });
  app.use('/sync', authenticate, createSyncRouter(syncService));
  app.use(
    '/me',
    authenticate,

    createAccountRouter(accountService),
  );
  app.use(
    '/auth',
    createAuthRouter(authService, config.AUTH_RATE_LIMIT_PER_MINUTE),
  );
  app.use('/health', createHealthRouter(database));
  app.use(() => {
    throw new ApiError('not_found', 'No route matches this method and path.');
  });
  app.use(handleError);
  return app;
}
