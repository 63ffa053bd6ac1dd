import supertest from 'supertest';
import {expect, test} from 'vitest';
import {getErrorSummary} from './support/client.js';
import {DAY_MS, setUpTestServer} from './support/testServer.js';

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

test("an expired token does not use up its user's sync limit", async () => {
  const staleClient = await server.signIn('user');
  server.time += DAY_MS;
  await staleClient.pullPage().expect(401);
  await staleClient.pullPage().expect(429);

  const client = await server.signIn('user');

  expect((await client.pullPage()).status).toBe(200);
});

test("a user's refreshes share one limit across rotated tokens", async () => {
  const client = await server.signIn();
  const first = await client.refreshSession().expect(200);
  const second = await client
    .refreshSession(first.body.refreshToken)
    .expect(200);

  const response = await client.refreshSession(second.body.refreshToken);

  expect(getErrorSummary(response)).toEqual([429, 'rate_limited']);
});

test.each([
  ["another user's token", neighbour => neighbour.refreshSession()],
  ['an unknown token', neighbour => neighbour.refreshSession('unknown')],
])(
  'refreshes with %s at the same address block no user',
  async (_, sendRefresh) => {
    const client = await server.signIn();
    const neighbour = await server.signIn();
    await sendRefresh(neighbour);
    await sendRefresh(neighbour);
    await sendRefresh(neighbour).expect(429);

    expect((await client.refreshSession()).status).toBe(200);
  },
);

test.each([
  ['an untrusted X-Forwarded-For', 0, index => `192.0.2.${index}`, 429],
  ['an IPv4 port', 1, index => `192.0.2.1:${index}`, 429],
  ['an IPv6 port', 1, index => `[2001:db8::1]:${index}`, 429],
  ['an IPv6 host in one subnet', 1, index => `2001:db8::${index}`, 429],
  ['an IPv4 address', 1, index => `192.0.2.${index}:4711`, 400],
])(
  'the third sign-in that differs in %s',
  async (_, proxyCount, getAddress, expectedStatus) => {
    const {url} = await server.connectToNewInstance(
      {},
      {TRUSTED_PROXY_COUNT: proxyCount},
    );
    const postSignIn = index =>
      supertest(url)
        .post('/auth/apple')
        .set('X-Forwarded-For', getAddress(index));
    await postSignIn(1);
    await postSignIn(2);

    expect((await postSignIn(3)).status).toBe(expectedStatus);
  },
);
