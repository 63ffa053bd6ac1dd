import React from 'react';
import {useTranslation} from 'react-i18next';
import type {PracticeReminders} from '../../hooks/reminder/usePracticeReminders';
import {listSubjectReminders} from '../../model/reminder/practiceReminders';
import type {ReminderSubject} from '../../model/sync/practiceReminder';
import ListGroup from '../common/ListGroup';
import ListRow from '../common/ListRow';
import PracticeReminderRow from './PracticeReminderRow';
import type {ReminderEdit} from './ReminderSheet';

interface SubjectReminderRowsProps {
  data: PracticeReminders;
  subject: ReminderSubject;
  title?: string;
  onEdit: (edit: ReminderEdit) => void;
}

/** The reminders of `subject`, or the row that adds one. */
const SubjectReminderRows: React.FC<SubjectReminderRowsProps> = ({
  data,
  subject,
  title,
  onEdit,
}) => {
  const {t} = useTranslation();
  const reminders = listSubjectReminders(data.reminders, subject);
  return (
    <ListGroup title={title}>
      {reminders.map(reminder => (
        <PracticeReminderRow
          key={reminder.id}
          data={data}
          reminder={reminder}
          showsSubject={false}
          onEdit={() => onEdit({editedReminder: reminder})}
        />
      ))}
      {reminders.length === 0 && (
        <ListRow
          icon="bell-plus-outline"
          title={t('reminders.practice.add')}
          onPress={() => onEdit({subject})}
        />
      )}
    </ListGroup>
  );
};

export default SubjectReminderRows;
