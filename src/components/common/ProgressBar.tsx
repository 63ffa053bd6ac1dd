import React from 'react';
import {StyleSheet, View, type ViewProps} from 'react-native';
import {useTheme} from '../../contexts/ThemeContext';
import {radius} from '../../theme/spacing';

interface ProgressBarProps extends ViewProps {
  /** From 0 to 1. */
  fraction: number;
}

const ProgressBar: React.FC<ProgressBarProps> = ({
  fraction,
  style,
  ...viewProps
}) => {
  const {colors} = useTheme();
  const width = `${Math.min(1, fraction) * 100}%` as const;
  return (
    <View
      style={[styles.bar, {backgroundColor: colors.track}, style]}
      {...viewProps}>
      <View style={[styles.bar, {width, backgroundColor: colors.primary}]} />
    </View>
  );
};

const styles = StyleSheet.create({
  bar: {height: 8, borderRadius: radius.full, overflow: 'hidden'},
});

export default ProgressBar;
