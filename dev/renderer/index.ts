/**
 * The preview's `react-native`: react-native-web, with a phone's handling of
 * layout direction, text size and touch events.
 */
import * as Web from 'react-native-web';
import {withFontScale} from './fontScale';
import {
  createStyles,
  withLayoutDirection,
  withLogicalAlignment,
} from './layoutDirection';
import {withTouchEvents} from './touchEvents';

export * from 'react-native-web';
export {useWindowDimensions} from './fontScale';

export const StyleSheet = {...Web.StyleSheet, create: createStyles};
export const Text = withLayoutDirection(
  withLogicalAlignment(withFontScale(Web.Text)),
);
export const View = withLayoutDirection(withTouchEvents(Web.View));
