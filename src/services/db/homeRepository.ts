import {deriveCounter, type Counter} from '../../model/counter/counter';
import type {CountingRecords} from '../../model/counter/countingChanges';
import type {LongTermProgress} from '../../model/goal/longTermProgress';
import type {DailyTotal} from '../../model/goal/progress';
import type {RunTime} from '../../model/routine/runs';
import type {Database} from '../../platform/database';
import {addDays, type LocalDate} from '../../utils/dates';
import {loadCounterRecords} from './counterRepository';
import {loadDailyTotals} from './dailyTotalRepository';
import {loadLatestTap} from './latestTapRepository';
import {loadLongTermProgress} from './longTermGoalRepository';
import {loadCurrentRunRecords} from './runRepository';

export interface HomeData {
  /** The days with counts among the six before today. */
  previousDays: DailyTotal[];
  runRecords: CountingRecords;
  goalProgresses: LongTermProgress[];
  lastUsedCounter: Counter | undefined;
}

export async function loadHomeData(
  database: Database,
  deviceId: string,
  today: LocalDate,
  time: RunTime,
): Promise<HomeData> {
  const key = await loadLatestTap(database, {
    now: time.now,
    includesUndoneTaps: false,
  });
  const counter =
    key &&
    deriveCounter(
      key,
      await loadCounterRecords(database, key, deviceId),
      deviceId,
    );
  const isFinishedLabel = counter?.label && !counter.activeSession;
  return {
    goalProgresses: await loadLongTermProgress(database, today),
    previousDays: await loadDailyTotals(
      database,
      addDays(today, -6),
      addDays(today, -1),
    ),
    runRecords: await loadCurrentRunRecords(database, deviceId, today, time),
    lastUsedCounter: isFinishedLabel ? undefined : counter,
  };
}
