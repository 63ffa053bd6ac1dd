import type {SyncedRecord} from '../src/model/sync/records';
import {TODAY} from './createDevice';
import {createSyncedDevice} from './historyRecords';
import {launchApp, type LaunchedApp} from './launchApp';

// These flows use the English interface.

export async function launchWithRecords(records: SyncedRecord[] = []) {
  return launchApp(await createSyncedDevice(records));
}

/** Starts on the tabs. */
export async function openCustomLibrary(app: LaunchedApp) {
  await app.pressTestId('tab-collection');
  await app.press('My dhikrs and routines');
}

export async function launchCustomLibrary(records?: SyncedRecord[]) {
  const app = await launchWithRecords(records);
  await openCustomLibrary(app);
  return app;
}

/** Starts on any screen. */
export async function openTodayInHistory(app: LaunchedApp) {
  await app.openLink('dhakir://');
  await app.pressTestId('tab-history');
  await app.pressTestId(`day-row-${TODAY}`);
}
