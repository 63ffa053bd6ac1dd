import {addTotals, type ValuesByDate} from '../../model/goal/goalHistory';
import {CONVERTED_RECORD_TYPES} from '../../model/sync/legacySettings';
import type {SyncedRecord} from '../../model/sync/records';
import type {PullResult} from '../api/apiClient';
import {loadUnsentGoalHistory} from '../db/goalRepository';
import {buildMerge} from '../db/recordStatements';
import {convertStoredSettings, planHistoryJoin} from './historyJoin';
import {
  buildAccountUpdate,
  readContact,
  runGuardedTask,
  type SyncRun,
} from './syncRun';

function fetchPage(run: SyncRun, since: number): Promise<PullResult> {
  const {userId, dataEpoch} = run.account;
  return run.session.callAuthorized(userId, accessToken =>
    run.api.pull(accessToken, {since, dataEpoch}),
  );
}

/** Downloads each page while `handlePage` runs on the previous one. */
async function forEachPage(
  run: SyncRun,
  since: number,
  handlePage: (page: PullResult) => Promise<void>,
): Promise<PullResult> {
  let page = await fetchPage(run, since);
  while (page.hasMore) {
    [page] = await Promise.all([fetchPage(run, page.cursor), handlePage(page)]);
  }
  await handlePage(page);
  return page;
}

function storePage(run: SyncRun, page: PullResult): Promise<void> {
  const lastContact = readContact(run, page);
  // Set first, since a failed request can end the run during this write.
  page.records.forEach(({type}) => run.changedTypes.add(type));
  return runGuardedTask(run, (database, metadata) =>
    database.executeBatch([
      ...buildMerge(page.records, 'server', lastContact.deviceTime),
      buildAccountUpdate(metadata, {lastContact}),
    ]),
  );
}

export async function pullRecords(run: SyncRun): Promise<void> {
  const {account, cursorStorage, dependencies} = run;
  await forEachPage(
    run,
    await cursorStorage.loadCursor(account),
    async page => {
      await storePage(run, page);
      await cursorStorage.saveCursor(account, page.cursor);
    },
  );
  const hasConverted = await runGuardedTask(run, database =>
    convertStoredSettings(database, run.readToday(), dependencies.clock),
  );
  if (hasConverted) {
    CONVERTED_RECORD_TYPES.forEach(type => run.changedTypes.add(type));
    run.events.emit('editStored');
  }
}

/**
 * The first pull of a device that has its own history. The account's goals are
 * held back until its totals are known, and are then joined with the device's
 * in one transaction. After an interruption it starts again.
 */
export async function pullAndJoinRecords(run: SyncRun): Promise<void> {
  const {clock} = run.dependencies;
  const isHeldBack = ({type}: SyncedRecord): boolean =>
    CONVERTED_RECORD_TYPES.includes(type);
  const records: SyncedRecord[] = [];
  const totals: ValuesByDate = new Map();
  const {cursor} = await forEachPage(run, 0, page => {
    addTotals(totals, page.records);
    records.push(...page.records.filter(isHeldBack));
    const otherRecords = page.records.filter(record => !isHeldBack(record));
    return storePage(run, {...page, records: otherRecords});
  });

  CONVERTED_RECORD_TYPES.forEach(type => run.changedTypes.add(type));
  await runGuardedTask(run, async (database, metadata) => {
    const deviceHistory = await loadUnsentGoalHistory(database);
    const {statements, goalConflict} = planHistoryJoin(
      {deviceHistory, records, totals, today: run.readToday()},
      clock,
    );
    await database.executeBatch([
      ...buildMerge(records, 'server', clock.now()),
      ...statements,
      buildAccountUpdate(metadata, {isJoining: false, goalConflict}),
    ]);
  });
  await run.cursorStorage.saveCursor(run.account, cursor);
}
