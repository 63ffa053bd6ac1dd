import {
  deviceSettingsSchema,
  type DeviceSettings,
} from '../../model/settings/settings';
import type {KeyValueStorage} from '../../platform/keyValueStorage';

const STORAGE_KEY = 'deviceSettings';

export async function loadDeviceSettings(
  storage: KeyValueStorage,
): Promise<DeviceSettings> {
  const json = await storage.getItem(STORAGE_KEY);
  return deviceSettingsSchema.parse(JSON.parse(json ?? '{}'));
}

export function saveDeviceSettings(
  storage: KeyValueStorage,
  settings: DeviceSettings,
): Promise<void> {
  return storage.setItem(STORAGE_KEY, JSON.stringify(settings));
}
