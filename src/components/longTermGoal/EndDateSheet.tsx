import React, {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {useTheme} from '../../contexts/ThemeContext';
import {useToday} from '../../hooks/goal/useProgress';
import {formatLongDate} from '../../i18n/formatDate';
import {formatNumber} from '../../i18n/formatNumber';
import {MIN_TOUCH_SIZE, radius} from '../../theme/spacing';
import {splitDate, type LocalDate} from '../../utils/dates';
import {getMonthStart} from '../../utils/months';
import AppText from '../common/AppText';
import MonthCalendar, {SIX_WEEK_HEIGHT} from '../common/MonthCalendar';
import Sheet from '../common/Sheet';
import Touchable from '../common/Touchable';

interface EndDateSheetProps {
  endDate: LocalDate | null;
  onSelect: (date: LocalDate) => void;
  onClose: () => void;
}

/** A calendar of today and the later dates. */
const EndDateSheet: React.FC<EndDateSheetProps> = ({
  endDate,
  onSelect,
  onClose,
}) => {
  const {t} = useTranslation();
  const {colors, locale} = useTheme();
  const today = useToday();
  const [pagedDate, setPagedDate] = useState(
    endDate !== null && endDate > today ? endDate : today,
  );
  const monthStart = getMonthStart(pagedDate);

  const renderDay = (date: LocalDate): React.ReactNode => (
    <Touchable
      aria-label={formatLongDate(date, locale)}
      aria-selected={date === endDate}
      disabled={date < today}
      onPress={() => onSelect(date)}
      style={styles.day}>
      <View
        style={[
          styles.bead,
          date === endDate && {backgroundColor: colors.primary},
        ]}>
        <AppText
          variant="label"
          color={date === endDate ? 'onPrimary' : 'text'}
          align="center"
          isCompact>
          {formatNumber(splitDate(date).day, locale)}
        </AppText>
      </View>
    </Touchable>
  );
  return (
    <Sheet title={t('longTermGoal.form.endDate')} onClose={onClose}>
      <View style={styles.calendar}>
        <MonthCalendar
          monthStart={monthStart}
          hasPreviousMonth={monthStart > today}
          hasNextMonth
          onShowMonth={setPagedDate}
          renderDay={renderDay}
        />
      </View>
    </Sheet>
  );
};

const styles = StyleSheet.create({
  calendar: {minHeight: SIX_WEEK_HEIGHT},
  day: {minWidth: 0, alignItems: 'center', justifyContent: 'center'},
  bead: {
    width: '100%',
    maxWidth: MIN_TOUCH_SIZE,
    aspectRatio: 1,
    justifyContent: 'center',
    borderRadius: radius.full,
  },
});

export default EndDateSheet;
