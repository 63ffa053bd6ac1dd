import {useState} from 'react';
import {useServices} from '../../contexts/ServicesContext';
import {createStep, EVERY_WEEKDAY} from '../../model/library/customRoutines';
import {MAX_CUSTOM_ROUTINE_COUNT} from '../../model/limits';
import {
  getReminderWeekdays,
  type ReminderRule,
} from '../../model/reminder/practiceReminders';
import type {CustomStep} from '../../model/sync/customRoutine';
import type {ReminderTiming} from '../../model/sync/practiceReminder';
import type {RootScreenProps} from '../../navigation/routes';
import {
  archiveCustomRecord,
  saveCustomRoutine,
  type RoutineInput,
} from '../../services/library/libraryActions';
import {addPracticeReminder} from '../../services/reminder/practiceReminderActions';
import {useFormMutation} from '../common/mutations';
import type {InputField} from '../common/useInputField';
import {useLeaveGuard} from '../common/useLeaveGuard';
import type {LibraryForm} from './libraryForm';
import {useLibrary} from './useLibrary';
import {useNameField} from './useNameField';

interface RoutineForm extends LibraryForm {
  nameField: InputField<string>;
  steps: CustomStep[];
  setSteps(steps: CustomStep[]): void;
  /** True after a submit without a step. */
  isStepMissing: boolean;
  weekdays: number[];
  setWeekdays(weekdays: number[]): void;
  /** A new routine's reminder, which is saved with it and has its weekdays. */
  reminderRule: ReminderRule | null;
  setReminderTiming(timing: ReminderTiming | null): void;
}

export function useRoutineForm({
  navigation,
  route: {params: {routineId, template} = {}},
}: RootScreenProps<'RoutineForm'>): RoutineForm {
  const services = useServices();
  const {clock, generateId} = services.dependencies;
  const {customRoutines} = useLibrary();
  const [id] = useState(routineId ?? generateId);
  const [edited] = useState(customRoutines.find(routine => routine.id === id));
  const otherRoutines = customRoutines.filter(routine => routine.id !== id);
  const [initial] = useState(() => ({
    steps:
      edited?.steps ??
      template?.steps.map(step => createStep(step, generateId())) ??
      [],
    weekdays: edited?.weekdays ?? EVERY_WEEKDAY,
  }));

  const nameField = useNameField(otherRoutines, edited?.name, template?.name);
  const [steps, setSteps] = useState(initial.steps);
  const [weekdays, setWeekdays] = useState(initial.weekdays);
  const [reminderId] = useState(generateId);
  const [reminderTiming, setReminderTiming] = useState<ReminderTiming | null>(
    null,
  );
  const reminderRule: ReminderRule | null = reminderTiming && {
    subject: {kind: 'routine', id},
    timing: reminderTiming,
    weekdays: getReminderWeekdays(weekdays),
  };
  const [isSubmitted, setIsSubmitted] = useState(false);
  const isStepMissing = isSubmitted && steps.length === 0;
  const leaveGuard = useLeaveGuard(
    nameField.isDirty ||
      reminderRule !== null ||
      JSON.stringify({steps, weekdays}) !== JSON.stringify(initial),
  );
  const isAboveSequence = (): boolean =>
    navigation.getState().routes.some(route => route.name === 'Sequence');
  const saving = useFormMutation(
    async (input: RoutineInput) => {
      await saveCustomRoutine(services, input);
      if (reminderRule) {
        await addPracticeReminder(services, {
          ...reminderRule,
          id: reminderId,
          createdAt: clock.now(),
        });
      }
    },
    // A copy is listed on Home, not in the built-in routine that it came from.
    () =>
      leaveGuard.closeForm(() =>
        !edited && isAboveSequence()
          ? navigation.popToTop()
          : navigation.goBack(),
      ),
  );

  return {
    nameField,
    steps,
    setSteps,
    isStepMissing,
    weekdays,
    setWeekdays,
    reminderRule,
    setReminderTiming,
    leaveGuard,
    saving,
    isNew: !edited,
    isAtLimit: !edited && otherRoutines.length >= MAX_CUSTOM_ROUTINE_COUNT,
    hasInvalidField:
      isStepMissing || nameField.fieldProps.errorMessage !== undefined,
    submitForm: () => {
      setIsSubmitted(true);
      const name = nameField.validate();
      if (name.isValid && steps.length > 0) {
        saving.mutate({id, name: name.value, steps, weekdays});
      }
    },
    deleteRecord: async () => {
      await archiveCustomRecord(services, 'customRoutine', id);
      leaveGuard.closeForm(() => navigation.pop(isAboveSequence() ? 2 : 1));
    },
  };
}
