import {expect, test} from 'vitest';
import {getErrorSummary} from './support/client.js';
import {setUpTestServer} from './support/testServer.js';

const server = setUpTestServer({
  AUTH_RATE_LIMIT_PER_MINUTE: '2',
  SYNC_RATE_LIMIT_PER_MINUTE: '1',
});

test('a sync call over the limit gets 429 with Retry-After', async () => {
  const client = await server.signIn();
  await client.pullPage().expect(200);

  const response = await client.pullPage();

  expect(getErrorSummary(response)).toEqual([429, 'rate_limited']);
  expect(response.headers['retry-after']).toMatch(/^\d+$/);
});

test('users at one address have separate sync limits', async () => {
  const first = await server.signIn();
  const second = await server.signIn();

  await first.pullPage().expect(200);

  expect((await second.pullPage()).status).toBe(200);
});

test('X-Forwarded-For does not reset the limit of auth calls', async () => {
  const client = await server.signIn();
  await client.refreshSession().expect(200);

  const response = await client
    .refreshSession()
    .set('X-Forwarded-For', '192.0.2.1');

  expect(getErrorSummary(response)).toEqual([429, 'rate_limited']);
});
