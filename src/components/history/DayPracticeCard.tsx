import React from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {useCompletedRuns} from '../../hooks/history/useCompletedRuns';
import {useTitles} from '../../hooks/library/useTitles';
import {listCompletedPrayers} from '../../model/routine/dailyPractice';
import {PRAYERS} from '../../model/routine/prayers';
import {isAfterPrayerRoutine} from '../../model/routine/routines';
import {spacing} from '../../theme/spacing';
import {groupBy} from '../../utils/arrays';
import type {LocalDate} from '../../utils/dates';
import AppText from '../common/AppText';
import Card from '../common/Card';
import Icon from '../common/Icon';
import IconBadge from '../common/IconBadge';
import {PRAYER_ICONS} from '../home/prayerIcons';

interface DayPracticeCardProps {
  date: LocalDate;
}

/** The prayers and routines that were completed on `date`, if there are any. */
const DayPracticeCard: React.FC<DayPracticeCardProps> = ({date}) => {
  const {t} = useTranslation();
  const {getRunTitle} = useTitles();
  const {data: runs = []} = useCompletedRuns(date);
  const completedPrayers = listCompletedPrayers(runs);
  const routineRuns = groupBy(
    runs.filter(run => !isAfterPrayerRoutine(run.routineId)),
    run => run.routineId,
  ).map(([run]) => run);
  if (completedPrayers.length + routineRuns.length === 0) {
    return null;
  }

  return (
    <Card style={styles.card}>
      <AppText role="heading" variant="label" color="textSecondary">
        {t('home.afterPrayer')}
      </AppText>
      <View style={styles.prayers}>
        {PRAYERS.map(prayer => {
          const name = t(`common.prayers.${prayer}`);
          const isCompleted = completedPrayers.includes(prayer);
          const status = t(
            isCompleted ? 'home.completed' : 'history.spoken.empty',
          );
          return (
            <View
              key={prayer}
              accessible
              aria-label={`${name}, ${status}`}
              style={styles.prayer}>
              <IconBadge
                name={isCompleted ? 'check-bold' : PRAYER_ICONS[prayer]}
                isRound
                color={isCompleted ? 'onPrimary' : 'textSecondary'}
                backgroundColor={isCompleted ? 'primary' : 'background'}
              />
              <AppText variant="small" color="textSecondary" isCompact>
                {name}
              </AppText>
            </View>
          );
        })}
      </View>
      {routineRuns.map(run => {
        const title = getRunTitle(run);
        return (
          <View
            key={run.routineId}
            accessible
            aria-label={`${title}, ${t('home.completed')}`}
            style={styles.routine}>
            <Icon name="check-circle" color="primary" />
            <AppText style={styles.title}>{title}</AppText>
          </View>
        );
      })}
    </Card>
  );
};

const styles = StyleSheet.create({
  card: {gap: spacing.md},
  prayers: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    gap: spacing.xs,
  },
  prayer: {alignItems: 'center', gap: spacing.xs, minWidth: '17%'},
  routine: {flexDirection: 'row', alignItems: 'center', gap: spacing.sm},
  title: {flex: 1},
});

export default DayPracticeCard;
