import React from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {useCountText} from '../../hooks/counter/useCountText';
import {useTitles} from '../../hooks/library/useTitles';
import {useSequence} from '../../hooks/routine/useSequence';
import {selectVisibleStepIndex} from '../../model/routine/sequenceState';
import {spacing} from '../../theme/spacing';
import AppText from '../common/AppText';
import Column from '../common/Column';
import ProgressBar from '../common/ProgressBar';

const OverallCount: React.FC = () => {
  const {count, target} = useSequence(state => state.sequence);
  const getText = useCountText('common.countOfTotal', target);
  return (
    <AppText variant="caption" color="textSecondary" isCompact>
      {getText(count)}
    </AppText>
  );
};

const StepBar: React.FC<{stepIndex: number}> = ({stepIndex}) => {
  const fraction = useSequence(({sequence}) => {
    const step = sequence.steps[stepIndex];
    return step ? step.count / step.target : 0;
  });
  return <ProgressBar fraction={fraction} style={styles.bar} />;
};

/** The progress of 33/33/34: its step, and a bar out of 100. */
const StepIndicator: React.FC = () => {
  const {t} = useTranslation();
  const {getRoutineStepTitle} = useTitles();
  const steps = useSequence(state => state.sequence.routine.steps);
  const stepIndex = useSequence(selectVisibleStepIndex);
  const nextStep = steps[stepIndex + 1];
  const nextStepText = nextStep
    ? `${t('sequence.next', {
        title: getRoutineStepTitle(nextStep),
      })} ${t('common.times', {value: nextStep.target})}`
    : t('sequence.lastStep');
  return (
    <Column accessible style={styles.indicator}>
      <View style={styles.row}>
        <AppText variant="label" color="primary" isCompact>
          {t('sequence.step', {step: stepIndex + 1, total: steps.length})}
        </AppText>
        <OverallCount />
      </View>
      <View style={styles.row}>
        {steps.map((step, index) => (
          <StepBar key={step.number} stepIndex={index} />
        ))}
      </View>
      <AppText
        variant="small"
        color="textSecondary"
        align="end"
        isCompact
        numberOfLines={1}>
        {nextStepText}
      </AppText>
    </Column>
  );
};

const styles = StyleSheet.create({
  indicator: {
    gap: 6,
    paddingHorizontal: spacing.lg + spacing.xs,
    paddingVertical: spacing.xs,
  },
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.xs,
  },
  bar: {flex: 1},
});

export default StepIndicator;
