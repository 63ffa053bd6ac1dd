import {createStore, type StoreApi} from 'zustand';
import {DEFAULT_DAILY_GOAL} from '../model/goal/goalHistory';
import {selectLanguage} from '../model/settings/language';
import {selectRegion} from '../model/settings/locale';
import {
  type DeviceSettings,
  type SyncedSettings,
} from '../model/settings/settings';
import {loadCurrentGoal} from '../services/db/goalRepository';
import {
  loadReminderTimes,
  loadSyncedSettings,
} from '../services/db/settingsRepository';
import type {Reloadable, StoreContext} from './storeContext';

export interface SettingsState extends SyncedSettings, Reloadable {
  /** Today's goal. */
  dailyGoal: number;
  /** HH:mm, ascending. */
  reminderTimes: string[];
  /** False until the user has chosen a goal on any device. */
  hasChosenGoal: boolean;
  /** Decides the digits of the Arabic interface. */
  region: string;
  device: DeviceSettings;
}

export function createSettingsStore(
  {dependencies: {deviceLocale}, readToday}: StoreContext,
  deviceSettings: DeviceSettings,
): StoreApi<SettingsState> {
  const getDefaults = (): SyncedSettings => ({
    language: selectLanguage(deviceLocale.getLanguageTags()),
    dayStartHour: 0,
    hijriAdjustment: 0,
  });

  return createStore<SettingsState>(set => ({
    ...getDefaults(),
    dailyGoal: DEFAULT_DAILY_GOAL,
    reminderTimes: [],
    hasChosenGoal: false,
    region: selectRegion(
      deviceLocale.getLanguageTags(),
      deviceLocale.getRegion(),
    ),
    device: deviceSettings,

    recordTypes: ['setting', 'dayGoal', 'reminderTime'],
    load: async database => {
      // `readToday` depends on `dayStartHour`, so these are set first.
      set({...getDefaults(), ...(await loadSyncedSettings(database))});
      set({
        ...(await loadCurrentGoal(database, readToday())),
        reminderTimes: await loadReminderTimes(database),
      });
    },
  }));
}
