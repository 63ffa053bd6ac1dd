import type {RecordType} from '../../model/sync/records';
import {
  updateAccount,
  type ServerContact,
  type SyncAccount,
  type SyncMetadata,
} from '../../model/sync/syncAccount';
import type {Database, SqlStatement} from '../../platform/database';
import type {ApiClient} from '../api/apiClient';
import type {CoreServices} from '../coreServices';
import {buildSyncMetadataWrite, loadSyncMetadata} from '../db/syncRepository';
import type {CursorStorage} from './cursorStorage';
import type {Session} from './session';

export interface SyncContext extends CoreServices {
  api: ApiClient;
  session: Session;
  cursorStorage: CursorStorage;
  pushState: {
    /** Outlasts a run, so that the retry of a timed-out push is smaller. */
    batchSize: number;
    isInFlight: boolean;
  };
  /** While false, only a pending deletion is sent. */
  isSyncOn(): boolean;
}

/** One exchange of records with one epoch of one account. */
export interface SyncRun extends SyncContext {
  /** As it was when the run started. */
  account: SyncAccount;
  /** The types that the run has changed, and that screens must reread. */
  changedTypes: Set<RecordType>;
}

export class RunCancelledError extends Error {}

/**
 * Runs a database task, unless a deletion, a sign-out or the switch has ended
 * `run` since it started. A response that was in flight is thus discarded.
 */
export function runGuardedTask<Result>(
  run: SyncRun,
  task: (database: Database, metadata: SyncMetadata) => Promise<Result>,
): Promise<Result> {
  return run.databaseQueue.runTask(async database => {
    const metadata = await loadSyncMetadata(database);
    const {account} = metadata;
    if (
      account?.generationId !== run.account.generationId ||
      account.isSignedOut ||
      !run.isSyncOn()
    ) {
      throw new RunCancelledError('The account changed during the sync run.');
    }
    return task(database, metadata);
  });
}

export function buildAccountUpdate(
  metadata: SyncMetadata,
  patch: Partial<SyncAccount>,
): SqlStatement {
  return buildSyncMetadataWrite(updateAccount(metadata, patch));
}

/** Pairs a response's `serverTime` with this device's time; call it on arrival. */
export function readContact(
  {dependencies: {clock}}: SyncRun,
  {serverTime}: {serverTime: number},
): ServerContact {
  return {serverTime, deviceTime: clock.now()};
}
