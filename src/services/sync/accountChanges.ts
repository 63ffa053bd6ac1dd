import {
  joinAccount,
  recordAccountDeletion,
  recordDeletion,
  updateAccount,
  type HistoryChoice,
  type SignIn,
  type SyncAccount,
  type SyncMetadata,
} from '../../model/sync/syncAccount';
import type {Database} from '../../platform/database';
import type {AppServices} from '../appServices';
import type {CoreServices} from '../coreServices';
import type {DatabaseQueue} from '../db/databaseQueue';
import {buildRecordWipe} from '../db/deletionStatements';
import {hasRecords} from '../db/recordRepository';
import {buildSyncMetadataWrite, loadSyncMetadata} from '../db/syncRepository';
import {buildAccountJoin} from '../db/syncStatements';

// Each function changes the account and the records in one transaction.

export function updateMetadata(
  databaseQueue: DatabaseQueue,
  update: (metadata: SyncMetadata) => SyncMetadata,
): Promise<void> {
  return databaseQueue.runTask(async database => {
    const metadata = update(await loadSyncMetadata(database));
    await database.executeBatch([buildSyncMetadataWrite(metadata)]);
  });
}

async function wipeRecords(
  databaseQueue: DatabaseQueue,
  database: Database,
  metadata: SyncMetadata,
): Promise<void> {
  await database.executeBatch([
    ...buildRecordWipe(),
    buildSyncMetadataWrite(metadata),
  ]);
  databaseQueue.discardUnsavedChanges();
  databaseQueue.closeSegment();
}

export function storeSignedOut(
  databaseQueue: DatabaseQueue,
  isSignedOut: boolean,
): Promise<void> {
  return updateMetadata(databaseQueue, metadata =>
    updateAccount(metadata, {isSignedOut}),
  );
}

export function storeAccountDeletion(
  databaseQueue: DatabaseQueue,
  userId: string,
  deletionSource: NonNullable<SyncAccount['deletionSource']>,
): Promise<void> {
  return updateMetadata(databaseQueue, metadata =>
    recordAccountDeletion(metadata, userId, deletionSource),
  );
}

export function storeAccountJoin(
  {databaseQueue, dependencies: {clock, generateId}}: CoreServices,
  signIn: SignIn,
  choice: HistoryChoice,
): Promise<void> {
  return databaseQueue.runTask(async database => {
    // The join dates each tally now, so a later tap needs a new one.
    databaseQueue.closeSegment();
    const metadata = joinAccount(await loadSyncMetadata(database), signIn, {
      generationId: generateId(),
      isJoining: choice === 'merge' && (await hasRecords(database)),
    });
    await (choice === 'erase'
      ? wipeRecords(databaseQueue, database, metadata)
      : database.executeBatch([
          ...buildAccountJoin(clock.now()),
          buildSyncMetadataWrite(metadata),
        ]));
  });
}

/** Wipes the records, and queues the deletion of the account's copy. */
export function storeDeletion({
  databaseQueue,
  dependencies: {clock, generateId},
  syncEngine,
}: AppServices): Promise<SyncMetadata> {
  return databaseQueue.runTask(async database => {
    const metadata = recordDeletion(await loadSyncMetadata(database), {
      id: generateId(),
      requestedAt: clock.now(),
      isPushInFlight: syncEngine?.pushState.isInFlight ?? false,
    });
    await wipeRecords(databaseQueue, database, metadata);
    return metadata;
  });
}
