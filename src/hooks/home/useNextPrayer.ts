import {useServices} from '../../contexts/ServicesContext';
import type {Prayer} from '../../model/routine/prayers';
import {getNextPrayer} from '../../model/schedule/periods';
import {roundEstimate} from '../../model/schedule/schedule';
import {useFocusedStore} from '../common/useFocusedStore';
import {useFormatTime} from '../common/useFormatTime';

/** `time` is formatted, and rounded because it is an estimate. */
export function useNextPrayer(): {prayer: Prayer; time: string} {
  const {timeStore} = useServices();
  const formatTime = useFormatTime();
  const {schedule, currentMinute} = useFocusedStore(timeStore, time => time);
  const {prayer, timestamp} = getNextPrayer(schedule, currentMinute);
  return {prayer, time: formatTime(roundEstimate(timestamp))};
}
