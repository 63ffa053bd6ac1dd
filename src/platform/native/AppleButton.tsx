import {AppleButton as SystemButton} from '@invertase/react-native-apple-authentication';
import React from 'react';
import {StyleSheet, View} from 'react-native';
import type {AppleButtonProps} from '../appleButton';

const AppleButton: React.FC<AppleButtonProps> = ({
  onPress,
  colorScheme,
  cornerRadius,
  accessibilityLabel,
  style,
}) => (
  <View
    accessible
    role="button"
    aria-label={accessibilityLabel}
    onAccessibilityTap={onPress}
    style={style}>
    <SystemButton
      buttonType={SystemButton.Type.SIGN_IN}
      buttonStyle={
        colorScheme === 'dark'
          ? SystemButton.Style.WHITE
          : SystemButton.Style.BLACK
      }
      cornerRadius={cornerRadius}
      onPress={onPress}
      style={styles.fill}
    />
  </View>
);

const styles = StyleSheet.create({fill: {flex: 1}});

export default AppleButton;
