import React from 'react';
import {useTranslation} from 'react-i18next';
import {useSetDailyGoal} from '../../hooks/goal/useSetDailyGoal';
import {useSettings} from '../../hooks/settings/useSettings';
import {parseAmount} from '../../model/userInput';
import NumberSheet from '../common/NumberSheet';

interface GoalSheetProps {
  onClose: () => void;
}

const GoalSheet: React.FC<GoalSheetProps> = ({onClose}) => {
  const {t} = useTranslation();
  const dailyGoal = useSettings(state => state.dailyGoal);
  const setDailyGoal = useSetDailyGoal();
  return (
    <NumberSheet
      title={t('settings.dailyGoal')}
      label={t('settings.goalLabel')}
      hint={t('settings.goalHint')}
      presets={[100, 300, 500, 1000]}
      initialValue={dailyGoal}
      parseText={parseAmount}
      onSave={setDailyGoal}
      onClose={onClose}
    />
  );
};

export default GoalSheet;
