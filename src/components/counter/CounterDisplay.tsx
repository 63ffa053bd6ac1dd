import React from 'react';
import {useTranslation} from 'react-i18next';
import {useServices} from '../../contexts/ServicesContext';
import {useFocusedStore} from '../../hooks/common/useFocusedStore';
import type {Dhikr} from '../../model/collection/dhikr';
import AppText from '../common/AppText';
import CountingLayout from './CountingLayout';
import DhikrReading from './DhikrReading';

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
  return (
    <CountingLayout count={count} target={target} onTap={onTap}>
      {dhikr ? (
        <DhikrReading dhikr={dhikr} />
      ) : (
        <AppText color="textSecondary" align="center" isCompact>
          {t('counter.tapHint')}
        </AppText>
      )}
    </CountingLayout>
  );
};

export default CounterDisplay;
