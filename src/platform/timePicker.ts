import type React from 'react';

export interface TimePickerProps {
  /** HH:mm, 24-hour. */
  value: string;
  onChange: (value: string) => void;
  /** The interface language, such as `tr`. */
  language: string;
  numberingSystem: 'latn' | 'arab';
  colorScheme: 'light' | 'dark';
  accessibilityLabel: string;
}

/** An inline control that a sheet places above its Save button. */
export type TimePicker = React.ComponentType<TimePickerProps>;
