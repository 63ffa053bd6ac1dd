import {
  pendingDeletionSchema,
  setPendingDeletion,
  type PendingDeletion,
  type SyncMetadata,
} from '../../model/sync/syncAccount';
import type {CoreServices} from '../coreServices';
import {updateMetadata} from './accountChanges';

// A pending deletion has a copy outside SQLite. Without it, replacing a corrupt
// database would lose the deletion, and the next sign-in would pull the records.

function getStorageKey(userId: string): string {
  return `pendingDeletion/${userId}`;
}

async function loadDeletionCopy(
  {dependencies: {keyValueStorage}}: CoreServices,
  userId: string,
): Promise<PendingDeletion | undefined> {
  const json = await keyValueStorage.getItem(getStorageKey(userId));
  return pendingDeletionSchema.safeParse(JSON.parse(json ?? '{}')).data;
}

/** Copies the pending deletion of the current account, if there is one. */
export async function saveDeletionCopy(
  {dependencies: {keyValueStorage}}: CoreServices,
  {account, pendingDeletions}: SyncMetadata,
): Promise<void> {
  if (account && account.userId in pendingDeletions) {
    await keyValueStorage.setItem(
      getStorageKey(account.userId),
      JSON.stringify(pendingDeletions[account.userId]),
    );
  }
}

/** Leaves the copy of a later deletion than `deletionId`. */
export async function removeDeletionCopy(
  services: CoreServices,
  userId: string,
  deletionId: string,
): Promise<void> {
  if ((await loadDeletionCopy(services, userId))?.id === deletionId) {
    await services.dependencies.keyValueStorage.removeItem(
      getStorageKey(userId),
    );
  }
}

/** Stores the copy for `userId` in a database that lacks the deletion. */
export async function restoreDeletionCopy(
  services: CoreServices,
  userId: string,
): Promise<void> {
  const deletion = await loadDeletionCopy(services, userId);
  if (deletion) {
    await updateMetadata(services.databaseQueue, metadata =>
      userId in metadata.pendingDeletions
        ? metadata
        : setPendingDeletion(metadata, userId, deletion),
    );
  }
}
