import {useNavigation} from '@react-navigation/native';
import React from 'react';
import {useTranslation} from 'react-i18next';
import {useLibrary} from '../../hooks/library/useLibrary';
import {useTitles} from '../../hooks/library/useTitles';
import EmptyState from '../common/EmptyState';
import ScrollScreen from '../common/ScrollScreen';
import MissingItemScreen from './MissingItemScreen';

interface EmptyRoutineScreenProps {
  routineId: string;
}

/** Replaces the run of a routine that was deleted, or all of whose dhikrs were. */
const EmptyRoutineScreen: React.FC<EmptyRoutineScreenProps> = ({routineId}) => {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {getRunTitle} = useTitles();
  const {customRoutines} = useLibrary();
  return customRoutines.some(({id}) => id === routineId) ? (
    <ScrollScreen title={getRunTitle({routineId, prayer: 'none'})}>
      <EmptyState
        icon="format-list-checks"
        title={t('library.routine.emptyTitle')}
        message={t('library.routine.emptyMessage')}
        action={{
          title: t('library.routine.edit'),
          onPress: () => navigation.navigate('RoutineForm', {routineId}),
        }}
      />
    </ScrollScreen>
  ) : (
    <MissingItemScreen kind="routine" />
  );
};

export default EmptyRoutineScreen;
