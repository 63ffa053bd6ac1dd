import {useStore} from 'zustand';
import {useServices} from '../../contexts/ServicesContext';
import type {DeviceSettings} from '../../model/settings/settings';
import {updateDeviceSettings} from '../../services/settings/settingsActions';
import type {SettingsState} from '../../stores/settingsStore';
import {useRunAction} from '../common/useRunAction';

export function useSettings<Slice>(
  selectSlice: (state: SettingsState) => Slice,
): Slice {
  return useStore(useServices().settingsStore, selectSlice);
}

/** Like `useState`, for one setting that is stored on this device. */
export function useDeviceSetting<Name extends keyof DeviceSettings>(
  name: Name,
): [DeviceSettings[Name], (value: DeviceSettings[Name]) => void] {
  const runAction = useRunAction();
  const services = useServices();
  return [
    useSettings(state => state.device[name]),
    value => runAction(updateDeviceSettings(services, {[name]: value})),
  ];
}
