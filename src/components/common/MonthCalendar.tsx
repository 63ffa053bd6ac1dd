import React from 'react';
import {useTranslation} from 'react-i18next';
import {AccessibilityInfo, StyleSheet, View} from 'react-native';
import {useServices} from '../../contexts/ServicesContext';
import {useTheme} from '../../contexts/ThemeContext';
import {useSettings} from '../../hooks/settings/useSettings';
import {CALENDAR_NAMES} from '../../i18n/calendarNames';
import {formatHijriMonths, formatMonth} from '../../i18n/formatDate';
import {MIN_TOUCH_SIZE, spacing} from '../../theme/spacing';
import {addDays, type LocalDate} from '../../utils/dates';
import {
  getFirstWeekday,
  getMonthEnd,
  listMonthWeeks,
  listWeekdays,
} from '../../utils/months';
import AppText from './AppText';
import Card from './Card';
import IconButton from './IconButton';

/** As a sheet's minimum height, it keeps paging from moving the month buttons. */
export const SIX_WEEK_HEIGHT = 372;

interface MonthCalendarProps {
  monthStart: LocalDate;
  hasPreviousMonth: boolean;
  hasNextMonth: boolean;
  /** Receives a date of the month to show. */
  onShowMonth: (date: LocalDate) => void;
  renderDay: (date: LocalDate) => React.ReactNode;
  /** Replaces the grid of days. */
  fallback?: React.ReactNode;
}

const MonthCalendar: React.FC<MonthCalendarProps> = ({
  monthStart,
  hasPreviousMonth,
  hasNextMonth,
  onShowMonth,
  renderDay,
  fallback,
}) => {
  const {t} = useTranslation();
  const {language, locale} = useTheme();
  const hijriAdjustment = useSettings(state => state.hijriAdjustment);
  const firstWeekday = getFirstWeekday(
    useServices().dependencies.deviceLocale.getRegion(),
  );

  const showMonth = (date: LocalDate): void => {
    onShowMonth(date);
    AccessibilityInfo.announceForAccessibility(formatMonth(date, locale));
  };
  return (
    <Card style={styles.card}>
      <View style={styles.header}>
        <IconButton
          icon="chevron-left"
          label={t('history.calendar.previousMonth')}
          disabled={!hasPreviousMonth}
          onPress={() => showMonth(addDays(monthStart, -1))}
        />
        <View style={styles.fill}>
          <AppText role="heading" variant="bodyStrong" align="center" isCompact>
            {formatMonth(monthStart, locale)}
          </AppText>
          <AppText
            variant="caption"
            color="textSecondary"
            align="center"
            isCompact>
            {formatHijriMonths(monthStart, locale, hijriAdjustment)}
          </AppText>
        </View>
        <IconButton
          icon="chevron-right"
          label={t('history.calendar.nextMonth')}
          disabled={!hasNextMonth}
          onPress={() => showMonth(addDays(getMonthEnd(monthStart), 1))}
        />
      </View>
      {fallback ?? (
        <View>
          <View aria-hidden testID="calendar-weekdays" style={styles.weekdays}>
            {listWeekdays(firstWeekday).map(weekday => (
              <AppText
                key={weekday}
                variant="small"
                color="textSecondary"
                align="center"
                isCompact
                style={styles.fill}>
                {CALENDAR_NAMES[language].weekdayInitials[weekday]}
              </AppText>
            ))}
          </View>
          {listMonthWeeks(monthStart, firstWeekday).map((week, weekIndex) => (
            <View key={weekIndex} testID="calendar-week" style={styles.week}>
              {week.map((date, columnIndex) => (
                <View key={columnIndex} style={styles.cell}>
                  {date && renderDay(date)}
                </View>
              ))}
            </View>
          ))}
        </View>
      )}
    </Card>
  );
};

const styles = StyleSheet.create({
  card: {gap: spacing.sm, padding: spacing.sm, paddingVertical: spacing.md},
  // The titles' height varies by month, which must not move the buttons.
  header: {flexDirection: 'row', alignItems: 'flex-start'},
  weekdays: {flexDirection: 'row', paddingBottom: spacing.xs},
  week: {flexDirection: 'row', minHeight: MIN_TOUCH_SIZE},
  cell: {flex: 1, justifyContent: 'center'},
  fill: {flex: 1},
});

export default MonthCalendar;
