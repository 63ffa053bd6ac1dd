import type {UseQueryResult} from '@tanstack/react-query';
import {useServices} from '../../contexts/ServicesContext';
import {deriveDayPlan, type DayPlan} from '../../model/home/dayPlan';
import {RECORD_TYPES} from '../../model/sync/records';
import {loadHomeData, type HomeData} from '../../services/db/homeRepository';
import {useRecordQuery} from '../common/queries';
import {useFocusedStore} from '../common/useFocusedStore';
import {useSettings} from '../settings/useSettings';

interface HomeContent extends Omit<HomeData, 'runRecords'> {
  plan: DayPlan;
}

/** Derives the plan again each minute, without rereading the database. */
export function useHome(): UseQueryResult<HomeContent> {
  const {deviceId, timeStore, dependencies} = useServices();
  const {currentMinute, schedule} = useFocusedStore(timeStore, time => time);
  const {afterPrayerRoutineId, enabledSteps, todayLayout} = useSettings(
    state => state.device,
  );
  return useRecordQuery(
    ['home'],
    RECORD_TYPES,
    (database, today) =>
      loadHomeData(database, deviceId, today, dependencies.clock.now()),
    ({runRecords, ...data}) => ({
      ...data,
      plan: deriveDayPlan(runRecords, {
        now: currentMinute,
        schedule,
        deviceId,
        afterPrayerRoutineId,
        enabledSteps,
        layout: todayLayout,
        goalProgresses: data.goalProgresses,
      }),
    }),
  );
}
