import {decodeJwt, SignJWT} from 'jose';
import supertest from 'supertest';
import {describe, expect, test} from 'vitest';
import {DEVELOPMENT_SECRETS} from '../dev/config.js';
import {tokenPairSchema} from '../src/auth/schemas.js';
import {createClient, getErrorSummary} from './support/client.js';
import {buildTallies} from './support/records.js';
import {DAY_MS, MINUTE_MS, setUpTestServer} from './support/testServer.js';

const server = setUpTestServer();

const REFUSED_ACCESS = [401, 'invalid_access_token'];
const REFUSED_REFRESH = [401, 'invalid_refresh_token'];

async function rotateTokens(client, refreshToken) {
  const response = await client.refreshSession(refreshToken).expect(200);
  return tokenPairSchema.parse(response.body);
}

describe('access token', () => {
  test.each([
    ['post', '/sync/push'],
    ['get', '/sync/pull'],
    ['delete', '/me/data'],
    ['delete', '/me'],
  ])('%s %s requires one', async (method, path) => {
    const response = await supertest(server.url)[method](path);

    expect(getErrorSummary(response)).toEqual(REFUSED_ACCESS);
  });

  test('it expires after 15 minutes', async () => {
    const client = await server.signIn();
    server.time += 14 * MINUTE_MS;
    await client.pullPage().expect(200);

    server.time += MINUTE_MS;

    expect(getErrorSummary(await client.pullPage())).toEqual(REFUSED_ACCESS);
  });

  test.each([
    ['signed with another secret', 'ab'.repeat(32), {}],
    [
      'for another audience',
      DEVELOPMENT_SECRETS.ACCESS_TOKEN_SECRET,
      {aud: 'other'},
    ],
  ])('one %s is refused', async (_, secret, claims) => {
    const {session} = await server.signIn();
    const accessToken = await new SignJWT({
      ...decodeJwt(session.accessToken),
      ...claims,
    })
      .setProtectedHeader({alg: 'HS256'})
      .sign(Buffer.from(secret, 'hex'));
    const client = createClient(server.url, {...session, accessToken});

    expect(getErrorSummary(await client.pullPage())).toEqual(REFUSED_ACCESS);
  });
});

describe('refresh token', () => {
  test('it replaces an expired access token', async () => {
    const client = await server.signIn();
    server.time += DAY_MS;

    const tokens = await rotateTokens(client);

    const refreshed = createClient(server.url, {...client.session, ...tokens});
    expect((await refreshed.pullPage()).status).toBe(200);
  });

  test('it stays valid when the response is lost', async () => {
    const client = await server.signIn();
    await rotateTokens(client);

    const {refreshToken} = await rotateTokens(client);

    expect((await client.refreshSession(refreshToken)).status).toBe(200);
  });

  test('its successor stays valid when a delayed request repeats it', async () => {
    const client = await server.signIn();
    const {refreshToken} = await rotateTokens(client);

    await rotateTokens(client);

    expect((await client.refreshSession(refreshToken)).status).toBe(200);
  });

  test('it is refused once its successor is used', async () => {
    const client = await server.signIn();
    const {refreshToken} = await rotateTokens(client);

    await rotateTokens(client, refreshToken);

    expect(getErrorSummary(await client.refreshSession())).toEqual(
      REFUSED_REFRESH,
    );
  });

  test('only one of two successors can be used', async () => {
    const client = await server.signIn();
    const successors = [await rotateTokens(client), await rotateTokens(client)];

    const responses = await Promise.all(
      successors.map(({refreshToken}) => client.refreshSession(refreshToken)),
    );

    expect(responses.map(({status}) => status).sort()).toEqual([200, 401]);
  });

  test('it expires after 180 days without use', async () => {
    const client = await server.signIn();

    server.time += 180 * DAY_MS;

    expect(getErrorSummary(await client.refreshSession())).toEqual(
      REFUSED_REFRESH,
    );
  });

  test('each use extends the session', async () => {
    const client = await server.signIn();
    server.time += 179 * DAY_MS;
    const {refreshToken} = await rotateTokens(client);

    server.time += 179 * DAY_MS;

    expect((await client.refreshSession(refreshToken)).status).toBe(200);
  });

  test('an unknown one is refused', async () => {
    const client = await server.signIn();

    expect(getErrorSummary(await client.refreshSession('a\0b'))).toEqual(
      REFUSED_REFRESH,
    );
  });
});

describe('sign-out', () => {
  test('it invalidates every refresh token of the session', async () => {
    const client = await server.signIn();
    const {refreshToken} = await rotateTokens(client);

    await client.signOut().expect(204);

    expect(getErrorSummary(await client.refreshSession(refreshToken))).toEqual(
      REFUSED_REFRESH,
    );
  });

  test("it keeps another device's session", async () => {
    const phone = await server.signIn('two-devices');
    const tablet = await server.signIn('two-devices');

    await phone.signOut();

    expect((await tablet.refreshSession()).status).toBe(200);
  });

  test('it keeps the records', async () => {
    const client = await server.signIn('signed-out');
    const records = buildTallies(2);
    await client.pushRecords(records);

    await client.signOut();

    const signedInAgain = await server.signIn('signed-out');
    expect(await signedInAgain.pullAllRecords()).toEqual(records);
  });

  test('a retry succeeds', async () => {
    const client = await server.signIn();
    await client.signOut();

    expect((await client.signOut()).status).toBe(204);
  });
});

test('an access token that was already verified expires after 15 minutes', async () => {
  const client = await server.signIn();
  await client.pullPage().expect(200);

  server.time += 15 * 60_000;

  expect((await client.pullPage()).body.code).toBe('invalid_access_token');
});
