import {useCallback, useState} from 'react';
import {useStores} from '../../contexts/StoresContext';
import {
  deriveDayEntries,
  type DayEntries,
} from '../../model/history/dayEntries';
import type {DailyTotal} from '../../model/goal/progress';
import type {Database} from '../../platform/database';
import {loadDayRecords} from '../../services/db/entryRepository';
import {
  buildEntryDeletion,
  buildManualEntryWrite,
  type ManualEntry,
} from '../../services/db/entryStatements';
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
  const {saveEdit, deviceId, dependencies} = useStores();
  const [sessionId] = useState(dependencies.generateId);
  return entry =>
    saveEdit(
      buildManualEntryWrite(
        {...entry, sessionId, deviceId},
        dependencies.clock,
      ),
    );
}

export function useDeleteEntry(
  date: LocalDate,
): (parentId: string) => Promise<void> {
  const {saveEdit, dependencies} = useStores();
  return parentId =>
    saveEdit(buildEntryDeletion(parentId, date, dependencies.clock.now()));
}
