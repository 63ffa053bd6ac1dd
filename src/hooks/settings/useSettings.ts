import {useStore} from 'zustand';
import {useServices} from '../../contexts/ServicesContext';
import type {
  DeviceSettings,
  SyncedSettings,
} from '../../model/settings/settings';
import {
  saveSetting,
  updateDeviceSettings,
} from '../../services/settings/settingsActions';
import type {SettingsState} from '../../stores/settingsStore';
import {useControlMutation} from '../common/mutations';

export function useSettings<Slice>(
  selectSlice: (state: SettingsState) => Slice,
): Slice {
  return useStore(useServices().settingsStore, selectSlice);
}

/** Like `useState`, for one setting that is stored on this device. */
export function useDeviceSetting<Name extends keyof DeviceSettings>(
  name: Name,
): [DeviceSettings[Name], (value: DeviceSettings[Name]) => void] {
  const services = useServices();
  return [
    useSettings(state => state.device[name]),
    useControlMutation((value: DeviceSettings[Name]) =>
      updateDeviceSettings(services, {[name]: value}),
    ),
  ];
}

/** Like `useState`, for one setting that follows the user to other devices. */
export function useSyncedSetting<Name extends keyof SyncedSettings>(
  name: Name,
): [SyncedSettings[Name], (value: SyncedSettings[Name]) => void] {
  const services = useServices();
  return [
    useSettings(state => state[name]),
    useControlMutation((value: SyncedSettings[Name]) =>
      saveSetting(services, name, value),
    ),
  ];
}
