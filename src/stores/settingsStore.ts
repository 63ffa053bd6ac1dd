import {createStore, type StoreApi} from 'zustand';
import {selectLanguage} from '../model/settings/language';
import {
  DEFAULT_DAILY_GOAL,
  DEFAULT_REMINDER_TIMES,
  type DeviceSettings,
  type SyncedSettings,
} from '../model/settings/settings';
import {buildTodayGoalWrite} from '../services/db/dayGoalStatements';
import {
  buildSettingWrite,
  loadSyncedSettings,
} from '../services/db/settingsRepository';
import {saveDeviceSettings} from '../services/settings/deviceSettingsStorage';
import {toLocalDate} from '../utils/dates';
import type {Reloadable, StoreContext} from './storeContext';

export interface SettingsState extends SyncedSettings, Reloadable {
  /** False until the user has chosen a goal on any device. */
  hasChosenGoal: boolean;
  device: DeviceSettings;
  saveSetting<Name extends keyof SyncedSettings>(
    name: Name,
    value: SyncedSettings[Name],
  ): Promise<void>;
  /** Applies `patch` at once, and reverts it when the write fails. */
  updateDeviceSettings(patch: Partial<DeviceSettings>): Promise<void>;
}

export function createSettingsStore(
  {dependencies, saveEdit}: StoreContext,
  deviceSettings: DeviceSettings,
): StoreApi<SettingsState> {
  const {clock, deviceLocale, keyValueStorage} = dependencies;
  const getDefaults = (): SyncedSettings => ({
    dailyGoal: DEFAULT_DAILY_GOAL,
    reminderTimes: DEFAULT_REMINDER_TIMES,
    language: selectLanguage(deviceLocale.getLanguageTags()),
  });

  return createStore<SettingsState>((set, get) => ({
    ...getDefaults(),
    hasChosenGoal: false,
    device: deviceSettings,

    load: async database => {
      const stored = await loadSyncedSettings(database);
      set({...getDefaults(), ...stored, hasChosenGoal: 'dailyGoal' in stored});
    },

    saveSetting: (name, value) => {
      const now = clock.now();
      return saveEdit([
        buildSettingWrite(name, value, now),
        buildTodayGoalWrite(toLocalDate(now, clock), now),
      ]);
    },

    updateDeviceSettings: async patch => {
      const previous = get().device;
      set({device: {...previous, ...patch}});
      try {
        await saveDeviceSettings(keyValueStorage, get().device);
      } catch (error) {
        set({device: previous});
        throw error;
      }
    },
  }));
}
