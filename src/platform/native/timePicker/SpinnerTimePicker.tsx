import DateTimePicker from '@react-native-community/datetimepicker';
import React from 'react';
import {StyleSheet} from 'react-native';
import type {TimePickerProps} from '../../timePicker';
import {deviceLocale} from '../deviceLocale';
import {PICKER_TIME_ZONE, toPickerDate, toTimeOfDay} from './pickerDate';

/** A bare language would replace the device's 12- or 24-hour setting. */
function getLocaleIdentifier(
  language: string,
  numberingSystem: string,
): string {
  const hourCycle = deviceLocale.uses24HourClock() ? 'h23' : 'h12';
  return `${language}@hours=${hourCycle};numbers=${numberingSystem}`;
}

const SpinnerTimePicker: React.FC<TimePickerProps> = ({
  value,
  onChange,
  language,
  numberingSystem,
  colorScheme,
  accessibilityLabel,
}) => (
  <DateTimePicker
    mode="time"
    display="spinner"
    value={toPickerDate(value)}
    timeZoneName={PICKER_TIME_ZONE}
    onValueChange={(_event, date) => onChange(toTimeOfDay(date))}
    locale={getLocaleIdentifier(language, numberingSystem)}
    themeVariant={colorScheme}
    accessibilityLabel={accessibilityLabel}
    style={styles.picker}
  />
);

const styles = StyleSheet.create({
  picker: {alignSelf: 'center'},
});

export default SpinnerTimePicker;
