import React from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {useTheme} from '../../contexts/ThemeContext';
import {useLargeText} from '../../hooks/common/useLargeText';
import {useToday} from '../../hooks/goal/useProgress';
import {formatShortDate} from '../../i18n/formatDate';
import {listGoalSegments, type ChartDay} from '../../model/history/chart';
import {spacing} from '../../theme/spacing';
import {sumBy} from '../../utils/arrays';
import AppText from '../common/AppText';
import Card from '../common/Card';

const PLOT_HEIGHT = 96;
const MIN_BAR_HEIGHT = 3;
const BAR_WIDTH_FRACTION = 0.62;

interface DailyChartProps {
  title: string;
  /** At least one day, consecutive and ascending. */
  days: ChartDay[];
  /** Names the line that is drawn at each day's `goal`. */
  goalLabel?: string;
  /** Replaces the spoken title, total and highest day. */
  description?: string;
}

/** A bar for each day's total, under a line at that day's goal. */
const DailyChart: React.FC<DailyChartProps> = ({
  title,
  days,
  goalLabel,
  description,
}) => {
  const {t} = useTranslation();
  const {colors, locale} = useTheme();
  const today = useToday();
  const isLargeText = useLargeText();
  const lastDate = days[days.length - 1].date;
  const highest = Math.max(...days.map(day => day.total));
  const scale =
    PLOT_HEIGHT / Math.max(1, highest, ...days.map(day => day.goal ?? 0));
  const goalColor = {backgroundColor: colors.highlight};

  const getPlotWidth = (dayCount: number): `${number}%` =>
    `${(100 * dayCount) / days.length}%`;
  const getBarColor = (day: ChartDay): string => {
    if (day.total === 0) {
      return colors.track;
    }
    return day.total >= (day.goal ?? 0) ? colors.primary : colors.heatmapHigh;
  };
  const legend = goalLabel !== undefined && (
    <View style={styles.legend}>
      <View style={[styles.legendLine, goalColor]} />
      <AppText variant="small" color="textSecondary" isCompact>
        {goalLabel}
      </AppText>
    </View>
  );
  return (
    <Card
      accessible
      role="img"
      aria-label={
        description ??
        t('history.chart.summary', {
          title,
          total: sumBy(days, day => day.total),
          highest,
        })
      }
      style={styles.card}>
      <View style={styles.captions}>
        <AppText variant="bodyStrong">{title}</AppText>
        <AppText variant="small" color="textSecondary">
          {t('history.chart.highest', {value: highest})}
        </AppText>
      </View>
      <View style={styles.plot}>
        {days.map(day => (
          <View
            key={day.date}
            style={[
              styles.bar,
              {
                width: getPlotWidth(BAR_WIDTH_FRACTION),
                height: Math.max(MIN_BAR_HEIGHT, day.total * scale),
                backgroundColor: getBarColor(day),
              },
            ]}
          />
        ))}
        {listGoalSegments(days).map(({goal, startIndex, dayCount}) => (
          <View
            key={startIndex}
            style={[
              styles.goalLine,
              goalColor,
              {
                start: getPlotWidth(startIndex),
                width: getPlotWidth(dayCount),
                bottom: goal * scale - 1,
              },
            ]}
          />
        ))}
      </View>
      <View style={styles.captions}>
        <AppText variant="small" color="textSecondary" isCompact>
          {formatShortDate(days[0].date, locale)}
        </AppText>
        {!isLargeText && legend}
        <AppText variant="small" color="textSecondary" isCompact>
          {lastDate === today
            ? t('common.today')
            : formatShortDate(lastDate, locale)}
        </AppText>
      </View>
      {isLargeText && legend}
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
  plot: {
    flexDirection: 'row',
    alignItems: 'flex-end',
    justifyContent: 'space-around',
    height: PLOT_HEIGHT,
    marginTop: spacing.xs,
  },
  bar: {maxWidth: spacing.xl, borderRadius: spacing.sm},
  goalLine: {position: 'absolute', height: 2},
  legend: {flexDirection: 'row', alignItems: 'center', gap: spacing.xs},
  legendLine: {width: spacing.lg, height: 2},
});

export default DailyChart;
