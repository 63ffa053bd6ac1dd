import React from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, useWindowDimensions, View} from 'react-native';
import {useTheme} from '../../contexts/ThemeContext';
import {useLargeText} from '../../hooks/common/useLargeText';
import {useProgress} from '../../hooks/goal/useProgress';
import {useTitles} from '../../hooks/library/useTitles';
import {formatNumber} from '../../i18n/formatNumber';
import {
  getDailyAverage,
  RECENT_DAY_COUNT,
  type HistoryOverview,
} from '../../model/history/history';
import {getStreak} from '../../model/goal/progress';
import {spacing} from '../../theme/spacing';
import AppText from '../common/AppText';
import Card from '../common/Card';

const MIN_THREE_COLUMN_WIDTH = 375;

interface InsightsCardProps {
  overview: HistoryOverview;
}

const InsightsCard: React.FC<InsightsCardProps> = ({overview}) => {
  const {t} = useTranslation();
  const {getCounterTitle, getDhikrName} = useTitles();
  const {locale} = useTheme();
  const isNarrow = useWindowDimensions().width < MIN_THREE_COLUMN_WIDTH;
  const gridColumnCount = isNarrow ? 2 : 3;
  const columnCount = useLargeText() ? 1 : gridColumnCount;
  const {mostUsedKey} = overview;
  const week = getDailyAverage(overview, 7);
  const month = getDailyAverage(overview, RECENT_DAY_COUNT);
  const averages =
    month.coveredDayCount > week.coveredDayCount ? [week, month] : [week];
  const insights = [
    {
      label: t('history.insights.currentStreak'),
      value: getStreak(useProgress()),
    },
    {label: t('history.insights.bestStreak'), value: overview.bestStreak},
    {
      label: t('history.insights.monthGoalDays'),
      value: overview.monthGoalDayCount,
    },
    ...averages.map(({average, coveredDayCount}) => ({
      label: t('history.insights.average', {count: coveredDayCount}),
      value: average,
    })),
    {
      label: t('history.insights.mostUsed'),
      value: mostUsedKey.dhikrId
        ? getDhikrName(mostUsedKey.dhikrId)
        : getCounterTitle(mostUsedKey),
    },
  ];

  return (
    <Card style={styles.card}>
      {insights.map(({label, value}) => {
        const isNumber = typeof value === 'number';
        const text = isNumber ? formatNumber(value, locale) : value;
        return (
          <View
            key={label}
            accessible
            aria-label={`${label}: ${text}`}
            style={[
              isNarrow ? styles.wideInsight : styles.insight,
              {width: `${Math.floor(100 / columnCount)}%`},
            ]}>
            <View style={styles.value}>
              <AppText variant={isNumber ? 'title' : 'label'}>{text}</AppText>
            </View>
            <AppText variant="small" color="textSecondary">
              {label}
            </AppText>
          </View>
        );
      })}
    </Card>
  );
};

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    rowGap: spacing.md,
    paddingEnd: spacing.xs,
  },
  wideInsight: {paddingEnd: spacing.lg},
  insight: {paddingEnd: spacing.xs},
  value: {minHeight: 34, justifyContent: 'center'},
});

export default InsightsCard;
