import React from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {useTheme} from '../../contexts/ThemeContext';
import {getDhikrName} from '../../i18n/titles';
import {isLongDhikr, type Dhikr} from '../../model/collection/dhikr';
import type {Sequence, StepProgress} from '../../model/routine/sequence';
import {spacing} from '../../theme/spacing';
import AppText from '../common/AppText';
import Column from '../common/Column';
import ProgressBar from '../common/ProgressBar';

interface StepIndicatorProps {
  sequence: Sequence;
  step: StepProgress;
  dhikr: Dhikr;
}

const StepIndicator: React.FC<StepIndicatorProps> = ({
  sequence,
  step,
  dhikr,
}) => {
  const {t} = useTranslation();
  const {language} = useTheme();
  const {steps, count, target} = sequence;
  const stepNumber = steps.indexOf(step) + 1;
  const nextStep: StepProgress | undefined = steps[stepNumber];

  const getNextStepText = (): string => {
    if (!nextStep) {
      return t('sequence.lastStep');
    }
    const text = t('sequence.next', {
      title: getDhikrName(nextStep.dhikrId, t, language),
    });
    return nextStep.target > 1
      ? `${text} ${t('common.times', {value: nextStep.target})}`
      : text;
  };
  return (
    <Column accessible style={styles.indicator}>
      <View style={styles.row}>
        <AppText variant="label" color="primary" isCompact>
          {t('sequence.step', {step: stepNumber, total: steps.length})}
        </AppText>
        <AppText
          variant="label"
          isCompact
          numberOfLines={1}
          style={styles.title}>
          {isLongDhikr(dhikr) && dhikr.titles[language]}
        </AppText>
        <AppText variant="caption" color="textSecondary" isCompact>
          {t('common.countOfTotal', {value: count, total: target})}
        </AppText>
      </View>
      <View style={styles.row}>
        {steps.map(segment => (
          <ProgressBar
            key={segment.number}
            fraction={segment.count / segment.target}
            style={styles.fill}
          />
        ))}
      </View>
      <AppText
        variant="small"
        color="textSecondary"
        align="end"
        isCompact
        numberOfLines={1}>
        {getNextStepText()}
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
  row: {flexDirection: 'row', alignItems: 'center', gap: spacing.xs},
  title: {flex: 1, paddingHorizontal: spacing.xs},
  fill: {flex: 1},
});

export default StepIndicator;
