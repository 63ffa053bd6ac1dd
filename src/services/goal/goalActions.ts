import type {CoreServices} from '../coreServices';
import {saveSetting} from '../settings/settingsActions';

export function setDailyGoal(
  services: CoreServices,
  goal: number,
): Promise<void> {
  return saveSetting(services, 'dailyGoal', goal);
}
