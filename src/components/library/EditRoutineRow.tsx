import {useNavigation} from '@react-navigation/native';
import React from 'react';
import {useTranslation} from 'react-i18next';
import {useCopyRoutine} from '../../hooks/library/useCopyRoutine';
import {useSequence} from '../../hooks/routine/useSequence';
import ListRow from '../common/ListRow';

interface EditRoutineRowProps {
  /** Closes the sheet that contains the row. */
  onNavigate: () => void;
}

/** Edits the open routine, or a copy of it when it is built in. */
const EditRoutineRow: React.FC<EditRoutineRowProps> = ({onNavigate}) => {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const copyRoutine = useCopyRoutine();
  const {routine, prayer} = useSequence(state => state.sequence);
  const isBuiltIn = routine.name === null;
  return (
    <ListRow
      icon={isBuiltIn ? 'content-copy' : 'pencil-outline'}
      title={t(isBuiltIn ? 'library.routine.copy' : 'library.routine.edit')}
      onPress={() => {
        onNavigate();
        if (isBuiltIn) {
          copyRoutine(routine, prayer);
        } else {
          navigation.navigate('RoutineForm', {routineId: routine.id});
        }
      }}
    />
  );
};

export default EditRoutineRow;
