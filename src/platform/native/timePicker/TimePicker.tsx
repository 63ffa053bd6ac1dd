import React from 'react';
import {Platform} from 'react-native';
import type {TimePickerProps} from '../../timePicker';
import DialogTimePicker from './DialogTimePicker';
import SpinnerTimePicker from './SpinnerTimePicker';

const TimePicker: React.FC<TimePickerProps> = props =>
  Platform.OS === 'android' ? (
    <DialogTimePicker {...props} />
  ) : (
    <SpinnerTimePicker {...props} />
  );

export default TimePicker;
