import React from 'react';
import {StyleSheet, View} from 'react-native';
import {spacing} from '../../theme/spacing';
import CountRing from './CountRing';
import TodayProgress from './TodayProgress';

interface CountingLayoutProps extends React.ComponentProps<typeof CountRing> {
  /** The text above the ring. */
  children: React.ReactNode;
  hasTodayProgress?: boolean;
}

const CountingLayout: React.FC<CountingLayoutProps> = ({
  children,
  hasTodayProgress = true,
  ...ringProps
}) => (
  <View style={styles.layout}>
    {children}
    <CountRing {...ringProps} />
    {hasTodayProgress && <TodayProgress />}
  </View>
);

const styles = StyleSheet.create({
  layout: {flex: 1, justifyContent: 'space-evenly', gap: spacing.sm},
});

export default CountingLayout;
