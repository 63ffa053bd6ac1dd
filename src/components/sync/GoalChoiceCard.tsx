import React from 'react';
import {useTranslation} from 'react-i18next';
import {useFormMutation} from '../../hooks/common/mutations';
import {useSetDailyGoal} from '../../hooks/goal/useSetDailyGoal';
import {useSync} from '../../hooks/sync/useSync';
import Banner from '../common/Banner';
import Button from '../common/Button';
import StatusCard from './StatusCard';

/** Shown from a first sign-in with two chosen goals until the user picks one. */
const GoalChoiceCard: React.FC = () => {
  const {t} = useTranslation();
  const goalConflict = useSync(state => state.account?.goalConflict);
  const {mutate, isError} = useFormMutation(useSetDailyGoal());
  if (!goalConflict) {
    return null;
  }
  return (
    <StatusCard
      testID="goal-question"
      icon="flag-outline"
      title={t('sync.goalChoice.title')}
      message={t('sync.goalChoice.message')}>
      {isError && (
        <Banner tone="error" message={t('common.errors.saveFailed')} />
      )}
      {(['incoming', 'device'] as const).map(side => (
        <Button
          key={side}
          title={t(`sync.goalChoice.${side}`, {goal: goalConflict[side]})}
          variant="secondary"
          onPress={() => mutate(goalConflict[side])}
        />
      ))}
    </StatusCard>
  );
};

export default GoalChoiceCard;
