import React from 'react';
import {useTranslation} from 'react-i18next';
import {useServices} from '../../contexts/ServicesContext';
import {useFocusedStore} from '../../hooks/common/useFocusedStore';
import {useProgress} from '../../hooks/goal/useProgress';
import {parseTarget} from '../../model/userInput';
import ConfirmationDialog from '../common/ConfirmationDialog';
import NumberSheet from '../common/NumberSheet';
import CounterMenuSheet from './CounterMenuSheet';
import NamedCountersSheet from './NamedCountersSheet';

export type CounterOverlayName = 'menu' | 'target' | 'counters' | 'reset';

interface CounterOverlayProps {
  name: CounterOverlayName;
  onEnableEyesClosedMode: () => void;
  onClose: () => void;
}

/** The sheet or dialog that is open above the counter. */
const CounterOverlay: React.FC<CounterOverlayProps> = ({
  name,
  onEnableEyesClosedMode,
  onClose,
}) => {
  const {t} = useTranslation();
  const {counter, setTarget, resetSession} = useFocusedStore(
    useServices().counterStore,
    state => state,
  );
  const todayTotal = useProgress().total;

  switch (name) {
    case 'counters':
      return (
        <NamedCountersSheet currentLabel={counter.label} onClose={onClose} />
      );
    case 'target':
      return (
        <NumberSheet
          title={t('counter.targetSheet.title')}
          label={t('counter.targetSheet.label')}
          hint={t('counter.targetSheet.hint')}
          presets={[33, 100, 500, 1000]}
          initialValue={counter.target}
          parseText={parseTarget}
          onSave={setTarget}
          onClose={onClose}
        />
      );
    case 'reset':
      return (
        <ConfirmationDialog
          icon="restore"
          title={t('counter.resetDialog.title')}
          message={t('counter.resetDialog.message', {
            value: counter.count,
            total: todayTotal,
          })}
          confirmTitle={t('counter.reset')}
          onConfirm={resetSession}
          onClose={onClose}
        />
      );
    case 'menu':
      return (
        <CounterMenuSheet
          label={counter.label ?? undefined}
          onEnableEyesClosedMode={onEnableEyesClosedMode}
          onClose={onClose}
        />
      );
  }
};

export default CounterOverlay;
