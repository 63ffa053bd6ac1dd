import {pino} from 'pino';
import {createApp} from './app.js';
import {APPLE_ORIGIN} from './auth/appleIdentityVerifier.js';
import {systemClock} from './clock.js';
import {
  loadEnvironment,
  parseConfig,
  productionConfigSchema,
} from './config.js';
import {createDatabase} from './database/createDatabase.js';
import {startHttpServer, waitForShutdownSignal} from './http/httpServer.js';
import {runMain} from './runMain.js';

await runMain(async () => {
  const config = parseConfig(productionConfigSchema, loadEnvironment());
  const logger = pino({level: config.LOG_LEVEL});
  const database = createDatabase(config, logger);
  const app = createApp({
    config,
    appleBaseUrl: APPLE_ORIGIN,
    database,
    logger,
    clock: systemClock,
  });
  const server = await startHttpServer(app, config.HOST, config.PORT);
  const shutdownSignal = waitForShutdownSignal();
  logger.info(`Dhakir API listening on ${server.url}`);

  logger.info(`Shutting down on ${await shutdownSignal}`);
  await server.close();
  await database.destroy();
});
