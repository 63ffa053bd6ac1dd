import {
  removePendingDeletion,
  type SyncAccount,
} from '../../model/sync/syncAccount';
import {RECORD_TYPES} from '../../model/sync/records';
import type {SqlStatement} from '../../platform/database';
import {findEpochState, type EpochState} from '../api/apiClient';
import {buildEpochRequeue, buildRemoteDeletion} from '../db/deletionStatements';
import {buildSyncMetadataWrite, loadSyncMetadata} from '../db/syncRepository';
import {pullRecords} from './pullRecords';
import {pushRecords} from './pushRecords';
import {runGuardedTask, type SyncRun, type SyncContext} from './syncRun';

/** More mismatches in a row count as a failure, and are retried with backoff. */
const MAX_EPOCH_CHANGE_COUNT = 2;

async function sendDeletion(
  {api, session, databaseQueue}: SyncContext,
  userId: string,
  requestedAt: number,
): Promise<void> {
  await session.callAuthorized(userId, accessToken =>
    api.deleteData(accessToken, {requestedAt}),
  );
  await databaseQueue.runTask(async database => {
    const metadata = await loadSyncMetadata(database);
    // A deletion made during the request has a later time and stays pending.
    if (metadata.pendingDeletions[userId] === requestedAt) {
      await database.executeBatch([
        buildSyncMetadataWrite(removePendingDeletion(metadata, userId)),
      ]);
    }
  });
}

function updateAccount(
  run: SyncRun,
  patch: Partial<SyncAccount>,
  statements: SqlStatement[] = [],
): Promise<void> {
  return runGuardedTask(run, (database, metadata) =>
    database.executeBatch([
      ...statements,
      buildSyncMetadataWrite({
        ...metadata,
        account: {...run.account, ...patch},
      }),
    ]),
  );
}

async function adoptEpoch(run: SyncRun, epoch: EpochState): Promise<void> {
  const isNewDeletion = epoch.deletedBefore > run.account.deletedBefore;
  await updateAccount(
    run,
    {...epoch, generationId: run.dependencies.generateId()},
    [
      ...(isNewDeletion ? buildRemoteDeletion(epoch.deletedBefore) : []),
      ...buildEpochRequeue(),
    ],
  );
  run.needsReload ||= isNewDeletion;
}

/** Returns false if it adopted a new epoch instead, and has to be repeated. */
async function exchangeRecords(run: SyncRun): Promise<boolean> {
  try {
    await pushRecords(run);
    await pullRecords(run);
    // The end of a pull can write today's goal.
    await pushRecords(run);
    await updateAccount(run, {lastSyncedAt: run.dependencies.clock.now()});
    return true;
  } catch (error) {
    const epoch = findEpochState(error);
    if (!epoch) {
      throw error;
    }
    await adoptEpoch(run, epoch);
    return false;
  } finally {
    if (run.needsReload) {
      await run.reloadRecords(RECORD_TYPES);
    }
  }
}

/** Sends the account's pending deletion, then pushes and pulls if sync is on. */
export async function synchronize(services: SyncContext): Promise<void> {
  for (let index = 0; index <= MAX_EPOCH_CHANGE_COUNT; index++) {
    const {account, pendingDeletions} = await services.databaseQueue.runTask(
      loadSyncMetadata,
    );
    if (!account || account.isSignedOut) {
      return;
    }
    const {userId} = account;
    if (userId in pendingDeletions) {
      await sendDeletion(services, userId, pendingDeletions[userId]);
    }
    const run: SyncRun = {...services, account, needsReload: false};
    if (!services.isSyncOn() || (await exchangeRecords(run))) {
      return;
    }
  }
  throw new Error(
    `dataEpoch changed more than ${MAX_EPOCH_CHANGE_COUNT} times in one sync.`,
  );
}
