import {useServices} from '../../contexts/ServicesContext';
import type {Progress} from '../../model/goal/progress';
import type {LocalDate} from '../../utils/dates';
import {useFocusedStore} from '../common/useFocusedStore';

/** Re-renders on every tap while the screen is focused. */
export function useProgress(): Progress {
  return useFocusedStore(useServices().progressStore, state => state.progress);
}

export function useToday(): LocalDate {
  return useFocusedStore(useServices().timeStore, state => state.today);
}
