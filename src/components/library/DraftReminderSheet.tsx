import React from 'react';
import {useTranslation} from 'react-i18next';
import {useTimingForm} from '../../hooks/reminder/useTimingForm';
import {DEFAULT_CLOCK_TIMING} from '../../model/reminder/practiceReminders';
import type {ReminderTiming} from '../../model/sync/practiceReminder';
import Button from '../common/Button';
import Sheet from '../common/Sheet';
import PermissionBanner from '../reminder/PermissionBanner';
import TimingFields from '../reminder/TimingFields';

interface DraftReminderSheetProps {
  timing: ReminderTiming | null;
  onChange: (timing: ReminderTiming | null) => void;
  onClose: () => void;
}

const DraftReminderSheet: React.FC<DraftReminderSheetProps> = ({
  timing,
  onChange,
  onClose,
}) => {
  const {t} = useTranslation();
  const form = useTimingForm(timing ?? DEFAULT_CLOCK_TIMING);
  const submitTiming = (): void => {
    form.offsetField.validate();
    if (form.timing) {
      onChange(form.timing);
    }
  };
  return (
    <Sheet title={t('reminders.practice.reminder')} isDirty onClose={onClose}>
      <PermissionBanner />
      <TimingFields form={form} />
      <Button title={t('common.done')} onPress={submitTiming} />
      {timing && (
        <Button
          title={t('reminders.practice.delete')}
          variant="danger"
          icon="trash-can-outline"
          onPress={() => onChange(null)}
        />
      )}
    </Sheet>
  );
};

export default DraftReminderSheet;
