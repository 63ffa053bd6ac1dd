import type {AxiosInstance} from 'axios';
import type {z} from 'zod';
import type {SyncedRecord} from '../../model/sync/records';
import type {Clock} from '../../platform/clock';
import {hasStatus} from './apiError';
import {
  emptyResponseSchema,
  deletionResponseSchema,
  epochMismatchSchema,
  pullResponseSchema,
  pushResponseSchema,
  signInResponseSchema,
  tokenPairSchema,
} from './responseSchemas';
import type {components, paths} from './schema.generated';
import {sendRequest, type ApiRequest} from './sendRequest';

type Schemas = components['schemas'];
type PullQuery = paths['/sync/pull']['get']['parameters']['query'];
type DeletionQuery = paths['/me/data']['delete']['parameters']['query'];

export type SignInResponse = Schemas['SignInResponse'];
export type TokenPair = Schemas['TokenPair'];

export interface EpochMismatch
  extends Omit<Schemas['EpochMismatchError'], 'code' | 'message'> {
  /** This device's time when the refused request started. */
  sentAt: number;
}

export interface PullResult extends Omit<Schemas['PullResponse'], 'records'> {
  records: SyncedRecord[];
}

export interface PushResult
  extends Omit<Schemas['PushResponse'], 'conflictRecords' | 'rejectedRecords'> {
  conflictRecords: SyncedRecord[];
  rejectedRecords: Pick<Schemas['RejectedRecord'], 'type' | 'id'>[];
}

/** Each call rejects with an `ApiError`, or a `ZodError` for an invalid body. */
export interface ApiClient {
  signIn(body: Schemas['SignInRequest']): Promise<SignInResponse>;
  refreshTokens(body: Schemas['RefreshTokenRequest']): Promise<TokenPair>;
  signOut(body: Schemas['RefreshTokenRequest']): Promise<unknown>;
  push(accessToken: string, body: Schemas['PushRequest']): Promise<PushResult>;
  pull(accessToken: string, query: PullQuery): Promise<PullResult>;
  deleteData(
    accessToken: string,
    query: DeletionQuery,
  ): Promise<Schemas['DeleteDataResponse']>;
  deleteAccount(accessToken: string): Promise<unknown>;
}

export function createApiClient(
  httpClient: AxiosInstance,
  clock: Clock,
): ApiClient {
  async function callApi<Body>(
    schema: z.ZodType<Body>,
    request: ApiRequest,
  ): Promise<Body> {
    return schema.parse(await sendRequest(httpClient, clock, request));
  }

  return {
    signIn: data =>
      callApi(signInResponseSchema, {method: 'post', url: '/auth/apple', data}),
    refreshTokens: data =>
      callApi(tokenPairSchema, {method: 'post', url: '/auth/refresh', data}),
    signOut: data =>
      callApi(emptyResponseSchema, {
        method: 'post',
        url: '/auth/sign-out',
        data,
      }),
    push: (accessToken, data) =>
      callApi(pushResponseSchema, {
        method: 'post',
        url: '/sync/push',
        accessToken,
        data,
      }),
    pull: (accessToken, params) =>
      callApi(pullResponseSchema, {
        method: 'get',
        url: '/sync/pull',
        accessToken,
        params,
      }),
    deleteData: (accessToken, params) =>
      callApi(deletionResponseSchema, {
        method: 'delete',
        url: '/me/data',
        accessToken,
        params,
      }),
    deleteAccount: accessToken =>
      callApi(emptyResponseSchema, {method: 'delete', url: '/me', accessToken}),
  };
}

export function findEpochMismatch(error: unknown): EpochMismatch | undefined {
  return hasStatus(error, 409)
    ? {...epochMismatchSchema.parse(error.body), sentAt: error.sentAt}
    : undefined;
}
