import React from 'react';
import {StyleSheet, useWindowDimensions, type TextProps} from 'react-native';
import {useDisplay} from '../../contexts/DisplayContext';
import {useTheme} from '../../contexts/ThemeContext';
import {useSettings} from '../../hooks/settings/useSettings';
import {attachPauseMarks} from '../../model/collection/recitation';
import type {ColorName} from '../../theme/colors';
import {
  ARABIC_TEXT_SCALES,
  DHIKR_FONT_FAMILY,
  DHIKR_LINE_HEIGHT_RATIO,
  MAX_COMPACT_FONT_SCALE,
} from '../../theme/typography';
import {toArabicIndicDigits} from '../../utils/digits';

interface ArabicTextProps extends TextProps {
  children: string;
  /** The size at the medium setting. By default, longer texts are smaller. */
  fontSize?: number;
  align?: 'start' | 'center';
  color?: ColorName;
  /** Follows the text, inside the end-of-verse sign. */
  verseNumber?: number | null;
}

/** A no-break space and the Arabic end of ayah, which encloses the next digits. */
const VERSE_END_PREFIX = '\u00a0\u06dd';
const REFERENCE_WINDOW_WIDTH = 390;
const RIGHT_TO_LEFT_STYLE = {
  direction: 'rtl',
  writingDirection: 'rtl',
} as const;

function getReadingFontSize(text: string, windowWidth: number): number {
  if (text.length > 40) {
    return text.length <= 130 ? 30 : 25;
  }
  // A short phrase is large, and shrinks to keep one line on a narrow phone.
  const widthScale = Math.min(1, windowWidth / REFERENCE_WINDOW_WIDTH);
  return (text.length <= 22 ? 46 : 40) * widthScale;
}

/** A dhikr's text: right-to-left in every language, at the user's chosen size. */
const ArabicText: React.FC<ArabicTextProps> = ({
  children,
  fontSize,
  align = 'center',
  color = 'text',
  verseNumber = null,
  style,
  ...textProps
}) => {
  const {Text} = useDisplay();
  const {colors} = useTheme();
  const textSize = useSettings(state => state.device.arabicTextSize);
  const {width} = useWindowDimensions();
  const baseSize = fontSize ?? getReadingFontSize(children, width);
  const scaledSize = Math.round(baseSize * ARABIC_TEXT_SCALES[textSize]);
  return (
    <Text
      accessibilityLanguage="ar"
      maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
      style={[
        RIGHT_TO_LEFT_STYLE,
        styles.text,
        styles[align],
        {
          color: colors[color],
          fontSize: scaledSize,
          lineHeight: Math.ceil(scaledSize * DHIKR_LINE_HEIGHT_RATIO),
        },
        style,
      ]}
      {...textProps}>
      {attachPauseMarks(children)}
      {verseNumber !== null && (
        <Text style={{color: colors.calligraphy}}>
          {VERSE_END_PREFIX + toArabicIndicDigits(String(verseNumber))}
        </Text>
      )}
    </Text>
  );
};

const styles = StyleSheet.create({
  text: {fontFamily: DHIKR_FONT_FAMILY},
  start: {textAlign: 'left'},
  center: {textAlign: 'center'},
});

export default ArabicText;
