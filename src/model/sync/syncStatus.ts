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

export interface SyncFacts extends SyncMetadata {
  /** True while the device holds tokens for `account`. */
  isSignedIn: boolean;
  isOnline: boolean;
  isSyncing: boolean;
  /** Of the latest attempt since launch; null before the first one ends. */
  outcome: 'success' | 'failure' | null;
  hasPendingRecords: boolean;
  failedRecordCount: number;
}

export function getSyncStatus(facts: SyncFacts, isSyncOn: boolean): SyncStatus {
  const {account, outcome, hasPendingRecords} = facts;
  if (!account) {
    return 'off';
  }
  if (account.userId in facts.pendingDeletions) {
    return 'deletionPending';
  }
  if (account.isSignedOut) {
    return 'signedOut';
  }
  if (!isSyncOn) {
    return 'off';
  }
  if (!facts.isSignedIn) {
    return 'signInNeeded';
  }
  if (!facts.isOnline) {
    return hasPendingRecords ? 'offlineWithChanges' : 'offline';
  }
  if (outcome === 'failure' && !facts.isSyncing) {
    return 'retrying';
  }
  if (facts.isSyncing || outcome === null || hasPendingRecords) {
    return 'syncing';
  }
  return facts.failedRecordCount > 0 ? 'recordsFailed' : 'upToDate';
}
