import type {Express} from 'express';
import {pino} from 'pino';
import {createApp} from '../src/app.js';
import {APPLE_ORIGIN} from '../src/auth/appleIdentityVerifier.js';
import {systemClock} from '../src/clock.js';
import {loadEnvironment} from '../src/config.js';
import {createDatabase} from '../src/database/createDatabase.js';
import {
  startHttpServer,
  waitForShutdownSignal,
} from '../src/http/httpServer.js';
import {runMain} from '../src/runMain.js';
import {startAppleStandIn, type AppleStandIn} from './appleStandIn.js';
import {
  ENVIRONMENT_FILE,
  parseAppleSignInConfig,
  parseDevelopmentConfig,
} from './config.js';
import {createDevelopmentApp} from './createDevelopmentApp.js';
import {prepareDatabase} from './databases.js';

await runMain(async () => {
  const environment = loadEnvironment(ENVIRONMENT_FILE);
  const appleSignInConfig = parseAppleSignInConfig(environment);
  const config = appleSignInConfig ?? parseDevelopmentConfig(environment);
  await prepareDatabase(config.DATABASE_URL);

  const logger = pino({level: config.LOG_LEVEL});
  const database = createDatabase(config, logger);
  const dependencies = {database, logger, clock: systemClock};
  let standIn: AppleStandIn | undefined;
  let app: Express;
  if (appleSignInConfig) {
    app = createApp({
      ...dependencies,
      config: appleSignInConfig,
      appleBaseUrl: APPLE_ORIGIN,
    });
  } else {
    standIn = await startAppleStandIn(systemClock);
    const api = createApp({
      ...dependencies,
      config: {...config, ...standIn.config},
      appleBaseUrl: standIn.url,
    });
    app = createDevelopmentApp(api, standIn, logger);
  }
  const server = await startHttpServer(app, config.HOST, config.PORT);
  const shutdownSignal = waitForShutdownSignal();
  console.log(`Dhakir API listening on ${server.url}`);

  await shutdownSignal;
  await server.close();
  await Promise.all([standIn?.close(), database.destroy()]);
});
