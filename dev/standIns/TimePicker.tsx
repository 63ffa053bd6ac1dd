import React from 'react';
import type {TimePickerProps} from '../../src/platform/timePicker';
import './TimePicker.css';

const TimePicker: React.FC<TimePickerProps> = ({
  value,
  onChange,
  colorScheme,
  accessibilityLabel,
}) => (
  <input
    type="time"
    dir="ltr"
    className="time-picker"
    required
    aria-label={accessibilityLabel}
    style={{colorScheme}}
    value={value}
    onChange={({target}) => target.value && onChange(target.value)}
  />
);

export default TimePicker;
