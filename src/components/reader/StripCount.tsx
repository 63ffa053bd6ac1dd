import React from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {useCount} from '../../contexts/CountContext';
import {useTheme} from '../../contexts/ThemeContext';
import {formatNumber} from '../../i18n/formatNumber';
import {getRound} from '../../model/counter/counter';
import type {ColorName} from '../../theme/colors';
import {MIN_TOUCH_SIZE, radius, spacing} from '../../theme/spacing';
import AppText from '../common/AppText';
import ProgressBar from '../common/ProgressBar';
import AccessibleAction from '../counter/AccessibleAction';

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
  const countText = formatNumber(count, locale);
  const {roundNumber, countInRound} = getRound(count, target ?? Infinity);
  const hasTarget = target !== null && roundNumber === 1;
  return (
    <AccessibleAction
      testID="count-strip"
      aria-label={t('counter.count')}
      aria-valuetext={
        hasTarget
          ? t('common.countOfTotal', {value: count, total: target})
          : countText
      }
      onActivate={onTap}
      style={styles.count}>
      <View style={styles.texts}>
        <AppText testID="count-value" variant="largeTitle" isCompact>
          {countText}
        </AppText>
        {target !== null && (
          <AppText color="textSecondary" isCompact>
            {hasTarget
              ? t('common.ofTotal', {total: target})
              : t('counter.round', {value: roundNumber})}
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
