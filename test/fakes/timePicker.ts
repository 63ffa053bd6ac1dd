import {createElement} from 'react';
import type {TimePicker} from '../../src/platform/timePicker';

/** A host text input; `fireEvent.changeText` picks an HH:mm time. */
export const FakeTimePicker: TimePicker = ({
  value,
  onChange,
  accessibilityLabel,
}) =>
  createElement('TextInput', {
    value,
    onChangeText: onChange,
    accessibilityLabel,
  });
