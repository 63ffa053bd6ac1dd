import {deviceSettingsSchema} from '../../model/settings/settings';
import {storeDeletion} from './accountChanges';
import type {CoreStores} from '../coreServices';

/** Removes what wiped records left on screens, in the widgets and on the Lock Screen. */
export async function clearDisplayedData({
  dependencies: {liveActivity, widgetStore, reportError},
  reloadData,
}: CoreStores): Promise<void> {
  await Promise.all([
    liveActivity.end(null).catch(reportError),
    widgetStore
      .clearSnapshot()
      .then(() => widgetStore.reloadWidgets())
      .catch(reportError),
  ]);
  await reloadData().catch(reportError);
}

/** Rejects only if the records could not be wiped; nothing has changed then. */
export async function deleteDeviceData(stores: CoreStores): Promise<void> {
  const {clock, generateId, notifier, reportError} = stores.dependencies;
  await storeDeletion(stores.databaseQueue, clock.now(), generateId());
  const {device, updateDeviceSettings} = stores.settingsStore.getState();
  const defaults = deviceSettingsSchema.parse({syncOn: device.syncOn});
  await updateDeviceSettings(defaults).catch(reportError);
  await notifier.cancelAll().catch(reportError);
  await clearDisplayedData(stores);
}
