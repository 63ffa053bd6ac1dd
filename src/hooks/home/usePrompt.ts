import {useServices} from '../../contexts/ServicesContext';
import {useFocusedStore} from '../common/useFocusedStore';
import {useReminders} from '../reminder/useReminders';
import {useSettings} from '../settings/useSettings';
import {useSyncPrompt} from '../sync/useSync';

export type Prompt = 'reminders' | 'goal';

/** Home shows at most one prompt, so this returns none beside `SyncPromptCard`. */
export function usePrompt(): Prompt | undefined {
  const {device, hasChosenGoal} = useSettings(state => state);
  const {isPermissionDenied} = useReminders();
  const hasCounted = useFocusedStore(
    useServices().progressStore,
    ({progress}) => progress.lastActiveAt !== null,
  );
  const syncPrompt = useSyncPrompt();
  if (syncPrompt) {
    return undefined;
  }
  if (hasCounted && !device.isReminderOfferDismissed && !isPermissionDenied) {
    return 'reminders';
  }
  return hasChosenGoal || device.isGoalCardDismissed ? undefined : 'goal';
}
