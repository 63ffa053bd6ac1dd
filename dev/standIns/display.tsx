import React from 'react';
import {
  StyleSheet,
  Text,
  TextInput,
  View,
  type TextProps,
  type TextStyle,
} from 'react-native';
import type {Display} from '../../src/contexts/DisplayContext';

type ScalingProps = Pick<
  TextProps,
  'style' | 'allowFontScaling' | 'maxFontSizeMultiplier'
>;

/** On a phone, `left` and `right` follow the layout direction in a `Text`. */
const LOGICAL_ALIGNMENTS: Record<string, object> = {
  left: {textAlign: 'start'},
  right: {textAlign: 'end'},
};

/** react-native-web resolves start and end styles by its own `dir` prop. */
function getDirectionProps(direction: string | undefined): object {
  return {dir: direction};
}

/** Applies `fontScale` as a phone does; react-native-web ignores these props. */
function getScaledStyle(
  {style, allowFontScaling = true, maxFontSizeMultiplier}: ScalingProps,
  fontScale: number,
): TextStyle {
  const {fontSize, lineHeight} = StyleSheet.flatten(style) ?? {};
  const scale = allowFontScaling
    ? Math.min(fontScale, maxFontSizeMultiplier ?? Infinity)
    : 1;
  return {
    fontSize: fontSize && fontSize * scale,
    lineHeight: lineHeight && lineHeight * scale,
  };
}

/** `fontScale` simulates the phone's text size setting; 2 is 200%. */
export function createDisplay(fontScale: number): Display {
  return {
    Text: props => {
      const {textAlign = 'auto', writingDirection} =
        StyleSheet.flatten(props.style) ?? {};
      return (
        <Text
          {...props}
          {...getDirectionProps(writingDirection)}
          style={[
            props.style,
            LOGICAL_ALIGNMENTS[textAlign],
            getScaledStyle(props, fontScale),
          ]}
        />
      );
    },
    TextInput: props => (
      <TextInput
        {...props}
        style={[props.style, getScaledStyle(props, fontScale)]}
      />
    ),
    DirectionView: ({direction, ...viewProps}) => (
      <View {...viewProps} {...getDirectionProps(direction)} />
    ),
    useFontScale: () => fontScale,
  };
}
