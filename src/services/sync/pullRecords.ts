import {toLocalDate} from '../../utils/dates';
import {buildTodayGoalWrite} from '../db/dayGoalStatements';
import {buildUnconfirmedRemoval} from '../db/deletionStatements';
import {hasUnconfirmedRecords} from '../db/syncRepository';
import {buildServerMerge} from '../db/syncStatements';
import {isEcho, runGuardedTask, type SyncRun} from './syncRun';

/** Both steps would decide wrongly on a part of the account's records. */
function finishPull(run: SyncRun): Promise<void> {
  return runGuardedTask(run, async database => {
    const now = run.clock.now();
    const hasUnconfirmed = await hasUnconfirmedRecords(database);
    await database.executeBatch([
      ...(hasUnconfirmed ? buildUnconfirmedRemoval() : []),
      buildTodayGoalWrite(toLocalDate(now, run.clock), now),
    ]);
    run.needsReload ||= hasUnconfirmed;
  });
}

export async function pullRecords(run: SyncRun): Promise<void> {
  const {account, api, session, cursorStorage} = run;
  let since = await cursorStorage.loadCursor(account);
  let hasMore = true;
  while (hasMore) {
    const page = await session.callAuthorized(account.userId, accessToken =>
      api.pull(accessToken, {since, dataEpoch: account.dataEpoch}),
    );
    const newRecords = page.records.filter(record => !isEcho(run, record));
    await runGuardedTask(run, database =>
      database.executeBatch(buildServerMerge(newRecords)),
    );
    run.needsReload ||= newRecords.length > 0;
    await cursorStorage.saveCursor(account, page.cursor);
    since = page.cursor;
    hasMore = page.hasMore;
  }
  await finishPull(run);
}
