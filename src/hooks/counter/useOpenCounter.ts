import type {UseQueryResult} from '@tanstack/react-query';
import {useServices} from '../../contexts/ServicesContext';
import type {CounterKey} from '../../model/counter/counter';
import {
  chooseGeneralCounter,
  reopenGeneralCounter,
} from '../../services/counter/counterActions';
import {useStoreQuery} from '../common/queries';

/** Without `dhikrId` and `label`, reopens the chosen general counter. */
export function useOpenCounter({
  dhikrId,
  label,
  occasionTarget,
}: Partial<CounterKey> & {occasionTarget?: number} = {}): UseQueryResult<null> {
  const services = useServices();
  return useStoreQuery({dhikrId, label, occasionTarget}, () => {
    if (dhikrId) {
      return services.counterStore
        .getState()
        .openCounter({dhikrId, label: null}, occasionTarget);
    }
    return label === undefined
      ? reopenGeneralCounter(services)
      : chooseGeneralCounter(services, label);
  });
}
