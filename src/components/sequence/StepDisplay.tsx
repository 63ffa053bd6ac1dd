import React from 'react';
import {StyleSheet, View} from 'react-native';
import {useStores} from '../../contexts/StoresContext';
import {useFocusedStore} from '../../hooks/useFocusedStore';
import {selectVisibleStep} from '../../stores/sequenceStore';
import {spacing} from '../../theme/spacing';
import CountRing from '../counter/CountRing';
import DhikrReading from '../counter/DhikrReading';
import TodayProgress from '../counter/TodayProgress';
import StepIndicator from './StepIndicator';

interface StepDisplayProps {
  onTap: () => void;
}

/** The part of the sequence screen that a tap re-renders. */
const StepDisplay: React.FC<StepDisplayProps> = ({onTap}) => {
  const state = useFocusedStore(useStores().sequenceStore, current => current);
  const step = selectVisibleStep(state);
  if (!step) {
    return null;
  }
  // The 33/33/34 sequence has short phrases; the other routines are for reading.
  const isTasbih = state.sequence.routineId === 'post-prayer';
  return (
    <>
      <StepIndicator sequence={state.sequence} step={step} />
      <DhikrReading
        key={step.stepIndex}
        dhikr={step.dhikr}
        occasion={isTasbih ? undefined : step.occasion}
      />
      <View style={isTasbih ? styles.count : styles.smallCount}>
        <CountRing
          count={step.count}
          target={step.target}
          isSmall={!isTasbih}
          onTap={onTap}
        />
        {isTasbih && <TodayProgress />}
      </View>
    </>
  );
};

const styles = StyleSheet.create({
  count: {gap: spacing.lg, paddingBottom: spacing.md},
  smallCount: {paddingBottom: spacing.xs},
});

export default StepDisplay;
