import {useCallback, useState} from 'react';
import {useServices} from '../../contexts/ServicesContext';
import {
  deriveDayEntries,
  type DayEntries,
} from '../../model/history/dayEntries';
import type {DailyTotal} from '../../model/goal/progress';
import type {Database} from '../../platform/database';
import {loadDayRecords} from '../../services/db/entryRepository';
import {type ManualEntry} from '../../services/db/entryStatements';
import {addManualEntry, deleteEntry} from '../../services/history/entryActions';
import type {LocalDate} from '../../utils/dates';
import {useToday} from '../goal/useProgress';
import {useScreenQuery} from '../common/useScreenQuery';
import type {ScreenTask} from '../common/useScreenTask';

export function useDayEntries(
  date: LocalDate,
): ScreenTask<DayEntries & {day: DailyTotal}> {
  const today = useToday();
  return useScreenQuery(
    useCallback(
      async (database: Database) => {
        const records = await loadDayRecords(database, today, date);
        return {day: records, ...deriveDayEntries(records)};
      },
      [today, date],
    ),
  );
}

/** Saves one manual entry per mount, so a retried save cannot double it. */
export function useSaveEntry(): (
  entry: Omit<ManualEntry, 'sessionId' | 'deviceId'>,
) => Promise<void> {
  const services = useServices();
  const [sessionId] = useState(services.dependencies.generateId);
  return entry => addManualEntry(services, {...entry, sessionId});
}

export function useDeleteEntry(
  date: LocalDate,
): (parentId: string) => Promise<void> {
  const services = useServices();
  return parentId => deleteEntry(services, {parentId, date});
}
