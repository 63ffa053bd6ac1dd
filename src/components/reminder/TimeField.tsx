import React from 'react';
import {useTranslation} from 'react-i18next';
import {useServices} from '../../contexts/ServicesContext';
import {useTheme} from '../../contexts/ThemeContext';

interface TimeFieldProps {
  /** HH:mm. */
  time: string;
  onChange: (time: string) => void;
}

const TimeField: React.FC<TimeFieldProps> = ({time, onChange}) => {
  const {t} = useTranslation();
  const {language, locale, colorScheme} = useTheme();
  const {TimePicker} = useServices().dependencies;
  return (
    <TimePicker
      value={time}
      onChange={onChange}
      language={language}
      numberingSystem={locale.numberingSystem}
      colorScheme={colorScheme}
      accessibilityLabel={t('reminders.times.picker')}
    />
  );
};

export default TimeField;
