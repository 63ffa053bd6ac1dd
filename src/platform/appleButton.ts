import type React from 'react';
import type {StyleProp, ViewStyle} from 'react-native';

export interface AppleButtonProps {
  onPress: () => void;
  colorScheme: 'light' | 'dark';
  cornerRadius: number;
  /** In the interface language; iOS draws the title in the system's. */
  accessibilityLabel: string;
  /** Must set a height. */
  style: StyleProp<ViewStyle>;
}

/** The system's Sign in with Apple button, since only Apple may draw its logo. */
export type AppleButton = React.ComponentType<AppleButtonProps>;
