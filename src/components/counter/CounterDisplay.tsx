import React from 'react';
import {useTranslation} from 'react-i18next';
import {CountContext, type Count} from '../../contexts/CountContext';
import {useServices} from '../../contexts/ServicesContext';
import {useFocusedStore} from '../../hooks/common/useFocusedStore';
import {listOccasions, type Dhikr} from '../../model/collection/dhikr';
import AppText from '../common/AppText';
import DhikrLayout from '../reader/DhikrLayout';
import CountingLayout from './CountingLayout';

/** A longer text fits above the ring on no phone, so it is not measured there. */
const MAX_RING_TEXT_LENGTH = 250;

const CountProvider: React.FC<
  React.PropsWithChildren<Pick<Count, 'onTap'>>
> = ({onTap, children}) => {
  const {count, target} = useFocusedStore(
    useServices().counterStore,
    state => state.counter,
  );
  return <CountContext value={{count, target, onTap}}>{children}</CountContext>;
};

interface CounterDisplayProps {
  /** Undefined for a general counter. */
  dhikr: Dhikr | undefined;
  onTap: () => void;
}

/** The open counter's text and count. */
const CounterDisplay: React.FC<CounterDisplayProps> = ({dhikr, onTap}) => {
  const {t} = useTranslation();
  return (
    <CountProvider onTap={onTap}>
      {dhikr ? (
        <DhikrLayout
          dhikr={dhikr}
          occasion={listOccasions(dhikr)[0]}
          prefersRing={dhikr.arabic.length <= MAX_RING_TEXT_LENGTH}
        />
      ) : (
        <CountingLayout>
          <AppText color="textSecondary" align="center" isCompact>
            {t('counter.tapHint')}
          </AppText>
        </CountingLayout>
      )}
    </CountProvider>
  );
};

export default CounterDisplay;
