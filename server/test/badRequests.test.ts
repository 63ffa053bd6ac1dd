import {gzipSync} from 'node:zlib';
import supertest from 'supertest';
import {describe, expect, test} from 'vitest';
import {apiErrorSchema} from '../src/http/errors.js';
import {MAX_BODY_BYTES} from '../src/http/validation.js';
import {createClient, getErrorSummary} from './support/client.js';
import {buildTallies} from './support/records.js';
import {setUpTestServer} from './support/testServer.js';

const server = setUpTestServer();

describe('request', () => {
  const gzip = {'Content-Encoding': 'gzip'};
  const oversizedBody = JSON.stringify({padding: 'a'.repeat(MAX_BODY_BYTES)});

  test.each([
    ['malformed JSON', 400, 'malformed_body', '{"records": [', {}],
    ['a JSON null', 400, 'malformed_body', 'null', {}],
    ['corrupt gzip', 400, 'malformed_body', 'not gzip', gzip],
    [
      'truncated gzip',
      400,
      'malformed_body',
      gzipSync('{}').subarray(0, 12),
      gzip,
    ],
    ['an empty body', 400, 'invalid_request', '', {}],
    [
      'another content type',
      400,
      'invalid_request',
      '{}',
      {'Content-Type': 'text/plain'},
    ],
    [
      'records that is no array',
      400,
      'invalid_request',
      '{"dataEpoch": "a", "records": {}}',
      {},
    ],
    [
      'NUL in dataEpoch',
      400,
      'invalid_request',
      '{"dataEpoch": "\\u0000", "records": []}',
      {},
    ],
    ['an oversized body', 413, 'payload_too_large', oversizedBody, {}],
    [
      'an oversized gzip body',
      413,
      'payload_too_large',
      gzipSync(oversizedBody),
      gzip,
    ],
    [
      'an unknown encoding',
      415,
      'unsupported_encoding',
      '{}',
      {'Content-Encoding': 'zip'},
    ],
  ])('%s gets %d %s', async (_, status, code, bytes, headers) => {
    const client = await server.signIn();

    const response = await client.pushBytes(bytes, headers);

    expect(response.status).toBe(status);
    expect(apiErrorSchema.parse(response.body).code).toBe(code);
  });

  test('a batch of 1,001 records gets 413 and stores nothing', async () => {
    const client = await server.signIn();

    const response = await client.pushRecords(buildTallies(1001));

    expect(getErrorSummary(response)).toEqual([413, 'payload_too_large']);
    expect(await client.pullAllRecords()).toEqual([]);
  });

  test('a dataEpoch that was never assigned gets 409', async () => {
    const {session} = await server.signIn();
    const client = createClient(server.url, {...session, dataEpoch: 'other'});

    const response = await client.pushRecords([]);

    expect(getErrorSummary(response)).toEqual([409, 'epoch_mismatch']);
  });

  const INVALID_INTEGERS = ['', '-1', '1.5', '1e3', 'abc', '9'.repeat(20)];

  test.each(INVALID_INTEGERS)(
    'since=%s gets a 400 that names it',
    async since => {
      const client = await server.signIn();

      const response = await client.pullPage(since);

      expect(getErrorSummary(response)).toEqual([400, 'invalid_request']);
      expect(response.body.message).toMatch(/^since: /);
    },
  );

  test.each([...INVALID_INTEGERS, undefined])(
    'requestedAt=%s gets 400',
    async requestedAt => {
      const client = (await server.signIn()).asVersion1();

      const response = await client.deleteData({requestedAt});

      expect(getErrorSummary(response)).toEqual([400, 'invalid_request']);
    },
  );

  test.each([
    ['deletionId', 'abc'],
    ['deletionId', undefined],
    ['ageMs', '1.5'],
    ['ageMs', ''],
    ['notBefore', '-1'],
    ['notBefore', undefined],
  ])('%s=%s gets a 400 that names it', async (name, value) => {
    const client = await server.signIn();

    const response = await client.deleteData({[name]: value});

    expect(getErrorSummary(response)).toEqual([400, 'invalid_request']);
    expect(response.body.message).toMatch(new RegExp(`^${name}: `));
  });

  test.each(['/auth/apple', '/auth/refresh', '/auth/sign-out'])(
    '%s without a body gets 400',
    async path => {
      const response = await supertest(server.url).post(path);

      expect(getErrorSummary(response)).toEqual([400, 'invalid_request']);
    },
  );

  test.each(['/missing', '/%E0%A4%A'])('the path %s gets 404', async path => {
    const response = await supertest(server.url).get(path);

    expect(getErrorSummary(response)).toEqual([404, 'not_found']);
  });
});
