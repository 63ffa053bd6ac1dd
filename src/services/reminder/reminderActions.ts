import {
  DEFAULT_REMINDER_TIME,
  type ReminderTimeEdit,
} from '../../model/reminder/reminderTimes';
import type {DeviceSettings} from '../../model/settings/settings';
import type {CoreServices} from '../coreServices';
import {buildReminderTimeWrite} from '../db/settingsRepository';
import {updateDeviceSettings} from '../settings/settingsActions';

export type ReminderSwitches = Partial<
  Pick<DeviceSettings, 'remindersOn' | 'inactivityOn'>
>;

/** Calls made while the system's dialog is open wait for the same answer. */
export async function requestUndeterminedPermission({
  dependencies: {notifier},
  reminderStore,
}: CoreServices): Promise<void> {
  const {permission, permissionRequest} = reminderStore.getState();
  if (permission !== 'undetermined') {
    return;
  }
  const request = permissionRequest ?? notifier.requestPermission();
  reminderStore.setState({permissionRequest: request});
  try {
    reminderStore.setState({permission: await request});
  } finally {
    reminderStore.setState({permissionRequest: undefined});
  }
}

/** Also asks for permission when a switch turns on, and ends Home's offer. */
export async function setReminderSwitches(
  services: CoreServices,
  switches: ReminderSwitches,
): Promise<void> {
  if (switches.remindersOn || switches.inactivityOn) {
    await requestUndeterminedPermission(services);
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

/** `edit` must have passed `findTimeEditError`. Only a new time is enabled. */
export async function saveReminderTime(
  services: CoreServices,
  edit: ReminderTimeEdit,
): Promise<void> {
  const {originalTime, time} = edit;
  const {disabledReminderTimes} = services.settingsStore.getState().device;
  const isEnabled =
    originalTime === null || !disabledReminderTimes.includes(originalTime);
  await setReminderTimeEnabled(services, {time, isEnabled});
  const now = services.dependencies.clock.now();
  await services.saveEdit(['reminderTime'], () => [
    ...(originalTime ? [buildReminderTimeWrite(originalTime, false, now)] : []),
    buildReminderTimeWrite(time, true, now),
  ]);
}

export function removeReminderTime(
  {dependencies: {clock}, saveEdit}: CoreServices,
  time: string,
): Promise<void> {
  return saveEdit(['reminderTime'], () => [
    buildReminderTimeWrite(time, false, clock.now()),
  ]);
}

/** A wipe lists the default time again; it must stay silent if it was removed. */
export async function disableUnlistedDefaultTime(
  services: CoreServices,
): Promise<void> {
  const time = DEFAULT_REMINDER_TIME;
  if (!services.settingsStore.getState().reminderTimes.includes(time)) {
    await setReminderTimeEnabled(services, {time, isEnabled: false});
  }
}
