import React from 'react';
import {StyleSheet, View, type ViewProps} from 'react-native';
import {spacing} from '../../theme/spacing';

/** A wrapping row of `Chip`s. */
const ChipGroup: React.FC<Omit<ViewProps, 'style'>> = props => (
  <View role="radiogroup" style={styles.group} {...props} />
);

const styles = StyleSheet.create({
  group: {flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm},
});

export default ChipGroup;
