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
import Icon from '../common/Icon';
import RingNumber from '../common/RingNumber';
import WeekDots from './WeekDots';

const MAX_RING_SIZE = 190;

interface ProgressCardProps {
  previousDays: DailyTotal[];
}

const ProgressCard: React.FC<ProgressCardProps> = ({previousDays}) => {
  const {t} = useTranslation();
  const {colors} = useTheme();
  const isLargeText = useLargeText();
  const {width} = useWindowDimensions();
  const ringSize = isLargeText
    ? MAX_RING_SIZE
    : Math.min(MAX_RING_SIZE, Math.round(width * 0.56) - 62);
  const progress = useProgress();
  const {total, goal} = progress;
  const streak = getStreak(progress);
  const isMet = isGoalMet(progress);

  return (
    <Card style={[styles.card, !isLargeText && styles.sideBySide]}>
      <View
        accessible
        aria-label={t('common.todayProgress', {value: total, total: goal})}
        style={styles.ring}>
        <BeadRing size={ringSize} count={total} target={goal}>
          {isMet && (
            <EnterAnimation
              distance={0}
              style={[styles.goalDisc, {backgroundColor: colors.surfaceTinted}]}
            />
          )}
          <RingNumber
            testID="home-total"
            value={total}
            ringSize={ringSize * 0.9}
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
            {t(isMet ? 'home.goalReachedCaption' : 'home.remainingCaption')}
          </AppText>
        </EnterAnimation>
        <View style={styles.streak}>
          <View style={styles.streakTitle}>
            <Icon
              name="fire"
              size={20}
              color={streak > 0 ? 'highlight' : 'switchTrack'}
            />
            <AppText variant="label" style={styles.fill}>
              {streak > 0
                ? t('common.streak', {count: streak})
                : t('common.noStreak')}
            </AppText>
          </View>
          <WeekDots today={progress.date} days={[...previousDays, progress]} />
        </View>
      </View>
    </Card>
  );
};

const styles = StyleSheet.create({
  card: {gap: spacing.lg},
  sideBySide: {flexDirection: 'row', alignItems: 'center'},
  ring: {alignSelf: 'center'},
  goalDisc: {
    position: 'absolute',
    width: '76%',
    height: '76%',
    borderRadius: radius.full,
  },
  fill: {flex: 1},
  details: {gap: spacing.lg},
  streak: {gap: spacing.sm},
  streakTitle: {flexDirection: 'row', alignItems: 'center', gap: spacing.xs},
});

export default ProgressCard;
