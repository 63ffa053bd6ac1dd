import {useWindowDimensions} from 'react-native';
import {useDisplay} from '../../contexts/DisplayContext';
import {MAX_COMPACT_FONT_SCALE} from '../../theme/typography';

/** The window's width divided by the font scale, in points. */
const MIN_SCALED_WIDTH = 260;

/** True when the system's text size needs side-by-side content to stack. */
export function useLargeText(): boolean {
  const {useFontScale} = useDisplay();
  const fontScale = useFontScale();
  const scaledWidth = useWindowDimensions().width / fontScale;
  return fontScale > MAX_COMPACT_FONT_SCALE || scaledWidth < MIN_SCALED_WIDTH;
}
