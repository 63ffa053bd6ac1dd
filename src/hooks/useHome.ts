import {useCallback} from 'react';
import {useStores} from '../contexts/StoresContext';
import type {Counter} from '../model/counter';
import {deriveDailyPractice} from '../model/dailyPractice';
import {suggestPrayer, type Prayer, type PrayerChoice} from '../model/prayers';
import type {DailyTotal} from '../model/progress';
import {
  DAILY_ROUTINE_IDS,
  suggestDailyRoutine,
  type DailyRoutineId,
} from '../model/routines';
import {
  deriveSequence,
  findResumableRun,
  type Sequence,
} from '../model/sequence';
import type {Database} from '../platform/database';
import {loadHomeData} from '../services/db/homeRepository';
import {useFocusedStore} from './useFocusedStore';
import {useToday} from './useProgress';
import {useScreenQuery} from './useScreenQuery';
import type {ScreenTask} from './useScreenTask';

export interface RoutineOffer {
  routineId: DailyRoutineId;
  /** Has a `run` when this device can resume one. */
  sequence: Sequence;
  isCompleted: boolean;
  isSuggested: boolean;
}

interface HomeContent {
  previousDays: DailyTotal[];
  completedPrayers: Prayer[];
  suggestedPrayer: PrayerChoice;
  routineOffers: RoutineOffer[];
  lastUsedCounter: Counter | undefined;
}

export function useHome(): ScreenTask<HomeContent> {
  const {deviceId, timeStore, dependencies} = useStores();
  const today = useToday();
  const minuteOfDay = useFocusedStore(timeStore, state => state.minuteOfDay);
  const query = useScreenQuery(
    useCallback(
      (database: Database) => loadHomeData(database, deviceId, today),
      [deviceId, today],
    ),
  );
  if (query.status !== 'loaded') {
    return query;
  }

  const {previousDays, lastUsedCounter, runRecords} = query.data;
  const now = dependencies.clock.now();
  const {completedPrayers, completedRoutineIds} = deriveDailyPractice(
    runRecords,
    now,
    dependencies.clock,
  );
  const routineOffers = DAILY_ROUTINE_IDS.map(routineId => {
    const run = findResumableRun(
      runRecords,
      deviceId,
      now,
      candidate => candidate.routineId === routineId,
    );
    return {
      routineId,
      sequence: deriveSequence(routineId, 'none', run, runRecords),
      isCompleted: completedRoutineIds.includes(routineId),
      isSuggested: routineId === suggestDailyRoutine(minuteOfDay),
    };
  });
  return {
    ...query,
    data: {
      previousDays,
      completedPrayers,
      suggestedPrayer: suggestPrayer(minuteOfDay, completedPrayers),
      routineOffers,
      lastUsedCounter,
    },
  };
}
