import {useState} from 'react';
import {useTheme} from '../../contexts/ThemeContext';
import {formatEditableNumber} from '../../i18n/formatNumber';
import {MAX_REMINDER_OFFSET_MINUTES} from '../../model/limits';
import {
  DEFAULT_CLOCK_TIMING,
  DEFAULT_PRAYER_TIMING,
} from '../../model/reminder/practiceReminders';
import type {Prayer} from '../../model/routine/prayers';
import type {ReminderTiming} from '../../model/sync/practiceReminder';
import {parseAmount, type ParsedInput} from '../../model/userInput';
import {useInputField, type InputField} from '../common/useInputField';

/** Keeps the values of both kinds of timing while the user switches. */
interface TimingValues {
  timingKind: ReminderTiming['kind'];
  time: string;
  prayer: Prayer;
}

export interface TimingForm {
  values: TimingValues;
  setValues(values: Partial<TimingValues>): void;
  offsetField: InputField<number>;
  /** Undefined while the minutes are invalid. */
  timing: ReminderTiming | undefined;
}

function parseOffset(text: string): ParsedInput<number> {
  return parseAmount(text, MAX_REMINDER_OFFSET_MINUTES);
}

function buildTiming(
  {timingKind, time, prayer}: TimingValues,
  offset: ParsedInput<number>,
): ReminderTiming | undefined {
  if (timingKind === 'clock') {
    return {kind: 'clock', time};
  }
  return offset.isValid
    ? {kind: 'prayer', prayer, offsetMinutes: offset.value}
    : undefined;
}

export function useTimingForm(initialTiming: ReminderTiming): TimingForm {
  const {locale} = useTheme();
  const {time, prayer, offsetMinutes} = {
    ...DEFAULT_CLOCK_TIMING,
    ...DEFAULT_PRAYER_TIMING,
    ...initialTiming,
  };
  const [values, setValues] = useState<TimingValues>({
    timingKind: initialTiming.kind,
    time,
    prayer,
  });
  const offsetField = useInputField(
    parseOffset,
    formatEditableNumber(offsetMinutes, locale),
  );
  return {
    values,
    setValues: patch => setValues(previous => ({...previous, ...patch})),
    offsetField,
    timing: buildTiming(values, parseOffset(offsetField.fieldProps.value)),
  };
}
