import {useTranslation} from 'react-i18next';
import {useServices} from '../../contexts/ServicesContext';
import {useTheme} from '../../contexts/ThemeContext';
import {CALENDAR_NAMES} from '../../i18n/calendarNames';
import {joinPhrases} from '../../i18n/joinPhrases';
import {getFirstWeekday, listWeekdays} from '../../utils/months';

interface Weekdays {
  /** From the first weekday of the device's region; 0 is Sunday. */
  orderedWeekdays: number[];
  /** For example "Every day" or "Mon · Thu". */
  describeWeekdays(weekdays: readonly number[]): string;
}

export function useWeekdays(): Weekdays {
  const {t} = useTranslation();
  const {language} = useTheme();
  const {deviceLocale} = useServices().dependencies;
  const orderedWeekdays = listWeekdays(
    getFirstWeekday(deviceLocale.getRegion()),
  );
  return {
    orderedWeekdays,
    describeWeekdays: weekdays => {
      const names = orderedWeekdays
        .filter(weekday => weekdays.includes(weekday))
        .map(weekday => CALENDAR_NAMES[language].shortWeekdays[weekday]);
      if (names.length === 0) {
        return t('common.weekdays.none');
      }
      return names.length === orderedWeekdays.length
        ? t('common.weekdays.all')
        : joinPhrases(names, language);
    },
  };
}
