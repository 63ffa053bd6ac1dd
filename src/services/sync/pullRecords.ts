import type {PullResponse} from '../api/apiClient';
import {buildTodayGoalWrite} from '../db/dayGoalStatements';
import {buildUnconfirmedRemoval} from '../db/deletionStatements';
import {hasUnconfirmedRecords} from '../db/syncRepository';
import {buildServerMerge} from '../db/syncStatements';
import {runGuardedTask, type SyncRun} from './syncRun';

/** Both steps would decide wrongly on a part of the account's records. */
function finishPull(run: SyncRun): Promise<void> {
  return runGuardedTask(run, async database => {
    const now = run.dependencies.clock.now();
    const hasUnconfirmed = await hasUnconfirmedRecords(database);
    await database.executeBatch([
      ...(hasUnconfirmed ? buildUnconfirmedRemoval() : []),
      buildTodayGoalWrite(run.readToday(), now),
    ]);
    run.needsReload ||= hasUnconfirmed;
  });
}

function fetchPage(run: SyncRun, since: number): Promise<PullResponse> {
  const {userId, dataEpoch} = run.account;
  return run.session.callAuthorized(userId, accessToken =>
    run.api.pull(accessToken, {since, dataEpoch}),
  );
}

async function storePage(run: SyncRun, page: PullResponse): Promise<void> {
  // Set first, since a failed request can end the run during this write.
  run.needsReload ||= page.records.length > 0;
  await runGuardedTask(run, database =>
    database.executeBatch(buildServerMerge(page.records)),
  );
  await run.cursorStorage.saveCursor(run.account, page.cursor);
}

/** Downloads each page while the previous one is stored. */
export async function pullRecords(run: SyncRun): Promise<void> {
  const since = await run.cursorStorage.loadCursor(run.account);
  let page = await fetchPage(run, since);
  while (page.hasMore) {
    [page] = await Promise.all([
      fetchPage(run, page.cursor),
      storePage(run, page),
    ]);
  }
  await storePage(run, page);
  await finishPull(run);
}
