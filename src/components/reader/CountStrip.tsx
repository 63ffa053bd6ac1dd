import React from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, useWindowDimensions, View} from 'react-native';
import {useCount} from '../../contexts/CountContext';
import {useTheme} from '../../contexts/ThemeContext';
import {formatNumber} from '../../i18n/formatNumber';
import {getRound} from '../../model/counter/counter';
import type {ColorName} from '../../theme/colors';
import {radius, spacing} from '../../theme/spacing';
import AppText from '../common/AppText';
import Column from '../common/Column';
import ProgressBar from '../common/ProgressBar';
import AccessibleAction from '../counter/AccessibleAction';

/** A larger target has a bar instead of one bead a tap. */
const MAX_BEAD_COUNT = 7;
const BEAD_SIZE = 18;
const MIN_TALL_WINDOW_HEIGHT = 700;

function getBeadColor(beadNumber: number, count: number): ColorName {
  if (beadNumber === count) {
    return 'highlight';
  }
  return beadNumber < count ? 'primary' : 'surface';
}

/** The reader's count. It continues behind the control bar below it. */
const CountStrip: React.FC = () => {
  const {count, target, onTap} = useCount();
  const {t} = useTranslation();
  const {colors, locale} = useTheme();
  const isTall = useWindowDimensions().height >= MIN_TALL_WINDOW_HEIGHT;
  const countText = formatNumber(count, locale);
  const {roundNumber, countInRound} = getRound(count, target ?? Infinity);
  const hasTarget = target !== null && roundNumber === 1;
  return (
    <Column style={styles.column}>
      <AccessibleAction
        testID="count-strip"
        aria-label={t('counter.count')}
        aria-valuetext={
          hasTarget
            ? t('common.countOfTotal', {value: count, total: target})
            : countText
        }
        onActivate={onTap}
        style={[
          styles.strip,
          isTall && styles.tallStrip,
          {backgroundColor: colors.surfaceTinted},
        ]}>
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
    </Column>
  );
};

const styles = StyleSheet.create({
  column: {marginBottom: -(radius.lg + spacing.sm)},
  strip: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.md,
    minHeight: 44 + radius.lg,
    paddingHorizontal: spacing.lg,
    paddingBottom: radius.lg,
    borderTopStartRadius: radius.lg,
    borderTopEndRadius: radius.lg,
  },
  tallStrip: {minHeight: 64 + radius.lg},
  texts: {flexDirection: 'row', alignItems: 'baseline', gap: 6},
  bar: {flexShrink: 1, width: 120},
  beads: {flexDirection: 'row', gap: spacing.xs},
  bead: {width: BEAD_SIZE, height: BEAD_SIZE, borderRadius: radius.full},
});

export default CountStrip;
