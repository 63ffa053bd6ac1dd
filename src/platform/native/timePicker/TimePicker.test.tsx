import DateTimePicker, {
  DateTimePickerAndroid,
} from '@react-native-community/datetimepicker';
import {fireEvent, render, screen} from '@testing-library/react-native';
import React from 'react';
import {Platform} from 'react-native';
import TimePicker from './TimePicker';

jest.mock('react-native-localize', () => ({uses24HourClock: () => true}));

function renderPicker(
  platform: 'ios' | 'android',
  language = 'en',
  numberingSystem = 'latn',
) {
  jest.replaceProperty(Platform, 'OS', platform);
  const onChange = jest.fn();
  render(
    <TimePicker
      value="20:00"
      onChange={onChange}
      language={language}
      numberingSystem={numberingSystem}
      colorScheme="light"
      accessibilityLabel="Reminder time"
    />,
  );
  return onChange;
}

function addMinutes(date: Date, minuteCount: number) {
  return new Date(date.getTime() + minuteCount * 60_000);
}

describe('TimePicker', () => {
  it('reports the time of the iOS spinner as HH:mm', () => {
    const onChange = renderPicker('ios');
    const {value} = screen.UNSAFE_getByType(DateTimePicker).props;

    fireEvent(screen.getByLabelText('Reminder time'), 'change', {
      nativeEvent: {timestamp: addMinutes(value, 65).getTime()},
    });

    expect(onChange).toHaveBeenCalledWith('21:05');
  });

  it('reports the time of the Android dialog as HH:mm', () => {
    jest
      .spyOn(DateTimePickerAndroid, 'open')
      .mockImplementation(({value, onValueChange}) =>
        onValueChange({}, addMinutes(value, -1200)),
      );
    const onChange = renderPicker('android');

    fireEvent.press(screen.getByRole('button', {name: 'Reminder time'}));

    expect(onChange).toHaveBeenCalledWith('00:00');
  });

  it('shows Arabic-Indic digits in Arabic on Android', () => {
    renderPicker('android', 'ar', 'arab');

    expect(screen.getByText('٢٠:٠٠')).toBeOnTheScreen();
  });

  it('passes the numbering system to the iOS spinner', () => {
    renderPicker('ios', 'ar', 'latn');

    expect(screen.UNSAFE_getByType(DateTimePicker).props.locale).toBe(
      'ar@hours=h23;numbers=latn',
    );
  });
});
