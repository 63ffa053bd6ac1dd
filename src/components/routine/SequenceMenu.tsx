import React from 'react';
import {useTranslation} from 'react-i18next';
import {useSequence} from '../../hooks/routine/useSequence';
import {useDeviceSetting} from '../../hooks/settings/useSettings';
import {getRunSubject} from '../../model/reminder/practiceReminders';
import ListGroup from '../common/ListGroup';
import Sheet from '../common/Sheet';
import SwitchRow from '../common/SwitchRow';
import EyesClosedRow from '../counter/EyesClosedRow';
import TodayProgress from '../counter/TodayProgress';
import EditRoutineRow from '../library/EditRoutineRow';
import SubjectReminders from '../reminder/SubjectReminders';

interface SequenceMenuProps {
  onEnableEyesClosedMode: () => void;
  onClose: () => void;
}

const SequenceMenu: React.FC<SequenceMenuProps> = ({
  onEnableEyesClosedMode,
  onClose,
}) => {
  const {t} = useTranslation();
  const [hapticsOn, setHapticsOn] = useDeviceSetting('hapticsOn');
  const {routine, prayer} = useSequence(state => state.sequence);
  const subject = getRunSubject(routine.id, prayer);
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
      {subject && <SubjectReminders subject={subject} />}
      <TodayProgress />
    </Sheet>
  );
};

export default SequenceMenu;
