import React, {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {useDhikrPicker} from '../../hooks/library/useDhikrPicker';
import {useTitles} from '../../hooks/library/useTitles';
import {useGoalForm} from '../../hooks/longTermGoal/useGoalForm';
import {useIncludedCount} from '../../hooks/longTermGoal/useLongTermGoals';
import {MAX_GOAL_TOTAL} from '../../model/limits';
import type {LongTermGoal} from '../../model/sync/longTermGoal';
import DhikrPickerSheet from '../collection/DhikrPickerSheet';
import Banner from '../common/Banner';
import Button from '../common/Button';
import ConfirmationDialog from '../common/ConfirmationDialog';
import FormScreen from '../common/FormScreen';
import IconButton from '../common/IconButton';
import ListGroup from '../common/ListGroup';
import ListRow from '../common/ListRow';
import NumberField from '../common/NumberField';
import EndDateField from './EndDateField';

const TOTAL_PRESETS = [1000, 10_000, 70_000, 100_000];

interface GoalFormProps {
  editedGoal: LongTermGoal | undefined;
  initialDhikrId: string | undefined;
}

const GoalForm: React.FC<GoalFormProps> = ({editedGoal, initialDhikrId}) => {
  const {t} = useTranslation();
  const {getDhikrName} = useTitles();
  const form = useGoalForm(editedGoal, initialDhikrId);
  const includedCount = useIncludedCount(form.dhikrId);
  const picker = useDhikrPicker(dhikr => form.setDhikrId(dhikr.id));
  const [isConfirmingDeletion, setIsConfirmingDeletion] = useState(false);

  return (
    <FormScreen
      title={t(`longTermGoal.form.${editedGoal ? 'editTitle' : 'newTitle'}`)}
      leaveGuard={form.leaveGuard}
      headerAction={
        editedGoal && (
          <IconButton
            icon="trash-can-outline"
            label={t('longTermGoal.deletion.label')}
            onPress={() => setIsConfirmingDeletion(true)}
          />
        )
      }
      footer={
        <>
          {/* The field can be scrolled out of view. */}
          {form.hasInvalidField && (
            <Banner tone="error" message={t('common.errors.invalidField')} />
          )}
          {form.saving.isError && (
            <Banner tone="error" message={t('common.errors.saveFailed')} />
          )}
          <Button
            title={t('common.save')}
            isBusy={form.saving.isPending}
            onPress={form.submitGoal}
          />
        </>
      }>
      <ListGroup title={t('longTermGoal.form.dhikr')}>
        <ListRow
          testID="goal-dhikr"
          icon="book-open-variant"
          title={
            form.dhikrId === undefined
              ? t('history.entry.chooseCounter')
              : getDhikrName(form.dhikrId)
          }
          onPress={editedGoal ? undefined : picker.openPicker}
        />
      </ListGroup>
      {form.isDhikrMissing && (
        <Banner tone="error" message={t('longTermGoal.form.dhikrRequired')} />
      )}
      <NumberField
        label={t('longTermGoal.form.total')}
        hint={t('longTermGoal.form.totalHint', {value: MAX_GOAL_TOTAL})}
        presets={TOTAL_PRESETS}
        {...form.totalField.fieldProps}
      />
      <EndDateField
        endDate={form.endDate}
        dailyAmount={form.pace?.dailyAmount}
        onChange={form.setEndDate}
      />
      <NumberField
        label={t('longTermGoal.form.initialCount')}
        hint={
          includedCount > 0 && !editedGoal
            ? t('longTermGoal.form.includedHint', {value: includedCount})
            : t('longTermGoal.form.initialCountHint')
        }
        presets={[]}
        {...form.initialCountField.fieldProps}
      />
      {picker.isOpen && (
        <DhikrPickerSheet selectedId={form.dhikrId} {...picker.sheetProps} />
      )}
      {isConfirmingDeletion && (
        <ConfirmationDialog
          icon="trash-can-outline"
          isDestructive
          title={t('longTermGoal.deletion.title')}
          message={t('longTermGoal.deletion.message')}
          confirmTitle={t('longTermGoal.deletion.confirm')}
          onConfirm={form.deleteGoal}
          onClose={() => setIsConfirmingDeletion(false)}
        />
      )}
    </FormScreen>
  );
};

export default GoalForm;
