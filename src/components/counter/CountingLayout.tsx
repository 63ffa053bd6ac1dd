import React from 'react';
import {StyleSheet, View} from 'react-native';
import {spacing} from '../../theme/spacing';
import CountRing from './CountRing';
import TodayProgress from './TodayProgress';

interface CountingLayoutProps {
  /** The text above the ring. */
  children: React.ReactNode;
  hasTodayProgress?: boolean;
}

const CountingLayout: React.FC<CountingLayoutProps> = ({
  children,
  hasTodayProgress = true,
}) => (
  <View style={styles.layout}>
    {children}
    <CountRing />
    {hasTodayProgress && <TodayProgress />}
  </View>
);

const styles = StyleSheet.create({
  layout: {flex: 1, justifyContent: 'space-evenly', gap: spacing.sm},
});

export default CountingLayout;
