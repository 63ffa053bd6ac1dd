import React from 'react';
import {useTranslation} from 'react-i18next';
import {useServices} from '../../contexts/ServicesContext';
import {useFocusedStore} from '../../hooks/common/useFocusedStore';
import {listOccasions, type Dhikr} from '../../model/collection/dhikr';
import AppText from '../common/AppText';
import DhikrLayout from '../reader/DhikrLayout';
import CountingLayout from './CountingLayout';

/** A longer text fits above the ring on no phone, so it is not measured there. */
const MAX_RING_TEXT_LENGTH = 250;

interface CounterDisplayProps {
  /** Undefined for a general counter. */
  dhikr: Dhikr | undefined;
  onTap: () => void;
}

/** The part of the counter screen that a tap re-renders. */
const CounterDisplay: React.FC<CounterDisplayProps> = ({dhikr, onTap}) => {
  const {t} = useTranslation();
  const {count, target} = useFocusedStore(
    useServices().counterStore,
    state => state.counter,
  );
  const countProps = {count, target, onTap};
  return dhikr ? (
    <DhikrLayout
      dhikr={dhikr}
      occasion={listOccasions(dhikr)[0]}
      prefersRing={dhikr.arabic.length <= MAX_RING_TEXT_LENGTH}
      {...countProps}
    />
  ) : (
    <CountingLayout {...countProps}>
      <AppText color="textSecondary" align="center" isCompact>
        {t('counter.tapHint')}
      </AppText>
    </CountingLayout>
  );
};

export default CounterDisplay;
