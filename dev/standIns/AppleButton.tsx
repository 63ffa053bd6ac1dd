import React from 'react';
import {Pressable, StyleSheet, Text} from 'react-native';
import type {AppleButtonProps} from '../../src/platform/appleButton';

/** The system button's shape and colours, without Apple's logo. */
const AppleButton: React.FC<AppleButtonProps> = ({
  onPress,
  colorScheme,
  cornerRadius,
  accessibilityLabel,
  style,
}) => {
  const [backgroundColor, color] =
    colorScheme === 'dark' ? ['white', 'black'] : ['black', 'white'];
  return (
    <Pressable
      role="button"
      onPress={onPress}
      style={[
        styles.button,
        {backgroundColor, borderRadius: cornerRadius},
        style,
      ]}>
      <Text allowFontScaling={false} style={[styles.title, {color}]}>
        {accessibilityLabel}
      </Text>
    </Pressable>
  );
};

const styles = StyleSheet.create({
  button: {
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: 8,
  },
  title: {fontSize: 15, fontWeight: '600', textAlign: 'center'},
});

export default AppleButton;
