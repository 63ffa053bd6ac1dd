import {addTotals, type ValuesByDate} from '../../model/goal/goalHistory';
import {CONVERTED_RECORD_TYPES} from '../../model/sync/legacySettings';
import type {SyncedRecord} from '../../model/sync/records';
import type {ServerContact} from '../../model/sync/syncAccount';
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

interface Page extends PullResult {
  contact: ServerContact;
}

async function fetchPage(run: SyncRun, since: number): Promise<Page> {
  const {userId, dataEpoch} = run.account;
  const response = await run.session.callAuthorized(userId, accessToken =>
    run.api.pull(accessToken, {since, dataEpoch}),
  );
  return {...response, contact: readContact(run, response)};
}

/** Downloads each page while `handlePage` runs on the previous one. */
async function forEachPage(
  run: SyncRun,
  since: number,
  handlePage: (page: Page) => Promise<void>,
): Promise<Page> {
  let page = await fetchPage(run, since);
  while (page.hasMore) {
    [page] = await Promise.all([fetchPage(run, page.cursor), handlePage(page)]);
  }
  await handlePage(page);
  return page;
}

function storePage(run: SyncRun, page: Page): Promise<void> {
  const lastContact = page.contact;
  // Set first, since a failed request can end the run during this write.
  page.records.forEach(({type}) => run.changedTypes.add(type));
  return runGuardedTask(run, (database, metadata) =>
    database.executeBatch([
      ...buildMerge(page.records, 'server', lastContact.deviceTime),
      buildAccountUpdate(metadata, {lastContact}),
    ]),
  );
}

/** Writes nothing for an empty page. Returns the contact of the last page. */
export async function pullRecords(run: SyncRun): Promise<ServerContact> {
  const {account, cursorStorage} = run;
  const {contact} = await forEachPage(
    run,
    await cursorStorage.loadCursor(account),
    async page => {
      if (page.records.length > 0) {
        await storePage(run, page);
        await cursorStorage.saveCursor(account, page.cursor);
      }
    },
  );
  return contact;
}

/** Replaces the settings of format 1 that a pull has stored. */
export async function convertPulledSettings(run: SyncRun): Promise<void> {
  const hasConverted = await runGuardedTask(run, database =>
    convertStoredSettings(database, run.readToday(), run.dependencies.clock),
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
