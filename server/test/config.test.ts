import {describe, expect, test} from 'vitest';
import {createProductionEnvironment} from '../dev/serverProcess.js';
import {parseConfig, productionConfigSchema} from '../src/config.js';

const environment = createProductionEnvironment('postgres://db.example/dhakir');

function parseWith(overrides) {
  return parseConfig(productionConfigSchema, {...environment, ...overrides});
}

describe('production configuration', () => {
  test.each([
    'DATABASE_URL',
    'ACCESS_TOKEN_SECRET',
    'APPLE_TOKEN_ENCRYPTION_KEY',
    'APPLE_CLIENT_ID',
    'APPLE_TEAM_ID',
    'APPLE_KEY_ID',
    'APPLE_PRIVATE_KEY',
  ])('%s has no default', name => {
    expect(() => parseWith({[name]: ''})).toThrow(`${name}: is not set`);
  });

  test.each([
    ['DATABASE_URL', 'mysql://user:hunter2@db.example/dhakir'],
    ['ACCESS_TOKEN_SECRET', 'hunter2'],
    ['APPLE_PRIVATE_KEY', 'hunter2'],
    ['PORT', '70000'],
    ['SYNC_RATE_LIMIT_PER_MINUTE', '-17'],
  ])('an invalid %s is named without its value', (name, value) => {
    expect(() => parseWith({[name]: value})).toThrow(name);
    expect(() => parseWith({[name]: value})).not.toThrow(value);
  });

  test('APPLE_PRIVATE_KEY accepts escaped line breaks', () => {
    const escapedKey = environment.APPLE_PRIVATE_KEY.replaceAll('\n', '\\n');

    const config = parseWith({APPLE_PRIVATE_KEY: escapedKey});

    expect(config.APPLE_PRIVATE_KEY.type).toBe('private');
  });

  test('the server listens on loopback by default', () => {
    expect(parseWith({}).HOST).toBe('127.0.0.1');
  });
});
