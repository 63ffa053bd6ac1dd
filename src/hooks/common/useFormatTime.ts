import {useServices} from '../../contexts/ServicesContext';
import {useTheme} from '../../contexts/ThemeContext';
import {formatTimeOfDay} from '../../i18n/formatDate';
import {getMinuteOfDay} from '../../utils/dates';

/** Formats the local time of `timestamp` in the device's hour cycle. */
export function useFormatTime(): (timestamp: number) => string {
  const {clock, deviceLocale} = useServices().dependencies;
  const {locale} = useTheme();
  return timestamp =>
    formatTimeOfDay(
      getMinuteOfDay(timestamp, clock),
      locale,
      deviceLocale.uses24HourClock(),
    );
}
