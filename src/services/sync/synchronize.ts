import {MAX_TIMESTAMP} from '../../model/limits';
import {
  getDeletionTimes,
  getLocalCutoff,
  postponeDeletion,
} from '../../model/sync/deletionTimes';
import {RECORD_TYPES} from '../../model/sync/records';
import {
  confirmDeletion,
  deriveDeletionId,
  type ServerContact,
  type PendingDeletion,
  type SyncAccount,
} from '../../model/sync/syncAccount';
import {findEpochMismatch, type EpochMismatch} from '../api/apiClient';
import {REQUEST_TIMEOUT_MS} from '../api/sendRequest';
import {
  buildRemoteDeletion,
  buildTallyRedating,
} from '../db/deletionStatements';
import {
  loadMaxTallyRowId,
  loadSyncMetadata,
  loadUploadStatus,
} from '../db/syncRepository';
import {buildEpochRequeue} from '../db/syncStatements';
import {disableUnlistedDefaultTime} from '../reminder/reminderActions';
import {updateMetadata} from './accountChanges';
import {removeDeletionCopy} from './deletionCopy';
import {
  convertPulledSettings,
  pullAndJoinRecords,
  pullRecords,
} from './pullRecords';
import {pushRecords} from './pushRecords';
import {
  buildAccountUpdate,
  runGuardedTask,
  type SyncContext,
  type SyncRun,
} from './syncRun';
import type {SyncMode} from './syncScheduler';

/** More mismatches in a row count as a failure, and are retried with backoff. */
const MAX_EPOCH_CHANGE_COUNT = 2;

async function sendDeletion(
  context: SyncContext,
  account: SyncAccount,
  deletion: PendingDeletion,
): Promise<void> {
  const {api, databaseQueue, dependencies, session} = context;
  const {userId} = account;
  const deletionId = deletion.id;
  const {deletedBefore} = await session.callAuthorized(userId, accessToken => {
    const timing = {
      now: dependencies.clock.now(),
      timeoutMs: REQUEST_TIMEOUT_MS,
    };
    // isPushInFlight is still set if the app was killed during that push.
    const times = getDeletionTimes(
      postponeDeletion(deletion, timing),
      account,
      timing,
    );
    return api.deleteData(accessToken, {deletionId, ...times});
  });
  await removeDeletionCopy(context, userId, deletionId).catch(
    dependencies.reportError,
  );
  await updateMetadata(databaseQueue, metadata =>
    confirmDeletion(metadata, userId, {deletionId, deletedBefore}),
  );
}

/** Sends the last deletion that the device applied, with its original cutoff. */
function repeatDeletion({account, api, session}: SyncRun): Promise<unknown> {
  return session.callAuthorized(account.userId, accessToken =>
    api.deleteData(accessToken, {
      deletionId: deriveDeletionId(account.deletedBefore),
      // The greatest age makes the server use notBefore.
      ageMs: MAX_TIMESTAMP,
      notBefore: account.deletedBefore,
    }),
  );
}

/** Without a new deletion, the server was restored or applied this device's. */
async function adoptEpoch(
  run: SyncRun,
  mismatch: EpochMismatch,
): Promise<void> {
  const {account, databaseQueue, dependencies} = run;
  const {dataEpoch, deletedBefore, sentAt} = mismatch;
  const isNewDeletion = deletedBefore > account.deletedBefore;
  // Before the first contact, `deletedBefore` can be version 1.0's device time.
  const isDeletionMissing =
    account.lastContact !== null && deletedBefore < account.deletedBefore;
  if (isDeletionMissing) {
    // The server was restored from a backup that precedes the deletion.
    await repeatDeletion(run);
  }
  if (isNewDeletion) {
    await dependencies.deleteCorruptDatabases().catch(dependencies.reportError);
    await disableUnlistedDefaultTime(run);
    RECORD_TYPES.forEach(type => run.changedTypes.add(type));
  }
  await runGuardedTask(run, (database, metadata) => {
    databaseQueue.closeSegment();
    return database.executeBatch([
      ...(isNewDeletion
        ? [
            ...buildTallyRedating(account.lastCleanContact, sentAt),
            ...buildRemoteDeletion(getLocalCutoff(account, mismatch, sentAt)),
          ]
        : []),
      ...buildEpochRequeue(),
      buildAccountUpdate(metadata, {
        dataEpoch,
        deletedBefore: isDeletionMissing
          ? account.deletedBefore
          : deletedBefore,
        generationId: dependencies.generateId(),
        ...(isNewDeletion && {goalConflict: null}),
      }),
    ]);
  });
}

function storeCompletion(
  run: SyncRun,
  lastContact: ServerContact,
): Promise<void> {
  return runGuardedTask(run, async (database, metadata) => {
    const {hasPendingRecords} = await loadUploadStatus(database);
    const maxTallyRowId = await loadMaxTallyRowId(database);
    await database.executeBatch([
      buildAccountUpdate(metadata, {
        lastSyncedAt: run.dependencies.clock.now(),
        lastContact,
        ...(!hasPendingRecords && {
          lastCleanContact: {...lastContact, maxTallyRowId},
        }),
      }),
    ]);
  });
}

/** Returns false if it adopted a new epoch instead, and has to be repeated. */
async function exchangeRecords(run: SyncRun, mode: SyncMode): Promise<boolean> {
  try {
    if (run.account.isJoining) {
      await pullAndJoinRecords(run);
    }
    if (run.account.isJoining || mode === 'pushAndPull') {
      await pushRecords(run);
    }
    const lastContact = await pullRecords(run);
    // The sync that follows an interrupted pull is never a periodic one.
    if (mode === 'pushAndPull' || run.changedTypes.has('setting')) {
      await convertPulledSettings(run);
    }
    await storeCompletion(run, lastContact);
    return true;
  } catch (error) {
    const mismatch = findEpochMismatch(error);
    if (!mismatch) {
      throw error;
    }
    await adoptEpoch(run, mismatch);
    return false;
  } finally {
    if (run.changedTypes.size > 0) {
      await run.reloadRecords([...run.changedTypes]);
    }
  }
}

/** Sends the account's pending deletion, then exchanges records if sync is on. */
export async function synchronize(
  context: SyncContext,
  mode: SyncMode,
): Promise<void> {
  let epochChangeCount = 0;
  while (epochChangeCount <= MAX_EPOCH_CHANGE_COUNT) {
    const {account, pendingDeletions} = await context.databaseQueue.runTask(
      loadSyncMetadata,
    );
    if (!account || account.isSignedOut) {
      return;
    }
    const {userId} = account;
    if (userId in pendingDeletions) {
      await sendDeletion(context, account, pendingDeletions[userId]);
      continue;
    }
    const run: SyncRun = {...context, account, changedTypes: new Set()};
    const runMode = epochChangeCount > 0 ? 'pushAndPull' : mode;
    if (!context.isSyncOn() || (await exchangeRecords(run, runMode))) {
      return;
    }
    epochChangeCount += 1;
  }
  throw new Error(
    `dataEpoch changed more than ${MAX_EPOCH_CHANGE_COUNT} times in one sync.`,
  );
}
