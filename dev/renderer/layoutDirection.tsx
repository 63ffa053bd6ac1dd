import React from 'react';
import {type StyleProp, StyleSheet, type TextStyle} from 'react-native-web';

/** Carries `direction`, which react-native-web's `StyleSheet` rejects. */
const DIRECTION_PROPERTY = '--layout-direction';

/** On a phone, these two values are relative to the layout direction. */
const LOGICAL_ALIGNMENTS: Record<string, string> = {
  left: 'start',
  right: 'end',
};

type WebStyle = Record<string, unknown>;

function convertStyle({direction, ...style}: TextStyle): WebStyle {
  const textAlign = LOGICAL_ALIGNMENTS[style.textAlign ?? 'auto'];
  return {
    ...style,
    ...(textAlign && {textAlign}),
    ...(direction && {[DIRECTION_PROPERTY]: direction}),
  };
}

export function createStyles(
  styles: Record<string, TextStyle>,
): Record<string, WebStyle> {
  return StyleSheet.create(
    Object.fromEntries(
      Object.entries(styles).map(([name, style]) => [
        name,
        convertStyle(style),
      ]),
    ),
  );
}

/**
 * Turns the `direction` style into the `dir` prop, by which react-native-web
 * resolves the start and end styles of a subtree.
 */
export function withLayoutDirection<
  Props extends {style?: StyleProp<TextStyle>},
>(Component: React.ComponentType<Props>): React.ComponentType<Props> {
  return function DirectionalComponent(props) {
    const {textAlign, [DIRECTION_PROPERTY]: direction} = convertStyle(
      StyleSheet.flatten(props.style),
    );
    return (
      <Component
        {...props}
        {...((direction === 'ltr' || direction === 'rtl') && {dir: direction})}
        style={textAlign ? [props.style, {textAlign}] : props.style}
      />
    );
  };
}
