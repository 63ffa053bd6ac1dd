import React from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {useStores} from '../../contexts/StoresContext';
import {useFocusedStore} from '../../hooks/useFocusedStore';
import type {Dhikr} from '../../model/dhikr';
import {spacing} from '../../theme/spacing';
import AppText from '../AppText';
import CountRing from './CountRing';
import DhikrReading, {isLongDhikr} from './DhikrReading';
import TodayProgress from './TodayProgress';

interface CounterDisplayProps {
  /** Undefined for a general counter. */
  dhikr: Dhikr | undefined;
  onTap: () => void;
}

/** The part of the counter screen that a tap re-renders. */
const CounterDisplay: React.FC<CounterDisplayProps> = ({dhikr, onTap}) => {
  const {t} = useTranslation();
  const {count, target} = useFocusedStore(
    useStores().counterStore,
    state => state.counter,
  );
  const isSmall = dhikr !== undefined && isLongDhikr(dhikr);
  return (
    <>
      {dhikr && <DhikrReading dhikr={dhikr} />}
      <View
        style={[
          styles.count,
          isSmall && styles.smallCount,
          !dhikr && styles.centered,
        ]}>
        {!dhikr && (
          <AppText color="textSecondary" align="center" isCompact>
            {t('counter.tapHint')}
          </AppText>
        )}
        <CountRing
          count={count}
          target={target}
          isSmall={isSmall}
          onTap={onTap}
        />
        <TodayProgress />
      </View>
    </>
  );
};

const styles = StyleSheet.create({
  count: {gap: spacing.xl, paddingBottom: spacing.xl},
  smallCount: {gap: spacing.sm, paddingBottom: spacing.xs},
  centered: {flex: 1, justifyContent: 'center', gap: spacing.xxl},
});

export default CounterDisplay;
