import React, {useState} from 'react';
import {useTranslation} from 'react-i18next';
import type {PracticeReminders} from '../../hooks/reminder/usePracticeReminders';
import {useReminderTexts} from '../../hooks/reminder/useReminderTexts';
import type {
  PracticeReminder,
  ReminderSubject,
} from '../../model/sync/practiceReminder';
import Sheet from '../common/Sheet';
import CounterChoice from '../history/CounterChoice';
import ReminderEditor from './ReminderEditor';
import SubjectChoice from './SubjectChoice';

/** Without either field, the user first chooses the new reminder's subject. */
export interface ReminderEdit {
  subject?: ReminderSubject;
  editedReminder?: PracticeReminder;
}

interface ReminderSheetProps extends ReminderEdit {
  data: PracticeReminders;
  onClose: () => void;
}

/** Every page is the same `Sheet`, since iOS cannot swap two modals at once. */
const ReminderSheet: React.FC<ReminderSheetProps> = ({
  data,
  editedReminder,
  subject: initialSubject = editedReminder?.subject,
  onClose,
}) => {
  const {t} = useTranslation();
  const {getTitle} = useReminderTexts(data);
  const [subject, setSubject] = useState(initialSubject);
  const [isChoosingDhikr, setIsChoosingDhikr] = useState(false);

  if (subject) {
    return (
      <Sheet title={getTitle(subject)} isDirty onClose={onClose}>
        <ReminderEditor
          data={data}
          subject={subject}
          editedReminder={editedReminder}
          onDone={onClose}
        />
      </Sheet>
    );
  }
  if (isChoosingDhikr) {
    return (
      <Sheet
        title={t('reminders.practice.chooseDhikr')}
        hasList
        onClose={() => setIsChoosingDhikr(false)}>
        <CounterChoice
          selectedKey={null}
          onSelect={({dhikrId}) =>
            dhikrId && setSubject({kind: 'dhikr', id: dhikrId})
          }
        />
      </Sheet>
    );
  }
  return (
    <Sheet title={t('reminders.practice.add')} onClose={onClose}>
      <SubjectChoice
        context={data}
        onSelect={setSubject}
        onRequestDhikrs={() => setIsChoosingDhikr(true)}
      />
    </Sheet>
  );
};

export default ReminderSheet;
