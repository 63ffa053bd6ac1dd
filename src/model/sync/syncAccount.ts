import {z} from 'zod';

const syncAccountSchema = z.object({
  userId: z.string(),
  /** Apple's identifier of the user. */
  subject: z.string(),
  dataEpoch: z.string(),
  deletedBefore: z.int(),
  /**
   * Changes whenever the records are wiped or join another epoch or account,
   * which invalidates the cursor and every response in flight.
   */
  generationId: z.string(),
  isSignedOut: z.boolean(),
  lastSyncedAt: z.int().nullable(),
});

export const syncMetadataSchema = z.object({
  /** The account that the records belong to; it outlasts a sign-out. */
  account: syncAccountSchema.nullable().default(null),
  /** By `userId`, the time of a deletion that the server has not confirmed. */
  pendingDeletions: z.record(z.string(), z.int()).default({}),
});

export type SyncAccount = z.infer<typeof syncAccountSchema>;
export type SyncMetadata = z.infer<typeof syncMetadataSchema>;

/** The server's answer to a sign-in, and the Apple identity that made it. */
export interface SignIn
  extends Pick<
    SyncAccount,
    'userId' | 'subject' | 'dataEpoch' | 'deletedBefore'
  > {
  accessToken: string;
  refreshToken: string;
}

/** What becomes of the device's history when it joins another account. */
export type HistoryChoice = 'merge' | 'erase';

export function removePendingDeletion(
  metadata: SyncMetadata,
  userId: string,
): SyncMetadata {
  const pendingDeletions = {...metadata.pendingDeletions};
  delete pendingDeletions[userId];
  return {...metadata, pendingDeletions};
}

/**
 * Returns `metadata` after "Delete all my data". The deletion's time covers
 * every record held and follows the last deletion, even if the clock is behind.
 */
export function recordDeletion(
  metadata: SyncMetadata,
  deletion: {now: number; latestUpdatedAt: number; generationId: string},
): SyncMetadata {
  const {account, pendingDeletions} = metadata;
  if (!account) {
    return metadata;
  }
  const {now, latestUpdatedAt, generationId} = deletion;
  const deletedBefore = Math.max(
    now,
    latestUpdatedAt,
    account.deletedBefore + 1,
  );
  return {
    account: {...account, deletedBefore, generationId},
    pendingDeletions: {...pendingDeletions, [account.userId]: deletedBefore},
  };
}

/** Returns `metadata` after a first sign-in to `joined`. */
export function joinAccount(
  metadata: SyncMetadata,
  joined: Omit<SyncAccount, 'isSignedOut' | 'lastSyncedAt'>,
): SyncMetadata {
  // One Apple identity gets a new userId only after its account was deleted.
  const {pendingDeletions} =
    metadata.account?.subject === joined.subject
      ? removePendingDeletion(metadata, metadata.account.userId)
      : metadata;
  // An earlier, unsent deletion must not remove the history that joins now.
  const deletedBefore = Math.max(
    joined.deletedBefore,
    pendingDeletions[joined.userId] ?? 0,
  );
  return {
    account: {...joined, deletedBefore, isSignedOut: false, lastSyncedAt: null},
    pendingDeletions,
  };
}
