import {useShallow} from 'zustand/react/shallow';
import {useServices} from '../../contexts/ServicesContext';
import {getIslamicDay, type IslamicDay} from '../../model/schedule/islamicDay';
import type {TimeState} from '../../stores/timeStore';
import {useFocusedStore} from '../common/useFocusedStore';

export function useIslamicDay(): IslamicDay {
  return useFocusedStore(
    useServices().timeStore,
    useShallow((time: TimeState) =>
      getIslamicDay(time.schedule, time.currentMinute),
    ),
  );
}
