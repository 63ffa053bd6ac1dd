import {hasPendingDeletion, type SyncMetadata} from './syncAccount';

export type SyncStatus =
  | 'off'
  | 'signedOut'
  | 'signInNeeded'
  | 'accountDeleted'
  | 'upgradeRequired'
  | 'throttled'
  | 'deletionPending'
  | 'offline'
  | 'offlineWithChanges'
  | 'quotaExceeded'
  | 'syncing'
  | 'retrying'
  | 'changesWaiting'
  | 'recordsFailed'
  | 'upToDate';

/** Why a request failed. `throttled` is a response with `Retry-After`. */
export type SyncFailure =
  | 'network'
  | 'server'
  | 'throttled'
  | 'upgradeRequired'
  | 'unknown';

/** After `quotaExceeded` the push was refused and the pull succeeded. */
export type SyncOutcome = 'success' | 'quotaExceeded' | SyncFailure;

/** What only the user can resolve. */
export type SyncPrompt =
  | 'signInNeeded'
  | 'accountDeleted'
  | 'upgradeRequired'
  | 'quotaExceeded'
  | 'goalConflict';

export interface SyncStatusInput extends SyncMetadata {
  /** True unless the device is known to lack valid tokens for `account`. */
  isSignedIn: boolean;
  isOnline: boolean;
  /** False during a periodic pull and during a retry. */
  isSyncing: boolean;
  /** True from "Sync now" until its attempt ends. */
  isSyncRequested: boolean;
  /** Of the latest attempt since launch; null before the first one ends. */
  outcome: SyncOutcome | null;
  hasPendingRecords: boolean;
  failedRecordCount: number;
}

function getProgressStatus(input: SyncStatusInput): SyncStatus {
  const {outcome, hasPendingRecords} = input;
  if (!input.isOnline) {
    return hasPendingRecords ? 'offlineWithChanges' : 'offline';
  }
  if (outcome === 'quotaExceeded') {
    return outcome;
  }
  if (input.isSyncing || input.isSyncRequested || outcome === null) {
    return 'syncing';
  }
  if (outcome !== 'success') {
    return 'retrying';
  }
  if (hasPendingRecords) {
    return 'changesWaiting';
  }
  return input.failedRecordCount > 0 ? 'recordsFailed' : 'upToDate';
}

export function getSyncStatus(
  input: SyncStatusInput,
  isSyncOn: boolean,
): SyncStatus {
  const {account, isOnline, isSignedIn, outcome} = input;
  if (!account) {
    return 'off';
  }
  if (account.deletionSource) {
    return account.isSignedOut ? 'off' : 'accountDeleted';
  }
  const isDeletionPending = hasPendingDeletion(input);
  const canSend = isSignedIn && isOnline && (isSyncOn || isDeletionPending);
  if (canSend && (outcome === 'upgradeRequired' || outcome === 'throttled')) {
    return outcome;
  }
  if (isDeletionPending) {
    return 'deletionPending';
  }
  if (account.isSignedOut) {
    return 'signedOut';
  }
  if (!isSyncOn) {
    return 'off';
  }
  return isSignedIn ? getProgressStatus(input) : 'signInNeeded';
}

export function getSyncPrompt(
  input: SyncStatusInput,
  isSyncOn: boolean,
): SyncPrompt | null {
  const {account, isSignedIn} = input;
  if (!account || account.isSignedOut) {
    return null;
  }
  const status = getSyncStatus(input, isSyncOn);
  switch (status) {
    case 'signInNeeded':
    case 'accountDeleted':
    case 'upgradeRequired':
    case 'quotaExceeded':
      return status;
    case 'deletionPending':
      return isSignedIn ? null : 'signInNeeded';
    default:
      return account.goalConflict && 'goalConflict';
  }
}
