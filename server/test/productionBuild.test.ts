import {readdirSync, readFileSync} from 'node:fs';
import {join} from 'node:path';
import {fileURLToPath} from 'node:url';
import supertest from 'supertest';
import {beforeAll, expect, test} from 'vitest';
import {
  createProductionEnvironment,
  SERVER_DIRECTORY,
} from '../dev/serverProcess.js';
import {createClient, getErrorSummary} from './support/client.js';
import {buildTallies} from './support/records.js';
import {runCommand} from './support/runCommand.js';
import {setUpTestServer, startTestProcess} from './support/testServer.js';
import {lockUser} from './support/userLock.js';

const server = setUpTestServer();
const databaseUrl = server.temporaryDatabase.url;
const environment = {
  ...createProductionEnvironment(databaseUrl),
  NODE_ENV: 'production',
  DATABASE_TIMEOUT_MS: '600000',
};

function startProductionServer() {
  return startTestProcess('dist/src/main.js', environment);
}

beforeAll(() => {
  expect(runCommand('build', environment)).toMatchObject({
    status: 0,
    stdout: '',
  });
});

test('the build contains no test login', () => {
  const outputDirectory = fileURLToPath(new URL('dist', SERVER_DIRECTORY));

  const code = readdirSync(outputDirectory, {recursive: true})
    .filter(path => path.endsWith('.js'))
    .map(path => readFileSync(join(outputDirectory, path), 'utf8'))
    .join('\n');

  expect(code).toContain('createApp');
  expect(code).not.toMatch(/\/dev\b|StandIn|DEVELOPMENT_SECRETS/);
});

test('POST /dev/identity gets 404', async () => {
  const {url} = await startProductionServer();

  const response = await supertest(url)
    .post('/dev/identity')
    .send({subject: 'user'});

  expect(getErrorSummary(response)).toEqual([404, 'not_found']);
});

test('the server does not start without its secret', () => {
  const {status, stderr} = runCommand('start', {
    ...environment,
    ACCESS_TOKEN_SECRET: '',
  });

  expect(status).toBe(1);
  expect(stderr).toContain('ACCESS_TOKEN_SECRET: is not set');
});

async function startBlockedPush() {
  // The production entry point verifies tokens against the system clock.
  server.time = Date.now();
  const {session} = await server.signIn();
  const production = await startProductionServer();
  const lock = await lockUser(databaseUrl, session.userId);
  const push = createClient(production.url, session)
    .pushRecords(buildTallies(1))
    .catch(error => error);
  await lock.waitForBlockedQueries(1);
  return {production, lock, push};
}

test('SIGTERM ends the process although a query stays blocked', async () => {
  const {production, push} = await startBlockedPush();

  expect(await production.stop()).toBe(1);
  expect((await push).code).toBe('ECONNRESET');
});

test('SIGTERM lets a push in progress finish', async () => {
  const {production, lock, push} = await startBlockedPush();

  const exitCode = production.stop();
  await expect
    .poll(() => fetch(production.url).catch(() => 'refused'), {timeout: 30_000})
    .toBe('refused');
  await lock.release();

  expect((await push).status).toBe(200);
  expect(await exitCode).toBe(0);
});

test('migrate accepts a database that the source migrated', () => {
  expect(runCommand('migrate', environment)).toMatchObject({
    status: 0,
    stdout: 'Migrations applied: none\n',
  });
});

test('assign-epochs changes the epoch and keeps records and deletedBefore', async () => {
  const client = await server.signIn('restored');
  const records = buildTallies(2);
  await client.pushRecords(records);

  expect(runCommand('assign-epochs', environment).status).toBe(0);

  const {body} = await client.pullPage().expect(409);
  const updatedClient = createClient(server.url, {
    ...client.session,
    dataEpoch: body.dataEpoch,
  });
  expect(body.deletedBefore).toBe(0);
  expect(await updatedClient.pullAllRecords()).toEqual(records);
});
