import {useNavigation} from '@react-navigation/native';
import {GOAL_ROUND_LENGTH} from '../../model/goal/longTermProgress';
import type {LongTermGoal} from '../../model/sync/longTermGoal';

/** A goal's counter is its dhikr's counter, with a temporary target. */
export function useOpenGoalCounter(): (goal: LongTermGoal) => void {
  const navigation = useNavigation();
  return ({id, dhikrId}) =>
    navigation.navigate(
      'Counter',
      {dhikrId, goalId: id, occasionTarget: GOAL_ROUND_LENGTH},
      {pop: true},
    );
}
