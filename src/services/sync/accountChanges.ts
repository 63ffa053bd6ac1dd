import {
  joinAccount,
  recordDeletion,
  removePendingDeletion,
  type HistoryChoice,
  type SignIn,
  type SyncMetadata,
} from '../../model/sync/syncAccount';
import type {SqlStatement} from '../../platform/database';
import type {DatabaseQueue} from '../db/databaseQueue';
import {buildRecordWipe} from '../db/deletionStatements';
import {
  buildSyncMetadataWrite,
  loadLatestUpdatedAt,
  loadSyncMetadata,
} from '../db/syncRepository';
import {buildAccountJoin} from '../db/syncStatements';

// Each function changes the account and the records in one transaction.

function updateMetadata(
  databaseQueue: DatabaseQueue,
  update: (metadata: SyncMetadata) => SyncMetadata,
): Promise<void> {
  return databaseQueue.runTask(async database => {
    const metadata = update(await loadSyncMetadata(database));
    await database.executeBatch([buildSyncMetadataWrite(metadata)]);
  });
}

export function storeSignedOut(
  databaseQueue: DatabaseQueue,
  isSignedOut: boolean,
): Promise<void> {
  return updateMetadata(databaseQueue, ({account, ...metadata}) => ({
    ...metadata,
    account: account && {...account, isSignedOut},
  }));
}

export function storeAccountRemoval(
  databaseQueue: DatabaseQueue,
  userId: string,
): Promise<void> {
  return updateMetadata(databaseQueue, metadata => ({
    ...removePendingDeletion(metadata, userId),
    account: null,
  }));
}

export function storeAccountJoin(
  databaseQueue: DatabaseQueue,
  {userId, subject, dataEpoch, deletedBefore}: SignIn,
  choice: HistoryChoice,
  generationId: string,
): Promise<void> {
  const joined = {userId, subject, dataEpoch, deletedBefore, generationId};
  const statements: SqlStatement[] =
    choice === 'erase' ? buildRecordWipe() : buildAccountJoin();
  return databaseQueue.runTask(async database => {
    const metadata = joinAccount(await loadSyncMetadata(database), joined);
    await database.executeBatch([
      ...statements,
      buildSyncMetadataWrite(metadata),
    ]);
    if (choice === 'erase') {
      databaseQueue.discardUnsavedChanges();
    }
  });
}

/** Wipes the records, and queues the deletion of the account's copy. */
export function storeDeletion(
  databaseQueue: DatabaseQueue,
  now: number,
  generationId: string,
): Promise<void> {
  return databaseQueue.runTask(async database => {
    const latestUpdatedAt = (await loadLatestUpdatedAt(database)) ?? 0;
    const metadata = recordDeletion(await loadSyncMetadata(database), {
      now,
      latestUpdatedAt,
      generationId,
    });
    await database.executeBatch([
      ...buildRecordWipe(),
      buildSyncMetadataWrite(metadata),
    ]);
    databaseQueue.discardUnsavedChanges();
  });
}
