import type {UseQueryResult} from '@tanstack/react-query';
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
import {RECORD_TYPES} from '../../model/sync/records';
import {loadHomeData, type HomeData} from '../../services/db/homeRepository';
import {useFocusedStore} from '../common/useFocusedStore';
import {useRecordQuery} from '../common/queries';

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

export function useHome(): UseQueryResult<HomeContent> {
  const {deviceId, timeStore, dependencies} = useServices();
  const minuteOfDay = useFocusedStore(timeStore, state => state.minuteOfDay);

  const selectContent = ({
    previousDays,
    lastUsedCounter,
    runRecords,
  }: HomeData): HomeContent => {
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
      previousDays,
      completedPrayers,
      suggestedPrayer: suggestPrayer(minuteOfDay, completedPrayers),
      routineOffers,
      lastUsedCounter,
    };
  };
  return useRecordQuery(
    ['home'],
    RECORD_TYPES,
    (database, today) =>
      loadHomeData(database, deviceId, today, dependencies.clock.now()),
    selectContent,
  );
}
