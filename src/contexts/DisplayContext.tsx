import React, {createContext, useContext} from 'react';
import {
  Text,
  TextInput,
  useWindowDimensions,
  View,
  type TextInputProps,
  type TextProps,
  type ViewProps,
} from 'react-native';

export interface DirectionViewProps extends ViewProps {
  direction: 'ltr' | 'rtl';
}

/** What follows the system's text size or sets the layout direction. */
export interface Display {
  Text: React.ComponentType<TextProps>;
  TextInput: React.ComponentType<TextInputProps>;
  /** A view whose `direction` resolves the start and end styles inside it. */
  DirectionView: React.ComponentType<DirectionViewProps>;
  useFontScale: () => number;
}

const DirectionView: React.FC<DirectionViewProps> = ({
  direction,
  style,
  ...viewProps
}) => <View style={[style, {direction}]} {...viewProps} />;

/** Holds React Native's implementations unless an entry point provides others. */
export const DisplayContext = createContext<Display>({
  Text,
  TextInput,
  DirectionView,
  useFontScale: () => useWindowDimensions().fontScale,
});

export function useDisplay(): Display {
  return useContext(DisplayContext);
}
