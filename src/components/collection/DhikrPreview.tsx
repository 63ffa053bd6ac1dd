import React from 'react';
import {useWindowDimensions} from 'react-native';
import {useDisplay} from '../../contexts/DisplayContext';
import {useTheme} from '../../contexts/ThemeContext';
import {useArabicScale} from '../../hooks/common/useArabicScale';
import {isolateText} from '../../i18n/textDirection';
import {getTransliteration} from '../../i18n/titles';
import type {Dhikr} from '../../model/collection/dhikr';
import {
  getArabicPreview,
  getTransliterationPreview,
} from '../../model/collection/textPreview';
import {MAX_CONTENT_WIDTH, spacing} from '../../theme/spacing';
import {MAX_FONT_SCALE} from '../../theme/typography';
import AppText from '../common/AppText';
import ArabicText from '../common/ArabicText';

const ARABIC_FONT_SIZE = 20;
/** Upper estimates of the mean width of a letter at the default sizes, in points. */
const ARABIC_LETTER_WIDTH = 7.9;
const LATIN_LETTER_WIDTH = 6.9;
/** The margins of the screen and the padding of a card. */
const HORIZONTAL_INSETS = 4 * spacing.lg;

interface DhikrPreviewProps {
  dhikr: Dhikr;
}

/**
 * The opening of a dhikr's pronunciation and Arabic, across the width of a card.
 * The texts wrap instead of truncating, so only a safe cut ever shortens them.
 */
const DhikrPreview: React.FC<DhikrPreviewProps> = ({dhikr}) => {
  const {language} = useTheme();
  const {useFontScale} = useDisplay();
  const arabicScale = useArabicScale();
  const width =
    Math.min(useWindowDimensions().width, MAX_CONTENT_WIDTH) -
    HORIZONTAL_INSETS;
  const latinScale = Math.min(useFontScale(), MAX_FONT_SCALE);

  const arabic = getArabicPreview(
    dhikr,
    width / (ARABIC_LETTER_WIDTH * arabicScale),
  );
  const transliteration = getTransliteration(dhikr, language);
  const pronunciation =
    transliteration &&
    getTransliterationPreview(
      dhikr,
      transliteration,
      width / (LATIN_LETTER_WIDTH * latinScale),
    );
  return (
    <>
      {!!pronunciation && (
        <AppText variant="caption" color="textSecondary">
          {isolateText(pronunciation, language)}
        </AppText>
      )}
      {!!arabic && (
        <ArabicText fontSize={ARABIC_FONT_SIZE} align="start">
          {arabic}
        </ArabicText>
      )}
    </>
  );
};

export default React.memo(DhikrPreview);
