import {useState} from 'react';
import {useServices} from '../../contexts/ServicesContext';
import {useTheme} from '../../contexts/ThemeContext';
import {formatEditableNumber} from '../../i18n/formatNumber';
import {
  MAX_PRACTICE_REMINDER_COUNT,
  MAX_REMINDER_OFFSET_MINUTES,
} from '../../model/limits';
import {
  DEFAULT_CLOCK_TIMING,
  DEFAULT_PRAYER_TIMING,
  suggestRule,
  type ReminderRule,
} from '../../model/reminder/practiceReminders';
import type {Prayer} from '../../model/routine/prayers';
import type {
  PracticeReminder,
  ReminderSubject,
  ReminderTiming,
} from '../../model/sync/practiceReminder';
import {parseAmount, type ParsedInput} from '../../model/userInput';
import {
  addPracticeReminder,
  deletePracticeReminder,
  savePracticeReminder,
} from '../../services/reminder/practiceReminderActions';
import {useFormMutation, type FormMutation} from '../common/mutations';
import {useInputField, type InputField} from '../common/useInputField';
import {
  useReminderSwitch,
  type PracticeReminders,
} from './usePracticeReminders';

/** Keeps the values of both kinds of timing while the user switches. */
interface FormValues {
  timingKind: ReminderTiming['kind'];
  time: string;
  prayer: Prayer;
  weekdays: number[];
}

export interface ReminderForm {
  values: FormValues;
  setValues(values: Partial<FormValues>): void;
  offsetField: InputField<number>;
  /** Undefined while the minutes are invalid or no weekday is chosen. */
  rule: ReminderRule | undefined;
  isAtLimit: boolean;
  /** The edited reminder is off on this device, and a save leaves it off. */
  isOff: boolean;
  saving: FormMutation<PracticeReminder>;
  deletion: FormMutation;
  submitForm(): void;
}

function parseOffset(text: string): ParsedInput<number> {
  return parseAmount(text, MAX_REMINDER_OFFSET_MINUTES);
}

function buildRule(
  subject: ReminderSubject,
  {timingKind, time, prayer, weekdays}: FormValues,
  offset: ParsedInput<number>,
): ReminderRule | undefined {
  if (weekdays.length === 0) {
    return undefined;
  }
  if (timingKind === 'clock') {
    return {subject, weekdays, timing: {kind: 'clock', time}};
  }
  return offset.isValid
    ? {
        subject,
        weekdays,
        timing: {kind: 'prayer', prayer, offsetMinutes: offset.value},
      }
    : undefined;
}

/** Without `editedReminder`, the form adds a reminder of `subject`. */
export function useReminderForm(
  {reminders, library}: PracticeReminders,
  subject: ReminderSubject,
  editedReminder: PracticeReminder | undefined,
  onDone: () => void,
): ReminderForm {
  const services = useServices();
  const {clock, generateId} = services.dependencies;
  const {locale} = useTheme();
  const [id] = useState(editedReminder?.id ?? generateId);
  const {timing, weekdays} = editedReminder ?? suggestRule(subject, library);
  const {time, prayer, offsetMinutes} = {
    ...DEFAULT_CLOCK_TIMING,
    ...DEFAULT_PRAYER_TIMING,
    ...timing,
  };
  const [values, setValues] = useState<FormValues>({
    timingKind: timing.kind,
    time,
    prayer,
    weekdays,
  });
  const offsetField = useInputField(
    parseOffset,
    formatEditableNumber(offsetMinutes, locale),
  );
  const rule = buildRule(
    subject,
    values,
    parseOffset(offsetField.fieldProps.value),
  );
  const saveReminder = editedReminder
    ? savePracticeReminder
    : addPracticeReminder;
  const saving = useFormMutation(
    (reminder: PracticeReminder) => saveReminder(services, reminder),
    onDone,
  );
  const {isOn} = useReminderSwitch(id);
  const otherCount = reminders.filter(reminder => reminder.id !== id).length;

  return {
    values,
    setValues: patch => setValues(previous => ({...previous, ...patch})),
    offsetField,
    rule,
    isAtLimit: !editedReminder && otherCount >= MAX_PRACTICE_REMINDER_COUNT,
    isOff: editedReminder !== undefined && !isOn,
    saving,
    deletion: useFormMutation(
      () => deletePracticeReminder(services, id),
      onDone,
    ),
    submitForm: () => {
      offsetField.validate();
      if (rule) {
        const createdAt = editedReminder?.createdAt ?? clock.now();
        saving.mutate({...rule, id, createdAt});
      }
    },
  };
}
