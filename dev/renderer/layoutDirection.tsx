import React from 'react';
import {
  type StyleProp,
  StyleSheet,
  type TextProps,
  type TextStyle,
} from 'react-native-web';

/** Carries `direction`, which react-native-web's `StyleSheet` rejects. */
const DIRECTION_PROPERTY = '--layout-direction';

const LOGICAL_ALIGNMENTS: Record<string, object> = {
  left: {textAlign: 'start'},
  right: {textAlign: 'end'},
};

type WebStyle = Record<string, unknown>;

function convertStyle({direction, ...style}: TextStyle): WebStyle {
  return direction ? {...style, [DIRECTION_PROPERTY]: direction} : style;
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
    const style = convertStyle(StyleSheet.flatten(props.style));
    const direction = style[DIRECTION_PROPERTY];
    const isExplicit = direction === 'ltr' || direction === 'rtl';
    return <Component {...props} {...(isExplicit && {dir: direction})} />;
  };
}

/**
 * On a phone, `left` and `right` follow the layout direction in a `Text`,
 * though not in a `TextInput`.
 */
export function withLogicalAlignment(
  Component: React.ComponentType<TextProps>,
): React.ComponentType<TextProps> {
  return function AlignedComponent(props) {
    const {textAlign = 'auto'} = StyleSheet.flatten(props.style);
    return (
      <Component
        {...props}
        style={[props.style, LOGICAL_ALIGNMENTS[textAlign]]}
      />
    );
  };
}
