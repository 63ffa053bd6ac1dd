import React from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {useTheme} from '../../contexts/ThemeContext';
import {describeDayTotal} from '../../i18n/descriptions';
import {formatLongDate} from '../../i18n/formatDate';
import {formatNumber} from '../../i18n/formatNumber';
import {getHeatLevel} from '../../model/history/history';
import type {DailyTotal} from '../../model/goal/progress';
import {MIN_TOUCH_SIZE, radius} from '../../theme/spacing';
import {splitDate, type LocalDate} from '../../utils/dates';
import AppText from '../common/AppText';
import Touchable from '../common/Touchable';
import {HEAT_COLORS} from './heatColors';

interface CalendarDayProps {
  date: LocalDate;
  today: LocalDate;
  day: DailyTotal | undefined;
  onSelectDate: (date: LocalDate) => void;
}

/** One bead of the calendar. A day after today without counts is only its number. */
const CalendarDay: React.FC<CalendarDayProps> = ({
  date,
  today,
  day,
  onSelectDate,
}) => {
  const {t} = useTranslation();
  const {colors, locale} = useTheme();
  const isUpcoming = date > today && day === undefined;
  const level = getHeatLevel(day);
  const {fill, text} = HEAT_COLORS[level];
  const dayNumber = (
    <AppText
      variant="small"
      fontSize={locale.numberingSystem === 'arab' ? 15 : 13}
      color={text}
      align="center"
      isCompact>
      {formatNumber(splitDate(date).day, locale)}
    </AppText>
  );
  if (isUpcoming) {
    return (
      <View aria-hidden style={styles.cell}>
        {dayNumber}
      </View>
    );
  }
  const isToday = date === today;
  return (
    <Touchable
      aria-label={t(`history.spoken.${isToday ? 'today' : 'day'}`, {
        date: formatLongDate(date, locale),
        status: describeDayTotal(day, t),
      })}
      onPress={() => onSelectDate(date)}
      style={styles.cell}>
      <View
        style={[
          styles.ring,
          {borderColor: isToday ? colors.highlight : colors.surface},
        ]}>
        <View style={[styles.bead, {backgroundColor: colors[fill]}]}>
          {dayNumber}
          {level === 'goalMet' && (
            <View style={[styles.dot, {backgroundColor: colors[text]}]} />
          )}
        </View>
      </View>
    </Touchable>
  );
};

const styles = StyleSheet.create({
  // Seven cells of the minimum touch size do not fit the narrowest phones.
  cell: {
    minWidth: 0,
    minHeight: MIN_TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
  },
  ring: {
    width: '100%',
    maxWidth: MIN_TOUCH_SIZE,
    aspectRatio: 1,
    padding: 1.5,
    borderWidth: 2,
    borderRadius: radius.full,
  },
  bead: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.full,
  },
  dot: {
    position: 'absolute',
    bottom: '9%',
    width: 4,
    height: 4,
    borderRadius: radius.full,
  },
});

export default React.memo(CalendarDay);
