import {deriveCounter, type Counter} from '../../model/counter/counter';
import type {CountingRecords} from '../../model/counter/countingChanges';
import type {DailyTotal} from '../../model/goal/progress';
import type {Database} from '../../platform/database';
import {addDays, type LocalDate} from '../../utils/dates';
import {loadCounterRecords, loadLastUsedCounterKey} from './counterRepository';
import {loadDailyTotals} from './dailyTotalRepository';
import {loadCurrentRunRecords} from './runRepository';

export interface HomeData {
  /** The days with counts among the six before today. */
  previousDays: DailyTotal[];
  runRecords: CountingRecords;
  lastUsedCounter: Counter | undefined;
}

export async function loadHomeData(
  database: Database,
  deviceId: string,
  today: LocalDate,
): Promise<HomeData> {
  const key = await loadLastUsedCounterKey(database);
  return {
    previousDays: await loadDailyTotals(
      database,
      today,
      addDays(today, -6),
      addDays(today, -1),
    ),
    runRecords: await loadCurrentRunRecords(database, deviceId, today),
    lastUsedCounter:
      key &&
      deriveCounter(
        key,
        await loadCounterRecords(database, key, deviceId),
        deviceId,
      ),
  };
}
