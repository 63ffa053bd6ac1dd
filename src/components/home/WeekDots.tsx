import React from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {useTheme} from '../../contexts/ThemeContext';
import {CALENDAR_NAMES} from '../../i18n/calendarNames';
import {isGoalMet, type DailyTotal} from '../../model/goal/progress';
import {radius, spacing} from '../../theme/spacing';
import {getWeekday, listDatesEndingOn, type LocalDate} from '../../utils/dates';
import AppText from '../common/AppText';
import Icon from '../common/Icon';

interface WeekDotsProps {
  today: LocalDate;
  days: DailyTotal[];
}

/** The seven days ending today; a day whose goal was met has a check mark. */
const WeekDots: React.FC<WeekDotsProps> = ({today, days}) => {
  const {t} = useTranslation();
  const {colors, language} = useTheme();
  const goalDates = days.filter(isGoalMet).map(day => day.date);
  return (
    <View
      accessible
      role="img"
      aria-label={t('home.week', {count: goalDates.length})}
      style={styles.week}>
      {listDatesEndingOn(today, 7).map(date => {
        const isMet = goalDates.includes(date);
        const openStyle =
          date === today
            ? [styles.today, {borderColor: colors.highlight}]
            : {backgroundColor: colors.track};
        return (
          <View key={date} style={styles.day}>
            <View
              style={[
                styles.dot,
                isMet ? {backgroundColor: colors.primary} : openStyle,
              ]}>
              {isMet && <Icon name="check-bold" size={11} color="onPrimary" />}
            </View>
            <AppText
              variant="small"
              color="textSecondary"
              fontSize={11}
              isCompact>
              {CALENDAR_NAMES[language].weekdayInitials[getWeekday(date)]}
            </AppText>
          </View>
        );
      })}
    </View>
  );
};

const styles = StyleSheet.create({
  week: {flexDirection: 'row', justifyContent: 'space-between', maxWidth: 220},
  day: {alignItems: 'center', gap: spacing.xs},
  dot: {
    width: 17,
    height: 17,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.full,
  },
  today: {borderWidth: 2},
});

export default WeekDots;
