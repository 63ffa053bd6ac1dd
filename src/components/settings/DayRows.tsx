import React from 'react';
import {useTranslation} from 'react-i18next';
import {useServices} from '../../contexts/ServicesContext';
import {useTheme} from '../../contexts/ThemeContext';
import {useIslamicDay} from '../../hooks/home/useIslamicDay';
import {useSyncedSetting} from '../../hooks/settings/useSettings';
import {formatHijriDate, formatTimeOfDay} from '../../i18n/formatDate';
import {DAY_START_HOURS} from '../../model/schedule/countingDate';
import {HIJRI_ADJUSTMENTS} from '../../model/schedule/islamicDay';
import AppText from '../common/AppText';
import Card from '../common/Card';
import ChoiceRow from './ChoiceRow';

const DayRows: React.FC = () => {
  const {t} = useTranslation();
  const {locale} = useTheme();
  const {deviceLocale} = useServices().dependencies;
  const {date} = useIslamicDay();
  const [dayStartHour, setDayStartHour] = useSyncedSetting('dayStartHour');
  const [adjustment, setAdjustment] = useSyncedSetting('hijriAdjustment');

  const getHourTitle = (hour: number): string =>
    hour === 0
      ? t('settings.dayStart.midnight')
      : formatTimeOfDay(hour * 60, locale, deviceLocale.uses24HourClock());

  return (
    <>
      <ChoiceRow
        icon="weather-sunset-up"
        title={t('settings.dayStart.title')}
        hint={t('settings.dayStart.hint')}
        options={DAY_START_HOURS}
        selectedOption={dayStartHour}
        getOptionTitle={getHourTitle}
        onSelect={setDayStartHour}
      />
      <ChoiceRow
        icon="star-crescent"
        title={t('settings.hijri.title')}
        hint={t('settings.hijri.hint')}
        options={HIJRI_ADJUSTMENTS}
        selectedOption={adjustment}
        getOptionTitle={option => t(`settings.hijri.adjustments.${option}`)}
        onSelect={setAdjustment}
        preview={
          <Card isTinted>
            <AppText variant="heading" align="center">
              {formatHijriDate(date, locale, adjustment)}
            </AppText>
          </Card>
        }
      />
    </>
  );
};

export default DayRows;
