import type {UseQueryResult} from '@tanstack/react-query';
import {useServices} from '../../contexts/ServicesContext';
import {deriveDayPlan, type DayPlan} from '../../model/home/dayPlan';
import {isCustomId} from '../../model/library/customDhikrs';
import {RECORD_TYPES} from '../../model/sync/records';
import {loadHomeData, type HomeData} from '../../services/db/homeRepository';
import {useRecordQuery} from '../common/queries';
import {useFocusedStore} from '../common/useFocusedStore';
import {useLibrary} from '../library/useLibrary';
import {useSettings} from '../settings/useSettings';

interface HomeContent extends Omit<HomeData, 'runRecords'> {
  plan: DayPlan;
}

/** Derives the plan again each minute, without rereading the database. */
export function useHome(): UseQueryResult<HomeContent> {
  const {deviceId, timeStore, dependencies, readSchedule} = useServices();
  const {currentMinute, schedule} = useFocusedStore(timeStore, time => time);
  const {afterPrayerRoutineId, enabledSteps, todayLayout} = useSettings(
    state => state.device,
  );
  const library = useLibrary();
  const isDeleted = (counter: HomeData['lastUsedCounter']): boolean =>
    !!counter?.dhikrId &&
    isCustomId(counter.dhikrId) &&
    !library.isDhikrAvailable(counter.dhikrId);
  return useRecordQuery(
    ['home'],
    RECORD_TYPES,
    (database, today) =>
      loadHomeData(database, deviceId, today, {
        now: dependencies.clock.now(),
        schedule: readSchedule(),
      }),
    ({runRecords, ...data}) => ({
      ...data,
      lastUsedCounter: isDeleted(data.lastUsedCounter)
        ? undefined
        : data.lastUsedCounter,
      plan: deriveDayPlan(runRecords, {
        now: currentMinute,
        schedule,
        deviceId,
        afterPrayerRoutineId,
        enabledSteps,
        layout: todayLayout,
        library,
        goalProgresses: data.goalProgresses,
      }),
    }),
  );
}
