import {
  parseConfig,
  serverConfigSchema,
  type ServerConfig,
} from '../src/config.js';

// The secrets are constant so that sessions survive a restart. They protect
// nothing: POST /dev/identity signs in as any user.
export const DEVELOPMENT_SECRETS = {
  ACCESS_TOKEN_SECRET: '0'.repeat(64),
  APPLE_TOKEN_ENCRYPTION_KEY: '1'.repeat(64),
};

export const ENVIRONMENT_FILE = new URL('../.env', import.meta.url);

export function parseDevelopmentConfig(
  environment: NodeJS.ProcessEnv,
): ServerConfig {
  return parseConfig(serverConfigSchema, {
    ...DEVELOPMENT_SECRETS,
    LOG_LEVEL: 'warn',
    ...environment,
  });
}
