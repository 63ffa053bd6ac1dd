import {generateKeyPairSync, randomUUID} from 'node:crypto';
import express, {type RequestHandler} from 'express';
import {exportJWK, jwtVerify, SignJWT, type JWTPayload} from 'jose';
import {APPLE_ORIGIN} from '../src/auth/appleIdentityVerifier.js';
import {hashValue} from '../src/auth/hashValue.js';
import type {SignInRequest} from '../src/auth/schemas.js';
import type {Clock} from '../src/clock.js';
import type {AppleConfig} from '../src/config.js';
import {startHttpServer, type HttpServer} from '../src/http/httpServer.js';

const SIGNING_KEY_ID = 'stand-in';
const IDENTITY_TOKEN_LIFETIME_SECONDS = 600;

type Form = Record<string, string | undefined>;

export interface AppleStandIn extends HttpServer {
  /** The client credentials that the stand-in accepts. */
  config: AppleConfig;
  /** Each issued refresh token that is not revoked, with its subject. */
  subjectsByRefreshToken: Map<string, string>;
  /** Paths that respond with 503. */
  failingPaths: Set<string>;
  /** Returns a body for POST /auth/apple. `claims` overrides the token's claims. */
  createIdentity(subject: string, claims?: JWTPayload): Promise<SignInRequest>;
}

/** Serves Apple's key, token and revocation endpoints on a loopback port. */
export async function startAppleStandIn(clock: Clock): Promise<AppleStandIn> {
  const signingKeys = generateKeyPairSync('rsa', {modulusLength: 2048});
  const clientKeys = generateKeyPairSync('ec', {namedCurve: 'P-256'});
  const config: AppleConfig = {
    APPLE_CLIENT_ID: 'app.dhakir',
    APPLE_TEAM_ID: 'DEVTEAM000',
    APPLE_KEY_ID: 'DEVKEY0000',
    APPLE_PRIVATE_KEY: clientKeys.privateKey,
  };
  const subjectsByCode = new Map<string, string>();
  const subjectsByRefreshToken = new Map<string, string>();
  const failingPaths = new Set<string>();

  function signIdentityToken(claims: JWTPayload): Promise<string> {
    const nowSeconds = Math.floor(clock.now() / 1000);
    return new SignJWT({
      iss: APPLE_ORIGIN,
      aud: config.APPLE_CLIENT_ID,
      iat: nowSeconds,
      exp: nowSeconds + IDENTITY_TOKEN_LIFETIME_SECONDS,
      ...claims,
    })
      .setProtectedHeader({alg: 'RS256', kid: SIGNING_KEY_ID})
      .sign(signingKeys.privateKey);
  }

  const authenticateClient: RequestHandler = async (
    request,
    response,
    next,
  ) => {
    const {client_id = '', client_secret = ''} = request.body as Form;
    const secret = await jwtVerify(client_secret, clientKeys.publicKey, {
      algorithms: ['ES256'],
      issuer: config.APPLE_TEAM_ID,
      subject: config.APPLE_CLIENT_ID,
      audience: APPLE_ORIGIN,
      requiredClaims: ['iat', 'exp'],
      currentDate: new Date(clock.now()),
    }).catch(() => undefined);
    if (
      client_id === config.APPLE_CLIENT_ID &&
      secret?.protectedHeader.kid === config.APPLE_KEY_ID
    ) {
      next();
    } else {
      response.status(400).json({error: 'invalid_client'});
    }
  };

  const app = express().use(express.urlencoded());

  app.use((request, response, next) => {
    if (failingPaths.has(request.path)) {
      response.sendStatus(503);
    } else {
      next();
    }
  });

  app.get('/auth/keys', async (_request, response) => {
    const key = await exportJWK(signingKeys.publicKey);
    response.json({keys: [{...key, kid: SIGNING_KEY_ID, alg: 'RS256'}]});
  });

  app.post('/auth/token', authenticateClient, async (request, response) => {
    const {grant_type, code = ''} = request.body as Form;
    const subject = subjectsByCode.get(code);
    if (grant_type !== 'authorization_code' || subject === undefined) {
      response.status(400).json({error: 'invalid_grant'});
      return;
    }
    subjectsByCode.delete(code);
    const refreshToken = randomUUID();
    subjectsByRefreshToken.set(refreshToken, subject);
    response.json({
      refresh_token: refreshToken,
      id_token: await signIdentityToken({sub: subject}),
    });
  });

  app.post('/auth/revoke', authenticateClient, (request, response) => {
    const {token = ''} = request.body as Form;
    subjectsByRefreshToken.delete(token);
    response.end();
  });

  return {
    ...(await startHttpServer(app, '127.0.0.1', 0)),
    config,
    subjectsByRefreshToken,
    failingPaths,
    async createIdentity(subject, claims): Promise<SignInRequest> {
      const nonce = randomUUID();
      const authorizationCode = randomUUID();
      subjectsByCode.set(authorizationCode, subject);
      const identityToken = await signIdentityToken({
        sub: subject,
        nonce: hashValue(nonce),
        ...claims,
      });
      return {identityToken, authorizationCode, nonce};
    },
  };
}
