import {z} from 'zod';
import type {SyncedRecord} from '../sync/records';
import {deviceSettingsSchema, type DeviceSettings} from '../settings/settings';

const {shape} = deviceSettingsSchema;

/** The device settings in a backup: those that need no permission or account. */
export const preferencesSchema = z.object({
  appearance: shape.appearance.unwrap(),
  arabicTextSize: shape.arabicTextSize.unwrap(),
  afterPrayerRoutineId: shape.afterPrayerRoutineId.unwrap(),
  hapticsOn: shape.hapticsOn.unwrap(),
  disabledReminderTimes: shape.disabledReminderTimes.unwrap().default([]),
});

export type Preferences = z.infer<typeof preferencesSchema>;

export interface Backup {
  /** Epoch milliseconds. */
  exportedAt: number;
  preferences: Preferences;
  /** Unique by type and id; includes tombstones. */
  records: SyncedRecord[];
}

/**
 * Returns the entries of `preferences` that an import applies. They have no
 * `updatedAt`, so they replace only the defaults in `deviceSettings`. A reminder
 * time that is off on either side stays off.
 */
export function selectPreferenceChanges(
  preferences: Preferences,
  deviceSettings: DeviceSettings,
): Partial<Preferences> {
  const defaults = deviceSettingsSchema.parse({});
  const changes = Object.fromEntries(
    preferencesSchema
      .omit({disabledReminderTimes: true})
      .keyof()
      .options.filter(name => deviceSettings[name] === defaults[name])
      .filter(name => preferences[name] !== defaults[name])
      .map(name => [name, preferences[name]]),
  );
  const deviceTimes = deviceSettings.disabledReminderTimes;
  const addedTimes = preferences.disabledReminderTimes.filter(
    time => !deviceTimes.includes(time),
  );
  return addedTimes.length > 0
    ? {...changes, disabledReminderTimes: [...deviceTimes, ...addedTimes]}
    : changes;
}
