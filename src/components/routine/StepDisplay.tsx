import React from 'react';
import {CountContext} from '../../contexts/CountContext';
import {useLibrary} from '../../hooks/library/useLibrary';
import {useTitles} from '../../hooks/library/useTitles';
import {useSequence} from '../../hooks/routine/useSequence';
import {isLongDhikr} from '../../model/collection/dhikr';
import {hasFixedSteps, type RoutineStep} from '../../model/routine/routines';
import {selectVisibleStep} from '../../model/routine/sequenceState';
import AppText from '../common/AppText';
import CountingLayout from '../counter/CountingLayout';
import DhikrLayout from '../reader/DhikrLayout';

const MIN_RING_TARGET = 10;

const StepLayout = React.memo<RoutineStep>(step => {
  const {getRoutineStepTitle} = useTitles();
  const {findDhikr, findOccasion} = useLibrary();
  const routineId = useSequence(state => state.sequence.routine.id);
  const title = getRoutineStepTitle(step);
  const dhikr = findDhikr(step.dhikrId);
  const occasion = findOccasion(step.occasionId ?? step.dhikrId)?.occasion;
  // A routine that a later release synced can name a dhikr that this one lacks.
  if (!dhikr || !occasion) {
    return (
      <CountingLayout>
        <AppText variant="heading" align="center">
          {title}
        </AppText>
      </CountingLayout>
    );
  }
  return (
    <DhikrLayout
      key={step.number}
      dhikr={dhikr}
      occasion={occasion}
      title={isLongDhikr(dhikr) ? title : undefined}
      prefersRing={!isLongDhikr(dhikr) && step.target >= MIN_RING_TARGET}
      hasEvidenceAboveRing={!hasFixedSteps(routineId)}
    />
  );
});

interface StepDisplayProps {
  onTap: () => void;
}

/** The visible step's text and count. */
const StepDisplay: React.FC<StepDisplayProps> = ({onTap}) => {
  const step = useSequence(selectVisibleStep);
  if (!step) {
    return null;
  }
  const {count, ...definition} = step;
  return (
    <CountContext value={{count, target: step.target, onTap}}>
      <StepLayout {...definition} />
    </CountContext>
  );
};

export default StepDisplay;
