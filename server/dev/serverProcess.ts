import {spawn} from 'node:child_process';
import {generateKeyPairSync} from 'node:crypto';
import {once} from 'node:events';
import {createInterface} from 'node:readline';
import {DEVELOPMENT_SECRETS} from './config.js';

export const SERVER_DIRECTORY = new URL('..', import.meta.url);

export interface ServerProcess {
  url: string;
  /** Sends SIGTERM and resolves to the exit code. */
  stop(): Promise<number | null>;
}

/** Runs `entryPath` on a free loopback port, and resolves once it prints its URL. */
export async function startServerProcess(
  entryPath: string,
  environment: NodeJS.ProcessEnv,
): Promise<ServerProcess> {
  const loaderArguments = entryPath.endsWith('.ts') ? ['--import', 'tsx'] : [];
  const child = spawn(process.execPath, [...loaderArguments, entryPath], {
    cwd: SERVER_DIRECTORY,
    // The empty key keeps the test login when server/.env has Apple's.
    env: {
      ...process.env,
      APPLE_PRIVATE_KEY: '',
      ...environment,
      HOST: '127.0.0.1',
      PORT: '0',
    },
    stdio: ['ignore', 'pipe', 'inherit'],
  });
  const exit = once(child, 'exit');
  const stop = async (): Promise<number | null> => {
    child.kill('SIGTERM');
    await exit;
    return child.exitCode;
  };

  for await (const line of createInterface({input: child.stdout})) {
    const url = /listening on (http:\/\/[\d.:]+)/.exec(line)?.[1];
    if (url) {
      // Discards later output, which would otherwise fill the pipe.
      child.stdout.resume();
      return {url, stop};
    }
  }
  throw new Error(`${entryPath} exited before it printed its URL.`);
}

/**
 * Returns an environment in which the production entry point accepts the
 * sessions of the development one. Its Apple credentials are random.
 */
export function createProductionEnvironment(
  databaseUrl: string,
): NodeJS.ProcessEnv {
  const {privateKey} = generateKeyPairSync('ec', {namedCurve: 'P-256'});
  return {
    ...DEVELOPMENT_SECRETS,
    DATABASE_URL: databaseUrl,
    LOG_LEVEL: 'info',
    APPLE_CLIENT_ID: 'app.dhakir',
    APPLE_TEAM_ID: 'DEVTEAM000',
    APPLE_KEY_ID: 'DEVKEY0000',
    APPLE_PRIVATE_KEY: privateKey
      .export({type: 'pkcs8', format: 'pem'})
      .toString(),
  };
}
