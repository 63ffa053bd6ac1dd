import {z} from 'zod';

/** One moment on both clocks. */
const serverContactSchema = z.object({
  serverTime: z.int(),
  deviceTime: z.int(),
});

/** A contact after which no record was pending. */
const cleanContactSchema = serverContactSchema.extend({
  /** A tally with a greater `rowid` was written after the contact. */
  maxTallyRowId: z.int(),
});

const syncAccountSchema = z.object({
  userId: z.string(),
  /** Apple's identifier of the user. */
  subject: z.string(),
  dataEpoch: z.string(),
  /** The server's time of the last deletion that this device has applied. */
  deletedBefore: z.int(),
  /**
   * Changes whenever the records are wiped or join another epoch or account,
   * which invalidates the cursor and every response in flight.
   */
  generationId: z.string(),
  isSignedOut: z.boolean(),
  /**
   * Set once the server no longer has the account: `local` if it confirmed this
   * device's request, `remote` if this device learned of it in any other way.
   */
  deletionSource: z.enum(['local', 'remote']).nullable().default(null),
  lastSyncedAt: z.int().nullable(),
  lastContact: serverContactSchema.nullable().default(null),
  lastCleanContact: cleanContactSchema.nullable().default(null),
  /** True until the device's goals have been joined with the account's. */
  isJoining: z.boolean().default(false),
  /** Set from a join of two chosen goals until the user picks one. */
  goalConflict: z
    .object({device: z.int(), incoming: z.int()})
    .nullable()
    .default(null),
});

export const pendingDeletionSchema = z.object({
  id: z.uuid(),
  /** By this device's clock. */
  requestedAt: z.int(),
  /** A time of the server's clock that is known to precede the request. */
  notBefore: z.int(),
  /** True from a request during a push until that push has ended. */
  isPushInFlight: z.boolean().default(false),
});

/** Returns the id of a deletion of which only `timestamp` is stored. */
export function deriveDeletionId(timestamp: number): string {
  const suffix = timestamp.toString(16).padStart(12, '0').slice(-12);
  return `00000000-0000-4000-8000-${suffix}`;
}

/** Database version 2 stored only the time. */
const legacyPendingDeletionSchema = z.int().transform(requestedAt => ({
  id: deriveDeletionId(requestedAt),
  requestedAt,
  notBefore: 0,
  isPushInFlight: false,
}));

export const syncMetadataSchema = z.object({
  /** The account that the records belong to; it outlasts a sign-out. */
  account: syncAccountSchema.nullable().default(null),
  /** By `userId`, a deletion that the server has not confirmed. */
  pendingDeletions: z
    .record(z.string(), pendingDeletionSchema.or(legacyPendingDeletionSchema))
    .default({}),
});

export type ServerContact = z.infer<typeof serverContactSchema>;
export type CleanContact = z.infer<typeof cleanContactSchema>;
export type SyncAccount = z.infer<typeof syncAccountSchema>;
export type PendingDeletion = z.infer<typeof pendingDeletionSchema>;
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

/** A sign-in that waits for the user's answer. */
export interface PendingSignIn extends SignIn {
  /** Whose history the device holds, if the user must merge or erase it. */
  historyOwner: 'otherAccount' | 'deletedAccount' | null;
  /** The time of a pending deletion that this sign-in would send. */
  deletionRequestedAt: number | null;
}

/** What becomes of the device's history when it joins another account. */
export type HistoryChoice = 'merge' | 'erase';

/** Changes nothing without an account. */
export function updateAccount(
  metadata: SyncMetadata,
  patch: Partial<SyncAccount>,
): SyncMetadata {
  const {account} = metadata;
  return {...metadata, account: account && {...account, ...patch}};
}

/** Ignores the deletions of accounts that the device used earlier. */
export function hasPendingDeletion({
  account,
  pendingDeletions,
}: SyncMetadata): boolean {
  return account !== null && account.userId in pendingDeletions;
}

function removePendingDeletion(
  metadata: SyncMetadata,
  userId: string,
): SyncMetadata {
  const pendingDeletions = {...metadata.pendingDeletions};
  delete pendingDeletions[userId];
  return {...metadata, pendingDeletions};
}

/** Keeps the account, so that a later sign-in knows whose history this is. */
export function recordAccountDeletion(
  metadata: SyncMetadata,
  userId: string,
  deletionSource: NonNullable<SyncAccount['deletionSource']>,
): SyncMetadata {
  const {account} = metadata;
  const remaining = removePendingDeletion(metadata, userId);
  // A request in flight during this device's own deletion also reports it.
  return account?.userId !== userId || account.deletionSource === 'local'
    ? remaining
    : updateAccount(remaining, {
        deletionSource,
        isSignedOut: deletionSource === 'local',
        goalConflict: null,
      });
}

export function setPendingDeletion(
  metadata: SyncMetadata,
  userId: string,
  deletion: PendingDeletion,
): SyncMetadata {
  const pendingDeletions = {...metadata.pendingDeletions, [userId]: deletion};
  return {...metadata, pendingDeletions};
}

/** Returns `metadata` after "Delete all my data". */
export function recordDeletion(
  metadata: SyncMetadata,
  request: Omit<PendingDeletion, 'notBefore'>,
): SyncMetadata {
  const {account, pendingDeletions} = metadata;
  if (!account || account.deletionSource) {
    return {account: null, pendingDeletions};
  }
  const notBefore = account.lastContact?.serverTime ?? 0;
  return updateAccount(
    setPendingDeletion(metadata, account.userId, {...request, notBefore}),
    {generationId: request.id, isJoining: false, goalConflict: null},
  );
}

/** Returns `metadata` after the server applied `deletionId` at `deletedBefore`. */
export function confirmDeletion(
  metadata: SyncMetadata,
  userId: string,
  {deletionId, deletedBefore}: {deletionId: string; deletedBefore: number},
): SyncMetadata {
  const {account, pendingDeletions} = metadata;
  // A deletion made during the request has another id and stays pending.
  const confirmed =
    pendingDeletions[userId]?.id === deletionId
      ? removePendingDeletion(metadata, userId)
      : metadata;
  return account?.userId === userId && deletedBefore > account.deletedBefore
    ? updateAccount(confirmed, {deletedBefore})
    : confirmed;
}

/** Returns `metadata` after a first sign-in. */
export function joinAccount(
  metadata: SyncMetadata,
  {userId, subject, dataEpoch, deletedBefore}: SignIn,
  state: Pick<SyncAccount, 'generationId' | 'isJoining'>,
): SyncMetadata {
  const account: SyncAccount = {
    userId,
    subject,
    dataEpoch,
    deletedBefore,
    ...state,
    isSignedOut: false,
    deletionSource: null,
    lastSyncedAt: null,
    lastContact: null,
    lastCleanContact: null,
    goalConflict: null,
  };
  return {...metadata, account};
}
