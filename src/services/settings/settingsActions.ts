import type {
  DeviceSettings,
  SyncedSettings,
} from '../../model/settings/settings';
import type {CoreServices} from '../coreServices';
import {buildSettingWrite} from '../db/settingsRepository';
import {saveDeviceSettings} from './deviceSettingsStorage';

export function saveSetting<Name extends keyof SyncedSettings>(
  {dependencies: {clock}, saveEdit}: CoreServices,
  name: Name,
  value: SyncedSettings[Name],
): Promise<void> {
  return saveEdit(['setting'], () => [
    buildSettingWrite(name, value, clock.now()),
  ]);
}

/** Applies `patch` at once, and reverts it when the write fails. */
export async function updateDeviceSettings(
  {dependencies, events, settingsStore}: CoreServices,
  patch: Partial<DeviceSettings>,
): Promise<void> {
  const showSettings = (device: DeviceSettings): void => {
    settingsStore.setState({device});
    events.emit('deviceSettingsChanged');
  };
  const previous = settingsStore.getState().device;
  const updated = {...previous, ...patch};
  showSettings(updated);
  try {
    await saveDeviceSettings(dependencies.keyValueStorage, updated);
  } catch (error) {
    showSettings(previous);
    throw error;
  }
}
