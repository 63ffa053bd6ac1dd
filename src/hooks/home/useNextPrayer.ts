import {useServices} from '../../contexts/ServicesContext';
import {useTheme} from '../../contexts/ThemeContext';
import {formatTimeOfDay} from '../../i18n/formatDate';
import type {Prayer} from '../../model/routine/prayers';
import {getNextPrayer} from '../../model/schedule/periods';
import {roundEstimate} from '../../model/schedule/schedule';
import {getMinuteOfDay} from '../../utils/dates';
import {useFocusedStore} from '../common/useFocusedStore';

/** `time` is formatted, and rounded because it is an estimate. */
export function useNextPrayer(): {prayer: Prayer; time: string} {
  const {timeStore, dependencies} = useServices();
  const {clock, deviceLocale} = dependencies;
  const {locale} = useTheme();
  const {schedule, currentMinute} = useFocusedStore(timeStore, time => time);
  const {prayer, timestamp} = getNextPrayer(schedule, currentMinute);
  return {
    prayer,
    time: formatTimeOfDay(
      getMinuteOfDay(roundEstimate(timestamp), clock),
      locale,
      deviceLocale.uses24HourClock(),
    ),
  };
}
