import {useCallback} from 'react';
import {useServices} from '../../contexts/ServicesContext';
import type {Counter} from '../../model/counter/counter';
import {deriveDailyPractice} from '../../model/routine/dailyPractice';
import {
  suggestPrayer,
  type Prayer,
  type PrayerChoice,
} from '../../model/routine/prayers';
import type {DailyTotal} from '../../model/goal/progress';
import {
  DAILY_ROUTINE_IDS,
  getBuiltInRoutine,
  suggestDailyRoutine,
  type DailyRoutineId,
} from '../../model/routine/routines';
import {
  deriveSequence,
  findResumableRun,
  type Sequence,
} from '../../model/routine/sequence';
import type {Database} from '../../platform/database';
import {loadHomeData} from '../../services/db/homeRepository';
import {useFocusedStore} from '../common/useFocusedStore';
import {useToday} from '../goal/useProgress';
import {useScreenQuery} from '../common/useScreenQuery';
import type {ScreenTask} from '../common/useScreenTask';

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
  const {deviceId, timeStore, dependencies} = useServices();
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
      sequence: deriveSequence(
        getBuiltInRoutine(routineId),
        'none',
        run,
        runRecords,
      ),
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
