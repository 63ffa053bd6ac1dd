import React from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {useTheme} from '../../contexts/ThemeContext';
import {useWeekdays} from '../../hooks/common/useWeekdays';
import {CALENDAR_NAMES} from '../../i18n/calendarNames';
import {MIN_TOUCH_SIZE, radius, spacing} from '../../theme/spacing';
import AppText from './AppText';
import SectionHeader from './SectionHeader';
import Touchable from './Touchable';

interface WeekdayPickerProps {
  /** Ascending; 0 is Sunday. */
  weekdays: readonly number[];
  onChange: (weekdays: number[]) => void;
}

const WeekdayPicker: React.FC<WeekdayPickerProps> = ({weekdays, onChange}) => {
  const {t} = useTranslation();
  const {colors, language} = useTheme();
  const {orderedWeekdays, describeWeekdays} = useWeekdays();
  const names = CALENDAR_NAMES[language];
  return (
    <View style={styles.picker}>
      <SectionHeader
        title={t('common.weekdays.title')}
        summary={describeWeekdays(weekdays)}
      />
      <View style={styles.days}>
        {orderedWeekdays.map(weekday => {
          const isSelected = weekdays.includes(weekday);
          const backgroundColor = isSelected ? colors.primary : colors.surface;
          const toggleWeekday = (): void =>
            onChange(
              isSelected
                ? weekdays.filter(other => other !== weekday)
                : [...weekdays, weekday].sort(),
            );
          return (
            <Touchable
              key={weekday}
              role="checkbox"
              aria-checked={isSelected}
              aria-label={names.weekdays[weekday]}
              onPress={toggleWeekday}
              style={styles.day}>
              <View style={[styles.circle, {backgroundColor}]}>
                <AppText
                  variant="label"
                  color={isSelected ? 'onPrimary' : 'text'}
                  isCompact>
                  {names.weekdayInitials[weekday]}
                </AppText>
              </View>
            </Touchable>
          );
        })}
      </View>
    </View>
  );
};

const styles = StyleSheet.create({
  picker: {gap: spacing.sm},
  // Seven targets of the minimum size are wider than the column at 320 pt.
  days: {flexDirection: 'row', justifyContent: 'center'},
  day: {flex: 1, alignItems: 'center', justifyContent: 'center'},
  circle: {
    width: '88%',
    maxWidth: MIN_TOUCH_SIZE + spacing.xs,
    aspectRatio: 1,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.full,
  },
});

export default WeekdayPicker;
