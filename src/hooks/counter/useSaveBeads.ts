import {useServices} from '../../contexts/ServicesContext';
import type {CounterKey} from '../../model/counter/counter';
import {addBeads, removeBeads} from '../../services/counter/beadActions';
import {useFormMutation, type FormMutation} from '../common/mutations';

export function useSaveBeads(
  key: CounterKey,
  mode: 'add' | 'remove',
  onSuccess: () => void,
): FormMutation<number> {
  const services = useServices();
  const saveBeads = mode === 'add' ? addBeads : removeBeads;
  return useFormMutation(
    (count: number) => saveBeads(services, key, count),
    onSuccess,
  );
}
