import type React from 'react';
import {useDeferredValue, useEffect, useState} from 'react';
import {useGoalCompletion} from '../../hooks/longTermGoal/useGoalCompletion';
import {
  useGoalProgress,
  useRefetchOnCounting,
} from '../../hooks/longTermGoal/useLongTermGoals';
import {useOpenGoal} from '../../hooks/longTermGoal/useOpenGoal';

interface GoalProgressObserverProps {
  goalId: string;
  /** Defers the navigation, so that further taps still reach the tap area. */
  isEyesClosed: boolean;
  onCompletion: () => void;
}

/**
 * Refetches the goal's progress after each tap, and opens the goal when a tap
 * completes it. As a component, it keeps those renders out of the counter.
 */
const GoalProgressObserver: React.FC<GoalProgressObserverProps> = ({
  goalId,
  isEyesClosed,
  onCompletion,
}) => {
  const progress = useRefetchOnCounting(useGoalProgress(goalId)).data;
  const openGoal = useOpenGoal(goalId);
  const [isOpeningPending, setIsOpeningPending] = useState(false);
  // Eyes-closed mode prevents the screen's removal until its effects have run.
  const isRemovalPrevented = useDeferredValue(isEyesClosed);

  useGoalCompletion(progress, () => {
    onCompletion();
    setIsOpeningPending(true);
  });
  useEffect(() => {
    if (isOpeningPending && !isRemovalPrevented) {
      setIsOpeningPending(false);
      openGoal();
    }
  }, [isOpeningPending, isRemovalPrevented, openGoal]);
  return null;
};

export default GoalProgressObserver;
