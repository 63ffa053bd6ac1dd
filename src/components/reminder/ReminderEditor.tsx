import React from 'react';
import {useTranslation} from 'react-i18next';
import type {PracticeReminders} from '../../hooks/reminder/usePracticeReminders';
import {useReminderForm} from '../../hooks/reminder/useReminderForm';
import {useReminderTexts} from '../../hooks/reminder/useReminderTexts';
import {MAX_PRACTICE_REMINDER_COUNT} from '../../model/limits';
import type {
  PracticeReminder,
  ReminderSubject,
} from '../../model/sync/practiceReminder';
import AppText from '../common/AppText';
import Banner from '../common/Banner';
import Button from '../common/Button';
import WeekdayPicker from '../common/WeekdayPicker';
import PermissionBanner from './PermissionBanner';
import TimingFields from './TimingFields';

interface ReminderEditorProps {
  data: PracticeReminders;
  subject: ReminderSubject;
  editedReminder: PracticeReminder | undefined;
  onDone: () => void;
}

const ReminderEditor: React.FC<ReminderEditorProps> = ({
  data,
  subject,
  editedReminder,
  onDone,
}) => {
  const {t} = useTranslation();
  const {describeNextTime} = useReminderTexts(data);
  const form = useReminderForm(data, subject, editedReminder, onDone);
  const {weekdays, rule, saving, deletion} = form;

  if (form.isAtLimit) {
    return (
      <Banner
        message={t('reminders.practice.limitReached', {
          maxCount: MAX_PRACTICE_REMINDER_COUNT,
        })}
      />
    );
  }
  return (
    <>
      <PermissionBanner />
      <TimingFields form={form} />
      <WeekdayPicker weekdays={weekdays} onChange={form.setWeekdays} />
      {weekdays.length === 0 && (
        <Banner tone="error" message={t('reminders.practice.dayRequired')} />
      )}
      {rule && (
        <AppText variant="caption" color="textSecondary" align="center">
          {form.isOff ? t('reminders.practice.off') : describeNextTime(rule)}
        </AppText>
      )}
      {(saving.isError || deletion.isError) && (
        <Banner tone="error" message={t('common.errors.saveFailed')} />
      )}
      <Button
        title={t('common.save')}
        isBusy={saving.isPending}
        onPress={form.submitForm}
      />
      {editedReminder && (
        <Button
          title={t('reminders.practice.delete')}
          variant="danger"
          icon="trash-can-outline"
          onPress={() => deletion.mutate()}
        />
      )}
    </>
  );
};

export default ReminderEditor;
