import {useEffect, useState} from 'react';
import {useServices} from '../../contexts/ServicesContext';
import {subscribeToEvent} from '../../services/appEvents';
import type {LocalDate} from '../../utils/dates';

/** The date that the latest change took a tap from, unless that was today. */
export function useUndoneDate(): LocalDate | undefined {
  const {events, readToday} = useServices();
  const [undoneDate, setUndoneDate] = useState<LocalDate>();
  useEffect(
    () =>
      subscribeToEvent(events, 'countingChanged', changes => {
        const date = changes.find(change => change.kind === 'removeTaps')
          ?.tallyKey.date;
        setUndoneDate(date && date !== readToday() ? date : undefined);
      }),
    [events, readToday],
  );
  return undoneDate;
}
