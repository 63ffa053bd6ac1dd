import type {SyncedRecord} from '../src/model/sync/records';
import type {DeviceOptions} from './createDevice';
import {createSyncedDevice} from './historyRecords';
import {launchApp, type LaunchedApp} from './launchApp';

// These flows use the English interface.

export async function launchHistory(
  records: SyncedRecord[] = [],
  options?: DeviceOptions,
) {
  const app = await launchApp(await createSyncedDevice(records, options));
  await app.pressTestId('tab-history');
  return app;
}

/** Starts on the open entry sheet. */
export async function saveCount(app: LaunchedApp, countText: string) {
  await app.typeText('How many', countText);
  await app.press('Add');
}
