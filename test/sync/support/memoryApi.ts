import {randomUUID} from 'node:crypto';
import type {SyncedRecord} from '../../../src/model/sync/records';
import type {Clock} from '../../../src/platform/clock';
import {
  createMemoryAccount,
  PAGE_SIZE,
  type MemoryAccount,
} from './memoryAccounts';

export interface MemoryRequest {
  /** For example "POST /sync/push". */
  route: string;
  accessToken: string;
  protocolVersion: number;
  /** The body and the query. */
  input: {
    identityToken: string;
    refreshToken: string;
    dataEpoch: string;
    records: SyncedRecord[];
    expectedServerTime?: number;
    since: number;
    deletionId: string;
    ageMs: number;
    notBefore: number;
    notAfter?: number;
  };
}

export interface MemoryResponse {
  status: number;
  body?: unknown;
  headers?: Record<string, string>;
}

interface RefreshToken {
  userId: string;
  sessionId: string;
  predecessor?: string;
}

export function createErrorResponse(
  status: number,
  code: string,
  details = {},
) {
  return {status, body: {code, message: code, ...details}};
}

/** The routes of the in-memory server. An identity token is its subject. */
export function createMemoryApi(clock: Clock) {
  const accounts = new Map<string, MemoryAccount>();
  const accessTokens = new Map<string, string>();
  const refreshTokens = new Map<string, RefreshToken>();
  const limits = {
    maxBatchSize: PAGE_SIZE,
    rejectedTypes: [] as string[],
    isQuotaExceeded: false,
  };

  const findAccount = (subject: string) =>
    [...accounts.values()].find(account => account.subject === subject);

  function issueTokens(stored: RefreshToken) {
    const tokens = {accessToken: randomUUID(), refreshToken: randomUUID()};
    accessTokens.set(tokens.accessToken, stored.userId);
    refreshTokens.set(tokens.refreshToken, stored);
    return tokens;
  }

  function signIn(subject: string) {
    const account = findAccount(subject) ?? createMemoryAccount(subject);
    const {userId, dataEpoch, deletedBefore} = account;
    accounts.set(userId, account);
    const tokens = issueTokens({userId, sessionId: randomUUID()});
    return {status: 200, body: {userId, dataEpoch, deletedBefore, ...tokens}};
  }

  function revokeTokens(refreshToken: string, keepsSuccessors: boolean) {
    const sessionId = refreshTokens.get(refreshToken)?.sessionId;
    refreshTokens.forEach((stored, token) => {
      const isKept =
        keepsSuccessors && [token, stored.predecessor].includes(refreshToken);
      if (stored.sessionId === sessionId && !isKept) {
        refreshTokens.delete(token);
      }
    });
  }

  function refreshSession(refreshToken: string) {
    const stored = refreshTokens.get(refreshToken);
    if (!stored || !accounts.has(stored.userId)) {
      return createErrorResponse(401, 'invalid_refresh_token');
    }
    revokeTokens(refreshToken, true);
    return {
      status: 200,
      body: issueTokens({...stored, predecessor: refreshToken}),
    };
  }

  function handleAuthorized({
    route,
    accessToken,
    protocolVersion,
    input,
  }: MemoryRequest) {
    const userId = accessTokens.get(accessToken);
    const account = accounts.get(userId ?? '');
    if (!account) {
      return createErrorResponse(
        401,
        userId ? 'account_deleted' : 'invalid_access_token',
      );
    }
    if (route === 'DELETE /me') {
      accounts.delete(account.userId);
      return {status: 204};
    }
    if (protocolVersion < account.protocolVersion) {
      return createErrorResponse(426, 'upgrade_required');
    }
    if (route === 'DELETE /me/data') {
      const deletedBefore = account.deleteRecords(input, clock.now());
      return {status: 200, body: {deletedBefore}};
    }
    const {dataEpoch, deletedBefore} = account;
    if (input.dataEpoch !== dataEpoch) {
      return createErrorResponse(409, 'epoch_mismatch', {
        dataEpoch,
        deletedBefore,
        deletionAgeMs: Math.max(0, clock.now() - deletedBefore),
      });
    }
    if (route === 'GET /sync/pull') {
      return {status: 200, body: account.pullRecords(input.since, clock.now())};
    }
    if (input.records.length > limits.maxBatchSize) {
      return createErrorResponse(413, 'payload_too_large');
    }
    if (limits.isQuotaExceeded) {
      return createErrorResponse(403, 'quota_exceeded');
    }
    account.protocolVersion = protocolVersion;
    const body = account.pushRecords(input, clock.now(), limits.rejectedTypes);
    return {status: 200, body};
  }

  return {
    limits,
    findAccount,
    addAccount: (
      subject: string,
      {userId, dataEpoch}: {userId: string; dataEpoch: string},
    ) => {
      const account = Object.assign(createMemoryAccount(subject), {
        userId,
        dataEpoch,
      });
      accounts.set(userId, account);
      return account;
    },
    expireAccessTokens: () => accessTokens.clear(),
    countRefreshTokens: () => refreshTokens.size,

    handleRequest: (request: MemoryRequest): MemoryResponse => {
      switch (request.route) {
        case 'POST /auth/apple':
          return signIn(request.input.identityToken);
        case 'POST /auth/refresh':
          return refreshSession(request.input.refreshToken);
        case 'POST /auth/sign-out':
          revokeTokens(request.input.refreshToken, false);
          return {status: 204};
        default:
          return handleAuthorized(request);
      }
    },
  };
}
