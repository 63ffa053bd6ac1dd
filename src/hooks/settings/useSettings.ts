import {useStore} from 'zustand';
import {useServices} from '../../contexts/ServicesContext';
import type {Language} from '../../model/settings/language';
import type {DeviceSettings} from '../../model/settings/settings';
import {
  setLanguage,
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

export function useLanguageSetting(): [Language, (language: Language) => void] {
  const services = useServices();
  return [
    useSettings(state => state.language),
    useControlMutation((language: Language) => setLanguage(services, language)),
  ];
}
