import {createPrivateKey, type KeyObject} from 'node:crypto';
import {existsSync} from 'node:fs';
import {z} from 'zod';

const positiveIntegerSchema = z.coerce.number().int().min(1);

const secretSchema = z
  .string()
  .regex(/^[0-9a-f]{64}$/i, 'must be 64 hex digits (openssl rand -hex 32)')
  .transform(hex => Buffer.from(hex, 'hex'));

function parseSigningKey(pem: string, context: z.RefinementCtx): KeyObject {
  try {
    const key = createPrivateKey(pem.replaceAll('\\n', '\n'));
    if (key.asymmetricKeyDetails?.namedCurve === 'prime256v1') {
      return key;
    }
    context.addIssue('must be a P-256 key');
  } catch {
    context.addIssue('must be the PEM content of the .p8 file');
  }
  return z.NEVER;
}

export const databaseConfigSchema = z.object({
  DATABASE_URL: z.url({
    protocol: /^postgres(ql)?$/,
    error: 'must be a URL such as postgres://user:password@host:5432/dhakir',
  }),
  DATABASE_POOL_SIZE: positiveIntegerSchema.default(10),
  DATABASE_TIMEOUT_MS: positiveIntegerSchema
    .min(1000)
    .max(600_000)
    .default(5000),
});

export const serverConfigSchema = databaseConfigSchema.extend({
  HOST: z.string().default('127.0.0.1'),
  PORT: z.coerce.number().int().min(0).max(65_535).default(3000),
  LOG_LEVEL: z
    .enum(['silent', 'fatal', 'error', 'warn', 'info'])
    .default('info'),
  TRUSTED_PROXY_COUNT: z.coerce.number().int().min(0).default(0),
  AUTH_RATE_LIMIT_PER_MINUTE: positiveIntegerSchema.default(120),
  SYNC_RATE_LIMIT_PER_MINUTE: positiveIntegerSchema.default(1200),
  ACCOUNT_QUOTA_BYTES: positiveIntegerSchema.default(2 * 1024 ** 3),
  ACCESS_TOKEN_SECRET: secretSchema,
  APPLE_TOKEN_ENCRYPTION_KEY: secretSchema,
});

const appleConfigSchema = z.object({
  APPLE_CLIENT_ID: z.string(),
  APPLE_TEAM_ID: z.string(),
  APPLE_KEY_ID: z.string(),
  APPLE_PRIVATE_KEY: z.string().transform(parseSigningKey),
});

export const productionConfigSchema = serverConfigSchema.extend(
  appleConfigSchema.shape,
);

export type DatabaseConfig = z.infer<typeof databaseConfigSchema>;
export type ServerConfig = z.infer<typeof serverConfigSchema>;
export type AppleConfig = z.infer<typeof appleConfigSchema>;

/** Returns the process environment, with unset variables read from `filePath`. */
export function loadEnvironment(
  filePath: string | URL = '.env',
): NodeJS.ProcessEnv {
  if (existsSync(filePath)) {
    process.loadEnvFile(filePath);
  }
  return process.env;
}

/**
 * Validates `environment`, in which an empty variable counts as unset. The
 * error names each invalid variable and never contains a value.
 */
export function parseConfig<Config>(
  schema: z.ZodType<Config>,
  environment: NodeJS.ProcessEnv,
): Config {
  const variables = Object.fromEntries(
    Object.entries(environment).filter(([, value]) => value),
  );
  const result = schema.safeParse(variables);
  if (result.success) {
    return result.data;
  }
  const problems = result.error.issues.map(({path, message}) => {
    const name = path.join('.');
    return `  ${name}: ${name in variables ? message : 'is not set'}`;
  });
  throw new Error(
    [
      'Invalid configuration. Set these variables in the environment or in server/.env (see server/.env.example):',
      ...problems,
    ].join('\n'),
  );
}
