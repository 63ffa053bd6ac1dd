import React from 'react';
import {useTheme} from '../../contexts/ThemeContext';
import {formatNumber} from '../../i18n/formatNumber';
import {splitDate, type LocalDate} from '../../utils/dates';
import AppText, {type AppTextProps} from '../common/AppText';

interface CalendarDayNumberProps
  extends Pick<AppTextProps, 'color' | 'aria-hidden'> {
  date: LocalDate;
}

const CalendarDayNumber: React.FC<CalendarDayNumberProps> = ({
  date,
  ...textProps
}) => {
  const {locale} = useTheme();
  return (
    <AppText
      variant="small"
      fontSize={locale.numberingSystem === 'arab' ? 15 : 13}
      align="center"
      isCompact
      {...textProps}>
      {formatNumber(splitDate(date).day, locale)}
    </AppText>
  );
};

export default React.memo(CalendarDayNumber);
