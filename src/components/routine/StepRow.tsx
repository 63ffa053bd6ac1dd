import React from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View, type ViewProps} from 'react-native';
import {useTheme} from '../../contexts/ThemeContext';
import {useLargeText} from '../../hooks/common/useLargeText';
import {useTitles} from '../../hooks/library/useTitles';
import {formatNumber} from '../../i18n/formatNumber';
import {getStepStatus, type StepProgress} from '../../model/routine/sequence';
import {radius, spacing} from '../../theme/spacing';
import AppText from '../common/AppText';
import Icon from '../common/Icon';
import Touchable from '../common/Touchable';

interface StepRowProps extends Pick<ViewProps, 'onLayout'> {
  step: StepProgress;
  /** From 1; undefined for a step that is switched off. */
  position: number | undefined;
  isCurrent?: boolean;
  caption?: string;
  /** A control of its own, after the row's button. */
  accessory?: React.ReactNode;
  onPress?: () => void;
}

const StepBadge: React.FC<
  Pick<StepRowProps, 'step' | 'position' | 'isCurrent'>
> = ({step, position, isCurrent}) => {
  const {colors, locale} = useTheme();
  const status = getStepStatus(step);
  const fillColor = status === 'complete' ? 'primary' : 'surfaceTinted';
  return (
    <View
      aria-hidden
      style={[
        styles.badge,
        position !== undefined && {backgroundColor: colors[fillColor]},
        isCurrent && [styles.currentBadge, {borderColor: colors.highlight}],
      ]}>
      {status === 'complete' && position !== undefined && (
        <Icon name="check-bold" size={16} color="onPrimary" />
      )}
      {step.isSkipped && position !== undefined && (
        <Icon name="skip-next-outline" size={18} color="textSecondary" />
      )}
      {status === 'open' && position !== undefined && (
        <AppText variant="smallStrong" allowFontScaling={false}>
          {formatNumber(position, locale)}
        </AppText>
      )}
      {position === undefined && (
        <Icon name="minus" size={16} color="textSecondary" />
      )}
    </View>
  );
};

/** A step in the step list or the summary. */
const StepRow: React.FC<StepRowProps> = ({
  caption,
  accessory,
  onPress,
  onLayout,
  ...badgeProps
}) => {
  const {t} = useTranslation();
  const isLargeText = useLargeText();
  const {getRoutineStepTitle} = useTitles();
  const {colors} = useTheme();
  const {step, position, isCurrent} = badgeProps;

  const getCountText = (): string => {
    if (step.count > 0) {
      return t('common.countOfTotal', {value: step.count, total: step.target});
    }
    return step.isSkipped
      ? t('sequence.skipped')
      : t('common.times', {value: step.target});
  };
  const note =
    getStepStatus(step) === 'partial' ? t('sequence.partial') : caption;
  const countText = (
    <AppText variant="caption" color="textSecondary">
      {getCountText()}
    </AppText>
  );
  const contentStyle = [styles.content, isLargeText && styles.fullWidth];
  const content = (
    <>
      <StepBadge {...badgeProps} />
      <View style={styles.fill}>
        <AppText
          variant={isCurrent ? 'bodyStrong' : 'body'}
          color={position === undefined ? 'textSecondary' : 'text'}>
          {getRoutineStepTitle(step)}
        </AppText>
        {note !== undefined && (
          <AppText variant="caption" color="textSecondary">
            {note}
          </AppText>
        )}
        {isLargeText && countText}
      </View>
      {!isLargeText && countText}
    </>
  );
  return (
    <View
      onLayout={onLayout}
      style={[styles.row, {borderTopColor: colors.divider}]}>
      {onPress ? (
        <Touchable
          testID="step-row"
          aria-selected={isCurrent}
          onPress={onPress}
          style={contentStyle}>
          {content}
        </Touchable>
      ) : (
        <View accessible style={contentStyle}>
          {content}
        </View>
      )}
      {accessory}
    </View>
  );
};

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'flex-end',
    columnGap: spacing.sm,
    borderTopWidth: 1,
  },
  content: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: 52,
    paddingVertical: spacing.sm,
  },
  // Wraps the accessory, whose width large text needs to keep long words whole.
  fullWidth: {minWidth: '100%'},
  fill: {flex: 1},
  badge: {
    width: 28,
    height: 28,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.full,
  },
  currentBadge: {borderWidth: 2},
});

export default StepRow;
