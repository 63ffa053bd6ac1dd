import {generateKeyPairSync} from 'node:crypto';
import {decodeJwt, decodeProtectedHeader, SignJWT, UnsecuredJWT} from 'jose';
import {describe, expect, test} from 'vitest';
import {hashValue} from '../src/auth/hashValue.js';
import {getErrorSummary} from './support/client.js';
import {MINUTE_MS, setUpTestServer} from './support/testServer.js';

const server = setUpTestServer();

const REFUSED_TOKEN = [401, 'invalid_identity_token'];
const REFUSED_CODE = [401, 'invalid_authorization_code'];

describe('account', () => {
  test("userId is a random UUID, not Apple's subject", async () => {
    const {session} = await server.signIn('001234.abcdef.5678');

    expect(session.userId).toMatch(/^[0-9a-f]{8}-[0-9a-f]{4}-4[0-9a-f-]{21}$/);
  });

  test('a new account has deletedBefore 0', async () => {
    const {session} = await server.signIn();

    expect(session.deletedBefore).toBe(0);
  });

  test('signing in again returns the same user and epoch', async () => {
    const {userId, dataEpoch} = (await server.signIn('returning')).session;

    const {session} = await server.signIn('returning');

    expect(session).toMatchObject({userId, dataEpoch});
  });

  test('concurrent first sign-ins create one account', async () => {
    const clients = await Promise.all(
      Array.from({length: 5}, () => server.signIn('concurrent')),
    );

    expect(new Set(clients.map(({session}) => session.userId)).size).toBe(1);
  });

  test('the database holds no email address and no plain token', async () => {
    const email = 'user@example.com';
    const identity = await server.apple.createIdentity('private', {email});
    const {body} = await server.postIdentity(identity).expect(200);

    const tables = ['users', 'sessions', 'refresh_tokens'];
    const dump = JSON.stringify(
      await Promise.all(tables.map(table => server.database(table))),
    );

    const appleTokens = server.apple.subjectsByRefreshToken.keys();
    const secrets = [
      email,
      body.accessToken,
      body.refreshToken,
      ...appleTokens,
    ];
    expect(dump).toContain(body.userId);
    expect(secrets.filter(secret => dump.includes(secret))).toEqual([]);
  });
});

describe('identity token', () => {
  test.each([
    ['another audience', {aud: 'com.example.other'}],
    ['another issuer', {iss: 'https://example.com'}],
    ['another nonce', {nonce: hashValue('other')}],
    ['no nonce', {nonce: undefined}],
    ['no subject', {sub: undefined}],
    ['no expiry', {exp: undefined}],
  ])('a token with %s is refused', async (_, claims) => {
    const identity = await server.apple.createIdentity('user', claims);

    expect(getErrorSummary(await server.postIdentity(identity))).toEqual(
      REFUSED_TOKEN,
    );
  });

  test('an expired token is refused', async () => {
    const identity = await server.apple.createIdentity('user');
    server.time += 11 * MINUTE_MS;

    expect(getErrorSummary(await server.postIdentity(identity))).toEqual(
      REFUSED_TOKEN,
    );
  });

  test("the token's digest is refused as the raw nonce", async () => {
    const identity = await server.apple.createIdentity('user');

    const response = await server.postIdentity({
      ...identity,
      nonce: hashValue(identity.nonce),
    });

    expect(getErrorSummary(response)).toEqual(REFUSED_TOKEN);
  });

  const {privateKey} = generateKeyPairSync('rsa', {modulusLength: 2048});

  function signToken(token, header, key) {
    return new SignJWT(decodeJwt(token))
      .setProtectedHeader({...decodeProtectedHeader(token), ...header})
      .sign(key);
  }

  test.each([
    ['signed by another key', token => signToken(token, {}, privateKey)],
    [
      'with an unknown kid',
      token => signToken(token, {kid: 'other'}, privateKey),
    ],
    [
      'signed with HS256',
      token => signToken(token, {alg: 'HS256'}, Buffer.alloc(32)),
    ],
    [
      'without a signature',
      token => new UnsecuredJWT(decodeJwt(token)).encode(),
    ],
    ['that is not a JWT', () => 'a.b.c'],
  ])('a token %s is refused', async (_, transformToken) => {
    const identity = await server.apple.createIdentity('user');
    const identityToken = await transformToken(identity.identityToken);

    const response = await server.postIdentity({...identity, identityToken});

    expect(getErrorSummary(response)).toEqual(REFUSED_TOKEN);
  });
});

describe('authorization code', () => {
  test('a replayed sign-in is refused', async () => {
    const identity = await server.apple.createIdentity('user');
    await server.postIdentity(identity).expect(200);

    expect(getErrorSummary(await server.postIdentity(identity))).toEqual(
      REFUSED_CODE,
    );
  });

  test("another user's code is refused", async () => {
    const identity = await server.apple.createIdentity('user');
    const {authorizationCode} = await server.apple.createIdentity('other');

    const response = await server.postIdentity({
      ...identity,
      authorizationCode,
    });

    expect(getErrorSummary(response)).toEqual(REFUSED_CODE);
  });
});

test.each(['/auth/keys', '/auth/token'])(
  "a failure of Apple's %s gets 503, and a retry succeeds",
  async path => {
    const identity = await server.apple.createIdentity('user');
    server.apple.failingPaths.add(path);

    expect(getErrorSummary(await server.postIdentity(identity))).toEqual([
      503,
      'apple_unavailable',
    ]);

    server.apple.failingPaths.clear();
    await server.postIdentity(identity).expect(200);
  },
);
