import {useState} from 'react';
import {useServices} from '../../contexts/ServicesContext';
import {MAX_PRACTICE_REMINDER_COUNT} from '../../model/limits';
import {
  suggestRule,
  type ReminderRule,
} from '../../model/reminder/practiceReminders';
import type {
  PracticeReminder,
  ReminderSubject,
} from '../../model/sync/practiceReminder';
import {
  addPracticeReminder,
  deletePracticeReminder,
  savePracticeReminder,
} from '../../services/reminder/practiceReminderActions';
import {useFormMutation, type FormMutation} from '../common/mutations';
import {
  useReminderSwitch,
  type PracticeReminders,
} from './usePracticeReminders';
import {useTimingForm, type TimingForm} from './useTimingForm';

export interface ReminderForm extends TimingForm {
  weekdays: number[];
  setWeekdays(weekdays: number[]): void;
  /** Undefined while the minutes are invalid or no weekday is chosen. */
  rule: ReminderRule | undefined;
  isAtLimit: boolean;
  /** The edited reminder is off on this device, and a save leaves it off. */
  isOff: boolean;
  saving: FormMutation<PracticeReminder>;
  deletion: FormMutation;
  submitForm(): void;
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
  const [id] = useState(editedReminder?.id ?? generateId);
  const initialRule = editedReminder ?? suggestRule(subject, library);
  const timingForm = useTimingForm(initialRule.timing);
  const [weekdays, setWeekdays] = useState(initialRule.weekdays);
  const {timing, offsetField} = timingForm;
  const rule =
    timing && weekdays.length > 0 ? {subject, weekdays, timing} : undefined;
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
    ...timingForm,
    weekdays,
    setWeekdays,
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
