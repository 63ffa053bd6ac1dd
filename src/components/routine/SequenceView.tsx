import React, {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {useServices} from '../../contexts/ServicesContext';
import {useTheme} from '../../contexts/ThemeContext';
import {useCountingMode} from '../../hooks/counter/useCountingMode';
import {useTitles} from '../../hooks/library/useTitles';
import {
  useSequence,
  useSequenceDispatch,
} from '../../hooks/routine/useSequence';
import {formatNumber} from '../../i18n/formatNumber';
import {hasFixedSteps} from '../../model/routine/routines';
import {isMostlySkipped} from '../../model/routine/sequence';
import {selectCanUndo} from '../../model/routine/stepActions';
import ControlBar from '../counter/ControlBar';
import ControlButton from '../counter/ControlButton';
import EyesClosedView from '../counter/EyesClosedView';
import HapticsButton from '../counter/HapticsButton';
import TapArea from '../counter/TapArea';
import TextOptionsButton from '../reader/TextOptionsButton';
import ProgressLine from './ProgressLine';
import SequenceFrame from './SequenceFrame';
import SequenceMenu from './SequenceMenu';
import StepDisplay from './StepDisplay';
import StepIndicator from './StepIndicator';
import StepListSheet from './StepListSheet';
import TesbihatOffer from './TesbihatOffer';

/** The unfinished sequence that the sequence store has open. */
const SequenceView: React.FC = () => {
  const {t} = useTranslation();
  const {getRoutineStepTitle} = useTitles();
  const {locale} = useTheme();
  const {sequenceStore} = useServices();
  const isTasbih = useSequence(state =>
    hasFixedSteps(state.sequence.routine.id),
  );
  const canUndo = useSequence(selectCanUndo);
  const dispatchAction = useSequenceDispatch();
  const {isEyesClosed, setIsEyesClosed, playCue} = useCountingMode();
  const [sheetName, setSheetName] = useState<'steps' | 'menu'>();

  const getAnnouncement = (): string => {
    const {sequence} = sequenceStore.getState();
    const step = sequence.currentStep;
    if (!step) {
      const outcome = isMostlySkipped(sequence) ? 'skipped' : 'completed';
      return t(`sequence.summary.${outcome}.title`);
    }
    return step.count === 0
      ? getRoutineStepTitle(step)
      : formatNumber(step.count, locale);
  };
  const applyToStep = (type: 'addTap' | 'creditStep' | 'skipStep'): void =>
    playCue(dispatchAction({type}), getAnnouncement);
  const countTap = (): void => applyToStep('addTap');
  const undoChange = (): void => {
    dispatchAction({type: 'undo'});
    playCue('undo');
  };
  const closeSheet = (): void => setSheetName(undefined);

  if (isEyesClosed) {
    return (
      <EyesClosedView onTap={countTap} onExit={() => setIsEyesClosed(false)} />
    );
  }
  return (
    <SequenceFrame
      headerAction={<TextOptionsButton />}
      footer={
        <ControlBar canUndo={canUndo} onUndo={undoChange}>
          <ControlButton
            icon="check-all"
            title={t('sequence.credit')}
            accessibilityHint={t('sequence.creditHint')}
            onPress={() => applyToStep('creditStep')}
          />
          {isTasbih ? (
            <>
              <HapticsButton />
              <ControlButton
                icon="eye-off-outline"
                title={t('counter.eyesClosed.title')}
                onPress={() => setIsEyesClosed(true)}
              />
            </>
          ) : (
            <>
              <ControlButton
                icon="skip-next-outline"
                title={t('sequence.skip')}
                onPress={() => applyToStep('skipStep')}
              />
              <ControlButton
                icon="dots-horizontal"
                title={t('reader.more')}
                aria-label={t('counter.menu')}
                onPress={() => setSheetName('menu')}
              />
            </>
          )}
        </ControlBar>
      }>
      {isTasbih ? (
        <TesbihatOffer />
      ) : (
        <ProgressLine onPress={() => setSheetName('steps')} />
      )}
      <TapArea onTap={countTap}>
        {isTasbih && <StepIndicator />}
        <StepDisplay onTap={countTap} />
      </TapArea>
      {sheetName === 'steps' && <StepListSheet onClose={closeSheet} />}
      {sheetName === 'menu' && (
        <SequenceMenu
          onEnableEyesClosedMode={() => setIsEyesClosed(true)}
          onClose={closeSheet}
        />
      )}
    </SequenceFrame>
  );
};

export default SequenceView;
