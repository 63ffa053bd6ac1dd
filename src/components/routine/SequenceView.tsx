import React, {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {useServices} from '../../contexts/ServicesContext';
import {useTheme} from '../../contexts/ThemeContext';
import {useCountingMode} from '../../hooks/counter/useCountingMode';
import {useFocusedStore} from '../../hooks/common/useFocusedStore';
import {formatNumber} from '../../i18n/formatNumber';
import {getDhikrName, getSequenceTitle} from '../../i18n/titles';
import {
  hasFixedSteps,
  isAfterPrayerRoutine,
} from '../../model/routine/routines';
import {findUndoableStep} from '../../model/routine/stepActions';
import ControlBar from '../counter/ControlBar';
import ControlButton from '../counter/ControlButton';
import EyesClosedView from '../counter/EyesClosedView';
import TapArea from '../counter/TapArea';
import StackScreen from '../common/StackScreen';
import AfterPrayerSheet from './AfterPrayerSheet';
import StepDisplay from './StepDisplay';

/** The unfinished sequence that the sequence store has open. */
const SequenceView: React.FC = () => {
  const {t} = useTranslation();
  const {language, locale} = useTheme();
  const {sequenceStore} = useServices();
  const routine = useFocusedStore(
    sequenceStore,
    state => state.sequence.routine,
  );
  const prayer = useFocusedStore(sequenceStore, state => state.sequence.prayer);
  const canUndo = useFocusedStore(
    sequenceStore,
    state => findUndoableStep(state) !== undefined,
  );
  const {isEyesClosed, setIsEyesClosed, playCue} = useCountingMode();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const {dispatchAction} = sequenceStore.getState();

  const getAnnouncement = (): string => {
    const step = sequenceStore.getState().sequence.currentStep;
    if (!step) {
      return t('sequence.summary.title');
    }
    return step.count === 0
      ? getDhikrName(step.dhikrId, t, language)
      : formatNumber(step.count, locale);
  };
  const countTap = (): void =>
    playCue(dispatchAction({type: 'addTap'}), getAnnouncement);
  const undoTap = (): void => {
    dispatchAction({type: 'undo'});
    playCue('undo');
  };

  if (isEyesClosed) {
    return (
      <EyesClosedView onTap={countTap} onExit={() => setIsEyesClosed(false)} />
    );
  }
  return (
    <StackScreen
      title={getSequenceTitle({routine, prayer}, t)}
      titleAction={
        isAfterPrayerRoutine(routine.id)
          ? {
              hint: t('sequence.options.open'),
              onPress: () => setIsSheetOpen(true),
            }
          : undefined
      }
      footer={
        <ControlBar canUndo={canUndo} onUndo={undoTap}>
          <ControlButton
            icon="eye-off-outline"
            title={t('counter.eyesClosed.title')}
            onPress={() => setIsEyesClosed(true)}
          />
          {!hasFixedSteps(routine.id) && (
            <ControlButton
              icon="skip-next-outline"
              title={t('sequence.skip')}
              onPress={() =>
                playCue(dispatchAction({type: 'skipStep'}), getAnnouncement)
              }
            />
          )}
        </ControlBar>
      }>
      <TapArea onTap={countTap}>
        <StepDisplay onTap={countTap} />
      </TapArea>
      {isSheetOpen && (
        <AfterPrayerSheet onClose={() => setIsSheetOpen(false)} />
      )}
    </StackScreen>
  );
};

export default SequenceView;
