import {DateTimePickerAndroid} from '@react-native-community/datetimepicker';
import React from 'react';
import {PlatformColor, Pressable, StyleSheet, Text} from 'react-native';
import {toArabicIndicDigits, toLatinDigits} from '../../../utils/digits';
import type {TimePickerProps} from '../../timePicker';
import {deviceLocale} from '../deviceLocale';
import {PICKER_TIME_ZONE, toPickerDate, toTimeOfDay} from './pickerDate';

function formatTime(time: string, language: string, is24Hour: boolean): string {
  return is24Hour
    ? time
    : new Intl.DateTimeFormat(language, {
        timeZone: PICKER_TIME_ZONE,
        hour: 'numeric',
        minute: '2-digit',
        hour12: true,
      }).format(toPickerDate(time));
}

/** Android has no inline picker: this shows the time and opens the dialog. */
const DialogTimePicker: React.FC<TimePickerProps> = ({
  value,
  onChange,
  language,
  numberingSystem,
  colorScheme,
  accessibilityLabel,
}) => {
  const is24Hour = deviceLocale.uses24HourClock();
  const convertDigits =
    numberingSystem === 'arab' ? toArabicIndicDigits : toLatinDigits;
  const timeText = convertDigits(formatTime(value, language, is24Hour));
  const color = PlatformColor(`@color/primary_${colorScheme}`);
  const backgroundColor = PlatformColor(`@color/surface_tinted_${colorScheme}`);

  const openDialog = (): void => {
    DateTimePickerAndroid.open({
      mode: 'time',
      value: toPickerDate(value),
      timeZoneName: PICKER_TIME_ZONE,
      is24Hour,
      onValueChange: (_event, date) => onChange(toTimeOfDay(date)),
    });
  };

  return (
    <Pressable
      accessibilityRole="button"
      accessibilityLabel={accessibilityLabel}
      accessibilityValue={{text: timeText}}
      onPress={openDialog}
      style={({pressed}) => [
        styles.button,
        {backgroundColor},
        pressed && styles.pressed,
      ]}>
      <Text
        adjustsFontSizeToFit
        numberOfLines={1}
        style={[styles.time, language === 'ar' && styles.arabic, {color}]}>
        {timeText}
      </Text>
    </Pressable>
  );
};

const styles = StyleSheet.create({
  button: {alignItems: 'center', borderRadius: 16, padding: 24},
  pressed: {opacity: 0.7},
  time: {fontFamily: 'Sora-SemiBold', fontSize: 40},
  arabic: {fontFamily: 'IBMPlexSansArabic-SemiBold'},
});

export default DialogTimePicker;
