import {inspect} from 'node:util';
import type {SyncedRecord} from '../../src/model/sync/records';
import {EDIT_PUSH_DELAY_MS} from '../../src/services/sync/syncScheduler';
import {createSyncedDevice} from '../historyRecords';
import type {LaunchedApp} from '../launchApp';
import {loadAllRecords} from '../loadAllRecords';
import {OTHER_SUBJECT} from '../sync/support/accountFlows';
import {
  createSyncFixture,
  startClient,
  SUBJECT,
  type SyncClient,
} from '../sync/support/syncClient';
import {launchKillableApp} from './killableApp';

export type SyncFixture = ReturnType<typeof createSyncFixture>;

/** A test launches the app twice for each write of its flow. */
export const FLOW_TIMEOUT_MS = 300_000;

const INSPECT_OPTIONS = {sorted: true, depth: null, breakLength: Infinity};

export interface Flow {
  records?: SyncedRecord[];
  /** Runs before the launch. After a sign-in, the flow's sync is interrupted too. */
  prepare?: (client: SyncClient, fixture: SyncFixture) => Promise<unknown>;
  /** Starts on Home. */
  run: (app: LaunchedApp, fixture: SyncFixture) => Promise<unknown>;
  /**
   * What the user does after the relaunch, from Home. By default they repeat
   * `run` if no record changed.
   */
  resume?: (app: LaunchedApp, fixture: SyncFixture) => Promise<unknown>;
}

/** Omits what differs between two runs: generated ids and the times of writes. */
function describeRecords(records: SyncedRecord[]) {
  const countsByKey: Record<string, number> = {};
  for (const record of records) {
    if (!record.deleted && record.type === 'tally') {
      const key = `${record.data.date} ${record.data.dhikrId}`;
      countsByKey[key] = (countsByKey[key] ?? 0) + record.data.count;
    } else if (!record.deleted) {
      const key = `${record.type} ${record.id} ${inspect(
        record.data,
        INSPECT_OPTIONS,
      )}`
        .replace(/[\da-f]{8}-[\da-f-]{27}/g, 'id')
        .replace(/\d{12,}/g, 'number');
      countsByKey[key] = (countsByKey[key] ?? 0) + 1;
    }
  }
  return countsByKey;
}

async function readRecords({database}: LaunchedApp['device']) {
  return describeRecords(await loadAllRecords(database));
}

/** Returns what a run left on the device and on the server. */
export async function readOutcome(app: LaunchedApp, {server}: SyncFixture) {
  const {device} = app;
  await app.openLink('dhakir://');
  await app.advanceTime(EDIT_PUSH_DELAY_MS);
  const accounts = [SUBJECT, OTHER_SUBJECT].flatMap(
    subject => server.findAccount(subject) ?? [],
  );
  const keychainItems = device.secureStorage.items;
  return {
    records: await readRecords(device),
    accountRecords: accounts.map(account =>
      describeRecords(account.listRecords()),
    ),
    homeTotal: app.getByTestId('home-total').children.join(''),
    widget: device.widgetStore.snapshot?.entries[0],
    noticeTimes: device.notifier.notices.map(({fireAt}) => fireAt).sort(),
    hasPosition: keychainItems.has('position'),
    // The tokens of a deleted account are void.
    hasValidTokens: keychainItems.has('syncTokens') && accounts.length > 0,
    reportedErrors: device.reportedErrors,
  };
}

async function launchForFlow({records = [], prepare}: Flow) {
  const fixture = createSyncFixture();
  const {clock, server} = fixture;
  const {httpClient} = server;
  const device = await createSyncedDevice(records, {clock, httpClient});
  const client = await startClient(server, device);
  await prepare?.(client, fixture);
  client.stop();
  fixture.skipTime();
  return {fixture, ...(await launchKillableApp(device))};
}

async function runWithKill(flow: Flow, writeLimit: number) {
  const {fixture, app, appProcess} = await launchForFlow(flow);
  const initialRecords = JSON.stringify(await readRecords(app.device));
  appProcess.killAfterWrite(writeLimit);
  await flow.run(app, fixture).catch(error => {
    // The steps after the kill can wait for a screen that never opens.
    if (!appProcess.isKilled()) {
      throw error;
    }
  });
  await app.advanceTime(EDIT_PUSH_DELAY_MS);
  const {writeCount} = appProcess;

  const relaunchedApp = await app.relaunch();
  if (appProcess.isKilled()) {
    const isUnchanged =
      JSON.stringify(await readRecords(app.device)) === initialRecords;
    const resume = flow.resume ?? (isUnchanged ? flow.run : undefined);
    await resume?.(relaunchedApp, fixture);
  }
  const outcome = await readOutcome(relaunchedApp, fixture);
  relaunchedApp.unmount();
  return {outcome, writeCount};
}

/** A kill after any write or request of `flow` must not change its outcome. */
export async function expectSameOutcomeAfterKills(flow: Flow) {
  const {outcome: expected, writeCount} = await runWithKill(flow, Infinity);
  expect(writeCount).toBeGreaterThan(0);
  for (let writeLimit = 1; writeLimit <= writeCount; writeLimit++) {
    const {outcome} = await runWithKill(flow, writeLimit);
    expect({writeLimit, ...outcome}).toEqual({writeLimit, ...expected});
  }
}
