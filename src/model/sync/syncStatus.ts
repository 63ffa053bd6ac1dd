import type {SyncMetadata} from './syncAccount';

export type SyncStatus =
  | 'off'
  | 'signedOut'
  | 'signInNeeded'
  | 'deletionPending'
  | 'offline'
  | 'offlineWithChanges'
  | 'syncing'
  | 'retrying'
  | 'recordsFailed'
  | 'upToDate';

export interface SyncStatusInput extends SyncMetadata {
  /** True while the device holds tokens for `account`. */
  isSignedIn: boolean;
  isOnline: boolean;
  isSyncing: boolean;
  /** Of the latest attempt since launch; null before the first one ends. */
  outcome: 'success' | 'failure' | null;
  hasPendingRecords: boolean;
  failedRecordCount: number;
}

export function getSyncStatus(
  input: SyncStatusInput,
  isSyncOn: boolean,
): SyncStatus {
  const {account, outcome, hasPendingRecords} = input;
  if (!account) {
    return 'off';
  }
  if (account.userId in input.pendingDeletions) {
    return 'deletionPending';
  }
  if (account.isSignedOut) {
    return 'signedOut';
  }
  if (!isSyncOn) {
    return 'off';
  }
  if (!input.isSignedIn) {
    return 'signInNeeded';
  }
  if (!input.isOnline) {
    return hasPendingRecords ? 'offlineWithChanges' : 'offline';
  }
  if (outcome === 'failure' && !input.isSyncing) {
    return 'retrying';
  }
  if (input.isSyncing || outcome === null || hasPendingRecords) {
    return 'syncing';
  }
  return input.failedRecordCount > 0 ? 'recordsFailed' : 'upToDate';
}
