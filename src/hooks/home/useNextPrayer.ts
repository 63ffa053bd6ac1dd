import {useServices} from '../../contexts/ServicesContext';
import {useTheme} from '../../contexts/ThemeContext';
import {formatTimeOfDay} from '../../i18n/formatDate';
import type {Prayer} from '../../model/routine/prayers';
import {getNextPrayer} from '../../model/schedule/periods';
import {getMinuteOfDay, MINUTE_MS} from '../../utils/dates';
import {useFocusedStore} from '../common/useFocusedStore';

const ROUNDING_MS = 5 * MINUTE_MS;

/** `time` is formatted, and rounded because it is an estimate. */
export function useNextPrayer(): {prayer: Prayer; time: string} {
  const {timeStore, dependencies} = useServices();
  const {clock, deviceLocale} = dependencies;
  const {locale} = useTheme();
  const {schedule, currentMinute} = useFocusedStore(timeStore, time => time);
  const {prayer, timestamp} = getNextPrayer(schedule, currentMinute);
  const roundedTimestamp = Math.round(timestamp / ROUNDING_MS) * ROUNDING_MS;
  return {
    prayer,
    time: formatTimeOfDay(
      getMinuteOfDay(roundedTimestamp, clock),
      locale,
      deviceLocale.uses24HourClock(),
    ),
  };
}
