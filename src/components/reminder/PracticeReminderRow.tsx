import React from 'react';
import {useTranslation} from 'react-i18next';
import {
  useReminderSwitch,
  type PracticeReminders,
} from '../../hooks/reminder/usePracticeReminders';
import {useReminderTexts} from '../../hooks/reminder/useReminderTexts';
import type {PracticeReminder} from '../../model/sync/practiceReminder';
import AppText from '../common/AppText';
import EditableSwitchRow from './EditableSwitchRow';
import {getSubjectIcon} from './subjectIcons';

interface PracticeReminderRowProps {
  data: PracticeReminders;
  reminder: PracticeReminder;
  /** False on the subject's own screen, which already names it. */
  showsSubject: boolean;
  onEdit: () => void;
}

const PracticeReminderRow: React.FC<PracticeReminderRowProps> = ({
  data,
  reminder,
  showsSubject,
  onEdit,
}) => {
  const {t} = useTranslation();
  const {getTitle, describeRule} = useReminderTexts(data);
  const {isOn, isDisabled, setIsOn} = useReminderSwitch(reminder.id);
  const {subject} = reminder;
  const texts = {title: getTitle(subject), rule: describeRule(reminder)};
  return (
    <EditableSwitchRow
      icon={showsSubject ? getSubjectIcon(subject) : 'bell-outline'}
      editLabel={t('reminders.practice.edit', texts)}
      switchLabel={t('reminders.practice.switch', texts)}
      isOn={isOn}
      isSwitchDisabled={isDisabled}
      onEdit={onEdit}
      onSwitch={setIsOn}>
      <AppText variant={showsSubject ? 'bodyStrong' : 'body'}>
        {showsSubject ? texts.title : t('reminders.practice.reminder')}
      </AppText>
      <AppText variant="caption" color="textSecondary">
        {texts.rule}
      </AppText>
    </EditableSwitchRow>
  );
};

export default PracticeReminderRow;
