import React from 'react';
import {useTranslation} from 'react-i18next';
import {setDailyGoal} from '../../services/goal/goalActions';
import {useServices} from '../../contexts/ServicesContext';
import {useSettings} from '../../hooks/settings/useSettings';
import {parseAmount} from '../../model/userInput';
import NumberSheet from '../common/NumberSheet';

interface GoalSheetProps {
  onClose: () => void;
}

const GoalSheet: React.FC<GoalSheetProps> = ({onClose}) => {
  const {t} = useTranslation();
  const dailyGoal = useSettings(state => state.dailyGoal);
  const services = useServices();
  return (
    <NumberSheet
      title={t('settings.dailyGoal')}
      label={t('settings.goalLabel')}
      hint={t('settings.goalHint')}
      presets={[100, 300, 500, 1000]}
      initialValue={dailyGoal}
      parseText={parseAmount}
      onSave={goal => setDailyGoal(services, goal)}
      onClose={onClose}
    />
  );
};

export default GoalSheet;
