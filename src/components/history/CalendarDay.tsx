import React from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {useTheme} from '../../contexts/ThemeContext';
import {describeDayTotal} from '../../i18n/descriptions';
import {formatLongDate} from '../../i18n/formatDate';
import {getHeatLevel} from '../../model/history/history';
import type {DailyTotal} from '../../model/goal/progress';
import {MIN_TOUCH_SIZE, radius} from '../../theme/spacing';
import type {LocalDate} from '../../utils/dates';
import Touchable from '../common/Touchable';
import CalendarDayNumber from './CalendarDayNumber';
import {HEAT_COLORS} from './heatColors';

/** Holds today's ring and its gap from the bead. */
const BEAD_MARGIN = 3.5;

interface CalendarDayProps {
  date: LocalDate;
  isToday: boolean;
  day: DailyTotal | undefined;
  onSelectDate: (date: LocalDate) => void;
}

/** One bead of the calendar. */
const CalendarDay: React.FC<CalendarDayProps> = ({
  date,
  isToday,
  day,
  onSelectDate,
}) => {
  const {t} = useTranslation();
  const {colors, locale} = useTheme();
  const level = getHeatLevel(day);
  const {fill, text} = HEAT_COLORS[level];
  return (
    <Touchable
      aria-label={t(`history.spoken.${isToday ? 'today' : 'day'}`, {
        date: formatLongDate(date, locale),
        status: describeDayTotal(day, t),
      })}
      onPress={() => onSelectDate(date)}
      style={styles.cell}>
      <View style={[styles.bead, {backgroundColor: colors[fill]}]}>
        <CalendarDayNumber date={date} color={text} />
        {level === 'goalMet' && (
          <View style={[styles.dot, {backgroundColor: colors[text]}]} />
        )}
        {isToday && (
          <View style={[styles.ring, {borderColor: colors.highlight}]} />
        )}
      </View>
    </Touchable>
  );
};

const styles = StyleSheet.create({
  // Seven cells of the minimum touch size do not fit the narrowest phones.
  cell: {
    minWidth: 0,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: BEAD_MARGIN,
  },
  bead: {
    width: '100%',
    maxWidth: MIN_TOUCH_SIZE - 2 * BEAD_MARGIN,
    aspectRatio: 1,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.full,
  },
  ring: {
    position: 'absolute',
    inset: -BEAD_MARGIN,
    borderWidth: 2,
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
