import {
  applyTimeEdit,
  type ReminderTimeEdit,
} from '../../model/reminder/reminderTimes';
import type {DeviceSettings} from '../../model/settings/settings';
import type {CoreServices} from '../coreServices';
import {saveSetting, updateDeviceSettings} from '../settings/settingsActions';

export type ReminderSwitches = Partial<
  Pick<DeviceSettings, 'remindersOn' | 'inactivityOn'>
>;

/** Also asks for permission when a switch turns on, and ends Home's offer. */
export async function setReminderSwitches(
  services: CoreServices,
  switches: ReminderSwitches,
): Promise<void> {
  const {dependencies, reminderStore} = services;
  const isTurningOn = switches.remindersOn || switches.inactivityOn;
  if (isTurningOn && reminderStore.getState().permission === 'undetermined') {
    const permission = await dependencies.notifier.requestPermission();
    reminderStore.setState({permission});
  }
  // Stored after a denial too, so that it applies once the system allows it.
  await updateDeviceSettings(services, {
    ...switches,
    isReminderOfferDismissed: true,
  });
}

export function setReminderTimeEnabled(
  services: CoreServices,
  {time, isEnabled}: {time: string; isEnabled: boolean},
): Promise<void> {
  const {device, reminderTimes} = services.settingsStore.getState();
  const otherTimes = device.disabledReminderTimes.filter(
    other => other !== time && reminderTimes.includes(other),
  );
  return updateDeviceSettings(services, {
    disabledReminderTimes: isEnabled ? otherTimes : [...otherTimes, time],
  });
}

/** `edit` must have passed `findTimeEditError`. The saved time is enabled. */
export async function saveReminderTime(
  services: CoreServices,
  edit: ReminderTimeEdit,
): Promise<void> {
  await setReminderTimeEnabled(services, {time: edit.time, isEnabled: true});
  const {reminderTimes} = services.settingsStore.getState();
  await saveSetting(
    services,
    'reminderTimes',
    applyTimeEdit(reminderTimes, edit),
  );
}

export function removeReminderTime(
  services: CoreServices,
  time: string,
): Promise<void> {
  const {reminderTimes} = services.settingsStore.getState();
  return saveSetting(
    services,
    'reminderTimes',
    reminderTimes.filter(other => other !== time),
  );
}
