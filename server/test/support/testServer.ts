import {randomUUID} from 'node:crypto';
import {pino} from 'pino';
import supertest from 'supertest';
import {
  afterAll,
  afterEach,
  beforeAll,
  beforeEach,
  onTestFinished,
} from 'vitest';
import {startAppleStandIn} from '../../dev/appleStandIn.js';
import {parseDevelopmentConfig} from '../../dev/config.js';
import {defineTemporaryDatabase, prepareDatabase} from '../../dev/databases.js';
import {startServerProcess} from '../../dev/serverProcess.js';
import {createApp} from '../../src/app.js';
import {signInResponseSchema} from '../../src/auth/schemas.js';
import {createDatabase} from '../../src/database/createDatabase.js';
import {startHttpServer} from '../../src/http/httpServer.js';
import {createClient} from './client.js';

export const START_TIME = Date.UTC(2026, 2, 1);
export const MINUTE_MS = 60_000;
export const DAY_MS = 24 * 60 * MINUTE_MS;

/** Names a database for the test file, and drops it after the last test. */
export function setUpDatabase() {
  const temporaryDatabase = defineTemporaryDatabase();
  afterAll(() => temporaryDatabase.drop());
  return temporaryDatabase;
}

/** Starts a server process that stops when the current test finishes. */
export async function startTestProcess(entryPath, environment) {
  const server = await startServerProcess(entryPath, environment);
  onTestFinished(() => server.stop());
  return server;
}

/** Gives the test file a database, and each of its tests a new app and clock. */
export function setUpTestServer(environment = {}) {
  const temporaryDatabase = setUpDatabase();
  const config = parseDevelopmentConfig({
    DATABASE_URL: temporaryDatabase.url,
    ...environment,
  });
  const clock = {now: () => server.time};
  let httpServer;

  const server = {
    temporaryDatabase,
    time: START_TIME,
    logLines: [],
    apple: undefined,
    database: undefined,
    url: undefined,
    postIdentity: identity =>
      supertest(server.url).post('/auth/apple').send(identity),
    async signIn(subject = randomUUID()) {
      const identity = await server.apple.createIdentity(subject);
      const response = await server.postIdentity(identity).expect(200);
      return createClient(
        server.url,
        signInResponseSchema.parse(response.body),
      );
    },
  };
  const logger = pino({}, {write: line => server.logLines.push(line)});

  beforeAll(async () => {
    await prepareDatabase(temporaryDatabase.url);
    server.apple = await startAppleStandIn(clock);
  });

  beforeEach(async () => {
    server.time = START_TIME;
    server.logLines = [];
    server.apple.failingPaths.clear();
    server.database = createDatabase(config, logger);
    const app = createApp({
      config: {...config, ...server.apple.config},
      appleBaseUrl: server.apple.url,
      database: server.database,
      logger,
      clock,
    });
    httpServer = await startHttpServer(app, '127.0.0.1', 0);
    server.url = httpServer.url;
  });

  afterEach(async () => {
    await httpServer.close();
    await server.database.destroy();
  });

  afterAll(() => server.apple?.close());

  return server;
}
