import {useNavigation} from '@react-navigation/native';
import {useCallback} from 'react';

/** Returns to the goal's screen when it is in the stack, and otherwise pushes it. */
export function useOpenGoal(goalId: string): () => void {
  const navigation = useNavigation();
  return useCallback(
    () => navigation.navigate('LongTermGoal', {goalId}, {pop: true}),
    [navigation, goalId],
  );
}
