import type {UseQueryResult} from '@tanstack/react-query';
import {useServices} from '../../contexts/ServicesContext';
import {listRunsCompletedOn} from '../../model/routine/dailyPractice';
import {
  COUNTING_RECORD_TYPES,
  type SequenceRun,
} from '../../model/sync/records';
import {loadCurrentRunRecords} from '../../services/db/runRepository';
import type {LocalDate} from '../../utils/dates';
import {useRecordQuery} from '../common/queries';

export function useCompletedRuns(
  date: LocalDate,
): UseQueryResult<SequenceRun[]> {
  const {deviceId, readSchedule} = useServices();
  return useRecordQuery(
    ['completedRuns', date],
    COUNTING_RECORD_TYPES,
    async database =>
      listRunsCompletedOn(
        await loadCurrentRunRecords(database, deviceId, date),
        date,
        readSchedule(),
      ),
  );
}
