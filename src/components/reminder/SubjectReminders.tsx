import React, {useState} from 'react';
import {usePracticeReminders} from '../../hooks/reminder/usePracticeReminders';
import {isSubjectAvailable} from '../../model/reminder/reminderSubjects';
import type {ReminderSubject} from '../../model/sync/practiceReminder';
import ReminderSheet, {type ReminderEdit} from './ReminderSheet';
import SubjectReminderRows from './SubjectReminderRows';

interface SubjectRemindersProps {
  subject: ReminderSubject;
  /** The section's heading, on a screen whose other sections have one. */
  title?: string;
}

/** The reminders of `subject` on its own screen, with the sheet that edits them. */
const SubjectReminders: React.FC<SubjectRemindersProps> = ({
  subject,
  title,
}) => {
  const {data} = usePracticeReminders();
  const [edit, setEdit] = useState<ReminderEdit>();
  if (!data || !isSubjectAvailable(subject, data)) {
    return null;
  }

  return (
    <>
      <SubjectReminderRows
        data={data}
        subject={subject}
        title={title}
        onEdit={setEdit}
      />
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
