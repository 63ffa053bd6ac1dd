import type {PracticeReminder} from '../../model/sync/practiceReminder';
import {createTombstone} from '../../model/sync/records';
import type {CoreServices} from '../coreServices';
import {buildLocalWrite} from '../db/recordStatements';
import {updateDeviceSettings} from '../settings/settingsActions';
import {requestUndeterminedPermission} from './reminderActions';

const type = 'practiceReminder';

/** Turning it on asks for permission, and is stored after a denial too. */
export async function setPracticeReminderEnabled(
  services: CoreServices,
  {id, isEnabled}: {id: string; isEnabled: boolean},
): Promise<void> {
  if (isEnabled) {
    await requestUndeterminedPermission(services);
  }
  const {enabledReminderIds} = services.settingsStore.getState().device;
  const otherIds = enabledReminderIds.filter(otherId => otherId !== id);
  await updateDeviceSettings(services, {
    enabledReminderIds: isEnabled ? [...otherIds, id] : otherIds,
  });
}

/** Leaves the reminder's switch as it is. */
export function savePracticeReminder(
  {dependencies: {clock}, saveEdit}: CoreServices,
  {id, ...data}: PracticeReminder,
): Promise<void> {
  return saveEdit([type], () => [
    buildLocalWrite({type, id, updatedAt: clock.now(), deleted: false, data}),
  ]);
}

/** Sets the switch first, so that an interruption leaves no silent reminder. */
export async function addPracticeReminder(
  services: CoreServices,
  reminder: PracticeReminder,
): Promise<void> {
  await setPracticeReminderEnabled(services, {
    id: reminder.id,
    isEnabled: true,
  });
  await savePracticeReminder(services, reminder);
}

export async function deletePracticeReminder(
  services: CoreServices,
  id: string,
): Promise<void> {
  await services.saveEdit([type], () => [
    buildLocalWrite(
      createTombstone({type, id}, services.dependencies.clock.now()),
    ),
  ]);
  await setPracticeReminderEnabled(services, {id, isEnabled: false});
}
