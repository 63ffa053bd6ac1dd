import {createStore, type StoreApi} from 'zustand';
import {selectLanguage} from '../model/settings/language';
import {selectRegion} from '../model/settings/locale';
import {
  DEFAULT_DAILY_GOAL,
  DEFAULT_REMINDER_TIMES,
  type DeviceSettings,
  type SyncedSettings,
} from '../model/settings/settings';
import {loadSyncedSettings} from '../services/db/settingsRepository';
import type {Reloadable, StoreContext} from './storeContext';

export interface SettingsState extends SyncedSettings, Reloadable {
  /** False until the user has chosen a goal on any device. */
  hasChosenGoal: boolean;
  /** Decides the digits of the Arabic interface. */
  region: string;
  device: DeviceSettings;
}

export function createSettingsStore(
  {dependencies: {deviceLocale}}: StoreContext,
  deviceSettings: DeviceSettings,
): StoreApi<SettingsState> {
  const getDefaults = (): SyncedSettings => ({
    dailyGoal: DEFAULT_DAILY_GOAL,
    reminderTimes: DEFAULT_REMINDER_TIMES,
    language: selectLanguage(deviceLocale.getLanguageTags()),
  });

  return createStore<SettingsState>(set => ({
    ...getDefaults(),
    hasChosenGoal: false,
    region: selectRegion(
      deviceLocale.getLanguageTags(),
      deviceLocale.getRegion(),
    ),
    device: deviceSettings,

    recordTypes: ['setting'],
    load: async database => {
      const stored = await loadSyncedSettings(database);
      set({...getDefaults(), ...stored, hasChosenGoal: 'dailyGoal' in stored});
    },
  }));
}
