import {useWindowDimensions} from 'react-native';
import {MAX_COMPACT_FONT_SCALE} from '../../theme/typography';

/** True when the system's text size needs side-by-side content to stack. */
export function useLargeText(): boolean {
  return useWindowDimensions().fontScale > MAX_COMPACT_FONT_SCALE;
}
