import React from 'react';
import {useTranslation} from 'react-i18next';
import EmptyState from '../components/common/EmptyState';
import IconButton from '../components/common/IconButton';
import QueryResult from '../components/common/QueryResult';
import ScrollColumn from '../components/common/ScrollColumn';
import StackScreen from '../components/common/StackScreen';
import GoalActions from '../components/longTermGoal/GoalActions';
import GoalOverview from '../components/longTermGoal/GoalOverview';
import SubjectReminders from '../components/reminder/SubjectReminders';
import {useGoalDetail} from '../hooks/longTermGoal/useLongTermGoals';
import type {RootScreenProps} from '../navigation/routes';

const LongTermGoalScreen: React.FC<RootScreenProps<'LongTermGoal'>> = ({
  navigation,
  route,
}) => {
  const {t} = useTranslation();
  const query = useGoalDetail(route.params.goalId);
  const progress = query.data;
  return (
    <StackScreen
      title={t('longTermGoal.title')}
      headerAction={
        progress && (
          <IconButton
            icon="pencil-outline"
            label={t('longTermGoal.form.editTitle')}
            onPress={() =>
              navigation.navigate('LongTermGoalForm', {
                editedGoal: progress.goal,
              })
            }
          />
        )
      }
      footer={progress && <GoalActions progress={progress} />}>
      <ScrollColumn>
        <QueryResult query={query}>
          {detail =>
            detail ? (
              <GoalOverview detail={detail} />
            ) : (
              <EmptyState
                icon="flag-outline"
                title={t('longTermGoal.deleted.title')}
                message={t('longTermGoal.deleted.message')}
              />
            )
          }
        </QueryResult>
        {progress?.status === 'active' && (
          <SubjectReminders subject={{kind: 'goal', id: progress.goal.id}} />
        )}
      </ScrollColumn>
    </StackScreen>
  );
};

export default LongTermGoalScreen;
