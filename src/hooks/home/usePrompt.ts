import {useServices} from '../../contexts/ServicesContext';
import {useFocusedStore} from '../common/useFocusedStore';
import {useReminders} from '../reminder/useReminders';
import {useSettings} from '../settings/useSettings';
import {useSyncPrompt} from '../sync/useSync';

export type Prompt = 'sync' | 'reminders' | 'goal';

/** Returns the most important prompt, since Home shows at most one. */
export function usePrompt(): Prompt | undefined {
  const {device, hasChosenGoal} = useSettings(state => state);
  const {isPermissionDenied} = useReminders();
  const hasCounted = useFocusedStore(
    useServices().progressStore,
    ({progress}) => progress.lastActiveAt !== null,
  );
  const syncPrompt = useSyncPrompt();
  if (syncPrompt) {
    return 'sync';
  }
  if (hasCounted && !device.isReminderOfferDismissed && !isPermissionDenied) {
    return 'reminders';
  }
  return hasChosenGoal || device.isGoalCardDismissed ? undefined : 'goal';
}
