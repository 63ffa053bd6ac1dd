import {useNavigation} from '@react-navigation/native';
import React from 'react';
import {useTranslation} from 'react-i18next';
import ListRow from '../common/ListRow';

interface NewGoalRowProps {
  dhikrId?: string;
  /** Closes the sheet that contains the row. */
  onNavigate?: () => void;
}

const NewGoalRow: React.FC<NewGoalRowProps> = ({dhikrId, onNavigate}) => {
  const {t} = useTranslation();
  const navigation = useNavigation();
  return (
    <ListRow
      icon="flag-plus-outline"
      title={t('longTermGoal.create')}
      onPress={() => {
        onNavigate?.();
        navigation.navigate('LongTermGoalForm', {dhikrId});
      }}
    />
  );
};

export default NewGoalRow;
