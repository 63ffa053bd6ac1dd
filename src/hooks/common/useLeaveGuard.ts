import {
  useNavigation,
  usePreventRemove,
  type NavigationAction,
} from '@react-navigation/native';
import {useRef, useState} from 'react';

export interface LeaveGuard {
  /** True while a blocked navigation awaits the user's answer. */
  isConfirming: boolean;
  /** How many navigations have been blocked. */
  blockedCount: number;
  confirmLeave(): void;
  cancelLeave(): void;
  /**
   * Runs `navigate` without the guard, after a save or a deletion. Does nothing
   * if the user has left meanwhile, since it would close another screen.
   */
  closeForm(navigate: () => void): void;
}

/** Blocks the screen's removal while `isDirty`. Pass the result to `FormScreen`. */
export function useLeaveGuard(isDirty: boolean): LeaveGuard {
  const navigation = useNavigation();
  const isLeaveAllowed = useRef(false);
  const [blockedAction, setBlockedAction] = useState<NavigationAction>();
  const [blockedCount, setBlockedCount] = useState(0);

  usePreventRemove(isDirty, ({data: {action}}) => {
    if (isLeaveAllowed.current) {
      navigation.dispatch(action);
    } else {
      setBlockedAction(action);
      setBlockedCount(count => count + 1);
    }
  });

  return {
    isConfirming: blockedAction !== undefined,
    blockedCount,
    confirmLeave: () => blockedAction && navigation.dispatch(blockedAction),
    cancelLeave: () => setBlockedAction(undefined),
    closeForm: navigate => {
      if (navigation.isFocused()) {
        isLeaveAllowed.current = true;
        navigate();
      }
    },
  };
}
