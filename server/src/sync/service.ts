import {createDeletedAccountError} from '../auth/authenticate.js';
import type {Clock} from '../clock.js';
import {ApiError} from '../http/errors.js';
import {assertVersionAccepted} from './protocolVersion.js';
import {
  MAX_PAGE_SIZE,
  type PullQuery,
  type PullResponse,
  type PushEnvelope,
  type PushResponse,
} from './schemas.js';
import type {AccountState, SyncStore} from './store.js';
import {validateBatch} from './validateBatch.js';

const MAX_PAGE_BYTES = 1024 * 1024;

export interface SyncService {
  pushRecords(
    userId: string,
    protocolVersion: number,
    envelope: PushEnvelope,
  ): Promise<PushResponse>;
  pullRecords(
    userId: string,
    protocolVersion: number,
    query: PullQuery,
  ): Promise<PullResponse>;
}

export function createSyncService(store: SyncStore, clock: Clock): SyncService {
  function assertRequestAccepted(
    account: AccountState | undefined,
    requestVersion: number,
    requestEpoch: string,
  ): asserts account is AccountState {
    if (!account) {
      throw createDeletedAccountError();
    }
    assertVersionAccepted(requestVersion, account.protocolVersion);
    const {dataEpoch, deletedBefore} = account;
    if (dataEpoch !== requestEpoch) {
      const deletionAgeMs = Math.max(0, clock.now() - deletedBefore);
      throw new ApiError(
        'epoch_mismatch',
        'dataEpoch is not the current epoch of this account.',
        {dataEpoch, deletedBefore, deletionAgeMs},
      );
    }
  }

  return {
    async pushRecords(
      userId,
      protocolVersion,
      {dataEpoch, expectedServerTime = 0, records},
    ): Promise<PushResponse> {
      if (records.length > MAX_PAGE_SIZE) {
        throw new ApiError(
          'payload_too_large',
          `records has ${records.length} items; the limit is ${MAX_PAGE_SIZE}.`,
        );
      }
      const {validRecords, rejectedRecords} = validateBatch(records);
      const now = clock.now();
      const result = await store.upsertRecords({
        userId,
        protocolVersion,
        dataEpoch,
        records: validRecords,
        now,
        ageOrigin: Math.max(now, expectedServerTime),
      });
      assertRequestAccepted(result, protocolVersion, dataEpoch);
      return {
        conflictRecords: result.conflictRecords,
        rejectedRecords,
        previousCursor: result.previousRevision,
        cursor: result.previousRevision + validRecords.length,
        serverTime: Math.max(clock.now(), result.lastReceivedAt),
      };
    },

    async pullRecords(
      userId,
      protocolVersion,
      {since, dataEpoch},
    ): Promise<PullResponse> {
      const page = await store.findChanges({
        userId,
        since,
        maxRecordCount: MAX_PAGE_SIZE,
        maxByteCount: MAX_PAGE_BYTES,
      });
      assertRequestAccepted(page, protocolVersion, dataEpoch);
      return {
        records: page.records,
        cursor: page.lastRevision,
        hasMore: page.hasMore,
        serverTime: Math.max(clock.now(), page.lastReceivedAt),
      };
    },
  };
}
