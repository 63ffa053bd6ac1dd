import React, {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {useTheme} from '../../contexts/ThemeContext';
import {useSettings} from '../../hooks/settings/useSettings';
import {formatNumber} from '../../i18n/formatNumber';
import GoalSheet from '../goal/GoalSheet';
import ListRow from '../common/ListRow';

const GoalRow: React.FC = () => {
  const {t} = useTranslation();
  const {locale} = useTheme();
  const dailyGoal = useSettings(state => state.dailyGoal);
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  return (
    <>
      <ListRow
        icon="flag-outline"
        title={t('settings.dailyGoal')}
        value={formatNumber(dailyGoal, locale)}
        onPress={() => setIsSheetOpen(true)}
      />
      {isSheetOpen && <GoalSheet onClose={() => setIsSheetOpen(false)} />}
    </>
  );
};

export default GoalRow;
