import React, {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {useServices} from '../../contexts/ServicesContext';
import {useTheme} from '../../contexts/ThemeContext';
import {useCountingMode} from '../../hooks/counter/useCountingMode';
import {useFocusedStore} from '../../hooks/common/useFocusedStore';
import {useLibrary} from '../../hooks/library/useLibrary';
import {useTitles} from '../../hooks/library/useTitles';
import {formatNumber} from '../../i18n/formatNumber';
import StackScreen from '../common/StackScreen';
import GoalCounterLine from '../longTermGoal/GoalCounterLine';
import GoalProgressObserver from '../longTermGoal/GoalProgressObserver';
import TextOptionsButton from '../reader/TextOptionsButton';
import ControlBar from './ControlBar';
import ControlButton from './ControlButton';
import CounterDisplay from './CounterDisplay';
import CounterOverlay, {type CounterOverlayName} from './CounterOverlay';
import EyesClosedView from './EyesClosedView';
import HapticsButton from './HapticsButton';
import TapArea from './TapArea';

interface CounterViewProps {
  /** The long-term goal that the counter was opened from. */
  goalId: string | undefined;
}

/** The counter that the counter store has open. */
const CounterView: React.FC<CounterViewProps> = ({goalId}) => {
  const {t} = useTranslation();
  const {getCounterTitle} = useTitles();
  const {findDhikr} = useLibrary();
  const {locale} = useTheme();
  const {counterStore} = useServices();
  const dhikrId = useFocusedStore(counterStore, ({counter}) => counter.dhikrId);
  const label = useFocusedStore(counterStore, ({counter}) => counter.label);
  const hasCount = useFocusedStore(
    counterStore,
    ({counter}) => counter.count > 0,
  );
  const canUndo = useFocusedStore(
    counterStore,
    ({counter}) => counter.undoableTally !== undefined,
  );
  const {isEyesClosed, setIsEyesClosed, playCue} = useCountingMode();
  const [overlayName, setOverlayName] = useState<CounterOverlayName>();

  const countTap = (): void =>
    playCue(counterStore.getState().addTap(), () =>
      formatNumber(counterStore.getState().counter.count, locale),
    );
  const undoTap = (): void => {
    counterStore.getState().undoTap();
    playCue('undo');
  };

  const content = isEyesClosed ? (
    <EyesClosedView onTap={countTap} onExit={() => setIsEyesClosed(false)} />
  ) : (
    <StackScreen
      title={getCounterTitle({dhikrId, label})}
      headerAction={dhikrId !== null && <TextOptionsButton />}
      footer={
        <ControlBar canUndo={canUndo} onUndo={undoTap}>
          <HapticsButton />
          {dhikrId === null ? (
            <ControlButton
              icon="format-list-bulleted"
              title={t('counter.counters')}
              onPress={() => setOverlayName('counters')}
            />
          ) : (
            <ControlButton
              icon="flag-outline"
              title={t('counter.target')}
              onPress={() => setOverlayName('target')}
            />
          )}
          <ControlButton
            icon="restore"
            title={t('counter.reset')}
            disabled={!hasCount}
            onPress={() => setOverlayName('reset')}
          />
          <ControlButton
            icon="dots-horizontal"
            title={t('reader.more')}
            aria-label={t('counter.menu')}
            onPress={() => setOverlayName('menu')}
          />
        </ControlBar>
      }>
      {goalId && <GoalCounterLine goalId={goalId} />}
      <TapArea onTap={countTap}>
        <CounterDisplay dhikr={findDhikr(dhikrId)} onTap={countTap} />
      </TapArea>
      {overlayName && (
        <CounterOverlay
          name={overlayName}
          onEnableEyesClosedMode={() => setIsEyesClosed(true)}
          onClose={() => setOverlayName(undefined)}
        />
      )}
    </StackScreen>
  );
  return (
    <>
      {goalId && (
        <GoalProgressObserver
          goalId={goalId}
          isEyesClosed={isEyesClosed}
          onCompletion={() =>
            playCue('goal', () => t('longTermGoal.completed'))
          }
        />
      )}
      {content}
    </>
  );
};

export default CounterView;
