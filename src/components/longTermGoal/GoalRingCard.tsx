import React from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, useWindowDimensions, View} from 'react-native';
import {useTheme} from '../../contexts/ThemeContext';
import {useAnnouncement} from '../../hooks/common/useAnnouncement';
import {useToday} from '../../hooks/goal/useProgress';
import {useLibrary} from '../../hooks/library/useLibrary';
import {useTitles} from '../../hooks/library/useTitles';
import {formatDayAndMonth} from '../../i18n/formatDate';
import {describeGoalCount} from '../../i18n/goalTexts';
import type {DatedProgress} from '../../model/goal/longTermProgress';
import {spacing} from '../../theme/spacing';
import AppText from '../common/AppText';
import ArabicText from '../common/ArabicText';
import BeadRing from '../common/BeadRing';
import Card from '../common/Card';
import RingNumber from '../common/RingNumber';

const MAX_RING_SIZE = 190;
/** A longer text is represented by the dhikr's name. */
const MAX_ARABIC_LENGTH = 60;

interface GoalRingCardProps {
  progress: DatedProgress;
}

const GoalRingCard: React.FC<GoalRingCardProps> = ({progress}) => {
  const {t} = useTranslation();
  const {getDhikrName} = useTitles();
  const {findDhikr} = useLibrary();
  const {locale} = useTheme();
  const today = useToday();
  const ringSize = Math.min(MAX_RING_SIZE, useWindowDimensions().height / 4);
  const {goal, pace, remainingCount, completionDate} = progress;
  const count = goal.total - remainingCount;
  const arabic = findDhikr(goal.dhikrId)?.arabic;
  useAnnouncement(
    completionDate === today ? t('longTermGoal.completed') : undefined,
  );

  const listMessages = (): string[] => {
    if (completionDate !== null) {
      const date = formatDayAndMonth(completionDate, today, locale);
      return [
        t('longTermGoal.acceptance'),
        t('longTermGoal.completedOn', {date}),
      ];
    }
    const remaining = t('common.remaining', {value: remainingCount});
    if (!pace) {
      return [remaining];
    }
    return [
      pace.remainingTodayCount > 0
        ? t('longTermGoal.moreToday', {value: pace.remainingTodayCount})
        : t('longTermGoal.onCourse'),
      t('longTermGoal.pace', {
        value: pace.dailyAmount,
        date: formatDayAndMonth(pace.endDate, today, locale),
      }),
      remaining,
    ];
  };
  const [headline, ...captions] = listMessages();

  return (
    <Card isTinted style={styles.card}>
      {completionDate !== null && (
        <AppText role="heading" variant="title" color="primary" align="center">
          {t('longTermGoal.completed')}
        </AppText>
      )}
      {arabic && arabic.length <= MAX_ARABIC_LENGTH ? (
        <ArabicText align="center" fontSize={28}>
          {arabic}
        </ArabicText>
      ) : (
        <AppText variant="heading" align="center">
          {getDhikrName(goal.dhikrId)}
        </AppText>
      )}
      <View
        accessible
        aria-label={describeGoalCount(progress, t)}
        style={styles.ring}>
        <BeadRing
          size={ringSize}
          count={count}
          target={goal.total}
          trackColor="surface">
          <RingNumber testID="goal-count" value={count} ringSize={ringSize} />
          <AppText
            variant="caption"
            color="textSecondary"
            allowFontScaling={false}>
            {t('common.ofTotal', {total: goal.total})}
          </AppText>
        </BeadRing>
      </View>
      <View>
        <AppText variant="bodyStrong" align="center">
          {headline}
        </AppText>
        {captions.map(caption => (
          <AppText
            key={caption}
            variant="caption"
            color="textSecondary"
            align="center">
            {caption}
          </AppText>
        ))}
      </View>
    </Card>
  );
};

const styles = StyleSheet.create({
  card: {gap: spacing.sm},
  ring: {alignSelf: 'center'},
});

export default GoalRingCard;
