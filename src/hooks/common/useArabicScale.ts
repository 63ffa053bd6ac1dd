import {useDisplay} from '../../contexts/DisplayContext';
import {
  ARABIC_TEXT_SCALES,
  MAX_COMPACT_FONT_SCALE,
} from '../../theme/typography';
import {useSettings} from '../settings/useSettings';

/** How much the Arabic size setting and the system's text size enlarge `ArabicText`. */
export function useArabicScale(): number {
  const {useFontScale} = useDisplay();
  const textSize = useSettings(state => state.device.arabicTextSize);
  return (
    ARABIC_TEXT_SCALES[textSize] *
    Math.min(useFontScale(), MAX_COMPACT_FONT_SCALE)
  );
}
