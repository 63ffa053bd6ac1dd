import {randomBytes} from 'node:crypto';
import {
  parseConfig,
  productionConfigSchema,
  type AppleConfig,
  serverConfigSchema,
  type ServerConfig,
} from '../src/config.js';

// The secrets are constant so that sessions survive a restart. They protect
// nothing: POST /dev/identity signs in as any user.
export const DEVELOPMENT_SECRETS = {
  ACCESS_TOKEN_SECRET: '0'.repeat(64),
  APPLE_TOKEN_ENCRYPTION_KEY: '1'.repeat(64),
};

const DEFAULT_VARIABLES = {...DEVELOPMENT_SECRETS, LOG_LEVEL: 'warn'};

export const ENVIRONMENT_FILE = new URL('../.env', import.meta.url);

export function parseDevelopmentConfig(
  environment: NodeJS.ProcessEnv,
): ServerConfig {
  return parseConfig(serverConfigSchema, {
    ...DEFAULT_VARIABLES,
    ...environment,
  });
}

/**
 * Returns `null` without APPLE_PRIVATE_KEY. With it, a phone on the network
 * signs in to a real account, so access tokens get a random secret by default.
 */
export function parseAppleSignInConfig(
  environment: NodeJS.ProcessEnv,
): (ServerConfig & AppleConfig) | null {
  if (!environment.APPLE_PRIVATE_KEY) {
    return null;
  }
  return parseConfig(productionConfigSchema, {
    ...DEFAULT_VARIABLES,
    ...environment,
    ACCESS_TOKEN_SECRET:
      environment.ACCESS_TOKEN_SECRET || randomBytes(32).toString('hex'),
  });
}
