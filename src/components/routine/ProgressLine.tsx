import React from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {useShallow} from 'zustand/shallow';
import {useTheme} from '../../contexts/ThemeContext';
import {useSequence} from '../../hooks/routine/useSequence';
import {getStepStatus, type StepStatus} from '../../model/routine/sequence';
import {selectVisibleStepIndex} from '../../model/routine/sequenceState';
import type {ColorName} from '../../theme/colors';
import {radius, spacing} from '../../theme/spacing';
import AppText from '../common/AppText';
import Column from '../common/Column';
import Icon from '../common/Icon';
import Touchable from '../common/Touchable';

const STATUS_COLORS: Record<StepStatus, ColorName> = {
  open: 'track',
  complete: 'primary',
  partial: 'switchTrack',
  skipped: 'switchTrack',
};

interface ProgressLineProps {
  onPress: () => void;
}

/** One segment a step. It opens the list of steps. */
const ProgressLine: React.FC<ProgressLineProps> = ({onPress}) => {
  const {t} = useTranslation();
  const {colors} = useTheme();
  const stepIndex = useSequence(selectVisibleStepIndex);
  const statuses = useSequence(
    useShallow(state => state.sequence.steps.map(getStepStatus)),
  );
  const position = {step: stepIndex + 1, total: statuses.length};
  return (
    <Column style={styles.column}>
      <Touchable
        testID="progress-line"
        aria-label={t('sequence.step', position)}
        accessibilityHint={t('sequence.showSteps')}
        onPress={onPress}
        style={styles.line}>
        <View style={styles.segments}>
          {statuses.map((status, index) => (
            <View key={index} style={styles.slot}>
              <View
                style={[
                  styles.segment,
                  {
                    backgroundColor:
                      colors[
                        index === stepIndex
                          ? 'highlight'
                          : STATUS_COLORS[status]
                      ],
                  },
                ]}
              />
            </View>
          ))}
        </View>
        <AppText variant="label" color="textSecondary" isCompact>
          {t('common.countOfTotal', {
            value: position.step,
            total: position.total,
          })}
        </AppText>
        <Icon name="chevron-down" size={18} color="textSecondary" />
      </Touchable>
    </Column>
  );
};

const styles = StyleSheet.create({
  column: {marginTop: -spacing.sm, marginBottom: -spacing.xs},
  line: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingStart: spacing.xs,
  },
  segments: {flex: 1, flexDirection: 'row', marginEnd: spacing.xs},
  // A gap that is a fraction of the slot suits any number of steps.
  slot: {flex: 1},
  segment: {width: '80%', height: 6, borderRadius: radius.full},
});

export default ProgressLine;
