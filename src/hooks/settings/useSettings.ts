import {useStore} from 'zustand';
import {useStores} from '../../contexts/StoresContext';
import type {DeviceSettings} from '../../model/settings/settings';
import type {SettingsState} from '../../stores/settingsStore';
import {useRunAction} from '../common/useRunAction';

export function useSettings<Slice>(
  selectSlice: (state: SettingsState) => Slice,
): Slice {
  return useStore(useStores().settingsStore, selectSlice);
}

/** Like `useState`, for one setting that is stored on this device. */
export function useDeviceSetting<Name extends keyof DeviceSettings>(
  name: Name,
): [DeviceSettings[Name], (value: DeviceSettings[Name]) => void] {
  const runAction = useRunAction();
  const update = useSettings(state => state.updateDeviceSettings);
  return [
    useSettings(state => state.device[name]),
    value => runAction(update({[name]: value})),
  ];
}
