import React, {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {useTitles} from '../../hooks/library/useTitles';
import {usePracticeReminders} from '../../hooks/reminder/usePracticeReminders';
import {useSequence} from '../../hooks/routine/useSequence';
import {useDeviceSetting} from '../../hooks/settings/useSettings';
import {getSubjectTitle} from '../../i18n/reminderTexts';
import {getRunSubject} from '../../model/reminder/practiceReminders';
import {isSubjectAvailable} from '../../model/reminder/reminderSubjects';
import ListGroup from '../common/ListGroup';
import Sheet from '../common/Sheet';
import SwitchRow from '../common/SwitchRow';
import EyesClosedRow from '../counter/EyesClosedRow';
import TodayProgress from '../counter/TodayProgress';
import EditRoutineRow from '../library/EditRoutineRow';
import ReminderEditor from '../reminder/ReminderEditor';
import type {ReminderEdit} from '../reminder/ReminderSheet';
import SubjectReminderRows from '../reminder/SubjectReminderRows';

interface SequenceMenuProps {
  onEnableEyesClosedMode: () => void;
  onClose: () => void;
}

/** The reminder editor is a page of the same `Sheet`; see `Overlay`. */
const SequenceMenu: React.FC<SequenceMenuProps> = ({
  onEnableEyesClosedMode,
  onClose,
}) => {
  const {t} = useTranslation();
  const [hapticsOn, setHapticsOn] = useDeviceSetting('hapticsOn');
  const {routine, prayer} = useSequence(state => state.sequence);
  const subject = getRunSubject(routine.id, prayer);
  const titles = useTitles();
  const {data} = usePracticeReminders();
  const [edit, setEdit] = useState<ReminderEdit>();
  const canRemind = subject && data && isSubjectAvailable(subject, data);
  const closeEditor = (): void => setEdit(undefined);

  if (canRemind && edit) {
    return (
      <Sheet
        title={getSubjectTitle(subject, titles, data)}
        isDirty
        onClose={closeEditor}>
        <ReminderEditor
          data={data}
          subject={subject}
          editedReminder={edit.editedReminder}
          onDone={closeEditor}
        />
      </Sheet>
    );
  }
  return (
    <Sheet title={t('counter.menu')} onClose={onClose}>
      <ListGroup>
        <EyesClosedRow
          onPress={() => {
            onClose();
            onEnableEyesClosedMode();
          }}
        />
        <SwitchRow
          icon="vibrate"
          title={t('counter.haptics')}
          isOn={hapticsOn}
          onChange={setHapticsOn}
        />
        <EditRoutineRow onNavigate={onClose} />
      </ListGroup>
      {canRemind && (
        <SubjectReminderRows data={data} subject={subject} onEdit={setEdit} />
      )}
      <TodayProgress />
    </Sheet>
  );
};

export default SequenceMenu;
