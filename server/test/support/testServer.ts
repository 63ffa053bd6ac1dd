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
export function setUpTestServer(environment = {}, dumpSql = '') {
  const temporaryDatabase = setUpDatabase();
  const config = parseDevelopmentConfig({
    DATABASE_URL: temporaryDatabase.url,
    // Long enough for a test to hold a lock on a busy machine.
    DATABASE_TIMEOUT_MS: '60000',
    ...environment,
  });
  const clock = {now: () => server.time};
  let instances;

  const server = {
    temporaryDatabase,
    time: START_TIME,
    logLines: [],
    apple: undefined,
    database: undefined,
    url: undefined,
    postIdentity: identity =>
      supertest(server.url).post('/auth/apple').send(identity),
    /** Returns a client of another app on the same database, as in a second process. */
    async connectToNewInstance({session}, overrides = {}) {
      return createClient((await startInstance(overrides)).url, session);
    },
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

  async function startInstance(overrides = {}) {
    const instanceConfig = {...config, ...server.apple.config, ...overrides};
    const database = createDatabase(instanceConfig, logger);
    const app = createApp({
      config: instanceConfig,
      appleBaseUrl: server.apple.url,
      database,
      logger,
      clock,
    });
    const instance = {
      ...(await startHttpServer(app, '127.0.0.1', 0)),
      database,
    };
    instances.push(instance);
    return instance;
  }

  beforeAll(async () => {
    await prepareDatabase(temporaryDatabase.url, dumpSql);
    server.apple = await startAppleStandIn(clock);
  });

  beforeEach(async () => {
    server.time = START_TIME;
    server.logLines = [];
    server.apple.failingPaths.clear();
    instances = [];
    const {database, url} = await startInstance();
    Object.assign(server, {database, url});
  });

  afterEach(async () => {
    for (const instance of instances) {
      await instance.close();
      await instance.database.destroy();
    }
  });

  afterAll(() => server.apple?.close());

  return server;
}
