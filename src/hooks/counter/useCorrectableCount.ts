import {useServices} from '../../contexts/ServicesContext';
import type {CounterKey} from '../../model/counter/counter';
import {loadCorrectableTallies} from '../../services/db/correctionRepository';
import {sumBy} from '../../utils/arrays';
import {useRecordQuery} from '../common/queries';

/** The most that `removeBeads` can remove from `key`; 0 until it has loaded. */
export function useCorrectableCount(key: CounterKey): number {
  const {deviceId} = useServices();
  const {data = []} = useRecordQuery(
    ['correctableTallies', key.dhikrId, key.label],
    ['counterSession', 'tally'],
    (database, today) => loadCorrectableTallies(database, key, deviceId, today),
  );
  return sumBy(data, tally => tally.count);
}
