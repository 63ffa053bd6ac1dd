/**
 * The preview's `react-native`: react-native-web, with a phone's handling of
 * layout direction and of touch events.
 */
import * as Web from 'react-native-web';
import {
  createStyles,
  withLayoutDirection,
  withLogicalAlignment,
} from './layoutDirection';
import {withTouchEvents} from './touchEvents';

export * from 'react-native-web';

export const StyleSheet = {...Web.StyleSheet, create: createStyles};
export const Text = withLayoutDirection(withLogicalAlignment(Web.Text));
export const View = withLayoutDirection(withTouchEvents(Web.View));
