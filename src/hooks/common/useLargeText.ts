import {useDisplay} from '../../contexts/DisplayContext';
import {MAX_COMPACT_FONT_SCALE} from '../../theme/typography';

/** True when the system's text size needs side-by-side content to stack. */
export function useLargeText(): boolean {
  const {useFontScale} = useDisplay();
  return useFontScale() > MAX_COMPACT_FONT_SCALE;
}
