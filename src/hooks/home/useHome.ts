import type {UseQueryResult} from '@tanstack/react-query';
import {useServices} from '../../contexts/ServicesContext';
import type {Counter} from '../../model/counter/counter';
import {
  deriveDailyPractice,
  suggestPrayer,
} from '../../model/routine/dailyPractice';
import {type Prayer, type PrayerChoice} from '../../model/routine/prayers';
import type {DailyTotal} from '../../model/goal/progress';
import {
  DAILY_ROUTINE_IDS,
  getBuiltInRoutine,
  type DailyRoutineId,
} from '../../model/routine/routines';
import {deriveSequence, type Sequence} from '../../model/routine/sequence';
import {findResumableRun} from '../../model/routine/runs';
import {findPeriod, isInPeriod} from '../../model/schedule/periods';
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
  const {currentMinute: now, schedule} = useFocusedStore(
    timeStore,
    state => state,
  );

  const selectContent = ({
    previousDays,
    lastUsedCounter,
    runRecords,
  }: HomeData): HomeContent => {
    const context = {now, schedule, deviceId};
    const {completedPrayers, completedRoutineIds} = deriveDailyPractice(
      runRecords,
      context,
    );
    const routineOffers = DAILY_ROUTINE_IDS.map(routineId => {
      const run = findResumableRun(runRecords, context, routineId);
      return {
        routineId,
        sequence: deriveSequence(
          getBuiltInRoutine(routineId),
          'none',
          run,
          runRecords,
        ),
        isCompleted: completedRoutineIds.includes(routineId),
        isSuggested: isInPeriod(findPeriod(schedule, routineId, now), now),
      };
    });
    return {
      previousDays,
      completedPrayers,
      suggestedPrayer: suggestPrayer(completedPrayers, context),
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
