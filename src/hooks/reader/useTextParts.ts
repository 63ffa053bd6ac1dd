import {useTheme} from '../../contexts/ThemeContext';
import {TEXT_PARTS, type TextPart} from '../../model/settings/settings';
import {useSettings} from '../settings/useSettings';

interface TextParts {
  availableParts: TextPart[];
  /** Never empty. */
  visibleParts: TextPart[];
}

export function useTextParts(): TextParts {
  const {language} = useTheme();
  const hiddenParts = useSettings(state => state.device.hiddenTextParts);
  const availableParts = TEXT_PARTS.filter(
    part => part !== 'pronunciation' || language !== 'ar',
  );
  const chosenParts = availableParts.filter(
    part => !hiddenParts.includes(part),
  );
  return {
    availableParts,
    // A change of language can take away the only chosen part.
    visibleParts: chosenParts.length > 0 ? chosenParts : ['arabic'],
  };
}
