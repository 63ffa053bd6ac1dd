import {pino} from 'pino';
import {createApp} from '../src/app.js';
import {systemClock} from '../src/clock.js';
import {loadEnvironment} from '../src/config.js';
import {createDatabase} from '../src/database/createDatabase.js';
import {
  startHttpServer,
  waitForShutdownSignal,
} from '../src/http/httpServer.js';
import {runMain} from '../src/runMain.js';
import {startAppleStandIn} from './appleStandIn.js';
import {ENVIRONMENT_FILE, parseDevelopmentConfig} from './config.js';
import {createDevelopmentApp} from './createDevelopmentApp.js';
import {prepareDatabase} from './databases.js';

await runMain(async () => {
  const config = parseDevelopmentConfig(loadEnvironment(ENVIRONMENT_FILE));
  await prepareDatabase(config.DATABASE_URL);

  const logger = pino({level: config.LOG_LEVEL});
  const database = createDatabase(config, logger);
  const apple = await startAppleStandIn(systemClock);
  const api = createApp({
    config: {...config, ...apple.config},
    appleBaseUrl: apple.url,
    database,
    logger,
    clock: systemClock,
  });
  const server = await startHttpServer(
    createDevelopmentApp(api, apple, logger),
    config.HOST,
    config.PORT,
  );
  const shutdownSignal = waitForShutdownSignal();
  console.log(`Dhakir API listening on ${server.url}`);

  await shutdownSignal;
  await server.close();
  await Promise.all([apple.close(), database.destroy()]);
});
