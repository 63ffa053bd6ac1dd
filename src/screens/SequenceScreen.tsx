import React from 'react';
import EmptyRoutineScreen from '../components/library/EmptyRoutineScreen';
import SequenceSummary from '../components/routine/SequenceSummary';
import SequenceView from '../components/routine/SequenceView';
import StackScreen from '../components/common/StackScreen';
import QueryResult from '../components/common/QueryResult';
import {useServices} from '../contexts/ServicesContext';
import {useStoreQuery} from '../hooks/common/queries';
import {useLibrary} from '../hooks/library/useLibrary';
import {useSequence} from '../hooks/routine/useSequence';
import {useSettings} from '../hooks/settings/useSettings';
import type {RootScreenProps} from '../navigation/routes';
import {selectVisibleStep} from '../model/routine/sequenceState';

/** Runs the post-prayer sequence and every other routine. */
const SequenceScreen: React.FC<RootScreenProps<'Sequence'>> = ({route}) => {
  const {routineId, prayer} = route.params;
  const {sequenceStore} = useServices();
  const {openSequence} = sequenceStore.getState();
  const enabledSteps = useSettings(state => state.device.enabledSteps);
  const routine = useLibrary().findRoutine(routineId, enabledSteps);
  const hasSteps = routine !== undefined && routine.steps.length > 0;
  const storeQuery = useStoreQuery(
    [route.params, hasSteps],
    async () => hasSteps && openSequence(routine, prayer),
  );
  const isFinished = useSequence(
    state => selectVisibleStep(state) === undefined,
  );

  if (!hasSteps) {
    return <EmptyRoutineScreen routineId={routineId} />;
  }
  if (!storeQuery.isSuccess) {
    return (
      <StackScreen title="">
        <QueryResult query={storeQuery} />
      </StackScreen>
    );
  }
  return isFinished ? <SequenceSummary /> : <SequenceView />;
};

export default SequenceScreen;
