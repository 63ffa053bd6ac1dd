import React from 'react';
import {ScrollView, StyleSheet} from 'react-native';
import {spacing} from '../../theme/spacing';
import {columnStyle} from './Column';

/** A `Column` that scrolls. */
const ScrollColumn: React.FC<
  React.ComponentPropsWithRef<typeof ScrollView>
> = ({contentContainerStyle, ...scrollViewProps}) => (
  <ScrollView
    keyboardShouldPersistTaps="handled"
    contentContainerStyle={[columnStyle, styles.content, contentContainerStyle]}
    {...scrollViewProps}
  />
);

const styles = StyleSheet.create({
  content: {flexGrow: 1, paddingTop: spacing.xs, paddingBottom: spacing.xl},
});

export default ScrollColumn;
