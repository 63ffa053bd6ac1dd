import React, {useCallback} from 'react';
import SequenceSummary from '../components/routine/SequenceSummary';
import SequenceView from '../components/routine/SequenceView';
import StackScreen from '../components/common/StackScreen';
import TaskResult from '../components/common/TaskResult';
import {useServices} from '../contexts/ServicesContext';
import {useFocusedStore} from '../hooks/common/useFocusedStore';
import {useScreenTask} from '../hooks/common/useScreenTask';
import {getBuiltInRoutine} from '../model/routine/routines';
import type {RootScreenProps} from '../navigation/routes';
import {selectVisibleStep} from '../stores/sequenceStore';

/** Runs the post-prayer sequence and every other routine. */
const SequenceScreen: React.FC<RootScreenProps<'Sequence'>> = ({route}) => {
  const {routineId, prayer} = route.params;
  const {sequenceStore} = useServices();
  const {openSequence} = sequenceStore.getState();
  const opening = useScreenTask(
    useCallback(
      () => openSequence(getBuiltInRoutine(routineId), prayer),
      [openSequence, routineId, prayer],
    ),
  );
  const isFinished = useFocusedStore(
    sequenceStore,
    state => selectVisibleStep(state) === undefined,
  );

  if (opening.status !== 'loaded') {
    return (
      <StackScreen title="">
        <TaskResult task={opening} />
      </StackScreen>
    );
  }
  return isFinished ? <SequenceSummary /> : <SequenceView />;
};

export default SequenceScreen;
