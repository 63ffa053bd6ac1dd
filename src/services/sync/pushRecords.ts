import {postponeDeletion} from '../../model/sync/deletionTimes';
import {setPendingDeletion} from '../../model/sync/syncAccount';
import {REQUEST_TIMEOUT_MS} from '../api/sendRequest';
import {buildSyncMetadataWrite, loadSyncMetadata} from '../db/syncRepository';
import {
  BatchTooLargeError,
  loadBatch,
  sendBatch,
  storeResponse,
  type Batch,
  type SentBatch,
} from './pushBatch';
import type {SyncRun} from './syncRun';

export const MAX_BATCH_SIZE = 1000;

/** Makes a deletion that was requested during a push cover that push. */
function extendPendingDeletion({
  account: {userId},
  databaseQueue,
  dependencies: {clock},
}: SyncRun): Promise<void> {
  return databaseQueue.runTask(async database => {
    const metadata = await loadSyncMetadata(database);
    if (userId in metadata.pendingDeletions) {
      const deletion = postponeDeletion(metadata.pendingDeletions[userId], {
        now: clock.now(),
        timeoutMs: REQUEST_TIMEOUT_MS,
      });
      await database.executeBatch([
        buildSyncMetadataWrite(setPendingDeletion(metadata, userId, deletion)),
      ]);
    }
  });
}

/** Stores the `previous` response, and returns the batch after `batch` if both are full. */
async function prepareNextBatch(
  run: SyncRun,
  batch: Batch,
  previous: SentBatch | null,
): Promise<Batch | null> {
  if (previous) {
    await storeResponse(run, previous);
  }
  const nextBatch = batch.isFull ? await loadBatch(run, batch.records) : null;
  return nextBatch?.isFull ? nextBatch : null;
}

/** Sends `firstBatch` and the full ones after it. The database works during each request. */
async function pushBatches(run: SyncRun, firstBatch: Batch): Promise<void> {
  let batch = firstBatch;
  let previous: SentBatch | null = null;
  for (;;) {
    const request = sendBatch(run, batch);
    const preparation = prepareNextBatch(run, batch, previous);
    // Neither may outlast the other's failure, which ends the run.
    await Promise.allSettled([request, preparation]);
    previous = await request;
    const nextBatch = await preparation;
    if (!nextBatch) {
      return storeResponse(run, previous);
    }
    batch = nextBatch;
  }
}

/** Ends after a partial batch, so that continuous counting cannot prolong it. */
export async function pushRecords(run: SyncRun): Promise<void> {
  for (;;) {
    const batch = await loadBatch(run);
    try {
      if (batch.records.length > 0) {
        await pushBatches(run, batch);
      }
    } catch (error) {
      // A deletion cancels the run, so a push that it overlaps always ends here.
      await extendPendingDeletion(run);
      if (error instanceof BatchTooLargeError) {
        continue;
      }
      throw error;
    }
    if (!batch.isFull) {
      run.pushState.batchSize = MAX_BATCH_SIZE;
      return;
    }
  }
}
