import React, {useState} from 'react';
import {useTranslation} from 'react-i18next';
import EmptyState from '../components/common/EmptyState';
import QueryResult from '../components/common/QueryResult';
import ScrollScreen from '../components/common/ScrollScreen';
import GoalForm from '../components/longTermGoal/GoalForm';
import {useLongTermGoals} from '../hooks/longTermGoal/useLongTermGoals';
import {isGoalCompleted} from '../model/goal/longTermProgress';
import {MAX_ACTIVE_GOAL_COUNT} from '../model/limits';
import type {RootScreenProps} from '../navigation/routes';

const LongTermGoalFormScreen: React.FC<RootScreenProps<'LongTermGoalForm'>> = ({
  route: {params: {editedGoal, dhikrId} = {}},
}) => {
  const {t} = useTranslation();
  const goals = useLongTermGoals();
  // Evaluated once, so that a save or a pull does not replace the open form.
  const [isAtLimit, setIsAtLimit] = useState(editedGoal && false);
  if (isAtLimit === undefined && goals.data && goals.isFetchedAfterMount) {
    const unfinished = goals.data.filter(goal => !isGoalCompleted(goal));
    setIsAtLimit(unfinished.length >= MAX_ACTIVE_GOAL_COUNT);
  }

  return isAtLimit === false ? (
    <GoalForm
      editedGoal={editedGoal}
      initialDhikrId={editedGoal?.dhikrId ?? dhikrId}
    />
  ) : (
    <ScrollScreen title={t('longTermGoal.form.newTitle')}>
      {isAtLimit ? (
        <EmptyState
          icon="flag-outline"
          title={t('longTermGoal.limit.title')}
          message={t('longTermGoal.limit.message', {
            value: MAX_ACTIVE_GOAL_COUNT,
          })}
        />
      ) : (
        <QueryResult query={goals} />
      )}
    </ScrollScreen>
  );
};

export default LongTermGoalFormScreen;
