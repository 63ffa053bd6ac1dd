import {useFocusEffect} from '@react-navigation/native';
import {useCallback, useEffect, useRef} from 'react';
import {useServices} from '../../contexts/ServicesContext';
import {
  isGoalCompleted,
  type LongTermProgress,
} from '../../model/goal/longTermProgress';
import {subscribeToEvent} from '../../services/appEvents';

/** Calls `onCompletion` when counting on the focused screen completes the goal. */
export function useGoalCompletion(
  progress: LongTermProgress | null | undefined,
  onCompletion: () => void,
): void {
  const {events} = useServices();
  const isCompleted = progress && isGoalCompleted(progress);
  const wasCompleted = useRef(isCompleted);
  const hasCounted = useRef(false);

  useFocusEffect(
    useCallback(() => {
      hasCounted.current = false;
      return subscribeToEvent(events, 'countingChanged', () => {
        hasCounted.current = true;
      });
    }, [events]),
  );
  useEffect(() => {
    if (isCompleted && wasCompleted.current === false && hasCounted.current) {
      onCompletion();
    }
    wasCompleted.current = isCompleted;
  }, [isCompleted, onCompletion]);
}
