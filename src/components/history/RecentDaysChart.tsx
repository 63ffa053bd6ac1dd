import React from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {useTheme} from '../../contexts/ThemeContext';
import {formatShortDate} from '../../i18n/formatDate';
import {isGoalMet, type DailyTotal} from '../../model/goal/progress';
import {radius, spacing} from '../../theme/spacing';
import {sumBy} from '../../utils/arrays';
import AppText from '../common/AppText';
import Card from '../common/Card';

const PLOT_HEIGHT = 96;
const MIN_BAR_HEIGHT = 3;

interface RecentDaysChartProps {
  /** Consecutive days ending today. */
  days: DailyTotal[];
}

/** A bar for each day's total, under a line at that day's goal. */
const RecentDaysChart: React.FC<RecentDaysChartProps> = ({days}) => {
  const {t} = useTranslation();
  const {colors, locale} = useTheme();
  const highest = Math.max(...days.map(day => day.total));
  const scale = PLOT_HEIGHT / Math.max(highest, ...days.map(day => day.goal));
  const goalColor = {backgroundColor: colors.highlight};

  const getBarColor = (day: DailyTotal): string => {
    if (day.total === 0) {
      return colors.track;
    }
    return isGoalMet(day) ? colors.primary : colors.heatmapHigh;
  };
  return (
    <Card
      accessible
      role="img"
      aria-label={t('history.chart.description', {
        total: sumBy(days, day => day.total),
        highest,
        goalDays: days.filter(isGoalMet).length,
      })}
      style={styles.card}>
      <View style={styles.captions}>
        <AppText variant="bodyStrong">{t('history.chart.title')}</AppText>
        <AppText variant="small" color="textSecondary">
          {t('history.chart.highest', {value: highest})}
        </AppText>
      </View>
      <View style={styles.plot}>
        {days.map(day => (
          <View key={day.date} style={styles.column}>
            <View
              style={[
                styles.bar,
                {
                  height: Math.max(MIN_BAR_HEIGHT, day.total * scale),
                  backgroundColor: getBarColor(day),
                },
              ]}
            />
            <View
              style={[
                styles.goalLine,
                goalColor,
                {bottom: day.goal * scale - 1},
              ]}
            />
          </View>
        ))}
      </View>
      <View style={styles.captions}>
        <AppText variant="small" color="textSecondary" isCompact>
          {formatShortDate(days[0].date, locale)}
        </AppText>
        <View style={styles.legend}>
          <View style={[styles.legendLine, goalColor]} />
          <AppText variant="small" color="textSecondary" isCompact>
            {t('history.chart.goal')}
          </AppText>
        </View>
        <AppText variant="small" color="textSecondary" isCompact>
          {t('common.today')}
        </AppText>
      </View>
    </Card>
  );
};

const styles = StyleSheet.create({
  card: {gap: spacing.sm},
  captions: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.sm,
  },
  plot: {flexDirection: 'row', height: PLOT_HEIGHT, marginTop: spacing.xs},
  column: {flex: 1, alignItems: 'center', justifyContent: 'flex-end'},
  bar: {width: '62%', borderRadius: radius.full},
  goalLine: {position: 'absolute', width: '100%', height: 2},
  legend: {flexDirection: 'row', alignItems: 'center', gap: spacing.xs},
  legendLine: {width: spacing.lg, height: 2},
});

export default RecentDaysChart;
