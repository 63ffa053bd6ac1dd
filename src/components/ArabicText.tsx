import React from 'react';
import {StyleSheet, Text, type TextProps} from 'react-native';
import {useTheme} from '../contexts/ThemeContext';
import {useSettings} from '../hooks/useSettings';
import {
  ARABIC_TEXT_SCALES,
  DHIKR_FONT_FAMILY,
  DHIKR_LINE_HEIGHT_RATIO,
  MAX_COMPACT_FONT_SCALE,
} from '../theme/typography';

interface ArabicTextProps extends TextProps {
  children: string;
  /** The size at the medium setting. By default, longer texts are smaller. */
  fontSize?: number;
  align?: 'start' | 'center';
}

function getReadingFontSize(text: string): number {
  if (text.length <= 40) {
    return text.length <= 22 ? 48 : 42;
  }
  return text.length <= 130 ? 30 : 25;
}

/** A dhikr's text: right-to-left in every language, at the user's chosen size. */
const ArabicText: React.FC<ArabicTextProps> = ({
  children,
  fontSize = getReadingFontSize(children),
  align = 'center',
  style,
  ...textProps
}) => {
  const {colors} = useTheme();
  const textSize = useSettings(state => state.device.arabicTextSize);
  const scaledSize = Math.round(fontSize * ARABIC_TEXT_SCALES[textSize]);
  return (
    <Text
      accessibilityLanguage="ar"
      maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
      style={[
        styles.text,
        styles[align],
        {
          color: colors.text,
          fontSize: scaledSize,
          lineHeight: Math.ceil(scaledSize * DHIKR_LINE_HEIGHT_RATIO),
        },
        style,
      ]}
      {...textProps}>
      {children}
    </Text>
  );
};

const styles = StyleSheet.create({
  text: {
    fontFamily: DHIKR_FONT_FAMILY,
    direction: 'rtl',
    writingDirection: 'rtl',
  },
  start: {textAlign: 'left'},
  center: {textAlign: 'center'},
});

export default ArabicText;
