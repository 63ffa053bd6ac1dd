import axios from 'axios';
import {spawn} from 'node:child_process';
import {once} from 'node:events';
import path from 'node:path';
import {createInterface} from 'node:readline';

export const SERVER_DIRECTORY = path.join(__dirname, '../../../server');

/** Runs `entryPath`, and resolves once it prints a URL. */
async function startProcess(entryPath: string, environment = {}) {
  const child = spawn(process.execPath, ['--import', 'tsx', entryPath], {
    cwd: SERVER_DIRECTORY,
    env: {...process.env, ...environment},
    stdio: ['pipe', 'pipe', 'inherit'],
  });
  const exit = once(child, 'exit');
  for await (const line of createInterface({input: child.stdout})) {
    const url = /\w+:\/\/\S+$/.exec(line)?.[0];
    if (url) {
      child.stdout.resume();
      return {child, exit, url};
    }
  }
  throw new Error(`${entryPath} exited before it printed a URL.`);
}

/** Reserves a database on the server at DATABASE_URL, or in server/.env. */
export async function reserveDatabase() {
  const {child, exit, url} = await startProcess(
    path.join(__dirname, 'holdDatabase.mts'),
  );
  return {
    url,
    drop: async () => {
      child.stdin.end();
      await exit;
    },
  };
}

/** Runs the server's development entry point; `port` 0 selects a free one. */
export async function startServerProcess(databaseUrl: string, port = '0') {
  const {child, exit, url} = await startProcess('dev/main.ts', {
    DATABASE_URL: databaseUrl,
    HOST: '127.0.0.1',
    PORT: port,
    LOG_LEVEL: 'silent',
    // Keeps the test login when server/.env has Apple's key.
    APPLE_PRIVATE_KEY: '',
  });
  // Jest loads axios's React Native build, which has no `http` adapter.
  const httpClient = axios.create({
    baseURL: url,
    adapter: ['http', 'fetch'],
    proxy: false,
  });
  return {
    url,
    httpClient,
    createCredential: async (subject: string) => {
      const {data} = await httpClient.post('/dev/identity', {subject});
      return {...data, subject};
    },
    kill: async () => {
      child.kill('SIGKILL');
      await exit;
    },
  };
}

/** Starts the real server on a database of its own. */
export async function startRealServer() {
  const database = await reserveDatabase();
  const server = await startServerProcess(database.url).catch(async error => {
    await database.drop();
    throw error;
  });
  return {
    ...server,
    databaseUrl: database.url,
    stop: async () => {
      await server.kill();
      await database.drop();
    },
  };
}

export type RealServer = Awaited<ReturnType<typeof startRealServer>>;
