import {z} from 'zod';
import type {JoinSide} from '../goal/goalJoin';
import {listEnabledTimes} from '../reminder/reminderTimes';
import {deviceSettingsSchema, type DeviceSettings} from '../settings/settings';
import type {SyncedRecord} from '../sync/records';

const {shape} = deviceSettingsSchema;

/** The device settings in a backup: those that need no permission or account. */
export const preferencesSchema = z.object({
  appearance: shape.appearance.unwrap(),
  arabicTextSize: shape.arabicTextSize.unwrap(),
  hiddenTextParts: shape.hiddenTextParts.unwrap(),
  enabledSteps: shape.enabledSteps.unwrap(),
  todayLayout: shape.todayLayout.unwrap(),
  afterPrayerRoutineId: shape.afterPrayerRoutineId.unwrap(),
  hapticsOn: shape.hapticsOn.unwrap(),
  soundOn: shape.soundOn.unwrap(),
  disabledReminderTimes: shape.disabledReminderTimes.unwrap(),
});

export type Preferences = z.infer<typeof preferencesSchema>;

export const PREFERENCE_NAMES = preferencesSchema.keyof().options;

/** The parts of a file that an import skips, as the file names them. */
export interface Omissions {
  /** Preferences that are missing, invalid or unknown, and unknown settings. */
  settingNames: string[];
  tableNames: string[];
}

export interface Backup {
  /** Epoch milliseconds; null when the file has no valid time. */
  exportedAt: number | null;
  preferences: Partial<Preferences>;
  /** Unique by type and id; includes tombstones. Each iteration decodes them. */
  records: Iterable<SyncedRecord>;
  omissions: Omissions;
}

export interface ImportChoices {
  /** Whether the entries that were deleted after the export return. */
  shouldRestoreEntries?: boolean;
  /** Whose goal applies from today, when both sides chose one. */
  pickedSide?: JoinSide;
}

/**
 * Returns the entries of `preferences` that an import applies, apart from
 * `disabledReminderTimes`. They have no `updatedAt`, so they replace only the
 * defaults in `deviceSettings`.
 */
export function selectPreferenceChanges(
  preferences: Partial<Preferences>,
  deviceSettings: DeviceSettings,
): Partial<Preferences> {
  const defaults = deviceSettingsSchema.parse({});
  const isDefault = (
    settings: Partial<Preferences>,
    name: keyof Preferences,
  ): boolean =>
    JSON.stringify(settings[name]) === JSON.stringify(defaults[name]);
  return Object.fromEntries(
    PREFERENCE_NAMES.filter(
      name =>
        name !== 'disabledReminderTimes' &&
        name in preferences &&
        isDefault(deviceSettings, name) &&
        !isDefault(preferences, name),
    ).map(name => [name, preferences[name]]),
  );
}

/** Returns the backup's disabled times, except those that this device notifies at. */
export function listTimesToDisable(
  {disabledReminderTimes = []}: Partial<Preferences>,
  {device, reminderTimes}: {device: DeviceSettings; reminderTimes: string[]},
): string[] {
  return listEnabledTimes(disabledReminderTimes, [
    ...device.disabledReminderTimes,
    ...(device.remindersOn ? reminderTimes : []),
  ]);
}
