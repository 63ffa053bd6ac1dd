import {deviceSettingsSchema} from '../../model/settings/settings';
import {RECORD_TYPES} from '../../model/sync/records';
import type {AppServices} from '../appServices';
import {clearPosition} from '../schedule/positionActions';
import {updateDeviceSettings} from '../settings/settingsActions';
import {storeDeletion} from './accountChanges';
import {saveDeletionCopy} from './deletionCopy';
import {applyAccountChange} from './syncActions';

/** Removes what wiped records left on screens, in the widgets and on the Lock Screen. */
export async function clearDisplayedData({
  dependencies: {liveActivity, widgetStore, reportError},
  reloadRecords,
}: AppServices): Promise<void> {
  await Promise.all([
    liveActivity.end(null).catch(reportError),
    widgetStore
      .clearSnapshot()
      .then(() => widgetStore.reloadWidgets())
      .catch(reportError),
  ]);
  await reloadRecords(RECORD_TYPES);
}

/**
 * Resolves once the device is wiped; the server's copy follows. Rejects only if
 * a corrupt database or the records could not be deleted; the records then remain.
 */
export async function deleteAllData(services: AppServices): Promise<void> {
  const {deleteCorruptDatabases, notifier, reportError} = services.dependencies;
  await deleteCorruptDatabases();
  // These precede the wipe, so an interrupted deletion does not look complete.
  const {syncOn} = services.settingsStore.getState().device;
  const defaults = deviceSettingsSchema.parse({syncOn});
  await updateDeviceSettings(services, defaults).catch(reportError);
  // Not awaited, since the keychain can hang.
  clearPosition(services).catch(reportError);
  const metadata = await storeDeletion(services);
  await saveDeletionCopy(services, metadata).catch(reportError);
  await notifier.cancelAll().catch(reportError);
  await clearDisplayedData(services);
  await applyAccountChange(services);
}
