import type {UseQueryResult} from '@tanstack/react-query';
import {useState} from 'react';
import {useServices} from '../../contexts/ServicesContext';
import type {CounterKey} from '../../model/counter/counter';
import type {DailyTotal} from '../../model/goal/progress';
import {
  deriveDayEntries,
  type DayEntries,
  type DayEntry,
} from '../../model/history/dayEntries';
import {RECORD_TYPES} from '../../model/sync/records';
import {loadDayRecords} from '../../services/db/entryRepository';
import {addManualEntry, deleteEntry} from '../../services/history/entryActions';
import type {LocalDate} from '../../utils/dates';
import {useFormMutation, type FormMutation} from '../common/mutations';
import {useRecordQuery} from '../common/queries';

type EntryInput = CounterKey & {date: LocalDate; count: number};

export function useDayEntries(
  date: LocalDate,
): UseQueryResult<DayEntries & {day: DailyTotal}> {
  const {readLibrary} = useServices();
  return useRecordQuery(['dayEntries', date], RECORD_TYPES, async database => {
    const records = await loadDayRecords(database, date);
    return {day: records, ...deriveDayEntries(records, readLibrary())};
  });
}

/** Saves one manual entry per mount, so a retried save cannot double it. */
export function useAddEntry(onSuccess: () => void): FormMutation<EntryInput> {
  const services = useServices();
  const [sessionId] = useState(services.dependencies.generateId);
  return useFormMutation(
    (entry: EntryInput) => addManualEntry(services, {...entry, sessionId}),
    onSuccess,
  );
}

export function useDeleteEntry(): (entry: DayEntry) => Promise<void> {
  const services = useServices();
  return entry => deleteEntry(services, entry);
}
