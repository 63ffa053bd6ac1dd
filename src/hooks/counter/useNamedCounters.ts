import type {UseQueryResult} from '@tanstack/react-query';
import type {GeneralCounterSummary} from '../../model/counter/counter';
import {loadGeneralCounters} from '../../services/db/counterRepository';
import {loadLabels} from '../../services/db/entryRepository';
import {useRecordQuery} from '../common/queries';

export function useGeneralCounters(): UseQueryResult<GeneralCounterSummary[]> {
  return useRecordQuery(
    ['generalCounters'],
    ['counterSession', 'tally'],
    loadGeneralCounters,
  );
}

export function useLabels(): UseQueryResult<string[]> {
  return useRecordQuery(['labels'], ['counterSession'], loadLabels);
}
