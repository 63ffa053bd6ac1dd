import React, {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {usePracticeReminders} from '../../hooks/reminder/usePracticeReminders';
import {listSubjectReminders} from '../../model/reminder/practiceReminders';
import {isSubjectAvailable} from '../../model/reminder/reminderSubjects';
import type {ReminderSubject} from '../../model/sync/practiceReminder';
import ListGroup from '../common/ListGroup';
import ListRow from '../common/ListRow';
import PracticeReminderRow from './PracticeReminderRow';
import ReminderSheet, {type ReminderEdit} from './ReminderSheet';

interface SubjectRemindersProps {
  subject: ReminderSubject;
  /** The section's heading, on a screen whose other sections have one. */
  title?: string;
}

/** The reminders of `subject` on its own screen, or the row that adds one. */
const SubjectReminders: React.FC<SubjectRemindersProps> = ({
  subject,
  title,
}) => {
  const {t} = useTranslation();
  const {data} = usePracticeReminders();
  const [edit, setEdit] = useState<ReminderEdit>();
  if (!data || !isSubjectAvailable(subject, data)) {
    return null;
  }

  const reminders = listSubjectReminders(data.reminders, subject);
  return (
    <>
      <ListGroup title={title}>
        {reminders.map(reminder => (
          <PracticeReminderRow
            key={reminder.id}
            data={data}
            reminder={reminder}
            showsSubject={false}
            onEdit={() => setEdit({editedReminder: reminder})}
          />
        ))}
        {reminders.length === 0 && (
          <ListRow
            icon="bell-plus-outline"
            title={t('reminders.practice.add')}
            onPress={() => setEdit({subject})}
          />
        )}
      </ListGroup>
      {edit && (
        <ReminderSheet
          data={data}
          {...edit}
          onClose={() => setEdit(undefined)}
        />
      )}
    </>
  );
};

export default SubjectReminders;
