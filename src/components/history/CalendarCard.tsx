import React, {useState} from 'react';
import {useToday} from '../../hooks/goal/useProgress';
import {useMonthTotals} from '../../hooks/history/useHistory';
import type {LocalDate} from '../../utils/dates';
import {getMonthEnd, getMonthStart} from '../../utils/months';
import MonthCalendar from '../common/MonthCalendar';
import QueryResult from '../common/QueryResult';
import CalendarDay from './CalendarDay';
import CalendarDayNumber from './CalendarDayNumber';

interface CalendarCardProps {
  /** Paging stops at this date's month. */
  earliestDate: LocalDate;
  /** Its month is shown first; the default is today. */
  initialDate?: LocalDate;
  onSelectDate: (date: LocalDate) => void;
}

/** The heatmap of one month. A day after today without counts is only its number. */
const CalendarCard: React.FC<CalendarCardProps> = ({
  earliestDate,
  initialDate,
  onSelectDate,
}) => {
  const today = useToday();
  // Undefined selects the current month, also after the month changes.
  const [pagedDate, setPagedDate] = useState(initialDate);
  const monthStart = getMonthStart(pagedDate ?? today);
  const totals = useMonthTotals(monthStart);

  const renderDay = (date: LocalDate): React.ReactNode => {
    if (totals.isPending) {
      return null;
    }
    const day = totals.data?.find(total => total.date === date);
    return date > today && day === undefined ? (
      <CalendarDayNumber date={date} color="textSecondary" aria-hidden />
    ) : (
      <CalendarDay
        date={date}
        isToday={date === today}
        day={day}
        onSelectDate={onSelectDate}
      />
    );
  };
  return (
    <MonthCalendar
      monthStart={monthStart}
      hasPreviousMonth={monthStart > earliestDate}
      hasNextMonth={getMonthEnd(monthStart) < today}
      onShowMonth={date =>
        setPagedDate(date < getMonthStart(today) ? date : undefined)
      }
      renderDay={renderDay}
      fallback={totals.isError ? <QueryResult query={totals} /> : undefined}
    />
  );
};

export default CalendarCard;
