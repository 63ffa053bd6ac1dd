import {
  useNavigation,
  usePreventRemove,
  type NavigationAction,
} from '@react-navigation/native';
import {useRef, useState} from 'react';

export interface LeaveGuard {
  /** True while a blocked navigation awaits the user's answer. */
  isConfirming: boolean;
  confirmLeave(): void;
  cancelLeave(): void;
  /** Disables the guard; call it before navigating after a save or deletion. */
  allowLeave(): void;
}

/** Blocks the screen's removal while `isDirty`. Pass the result to `FormScreen`. */
export function useLeaveGuard(isDirty: boolean): LeaveGuard {
  const navigation = useNavigation();
  const isLeaveAllowed = useRef(false);
  const [blockedAction, setBlockedAction] = useState<NavigationAction>();

  usePreventRemove(isDirty, ({data: {action}}) =>
    isLeaveAllowed.current
      ? navigation.dispatch(action)
      : setBlockedAction(action),
  );

  return {
    isConfirming: blockedAction !== undefined,
    confirmLeave: () => blockedAction && navigation.dispatch(blockedAction),
    cancelLeave: () => setBlockedAction(undefined),
    allowLeave: () => {
      isLeaveAllowed.current = true;
    },
  };
}
