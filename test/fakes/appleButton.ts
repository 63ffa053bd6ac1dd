import {createElement} from 'react';
import type {AppleButton} from '../../src/platform/appleButton';

/** A host view, because child processes load the fakes without React Native. */
export const FakeAppleButton: AppleButton = ({
  onPress,
  accessibilityLabel,
  style,
}) =>
  createElement('View', {
    accessible: true,
    role: 'button',
    'aria-label': accessibilityLabel,
    onPress,
    style,
  });
