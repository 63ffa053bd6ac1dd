import React from 'react';
import {StyleSheet, View, type ViewProps} from 'react-native';
import {MAX_CONTENT_WIDTH, spacing} from '../../theme/spacing';

/** Also usable as the `contentContainerStyle` of a list. */
export const {column: columnStyle} = StyleSheet.create({
  column: {
    width: '100%',
    maxWidth: MAX_CONTENT_WIDTH,
    alignSelf: 'center',
    paddingHorizontal: spacing.lg,
    gap: spacing.md,
  },
});

/** The screen's margins, and a readable width on tablets. */
const Column: React.FC<ViewProps> = ({style, ...viewProps}) => (
  <View style={[columnStyle, style]} {...viewProps} />
);

export default Column;
