import React, {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {useReminders} from '../../hooks/reminder/useReminders';
import {useFormMutation} from '../../hooks/common/mutations';
import {MAX_REMINDER_TIME_COUNT} from '../../model/limits';
import {
  findTimeEditError,
  type ReminderTimeEdit,
  type ReminderTimeError,
} from '../../model/reminder/reminderTimes';
import Banner from '../common/Banner';
import Button from '../common/Button';
import TimeField from './TimeField';

interface TimeEditorProps {
  edit: ReminderTimeEdit;
  onChange: (edit: ReminderTimeEdit) => void;
  onSaved: () => void;
}

const TimeEditor: React.FC<TimeEditorProps> = ({edit, onChange, onSaved}) => {
  const {t} = useTranslation();
  const {times, saveTime, removeTime} = useReminders();
  const saving = useFormMutation(saveTime, onSaved);
  const removal = useFormMutation(removeTime, onSaved);
  const [error, setError] = useState<ReminderTimeError>();
  const {originalTime} = edit;

  const changeTime = (time: string): void => {
    setError(undefined);
    onChange({originalTime, time});
  };
  const submitTime = (): void => {
    const editError = findTimeEditError(times, edit);
    setError(editError);
    if (!editError) {
      saving.mutate(edit);
    }
  };

  return (
    <>
      <TimeField time={edit.time} onChange={changeTime} />
      {error && (
        <Banner
          tone="error"
          message={t(`reminders.times.${error}`, {
            maxCount: MAX_REMINDER_TIME_COUNT,
          })}
        />
      )}
      {(saving.isError || removal.isError) && (
        <Banner tone="error" message={t('common.errors.saveFailed')} />
      )}
      <Button
        title={t('common.save')}
        isBusy={saving.isPending}
        onPress={submitTime}
      />
      {originalTime !== null && (
        <Button
          title={t('reminders.times.remove')}
          variant="danger"
          icon="trash-can-outline"
          onPress={() => removal.mutate(originalTime)}
        />
      )}
    </>
  );
};

export default TimeEditor;
