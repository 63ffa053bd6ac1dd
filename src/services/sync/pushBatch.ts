import {getExpectedServerTime} from '../../model/sync/deletionTimes';
import {listStaleTimeTombstones} from '../../model/sync/legacySettings';
import {getRecordKey, type SyncedRecord} from '../../model/sync/records';
import type {ServerContact} from '../../model/sync/syncAccount';
import type {PushResult} from '../api/apiClient';
import {hasStatus, TimeoutError} from '../api/apiError';
import {buildMerge} from '../db/recordStatements';
import {loadPendingRecords, type PendingRecord} from '../db/syncRepository';
import {buildAcknowledgement} from '../db/syncStatements';
import {
  buildAccountUpdate,
  readContact,
  runGuardedTask,
  type SyncRun,
} from './syncRun';

/** The server's body limit of 1 MiB, less the rest of the request. */
const MAX_BATCH_BYTES = 1023 * 1024;

export interface Batch {
  records: PendingRecord[];
  expectedServerTime: number;
  /** True if it reached a limit, so that more records can be pending. */
  isFull: boolean;
}

export interface SentBatch {
  records: PendingRecord[];
  response: PushResult;
  lastContact: ServerContact;
}

/** The server refused a batch that can be split. */
export class BatchTooLargeError extends Error {}

function countUtf8Bytes(text: string): number {
  return text.replace(/[^ -~]+/g, nonAscii =>
    encodeURIComponent(nonAscii).replace(/%../g, '%'),
  ).length;
}

/** Halves `records` until their JSON fits in `MAX_BATCH_BYTES`. */
function limitBatchBytes(records: PendingRecord[]): PendingRecord[] {
  return records.length > 1 &&
    countUtf8Bytes(JSON.stringify(records)) > MAX_BATCH_BYTES
    ? limitBatchBytes(records.slice(0, Math.ceil(records.length / 2)))
    : records;
}

/** Reads the pending records that follow `sentRecords`. */
export function loadBatch(
  run: SyncRun,
  sentRecords: PendingRecord[] = [],
): Promise<Batch> {
  const {account, databaseQueue, dependencies, pushState} = run;
  return runGuardedTask(run, async database => {
    databaseQueue.closeSegment();
    const limit = pushState.batchSize;
    const now = dependencies.clock.now();
    const pendingRecords = await loadPendingRecords(database, account, {
      limit,
      now,
      sentRecords,
    });
    const records = limitBatchBytes(pendingRecords);
    return {
      records,
      expectedServerTime: getExpectedServerTime(account, now),
      isFull:
        records.length === limit || records.length < pendingRecords.length,
    };
  });
}

/** Halves the next batch after a 413 or a timeout. */
export async function sendBatch(
  run: SyncRun,
  {records, expectedServerTime}: Batch,
): Promise<SentBatch> {
  const {api, pushState, session} = run;
  const {userId, dataEpoch} = run.account;
  // In a task, so that a deletion either cancels the request or sees the flag.
  await runGuardedTask(run, async () => {
    pushState.isInFlight = true;
  });
  try {
    const response = await session.callAuthorized(userId, accessToken =>
      api.push(accessToken, {dataEpoch, expectedServerTime, records}),
    );
    return {records, response, lastContact: readContact(run, response)};
  } catch (error) {
    const isTooLarge = hasStatus(error, 413) && records.length > 1;
    if (isTooLarge || error instanceof TimeoutError) {
      pushState.batchSize = Math.ceil(records.length / 2);
    }
    throw isTooLarge ? new BatchTooLargeError(error.message) : error;
  } finally {
    pushState.isInFlight = false;
  }
}

export async function storeResponse(
  run: SyncRun,
  {records, response, lastContact}: SentBatch,
): Promise<void> {
  const {account, cursorStorage} = run;
  const {conflictRecords, rejectedRecords, previousCursor, cursor} = response;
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
