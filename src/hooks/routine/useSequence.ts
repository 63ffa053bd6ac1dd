import {useServices} from '../../contexts/ServicesContext';
import type {SequenceStoreState} from '../../stores/sequenceStore';
import {useFocusedStore} from '../common/useFocusedStore';

export function useSequence<Slice>(
  selectSlice: (state: SequenceStoreState) => Slice,
): Slice {
  return useFocusedStore(useServices().sequenceStore, selectSlice);
}

export function useSequenceDispatch(): SequenceStoreState['dispatchAction'] {
  return useServices().sequenceStore.getState().dispatchAction;
}
