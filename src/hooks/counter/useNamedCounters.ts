import type {UseQueryResult} from '@tanstack/react-query';
import {useServices} from '../../contexts/ServicesContext';
import type {GeneralCounterSummary} from '../../model/counter/counter';
import {
  chooseGeneralCounter,
  renameCounter,
} from '../../services/counter/counterActions';
import {loadGeneralCounters} from '../../services/db/counterRepository';
import {loadLabels} from '../../services/db/entryRepository';
import {useFormMutation, type FormMutation} from '../common/mutations';
import {useRecordQuery} from '../common/queries';

export function useGeneralCounters(): UseQueryResult<GeneralCounterSummary[]> {
  return useRecordQuery(
    ['generalCounters'],
    ['counterSession', 'tally'],
    loadGeneralCounters,
  );
}

export function useLabels(): UseQueryResult<string[]> {
  return useRecordQuery(['labels'], ['counterSession', 'tally'], loadLabels);
}

export function useChooseCounter(
  onSuccess: () => void,
): FormMutation<string | null> {
  const services = useServices();
  return useFormMutation(
    (label: string | null) => chooseGeneralCounter(services, label),
    onSuccess,
  );
}

export function useRenameCounter(
  label: string,
  onSuccess: () => void,
): FormMutation<string> {
  const services = useServices();
  return useFormMutation(
    (newLabel: string) => renameCounter(services, {label, newLabel}),
    onSuccess,
  );
}
