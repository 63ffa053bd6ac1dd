import React from 'react';
import SequenceSummary from '../components/routine/SequenceSummary';
import SequenceView from '../components/routine/SequenceView';
import StackScreen from '../components/common/StackScreen';
import QueryResult from '../components/common/QueryResult';
import {useServices} from '../contexts/ServicesContext';
import {useStoreQuery} from '../hooks/common/queries';
import {useSequence} from '../hooks/routine/useSequence';
import {useSettings} from '../hooks/settings/useSettings';
import {getBuiltInRoutine} from '../model/routine/routines';
import type {RootScreenProps} from '../navigation/routes';
import {selectVisibleStep} from '../model/routine/sequenceState';

/** Runs the post-prayer sequence and every other routine. */
const SequenceScreen: React.FC<RootScreenProps<'Sequence'>> = ({route}) => {
  const {routineId, prayer} = route.params;
  const {sequenceStore} = useServices();
  const {openSequence} = sequenceStore.getState();
  const enabledSteps = useSettings(state => state.device.enabledSteps);
  const storeQuery = useStoreQuery(route.params, () =>
    openSequence(getBuiltInRoutine(routineId, enabledSteps), prayer),
  );
  const isFinished = useSequence(
    state => selectVisibleStep(state) === undefined,
  );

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
