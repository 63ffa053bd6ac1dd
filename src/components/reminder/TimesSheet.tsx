import React, {useState} from 'react';
import {useTranslation} from 'react-i18next';
import type {ReminderTimeEdit} from '../../model/reminder/reminderTimes';
import Sheet from '../common/Sheet';
import TimeEditor from './TimeEditor';
import TimeList from './TimeList';

interface TimesSheetProps {
  onClose: () => void;
}

/** Lists the reminder times, and edits one of them in the same sheet. */
const TimesSheet: React.FC<TimesSheetProps> = ({onClose}) => {
  const {t} = useTranslation();
  const [edit, setEdit] = useState<ReminderTimeEdit | null>(null);
  const closeEditor = (): void => setEdit(null);

  if (!edit) {
    return (
      <Sheet title={t('reminders.times.title')} onClose={onClose}>
        <TimeList onEdit={setEdit} />
      </Sheet>
    );
  }
  return (
    <Sheet
      title={t(`reminders.times.${edit.originalTime ? 'edit' : 'add'}`)}
      isDirty={edit.time !== edit.originalTime}
      onClose={closeEditor}>
      <TimeEditor edit={edit} onChange={setEdit} onSaved={closeEditor} />
    </Sheet>
  );
};

export default TimesSheet;
