import {useStores} from '../../contexts/StoresContext';
import type {Progress} from '../../model/goal/progress';
import type {LocalDate} from '../../utils/dates';
import {useFocusedStore} from '../common/useFocusedStore';

/** Re-renders on every tap while the screen is focused. */
export function useProgress(): Progress {
  return useFocusedStore(useStores().progressStore, state => state.progress);
}

export function useToday(): LocalDate {
  const {progressStore} = useStores();
  return useFocusedStore(progressStore, state => state.progress.date);
}
