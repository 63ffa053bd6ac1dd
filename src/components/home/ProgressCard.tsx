import React from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, useWindowDimensions, View} from 'react-native';
import {useTheme} from '../../contexts/ThemeContext';
import {useLargeText} from '../../hooks/common/useLargeText';
import {useProgress} from '../../hooks/goal/useProgress';
import {
  getRemainingCount,
  getStreak,
  isGoalMet,
  type DailyTotal,
} from '../../model/goal/progress';
import {radius, spacing} from '../../theme/spacing';
import AppText from '../common/AppText';
import BeadRing from '../common/BeadRing';
import Card from '../common/Card';
import EnterAnimation from '../common/EnterAnimation';
import RingNumber from '../common/RingNumber';
import WeekDots from './WeekDots';

const RING_SIZE = 124;
const NARROW_RING_SIZE = 104;
const LARGE_TEXT_RING_SIZE = 190;

interface ProgressCardProps {
  previousDays: DailyTotal[];
  dueAction: React.ReactNode;
}

const ProgressCard: React.FC<ProgressCardProps> = ({
  previousDays,
  dueAction,
}) => {
  const {t} = useTranslation();
  const {colors} = useTheme();
  const isLargeText = useLargeText();
  const {width} = useWindowDimensions();
  const regularRingSize = width < 360 ? NARROW_RING_SIZE : RING_SIZE;
  const ringSize = isLargeText ? LARGE_TEXT_RING_SIZE : regularRingSize;
  const progress = useProgress();
  const {total, goal} = progress;
  const streak = getStreak(progress);
  const isMet = isGoalMet(progress);

  return (
    <Card style={styles.card}>
      {/* Large text makes the summary taller than a small screen. */}
      {isLargeText && dueAction}
      <View style={[styles.summary, !isLargeText && styles.sideBySide]}>
        <View
          accessible
          aria-label={t('common.todayProgress', {value: total, total: goal})}
          style={styles.ring}>
          <BeadRing size={ringSize} count={total} target={goal}>
            {isMet && (
              <EnterAnimation
                distance={0}
                style={[
                  styles.goalDisc,
                  {backgroundColor: colors.surfaceTinted},
                ]}
              />
            )}
            <RingNumber
              testID="home-total"
              value={total}
              ringSize={ringSize}
              color={isMet ? 'primary' : 'text'}
            />
            <AppText variant="caption" color="textSecondary" isCompact>
              {t('common.ofTotal', {total: goal})}
            </AppText>
          </BeadRing>
        </View>
        <View style={[styles.details, !isLargeText && styles.fill]}>
          <EnterAnimation key={String(isMet)} accessible distance={6}>
            <AppText
              variant="title"
              fontSize={19}
              color={isMet ? 'primary' : 'text'}>
              {isMet
                ? t('common.goalReached')
                : t('common.remaining', {value: getRemainingCount(progress)})}
            </AppText>
            <AppText variant="caption" color="textSecondary">
              {streak > 0
                ? t('common.streak', {count: streak})
                : t('common.noStreak')}
            </AppText>
          </EnterAnimation>
          <WeekDots today={progress.date} days={[...previousDays, progress]} />
        </View>
      </View>
      {!isLargeText && dueAction}
    </Card>
  );
};

const styles = StyleSheet.create({
  card: {gap: spacing.md, padding: spacing.md},
  summary: {gap: spacing.lg, paddingEnd: spacing.xs},
  sideBySide: {flexDirection: 'row', alignItems: 'center'},
  ring: {alignSelf: 'center'},
  goalDisc: {
    position: 'absolute',
    width: '76%',
    height: '76%',
    borderRadius: radius.full,
  },
  fill: {flex: 1},
  details: {gap: spacing.sm},
});

export default ProgressCard;
