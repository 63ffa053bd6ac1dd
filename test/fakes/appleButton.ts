import {createElement} from 'react';
import {Pressable} from 'react-native';
import type {AppleButton} from '../../src/platform/appleButton';

export const FakeAppleButton: AppleButton = ({
  onPress,
  accessibilityLabel,
  style,
}) =>
  createElement(Pressable, {
    role: 'button',
    'aria-label': accessibilityLabel,
    onPress,
    style,
  });
