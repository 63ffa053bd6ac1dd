import {getRecordKey, type SyncedRecord} from '../../model/sync/records';
import {hasStatus} from '../api/apiError';
import {loadPendingRecords} from '../db/syncRepository';
import {buildAcknowledgement, buildServerMerge} from '../db/syncStatements';
import {runGuardedTask, type SyncRun} from './syncRun';

/** A valid record is under 1 kB as JSON, so a batch is also under 1 MB. */
const MAX_BATCH_SIZE = 1000;

async function pushBatch(run: SyncRun, records: SyncedRecord[]): Promise<void> {
  const {account, api, session, cursorStorage} = run;
  const {conflictRecords, rejectedRecords, previousCursor, cursor} =
    await session.callAuthorized(account.userId, accessToken =>
      api.push(accessToken, {dataEpoch: account.dataEpoch, records}),
    );
  const rejectedKeys = new Set(rejectedRecords.map(getRecordKey));
  const isRejected = (record: SyncedRecord): boolean =>
    rejectedKeys.has(getRecordKey(record));
  const acceptedRecords = records.filter(record => !isRejected(record));

  await runGuardedTask(run, database =>
    database.executeBatch([
      ...buildAcknowledgement(acceptedRecords, records.filter(isRejected)),
      ...buildServerMerge(conflictRecords),
    ]),
  );
  run.needsReload ||= conflictRecords.length > 0;
  // No other device has written since the last pull, so the next one would
  // return only this batch.
  if ((await cursorStorage.loadCursor(account)) === previousCursor) {
    await cursorStorage.saveCursor(account, cursor);
  }
}

/** Ends after a partial batch, so that continuous counting cannot prolong it. */
export async function pushRecords(run: SyncRun): Promise<void> {
  let batchSize = MAX_BATCH_SIZE;
  for (;;) {
    const records = await runGuardedTask(run, database =>
      loadPendingRecords(database, batchSize),
    );
    try {
      if (records.length > 0) {
        await pushBatch(run, records);
      }
      if (records.length < batchSize) {
        return;
      }
    } catch (error) {
      if (!hasStatus(error, 413) || records.length === 1) {
        throw error;
      }
      batchSize = Math.ceil(records.length / 2);
    }
  }
}
