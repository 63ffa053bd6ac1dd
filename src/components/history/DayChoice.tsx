import React from 'react';
import {useTranslation} from 'react-i18next';
import {useTheme} from '../../contexts/ThemeContext';
import {useToday} from '../../hooks/goal/useProgress';
import {getDayTitle} from '../../i18n/titles';
import {addDays, type LocalDate} from '../../utils/dates';
import Chip from '../common/Chip';
import ChipGroup from '../common/ChipGroup';

interface DayChoiceProps {
  date: LocalDate;
  onSelectDate: (date: LocalDate) => void;
  onOpenCalendar: () => void;
}

const DayChoice: React.FC<DayChoiceProps> = ({
  date,
  onSelectDate,
  onOpenCalendar,
}) => {
  const {t} = useTranslation();
  const {locale} = useTheme();
  const today = useToday();
  const recentDates = [today, addDays(today, -1)];
  const isOtherDay = !recentDates.includes(date);
  return (
    <ChipGroup aria-label={t('history.entry.day')}>
      {recentDates.map(recentDate => (
        <Chip
          key={recentDate}
          isStretched
          title={getDayTitle(recentDate, today, t, locale)}
          isSelected={recentDate === date}
          onPress={() => onSelectDate(recentDate)}
        />
      ))}
      <Chip
        isStretched
        title={
          isOtherDay
            ? getDayTitle(date, today, t, locale)
            : t('history.entry.otherDay')
        }
        isSelected={isOtherDay}
        onPress={onOpenCalendar}
      />
    </ChipGroup>
  );
};

export default DayChoice;
