import React, {useMemo} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {useCount} from '../../contexts/CountContext';
import {useTheme} from '../../contexts/ThemeContext';
import {useCountText} from '../../hooks/counter/useCountText';
import {formatNumber} from '../../i18n/formatNumber';
import {getRound} from '../../model/counter/counter';
import type {ColorName} from '../../theme/colors';
import {MIN_TOUCH_SIZE, radius, spacing} from '../../theme/spacing';
import AppText from '../common/AppText';
import ProgressBar from '../common/ProgressBar';
import AccessibleAction from '../counter/AccessibleAction';
import TargetCaption from '../counter/TargetCaption';

/** A larger target has a bar instead of one bead a tap. */
const MAX_BEAD_COUNT = 7;
const BEAD_SIZE = 18;

function getBeadColor(beadNumber: number, count: number): ColorName {
  if (beadNumber === count) {
    return 'highlight';
  }
  return beadNumber < count ? 'primary' : 'surface';
}

/** The count in the reader's `CountStrip`. */
const StripCount: React.FC = () => {
  const {count, target, onTap} = useCount();
  const {t} = useTranslation();
  const {colors, locale} = useTheme();
  const label = useMemo(() => t('counter.count'), [t]);
  const countText = formatNumber(count, locale);
  const {roundNumber, countInRound} = getRound(count, target ?? Infinity);
  const getSpokenText = useCountText('common.countOfTotal', target ?? 0);
  const hasTarget = target !== null && roundNumber === 1;
  return (
    <AccessibleAction
      testID="count-strip"
      aria-label={label}
      aria-valuetext={hasTarget ? getSpokenText(count) : countText}
      onActivate={onTap}
      style={styles.count}>
      <View style={styles.texts}>
        <AppText testID="count-value" variant="largeTitle" isCompact>
          {countText}
        </AppText>
        {hasTarget && <TargetCaption target={target} />}
        {roundNumber > 1 && (
          <AppText color="textSecondary" isCompact>
            {t('counter.round', {value: roundNumber})}
          </AppText>
        )}
      </View>
      {target !== null && target > MAX_BEAD_COUNT && (
        <ProgressBar
          fraction={countInRound / target}
          style={[styles.bar, {backgroundColor: colors.surface}]}
        />
      )}
      {target !== null && target <= MAX_BEAD_COUNT && (
        <View style={styles.beads}>
          {Array.from({length: target}, (_, index) => (
            <View
              key={index}
              style={[
                styles.bead,
                {
                  backgroundColor:
                    colors[getBeadColor(index + 1, countInRound)],
                },
              ]}
            />
          ))}
        </View>
      )}
    </AccessibleAction>
  );
};

const styles = StyleSheet.create({
  count: {
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.md,
    minWidth: MIN_TOUCH_SIZE,
    minHeight: MIN_TOUCH_SIZE,
  },
  texts: {flexDirection: 'row', alignItems: 'baseline', gap: 6},
  bar: {flexShrink: 1, width: 120},
  beads: {flexShrink: 1, flexDirection: 'row', gap: spacing.xs},
  bead: {
    flexShrink: 1,
    width: BEAD_SIZE,
    aspectRatio: 1,
    borderRadius: radius.full,
  },
});

export default StripCount;
