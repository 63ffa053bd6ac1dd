import React from 'react';
import {useServices} from '../../contexts/ServicesContext';
import {useFocusedStore} from '../../hooks/common/useFocusedStore';
import {findDhikr, findOccasion} from '../../model/collection/catalogue';
import {selectVisibleStep} from '../../model/routine/sequenceState';
import CountingLayout from '../counter/CountingLayout';
import DhikrReading from '../counter/DhikrReading';
import StepIndicator from './StepIndicator';

interface StepDisplayProps {
  onTap: () => void;
}

/** The part of the sequence screen that a tap re-renders. */
const StepDisplay: React.FC<StepDisplayProps> = ({onTap}) => {
  const state = useFocusedStore(
    useServices().sequenceStore,
    current => current,
  );
  const step = selectVisibleStep(state);
  const dhikr = findDhikr(step?.dhikrId ?? null);
  if (!step || !dhikr) {
    return null;
  }
  // The 33/33/34 sequence has short phrases; the other routines are for reading.
  const isTasbih = state.sequence.routine.id === 'post-prayer';
  return (
    <>
      <StepIndicator sequence={state.sequence} step={step} dhikr={dhikr} />
      <CountingLayout count={step.count} target={step.target} onTap={onTap}>
        <DhikrReading
          key={step.number}
          dhikr={dhikr}
          occasion={
            isTasbih || !step.occasionId
              ? undefined
              : findOccasion(step.occasionId)?.occasion
          }
        />
      </CountingLayout>
    </>
  );
};

export default StepDisplay;
