import React, {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {useTheme} from '../../contexts/ThemeContext';
import {useToday} from '../../hooks/goal/useProgress';
import {formatLongDate} from '../../i18n/formatDate';
import {spacing} from '../../theme/spacing';
import {addDays, type LocalDate} from '../../utils/dates';
import Chip from '../common/Chip';
import ChipGroup from '../common/ChipGroup';
import ListGroup from '../common/ListGroup';
import ListRow from '../common/ListRow';
import EndDateSheet from './EndDateSheet';

const DAY_COUNT_PRESETS = [7, 40, 100];

interface EndDateFieldProps {
  endDate: LocalDate | null;
  /** The count a day that finishes the goal on `endDate`. */
  dailyAmount: number | undefined;
  onChange: (endDate: LocalDate | null) => void;
}

const EndDateField: React.FC<EndDateFieldProps> = ({
  endDate,
  dailyAmount,
  onChange,
}) => {
  const {t} = useTranslation();
  const {locale} = useTheme();
  const today = useToday();
  const [isCalendarOpen, setIsCalendarOpen] = useState(false);
  const options = [
    {title: t('longTermGoal.form.noEndDate'), date: null},
    ...DAY_COUNT_PRESETS.map(count => ({
      title: t('longTermGoal.form.dayCount', {count}),
      date: addDays(today, count - 1),
    })),
  ];
  return (
    <View style={styles.field}>
      <ListGroup title={t('longTermGoal.form.endDate')}>
        <ListRow
          testID="goal-end-date"
          icon="calendar-month-outline"
          title={
            endDate === null
              ? t('history.entry.chooseDay')
              : formatLongDate(endDate, locale)
          }
          caption={
            dailyAmount === undefined
              ? undefined
              : t('longTermGoal.form.dailyAmount', {value: dailyAmount})
          }
          onPress={() => setIsCalendarOpen(true)}
        />
      </ListGroup>
      <ChipGroup aria-label={t('longTermGoal.form.endDate')}>
        {options.map(({title, date}) => (
          <Chip
            key={title}
            isStretched
            title={title}
            isSelected={date === endDate}
            onPress={() => onChange(date)}
          />
        ))}
      </ChipGroup>
      {isCalendarOpen && (
        <EndDateSheet
          endDate={endDate}
          onSelect={date => {
            onChange(date);
            setIsCalendarOpen(false);
          }}
          onClose={() => setIsCalendarOpen(false)}
        />
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  field: {gap: spacing.sm},
});

export default EndDateField;
