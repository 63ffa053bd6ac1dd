import type {SyncAccount, SyncMetadata} from '../../model/sync/syncAccount';
import type {Database} from '../../platform/database';
import type {ApiClient} from '../api/apiClient';
import type {CoreServices} from '../coreServices';
import {loadSyncMetadata} from '../db/syncRepository';
import type {CursorStorage} from './cursorStorage';
import type {Session} from './session';

export interface SyncContext extends CoreServices {
  api: ApiClient;
  session: Session;
  cursorStorage: CursorStorage;
  /** While false, only a pending deletion is sent. */
  isSyncOn(): boolean;
}

/** One exchange of records with one epoch of one account. */
export interface SyncRun extends SyncContext {
  account: SyncAccount;
  /** Set when the run changes records that screens show. */
  needsReload: boolean;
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
