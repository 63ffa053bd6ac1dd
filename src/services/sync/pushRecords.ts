import {
  getExpectedServerTime,
  postponeDeletion,
} from '../../model/sync/deletionTimes';
import {listStaleTimeTombstones} from '../../model/sync/legacySettings';
import {getRecordKey, type SyncedRecord} from '../../model/sync/records';
import {setPendingDeletion} from '../../model/sync/syncAccount';
import {hasStatus, TimeoutError} from '../api/apiError';
import {REQUEST_TIMEOUT_MS} from '../api/sendRequest';
import {buildMerge} from '../db/recordStatements';
import {
  buildSyncMetadataWrite,
  loadPendingRecords,
  loadSyncMetadata,
  type PendingRecord,
} from '../db/syncRepository';
import {buildAcknowledgement} from '../db/syncStatements';
import {
  buildAccountUpdate,
  readContact,
  runGuardedTask,
  type SyncRun,
} from './syncRun';

export const MAX_BATCH_SIZE = 1000;
/** The server's body limit of 1 MiB, less the rest of the request. */
const MAX_BATCH_BYTES = 1023 * 1024;

function countUtf8Bytes(text: string): number {
  return text.replace(/[^ -~]+/g, nonAscii =>
    encodeURIComponent(nonAscii).replace(/%../g, '%'),
  ).length;
}

/** Returns the first of `records` whose JSON fits in `MAX_BATCH_BYTES`. */
function limitBatchBytes(records: PendingRecord[]): PendingRecord[] {
  let byteCount = 0;
  return records.filter(record => {
    byteCount += countUtf8Bytes(`${JSON.stringify(record)},`);
    return byteCount <= MAX_BATCH_BYTES;
  });
}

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

async function pushBatch(
  run: SyncRun,
  records: PendingRecord[],
): Promise<void> {
  const {account, api, session, cursorStorage} = run;
  const response = await session
    .callAuthorized(account.userId, accessToken =>
      api.push(accessToken, {
        dataEpoch: account.dataEpoch,
        expectedServerTime: getExpectedServerTime(
          account,
          run.dependencies.clock.now(),
        ),
        records,
      }),
    )
    .finally(() => (run.pushState.isInFlight = false));
  const {conflictRecords, rejectedRecords, previousCursor, cursor} = response;
  const lastContact = readContact(run, response);
  const rejectedKeys = new Set(rejectedRecords.map(getRecordKey));
  const isRejected = (record: SyncedRecord): boolean =>
    rejectedKeys.has(getRecordKey(record));
  const acceptedRecords = records.filter(record => !isRejected(record));
  const staleTombstones = listStaleTimeTombstones(records, conflictRecords);

  await runGuardedTask(run, (database, metadata) =>
    database.executeBatch([
      ...buildAcknowledgement(acceptedRecords, records.filter(isRejected)),
      ...buildMerge(conflictRecords, 'server', lastContact.deviceTime),
      ...buildMerge(staleTombstones, 'device', lastContact.deviceTime),
      buildAccountUpdate(metadata, {lastContact}),
    ]),
  );
  conflictRecords.forEach(({type}) => run.changedTypes.add(type));
  if (staleTombstones.length > 0) {
    run.changedTypes.add('reminderTime');
    run.events.emit('editStored');
  }
  // No other device has written since the last pull, so the next one would
  // return only this batch.
  if ((await cursorStorage.loadCursor(account)) === previousCursor) {
    await cursorStorage.saveCursor(account, cursor);
  }
}

/** Ends after a partial batch, so that continuous counting cannot prolong it. */
export async function pushRecords(run: SyncRun): Promise<void> {
  const {databaseQueue, dependencies, pushState} = run;
  for (;;) {
    const pendingRecords = await runGuardedTask(run, async database => {
      databaseQueue.closeSegment();
      const loadedRecords = await loadPendingRecords(database, run.account, {
        limit: pushState.batchSize,
        now: dependencies.clock.now(),
      });
      pushState.isInFlight = loadedRecords.length > 0;
      return loadedRecords;
    });
    const records = limitBatchBytes(pendingRecords);
    try {
      if (records.length > 0) {
        await pushBatch(run, records);
      }
    } catch (error) {
      // A deletion cancels the run, so a push that it overlaps always ends here.
      await extendPendingDeletion(run);
      const isTooLarge = hasStatus(error, 413) && records.length > 1;
      if (isTooLarge || error instanceof TimeoutError) {
        pushState.batchSize = Math.ceil(records.length / 2);
      }
      if (isTooLarge) {
        continue;
      }
      throw error;
    }
    if (
      records.length === pendingRecords.length &&
      records.length < pushState.batchSize
    ) {
      pushState.batchSize = MAX_BATCH_SIZE;
      return;
    }
  }
}
