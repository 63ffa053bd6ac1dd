import {useNavigation} from '@react-navigation/native';
import type {NativeStackNavigationProp} from '@react-navigation/native-stack';
import {useState} from 'react';
import {useServices} from '../../contexts/ServicesContext';
import {useTheme} from '../../contexts/ThemeContext';
import {formatEditableNumber} from '../../i18n/formatNumber';
import {previewPace, type GoalPace} from '../../model/goal/longTermProgress';
import {MAX_GOAL_TOTAL} from '../../model/limits';
import type {LongTermGoal} from '../../model/sync/longTermGoal';
import {
  parseAmount,
  parseInitialCount,
  type ParsedInput,
} from '../../model/userInput';
import type {RootStackParamList} from '../../navigation/routes';
import {
  deleteLongTermGoal,
  saveLongTermGoal,
  type GoalInput,
} from '../../services/goal/longTermGoalActions';
import type {LocalDate} from '../../utils/dates';
import {useFormMutation, type FormMutation} from '../common/mutations';
import {useInputField, type InputField} from '../common/useInputField';
import {useLeaveGuard, type LeaveGuard} from '../common/useLeaveGuard';
import {useToday} from '../goal/useProgress';
import {useGoalProgress} from './useLongTermGoals';

interface GoalForm {
  dhikrId: string | undefined;
  setDhikrId(dhikrId: string): void;
  /** True after a submit without a dhikr. */
  isDhikrMissing: boolean;
  hasInvalidField: boolean;
  totalField: InputField<number>;
  initialCountField: InputField<number>;
  endDate: LocalDate | null;
  setEndDate(endDate: LocalDate | null): void;
  /** What the entered values ask for; null without an end date or a total. */
  pace: GoalPace | null;
  leaveGuard: LeaveGuard;
  saving: FormMutation<GoalInput>;
  submitGoal(): void;
  deleteGoal(): Promise<void>;
}

function parseTotal(text: string): ParsedInput<number> {
  return parseAmount(text, MAX_GOAL_TOTAL);
}

/** Without `editedGoal`, creates one goal per mount, so a retry adds no second. */
export function useGoalForm(
  editedGoal: LongTermGoal | undefined,
  initialDhikrId: string | undefined,
): GoalForm {
  const services = useServices();
  const navigation =
    useNavigation<NativeStackNavigationProp<RootStackParamList>>();
  const {locale} = useTheme();
  const today = useToday();
  const formatText = (value = 0): string =>
    value === 0 ? '' : formatEditableNumber(value, locale);
  const initialEndDate = editedGoal?.endDate ?? null;

  const [id] = useState(editedGoal?.id ?? services.dependencies.generateId);
  const [dhikrId, setDhikrId] = useState(initialDhikrId);
  const [endDate, setEndDate] = useState(initialEndDate);
  const [isSubmitted, setIsSubmitted] = useState(false);
  const isDhikrMissing = isSubmitted && dhikrId === undefined;
  const totalField = useInputField(parseTotal, formatText(editedGoal?.total));
  const enteredTotal = parseTotal(totalField.fieldProps.value);
  const parseInitial = (text: string): ParsedInput<number> =>
    parseInitialCount(
      text,
      enteredTotal.isValid ? enteredTotal.value : Infinity,
    );
  const initialCountField = useInputField(
    parseInitial,
    formatText(editedGoal?.initialCount),
  );
  const enteredInitialCount = parseInitial(initialCountField.fieldProps.value);
  const storedProgress = useGoalProgress(id).data;
  const pace =
    storedProgress !== undefined &&
    enteredTotal.isValid &&
    enteredInitialCount.isValid
      ? previewPace(
          {
            total: enteredTotal.value,
            initialCount: enteredInitialCount.value,
            endDate,
          },
          storedProgress,
          today,
        )
      : null;

  const leaveGuard = useLeaveGuard(
    totalField.isDirty ||
      initialCountField.isDirty ||
      dhikrId !== initialDhikrId ||
      endDate !== initialEndDate,
  );
  const saving = useFormMutation(
    (input: GoalInput) => saveLongTermGoal(services, input, editedGoal),
    // Replaces the form when no goal's screen is below it.
    () =>
      leaveGuard.closeForm(() =>
        navigation.popTo('LongTermGoal', {goalId: id}),
      ),
  );

  return {
    dhikrId,
    setDhikrId,
    isDhikrMissing,
    hasInvalidField:
      isDhikrMissing ||
      [totalField, initialCountField].some(
        field => field.fieldProps.errorMessage !== undefined,
      ),
    totalField,
    initialCountField,
    endDate,
    setEndDate,
    pace,
    leaveGuard,
    saving,
    submitGoal: () => {
      setIsSubmitted(true);
      const total = totalField.validate();
      const initialCount = initialCountField.validate();
      if (dhikrId !== undefined && total.isValid && initialCount.isValid) {
        saving.mutate({
          id,
          dhikrId,
          endDate,
          total: total.value,
          initialCount: initialCount.value,
        });
      }
    },
    deleteGoal: async () => {
      await deleteLongTermGoal(services, id);
      leaveGuard.closeForm(() => navigation.popToTop());
    },
  };
}
