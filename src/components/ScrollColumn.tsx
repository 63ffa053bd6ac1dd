import React from 'react';
import {ScrollView, StyleSheet, type ScrollViewProps} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {spacing} from '../theme/spacing';
import {columnStyle} from './Column';

interface ScrollColumnProps extends ScrollViewProps {
  /** Set it when no tab bar or footer lies below, to clear the home indicator. */
  reachesBottomEdge?: boolean;
}

/** A `Column` that scrolls. */
const ScrollColumn: React.FC<ScrollColumnProps> = ({
  reachesBottomEdge = false,
  contentContainerStyle,
  ...scrollViewProps
}) => {
  const insets = useSafeAreaInsets();
  const paddingBottom = spacing.xl + (reachesBottomEdge ? insets.bottom : 0);
  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={[
        columnStyle,
        styles.content,
        {paddingBottom},
        contentContainerStyle,
      ]}
      {...scrollViewProps}
    />
  );
};

const styles = StyleSheet.create({
  content: {flexGrow: 1, paddingTop: spacing.xs},
});

export default ScrollColumn;
