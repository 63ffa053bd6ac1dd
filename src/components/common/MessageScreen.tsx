import React from 'react';
import {StyleSheet, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {spacing} from '../../theme/spacing';
import EmptyState, {type EmptyStateProps} from './EmptyState';
import ScrollColumn from './ScrollColumn';

/** A whole screen outside the navigator; `children` are its actions. */
const MessageScreen: React.FC<Omit<EmptyStateProps, 'action'>> = ({
  children,
  ...emptyStateProps
}) => {
  const insets = useSafeAreaInsets();
  return (
    <ScrollColumn
      contentContainerStyle={{
        paddingTop: insets.top,
        paddingBottom: insets.bottom,
      }}>
      <EmptyState {...emptyStateProps}>
        <View style={styles.actions}>{children}</View>
      </EmptyState>
    </ScrollColumn>
  );
};

const styles = StyleSheet.create({
  actions: {gap: spacing.sm, width: '100%', maxWidth: 340},
});

export default MessageScreen;
