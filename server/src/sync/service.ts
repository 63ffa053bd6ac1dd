import {createDeletedAccountError} from '../auth/authenticate.js';
import type {Clock} from '../clock.js';
import {ApiError} from '../http/errors.js';
import {
  MAX_PAGE_SIZE,
  type EpochState,
  type PullQuery,
  type PullResponse,
  type PushEnvelope,
  type PushResponse,
} from './schemas.js';
import type {SyncStore} from './store.js';
import {validateBatch} from './validateBatch.js';

export interface SyncService {
  pushRecords(userId: string, envelope: PushEnvelope): Promise<PushResponse>;
  pullRecords(userId: string, query: PullQuery): Promise<PullResponse>;
}

function assertEpochMatches(
  state: EpochState | undefined,
  requestEpoch: string,
): asserts state is EpochState {
  if (!state) {
    throw createDeletedAccountError();
  }
  const {dataEpoch, deletedBefore} = state;
  if (dataEpoch !== requestEpoch) {
    throw new ApiError(
      'epoch_mismatch',
      'dataEpoch is not the current epoch of this account.',
      {dataEpoch, deletedBefore},
    );
  }
}

export function createSyncService(store: SyncStore, clock: Clock): SyncService {
  return {
    async pushRecords(userId, {dataEpoch, records}): Promise<PushResponse> {
      if (records.length > MAX_PAGE_SIZE) {
        throw new ApiError(
          'payload_too_large',
          `records has ${records.length} items; the limit is ${MAX_PAGE_SIZE}.`,
        );
      }
      const {validRecords, rejectedRecords} = validateBatch(records);
      const result = await store.upsertRecords({
        userId,
        dataEpoch,
        records: validRecords,
        receivedAt: clock.now(),
      });
      assertEpochMatches(result, dataEpoch);
      return {
        conflictRecords: result.conflictRecords,
        rejectedRecords,
        previousCursor: result.previousRevision,
        cursor: result.previousRevision + validRecords.length,
      };
    },

    async pullRecords(userId, {since, dataEpoch}): Promise<PullResponse> {
      // The additional row shows whether another page follows.
      const limit = MAX_PAGE_SIZE + 1;
      const result = await store.findChanges({userId, since, limit});
      assertEpochMatches(result, dataEpoch);
      const page = result.changes.slice(0, MAX_PAGE_SIZE);
      return {
        records: page.map(change => change.record),
        cursor: page.at(-1)?.revision ?? since,
        hasMore: result.changes.length > MAX_PAGE_SIZE,
      };
    },
  };
}
