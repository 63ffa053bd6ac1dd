import React, {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {AccessibilityInfo, StyleSheet, View} from 'react-native';
import {useServices} from '../../contexts/ServicesContext';
import {useTheme} from '../../contexts/ThemeContext';
import {useMonthTotals} from '../../hooks/history/useHistory';
import {useToday} from '../../hooks/goal/useProgress';
import {useSettings} from '../../hooks/settings/useSettings';
import {CALENDAR_NAMES} from '../../i18n/calendarNames';
import {formatHijriMonths, formatMonth} from '../../i18n/formatDate';
import {spacing} from '../../theme/spacing';
import {addDays, type LocalDate} from '../../utils/dates';
import {
  getFirstWeekday,
  getMonthEnd,
  getMonthStart,
  listMonthWeeks,
  listWeekdays,
} from '../../utils/months';
import AppText from '../common/AppText';
import Card from '../common/Card';
import IconButton from '../common/IconButton';
import QueryResult from '../common/QueryResult';
import CalendarDay from './CalendarDay';

interface CalendarCardProps {
  /** Paging stops at this date's month. */
  earliestDate: LocalDate;
  /** Its month is shown first; the default is today. */
  initialDate?: LocalDate;
  onSelectDate: (date: LocalDate) => void;
}

/** The heatmap of one month. */
const CalendarCard: React.FC<CalendarCardProps> = ({
  earliestDate,
  initialDate,
  onSelectDate,
}) => {
  const {t} = useTranslation();
  const {language, locale} = useTheme();
  const hijriAdjustment = useSettings(state => state.hijriAdjustment);
  const firstWeekday = getFirstWeekday(
    useServices().dependencies.deviceLocale.getRegion(),
  );
  const today = useToday();
  // Undefined selects the current month, also after the month changes.
  const [pagedDate, setPagedDate] = useState(initialDate);
  const monthStart = getMonthStart(pagedDate ?? today);
  const monthEnd = getMonthEnd(monthStart);
  const totals = useMonthTotals(monthStart);
  const days = totals.data ?? [];

  const showMonth = (date: LocalDate): void => {
    setPagedDate(date < getMonthStart(today) ? date : undefined);
    AccessibilityInfo.announceForAccessibility(formatMonth(date, locale));
  };
  return (
    <Card style={styles.card}>
      <View style={styles.header}>
        <IconButton
          icon="chevron-left"
          label={t('history.calendar.previousMonth')}
          disabled={monthStart <= earliestDate}
          onPress={() => showMonth(addDays(monthStart, -1))}
        />
        <View style={styles.fill}>
          <AppText role="heading" variant="bodyStrong" align="center">
            {formatMonth(monthStart, locale)}
          </AppText>
          <AppText variant="caption" color="textSecondary" align="center">
            {formatHijriMonths(monthStart, locale, hijriAdjustment)}
          </AppText>
        </View>
        <IconButton
          icon="chevron-right"
          label={t('history.calendar.nextMonth')}
          disabled={monthEnd >= today}
          onPress={() => showMonth(addDays(monthEnd, 1))}
        />
      </View>
      {totals.isError ? (
        <QueryResult query={totals} />
      ) : (
        <View>
          <View aria-hidden testID="calendar-weekdays" style={styles.weekdays}>
            {listWeekdays(firstWeekday).map(weekday => (
              <View key={weekday} style={styles.fill}>
                <AppText
                  variant="small"
                  color="textSecondary"
                  align="center"
                  isCompact>
                  {CALENDAR_NAMES[language].weekdayInitials[weekday]}
                </AppText>
              </View>
            ))}
          </View>
          {listMonthWeeks(monthStart, firstWeekday).map((week, weekIndex) => (
            <View key={weekIndex} testID="calendar-week" style={styles.week}>
              {week.map((date, columnIndex) => (
                <View key={columnIndex} style={styles.fill}>
                  {date && (
                    <CalendarDay
                      date={date}
                      today={today}
                      day={days.find(day => day.date === date)}
                      onPress={() => onSelectDate(date)}
                    />
                  )}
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
  header: {flexDirection: 'row', alignItems: 'center'},
  weekdays: {flexDirection: 'row', paddingBottom: spacing.xs},
  week: {flexDirection: 'row'},
  fill: {flex: 1},
});

export default CalendarCard;
