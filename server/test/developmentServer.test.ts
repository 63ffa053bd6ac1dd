import supertest from 'supertest';
import {expect, test} from 'vitest';
import {createProductionEnvironment} from '../dev/serverProcess.js';
import {signInWithTestLogin} from '../dev/signInWithTestLogin.js';
import {startHttpServer} from '../src/http/httpServer.js';
import {createClient} from './support/client.js';
import {buildTallies} from './support/records.js';
import {runCommand} from './support/runCommand.js';
import {setUpDatabase, startTestProcess} from './support/testServer.js';

const database = setUpDatabase();

function startDevelopmentServer() {
  return startTestProcess('dev/main.ts', {DATABASE_URL: database.url});
}

function startServerWithApple() {
  return startTestProcess('dev/main.ts', {
    ...createProductionEnvironment(database.url),
    ACCESS_TOKEN_SECRET: '',
  });
}

test('with APPLE_PRIVATE_KEY, there is no test login', async () => {
  const {url} = await startServerWithApple();

  const response = await supertest(url)
    .post('/dev/identity')
    .send({subject: 'anyone'});

  expect(response.status).toBe(404);
});

test('with APPLE_PRIVATE_KEY, the constant secret signs no valid access token', async () => {
  const session = await signInWithTestLogin(
    (
      await startDevelopmentServer()
    ).url,
    'constant-secret',
  );

  const client = createClient((await startServerWithApple()).url, session);

  expect((await client.pullPage()).status).toBe(401);
});

test('with APPLE_PRIVATE_KEY, a missing Apple variable is named', () => {
  const {status, stderr} = runCommand('dev', {
    ...createProductionEnvironment(database.url),
    APPLE_TEAM_ID: '',
  });

  expect(status).toBe(1);
  expect(stderr).toContain('APPLE_TEAM_ID: is not set');
});

test('concurrent pushes to two processes lose nothing from a pull', async () => {
  const servers = await Promise.all([
    startDevelopmentServer(),
    startDevelopmentServer(),
  ]);
  const session = await signInWithTestLogin(servers[0].url, 'concurrent');
  const clients = servers.map(({url}) => createClient(url, session));
  const pushedIds = [];
  let isPushing = true;

  async function pushBatches(client, batchSize) {
    for (let index = 0; index < 20; index += 1) {
      const records = buildTallies(batchSize);
      await client.pushRecords(records).expect(200);
      pushedIds.push(...records.map(({id}) => id));
    }
  }

  async function pullContinuously(client) {
    const pulledIds = [];
    let cursor = 0;
    let isComplete = false;
    while (!isComplete) {
      const wasPushing = isPushing;
      const {body} = await client.pullPage(cursor).expect(200);
      pulledIds.push(...body.records.map(({id}) => id));
      cursor = body.cursor;
      isComplete = !wasPushing && !body.hasMore;
    }
    return pulledIds;
  }

  // Without the row lock, a small batch would commit before an earlier large one.
  const pushes = Promise.all(
    clients.flatMap(client =>
      [1, 5, 200].map(batchSize => pushBatches(client, batchSize)),
    ),
  ).finally(() => {
    isPushing = false;
  });
  const [pulledIds] = await Promise.all([pullContinuously(clients[1]), pushes]);

  expect(pulledIds.sort()).toEqual(pushedIds.sort());
});

test('a session survives a restart', async () => {
  const first = await startDevelopmentServer();
  const session = await signInWithTestLogin(first.url, 'restart');
  await first.stop();

  const client = createClient((await startDevelopmentServer()).url, session);

  expect((await client.pullPage()).status).toBe(200);
  expect((await client.refreshSession()).status).toBe(200);
});

test('CORS allows loopback origins only', async () => {
  const {url} = await startDevelopmentServer();
  const getAllowedOrigin = async origin => {
    const response = await supertest(url)
      .options('/sync/push')
      .set('Origin', origin);
    return response.headers['access-control-allow-origin'];
  };

  expect(await getAllowedOrigin('http://localhost:5173')).toBe(
    'http://localhost:5173',
  );
  expect(await getAllowedOrigin('http://localhost.example')).toBeUndefined();
});

test('an unreachable database prints what to set, without a stack trace', async () => {
  const closedServer = await startHttpServer(() => {}, '127.0.0.1', 0);
  await closedServer.close();

  const {status, stderr} = runCommand('dev', {
    DATABASE_URL: `postgres://user@${new URL(closedServer.url).host}/dhakir`,
  });

  expect(status).toBe(1);
  expect(stderr).toContain('set DATABASE_URL');
  expect(stderr).not.toMatch(/^\s+at /m);
});
