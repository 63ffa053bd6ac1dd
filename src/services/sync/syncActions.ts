import type {AppServices} from '../appServices';
import {buildFailedRecordRequeue} from '../db/syncStatements';

/**
 * Also resends failed records. Resolves after one attempt, or at once when none
 * is possible; never rejects.
 */
export async function syncNow({
  databaseQueue,
  dependencies: {reportError},
  syncEngine,
  syncStore,
}: AppServices): Promise<void> {
  if (syncStore.getState().failedRecordCount > 0) {
    await databaseQueue
      .runTask(database => database.executeBatch(buildFailedRecordRequeue()))
      .catch(reportError);
  }
  syncStore.setState({isSyncRequested: true});
  await syncEngine?.scheduler.requestAttempt();
  syncStore.setState({isSyncRequested: false});
}

/** Shows the stored account, and starts a sync without awaiting it. */
export async function applyAccountChange({
  dependencies: {reportError},
  syncEngine,
}: AppServices): Promise<void> {
  await syncEngine?.loadStatus().catch(reportError);
  syncEngine?.scheduler.requestAttempt();
}
