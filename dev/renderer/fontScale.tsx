import React from 'react';
import {
  type ScaledSize,
  StyleSheet,
  type TextProps,
  useWindowDimensions as useBrowserDimensions,
} from 'react-native-web';

/** `?fontScale=2` stands for the phone's text size setting at 200%. */
const FONT_SCALE = Number(
  new URLSearchParams(location.search).get('fontScale') ?? 1,
);

export function useWindowDimensions(): ScaledSize {
  return {...useBrowserDimensions(), fontScale: FONT_SCALE};
}

/** Scales text as a phone does; react-native-web ignores these props. */
export function withFontScale(
  Component: React.ComponentType<TextProps>,
): React.ComponentType<TextProps> {
  return function ScaledComponent(props) {
    const {fontSize, lineHeight} = StyleSheet.flatten(props.style);
    const maxScale =
      props.allowFontScaling === false ? 1 : props.maxFontSizeMultiplier;
    const scale = Math.min(FONT_SCALE, maxScale ?? Infinity);
    const scaledStyle = scale !== 1 && {
      fontSize: fontSize && fontSize * scale,
      lineHeight: lineHeight && lineHeight * scale,
    };
    return <Component {...props} style={[props.style, scaledStyle]} />;
  };
}
