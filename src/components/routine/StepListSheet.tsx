import React, {useRef, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, type ScrollView} from 'react-native';
import {useTitles} from '../../hooks/library/useTitles';
import {
  useSequence,
  useSequenceDispatch,
} from '../../hooks/routine/useSequence';
import {useDeviceSetting} from '../../hooks/settings/useSettings';
import {findOccasion} from '../../model/collection/catalogue';
import {isDisputed} from '../../model/collection/dhikr';
import {
  toggleOptionalStep,
  type RoutineStep,
} from '../../model/routine/routines';
import {isStepUsed, listStepsWithOptions} from '../../model/routine/sequence';
import Button from '../common/Button';
import ListGroup from '../common/ListGroup';
import Sheet from '../common/Sheet';
import SwitchIndicator from '../common/SwitchIndicator';
import Touchable from '../common/Touchable';
import RestartPrompt from './RestartPrompt';
import StepRow from './StepRow';

/** Keeps about two rows in view above the current one. */
const SCROLL_MARGIN = 120;

interface StepListSheetProps {
  onClose: () => void;
}

const StepListSheet: React.FC<StepListSheetProps> = ({onClose}) => {
  const {t} = useTranslation();
  const {getSequenceTitle, getRoutineStepTitle} = useTitles();
  const sequence = useSequence(state => state.sequence);
  const dispatchAction = useSequenceDispatch();
  const [enabledSteps, setEnabledSteps] = useDeviceSetting('enabledSteps');
  const [isRestartRequested, setIsRestartRequested] = useState(false);
  const scrollRef = useRef<ScrollView>(null);
  const initialStepNumber = useRef(sequence.currentStep?.number);

  const toggleStep = (step: RoutineStep): void => {
    const routine = toggleOptionalStep(sequence.routine, step);
    setEnabledSteps({
      ...enabledSteps,
      [routine.id]: routine.enabledStepNumbers,
    });
    dispatchAction({type: 'replaceRoutine', routine});
  };
  const getCaption = ({occasionId, dhikrId}: RoutineStep): string => {
    const entry = findOccasion(occasionId ?? dhikrId);
    return t(
      entry && isDisputed(entry.occasion)
        ? 'sources.disputed'
        : 'sequence.optional',
    );
  };
  const scrollToInitialStep = (step: RoutineStep, offset: number): void => {
    if (step.number === initialStepNumber.current) {
      initialStepNumber.current = undefined;
      const y = Math.max(0, offset - SCROLL_MARGIN);
      scrollRef.current?.scrollTo({y, animated: false});
    }
  };

  if (isRestartRequested) {
    return (
      <Sheet title={t('sequence.restart.title')} onClose={onClose}>
        <RestartPrompt
          confirmTitle={t('sequence.startOver')}
          onConfirm={() => {
            dispatchAction({type: 'startOver'});
            onClose();
          }}
          onCancel={() => setIsRestartRequested(false)}
        />
      </Sheet>
    );
  }
  return (
    <Sheet
      title={getSequenceTitle(sequence)}
      scrollRef={scrollRef}
      onClose={onClose}
      footer={
        <Button
          variant="secondary"
          title={t('sequence.startOver')}
          disabled={!sequence.steps.some(isStepUsed)}
          onPress={() => setIsRestartRequested(true)}
        />
      }>
      <ListGroup>
        {listStepsWithOptions(sequence).map(step => {
          const isOn = sequence.steps.includes(step);
          const selectStep = (): void => {
            dispatchAction({type: 'selectStep', stepNumber: step.number});
            onClose();
          };
          return (
            <StepRow
              key={step.number}
              step={step}
              position={isOn ? sequence.steps.indexOf(step) + 1 : undefined}
              isCurrent={step === sequence.currentStep}
              caption={step.isOptional ? getCaption(step) : undefined}
              onPress={isOn ? selectStep : undefined}
              onLayout={event =>
                scrollToInitialStep(step, event.nativeEvent.layout.y)
              }
              accessory={
                step.isOptional && (
                  <Touchable
                    role="switch"
                    aria-label={getRoutineStepTitle(step)}
                    aria-checked={isOn}
                    onPress={() => toggleStep(step)}
                    style={styles.switch}>
                    <SwitchIndicator isOn={isOn} />
                  </Touchable>
                )
              }
            />
          );
        })}
      </ListGroup>
    </Sheet>
  );
};

const styles = StyleSheet.create({
  switch: {justifyContent: 'center'},
});

export default StepListSheet;
